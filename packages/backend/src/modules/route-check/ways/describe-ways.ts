import {
    type Deviation,
    positionAt,
    type RouteOption,
    sum,
    type Turning,
    threatensTrip,
} from '@motorway-traffic/shared'

import { roundPosition } from '../../../common/rounding.ts'
import type { NearbyPlaces } from '../../../sources/map/places/nearby.ts'
import { roadwayAt } from '../geometry/route-line.ts'
import type { PlannedRoute } from '../route-planner.ts'
import { type JudgedWay, secondsOf } from '../trip-checker.ts'
import { throughPointsOf } from '../trip-request.ts'

import type { ChosenWay } from './choose-ways.ts'
import { type Difference, differencesOf } from './differences.ts'
import { nameWays } from './name-ways.ts'
import { obstaclesOn } from './obstacles.ts'
import { overviewLine } from './overview-line.ts'
import { metresBySign } from './signs.ts'
import { lengthM, offMotorwayM } from './stretches.ts'

const MIN_DEVIATION_M = 100
const JUNCTION_WITHIN_M = 1500
const AT_POINT_M = 50
// A way leaves or rejoins on a ramp, which belongs to the motorway this far before or after it.
const RAMP_M = [1, 500, 1500]
const MAIN_ROADS = { count: 5, minM: 300, minShare: 0.03 }

const turningAt = ({ line }: PlannedRoute, atM: number, side: 1 | -1, places: NearbyPlaces): Turning => {
    const position = roundPosition(positionAt(line.track, atM))
    const roadway = RAMP_M.map((metres) => roadwayAt(line, atM + side * metres)).find(({ kind }) => kind !== 'ramp')
    const roadId = roadway?.roadIds[0] ?? null
    const junction = roadId === null ? null : places.junctionNear(position, JUNCTION_WITHIN_M)
    const name = (junction ?? places.townNear(position))?.label ?? null
    return { ...position, name, isJunction: junction !== null, roadId }
}

const mainRoads = ({ signs }: PlannedRoute, difference: Difference): string[] => {
    const roads = [...metresBySign(signs, difference)]
    const longestM = roads.map(([, metres]) => metres).sort((first, second) => second - first)
    const leastM = Math.max(
        MAIN_ROADS.minM,
        MAIN_ROADS.minShare * lengthM(difference),
        longestM[MAIN_ROADS.count - 1] ?? 0
    )
    return roads.flatMap(([sign, metres]) => (metres >= leastM ? sign : []))
}

const deviationsOf = (route: PlannedRoute, usual: PlannedRoute, places: NearbyPlaces): Deviation[] => {
    const pointsM = [...route.line.legStartsM, route.line.track.lengthM]
    return differencesOf(route.line.track, usual.line.track)
        .filter((difference) => lengthM(difference) >= MIN_DEVIATION_M)
        .map((difference) => ({
            leaves: turningAt(usual, difference.instead.startM, -1, places),
            roads: mainRoads(route, difference),
            rejoins: pointsM.some((pointM) => Math.abs(pointM - difference.endM) < AT_POINT_M)
                ? null
                : turningAt(usual, difference.instead.endM, 1, places),
            distanceM: Math.round(lengthM(difference)),
            offMotorwayM: Math.round(offMotorwayM(route.line, difference)),
        }))
}

export const describeWays = (usual: JudgedWay, chosen: readonly ChosenWay[], places: NearbyPlaces): RouteOption[] => {
    const names = nameWays(
        chosen.map(({ way }) => way.route),
        places
    )
    return chosen.map(({ way, isKept, isWayRound }, index) => {
        const { route, verdict } = way
        const deviations = deviationsOf(route, usual.route, places)
        const stillMet = new Set(obstaclesOn(way, threatensTrip).map(({ item }) => item.id))
        return {
            through: throughPointsOf(way.legs),
            roads: route.line.roads,
            distanceM: route.distanceM,
            durationS: route.durationS,
            durationTrafficS: secondsOf(way),
            verdict,
            via: names[index] ?? [],
            line: overviewLine(route.line.track),
            isKept,
            isWayRound,
            deviations,
            offMotorwayM: sum(deviations.map((deviation) => deviation.offMotorwayM)),
            avoids: obstaclesOn(usual, threatensTrip).filter(({ item }) => !stillMet.has(item.id)),
        }
    })
}
