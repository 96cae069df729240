import { z } from 'zod'

import { answerSchema, latLonSchema } from './basics.ts'
import { MAX_PLACE_QUERY_LENGTH } from './limits.ts'

export const placeSchema = z.object({
    placeId: z.string(),
    label: z.string(),
    detail: z.string().describe('Tells namesakes apart.'),
    kind: z.enum(['town', 'district', 'street', 'address', 'postcode', 'station', 'airport', 'coordinates']),
    importance: z.number().describe('About the decimal logarithm of the number of people who might mean it.'),
    ...latLonSchema.shape,
})
export type Place = z.infer<typeof placeSchema>

export const placeQuerySchema = z.object({ q: z.string().max(MAX_PLACE_QUERY_LENGTH) })

export const placesAnswerSchema = answerSchema.extend({ items: z.array(placeSchema) })
export type PlacesAnswer = z.infer<typeof placesAnswerSchema>
