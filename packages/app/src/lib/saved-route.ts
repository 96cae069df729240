import {
    instantSchema,
    MAX_ROUTE_POINTS,
    MIN_ROUTE_POINTS,
    type RoutePoint,
    routePointSchema,
    throughPointSchema,
} from '@motorway-traffic/shared'
import { z } from 'zod'

export const MAX_ROUTE_NAME_LENGTH = 40

const usualTimeSchema = z.object({
    days: z.array(z.int().min(0).max(6)).describe('Sunday is 0. Empty if this direction is not driven.'),
    hour: z.int().min(0).max(23).describe('In German time.'),
    minute: z.int().min(0).max(59),
})
export type UsualTime = z.infer<typeof usualTimeSchema>

const usualTimesSchema = z.object({ out: usualTimeSchema, back: usualTimeSchema })
export type UsualTimes = z.infer<typeof usualTimesSchema>

/** Fields with a default may be missing from what is stored. */
export const savedRouteSchema = z.object({
    id: z.string(),
    name: z.string(),
    points: z.array(routePointSchema).min(MIN_ROUTE_POINTS).max(MAX_ROUTE_POINTS),
    through: z.array(throughPointSchema).default([]).describe('The chosen way. Empty for the usual one.'),
    throughBack: z.array(throughPointSchema).default([]).describe('The same for the usual trip back.'),
    usualTimes: usualTimesSchema.nullable().default(null),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    lastCheckedAt: instantSchema.nullable(),
})
export type SavedRoute = z.infer<typeof savedRouteSchema>

export const endsOf = (points: readonly RoutePoint[]): string => `${points[0]?.label} → ${points.at(-1)?.label}`

export const suggestedName = (points: readonly RoutePoint[]): string =>
    [...endsOf(points)].slice(0, MAX_ROUTE_NAME_LENGTH).join('')

export const tidyRouteName = (typed: string): string => typed.normalize().replace(/\s+/g, ' ').trim()

export const routeNameProblem = (name: string): 'empty' | 'tooLong' | undefined => {
    if (name === '') return 'empty'
    return [...name].length > MAX_ROUTE_NAME_LENGTH ? 'tooLong' : undefined
}
