import {
    cosineBetween,
    type LatLon,
    lengthOf,
    METRES_PER_DEGREE,
    metresPerDegreeEast,
    type Vector,
} from '@motorway-traffic/shared'

import { type PathBox, segmentsWithin, widened } from './bounds.ts'
import { NEARBY_M, type Roadway, roadwayAt, type RouteLine } from './route-line.ts'

/** A route, and the part of it that comes near one item. */
export interface RouteNearby {
    line: RouteLine
    routeBoxes: readonly PathBox[]
}

/** Where one pass of the route comes closest to a point. */
export interface Approach {
    alongM: number
    distanceM: number
    /** How far the point lies to the driver's right; negative on the left. */
    rightM: number
    heading: Vector
    roadway: Roadway
}

const ABREAST_M = 30

const isSamePass = (earlier: Approach, alongM: number, heading: Vector, radiusM: number): boolean =>
    alongM - earlier.alongM <= 2 * radiusM && cosineBetween(earlier.heading, heading) > 0

/** One for each time that these segments come within the radius, in driving order: an out-and-back trip has two. */
export const approachesOver = (
    line: Pick<RouteLine, 'track' | 'roadways'>,
    segments: readonly number[],
    { lat, lon }: LatLon,
    radiusM: number,
    accepts?: (roadway: Roadway) => boolean
): Approach[] => {
    const { lats, lons, verticesM } = line.track
    const metresEast = metresPerDegreeEast(lat)
    const approaches: Approach[] = []
    for (const segment of segments) {
        // The segment's start and its heading, in metres from the point.
        const x = ((lons[segment] ?? NaN) - lon) * metresEast
        const y = ((lats[segment] ?? NaN) - lat) * METRES_PER_DEGREE
        const east = ((lons[segment + 1] ?? NaN) - lon) * metresEast - x
        const north = ((lats[segment + 1] ?? NaN) - lat) * METRES_PER_DEGREE - y
        const share = Math.min(1, Math.max(0, -(x * east + y * north) / (east ** 2 + north ** 2)))
        const distanceM = Math.sqrt((x + share * east) ** 2 + (y + share * north) ** 2)
        // A repeated vertex gives NaN.
        if (!(distanceM <= radiusM)) continue

        const startM = verticesM[segment] ?? NaN
        const lengthM = (verticesM[segment + 1] ?? NaN) - startM
        const alongM = startM + share * lengthM
        const heading = { x: east, y: north }
        const last = approaches.at(-1)
        const continues = last !== undefined && isSamePass(last, alongM, heading, radiusM)
        if (continues && last.distanceM <= distanceM) continue

        const roadway = roadwayAt(line, startM + lengthM / 2)
        if (accepts?.(roadway) === false) continue
        const rightM = (y * east - x * north) / lengthOf(heading)
        approaches[approaches.length - Number(continues)] = { alongM, distanceM, rightM, heading, roadway }
    }
    return approaches
}

export const approachesTo = (
    { line, routeBoxes }: RouteNearby,
    point: LatLon,
    radiusM: number,
    accepts?: (roadway: Roadway) => boolean
): Approach[] => {
    const bounds = widened({ minX: point.lon, minY: point.lat, maxX: point.lon, maxY: point.lat }, radiusM)
    return approachesOver(line, segmentsWithin(line.track, routeBoxes, bounds), point, radiusM, accepts)
}

/** The passes on this motorway that have the point beside them, not ahead of where they leave it. */
export const approachesAbreast = (nearby: RouteNearby, point: LatLon, roadId: string): Approach[] =>
    approachesTo(nearby, point, NEARBY_M, ({ roadIds }) => roadIds.includes(roadId)).filter(
        ({ distanceM, rightM }) => distanceM ** 2 - rightM ** 2 <= Math.max(ABREAST_M, distanceM / 2) ** 2
    )
