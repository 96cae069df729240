import type { Report } from '../contract/reports.ts'
import type { Placement } from '../contract/route-items.ts'

import { type Delay, delayBefore } from './delays.ts'
import { MINUTE_MS, SECOND_MS } from './durations.ts'
import { type Period, periodInForce } from './report-times.ts'

const OFF_TIME_MS = 30 * MINUTE_MS
const LATE_SHARE_OF_DRIVING = 0.4

export interface Passage {
    enterMs: number
    leaveMs: number
}

export const passageOf = (placement: Placement, departMs: number, delays: readonly Delay[]): Passage => ({
    enterMs: departMs + Math.round(placement.enterS + delayBefore(delays, placement.alongM)) * SECOND_MS,
    leaveMs: departMs + Math.round(placement.leaveS + delayBefore(delays, placement.untilM)) * SECOND_MS,
})

/** People run early by a little and late by a lot: breaks add up with the time driven. */
export const periodNearPassing = (report: Report, passMs: number, departMs: number): Period | undefined =>
    periodInForce(report, passMs - OFF_TIME_MS, passMs + OFF_TIME_MS + LATE_SHARE_OF_DRIVING * (passMs - departMs))
