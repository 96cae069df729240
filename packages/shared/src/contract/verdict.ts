import { z } from 'zod'

import { instantSchema } from './basics.ts'
import { reportSchema } from './reports.ts'
import { reportSectionSchema } from './sections.ts'

/** Enough of a report to name it in a sentence. */
export const mentionSchema = reportSchema
    .pick({ id: true, kind: true, subtype: true, place: true, maxWeightT: true })
    .extend({
        roadId: z.string(),
        alongM: z.int(),
        passAt: instantSchema,
        startAt: instantSchema.nullable().describe('The start of the window that bears on the trip.'),
        endAt: instantSchema.nullable(),
    })
export type Mention = z.infer<typeof mentionSchema>

export const verdictLevelSchema = z.enum(['closed', 'unknown', 'delayed', 'restricted', 'clear'])
export type VerdictLevel = z.infer<typeof verdictLevelSchema>

export const verdictSchema = z.object({
    level: verdictLevelSchema,
    delayS: z.int(),
    delayIncomplete: z.boolean().describe('A jam or accident has no figure, so delayS is the least to expect.'),
    counts: z.record(reportSectionSchema, z.int()).describe('The reports that affect the trip.'),
    worst: mentionSchema.nullable().describe('The closure that blocks the trip, or else the worst warning.'),
    closeCall: mentionSchema.nullable().describe('The closure that is missed most narrowly.'),
    vehicleLimits: z.array(mentionSchema).describe('Weight limits and truck bans that affect the trip.'),
    unchecked: z.array(reportSectionSchema).describe('Sections that failed or are over 15 minutes old.'),
    noMotorway: z.boolean(),
    jamsUnknown: z.boolean().describe('The departure is over two hours away.'),
    moreWorksPossible: z.boolean().describe('The departure is over a week away.'),
})
export type Verdict = z.infer<typeof verdictSchema>
