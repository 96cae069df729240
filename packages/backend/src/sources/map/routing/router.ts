import type { LatLon } from '@motorway-traffic/shared'

import type { Caller } from '../../../common/caller.ts'

import { type Engine, openEngine } from './engine.ts'
import { findFault, type PointFault } from './find-fault.ts'
import { findLeg, type LegQuery } from './find-leg.ts'
import type { FoundLeg } from './route-reader.ts'
import { joinLegs, type Route } from './route.ts'
import { piecesOf } from './shape.ts'
import { traceLeg } from './trace-leg.ts'

// From this length, two threads are enough quicker than one to pay for the second call.
const SHARED_TRACE_M = 100_000

export interface Router {
    /** The best way first. Empty when the points are not connected, or only through the places to avoid. */
    findLeg: (leg: LegQuery, caller: Caller) => Promise<FoundLeg[]>
    /** Looks up the roads, and the times at this top speed. */
    trace: (legs: readonly FoundLeg[], topSpeedKmh: number | undefined, caller: Caller) => Promise<Route>
    /** Says which point kept a leg from being found. Null if none did. */
    findFault: (points: readonly LatLon[], caller: Caller) => Promise<PointFault | null>
    engineFor: (caller: Caller) => Engine
}

export const openRouter = (tilesFile: string): Router => {
    const engineFor = openEngine(tilesFile)
    return {
        findLeg: (leg, caller) => findLeg(engineFor(caller), leg),
        trace: async (legs, topSpeedKmh, caller) => {
            const traced = legs.map(async ({ shape, durationS }) => {
                const count = legs.length === 1 && shape.path.lengthM > SHARED_TRACE_M ? 2 : 1
                const pieces = piecesOf(shape, count).map((piece) => traceLeg(engineFor(caller), piece, topSpeedKmh))
                const leg = joinLegs(await Promise.all(pieces))
                return topSpeedKmh === undefined ? { ...leg, durationS } : leg
            })
            return joinLegs(await Promise.all(traced))
        },
        findFault: (points, caller) => findFault(engineFor(caller), points),
        engineFor,
    }
}
