import { HOUR_MS, type LatLon, type PlacedEntry, positionKey } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Router } from '../../sources/map/routing/router.ts'

import { type PackedPolyline, packPolyline } from './answer-body.ts'
import { displayLine } from './geometry/display-line.ts'
import { measureRoute, type RouteLine } from './geometry/route-line.ts'
import type { TownFinder } from './matching/by-direction.ts'
import type { EntryIndex } from './matching/entry-index.ts'
import { createRouteMatcher } from './matching/route-matcher.ts'

/** All of a route check that does not depend on the time. */
export interface PlannedRoute {
    distanceM: number
    durationS: number
    roads: string[]
    hasFerry: boolean
    hasTimedBans: boolean
    polyline: PackedPolyline
    line: RouteLine
    entries: () => PlacedEntry[]
}

/** Null when there is no way. */
type RoutePlanner = (points: readonly LatLon[], avoid?: readonly LatLon[]) => Promise<PlannedRoute | null>

// A route's memory grows with its length. This is room for about 400 long ones.
const MAX_CACHED_KM = 200_000
const OVERHEAD_KM = 50

export const pointsKey = (points: readonly LatLon[]): string => points.map(positionKey).join(';')

export const createRoutePlanner = (router: Router, index: EntryIndex, findTown: TownFinder): RoutePlanner => {
    const recent = new LRUCache<string, PlannedRoute>({
        maxSize: MAX_CACHED_KM,
        sizeCalculation: ({ distanceM }) => Math.round(distanceM / 1000) + OVERHEAD_KM,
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
        const [polyline, line] = await Promise.all([
            packPolyline(displayLine(found.path)),
            found.traced.then(measureRoute),
        ])
        const planned = {
            distanceM: Math.round(line.track.lengthM),
            durationS: Math.round(line.durationS),
            roads: line.roads,
            hasFerry: found.hasFerry,
            hasTimedBans: found.hasTimedBans,
            polyline,
            line,
            entries: createRouteMatcher(line, index, findTown),
        }
        recent.set(key, planned)
        return planned
    }
}
