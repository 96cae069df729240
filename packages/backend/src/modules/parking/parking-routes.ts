import { type ParkingAnswer, roadQuerySchema } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import { validated } from '../../common/validated.ts'
import type { FeedParts } from '../roads/roads-routes.ts'
import { lookUpRoad } from '../roads/roads-service.ts'

export const parkingRoutes = ({ feed, clock }: FeedParts): Hono =>
    new Hono().get('/parking', validated('query', roadQuerySchema), async (context) => {
        const { entries, sections } = await lookUpRoad(feed, context.req.valid('query').roadId, ['parking'])
        const items = entries.filter((entry) => entry.section === 'parking').map(({ item }) => item)
        return context.json<ParkingAnswer>({ ...answerStamp(feed.source, clock()), items, sections })
    })
