import {
    headingOf,
    intervalAt,
    type LatLon,
    MAX_THROUGH_POINTS,
    positionAt,
    type Track,
} from '@motorway-traffic/shared'

import { leastBy } from '../../../common/collections.ts'
import type { LegQuery } from '../../../sources/map/routing/find-leg.ts'
import type { Waypoint } from '../../../sources/map/routing/locations.ts'
import type { Stretch } from '../geometry/route-line.ts'
import type { TripChecker } from '../trip-checker.ts'

import { differencesOf } from './differences.ts'
import { passesAny } from './obstacles.ts'
import { lengthM, overlapM, totalM } from './stretches.ts'

const MAX_ROUNDS = 7
// Over such a distance, a navigation app or a newer map may well choose otherwise before or after a single point.
const TWO_POINTS_FROM_M = 150_000
const LEEWAY_SHARE = 0.12
const MISSED_SHARE = 0.2

export interface WantedLeg {
    /** Between the same points, with nothing to pass or avoid. */
    plain: LegQuery
    line: Track
    /** The parts of the line that matter. */
    stretches: readonly Stretch[]
    /** A line that follows most of the stretches will do, unless it passes one of these. */
    avoid?: readonly LatLon[]
}

/** The middle of the longest straight nearby. That is on a main road, and clear of the junctions that mislead apps. */
const openRoadNear = ({ verticesM }: Track, atM: number, leewayM: number): number => {
    const [first, last] = [intervalAt(verticesM, atM - leewayM), intervalAt(verticesM, atM + leewayM)]
    const segments = Array.from({ length: last - first + 1 }, (_, index) => ({
        startM: verticesM[first + index] ?? 0,
        endM: verticesM[first + index + 1] ?? 0,
    }))
    const longest = leastBy(segments, (segment) => -lengthM(segment))
    return longest === undefined ? atM : (longest.startM + longest.endM) / 2
}

const placesIn = (line: Track, stretch: Stretch): number[] =>
    (lengthM(stretch) < TWO_POINTS_FROM_M ? [1 / 2] : [1 / 3, 2 / 3]).map((share) =>
        openRoadNear(line, stretch.startM + share * lengthM(stretch), LEEWAY_SHARE * lengthM(stretch))
    )

const waypointAt = (line: Track, atM: number): Waypoint => {
    const { lat, lon } = positionAt(line, atM)
    const { x, y } = headingOf(line, intervalAt(line.verticesM, atM))
    const heading = Math.round(360 + (Math.atan2(x, y) * 180) / Math.PI) % 360
    return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), heading }
}

/** With a point in each stretch, untried. */
export const legThrough = ({ plain, line, stretches }: WantedLeg): LegQuery => ({
    ...plain,
    through: stretches.flatMap((stretch) => placesIn(line, stretch)).map((atM) => waypointAt(line, atM)),
})

/**
 * Turns a line into a leg with as few through points as make the engine drive it unaided. Each round puts a point
 * into every stretch that the engine still misses. Null if that does not succeed.
 */
export const legFollowing = async (trip: TripChecker, wanted: WantedLeg): Promise<LegQuery | null> => {
    const { plain, line, stretches, avoid = [] } = wanted
    let placesM: number[] = []
    for (let round = 0; round <= MAX_ROUNDS && placesM.length <= MAX_THROUGH_POINTS; round += 1) {
        const leg = { ...plain, through: placesM.map((atM) => waypointAt(line, atM)) }
        const [found] = await trip.findLeg(leg)
        if (found === undefined) break
        const driven = found.shape.path
        const missed = differencesOf(line, driven).filter((each) => stretches.some((part) => overlapM(each, part) > 0))
        if (totalM(missed) <= MISSED_SHARE * totalM(stretches) && !passesAny(driven, avoid)) return leg
        if (missed.length === 0) break
        placesM = [...placesM, ...missed.flatMap((stretch) => placesIn(line, stretch))].sort((a, b) => a - b)
    }
    return null
}
