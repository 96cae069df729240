import type { FeedbackRequest } from '@motorway-traffic/shared'
import { z } from 'zod'

import { toInstant } from '../../common/clock.ts'
import { digestOf } from '../../common/digest.ts'

// Not derived from the request's schema: what was accepted once must stay readable when those rules change.
export const storedFeedbackSchema = z.object({
    version: z.literal(1),
    receivedAt: z.string(),
    category: z.string(),
    message: z.string(),
    replyTo: z.string().nullable(),
    appVersion: z.string(),
    osName: z.string(),
})
export type StoredFeedback = z.infer<typeof storedFeedbackSchema>

export const toStored = (request: FeedbackRequest, nowMs: number): StoredFeedback => ({
    version: 1,
    receivedAt: toInstant(nowMs),
    category: request.category,
    message: request.message,
    replyTo: request.replyTo === '' ? null : (request.replyTo ?? null),
    appVersion: request.appVersion,
    osName: request.osName,
})

/** A retry has the same content and so the same name, with no identifier from the device. */
export const fileNameOf = ({ category, message, replyTo, appVersion, osName }: StoredFeedback): string =>
    `${digestOf(JSON.stringify([category, message, replyTo, appVersion, osName]))}.json`
