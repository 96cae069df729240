import { type DataSource, feedbackRequestSchema } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import type { Clock } from '../../common/clock.ts'
import { validated } from '../../common/validated.ts'

import type { FeedbackStore } from './feedback-store.ts'

interface FeedbackParts {
    store: FeedbackStore
    source: DataSource
    clock: Clock
}

export const feedbackRoutes = ({ store, source, clock }: FeedbackParts): Hono =>
    new Hono().post('/feedback', validated('json', feedbackRequestSchema), async (context) => {
        await store.add(context.req.valid('json'), clock())
        return context.json(answerStamp(source, clock()), 201)
    })
