import { agreement, type LatLon, lengthOf, positionAt, type Report, vectorBetween } from '@motorway-traffic/shared'

import { roadwayAt, type RouteLine, stretchesOn } from '../geometry/route-line.ts'

import type { Side } from './encounter.ts'

/** Where the town of this name lies, of those near enough to be on a sign at `near`. */
export type TownFinder = (name: string, near: LatLon) => LatLon | null

// Bends do not change where a road leads, so its heading is taken over a long stretch.
const HEADING_REACH_M = 10_000
const MIN_TOWN_DISTANCE_M = 10_000
const CLEAR_AGREEMENT = 0.4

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

    const [roadId = ''] = roadwayAt(line, atM).roadIds
    const { startM = atM, endM = atM } = stretchesOn(line, roadId).find((stretch) => stretch.endM >= atM) ?? {}
    const behind = positionAt(line.track, Math.max(startM, atM - HEADING_REACH_M))
    const ahead = positionAt(line.track, Math.min(endM, atM + HEADING_REACH_M))
    const heading = agreement(named, vectorBetween(behind, ahead))
    if (heading >= CLEAR_AGREEMENT) return 'ours'
    return heading <= -CLEAR_AGREEMENT ? 'opposite' : 'unknown'
}
