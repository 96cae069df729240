import { z } from 'zod'

import { MAX_FEEDBACK_LENGTH, MAX_REPLY_ADDRESS_LENGTH, MIN_FEEDBACK_LENGTH } from './limits.ts'

export const feedbackCategorySchema = z.enum(['question', 'bug', 'suggestion'])
export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>

export const feedbackRequestSchema = z.object({
    category: feedbackCategorySchema,
    message: z.string().trim().min(MIN_FEEDBACK_LENGTH).max(MAX_FEEDBACK_LENGTH),
    replyTo: z
        .string()
        .trim()
        .max(MAX_REPLY_ADDRESS_LENGTH)
        .pipe(z.email({ pattern: z.regexes.unicodeEmail }).or(z.literal('')))
        .nullish(),
    appVersion: z.string().max(40),
    osName: z.string().max(40),
})
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>
