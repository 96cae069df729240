import { z } from 'zod'

import { answerSchema, latLonSchema } from './basics.ts'
import { verdictSchema } from './verdict.ts'

export const throughPointSchema = latLonSchema.extend({ afterPoint: z.int().min(0) })
export type ThroughPoint = z.infer<typeof throughPointSchema>

export const routeOptionSchema = z.object({
    through: z.array(throughPointSchema).describe('Empty for the usual route.'),
    roads: z.array(z.string()),
    distanceM: z.int(),
    durationS: z.int(),
    durationTrafficS: z.int(),
    verdict: verdictSchema,
})
export type RouteOption = z.infer<typeof routeOptionSchema>

export const routeOptionsAnswerSchema = answerSchema.extend({
    options: z.array(routeOptionSchema).describe('The usual route first.'),
})
export type RouteOptionsAnswer = z.infer<typeof routeOptionsAnswerSchema>
