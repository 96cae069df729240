import type { RouteOptionsAnswer } from '@motorway-traffic/shared'

import type { NearbyPlaces } from '../../sources/map/places/nearby.ts'

import type { JudgedWay, TripChecker } from './trip-checker.ts'
import { alternativesAvoiding, judgeAlternatives, withAlternates } from './ways/alternatives.ts'
import { chooseWays, withKept } from './ways/choose-ways.ts'
import { describeWays } from './ways/describe-ways.ts'
import { placesToAvoid } from './ways/obstacles.ts'
import { closuresToAvoid, findWayPastJams, findWayRoundClosures } from './ways/way-round.ts'

const findOtherWays = async (trip: TripChecker, usual: JudgedWay): Promise<JudgedWay[]> => {
    const round = findWayRoundClosures(trip, usual)
    const closed = placesToAvoid(usual, closuresToAvoid(usual))
    const alternatives = Promise.all(
        usual.legs.map((leg, index) => alternativesAvoiding(trip, leg, index, closed[index] ?? []))
    ).then((byLeg) => judgeAlternatives(trip, byLeg.flat(), async () => (await round) ?? usual))
    const ways = await Promise.all([round, findWayPastJams(trip, usual), alternatives])
    return ways.flat().filter((way) => way !== null)
}

export const findOptions = async (trip: TripChecker, places: NearbyPlaces): Promise<RouteOptionsAnswer> => {
    const usualLegs = trip.legs.map((leg) => ({ ...leg, through: [] }))
    const judgingUsual = trip.judge(usualLegs).then((way): JudgedWay | Promise<never> => way ?? trip.refuse())
    const [usual, kept, others] = await Promise.all([
        judgingUsual,
        trip.legs.some(({ through }) => through.length > 0) ? trip.judge(trip.legs) : judgingUsual,
        judgingUsual.then((way) => findOtherWays(trip, way)),
        // The longest searches need not wait for the usual route.
        ...usualLegs.map((leg) => trip.findLeg(withAlternates(leg))),
    ])
    const chosen = chooseWays(usual, others)
    return { ...usual.stamp, options: describeWays(usual, kept === null ? chosen : withKept(chosen, kept), places) }
}
