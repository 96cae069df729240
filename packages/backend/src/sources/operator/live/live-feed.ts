import { setTimeout as sleep } from 'node:timers/promises'

import { SECOND_MS, type Section, SECTIONS, type SectionState } from '@motorway-traffic/shared'

import { type Clock, toInstant } from '../../../common/clock.ts'
import { memoByValue } from '../../../common/memo-by-value.ts'
import { steadyClock } from '../../../common/steady-clock.ts'
import { readRoadIds } from '../adapter/read-road-ids.ts'
import { readTruckCounts, type TruckCounts } from '../adapter/truck-counts.ts'
import { createEntryStore } from '../entry-store.ts'
import { type FeedHealth, feedHealth } from '../feed-health.ts'
import type { Feed } from '../feed.ts'
import { toRoads } from '../road-list.ts'

import { checkRoadCount } from './collapse-guard.ts'
import { type PollerOptions, startPoller } from './poller.ts'
import { pollRoadLists } from './road-lists.ts'

export const openLiveFeed = (options: Omit<PollerOptions, 'clock'> & { clock: Clock }): Feed => {
    const { pace, log } = options
    const clock = steadyClock(options.clock)
    const store = createEntryStore(log)
    const poller = startPoller({ ...options, clock })
    const lists = pollRoadLists({ poller, store, pace, clock, log, restoreRoads: () => roadList.reply.restore() })
    let listedIds = new Set<string>()
    let counts: TruckCounts = new Map()

    const roadList = poller.subscribe({
        name: 'roads',
        path: '',
        refreshMs: pace.refreshMs.roads,
        rank: 0,
        patienceMs: pace.coldStartMs,
        keepsCopy: true,
        take: (body) => {
            const roadIds = new Set(readRoadIds(body))
            checkRoadCount(listedIds.size, roadIds.size)
            listedIds = roadIds
            listedIds.forEach(lists.of)
        },
    })

    const truckCounts = poller.subscribe({
        name: 'truck-counts',
        path: '../parking',
        refreshMs: pace.refreshMs.counts,
        rank: 0,
        // The counts are an extra, and not worth holding up a route check for.
        patienceMs: pace.coldStartMs / 4,
        keepsCopy: false,
        take: (body) => {
            counts = readTruckCounts(body)
        },
        onTried: (answeredMs) =>
            store.takeCounts(answeredMs === null ? new Map() : counts, clock.toClock(answeredMs ?? 0)),
    })

    // The operator answers for any road, with empty lists. Without its list of roads, a failure may hide items.
    const isCovered = (roadId: string): boolean =>
        listedIds.has(roadId) ||
        store.entriesOf(roadId).length > 0 ||
        (listedIds.size === 0 && Object.values(lists.of(roadId)).some(({ status }) => status === 'failed'))

    const stateOf = (roadIds: readonly string[], section: Section): SectionState => {
        const states = lists.statesOf(roadIds, section)
        const oldestMs = states.length === 0 ? clock.now() : Math.min(...states.map(({ answeredMs }) => answeredMs))
        const worst = (['failed', 'stale'] as const).find((wanted) => states.some(({ status }) => status === wanted))
        return { status: worst ?? 'ok', fetchedAt: oldestMs === Infinity ? null : toInstant(clock.toClock(oldestMs)) }
    }

    const judgeHealth = (): FeedHealth => {
        const all = lists.roadIds().flatMap((roadId) => SECTIONS.map((section) => lists.of(roadId)[section]))
        return {
            feedLoaded: [roadList, truckCounts, ...all].every(({ isTried }) => isTried),
            ...feedHealth({
                roadIds: listedIds.size === 0 ? [] : lists.roadIds().filter(isCovered),
                stateOf: (roadId, section) => stateOf([roadId], section),
                isTried: (roadId, section) => lists.of(roadId)[section].isTried,
                nowMs: clock.toClock(clock.now()),
            }),
        }
    }
    // Anyone may ask as often as they like, so the whole network is judged only when something can have changed.
    const healthAt = memoByValue<string, FeedHealth>(judgeHealth, 1)

    return {
        source: 'live',
        entriesOf: store.entriesOf,
        watch: store.watch,
        notCovered: (roadIds) => roadIds.filter((roadId) => !isCovered(roadId)),
        roads: async () => {
            await roadList.reply.restore()
            if (listedIds.size === 0) await roadList.hurry()
            return listedIds.size === 0 ? [] : toRoads(lists.roadIds().filter(isCovered))
        },
        load: async (roadIds, sections, maxWaitMs = pace.coldStartMs) => {
            const wanted = [
                ...roadIds.flatMap((roadId) => sections.map((section) => lists.of(roadId)[section])),
                ...(sections.includes('parking') ? [truckCounts] : []),
                ...(listedIds.size === 0 ? [roadList] : []),
            ]
            const waits = wanted.flatMap((list) => list.hurry() ?? [])
            if (waits.length > 0) {
                await Promise.race([Promise.all(waits), sleep(Math.max(maxWaitMs, 0), null, { ref: false })])
            }
            const covered = roadIds.filter(isCovered)
            return Object.fromEntries(sections.map((section) => [section, stateOf(covered, section)]))
        },
        health: () => healthAt(`${poller.tries()} ${Math.floor(clock.now() / SECOND_MS)}`),
        stop: poller.stop,
    }
}
