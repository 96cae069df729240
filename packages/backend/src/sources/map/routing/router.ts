import polyline from '@mapbox/polyline'
import type { LatLon } from '@motorway-traffic/shared'
import { Actor } from '@valhallajs/valhallajs'

import { engineConfig } from './engine-config.ts'
import { findFault } from './find-fault.ts'
import { findLegs, type Leg, toLocation } from './find-legs.ts'
import type { FoundRoute, Route, RouteEdge, Router } from './route.ts'
import { traceLeg } from './trace-leg.ts'

const SHAPE_PRECISION = 6

interface RouteLeg {
    path: LatLon[]
    edges: RouteEdge[]
    durationS: number
}

const decode = (shape: string): LatLon[] =>
    polyline.decode(shape, SHAPE_PRECISION).map((pair) => ({ lat: pair[0], lon: pair[1] }))

const joinLegs = (legs: readonly RouteLeg[]): Route => {
    const route: Route = { path: [], edges: [], durationS: 0, legStarts: [] }
    for (const { path, edges, durationS } of legs) {
        const offset = route.path.length
        route.legStarts.push(offset)
        route.path = route.path.concat(path)
        for (const { firstVertex, startS, kind, roadIds } of edges) {
            route.edges.push({ firstVertex: firstVertex + offset, startS: startS + route.durationS, kind, roadIds })
        }
        route.durationS += durationS
    }
    return route
}

const describeLegs = (engine: Actor, legs: readonly Leg[]): FoundRoute => {
    const described = legs.map((leg) => {
        const tracing = traceLeg(engine, leg)
        const path = decode(leg.shape)
        // A trace can differ from its leg by a vertex at either end, and its edges count its own vertices.
        const traced = tracing.then(({ shape, edges }) => ({
            path: shape === leg.shape ? path : decode(shape),
            edges,
            durationS: leg.summary.time,
        }))
        return { path, traced }
    })
    return {
        path: ([] as LatLon[]).concat(...described.map(({ path }) => path)),
        traced: Promise.all(described.map(({ traced }) => traced)).then(joinLegs),
    }
}

export const openRouter = (tileDir: string): Router => {
    const engine = new Actor(engineConfig(tileDir))
    return {
        route: async (points, avoid) => {
            const legs = await findLegs(engine, points.map(toLocation), avoid)
            return legs === null ? null : describeLegs(engine, legs)
        },
        findFault: (points) => findFault(engine, points.map(toLocation)),
    }
}
