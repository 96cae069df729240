import { createRoute } from '@hono/zod-openapi'
import { type HealthAnswer, healthAnswerSchema } from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import { answers, type Api, createApi } from '../../common/api.ts'
import type { Clock } from '../../common/clock.ts'
import type { Feed } from '../../sources/operator/feed.ts'

export const healthRoutes = ({ feed, mapDate, clock }: { feed: Feed; mapDate: string | null; clock: Clock }): Api =>
    createApi().openapi(
        createRoute({
            method: 'get',
            path: '/health',
            summary: 'Whether verdicts can be given, and how current the feed and the map are',
            responses: answers(healthAnswerSchema),
        }),
        (context) => context.json<HealthAnswer>({ ...answerStamp(feed.source, clock()), ...feed.health(), mapDate })
    )
