import { z } from 'zod'

import { answerSchema, instantSchema } from './basics.ts'
import { sectionSchema } from './sections.ts'

export const healthAnswerSchema = answerSchema.extend({
    ok: z.boolean().describe('True while verdicts can be given on nearly all roads.'),
    feedLoaded: z.boolean().describe('True once every list has been tried.'),
    feedAgeS: z.int().nullable().describe('The age of the oldest list of reports.'),
    failingLists: z.record(sectionSchema, z.int()).describe('The number of roads whose list is stale or failed.'),
    mapDate: instantSchema.nullable(),
})
export type HealthAnswer = z.infer<typeof healthAnswerSchema>
