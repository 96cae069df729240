import { MAX_ROUTE_OPTIONS, type RouteOptionsAnswer } from '@motorway-traffic/shared'

import type { NearbyPlaces } from '../../sources/map/places/nearby.ts'

import type { JudgedWay, TripChecker } from './trip-checker.ts'
import { findAlternatives } from './ways/alternatives.ts'
import { chooseWays } from './ways/choose-ways.ts'
import { describeWays } from './ways/describe-ways.ts'
import { findWayPastJams, findWayRoundClosures } from './ways/way-round.ts'

export const findOptions = async (trip: TripChecker, places: NearbyPlaces): Promise<RouteOptionsAnswer> => {
    const usualLegs = trip.legs.map((leg) => ({ ...leg, through: [] }))
    const isUsualKept = trip.legs.every(({ through }) => through.length === 0)
    const judgingUsual = trip.judge(usualLegs).then((way): JudgedWay | Promise<never> => way ?? trip.refuse())
    const [usual, kept, round, pastJams, alternatives] = await Promise.all([
        judgingUsual,
        isUsualKept ? judgingUsual : trip.judge(trip.legs),
        judgingUsual.then((way) => findWayRoundClosures(trip, way)),
        judgingUsual.then((way) => findWayPastJams(trip, way)),
        findAlternatives(trip, usualLegs, MAX_ROUTE_OPTIONS - 1),
    ])
    const others = pastJams === null ? alternatives : [pastJams, ...alternatives]
    return { ...usual.stamp, options: describeWays(usual, chooseWays({ usual, kept, round, others }), places) }
}
