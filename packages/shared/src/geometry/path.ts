import type { LatLon } from '../contract/basics.ts'

import { type Vector, vectorBetween } from './plane.ts'

/** A route has thousands of vertices. An object for each would keep the garbage collector busier than the matching. */
export interface Path {
    lats: Float64Array
    lons: Float64Array
}

export const blankPath = (vertices: number): Path => ({
    lats: new Float64Array(vertices),
    lons: new Float64Array(vertices),
})

export const pathThrough = (points: readonly LatLon[]): Path => {
    const path = blankPath(points.length)
    points.forEach(({ lat, lon }, vertex) => {
        path.lats[vertex] = lat
        path.lons[vertex] = lon
    })
    return path
}

export const vertexOf = ({ lats, lons }: Path, vertex: number): LatLon => ({
    lat: lats[vertex] ?? NaN,
    lon: lons[vertex] ?? NaN,
})

/** A segment has the number of the vertex at which it begins. */
export const headingOf = (path: Path, segment: number): Vector =>
    vectorBetween(vertexOf(path, segment), vertexOf(path, segment + 1))
