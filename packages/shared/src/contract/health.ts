import { z } from 'zod'

import { answerSchema, instantSchema } from './basics.ts'

export const healthAnswerSchema = answerSchema.extend({
    feedLoaded: z.boolean().describe('True once every list has been tried.'),
    feedAgeS: z.int().nullable().describe('The age of the oldest list of reports.'),
    mapDate: instantSchema.nullable(),
})
export type HealthAnswer = z.infer<typeof healthAnswerSchema>
