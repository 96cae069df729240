import { z } from 'zod'

import { instantSchema, type LatLon, latLonSchema } from './basics.ts'
import { MAX_POINT_LABEL_LENGTH, MAX_ROUTE_POINTS, MAX_THROUGH_POINTS, MIN_ROUTE_POINTS } from './limits.ts'
import { vehicleSchema } from './vehicle.ts'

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

const headingSchema = z.number().min(0).max(360)

/** A place that is passed without stopping. */
export const throughPointSchema = latLonSchema.extend({
    afterPoint: z.int().min(0).describe('The point after which it is passed, counted from 0 in driving order.'),
    heading: headingSchema.optional().describe('Degrees from north. Keeps it on its carriageway on a newer map.'),
})
export type ThroughPoint = z.infer<typeof throughPointSchema>

const requestedPointSchema = routePointSchema.partial({ label: true, placeId: true, order: true }).extend({
    heading: headingSchema
        .nullish()
        .describe('Degrees from north, which pick the carriageway. Read on the start only.'),
})

const departureSchema = z.union([instantSchema, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })], {
    error: 'Expected a date and time with its zone, such as 2026-06-20T09:00+02:00',
})

export const routeOptionsRequestSchema = z.object({
    points: z
        .array(requestedPointSchema)
        .min(MIN_ROUTE_POINTS)
        .max(MAX_ROUTE_POINTS)
        .describe('Driven by ascending `order`, or else as listed.'),
    departAt: departureSchema.nullish().describe('Now by default and when in the past; at most 14 days ahead.'),
    vehicle: vehicleSchema.nullish().describe("With none, the answer is a car's and limits are only named."),
    through: z
        .array(throughPointSchema)
        .max(MAX_THROUGH_POINTS)
        .optional()
        .describe("A chosen way: an option's `through`. Those after one point are passed as listed."),
})
export type RouteOptionsRequest = z.infer<typeof routeOptionsRequestSchema>

export const routeCheckRequestSchema = routeOptionsRequestSchema.extend({
    avoidClosures: z.boolean().optional(),
    nearby: z.boolean().optional().describe('False leaves out the items that are other-direction or not-passed.'),
})
export type RouteCheckRequest = z.infer<typeof routeCheckRequestSchema>
