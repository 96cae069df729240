import type { Report } from '../contract/reports.ts'
import type { RouteCheckAnswer } from '../contract/route-check.ts'
import { isReportEntry, type PlacedEntry, type Placement, type RouteItem } from '../contract/route-items.ts'
import type { Verdict } from '../contract/verdict.ts'

import { countedDelays, type Delay, delayBefore } from './delays.ts'
import { type Passage, passageOf, periodNearPassing } from './passing-times.ts'
import { hasEnded, periodInForce, reportAsOf } from './report-times.ts'
import { isPassing } from './report-types.ts'
import { JAM_HORIZON_MS, type TripContext, verdictOn } from './verdict.ts'

export interface JudgedTrip {
    items: RouteItem[]
    verdict: Verdict
}

export const isOnOurWay = ({ relevance }: Pick<Placement, 'relevance'>): boolean =>
    relevance === 'affects' || relevance === 'other-time'

const areJamsCurrent = ({ sections, departMs, nowMs }: TripContext): boolean => {
    const seenAt = sections.warnings?.fetchedAt ?? null
    return departMs - nowMs <= JAM_HORIZON_MS && (seenAt === null || nowMs - Date.parse(seenAt) <= JAM_HORIZON_MS)
}

const isMet = (report: Report, { enterMs, leaveMs }: Passage, trip: TripContext): boolean =>
    (!isPassing(report) || areJamsCurrent(trip)) && periodInForce(report, enterMs, leaveMs) !== undefined

// Whether a report is met depends on the delays before it, so they are gathered in driving order.
const delaysMet = (entries: readonly PlacedEntry[], trip: TripContext): Delay[] => {
    const met: Delay[] = []
    let counted: Delay[] = []
    for (const entry of entries) {
        if (!isReportEntry(entry) || entry.item.delayS === null || !isOnOurWay(entry)) continue
        // Works may last, but the delay that was measured at them does not.
        if (entry.item.endAt === null && !areJamsCurrent(trip)) continue
        if (!isMet(entry.item, passageOf(entry, trip.departMs, counted), trip)) continue
        met.push({ alongM: entry.alongM, untilM: entry.untilM, delayS: entry.item.delayS * entry.share })
        counted = countedDelays(met)
    }
    return counted
}

const judgeEntry = (entry: PlacedEntry, delays: readonly Delay[], trip: TripContext): RouteItem => {
    const passage = passageOf(entry, trip.departMs, delays)
    // Filled in afterwards: V8 is several times slower to add fields after a spread, and this runs for every item.
    const judged: RouteItem = { passAt: '', closeCall: false, ...entry }
    judged.passAt = new Date(passage.enterMs).toISOString()
    if (!isReportEntry(judged)) return judged

    judged.item = reportAsOf(judged.item, trip.nowMs)
    if (!isOnOurWay(judged)) return judged
    judged.relevance = isMet(judged.item, passage, trip) ? 'affects' : 'other-time'
    judged.closeCall =
        judged.relevance === 'other-time' &&
        judged.item.kind === 'closure' &&
        periodNearPassing(judged.item, passage.enterMs, trip.departMs) !== undefined
    return judged
}

/** Applies the rules of time to entries that are placed on a route and ordered by distance. */
export const judgeTrip = (placed: readonly PlacedEntry[], trip: TripContext): JudgedTrip => {
    const entries = placed.filter((entry) => !isReportEntry(entry) || !hasEnded(entry.item, trip.nowMs))
    const delays = delaysMet(entries, trip)
    const items = entries.map((entry) => judgeEntry(entry, delays, trip))
    return { items, verdict: verdictOn(items, Math.round(delayBefore(delays, Infinity)), trip) }
}

/** An earlier answer as it stands at `nowMs`. A departure that has passed becomes now. */
export const judgeAgain = (answer: RouteCheckAnswer, nowMs: number): RouteCheckAnswer => {
    const { route, sections } = answer
    const departMs = Math.max(Date.parse(answer.departAt), nowMs)
    const { items, verdict } = judgeTrip(answer.items, { roads: route.roads, sections, departMs, nowMs })
    return {
        ...answer,
        route: { ...route, durationTrafficS: route.durationS + verdict.delayS },
        departAt: new Date(departMs).toISOString(),
        items,
        verdict,
    }
}
