import polyline from '@mapbox/polyline'
import { blankPath, measurePath, type Track } from '@motorway-traffic/shared'

const PRECISION = 6
// What rounding to that precision can move a vertex by.
const ON_LINE_DEGREES = 1.5e-6

type Pair = [lat: number, lon: number]

/** A path together with the polyline that the engine knows it by. */
export interface Shape {
    encoded: string
    path: Track
}

const toShape = (encoded: string, pairs: readonly Pair[]): Shape => {
    const path = blankPath(pairs.length)
    pairs.forEach((pair, vertex) => {
        path.lats[vertex] = pair[0]
        path.lons[vertex] = pair[1]
    })
    return { encoded, path: measurePath(path) }
}

export const decodeShape = (encoded: string): Shape => toShape(encoded, polyline.decode(encoded, PRECISION))

const liesStraight = (pairs: readonly Pair[], vertex: number): boolean => {
    const [before, at, after] = [pairs[vertex - 1], pairs[vertex], pairs[vertex + 1]]
    if (before === undefined || at === undefined || after === undefined) return false
    const [north, east] = [after[0] - before[0], after[1] - before[1]]
    const aside = (at[0] - before[0]) * east - (at[1] - before[1]) * north
    return Math.abs(aside) < ON_LINE_DEGREES * Math.hypot(north, east)
}

/** The engine adds a vertex at each through point, and then cannot walk its own line. One on a bend is the road's own. */
export const shapeWithoutAdded = (encoded: string, pointVertices: readonly number[]): Shape => {
    const pairs = polyline.decode(encoded, PRECISION)
    const added = new Set(pointVertices.filter((vertex) => liesStraight(pairs, vertex)))
    if (added.size === 0) return toShape(encoded, pairs)
    const kept = pairs.filter((_, vertex) => !added.has(vertex))
    return toShape(polyline.encode(kept, PRECISION), kept)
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
