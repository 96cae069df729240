import type { LatLon } from '@motorway-traffic/shared'

import type { Caller } from '../../../common/caller.ts'

import { type Engine, openEngine } from './engine.ts'
import { findFault, type PointFault } from './find-fault.ts'
import { findLeg, type FoundLeg, type LegQuery } from './find-leg.ts'
import { joinLegs, type Route } from './route.ts'
import { traceLeg } from './trace-leg.ts'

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
                const leg = await traceLeg(engineFor(caller), shape, topSpeedKmh)
                return topSpeedKmh === undefined ? { ...leg, durationS } : leg
            })
            return joinLegs(await Promise.all(traced))
        },
        findFault: (points, caller) => findFault(engineFor(caller), points),
        engineFor,
    }
}
