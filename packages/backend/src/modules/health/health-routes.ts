import type { HealthAnswer } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import type { Clock } from '../../common/clock.ts'
import type { Feed } from '../../sources/operator/feed.ts'

export const healthRoutes = ({ feed, mapDate, clock }: { feed: Feed; mapDate: string | null; clock: Clock }): Hono =>
    new Hono().get('/health', (context) =>
        context.json({ ...answerStamp(feed.source, clock()), ...feed.health(), mapDate } satisfies HealthAnswer)
    )
