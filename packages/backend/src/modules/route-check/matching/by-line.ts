import type { Report, Track } from '@motorway-traffic/shared'

import type { Approach, Vicinity } from '../geometry/approaches.ts'

import { type Encounter, encounterAt } from './encounter.ts'
import { findTouch, type Sense, type Touch } from './line-touches.ts'

const SAME_ROADWAY_M = 8
// Roadways that fork or merge lie on top of each other for a while.
const FORK_M = 100
const WIDE_FORK_M = 800
const MIN_RAMP_M = 20
const NEARLY_ALL = 0.8
const MAX_DRIFT_M = 300

const isExact = ({ approach }: Touch): boolean => approach.distanceM <= SAME_ROADWAY_M
const isOnRamp = ({ approach }: Touch): boolean => approach.roadway.kind === 'ramp'
const spanOf = (touches: readonly Touch[]): number => (touches.at(-1)?.atM ?? 0) - (touches[0]?.atM ?? 0)

// A short ramp has neighbours just like it, so it is given less leeway.
const mayBeRebuilt = (report: Report, lengthM: number, { roadway, distanceM }: Approach): boolean =>
    report.onRamp ? roadway.kind === 'ramp' && distanceM <= lengthM / 3 : roadway.roadIds.includes(report.roadId)

/** There is one run for each pass: along a run, the route and the line advance at the same pace. */
const addToRun = (runs: Touch[][], touch: Touch, sense: Sense): Touch[] => {
    const run =
        runs.find((candidate) => {
            const last = candidate.at(-1) ?? touch
            const drivenM = sense * (touch.approach.alongM - last.approach.alongM)
            return Math.abs(drivenM - (touch.atM - last.atM)) <= MAX_DRIFT_M
        }) ?? []
    if (run.push(touch) === 1) runs.push(run)
    return run
}

const drivesMainLine = (run: readonly Touch[], lengthM: number): boolean =>
    spanOf(run) >= Math.min(WIDE_FORK_M, NEARLY_ALL * lengthM) ||
    spanOf(run.filter((touch) => isExact(touch) && !isOnRamp(touch))) >= FORK_M

// The operator often draws a ramp's line partly on the road that it leaves or joins, which stays open.
const drivesRamp = (run: readonly Touch[], lengthM: number): boolean => {
    const onRamp = run.filter(isOnRamp)
    if (spanOf(onRamp.filter(isExact)) >= FORK_M) return true
    const touchesMotorway = run.some(({ approach }) => approach.roadway.kind === 'motorway')
    const takesRamp = touchesMotorway ? spanOf(onRamp) >= MIN_RAMP_M : onRamp.length > 0
    return takesRamp && spanOf(run) >= NEARLY_ALL * lengthM
}

const encountersAlong = (vicinity: Vicinity, report: Report, track: Track): Encounter[] => {
    const { lengthM } = track
    const runs: Touch[][] = []
    findTouch(vicinity, track, 1, (touch) => {
        if (isExact(touch) || mayBeRebuilt(report, lengthM, touch.approach)) addToRun(runs, touch, 1)
        return false
    })
    const driven = report.onRamp
        ? runs.filter((run) => drivesRamp(run, lengthM)).map((run) => run.filter(isOnRamp))
        : runs.filter((run) => drivesMainLine(run, lengthM))
    return driven.map((run) => {
        const passedM = run.map(({ approach }) => approach.alongM)
        return { startM: Math.min(...passedM), endM: Math.max(...passedM), side: 'ours', share: spanOf(run) / lengthM }
    })
}

/** It is enough to know that the line is on the other carriageway, so this stops at the first proof. */
const encounterAgainst = (vicinity: Vicinity, track: Track): Encounter[] => {
    const runs: Touch[][] = []
    const proof = findTouch(
        vicinity,
        track,
        -1,
        (touch) =>
            touch.approach.roadway.kind === 'motorway' &&
            spanOf(addToRun(runs, touch, -1)) >= Math.min(FORK_M, track.lengthM / 2)
    )
    return proof === undefined ? [] : [encounterAt(proof.approach.alongM, 'opposite')]
}

/** Matches a report's line to the route by overlap and heading. */
export const encountersByLine = (vicinity: Vicinity, report: Report, track: Track): Encounter[] => {
    const driven = encountersAlong(vicinity, report, track)
    return driven.length > 0 || report.onRamp ? driven : encounterAgainst(vicinity, track)
}
