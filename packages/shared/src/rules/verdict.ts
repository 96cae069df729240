import type { Report } from '../contract/reports.ts'
import { isReportEntry, type RouteItem, type RouteReport } from '../contract/route-items.ts'
import { REPORT_SECTIONS, type ReportSection } from '../contract/sections.ts'
import type { Mention, Verdict, VerdictLevel } from '../contract/verdict.ts'

import { breaksBefore, freeTripS } from './breaks.ts'
import { barrierOf, limitInQuestion } from './closing.ts'
import { drivingBans } from './driving-bans.ts'
import { DAY_MS, HOUR_MS, SECOND_MS } from './durations.ts'
import { isOutdated, isUnchecked } from './freshness.ts'
import { costsNothing, groupItems, severityOf } from './item-groups.ts'
import { endMsOf, periodInForce, startMsOf } from './report-times.ts'
import { holdsUpTraffic, isPassing } from './report-types.ts'
import { nearPassing } from './timed-reports.ts'
import type { TripContext } from './trip-context.ts'
import { lanesOf } from './works-effect.ts'

const JAM_HORIZON_MS = 2 * HOUR_MS
export const WORKS_HORIZON_MS = 7 * DAY_MS

/** A closure for some vehicles, of which ours may be one. */
export const isLimitToMind = (report: Report, vehicle: TripContext['vehicle']): boolean =>
    report.subtype === 'vehicles' && limitInQuestion(report, vehicle) !== null

/** A report as a sentence names it, with the window that bears on the trip. */
export const toMention = (entry: RouteReport, trip: Pick<TripContext, 'departMs' | 'vehicle'>): Mention => {
    const { item, alongM, passAt, closes } = entry
    const passMs = Date.parse(passAt)
    const near = nearPassing(passMs, trip.departMs)
    const period = entry.closeCall
        ? periodInForce(item, near.startMs, near.endMs)
        : periodInForce(item, passMs, Infinity)
    const { id, kind, subtype, hazard, rampKind, place, stretch, speedLimitKmh, maxWidthM, maxWeightT } = item
    return {
        ...{ id, kind, subtype, hazard, rampKind, place, stretch, speedLimitKmh, maxWidthM, maxWeightT },
        ...{ alongM, passAt, closes },
        barrier: barrierOf(entry, trip.vehicle) ?? limitInQuestion(item, trip.vehicle),
        lanes: lanesOf(item),
        roadId: entry.drivenRoadId ?? item.roadId,
        startAt: period?.startAt ?? null,
        endAt: period?.endAt ?? null,
    }
}

const highest = <Value>(values: readonly Value[], score: (value: Value) => number): Value | undefined =>
    values.reduce<Value | undefined>(
        (best, value) => (best === undefined || score(value) > score(best) ? value : best),
        undefined
    )

// A way that may still be shut after an incident has no margin at all.
const marginOf = (mention: Mention): number =>
    Math.max(0, startMsOf(mention) - Date.parse(mention.passAt), Date.parse(mention.passAt) - endMsOf(mention))

/** The next phase of a closure is a report of its own. */
const openAgainAt = (closure: RouteReport, reports: readonly RouteReport[]): string | null => {
    const here = reports.filter(
        (other) =>
            other.closes && other.alongM <= closure.untilM && other.untilM >= closure.alongM && !isPassing(other.item)
    )
    let period = periodInForce(closure.item, Date.parse(closure.passAt), Infinity)
    while (period !== undefined && period.endAt !== null) {
        const endMs = endMsOf(period)
        const next = here.map(({ item }) => periodInForce(item, endMs)).find((found) => found !== undefined)
        if (next === undefined) return period.endAt
        period = next
    }
    return null
}

type Coverage = Pick<Verdict, 'unchecked' | 'outdated' | 'uncoveredRoads' | 'noMotorway'>

const coverageOf = ({ sections, nowMs, roads, uncoveredRoads }: TripContext): Coverage => ({
    unchecked: REPORT_SECTIONS.filter((section) => isUnchecked(sections[section], nowMs)),
    outdated: REPORT_SECTIONS.filter((section) => isOutdated(sections[section], nowMs)),
    uncoveredRoads: [...uncoveredRoads],
    noMotorway: roads.every((roadId) => uncoveredRoads.includes(roadId)),
})

export const verdictOn = (items: readonly RouteItem[], delayS: number, trip: TripContext): Verdict => {
    const { departMs, nowMs, vehicle, durationS } = trip
    const mention = (report: RouteReport | undefined): Mention | null => (report ? toMention(report, trip) : null)
    const reports = items.filter(isReportEntry)
    const met = reports.filter(({ relevance }) => relevance === 'affects')
    const metIn = (wanted: ReportSection): RouteReport[] => met.filter(({ section }) => section === wanted)
    const minded = met.filter(({ item }) => item.subtype !== 'vehicles' || isLimitToMind(item, vehicle))
    const closing = met.filter(({ closes }) => closes)
    const closure = closing.find((entry) => barrierOf(entry, vehicle) === 'carriageway') ?? closing[0]
    const warning = highest(metIn('warnings'), severityOf)
    const works = highest(metIn('roadworks'), severityOf)
    const closeCalls = reports.filter(({ closeCall }) => closeCall).map((call) => toMention(call, trip))
    const coverage = coverageOf(trip)
    const breakS = breaksBefore(durationS, vehicle)
    const arriveMs = departMs + (freeTripS(trip) + delayS) * SECOND_MS

    const levels: [VerdictLevel, boolean][] = [
        ['closed', closure !== undefined],
        ['unknown', coverage.noMotorway || coverage.unchecked.length > 0],
        ['delayed', warning !== undefined],
        ['restricted', minded.length > 0],
    ]
    return {
        level: levels.find(([, holds]) => holds)?.[0] ?? 'clear',
        delayS,
        delayIncomplete: met.some(({ item }) => holdsUpTraffic(item) && item.delayS === null),
        jamCount: groupItems(met.filter(({ expectedDelayS }) => expectedDelayS > 0)).length,
        breakS,
        arriveAt: new Date(arriveMs).toISOString(),
        counts: {
            warnings: metIn('warnings').length,
            closures: metIn('closures').length,
            roadworks: metIn('roadworks').length,
        },
        worst: mention(closure ?? warning),
        closedUntil: closure === undefined ? null : openAgainAt(closure, reports),
        worstWorks: works === undefined || costsNothing(works) ? null : mention(works),
        closeCall: highest(closeCalls, (call) => -marginOf(call)) ?? null,
        conflict: mention(met.find(({ item }) => item.isTrafficShifted)),
        vehicleLimits: met
            .filter(({ item }) => limitInQuestion(item, vehicle) !== null)
            .map((limit) => toMention(limit, trip)),
        drivingBan: drivingBans(departMs, arriveMs, vehicle)[0] ?? null,
        ...coverage,
        jamsUnknown: departMs - nowMs > JAM_HORIZON_MS,
        moreWorksPossible: departMs - nowMs > WORKS_HORIZON_MS,
    }
}
