import { type LatLon, MAX_THROUGH_POINTS, threatensTrip } from '@motorway-traffic/shared'

import type { LegQuery } from '../../../sources/map/routing/find-leg.ts'
import { type JudgedWay, secondsOf, type TripChecker } from '../trip-checker.ts'
import { throughPointsOf } from '../trip-request.ts'

import { WORTH_SAVING_S } from './choose-ways.ts'
import { differencesOf } from './differences.ts'
import { closesOnArrival, type IsObstacle, obstaclesOn, passesAny, placesToAvoid } from './obstacles.ts'
import { legFollowing } from './through-points.ts'

const MAX_ROUNDS = 8
const LONG_JAM_S = 600

/** Gives the leg that keeps off these places, or null. */
type Reroute = (leg: LegQuery, avoid: LatLon[]) => Promise<LegQuery | null>

/** A way round may meet further obstacles at its own times, so each is judged in turn. Null if none gets through. */
export const getRound = async (
    trip: TripChecker,
    blocked: JudgedWay,
    isObstacle: IsObstacle,
    reroute: Reroute
): Promise<JudgedWay | null> => {
    let way: JudgedWay | null = blocked
    let avoided = blocked.legs.map((): LatLon[] => [])
    for (let round = 0; way !== null && obstaclesOn(way, isObstacle).length > 0; round += 1) {
        if (round === MAX_ROUNDS) return null
        const met: LatLon[][] = placesToAvoid(way, isObstacle)
        avoided = avoided.map((places, leg) => [...places, ...(met[leg] ?? [])])
        const legs = await Promise.all(
            blocked.legs.map(async (leg, index) => {
                const avoid = avoided[index] ?? []
                return avoid.length === 0 ? leg : reroute(leg, avoid)
            })
        )
        way = legs.every((leg) => leg !== null) ? await trip.judge(legs) : null
    }
    return way
}

/** By through points, so that the way can be kept and handed over. It stays the usual route where nothing is in the way. */
const byThroughPoints =
    (trip: TripChecker, prefersMotorways: boolean): Reroute =>
    async (plain, avoid) => {
        const [[usual], [round]] = await Promise.all([
            trip.findLeg(plain),
            trip.findLeg({ ...plain, avoid, prefersMotorways }),
        ])
        if (usual === undefined || round === undefined) return null
        const [usualLine, line] = [usual.shape.path, round.shape.path]
        const stretches = differencesOf(line, usualLine).filter(({ instead }) => passesAny(usualLine, avoid, instead))
        return legFollowing(trip, { plain, line, stretches, avoid })
    }

const keepableWayRound = async (
    trip: TripChecker,
    usual: JudgedWay,
    isObstacle: IsObstacle,
    { prefersMotorways = false } = {}
): Promise<JudgedWay | null> => {
    const way = await getRound(trip, usual, isObstacle, byThroughPoints(trip, prefersMotorways))
    return way === null || way === usual || throughPointsOf(way.legs).length > MAX_THROUGH_POINTS ? null : way
}

/** A closed route is not also led round what it only nearly meets. */
export const closuresToAvoid = ({ verdict }: JudgedWay): IsObstacle =>
    verdict.level === 'closed' ? closesOnArrival : threatensTrip

/** Null if the usual route is neither closed nor a close call, or if there is no way. */
export const findWayRoundClosures = (trip: TripChecker, usual: JudgedWay): Promise<JudgedWay | null> =>
    keepableWayRound(trip, usual, closuresToAvoid(usual), { prefersMotorways: true })

/** The engine knows no traffic, so its alternatives may all run into the same long jam. Any road will do to pass it. */
export const findWayPastJams = async (trip: TripChecker, usual: JudgedWay): Promise<JudgedWay | null> => {
    if (obstaclesOn(usual, threatensTrip).length > 0) return null
    const isLongJam: IsObstacle = ({ expectedDelayS }) => expectedDelayS >= LONG_JAM_S
    const way = await keepableWayRound(trip, usual, (report) => isLongJam(report) || closesOnArrival(report))
    return way !== null && secondsOf(way) <= secondsOf(usual) - WORTH_SAVING_S ? way : null
}
