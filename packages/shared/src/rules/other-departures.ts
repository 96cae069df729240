import { countWhile } from '../common/count-while.ts'
import { MAX_DEPARTURE_DAYS } from '../contract/limits.ts'
import type { RouteCheckAnswer } from '../contract/route-check.ts'

import { freeTripS } from './breaks.ts'
import { countedDelays, delayBefore, hasDelay } from './delays.ts'
import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations.ts'
import type { OutlookRun } from './outlook.ts'
import { timeReports } from './timed-reports.ts'
import { contextOf } from './trip-context.ts'

const ARRIVAL_STEP_MS = 5 * MINUTE_MS

export interface NearestDepartures {
    beforeMs: number | undefined
    afterMs: number | undefined
}

/** The last departure before `departMs` and the first after it that get through with a margin. */
export const nearestDepartures = (outlook: readonly OutlookRun[], departMs: number): NearestDepartures => {
    const passable = outlook.filter(({ state }) => state === 'open' || state === 'narrowed')
    return {
        beforeMs: passable.filter(({ lastMs }) => lastMs < departMs).at(-1)?.lastMs,
        afterMs: passable.find(({ firstMs }) => firstMs > departMs)?.firstMs,
    }
}

/** The latest departure that arrives in time, in steps of five minutes. Undefined if even leaving now is too late. */
export const departureToArriveBy = (answer: RouteCheckAnswer, nowMs: number, arriveMs: number): number | undefined => {
    const trip = contextOf(answer, nowMs, nowMs)
    const jams = timeReports(answer.items, trip).filter(hasDelay)
    const departureAt = (step: number): number =>
        Math.max(nowMs, (Math.floor(nowMs / ARRIVAL_STEP_MS) + step) * ARRIVAL_STEP_MS)
    const arrivesInTime = (step: number): boolean => {
        const departMs = departureAt(step)
        return (
            departMs + (freeTripS(trip) + delayBefore(countedDelays(jams, departMs), Infinity)) * SECOND_MS <= arriveMs
        )
    }
    const steps = countWhile((MAX_DEPARTURE_DAYS * DAY_MS) / ARRIVAL_STEP_MS + 1, arrivesInTime)
    return steps === 0 ? undefined : departureAt(steps - 1)
}
