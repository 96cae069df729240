import { type Answer, answerSchema, type FeedbackRequest } from '@motorway-traffic/shared'

import { callBackend } from './client'

export const postFeedback = (body: FeedbackRequest): Promise<Answer> =>
    callBackend({ path: '/feedback', body, schema: answerSchema })
