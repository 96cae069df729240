import { isReportEntry, type RouteItem, type RouteReport } from '../contract/route-items.ts'
import { REPORT_SECTIONS, type ReportSection, type SectionStates } from '../contract/sections.ts'
import type { Mention, Verdict, VerdictLevel } from '../contract/verdict.ts'

import { DAY_MS, HOUR_MS } from './durations.ts'
import { isUnchecked } from './freshness.ts'
import { periodNearPassing } from './passing-times.ts'
import { endMsOf, periodInForce, startMsOf } from './report-times.ts'
import { blocksTheWay, holdsUpTraffic, limitsVehicles } from './report-types.ts'

export const JAM_HORIZON_MS = 2 * HOUR_MS
const WORKS_HORIZON_MS = 7 * DAY_MS

export interface TripContext {
    roads: readonly string[]
    sections: SectionStates
    departMs: number
    nowMs: number
}

const toMention = ({ item, drivenRoadId, alongM, passAt, closeCall }: RouteReport, departMs: number): Mention => {
    const passMs = Date.parse(passAt)
    const period = closeCall ? periodNearPassing(item, passMs, departMs) : periodInForce(item, passMs, Infinity)
    const { id, kind, subtype, place, maxWeightT } = item
    return {
        ...{ id, kind, subtype, place, maxWeightT, alongM, passAt },
        roadId: drivenRoadId ?? item.roadId,
        startAt: period?.startAt ?? null,
        endAt: period?.endAt ?? null,
    }
}

const highest = <Value>(values: readonly Value[], score: (value: Value) => number): Value | null =>
    values.reduce<Value | null>((best, value) => (best === null || score(value) > score(best) ? value : best), null)

const severityOf = ({ item, share }: RouteReport): number => (item.delayS ?? 0) * share + Number(holdsUpTraffic(item))

const marginOf = (mention: Mention): number =>
    Math.max(startMsOf(mention) - Date.parse(mention.passAt), Date.parse(mention.passAt) - endMsOf(mention))

export const verdictOn = (items: readonly RouteItem[], delayS: number, trip: TripContext): Verdict => {
    const mention = (report: RouteReport): Mention => toMention(report, trip.departMs)
    const reports = items.filter(isReportEntry)
    const met = reports.filter(({ relevance }) => relevance === 'affects')
    const metIn = (wanted: ReportSection): RouteReport[] => met.filter(({ section }) => section === wanted)
    const closure = met.find(({ item }) => item.subtype === 'full') ?? met.find(({ item }) => blocksTheWay(item))
    const warning = highest(metIn('warnings'), severityOf)
    const worst = closure ?? warning
    const unchecked = REPORT_SECTIONS.filter((section) => isUnchecked(trip.sections[section], trip.nowMs))
    const noMotorway = trip.roads.length === 0

    const levels: [VerdictLevel, boolean][] = [
        ['closed', closure !== undefined],
        ['unknown', noMotorway || unchecked.length > 0],
        ['delayed', warning !== null],
        ['restricted', met.length > 0],
    ]
    return {
        level: levels.find(([, holds]) => holds)?.[0] ?? 'clear',
        delayS,
        delayIncomplete: met.some(({ item }) => holdsUpTraffic(item) && item.delayS === null),
        counts: {
            warnings: metIn('warnings').length,
            closures: metIn('closures').length,
            roadworks: metIn('roadworks').length,
        },
        worst: worst === null ? null : mention(worst),
        closeCall: highest(reports.filter(({ closeCall }) => closeCall).map(mention), (call) => -marginOf(call)),
        vehicleLimits: met.filter(({ item }) => limitsVehicles(item)).map(mention),
        unchecked,
        noMotorway,
        jamsUnknown: trip.departMs - trip.nowMs > JAM_HORIZON_MS,
        moreWorksPossible: trip.departMs - trip.nowMs > WORKS_HORIZON_MS,
    }
}
