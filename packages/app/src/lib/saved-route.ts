import {
    instantSchema,
    MAX_ROUTE_POINTS,
    MIN_ROUTE_POINTS,
    positionKey,
    type RoutePoint,
    routePointSchema,
} from '@motorway-traffic/shared'
import { z } from 'zod'

import { isMyLocation } from './my-location'

export const MAX_ROUTE_NAME_LENGTH = 40

export const savedRouteSchema = z.object({
    id: z.string(),
    name: z.string(),
    points: z.array(routePointSchema).min(MIN_ROUTE_POINTS).max(MAX_ROUTE_POINTS),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    lastCheckedAt: instantSchema.nullable(),
})
export type SavedRoute = z.infer<typeof savedRouteSchema>

export const tidyRouteName = (typed: string): string => typed.normalize().replace(/\s+/g, ' ').trim()

export const routeNameProblem = (name: string): 'empty' | 'tooLong' | undefined => {
    if (name === '') return 'empty'
    return [...name].length > MAX_ROUTE_NAME_LENGTH ? 'tooLong' : undefined
}

/** Equal for the same trip, whatever its points are called and wherever the user is by now. */
export const tripKey = (points: readonly RoutePoint[]): string =>
    points.map((point) => `${isMyLocation(point) ? '~' : ''}${positionKey(point)}`).join(';')
