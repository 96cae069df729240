import polyline from '@mapbox/polyline'
import type { LatLon } from '@motorway-traffic/shared'

const SHAPE_PRECISION = 6

export interface RouteEdge {
    /** The index in the path at which it begins. */
    firstVertex: number
    /** Driving time from the start of the path to that vertex. */
    startS: number
    /** `motorway` is a main carriageway, of a motorway or a road built like one. */
    kind: 'motorway' | 'ramp' | 'other'
    /** Two motorways can share a carriageway. */
    roadIds: readonly string[]
}

/** From one point of a trip to the next, in a form that is small enough to keep. */
export interface RouteLeg {
    /** An encoded polyline. */
    shape: string
    edges: RouteEdge[]
    durationS: number
}

export interface Route {
    path: LatLon[]
    edges: RouteEdge[]
    durationS: number
    /** For each leg, the index in `path` at which it begins. */
    legStarts: number[]
}

export const decodeShape = (shape: string): LatLon[] =>
    polyline.decode(shape, SHAPE_PRECISION).map((pair) => ({ lat: pair[0], lon: pair[1] }))

/** `decoded` holds the paths of shapes that need not be decoded again. */
export const joinLegs = (legs: readonly RouteLeg[], decoded?: ReadonlyMap<string, LatLon[]>): Route => {
    const route: Route = { path: [], edges: [], durationS: 0, legStarts: [] }
    for (const { shape, edges, durationS } of legs) {
        const offset = route.path.length
        route.legStarts.push(offset)
        route.path = route.path.concat(decoded?.get(shape) ?? decodeShape(shape))
        for (const { firstVertex, startS, kind, roadIds } of edges) {
            route.edges.push({ firstVertex: firstVertex + offset, startS: startS + route.durationS, kind, roadIds })
        }
        route.durationS += durationS
    }
    return route
}
