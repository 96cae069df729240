import type { RoadsAnswer } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import type { Clock } from '../../common/clock.ts'
import { ApiFailure } from '../../common/errors.ts'
import type { Feed } from '../../sources/operator/feed.ts'

export interface FeedParts {
    feed: Feed
    clock: Clock
}

export const roadsRoutes = ({ feed, clock }: FeedParts): Hono =>
    new Hono().get('/roads', async (context) => {
        const items = await feed.roads()
        if (items.length === 0) throw new ApiFailure('unavailable', 'The operator has not sent its list of motorways.')
        return context.json<RoadsAnswer>({ ...answerStamp(feed.source, clock()), items })
    })
