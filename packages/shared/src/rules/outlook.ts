import { countWhile } from '../common/count-while.ts'
import { MAX_DEPARTURE_DAYS } from '../contract/limits.ts'
import type { RouteCheckAnswer } from '../contract/route-check.ts'

import { freeTripS } from './breaks.ts'
import { countedDelays, type Delay, delayBefore, delayEndMs, hasDelay, passageOf } from './delays.ts'
import { drivingBans } from './driving-bans.ts'
import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations.ts'
import { isNearMiss, nearPassing, spanInForce, type TimedReport, timeReports } from './timed-reports.ts'
import { contextOf } from './trip-context.ts'
import { narrowsForAWhile } from './works-effect.ts'

export const DEPARTURE_STEP_MS = 15 * MINUTE_MS

/** From best to worst. `banned`: the trip touches a driving ban for heavy trucks. */
export const DEPARTURE_STATES = ['open', 'narrowed', 'banned', 'close-call', 'closed'] as const
export type DepartureState = (typeof DEPARTURE_STATES)[number]

const [NARROWED, BANNED, CLOSE_CALL, CLOSED] = [1, 2, 3, 4]
const NO_DELAYS: readonly Delay[] = []

/** Departures from `firstMs` to `lastMs` that fare alike. */
export interface OutlookRun {
    state: DepartureState
    firstMs: number
    lastMs: number
}

/** Now, and each quarter of an hour of the next 14 days. */
const departuresFrom = (nowMs: number): number[] => {
    const departures = [nowMs]
    const lastMs = nowMs + MAX_DEPARTURE_DAYS * DAY_MS
    const nextMs = (Math.floor(nowMs / DEPARTURE_STEP_MS) + 1) * DEPARTURE_STEP_MS
    for (let departMs = nextMs; departMs <= lastMs; departMs += DEPARTURE_STEP_MS) departures.push(departMs)
    return departures
}

type Ranking = (departMs: number, delays: readonly Delay[]) => number

const matters = ({ closes, entry }: TimedReport): boolean => closes || narrowsForAWhile(entry.item)

const rankingBy =
    (report: TimedReport): Ranking =>
    (departMs, delays) => {
        const { startMs, endMs } = passageOf(report, departMs, delays)
        if (spanInForce(report, startMs, endMs) !== undefined) return report.closes ? CLOSED : NARROWED
        return report.closes && isNearMiss(report, startMs, departMs) ? CLOSE_CALL : 0
    }

const toRuns = (departures: readonly number[], ranks: Uint8Array): OutlookRun[] => {
    const runs: OutlookRun[] = []
    let run: OutlookRun | undefined
    departures.forEach((departMs, slot) => {
        const state = DEPARTURE_STATES[ranks[slot] ?? 0] ?? 'open'
        if (run?.state === state) run.lastMs = departMs
        else runs.push((run = { state, firstMs: departMs, lastMs: departMs }))
    })
    return runs
}

/** How each departure of the next 14 days fares, in order of time. It agrees with the verdict on each. */
export const outlookOf = (answer: RouteCheckAnswer, nowMs: number): OutlookRun[] => {
    const trip = contextOf(answer, nowMs, nowMs)
    const reports = timeReports(answer.items, trip)
    const departures = departuresFrom(nowMs)
    const slotFrom = (atMs: number): number => countWhile(departures.length, (slot) => (departures[slot] ?? 0) < atMs)

    const jams = reports.filter(hasDelay)
    const jamsEndMs = Math.max(...jams.map(delayEndMs))
    const delays = departures.slice(0, slotFrom(jamsEndMs)).map((departMs) => countedDelays(jams, departMs))
    const mostDelayMs = Math.max(0, ...delays.map((counted) => delayBefore(counted, Infinity))) * SECOND_MS

    // Only the departures that can reach a window are judged, so the work grows with the windows and not with 14 days.
    const ranks = new Uint8Array(departures.length)
    const raise = (fromMs: number, toMs: number, most: number, rankOf: Ranking): void => {
        for (let slot = slotFrom(fromMs), end = slotFrom(toMs); slot < end; slot += 1) {
            const held = ranks[slot] ?? 0
            if (held < most) ranks[slot] = Math.max(held, rankOf(departures[slot] ?? 0, delays[slot] ?? NO_DELAYS))
        }
    }
    for (const report of reports.filter(matters)) {
        const earliest = nearPassing(report.enterS * SECOND_MS, 0).startMs
        const latest = nearPassing(report.leaveS * SECOND_MS + mostDelayMs, 0).endMs
        for (const { startMs, endMs } of report.spans) {
            const lastMs = Math.max(endMs, report.doubtUntilMs)
            raise(startMs - latest, lastMs - earliest, report.closes ? CLOSED : NARROWED, rankingBy(report))
        }
    }
    const freeMs = freeTripS(trip) * SECOND_MS
    const longestMs = freeMs + mostDelayMs
    for (const ban of drivingBans(nowMs, (departures.at(-1) ?? nowMs) + longestMs, trip.vehicle)) {
        const startMs = Date.parse(ban.startAt)
        raise(startMs - longestMs, Date.parse(ban.endAt), BANNED, (departMs, counted) =>
            departMs + freeMs + delayBefore(counted, Infinity) * SECOND_MS > startMs ? BANNED : 0
        )
    }
    return toRuns(departures, ranks)
}
