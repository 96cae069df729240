import type { LatLon, Path } from '@motorway-traffic/shared'
import { Actor } from '@valhallajs/valhallajs'
import PQueue from 'p-queue'

import { engineConfig } from './engine-config.ts'
import { findFault, type PointFault } from './find-fault.ts'
import { findLegs, toLocation } from './find-legs.ts'
import { joinLegs, joinPaths, type Route } from './route.ts'
import { decodeShape } from './shape.ts'
import { traceLeg } from './trace-leg.ts'

// libuv's pool is first come, first served. Handed every waiting search, it would run them all before any trace,
// and then stand idle while their results are matched. It gets one for each of its threads.
const SEARCHES_AT_ONCE = Number(process.env.UV_THREADPOOL_SIZE ?? 4)

/** The path comes first, so that it can be worked on while the engine looks up the edges. */
interface FoundRoute {
    path: Path
    hasFerry: boolean
    hasTimedBans: boolean
    traced: Promise<Route>
}

export interface Router {
    /** Null when the points are not connected, or only through the places to avoid. */
    route: (points: readonly LatLon[], avoid?: readonly LatLon[]) => Promise<FoundRoute | null>
    /** Says which point kept `route` from finding a way. */
    findFault: (points: readonly LatLon[]) => Promise<PointFault>
}

export const openRouter = (tilesFile: string): Router => {
    const engine = new Actor(engineConfig(tilesFile))
    const searches = new PQueue({ concurrency: SEARCHES_AT_ONCE })
    return {
        route: async (points, avoid) => {
            const found = await searches.add(() => findLegs(engine, points.map(toLocation), avoid), {
                throwOnTimeout: true,
            })
            if (found === null) return null
            const legs = found.map(({ shape, summary }) => ({ shape: decodeShape(shape), durationS: summary.time }))
            const traced = legs.map(async ({ shape, durationS }) => ({ ...(await traceLeg(engine, shape)), durationS }))
            return {
                hasFerry: found.some(({ summary }) => summary.has_ferry),
                hasTimedBans: found.some(({ summary }) => summary.has_time_restrictions),
                path: joinPaths(legs.map(({ shape }) => shape.path)),
                traced: Promise.all(traced).then(joinLegs),
            }
        },
        findFault: (points) => findFault(engine, points.map(toLocation)),
    }
}
