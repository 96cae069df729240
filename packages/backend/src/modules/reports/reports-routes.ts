import {
    hasEnded,
    isReportEntry,
    REPORT_SECTIONS,
    reportAsOf,
    type ReportsAnswer,
    roadQuerySchema,
} from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { answerStamp } from '../../common/answer-stamp.ts'
import { validated } from '../../common/validated.ts'
import type { FeedParts } from '../roads/roads-routes.ts'
import { lookUpRoad } from '../roads/roads-service.ts'

export const reportsRoutes = ({ feed, clock }: FeedParts): Hono =>
    new Hono().get('/reports', validated('query', roadQuerySchema), async (context) => {
        const { entries, sections } = await lookUpRoad(feed, context.req.valid('query').roadId, REPORT_SECTIONS)
        const nowMs = clock()
        const items = entries
            .filter(isReportEntry)
            .filter(({ item }) => !hasEnded(item, nowMs))
            .map(({ item }) => reportAsOf(item, nowMs))
        return context.json<ReportsAnswer>({ ...answerStamp(feed.source, nowMs), items, sections })
    })
