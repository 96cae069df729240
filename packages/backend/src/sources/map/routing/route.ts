import { blankPath, type Path } from '@motorway-traffic/shared'

export interface RouteEdge {
    /** The index in the path at which it begins. */
    firstVertex: number
    /** Driving time from the start of the path to that vertex. */
    startS: number
    /** `motorway` is a main carriageway, of a motorway or a road built like one. */
    kind: 'motorway' | 'ramp' | 'other'
    /** Two motorways can share a carriageway. */
    roadIds: readonly string[]
    /** The road's number as signed, or else its name. A ramp has none. */
    sign?: string | undefined
}

/** From one point of a trip to the next. */
export interface RouteLeg {
    path: Path
    edges: RouteEdge[]
    durationS: number
}

export interface Route extends RouteLeg {
    /** For each leg, the index in `path` at which it begins. */
    legStarts: number[]
}

export const joinPaths = (paths: readonly Path[]): Path =>
    paths.reduce((first, second) => {
        const joined = blankPath(first.lats.length + second.lats.length)
        for (const axis of ['lats', 'lons'] as const) {
            joined[axis].set(first[axis])
            joined[axis].set(second[axis], first[axis].length)
        }
        return joined
    })

export const joinLegs = (legs: readonly RouteLeg[]): Route => {
    const [only] = legs
    if (only !== undefined && legs.length === 1) return { ...only, legStarts: [0] }
    const route: Route = { path: joinPaths(legs.map(({ path }) => path)), edges: [], durationS: 0, legStarts: [] }
    let offset = 0
    for (const { path, edges, durationS } of legs) {
        route.legStarts.push(offset)
        for (const { firstVertex, startS, kind, roadIds, sign } of edges) {
            route.edges.push({
                firstVertex: firstVertex + offset,
                startS: startS + route.durationS,
                kind,
                roadIds,
                sign,
            })
        }
        offset += path.lats.length
        route.durationS += durationS
    }
    return route
}
