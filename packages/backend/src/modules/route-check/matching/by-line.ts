import type { Report } from '@motorway-traffic/shared'

import type { Approach, Vicinity } from '../geometry/approaches.ts'
import { endOf, segmentsOf } from '../geometry/segments.ts'

import type { Encounter } from './encounter.ts'
import { type Touch, touchesAlong } from './line-touches.ts'

// The operator's lines and the map agree to a few metres, except where a road has been rebuilt.
const SAME_ROADWAY_M = 8
export const REBUILT_M = 60
const SAME_HEADING = Math.cos(Math.PI / 4)
// Roadways that fork or merge lie on top of each other for a while.
const FORK_M = 100
const WIDE_FORK_M = 800
const MIN_RAMP_M = 20
const NEARLY_ALL = 0.8
const MAX_DRIFT_M = 300

const isExact = ({ approach }: Touch): boolean => approach.distanceM <= SAME_ROADWAY_M
const isOnRamp = ({ approach }: Touch): boolean => approach.edge.kind === 'ramp'
const spanOf = (touches: readonly Touch[]): number => (touches.at(-1)?.atM ?? 0) - (touches[0]?.atM ?? 0)

// A short ramp has neighbours just like it, so it is given less leeway.
const mayBeRebuilt = (report: Report, lengthM: number, { edge, distanceM }: Approach): boolean =>
    report.onRamp ? edge.kind === 'ramp' && distanceM <= lengthM / 3 : edge.roadIds.includes(report.roadId)

/** Splits touches into one run for each pass: along a run, the route and the line advance at the same pace. */
const runsOf = (touches: readonly Touch[], sense: 1 | -1): Touch[][] => {
    const runs: Touch[][] = []
    for (const touch of touches) {
        const run = runs.find((candidate) => {
            const last = candidate.at(-1) ?? touch
            const drivenM = sense * (touch.approach.alongM - last.approach.alongM)
            return Math.abs(drivenM - (touch.atM - last.atM)) <= MAX_DRIFT_M
        })
        if (run === undefined) runs.push([touch])
        else run.push(touch)
    }
    return runs
}

const drivesMainLine = (run: readonly Touch[], lengthM: number): boolean =>
    spanOf(run) >= Math.min(WIDE_FORK_M, NEARLY_ALL * lengthM) ||
    spanOf(run.filter((touch) => isExact(touch) && !isOnRamp(touch))) >= FORK_M

// The operator often draws a ramp's line partly on the road that it leaves or joins, which stays open.
const drivesRamp = (run: readonly Touch[], lengthM: number): boolean => {
    const onRamp = run.filter(isOnRamp)
    if (spanOf(onRamp.filter(isExact)) >= FORK_M) return true
    const touchesMotorway = run.some(({ approach }) => approach.edge.kind === 'motorway')
    const takesRamp = touchesMotorway ? spanOf(onRamp) >= MIN_RAMP_M : onRamp.length > 0
    return takesRamp && spanOf(run) >= NEARLY_ALL * lengthM
}

const toEncounter = (run: readonly Touch[], side: Encounter['side'], lengthM: number): Encounter => {
    const passedM = run.map(({ approach }) => approach.alongM)
    return { startM: Math.min(...passedM), endM: Math.max(...passedM), side, share: spanOf(run) / lengthM }
}

/** Matches a report's line to the route by overlap and heading. */
export const encountersByLine = (vicinity: Vicinity, report: Report): Encounter[] => {
    const segments = segmentsOf(report.extentCoords)
    const lengthM = endOf(segments.at(-1))
    const touches = touchesAlong(vicinity, segments, REBUILT_M)
    const along = touches.filter(
        (touch) => touch.heading >= SAME_HEADING && (isExact(touch) || mayBeRebuilt(report, lengthM, touch.approach))
    )
    const against = touches.filter(
        ({ heading, approach }) => heading <= -SAME_HEADING && approach.edge.kind === 'motorway' && !report.onRamp
    )

    const runs = runsOf(along, 1)
    const driven = report.onRamp
        ? runs.filter((run) => drivesRamp(run, lengthM)).map((run) => run.filter(isOnRamp))
        : runs.filter((run) => drivesMainLine(run, lengthM))
    const faced = runsOf(against, -1).filter((run) => spanOf(run) >= Math.min(FORK_M, lengthM / 2))
    return [
        ...driven.map((run) => toEncounter(run, 'ours', lengthM)),
        ...faced.map((run) => toEncounter(run, 'opposite', lengthM)),
    ]
}
