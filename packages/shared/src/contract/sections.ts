import { z } from 'zod'

import { instantSchema } from './basics.ts'

export const REPORT_SECTIONS = ['warnings', 'closures', 'roadworks'] as const
export const SECTIONS = [...REPORT_SECTIONS, 'parking', 'charging'] as const

export const reportSectionSchema = z.enum(REPORT_SECTIONS)
export type ReportSection = z.infer<typeof reportSectionSchema>

export const sectionSchema = z.enum(SECTIONS)
export type Section = z.infer<typeof sectionSchema>

export const sectionStateSchema = z.object({
    status: z
        .enum(['ok', 'stale', 'failed'])
        .describe('stale: last good data after a failed refresh. failed: one of the roads has no data.'),
    fetchedAt: instantSchema.nullable().describe('When the operator last answered; the oldest among the roads.'),
})
export type SectionState = z.infer<typeof sectionStateSchema>

export const sectionStatesSchema = z.partialRecord(sectionSchema, sectionStateSchema)
export type SectionStates = z.infer<typeof sectionStatesSchema>
