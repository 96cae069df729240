import { setImmediate as nextTurn } from 'node:timers/promises'

import { HOUR_MS, type PlacedEntry, sum } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Caller } from '../../common/caller.ts'
import type { FoundLeg, LegQuery } from '../../sources/map/routing/find-leg.ts'
import { joinPaths } from '../../sources/map/routing/route.ts'
import type { Router } from '../../sources/map/routing/router.ts'

import { packPolyline } from './answer-body.ts'
import { displayLine } from './geometry/display-line.ts'
import { measureRoute, type RouteLine } from './geometry/route-line.ts'
import type { TownFinder } from './matching/by-direction.ts'
import type { EntryIndex } from './matching/entry-index.ts'
import { createRouteMatcher } from './matching/route-matcher.ts'
import { type SignedStretch, signedStretches } from './ways/signs.ts'

/** All of a route check that does not depend on the time. */
export interface PlannedRoute {
    legs: FoundLeg[]
    distanceM: number
    durationS: number
    polylineJson: string
    line: RouteLine
    signs: SignedStretch[]
    entries: () => PlacedEntry[]
}

export interface RoutePlanner {
    /** The best way first. Empty when there is none. */
    findLeg: (leg: LegQuery, caller: Caller) => Promise<FoundLeg[]>
    /** Null when there is no way. */
    plan: (legs: readonly LegQuery[], topSpeedKmh: number | undefined, caller: Caller) => Promise<PlannedRoute | null>
}

// A route's memory grows with its length. This is room for about 300 long ones.
const MAX_CACHED_KM = 150_000
const OVERHEAD_KM = 50

const recentOnes = <Value extends object>(legsOf: (value: Value) => FoundLeg[]): LRUCache<string, Value> =>
    new LRUCache<string, Value>({
        maxSize: MAX_CACHED_KM,
        sizeCalculation: (value, key) =>
            OVERHEAD_KM +
            Math.round(key.length / 100 + sum(legsOf(value).map(({ shape }) => shape.path.lengthM / 1000))),
        // Where someone drives is not kept for longer than a second look needs.
        ttl: HOUR_MS,
        ttlAutopurge: true,
    })

export const createRoutePlanner = (router: Router, index: EntryIndex, findTown: TownFinder): RoutePlanner => {
    const recentLegs = recentOnes<FoundLeg[]>((legs) => legs)
    const recentRoutes = recentOnes<PlannedRoute>(({ legs }) => legs)

    const findLeg: RoutePlanner['findLeg'] = async (leg, caller) => {
        const key = JSON.stringify(leg)
        const known = recentLegs.get(key)
        if (known !== undefined) return known
        const found = await router.findLeg(leg, caller)
        recentLegs.set(key, found)
        return found
    }

    const plan: RoutePlanner['plan'] = async (queries, topSpeedKmh, caller) => {
        const key = JSON.stringify([queries, topSpeedKmh])
        const known = recentRoutes.get(key)
        if (known !== undefined) return known

        const legs = (await Promise.all(queries.map((leg) => findLeg(leg, caller)))).flatMap(([best]) => best ?? [])
        if (legs.length < queries.length) return null
        const tracing = router.trace(legs, topSpeedKmh, caller)
        // Written while the engine looks up the roads, once that has been handed to it.
        const writing = nextTurn().then(() => packPolyline(displayLine(joinPaths(legs.map(({ shape }) => shape.path)))))
        const [route, polylineJson] = await Promise.all([tracing, writing])
        const line = measureRoute(route)
        const planned = {
            legs,
            distanceM: Math.round(line.track.lengthM),
            durationS: Math.round(line.durationS),
            polylineJson,
            line,
            signs: signedStretches(route.edges, line),
            entries: createRouteMatcher(line, index, findTown),
        }
        recentRoutes.set(key, planned)
        return planned
    }

    return { findLeg, plan }
}
