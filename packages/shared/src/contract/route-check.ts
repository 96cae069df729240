import { z } from 'zod'

import { answerSchema, instantSchema, latLonSchema } from './basics.ts'
import { routeItemSchema } from './route-items.ts'
import { throughPointSchema } from './route-request.ts'
import { sectionSchema, sectionStatesSchema } from './sections.ts'
import { vehicleSchema } from './vehicle.ts'
import { verdictSchema } from './verdict.ts'

export const routeResultSchema = z.object({
    routeKey: z.string().describe('A hash of the points.'),
    polyline: z.array(latLonSchema).describe('No segment is over 400 m.'),
    distanceM: z.int(),
    durationS: z.int(),
    durationTrafficS: z.int().describe('durationS plus the delay.'),
    roads: z.array(z.string()).describe('Every motorway driven, in driving order.'),
    legStartsM: z.array(z.int()).describe('Where each leg begins: 0, then one for each stop.'),
    hasFerry: z.boolean(),
    hasTimedBans: z.boolean().describe('The map says that a road or turn on it is banned at some hours.'),
    fetchedAt: instantSchema,
})
export type RouteResult = z.infer<typeof routeResultSchema>

export const detourSchema = z.discriminatedUnion('status', [
    z.object({ status: z.enum(['not-needed', 'no-way']).describe('The answer holds the usual route.') }),
    z.object({
        status: z.literal('found'),
        extraM: z.int(),
        extraS: z.int().describe('Against the usual route, delays included. Can be negative.'),
        via: z
            .array(throughPointSchema)
            .describe('A point on each way round, in driving order, that keeps a navigation app off the closure.'),
    }),
])
export type Detour = z.infer<typeof detourSchema>

export const routeCheckAnswerSchema = answerSchema.extend({
    route: routeResultSchema,
    departAt: instantSchema,
    vehicle: vehicleSchema.nullable().describe('As asked for.'),
    verdict: verdictSchema,
    detour: detourSchema.nullable().describe('Null unless avoidClosures was asked for.'),
    items: z.array(routeItemSchema).describe('Ordered by alongM.'),
    leftOut: z.record(sectionSchema, z.int()).describe('How many items `nearby: false` left out.'),
    sections: sectionStatesSchema,
    uncoveredRoads: z.array(z.string()).describe('Motorways driven on which the operator publishes nothing.'),
})
export type RouteCheckAnswer = z.infer<typeof routeCheckAnswerSchema>
