import {
    type DataSource,
    MINUTE_MS,
    type Road,
    type Section,
    SECTIONS,
    type SectionState,
} from '@motorway-traffic/shared'

import { type Clock, toInstant } from '../../common/clock.ts'
import type { Logger } from '../../common/logger.ts'

import { type ListName, readList } from './adapter/read-list.ts'
import { readTruckCounts, type TruckCounts } from './adapter/truck-counts.ts'
import { createEntryStore } from './entry-store.ts'
import { reasonOf } from './failure-reason.ts'
import { type FeedHealth, feedHealth } from './feed-health.ts'
import type { Feed } from './feed.ts'
import { toRoads } from './road-list.ts'
import { type Service, SERVICE_OF_SECTION } from './services.ts'

/** Replies in the operator's format, as parsed JSON. One that throws has failed. */
export interface LocalReplies {
    roadIds: () => readonly string[]
    /** Whether a road that `roadIds` lacks is one that the operator does not cover. */
    listsAllRoads?: boolean
    list: (roadId: string, service: Service) => unknown
    truckCounts: () => unknown
}

interface Conditions {
    failed?: readonly Section[]
    staleMs?: Partial<Record<Section, number>>
    countAgeMs?: number
}

export interface LocalFeed extends Feed {
    /** Reads the replies again, and keeps these conditions until the next call. */
    reload: (conditions?: Conditions) => void
}

interface LocalFeedOptions {
    source: DataSource
    replies: LocalReplies
    clock: Clock
    log: Logger
}

/** A feed whose replies are at hand, so that it is always fresh and nobody waits for it. */
export const openLocalFeed = ({ source, replies, clock, log }: LocalFeedOptions): LocalFeed => {
    const store = createEntryStore(log)
    let roads: Road[] = []
    let broken: ListName[] = []
    let conditions: Conditions = {}
    let counts: TruckCounts = new Map()
    let countedMs = 0
    let health: FeedHealth | undefined

    const stampCounts = (): void => {
        countedMs = clock()
        store.takeCounts(counts, countedMs - (conditions.countAgeMs ?? 0))
    }

    const readCounts = (): TruckCounts => {
        try {
            return readTruckCounts(replies.truckCounts())
        } catch (error) {
            log.warn('feed-list-failed', { list: 'truck-counts', reason: reasonOf(error) })
            return new Map()
        }
    }

    const read = (list: ListName): void => {
        if (conditions.failed?.includes(list.section) === true) return store.drop(list)
        const service = SERVICE_OF_SECTION[list.section]
        try {
            store.put(list, readList(replies.list(list.roadId, service), list, clock(), store.listOf(list)))
        } catch (error) {
            log.warn('feed-list-failed', { list: `${list.roadId}.${service}`, reason: reasonOf(error) })
            store.drop(list)
            broken.push(list)
        }
    }

    const reload = (next: Conditions = {}): void => {
        conditions = next
        broken = []
        health = undefined
        roads = toRoads(replies.roadIds())
        for (const { id } of roads) for (const section of SECTIONS) read({ roadId: id, section })
        counts = readCounts()
        stampCounts()
    }

    const stateOf = (roadIds: readonly string[], section: Section): SectionState => {
        const isBroken = broken.some((list) => list.section === section && roadIds.includes(list.roadId))
        if (isBroken || conditions.failed?.includes(section) === true) return { status: 'failed', fetchedAt: null }
        const ageMs = conditions.staleMs?.[section]
        return { status: ageMs === undefined ? 'ok' : 'stale', fetchedAt: toInstant(clock() - (ageMs ?? 0)) }
    }

    const judgeHealth = (): FeedHealth => ({
        feedLoaded: true,
        ...feedHealth({
            roadIds: roads.map(({ id }) => id),
            stateOf: (roadId, section) => stateOf([roadId], section),
            nowMs: clock(),
        }),
    })

    reload()
    return {
        source,
        reload,
        entriesOf: store.entriesOf,
        notCovered: (roadIds) =>
            replies.listsAllRoads === true ? roadIds.filter((roadId) => !roads.some(({ id }) => id === roadId)) : [],
        watch: store.watch,
        roads: () => Promise.resolve(roads),
        load: (roadIds, sections) => {
            if (counts.size > 0 && Math.abs(clock() - countedMs) >= MINUTE_MS) stampCounts()
            return Promise.resolve(Object.fromEntries(sections.map((section) => [section, stateOf(roadIds, section)])))
        },
        health: () => (health ??= judgeHealth()),
        stop: () => Promise.resolve(),
    }
}
