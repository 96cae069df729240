import type { RouteCheckAnswer } from '../contract/route-check.ts'
import { isReportEntry, type PlacedEntry, type RouteItem } from '../contract/route-items.ts'
import type { Verdict } from '../contract/verdict.ts'

import { breaksBefore } from './breaks.ts'
import { countedDelays, type Delay, delayBefore, expectedDelay, hasDelay, passageOf } from './delays.ts'
import { HOUR_MS, SECOND_MS } from './durations.ts'
import { hasEnded, reportAsOf } from './report-times.ts'
import { isPassing } from './report-types.ts'
import { isNearMiss, spanInForce, type TimedReport, timeReports } from './timed-reports.ts'
import { contextOf, type TripContext } from './trip-context.ts'
import { isLimitToMind, verdictOn } from './verdict.ts'

const LIKELY_THERE_MS = HOUR_MS

export interface JudgedTrip {
    items: RouteItem[]
    verdict: Verdict
}

const judgeEntry = (
    entry: PlacedEntry,
    timed: TimedReport | undefined,
    delays: readonly Delay[],
    trip: TripContext
): RouteItem => {
    const { departMs, vehicle } = trip
    // Filled in afterwards: V8 is several times slower to add fields after a spread, and this runs for every item.
    const judged: RouteItem = {
        passAt: '',
        closeCall: false,
        closes: false,
        expectedDelayS: 0,
        mayBeGone: false,
        ...entry,
    }
    const passS = entry.enterS + breaksBefore(entry.enterS, vehicle) + delayBefore(delays, entry.alongM)
    judged.passAt = new Date(departMs + passS * SECOND_MS).toISOString()
    if (!isReportEntry(judged)) return judged

    judged.item = reportAsOf(judged.item, trip.nowMs)
    if (timed === undefined) return judged

    const { startMs, endMs } = passageOf(timed, departMs, delays)
    const isMet = spanInForce(timed, startMs, endMs) !== undefined
    judged.relevance = isMet ? 'affects' : 'other-time'
    judged.closes = timed.closes
    judged.closeCall =
        !isMet && (timed.closes || isLimitToMind(judged.item, vehicle)) && isNearMiss(timed, startMs, departMs)
    judged.expectedDelayS = isMet ? Math.round(expectedDelay(timed, startMs)) : 0
    judged.mayBeGone = isPassing(judged.item) && startMs - timed.seenMs > LIKELY_THERE_MS
    return judged
}

/** Applies the rules of time to entries that are placed on a route and ordered by distance. */
export const judgeTrip = (placed: readonly PlacedEntry[], trip: TripContext): JudgedTrip => {
    const reports = timeReports(placed, trip)
    const delays = countedDelays(reports.filter(hasDelay), trip.departMs)
    const timed = new Map<PlacedEntry, TimedReport>(reports.map((report) => [report.entry, report]))
    const items = placed
        .filter((entry) => timed.has(entry) || !isReportEntry(entry) || !hasEnded(entry.item, trip.nowMs))
        .map((entry) => judgeEntry(entry, timed.get(entry), delays, trip))
    return { items, verdict: verdictOn(items, delayBefore(delays, Infinity), trip) }
}

/** An earlier answer as it stands at `nowMs`, for its own departure or any other. One that has passed becomes now. */
export const judgeAgain = <Answer extends RouteCheckAnswer>(
    answer: Answer,
    nowMs: number,
    departMs: number = Date.parse(answer.departAt)
): Answer => {
    const trip = contextOf(answer, nowMs, departMs)
    const { items, verdict } = judgeTrip(answer.items, trip)
    return {
        ...answer,
        route: { ...answer.route, durationTrafficS: answer.route.durationS + verdict.delayS },
        departAt: new Date(trip.departMs).toISOString(),
        items,
        verdict,
    }
}
