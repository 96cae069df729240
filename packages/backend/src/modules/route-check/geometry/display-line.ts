import {
    distanceBetween,
    type LatLon,
    METRES_PER_DEGREE,
    metresPerDegreeEast,
    type Path,
    pointBetween,
} from '@motorway-traffic/shared'
import simplify from 'simplify-js'

const TOLERANCE_M = 5
// The contract says 400 m; rounding must not push a segment over it.
const MAX_SEGMENT_M = 395

/** The polyline that clients get: no more vertices than a map needs, yet one near every place on the route. */
export const displayLine = ({ lats, lons }: Path): LatLon[] => {
    const metresEast = metresPerDegreeEast(lats[0] ?? 0)
    const projected = []
    for (let vertex = 0; vertex < lats.length; vertex += 1) {
        projected.push({ x: (lons[vertex] ?? NaN) * metresEast, y: (lats[vertex] ?? NaN) * METRES_PER_DEGREE })
    }
    const line: LatLon[] = []
    let last: LatLon | undefined
    for (const { x, y } of simplify(projected, TOLERANCE_M, true)) {
        const point = { lat: y / METRES_PER_DEGREE, lon: x / metresEast }
        const from = last ?? point
        const pieces = Math.ceil(distanceBetween(from, point) / MAX_SEGMENT_M)
        for (let piece = 1; piece < pieces; piece += 1) line.push(pointBetween(from, point, piece / pieces))
        line.push(point)
        last = point
    }
    return line
}
