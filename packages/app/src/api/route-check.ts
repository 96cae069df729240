import { latLonSchema, REPORTS_FRESH_MS, routeCheckAnswerSchema, type RoutePoint } from '@motorway-traffic/shared'
import { z } from 'zod'

import { locatePoints } from '../lib/locate-points'
import { tripKey } from '../lib/saved-route'

import { type CachedCall, cacheKey, keepLastGood } from './cached-call'
import { callBackend } from './client'

export interface Trip {
    points: RoutePoint[]
    /** Null for leaving now. */
    departAt?: string | null
    avoidClosures?: boolean
}

const checkedTripSchema = routeCheckAnswerSchema.extend({
    positions: z.array(latLonSchema),
    usedSavedPosition: z.boolean(),
})
type CheckedTrip = z.infer<typeof checkedTripSchema>

const check = async ({ points, departAt, avoidClosures }: Trip): Promise<CheckedTrip> => {
    const located = await locatePoints(points)
    const positions = located.points.map(({ lat, lon }) => ({ lat, lon }))
    const answer = await callBackend({
        path: '/route-check',
        schema: routeCheckAnswerSchema,
        body: { points: positions, departAt, avoidClosures },
    })
    return { ...answer, positions, usedSavedPosition: located.usedSavedPosition }
}

// Far less than a junction is long, and more than a phone's position wanders while it lies still.
const SAME_WAY_M = 200

// Items are placed by their distance along the line, so they carry over only to the same line.
const takesSameWay = ({ route: first }: CheckedTrip, { route: second }: CheckedTrip): boolean =>
    Math.abs(first.distanceM - second.distanceM) <= SAME_WAY_M && first.roads.join() === second.roads.join()

/** Begins the key of every check of these points, for any departure. */
export const routeCheckKeyPrefix = (points: readonly RoutePoint[]): string =>
    cacheKey('/route-check', tripKey(points), '')

export const routeCheckCall = (trip: Trip): CachedCall<CheckedTrip> => ({
    key: `${routeCheckKeyPrefix(trip.points)}${trip.departAt ?? 'now'}${trip.avoidClosures === true ? '|detour' : ''}`,
    schema: checkedTripSchema,
    ask: () => check(trip),
    freshMs: REPORTS_FRESH_MS,
    succeed: (next, previous) => {
        if (!takesSameWay(next, previous)) return next
        const merged = keepLastGood(next, previous, ({ item, section }) => ({ id: item.id, section }))
        return { ...merged, items: [...merged.items].sort((first, second) => first.alongM - second.alongM) }
    },
})
