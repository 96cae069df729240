import polyline from '@mapbox/polyline'
import { blankPath, measurePath, type Path, type Track } from '@motorway-traffic/shared'

const PRECISION = 6

/** A path together with the polyline that the engine knows it by. */
export interface Shape {
    encoded: string
    path: Track
}

export const decodeShape = (encoded: string): Shape => {
    const pairs = polyline.decode(encoded, PRECISION)
    const path = blankPath(pairs.length)
    pairs.forEach((pair, vertex) => {
        path.lats[vertex] = pair[0]
        path.lons[vertex] = pair[1]
    })
    return { encoded, path: measurePath(path) }
}

/** They share the middle vertex. */
export const halvesOf = ({ lats, lons }: Path): Shape[] => {
    const pairs = Array.from(lats, (lat, vertex): [number, number] => [lat, lons[vertex] ?? NaN])
    const middle = pairs.length >> 1
    return [pairs.slice(0, middle + 1), pairs.slice(middle)].map((half) =>
        decodeShape(polyline.encode(half, PRECISION))
    )
}
