import { z } from 'zod'

import { answerSchema, latLonSchema } from './basics.ts'
import { MAX_PLACE_QUERY_LENGTH } from './limits.ts'

const motorwayPlaceKindSchema = z.enum(['exit', 'interchange', 'rest-area'])
export type MotorwayPlaceKind = z.infer<typeof motorwayPlaceKindSchema>

export const placeSchema = z.object({
    placeId: z.string(),
    label: z.string(),
    detail: z.string().describe('Tells namesakes apart.'),
    qualifier: z
        .string()
        .optional()
        .describe('Add it in brackets to a `label` that is shown without `detail` and could mean another town.'),
    kind: z.enum(['town', 'district', 'street', 'address', 'postcode', 'station', 'airport', 'coordinates']),
    motorwayKind: motorwayPlaceKindSchema.optional().describe('Set on a place of a motorway. Its `kind` is `street`.'),
    importance: z.number().describe('About the decimal logarithm of the number of people who might mean it.'),
    ...latLonSchema.shape,
})
export type Place = z.infer<typeof placeSchema>

export const placeQuerySchema = z.object({ q: z.string().max(MAX_PLACE_QUERY_LENGTH) })

const placeAbroadSchema = z.object({
    label: z.string(),
    country: z.string().describe('ISO 3166-1 alpha-2.'),
})
export type PlaceAbroad = z.infer<typeof placeAbroadSchema>

export const placesAnswerSchema = answerSchema.extend({
    items: z.array(placeSchema),
    abroad: placeAbroadSchema
        .optional()
        .describe('A well-known place outside the map that the query more likely means than any of the items.'),
})
export type PlacesAnswer = z.infer<typeof placesAnswerSchema>
