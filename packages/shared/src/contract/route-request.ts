import { z } from 'zod'

import { instantSchema, type LatLon, latLonSchema } from './basics.ts'
import { MAX_POINT_LABEL_LENGTH, MAX_ROUTE_POINTS, MIN_ROUTE_POINTS } from './limits.ts'

export const routePointSchema = z.object({
    label: z.string().max(MAX_POINT_LABEL_LENGTH),
    ...latLonSchema.shape,
    placeId: z.string().max(MAX_POINT_LABEL_LENGTH).nullable(),
    order: z.int().min(0),
})
export type RoutePoint = z.infer<typeof routePointSchema>

/** Five decimals are about a metre. */
export const positionKey = ({ lat, lon }: LatLon): string => `${lat.toFixed(5)},${lon.toFixed(5)}`

/** The index of the first point that equals the one before it, or -1. */
export const findRepeatedPoint = (points: readonly LatLon[]): number =>
    points.map(positionKey).findIndex((key, index, keys) => key === keys[index - 1])

const requestedPointSchema = routePointSchema.partial({ label: true, placeId: true, order: true })

const departureSchema = z.union([instantSchema, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })], {
    error: 'Expected a date and time with its zone, such as 2026-06-20T09:00+02:00',
})

export const routeCheckRequestSchema = z.object({
    points: z
        .array(requestedPointSchema)
        .min(MIN_ROUTE_POINTS)
        .max(MAX_ROUTE_POINTS)
        .describe('Driven by ascending `order`, or else as listed.'),
    departAt: departureSchema.nullish().describe('Now by default and when in the past; at most 14 days ahead.'),
    avoidClosures: z.boolean().optional(),
})
export type RouteCheckRequest = z.infer<typeof routeCheckRequestSchema>
