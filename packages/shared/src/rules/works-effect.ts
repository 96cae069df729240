import { memoByIdentity } from '../common/memo-by-identity.ts'
import type { Report } from '../contract/reports.ts'

import { DAY_MS } from './durations.ts'
import { endMsOf, periodsOf, startMsOf } from './report-times.ts'

const LONGEST_WHILE_MS = 4 * DAY_MS
const LOW_LIMIT_KMH = 80
const NARROW_LANE_M = 3
const LONGEST_DAY_SITE_M = 10_000
const LONGEST_WEIGHED_KM = 15

export interface LaneCount {
    open: number
    usual: number
}

/** Our own lanes lie between the last barrier and the edge line. Open ones count wherever they are led. */
export const lanesOf = memoByIdentity(({ lanes }: Report): LaneCount | null => {
    const open = lanes.filter((lane) => lane === 'open').length
    if (open === 0) return null
    const ours = lanes.slice(lanes.lastIndexOf('barrier') + 1)
    const edge = ours.lastIndexOf('edge')
    const running = (edge <= 0 ? ours : ours.slice(0, edge)).filter((lane) => lane === 'open' || lane === 'closed')
    return { open, usual: Math.max(open, running.length) }
})

export const losesLanes = (report: Report): boolean => {
    const lanes = lanesOf(report)
    return lanes !== null && lanes.open < lanes.usual
}

export const hasLowLimit = ({ speedLimitKmh }: Pick<Report, 'speedLimitKmh'>): boolean =>
    speedLimitKmh !== null && speedLimitKmh <= LOW_LIMIT_KMH

/** The stated width is that of all open lanes together. */
export const isNarrow = (maxWidthM: number | null, lanes: LaneCount | null): boolean =>
    maxWidthM !== null && maxWidthM < NARROW_LANE_M * (lanes?.open ?? 1)

export const hasNarrowLanes = (report: Report): boolean => isNarrow(report.maxWidthM, lanesOf(report))

/** Short-term works that are filed over a long stretch are somewhere on it, not all along it. */
export const movesAlong = ({ subtype, lengthM }: Report): boolean =>
    subtype === 'daily' && lengthM !== null && lengthM > LONGEST_DAY_SITE_M

/** Works of a night or a weekend that another departure escapes, and that leave at most half of the lanes. */
export const narrowsForAWhile = (report: Report): boolean => {
    const lanes = lanesOf(report)
    if (report.kind !== 'roadworks' || report.onRamp || lanes === null || lanes.open * 2 > lanes.usual) return false
    return periodsOf(report).every((period) => endMsOf(period) - startMsOf(period) <= LONGEST_WHILE_MS)
}

/** How much roadworks do to a driver, to rank them: 0 for nothing, about 100 for one lane left of three. */
export const worksWeight = memoByIdentity((report: Report): number => {
    const lanes = lanesOf(report)
    const lostShare = lanes === null ? 0 : 1 - lanes.open / lanes.usual
    const effect =
        120 * lostShare +
        (lostShare > 0 && lanes?.open === 1 ? 20 : 0) +
        (hasLowLimit(report) ? (100 - (report.speedLimitKmh ?? 0)) / 4 : 0) +
        (hasNarrowLanes(report) ? 5 : 0) +
        (lanes === null || report.maxWeightT !== null || report.bansTrucks ? 1 : 0)
    if (effect === 0) return 0
    const lengthKm = movesAlong(report) ? 1 : Math.min((report.lengthM ?? 0) / 1000, LONGEST_WEIGHED_KM)
    return (effect + lengthKm) * (report.onRamp ? 0.3 : 1)
})
