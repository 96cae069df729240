import { setImmediate as nextTurn } from 'node:timers/promises'

import { type FeedEntry, memoByIdentity, type Section } from '@motorway-traffic/shared'

import { toInstant } from '../../common/clock.ts'
import type { Logger } from '../../common/logger.ts'

import type { ListEntries, ListName, ReadList } from './adapter/read-list.ts'
import { freeTruckSpaces, type TruckCounts } from './adapter/truck-counts.ts'
import type { Feed, FeedChange } from './feed.ts'

/** Where one id is filed twice, the entry that matters more to a driver stays. */
const PRECEDENCE: readonly Section[] = ['closures', 'roadworks', 'warnings', 'parking', 'charging']

const NO_ENTRIES: readonly FeedEntry[] = []
const NO_LIST: ListEntries = new Map()

const ENTRIES_PER_TURN = 1000

interface StoredRoad {
    lists: Map<Section, ListEntries>
    entries: readonly FeedEntry[]
}

/** The network's entries in memory, however the replies were obtained. */
export interface EntryStore extends Pick<Feed, 'entriesOf' | 'watch'> {
    put: (list: ListName, read: ReadList) => void
    /** The same in slices, between which requests are answered. No item that stays is missing at any time. */
    putInTurns: (list: ListName, read: ReadList) => Promise<void>
    listOf: (list: ListName) => ListEntries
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

export const createEntryStore = (log: Logger): EntryStore => {
    const roads = new Map<string, StoredRoad>()
    const listeners = new Set<(change: FeedChange) => void>()
    let withCount = countJoiner(new Map(), 0)

    const publish = (road: StoredRoad): void => {
        const entries = oneForEachId([...road.lists.values()].flatMap((list) => [...list.values()])).map(withCount)
        const change = { removed: lacking(road.entries, entries), added: lacking(entries, road.entries) }
        if (change.removed.length + change.added.length === 0) return
        road.entries = entries
        for (const listener of listeners) listener(change)
    }

    const listOf: EntryStore['listOf'] = ({ roadId, section }) => roads.get(roadId)?.lists.get(section) ?? NO_LIST

    const set = ({ roadId, section }: ListName, entries: ListEntries): void => {
        const road = roads.get(roadId) ?? { lists: new Map<Section, ListEntries>(), entries: NO_ENTRIES }
        road.lists.set(section, entries)
        roads.set(roadId, road)
        publish(road)
    }

    const put: EntryStore['put'] = (list, { entries, unplaced }) => {
        if (unplaced > 0) log.warn('feed-items-unplaced', { ...list, count: unplaced })
        set(list, entries)
    }

    return {
        listOf,
        put,
        putInTurns: async (list, read) => {
            const [earlier, next] = [listOf(list), read.entries]
            const added = [...next].filter(([digest]) => !earlier.has(digest))
            const gone = [...earlier].filter(([digest]) => !next.has(digest))
            for (let count = ENTRIES_PER_TURN; count < added.length; count += ENTRIES_PER_TURN) {
                set(list, new Map([...added.slice(0, count), ...earlier]))
                await nextTurn()
            }
            for (let count = ENTRIES_PER_TURN; count < gone.length; count += ENTRIES_PER_TURN) {
                set(list, new Map([...next, ...gone.slice(count)]))
                await nextTurn()
            }
            put(list, read)
        },
        drop: ({ roadId, section }) => {
            const road = roads.get(roadId)
            if (road?.lists.delete(section) === true) publish(road)
        },
        takeCounts: (counts, countedMs) => {
            withCount = countJoiner(counts, countedMs)
            for (const road of roads.values()) if (road.lists.has('parking')) publish(road)
        },
        entriesOf: (roadId) => roads.get(roadId)?.entries ?? NO_ENTRIES,
        watch: (listener) => {
            listeners.add(listener)
            listener({ removed: [], added: [...roads.values()].flatMap(({ entries }) => entries) })
            return () => listeners.delete(listener)
        },
    }
}
