import { z } from 'zod'

import { answerSchema, instantSchema, latLonSchema } from './basics.ts'
import { routeItemSchema } from './route-items.ts'
import { throughPointSchema } from './route-request.ts'
import { verdictSchema } from './verdict.ts'

const turningSchema = latLonSchema.extend({
    name: z.string().nullable().describe('The junction, or else the nearest town.'),
    isJunction: z.boolean().describe("False when the name is only a town's."),
    roadId: z.string().nullable().describe('The motorway that the usual route is on there.'),
})
export type Turning = z.infer<typeof turningSchema>

/** One stretch on which a way differs from the usual route. */
export const deviationSchema = z.object({
    leaves: turningSchema,
    roads: z.array(z.string()).describe('The main roads taken, as signed and in driving order: "B 233", "A 44".'),
    rejoins: turningSchema.nullable().describe('Null when it stays apart up to the next stop or the destination.'),
    distanceM: z.int(),
    offMotorwayM: z.int().describe('On other roads, for which there are no reports.'),
})
export type Deviation = z.infer<typeof deviationSchema>

export const routeOptionSchema = z.object({
    through: z.array(throughPointSchema).describe('Empty for the usual route.'),
    roads: z.array(z.string()),
    distanceM: z.int(),
    durationS: z.int(),
    durationTrafficS: z.int(),
    verdict: verdictSchema,
    via: z.array(z.string()).describe('One or two roads, as signed, or towns that tell it from the other options.'),
    line: z.array(latLonSchema).describe('The whole way, coarsely, for an overview map.'),
    isKept: z.boolean().describe("It is the way that the request's `through` gives: with none, the usual route."),
    isWayRound: z.boolean().describe('It was made to get round closures, and is the usual route elsewhere.'),
    deviations: z.array(deviationSchema).describe('In driving order. Empty for the usual route.'),
    offMotorwayM: z.int().describe('The sum over the deviations.'),
    avoids: z
        .array(routeItemSchema.options[0])
        .describe('The reports that close the usual route, or nearly do, and not this way. Placed on the usual route.'),
})
export type RouteOption = z.infer<typeof routeOptionSchema>

export const routeOptionsAnswerSchema = answerSchema.extend({
    departAt: instantSchema,
    options: z.array(routeOptionSchema).describe('The usual route first. The kept way is always among them.'),
})
export type RouteOptionsAnswer = z.infer<typeof routeOptionsAnswerSchema>
