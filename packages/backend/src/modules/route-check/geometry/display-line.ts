import type { LatLon } from '@motorway-traffic/shared'
import simplify from 'simplify-js'

import { distanceBetween, METRES_PER_DEGREE, metresPerDegreeEast, pointBetween } from './plane.ts'

const TOLERANCE_M = 5
// The contract says 400 m; rounding must not push a segment over it.
const MAX_SEGMENT_M = 395

/** The polyline that clients get: no more vertices than a map needs, yet one near every place on the route. */
export const displayLine = (path: readonly LatLon[]): LatLon[] => {
    const metresEast = metresPerDegreeEast(path[0]?.lat ?? 0)
    const projected = path.map((point) => ({ x: point.lon * metresEast, y: point.lat * METRES_PER_DEGREE, point }))
    const line: LatLon[] = []
    let last: LatLon | undefined
    for (const { point } of simplify(projected, TOLERANCE_M, true) as typeof projected) {
        const from = last ?? point
        const pieces = Math.ceil(distanceBetween(from, point) / MAX_SEGMENT_M)
        for (let piece = 1; piece < pieces; piece += 1) line.push(pointBetween(from, point, piece / pieces))
        line.push(point)
        last = point
    }
    return line
}
