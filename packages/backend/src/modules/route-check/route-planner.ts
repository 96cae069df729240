import { HOUR_MS, type LatLon, type PlacedEntry, positionKey } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Router } from '../../sources/map/routing/index.ts'

import { prepareAnswer } from './answer-body.ts'
import { displayLine } from './geometry/display-line.ts'
import { measureRoute, type RouteLine } from './geometry/route-line.ts'
import type { TownFinder } from './matching/by-direction.ts'
import type { EntryIndex } from './matching/entry-index.ts'
import { createRouteMatcher } from './matching/route-matcher.ts'

/** All of a route check that does not depend on the time. */
export interface PlannedRoute {
    line: RouteLine
    polyline: LatLon[]
    entries: () => PlacedEntry[]
}

/** Null when there is no way. */
export type RoutePlanner = (points: readonly LatLon[], avoid?: readonly LatLon[]) => Promise<PlannedRoute | null>

// A vertex takes about 400 bytes, so this is about 100 MB.
const MAX_CACHED_VERTICES = 250_000
const ROUTE_OVERHEAD_VERTICES = 100

export const pointsKey = (points: readonly LatLon[]): string => points.map(positionKey).join(';')

export const createRoutePlanner = (router: Router, index: EntryIndex, findTown: TownFinder): RoutePlanner => {
    const recent = new LRUCache<string, PlannedRoute>({
        maxSize: MAX_CACHED_VERTICES,
        sizeCalculation: ({ line }) => line.segments.length + ROUTE_OVERHEAD_VERTICES,
        // Where someone drives is not kept for longer than a second look needs.
        ttl: HOUR_MS,
        ttlAutopurge: true,
    })
    return async (points, avoid = []) => {
        const key = `${pointsKey(points)}|${pointsKey(avoid)}`
        const known = recent.get(key)
        if (known !== undefined) return known

        const found = await router.route(points, avoid)
        if (found === null) return null
        const polyline = displayLine(found.path)
        prepareAnswer(polyline)
        const line = measureRoute(await found.traced)
        const planned = { line, polyline, entries: createRouteMatcher(line, index, findTown) }
        recent.set(key, planned)
        return planned
    }
}
