import { setTimeout as sleep } from 'node:timers/promises'

import { REPORT_SECTIONS, SECOND_MS, type Section, SECTIONS, type SectionState } from '@motorway-traffic/shared'

import { toInstant } from '../../../common/clock.ts'
import { readRoadIds } from '../adapter/read-road-ids.ts'
import { readTruckCounts, type TruckCounts } from '../adapter/truck-counts.ts'
import type { Feed } from '../feed.ts'
import { createHoldings } from '../holdings.ts'
import { toRoads } from '../road-list.ts'
import { SERVICE_OF_SECTION } from '../services.ts'

import { type Polled, type PollerOptions, startPoller } from './poller.ts'
import { watchWarningSilence } from './warning-silence.ts'

const oldestAnswerMs = (lists: readonly Polled[]): number =>
    lists.reduce((oldest, { kept }) => Math.min(oldest, kept.stamp?.answeredMs ?? Infinity), Infinity)

const stateOf = (lists: readonly Polled[], nowMs: number): SectionState => {
    const oldestMs = lists.length === 0 ? nowMs : oldestAnswerMs(lists)
    const worst = (['failed', 'stale'] as const).find((wanted) => lists.some(({ status }) => status === wanted))
    return { status: worst ?? 'ok', fetchedAt: oldestMs === Infinity ? null : toInstant(oldestMs) }
}

export const openLiveFeed = (options: PollerOptions): Feed => {
    const { pace, clock, log } = options
    const holdings = createHoldings(log)
    const poller = startPoller(options)
    const lists = new Map<string, Record<Section, Polled>>()
    let listedIds: string[] = []
    let counts: TruckCounts = new Map()
    const silence = watchWarningSilence(() => listedIds.map((id) => [id, listsOf(id).warnings]), clock, log)

    const subscribeToList = (roadId: string, section: Section): Polled =>
        poller.subscribe({
            name: `${roadId}.${SERVICE_OF_SECTION[section]}`,
            path: `${roadId}/services/${SERVICE_OF_SECTION[section]}`,
            refreshMs: pace.refreshMs[section],
            rank: SECTIONS.indexOf(section),
            patienceMs: pace.coldStartMs,
            keepsCopy: true,
            take: (body, arrivedMs) => {
                const size = holdings.take({ roadId, section }, body, arrivedMs)
                if (section === 'warnings') silence.noteList(roadId, size, arrivedMs)
            },
            onTried: silence.noteTry,
        })

    const listsOf = (roadId: string): Record<Section, Polled> => {
        const known = lists.get(roadId)
        if (known !== undefined) return known
        const subscribed = SECTIONS.map((section) => [section, subscribeToList(roadId, section)])
        lists.set(roadId, Object.fromEntries(subscribed) as Record<Section, Polled>)
        return listsOf(roadId)
    }

    const roadList = poller.subscribe({
        name: 'roads',
        path: '',
        refreshMs: pace.refreshMs.roads,
        rank: 0,
        patienceMs: pace.coldStartMs,
        keepsCopy: true,
        take: (body) => {
            listedIds = readRoadIds(body)
            listedIds.forEach(listsOf)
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
        onTried: (answeredMs) => holdings.takeCounts(answeredMs === null ? new Map() : counts, answeredMs ?? 0),
    })

    const isCovered = (roadId: string): boolean => listedIds.includes(roadId) || holdings.entriesOf(roadId).length > 0

    return {
        source: 'live',
        notCovered: (roadIds) => roadIds.filter((roadId) => !isCovered(roadId)),
        entriesOf: holdings.entriesOf,
        watch: holdings.watch,
        roads: async () => {
            await roadList.kept.restore()
            if (listedIds.length === 0) await roadList.hurry()
            if (listedIds.length === 0) return []
            return toRoads([...listedIds, ...[...lists.keys()].filter((id) => holdings.entriesOf(id).length > 0)])
        },
        load: async (roadIds, sections, maxWaitMs = pace.coldStartMs) => {
            const listsIn = (section: Section): Polled[] => roadIds.map((roadId) => listsOf(roadId)[section])
            const wanted = [...sections.flatMap(listsIn), ...(sections.includes('parking') ? [truckCounts] : [])]
            const waits = wanted.flatMap((list) => list.hurry() ?? [])
            if (waits.length > 0)
                await Promise.race([Promise.all(waits), sleep(Math.max(maxWaitMs, 0), null, { ref: false })])

            const judge = (section: Section): SectionState => {
                const state = stateOf(listsIn(section), clock())
                return section === 'warnings' && silence.isTooLong() ? { ...state, status: 'failed' } : state
            }
            return Object.fromEntries(sections.map((section) => [section, judge(section)]))
        },
        health: () => {
            const inSections = (sections: readonly Section[]): Polled[] =>
                [...lists.values()].flatMap((road) => sections.map((section) => road[section]))
            const oldestMs = oldestAnswerMs(inSections(REPORT_SECTIONS))
            return {
                feedLoaded: [roadList, truckCounts, ...inSections(SECTIONS)].every(({ isTried }) => isTried),
                feedAgeS: oldestMs === Infinity ? null : Math.max(0, Math.round((clock() - oldestMs) / SECOND_MS)),
            }
        },
        stop: poller.stop,
    }
}
