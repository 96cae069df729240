import type { LatLon } from '@motorway-traffic/shared'

import { agreement, METRES_PER_DEGREE, metresPerDegreeEast, type Vector } from './plane.ts'
import { type MeasuredEdge, NEARBY_M, type Patch, type RouteLine } from './route-line.ts'
import { pieceAt } from './segments.ts'

/** A route, and the part of it that comes near one item. */
export interface Vicinity {
    line: RouteLine
    patches: readonly Patch[]
}

/** Where one pass of the route comes closest to a point. */
export interface Approach {
    alongM: number
    distanceM: number
    /** How far the point lies to the driver's right; negative on the left. */
    rightM: number
    heading: Vector
    edge: MeasuredEdge
}

const ABREAST_M = 30

const isSamePass = (earlier: Approach, alongM: number, heading: Vector, radiusM: number): boolean =>
    alongM - earlier.alongM <= 2 * radiusM && agreement(earlier.heading, heading) > 0

/** One for each time that the route comes within the radius, in driving order: an out-and-back trip has two. */
export const approachesTo = (
    { line, patches }: Vicinity,
    { lat, lon }: LatLon,
    radiusM: number,
    accepts?: (edge: MeasuredEdge) => boolean
): Approach[] => {
    const metresEast = metresPerDegreeEast(lat)
    const marginX = radiusM / metresEast
    const marginY = radiusM / METRES_PER_DEGREE
    const approaches: Approach[] = []
    for (const { minX, minY, maxX, maxY, segments } of patches) {
        if (lon < minX - marginX || lon > maxX + marginX || lat < minY - marginY || lat > maxY + marginY) continue
        for (const { from, heading, startM, lengthM } of segments) {
            const x = (lon - from.lon) * metresEast
            const y = (lat - from.lat) * METRES_PER_DEGREE
            const aheadM = (x * heading.x + y * heading.y) / lengthM
            if (aheadM < -radiusM || aheadM > lengthM + radiusM) continue

            const rightM = (x * heading.y - y * heading.x) / lengthM
            const onSegmentM = Math.min(lengthM, Math.max(0, aheadM))
            const distanceM = Math.sqrt(rightM ** 2 + (aheadM - onSegmentM) ** 2)
            if (distanceM > radiusM) continue

            const alongM = startM + onSegmentM
            const last = approaches.at(-1)
            const continues = last !== undefined && isSamePass(last, alongM, heading, radiusM)
            if (continues && last.distanceM <= distanceM) continue

            const edge = pieceAt(line.edges, startM + lengthM / 2)
            if (accepts?.(edge) === false) continue
            approaches[approaches.length - Number(continues)] = { alongM, distanceM, rightM, heading, edge }
        }
    }
    return approaches
}

/** The passes on this motorway that have the point beside them, not ahead of where they leave it. */
export const approachesAbreast = (vicinity: Vicinity, point: LatLon, roadId: string): Approach[] =>
    approachesTo(vicinity, point, NEARBY_M, ({ roadIds }) => roadIds.includes(roadId)).filter(
        ({ distanceM, rightM }) => distanceM ** 2 - rightM ** 2 <= Math.max(ABREAST_M, distanceM / 2) ** 2
    )
