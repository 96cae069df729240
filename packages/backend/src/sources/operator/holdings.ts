import { type FeedEntry, memoByIdentity, type Section } from '@motorway-traffic/shared'

import { toInstant } from '../../common/clock.ts'
import type { Logger } from '../../common/logger.ts'

import { type ListEntries, type ListName, readList } from './adapter/read-list.ts'
import { freeTruckSpaces, type TruckCounts } from './adapter/truck-counts.ts'
import type { Feed, FeedChange } from './feed.ts'

/** Where one id is filed twice, the entry that matters more to a driver stays. */
const PRECEDENCE: readonly Section[] = ['closures', 'roadworks', 'warnings', 'parking', 'charging']

const NO_ENTRIES: readonly FeedEntry[] = []

interface RoadHolding {
    lists: Map<Section, ListEntries>
    entries: readonly FeedEntry[]
}

/** The network's entries in memory, however the replies were obtained. */
interface Holdings extends Pick<Feed, 'entriesOf' | 'watch'> {
    /** Gives the number of entries. Throws, and keeps what it has, if the reply is of no use. */
    take: (list: ListName, body: unknown, arrivedMs: number) => number
    drop: (list: ListName) => void
    takeCounts: (counts: TruckCounts, countedMs: number) => void
}

const oneForEachId = (entries: readonly FeedEntry[]): FeedEntry[] => {
    const rankOf = ({ section }: FeedEntry): number => PRECEDENCE.indexOf(section)
    const byId = new Map<string, FeedEntry>()
    for (const entry of entries.toSorted((first, second) => rankOf(first) - rankOf(second))) {
        if (!byId.has(entry.item.id)) byId.set(entry.item.id, entry)
    }
    return [...byId.values()]
}

const lacking = (entries: readonly FeedEntry[], others: readonly FeedEntry[]): FeedEntry[] => {
    const present = new Set(others)
    return entries.filter((entry) => !present.has(entry))
}

/** Gives the same object for the same entry for as long as these counts hold. */
const countJoiner = (counts: TruckCounts, countedMs: number): ((entry: FeedEntry) => FeedEntry) =>
    memoByIdentity((entry: FeedEntry) => {
        if (entry.section !== 'parking') return entry
        const liveTruckFree = freeTruckSpaces(entry.item, counts)
        if (liveTruckFree === null) return entry
        return { ...entry, item: { ...entry.item, liveTruckFree, liveUpdatedAt: toInstant(countedMs) } }
    })

export const createHoldings = (log: Logger): Holdings => {
    const roads = new Map<string, RoadHolding>()
    const listeners = new Set<(change: FeedChange) => void>()
    let withCount = countJoiner(new Map(), 0)

    const publish = (road: RoadHolding): void => {
        const entries = oneForEachId([...road.lists.values()].flatMap((list) => [...list.values()])).map(withCount)
        const change = { removed: lacking(road.entries, entries), added: lacking(entries, road.entries) }
        if (change.removed.length + change.added.length === 0) return
        road.entries = entries
        for (const listener of listeners) listener(change)
    }

    return {
        take: (list, body, arrivedMs) => {
            const road = roads.get(list.roadId) ?? { lists: new Map<Section, ListEntries>(), entries: NO_ENTRIES }
            const { entries, unplaced } = readList(body, list, arrivedMs, road.lists.get(list.section))
            if (unplaced > 0) log.warn('feed-items-unplaced', { ...list, count: unplaced })
            road.lists.set(list.section, entries)
            roads.set(list.roadId, road)
            publish(road)
            return entries.size
        },
        drop: ({ roadId, section }) => {
            const road = roads.get(roadId)
            if (road?.lists.delete(section) === true) publish(road)
        },
        takeCounts: (counts, countedMs) => {
            withCount = countJoiner(counts, countedMs)
            roads.forEach(publish)
        },
        entriesOf: (roadId) => roads.get(roadId)?.entries ?? NO_ENTRIES,
        watch: (listener) => {
            listeners.add(listener)
            listener({ removed: [], added: [...roads.values()].flatMap(({ entries }) => entries) })
            return () => listeners.delete(listener)
        },
    }
}
