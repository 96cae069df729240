import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

import { MAX_FEEDBACK_LENGTH, MAX_REPLY_ADDRESS_LENGTH, MIN_FEEDBACK_LENGTH } from './limits.ts'

export const feedbackCategorySchema = z.enum(['question', 'bug', 'suggestion'])
export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>

/** In characters as people see them: an emoji or an accented letter is one. Hermes has no Intl.Segmenter. */
export const feedbackLength = (message: string): number => countGraphemes(message.trim())

const messageSchema = z
    .string()
    .trim()
    .check(({ value: input, issues }) => {
        const length = feedbackLength(input)
        const issue = { origin: 'string', inclusive: true, input } as const
        if (length < MIN_FEEDBACK_LENGTH) issues.push({ ...issue, code: 'too_small', minimum: MIN_FEEDBACK_LENGTH })
        if (length > MAX_FEEDBACK_LENGTH) issues.push({ ...issue, code: 'too_big', maximum: MAX_FEEDBACK_LENGTH })
    })
    .describe(`${MIN_FEEDBACK_LENGTH} to ${MAX_FEEDBACK_LENGTH} characters, counted as grapheme clusters.`)

export const feedbackRequestSchema = z.object({
    category: feedbackCategorySchema,
    message: messageSchema,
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
