import { MAX_DEPARTURE_DAYS } from '../contract/limits.ts'
import { isReportEntry, type RouteItem, type RouteReport } from '../contract/route-items.ts'

import { DAY_MS, SECOND_MS } from './durations.ts'
import { bearsOnTrip } from './item-groups.ts'
import { type Period, periodInForce, startMsOf } from './report-times.ts'
import { isPassing } from './report-types.ts'

export interface ComingClosure {
    entry: RouteReport
    period: Period
}

const isSame = (first: ComingClosure, second: ComingClosure): boolean =>
    first.period.startAt === second.period.startAt &&
    first.period.endAt === second.period.endAt &&
    first.entry.item.subtype === second.entry.item.subtype &&
    Math.max(first.entry.alongM, second.entry.alongM) <= Math.min(first.entry.untilM, second.entry.untilM)

/** What does not touch this trip, but shuts the way for a departure in the next 14 days. The soonest comes first. */
export const comingUp = (items: readonly RouteItem[], nowMs: number): ComingClosure[] =>
    items
        .filter(isReportEntry)
        .filter((entry) => entry.closes && !bearsOnTrip(entry) && !isPassing(entry.item))
        .flatMap((entry) => {
            const lastMs = nowMs + MAX_DEPARTURE_DAYS * DAY_MS + entry.leaveS * SECOND_MS
            const period = periodInForce(entry.item, nowMs + entry.enterS * SECOND_MS, lastMs)
            return period === undefined ? [] : [{ entry, period }]
        })
        .filter((closure, index, all) => all.findIndex((other) => isSame(other, closure)) === index)
        .sort((first, second) => Math.max(startMsOf(first.period), nowMs) - Math.max(startMsOf(second.period), nowMs))
