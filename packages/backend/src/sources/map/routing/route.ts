import type { LatLon } from '@motorway-traffic/shared'

export interface RouteEdge {
    /** The index in the route's path at which it begins. */
    firstVertex: number
    /** Driving time from the start of the route to that vertex. */
    startS: number
    /** `motorway` is a main carriageway, of a motorway or a road built like one. */
    kind: 'motorway' | 'ramp' | 'other'
    /** Two motorways can share a carriageway. */
    roadIds: readonly string[]
}

export interface Route {
    path: LatLon[]
    edges: RouteEdge[]
    durationS: number
    /** For each leg, the index in `path` at which it begins. */
    legStarts: number[]
}

/** The path comes first, so that it can be worked on while the engine looks up the edges. */
export interface FoundRoute {
    path: LatLon[]
    traced: Promise<Route>
}

export interface PointFault {
    pointIndex: number
    isOffMap: boolean
}

export interface Router {
    /** Null when the points are not connected, or only through the places to avoid. */
    route: (points: readonly LatLon[], avoid?: readonly LatLon[]) => Promise<FoundRoute | null>
    /** Says which point kept `route` from finding a way. */
    findFault: (points: readonly LatLon[]) => Promise<PointFault>
}
