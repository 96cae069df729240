import type { Report, Track } from '@motorway-traffic/shared'

import type { Approach, RouteNearby } from '../geometry/approaches.ts'

import { encountersAtTripEnds } from './at-trip-ends.ts'
import { type Encounter, encounterAt } from './encounter.ts'
import { findSharedPoint, SAME_ROADWAY_M, type SharedPoint, type Travel } from './shared-points.ts'

// Roadways that fork or merge lie on top of each other for a while.
const FORK_M = 100
const WIDE_FORK_M = 800
const MIN_RAMP_M = 20
const NEARLY_ALL = 0.8
const MAX_DRIFT_M = 300

/** The points that one pass of the route shares with a line. */
type Pass = SharedPoint[]

const isExact = ({ approach }: SharedPoint): boolean => approach.distanceM <= SAME_ROADWAY_M
const isOnRamp = ({ approach }: SharedPoint): boolean => approach.roadway.kind === 'ramp'
const spanOf = (pass: Pass): number => (pass.at(-1)?.atM ?? 0) - (pass[0]?.atM ?? 0)

// A short ramp has neighbours just like it, so it is given less leeway.
const mayBeRebuilt = (report: Report, lengthM: number, { roadway, distanceM }: Approach): boolean =>
    report.onRamp ? roadway.kind === 'ramp' && distanceM <= lengthM / 3 : roadway.roadIds.includes(report.roadId)

/** Within one pass, the route and the line advance at the same pace. */
const addToPass = (passes: Pass[], point: SharedPoint, travel: Travel): Pass => {
    const pass =
        passes.find((candidate) => {
            const last = candidate.at(-1) ?? point
            const drivenM = (travel === 'along' ? 1 : -1) * (point.approach.alongM - last.approach.alongM)
            return Math.abs(drivenM - (point.atM - last.atM)) <= MAX_DRIFT_M
        }) ?? []
    if (pass.push(point) === 1) passes.push(pass)
    return pass
}

const drivesMainLine = (pass: Pass, lengthM: number): boolean =>
    spanOf(pass) >= Math.min(WIDE_FORK_M, NEARLY_ALL * lengthM) ||
    spanOf(pass.filter((point) => isExact(point) && !isOnRamp(point))) >= FORK_M

const drivesRamp = (pass: Pass, lengthM: number): boolean => {
    const onRamp = pass.filter(isOnRamp)
    if (spanOf(onRamp.filter(isExact)) >= FORK_M) return true
    const touchesMotorway = pass.some(({ approach }) => approach.roadway.kind === 'motorway')
    const takesRamp = touchesMotorway ? spanOf(onRamp) >= MIN_RAMP_M : onRamp.length > 0
    return takesRamp && spanOf(pass) >= NEARLY_ALL * lengthM
}

// The operator often draws a closed ramp partly on the main carriageway, which stays open.
const drivenPart = (report: Report, pass: Pass, lengthM: number): Pass => {
    if (!report.onRamp) return drivesMainLine(pass, lengthM) ? pass : []
    const offRamp = pass.filter((point) => !isOnRamp(point))
    if (report.kind !== 'closure' && drivesMainLine(offRamp, lengthM)) return pass
    return drivesRamp(pass, lengthM) ? pass.filter(isOnRamp) : []
}

const encountersAlong = (nearby: RouteNearby, report: Report, track: Track): Encounter[] => {
    const { lengthM } = track
    const passes: Pass[] = []
    findSharedPoint(nearby, track, 'along', (point) => {
        if (isExact(point) || mayBeRebuilt(report, lengthM, point.approach)) addToPass(passes, point, 'along')
        return false
    })
    return passes
        .map((pass) => drivenPart(report, pass, lengthM))
        .filter((pass) => pass.length > 0)
        .map((pass) => {
            const passedM = pass.map(({ approach }) => approach.alongM)
            return {
                startM: Math.min(...passedM),
                endM: Math.max(...passedM),
                side: 'ours',
                share: spanOf(pass) / lengthM,
            }
        })
}

/** It is enough to know that the line is on the other carriageway, so this stops at the first proof. */
const encounterAgainst = (nearby: RouteNearby, track: Track): Encounter[] => {
    const passes: Pass[] = []
    const proof = findSharedPoint(
        nearby,
        track,
        'against',
        (point) =>
            point.approach.roadway.kind === 'motorway' &&
            spanOf(addToPass(passes, point, 'against')) >= Math.min(FORK_M, track.lengthM / 2)
    )
    return proof === undefined ? [] : [encounterAt(proof.approach.alongM, 'opposite')]
}

/** Matches a report's line to the route by overlap and heading. */
export const encountersByLine = (
    nearby: RouteNearby,
    report: Report,
    track: Track,
    mayRunAlong: boolean
): Encounter[] => {
    const driven = mayRunAlong ? encountersAlong(nearby, report, track) : []
    if (driven.length > 0) return driven
    const atEnds = encountersAtTripEnds(nearby, report, track)
    return atEnds.length > 0 || report.onRamp ? atEnds : encounterAgainst(nearby, track)
}
