import { createRoute } from '@hono/zod-openapi'
import {
    chargingAnswerSchema,
    type FeedEntry,
    hasEnded,
    isReportEntry,
    parkingAnswerSchema,
    REPORT_SECTIONS,
    reportAsOf,
    reportsAnswerSchema,
    roadQuerySchema,
    type RoadsAnswer,
    roadsAnswerSchema,
    type Section,
} from '@motorway-traffic/shared'
import type { z } from 'zod'

import { answerStamp } from '../../common/answer-stamp.ts'
import { answers, type Api, createApi } from '../../common/api.ts'
import type { Clock } from '../../common/clock.ts'
import { ApiFailure } from '../../common/errors.ts'
import { nameByTown } from '../../sources/map/places/name-by-town.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'
import type { Router } from '../../sources/map/routing/router.ts'
import type { Feed } from '../../sources/operator/feed.ts'

import { listBody } from './list-body.ts'
import { lookUpRoad } from './look-up-road.ts'
import { createMisfiledFilter } from './misfiled-entries.ts'

interface RoadsParts {
    feed: Feed
    router: Router
    places: PlaceIndex
    clock: Clock
}

const LISTS: { path: string; summary: string; covers: readonly Section[]; answer: z.ZodType }[] = [
    {
        path: '/reports',
        summary: "A motorway's warnings, closures and roadworks, current and planned",
        covers: REPORT_SECTIONS,
        answer: reportsAnswerSchema,
    },
    { path: '/parking', summary: "A motorway's rest areas", covers: ['parking'], answer: parkingAnswerSchema },
    { path: '/charging', summary: "A motorway's chargers", covers: ['charging'], answer: chargingAnswerSchema },
]

const itemAsOf = (entry: FeedEntry, nowMs: number): FeedEntry['item'] =>
    isReportEntry(entry) ? reportAsOf(entry.item, nowMs) : entry.item

export const roadsRoutes = ({ feed, router, places, clock }: RoadsParts): Api => {
    const withoutMisfiled = createMisfiledFilter(router)
    const named = nameByTown(places)
    const api = createApi().openapi(
        createRoute({
            method: 'get',
            path: '/roads',
            summary: 'The motorways, in order of number',
            responses: answers(roadsAnswerSchema, ['unavailable']),
        }),
        async (context) => {
            const items = await feed.roads()
            if (items.length === 0) throw new ApiFailure('unavailable', 'The operator has not sent its motorways yet.')
            return context.json<RoadsAnswer>({ ...answerStamp(feed.source, clock()), items })
        }
    )
    for (const { path, summary, covers, answer } of LISTS) {
        const responses = answers(answer, ['unknown-road'])
        api.openapi(
            createRoute({ method: 'get', path, summary, request: { query: roadQuerySchema }, responses }),
            async (context) => {
                const { entries, sections } = await lookUpRoad(feed, context.req.valid('query').roadId, covers)
                const caller = context.get('caller')
                const onTheRoad = await withoutMisfiled(entries, caller)
                const nowMs = clock()
                const unended = onTheRoad.filter((entry) => !isReportEntry(entry) || !hasEnded(entry.item, nowMs))
                const toItem = (entry: FeedEntry): object => itemAsOf(named(entry), nowMs)
                const body = await listBody({ ...answerStamp(feed.source, nowMs), sections }, unended, toItem, caller)
                return context.body(body, 200, { 'Content-Type': 'application/json' })
            }
        )
    }
    return api
}
