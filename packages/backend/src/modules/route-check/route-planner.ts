import { setImmediate as nextTurn } from 'node:timers/promises'

import { HOUR_MS, type PlacedEntry, sum } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Caller } from '../../common/caller.ts'
import type { LegQuery } from '../../sources/map/routing/find-leg.ts'
import type { FoundLeg } from '../../sources/map/routing/route-reader.ts'
import { joinPaths, type Route } from '../../sources/map/routing/route.ts'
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
    polylineJson: Buffer
    line: RouteLine
    signs: SignedStretch[]
    entries: () => PlacedEntry[]
}

export interface RoutePlanner {
    /** The best way first. Empty when there is none. */
    findLeg: (leg: LegQuery) => Promise<FoundLeg[]>
    /** Null when there is no way. */
    plan: (legs: readonly LegQuery[], topSpeedKmh: number | undefined) => Promise<PlannedRoute | null>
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

/** Results are shared with later requests. Work under way is not, since its caller may leave. */
const remembering = <Value extends object>(
    recent: LRUCache<string, Value>
): (<Found extends Value | null>(question: unknown, find: () => Promise<Found>) => Promise<Value | Found>) => {
    const underWay = new Map<string, Promise<Value | null>>()
    return async <Found extends Value | null>(question: unknown, find: () => Promise<Found>) => {
        const key = JSON.stringify(question)
        const known = recent.get(key) ?? (underWay.get(key) as Promise<Found> | undefined)
        if (known !== undefined) return known
        const finding = find()
        underWay.set(key, finding)
        const found = await finding
        if (found !== null) recent.set(key, found)
        return found
    }
}

export const createRoutePlanner = (
    router: Router,
    index: EntryIndex,
    findTown: TownFinder
): ((caller: Caller) => RoutePlanner) => {
    const recentLegs = recentOnes<FoundLeg[]>((legs) => legs)
    const recentRoutes = recentOnes<PlannedRoute>(({ legs }) => legs)

    const planOver = async (legs: FoundLeg[], tracing: Promise<Route>): Promise<PlannedRoute> => {
        // Written while the engine looks up the roads, once that has been handed to it.
        const writing = nextTurn().then(() => packPolyline(displayLine(joinPaths(legs.map(({ shape }) => shape.path)))))
        const [route, polylineJson] = await Promise.all([tracing, writing])
        const line = measureRoute(route)
        return {
            legs,
            distanceM: Math.round(line.track.lengthM),
            durationS: Math.round(line.durationS),
            polylineJson,
            line,
            signs: signedStretches(route.edges, line),
            entries: createRouteMatcher(line, index, findTown),
        }
    }

    return (caller) => {
        const [knownLeg, knownRoute] = [remembering(recentLegs), remembering(recentRoutes)]
        const findLeg: RoutePlanner['findLeg'] = (leg) => knownLeg(leg, () => router.findLeg(leg, caller))
        const plan: RoutePlanner['plan'] = (queries, topSpeedKmh) =>
            knownRoute([queries, topSpeedKmh], async () => {
                const legs = (await Promise.all(queries.map(findLeg))).flatMap(([best]) => best ?? [])
                return legs.length < queries.length ? null : planOver(legs, router.trace(legs, topSpeedKmh, caller))
            })
        return { findLeg, plan }
    }
}
