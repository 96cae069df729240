import { createRoute } from '@hono/zod-openapi'
import { answerSchema, type DataSource, feedbackRequestSchema } from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import { answers, type Api, createApi, jsonBody } from '../../common/api.ts'
import type { Clock } from '../../common/clock.ts'

import type { FeedbackStore } from './feedback-store.ts'

interface FeedbackParts {
    store: FeedbackStore
    source: DataSource
    clock: Clock
}

export const feedbackRoutes = ({ store, source, clock }: FeedbackParts): Api =>
    createApi().openapi(
        createRoute({
            method: 'post',
            path: '/feedback',
            summary: 'Stores a message; the same message sent again is stored once',
            request: { body: jsonBody(feedbackRequestSchema) },
            responses: answers(answerSchema, ['feedback-full'], 201),
        }),
        async (context) => {
            await store.add(context.req.valid('json'), clock())
            return context.json(answerStamp(source, clock()), 201)
        }
    )
