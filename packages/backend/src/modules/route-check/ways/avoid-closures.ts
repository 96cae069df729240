import type { Detour } from '@motorway-traffic/shared'

import type { LegQuery } from '../../../sources/map/routing/find-leg.ts'
import { type JudgedWay, secondsOf, type TripChecker } from '../trip-checker.ts'
import { throughPointsOf } from '../trip-request.ts'

import { differencesOf } from './differences.ts'
import { closesOnArrival } from './obstacles.ts'
import { legFollowing, legThrough, type WantedLeg } from './through-points.ts'
import { getRound } from './way-round.ts'

const withThroughPoints = async (trip: TripChecker, leg: LegQuery): Promise<LegQuery> => {
    const { avoid, ...asked } = leg
    if (avoid === undefined) return leg
    const plain = { ...asked, through: [] }
    const [[usual], [round]] = await Promise.all([trip.findLeg(plain), trip.findLeg(leg)])
    if (usual === undefined || round === undefined) return leg
    const line = round.shape.path
    const stretches = differencesOf(line, usual.shape.path)
    const wanted: WantedLeg = { plain, line, stretches, avoid }
    return (await legFollowing(trip, wanted)) ?? legThrough(wanted)
}

/** What `avoidClosures` asks for: the quickest way that is not closed. */
export const avoidClosures = async (
    trip: TripChecker,
    asked: JudgedWay
): Promise<{ way: JudgedWay; detour: Detour }> => {
    if (asked.verdict.level !== 'closed') return { way: asked, detour: { status: 'not-needed' } }
    const way = await getRound(trip, asked, closesOnArrival, (leg, avoid) => Promise.resolve({ ...leg, avoid }))
    if (way === null) return { way: asked, detour: { status: 'no-way' } }
    const detour = {
        status: 'found' as const,
        extraM: way.route.distanceM - asked.route.distanceM,
        extraS: secondsOf(way) - secondsOf(asked),
        via: throughPointsOf(await Promise.all(way.legs.map((leg) => withThroughPoints(trip, leg)))),
    }
    return { way, detour }
}
