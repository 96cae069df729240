import type { Placement } from '../contract/route-items.ts'

import { SECOND_MS } from './durations.ts'
import { isIncident } from './report-types.ts'
import { type Span, spanInForce, type TimedReport } from './timed-reports.ts'

type Stretch = Pick<Placement, 'alongM' | 'untilM'>

export interface Delay extends Stretch {
    delayS: number
}

// Reports that follow each other share an end point, give or take the precision of their lines.
const TOUCHING_M = 100
const IN_FULL_S = 30 * 60
const HALF_LIFE_S = 2 * 3600
const FADED_S = 6 * 3600
/** A longer delay would shrink by more than a second each second. */
const STEEPEST_S = HALF_LIFE_S / Math.LN2

export const follows = (earlier: Stretch, later: Stretch): boolean =>
    later.alongM > earlier.alongM + TOUCHING_M &&
    later.alongM >= earlier.untilM - TOUCHING_M &&
    later.untilM > earlier.untilM

const faded = (delayS: number, ageS: number): number => {
    const sinceS = ageS - IN_FULL_S
    const steepForS = HALF_LIFE_S * Math.log2(delayS / STEEPEST_S)
    const leftS = sinceS < steepForS ? STEEPEST_S + steepForS - sinceS : delayS * 2 ** (-sinceS / HALF_LIFE_S)
    return Math.max(0, Math.min(delayS, leftS, FADED_S - ageS))
}

// Works may last, but the delay that was measured at them does not.
const lastsAsStated = ({ entry: { item } }: TimedReport): boolean => item.endAt !== null && isIncident(item)

export const hasDelay = ({ entry }: TimedReport): boolean => (entry.item.delayS ?? 0) > 0

/** From then on the report delays nobody who reaches it. */
export const delayEndMs = (report: TimedReport): number =>
    lastsAsStated(report) ? (report.spans.at(-1)?.endMs ?? -Infinity) : report.seenMs + FADED_S * SECOND_MS

/** It is never longer than waiting for the jam to go would be, so that whoever enters later also leaves later. */
export const expectedDelay = (report: TimedReport, enterMs: number): number => {
    const span = spanInForce(report, enterMs, enterMs + (report.leaveS - report.enterS) * SECOND_MS)
    if (span === undefined || !hasDelay(report)) return 0
    const fullS = (report.entry.item.delayS ?? 0) * report.entry.share
    const leftS = lastsAsStated(report) ? fullS : faded(fullS, (enterMs - report.seenMs) / SECOND_MS)
    return Math.min(leftS, (span.endMs - enterMs) / SECOND_MS)
}

interface Chain extends Delay {
    totalS: number
    before: Chain | undefined
}

const longest = (chains: readonly Chain[], next?: Stretch): Chain | undefined => {
    let best: Chain | undefined
    for (const chain of chains) {
        if (chain.totalS > (best?.totalS ?? 0) && (next === undefined || follows(chain, next))) best = chain
    }
    return best
}

/**
 * One jam is often reported twice, so only the largest sum over reports that do not overlap counts. How much is left
 * of a jam depends on the delays before it, so they are gathered in driving order.
 */
export const countedDelays = (jams: readonly TimedReport[], departMs: number): Delay[] => {
    const chains: Chain[] = []
    for (const jam of jams) {
        const before = longest(chains, jam.entry)
        const beforeS = before?.totalS ?? 0
        const delayS = expectedDelay(jam, departMs + (jam.enterS + beforeS) * SECOND_MS)
        const { alongM, untilM } = jam.entry
        if (delayS > 0) chains.push({ alongM, untilM, delayS, totalS: beforeS + delayS, before })
    }
    const counted: Delay[] = []
    for (let chain = longest(chains); chain !== undefined; chain = chain.before) counted.unshift(chain)
    return counted
}

/** The whole seconds lost before the route reaches `atM`; inside a jam, the part of it that lies behind. */
export const delayBefore = (delays: readonly Delay[], atM: number): number => {
    let lostS = 0
    for (const { alongM, untilM, delayS } of delays) {
        if (atM <= alongM) break
        lostS += atM >= untilM ? delayS : (delayS * (atM - alongM)) / (untilM - alongM)
    }
    return Math.round(lostS)
}

/** When the trip enters and leaves a report. */
export const passageOf = (report: TimedReport, departMs: number, delays: readonly Delay[]): Span => ({
    startMs: departMs + (report.enterS + delayBefore(delays, report.entry.alongM)) * SECOND_MS,
    endMs: departMs + (report.leaveS + delayBefore(delays, report.entry.untilM)) * SECOND_MS,
})
