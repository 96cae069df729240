import { memoByIdentity } from '../common/memo-by-identity.ts'
import type { Report } from '../contract/reports.ts'
import { isReportEntry, type PlacedEntry } from '../contract/route-items.ts'

import { breaksBefore } from './breaks.ts'
import { closesTheWay } from './closing.ts'
import { HOUR_MS, MINUTE_MS } from './durations.ts'
import { endMsOf, hasEnded, periodsOf, startMsOf } from './report-times.ts'
import { isOnOurWay, isPassing } from './report-types.ts'
import type { TripContext } from './trip-context.ts'

const INCIDENT_LASTS_MS = 6 * HOUR_MS
const INCIDENT_SHUTS_MS = 2 * HOUR_MS
const OFF_TIME_MS = 30 * MINUTE_MS
const LATE_SHARE_OF_DRIVING = 0.4

type PlacedReportEntry = Extract<PlacedEntry, { item: Report }>

export interface Span {
    startMs: number
    endMs: number
}

/** A report on our way with all that does not depend on the departure, so that many departures are judged quickly. */
export interface TimedReport {
    entry: PlacedReportEntry
    /** From the departure to its two ends, with breaks and without delays. */
    enterS: number
    leaveS: number
    closes: boolean
    /** When it was last known to be there. */
    seenMs: number
    spans: readonly Span[]
    /** Until when a way that an incident shut may still be shut. */
    doubtUntilMs: number
}

const statedSpans = memoByIdentity((report: Report): Span[] =>
    periodsOf(report).map((period) => ({ startMs: startMsOf(period), endMs: endMsOf(period) }))
)

// A section's time is that of its oldest road, so a report can be newer than its section.
const seenMsOf = ({ section, item }: PlacedReportEntry, { sections, nowMs }: TripContext): number => {
    const fetchedAt = sections[section]?.fetchedAt ?? null
    return fetchedAt === null ? nowMs : Math.max(Date.parse(fetchedAt), Date.parse(item.fetchedAt))
}

const timeReport = (entry: PlacedReportEntry, trip: TripContext): TimedReport => {
    const { item, enterS, leaveS } = entry
    const timed: TimedReport = {
        entry,
        enterS: enterS + breaksBefore(enterS, trip.vehicle),
        leaveS: leaveS + breaksBefore(leaveS, trip.vehicle),
        closes: closesTheWay(entry, trip.vehicle),
        seenMs: trip.nowMs,
        spans: statedSpans(item),
        doubtUntilMs: -Infinity,
    }
    if (item.delayS === null && !isPassing(item)) return timed

    const startMs = timed.spans[0]?.startMs ?? -Infinity
    timed.seenMs = seenMsOf(entry, trip)
    if (!isPassing(item)) return timed

    timed.seenMs = Math.max(timed.seenMs, startMs)
    timed.spans = [{ startMs, endMs: timed.seenMs + (timed.closes ? INCIDENT_SHUTS_MS : INCIDENT_LASTS_MS) }]
    if (timed.closes) timed.doubtUntilMs = timed.seenMs + INCIDENT_LASTS_MS
    return timed
}

/** The reports on our way that have not ended, in driving order. */
export const timeReports = (placed: readonly PlacedEntry[], trip: TripContext): TimedReport[] =>
    placed
        .filter(isReportEntry)
        .filter((entry) => isOnOurWay(entry) && !hasEnded(entry.item, trip.nowMs))
        .map((entry) => timeReport(entry, trip))

/** The first span in which the report is in force at some time from `fromMs` to `toMs`. */
export const spanInForce = ({ spans }: TimedReport, fromMs: number, toMs: number): Span | undefined => {
    for (const span of spans) if (span.endMs > fromMs) return span.startMs <= toMs ? span : undefined
    return undefined
}

/** People run early by a little and late by a lot: breaks add up with the time driven. */
export const nearPassing = (passMs: number, departMs: number): Span => ({
    startMs: passMs - OFF_TIME_MS,
    endMs: passMs + OFF_TIME_MS + LATE_SHARE_OF_DRIVING * (passMs - departMs),
})

/** For a report that is not in force as we pass. */
export const isNearMiss = (report: TimedReport, passMs: number, departMs: number): boolean => {
    const { startMs, endMs } = nearPassing(passMs, departMs)
    return (
        spanInForce(report, startMs, endMs) !== undefined || (passMs >= report.seenMs && passMs < report.doubtUntilMs)
    )
}
