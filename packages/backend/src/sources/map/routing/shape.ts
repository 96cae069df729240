import polyline from '@mapbox/polyline'
import { blankPath, measurePath, type Track } from '@motorway-traffic/shared'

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

// A character below this ends a number, and a vertex is two numbers.
const CONTINUES = 0x5f

/** For each vertex, where it ends in the polyline. */
const vertexEnds = ({ encoded, path }: Shape): Uint32Array => {
    const ends = new Uint32Array(path.lats.length)
    let numbers = 0
    for (let at = 0; at < encoded.length; at += 1) {
        if (encoded.charCodeAt(at) < CONTINUES) ends[numbers++ >> 1] = at + 1
    }
    return ends
}

/** Each piece begins with the last vertex of the one before. All but a polyline's first vertex are relative. */
export const piecesOf = (shape: Shape, count: number): Shape[] => {
    if (count === 1) return [shape]
    const { lats, lons } = shape.path
    const ends = vertexEnds(shape)
    const cut = (piece: number): number => Math.round(((lats.length - 1) * piece) / count)
    return Array.from({ length: count }, (_, piece) => {
        const [first, last] = [cut(piece), cut(piece + 1)]
        const start = polyline.encode([[lats[first] ?? NaN, lons[first] ?? NaN]], PRECISION)
        return {
            encoded: start + shape.encoded.slice(ends[first], ends[last]),
            path: measurePath({ lats: lats.subarray(first, last + 1), lons: lons.subarray(first, last + 1) }),
        }
    })
}
