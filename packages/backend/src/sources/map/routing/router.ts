import type { LatLon } from '@motorway-traffic/shared'
import { Actor } from '@valhallajs/valhallajs'

import { engineConfig } from './engine-config.ts'
import { findFault, type PointFault } from './find-fault.ts'
import { findLegs, toLocation } from './find-legs.ts'
import { decodeShape, type RouteLeg } from './route.ts'
import { traceLeg } from './trace-leg.ts'

/** The path comes first, so that it can be worked on while the engine looks up the edges. */
interface FoundRoute {
    legs: Promise<RouteLeg[]>
    path: LatLon[]
}

export interface Router {
    /** Null when the points are not connected, or only through the places to avoid. */
    route: (points: readonly LatLon[], avoid?: readonly LatLon[]) => Promise<FoundRoute | null>
    /** Says which point kept `route` from finding a way. */
    findFault: (points: readonly LatLon[]) => Promise<PointFault>
}

export const openRouter = (tileDir: string): Router => {
    const engine = new Actor(engineConfig(tileDir))
    return {
        route: async (points, avoid) => {
            const found = await findLegs(engine, points.map(toLocation), avoid)
            if (found === null) return null
            return {
                legs: Promise.all(found.map((leg) => traceLeg(engine, leg))),
                path: ([] as LatLon[]).concat(...found.map(({ shape }) => decodeShape(shape))),
            }
        },
        findFault: (points) => findFault(engine, points.map(toLocation)),
    }
}
