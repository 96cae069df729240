import { positionAt } from '@motorway-traffic/shared'

import { leastBy } from '../../../common/collections.ts'
import type { NearbyPlaces } from '../../../sources/map/places/nearby.ts'
import type { PlannedRoute } from '../route-planner.ts'

import { differencesOf } from './differences.ts'
import { metresBySign } from './signs.ts'
import { lengthM } from './stretches.ts'

const MIN_OWN_M = 1000
const SECOND_NAME_SHARE = 0.4
const MOTORWAY_WEIGHT = 3

/** The one or two roads of which it drives the most that no other way does, in driving order. */
const ownRoads = (route: PlannedRoute, others: readonly PlannedRoute[]): string[] => {
    const othersM = others.map(({ signs }) => metresBySign(signs))
    const roads = [...metresBySign(route.signs)].flatMap(([sign, drivenM]) => {
        const ownM = drivenM - Math.max(0, ...othersM.map((metres) => metres.get(sign) ?? 0))
        return ownM < MIN_OWN_M ? [] : { sign, weight: ownM * (sign.startsWith('A ') ? MOTORWAY_WEIGHT : 1) }
    })
    const [first = 0, second = 0] = roads.map(({ weight }) => weight).sort((a, b) => b - a)
    const least = Math.max(second, SECOND_NAME_SHARE * first)
    return roads.flatMap(({ sign, weight }) => (weight >= least ? sign : [])).slice(0, 2)
}

/** For a way that shares each of its roads with one or another, as on a trip with stops. */
const roadsAgainstEach = (route: PlannedRoute, others: readonly PlannedRoute[]): string[] => {
    const names = others.map((other) => ownRoads(route, [other])[0])
    return [...metresBySign(route.signs).keys()].filter((sign) => names.includes(sign))
}

const ownTown = (
    { line: { track } }: PlannedRoute,
    others: readonly PlannedRoute[],
    places: NearbyPlaces
): string[] => {
    const differences = others.flatMap(
        ({ line }) => leastBy(differencesOf(track, line.track), (each) => -lengthM(each)) ?? []
    )
    const { startM, endM } = leastBy(differences, lengthM) ?? { startM: 0, endM: track.lengthM }
    const town = places.townNear(positionAt(track, (startM + endM) / 2))
    return town === null ? [] : [town.label]
}

/** What follows "via" for each. Against the usual route, which comes first, unless two ways would then share a name. */
export const nameWays = (routes: readonly PlannedRoute[], places: NearbyPlaces): string[][] => {
    const againstUsual = routes.map((route, index) => (index === 0 ? [] : ownRoads(route, routes.slice(0, 1))))
    return routes.map((route, index) => {
        const names = againstUsual[index] ?? []
        const taken = againstUsual.toSpliced(index, 1).flat()
        if (names.length > 0 && !names.some((name) => taken.includes(name))) return names
        const others = routes.toSpliced(index, 1)
        const roads = [ownRoads(route, others), roadsAgainstEach(route, others)].find(({ length }) => length > 0)
        return roads ?? ownTown(route, others, places)
    })
}
