import {
    cosineBetween,
    type LatLon,
    lengthOf,
    positionAt,
    type Report,
    type Vector,
    vectorBetween,
} from '@motorway-traffic/shared'

import { roadwayAt, type RouteLine, stretchesOn } from '../geometry/route-line.ts'

import type { Side } from './encounter.ts'

/** Where the town of this name lies, of those near enough to be on a sign at `near`. */
export type TownFinder = (name: string, near: LatLon) => LatLon | null

// Bends do not change where a road leads, so its heading is taken over a long stretch.
const HEADING_REACH_M = 10_000
const MIN_TOWN_DISTANCE_M = 10_000
const CLEAR_COSINE = 0.4

/** Where the motorway that the route is on at `atM` leads, taken over this much before and after. */
export const courseAt = (line: RouteLine, atM: number, reachM: number): Vector => {
    const [roadId = ''] = roadwayAt(line, atM).roadIds
    const { startM = atM, endM = atM } = stretchesOn(line, roadId).find((stretch) => stretch.endM >= atM) ?? {}
    const behind = positionAt(line.track, Math.max(startM, atM - reachM))
    return vectorBetween(behind, positionAt(line.track, Math.min(endM, atM + reachM)))
}

/** Compares "Köln -> Dortmund" with the way that the route runs at `atM`. */
export const sideByDirection = (
    line: RouteLine,
    atM: number,
    direction: Report['direction'],
    findTown: TownFinder
): Side => {
    if (direction === null) return 'unknown'
    const here = positionAt(line.track, atM)
    const named = vectorBetween(findTown(direction.from, here) ?? here, findTown(direction.to, here) ?? here)
    if (lengthOf(named) < MIN_TOWN_DISTANCE_M) return 'unknown'

    const heading = cosineBetween(named, courseAt(line, atM, HEADING_REACH_M))
    if (heading >= CLEAR_COSINE) return 'ours'
    return heading <= -CLEAR_COSINE ? 'opposite' : 'unknown'
}
