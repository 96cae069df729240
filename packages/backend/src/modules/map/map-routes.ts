import { createRoute } from '@hono/zod-openapi'
import {
    type DataSource,
    type MapTile,
    type MapTilesAnswer,
    mapTilesAnswerSchema,
    mapTilesRequestSchema,
} from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import { answers, type Api, createApi, jsonBody } from '../../common/api.ts'
import type { Clock } from '../../common/clock.ts'
import type { Drawing } from '../../sources/map/drawing/drawing.ts'

interface MapParts {
    drawing: Drawing
    source: DataSource
    clock: Clock
}

export const mapRoutes = ({ drawing, source, clock }: MapParts): Api =>
    createApi().openapi(
        createRoute({
            method: 'post',
            path: '/map-tiles',
            summary: "Roads, signs and towns for the app's drawn map",
            description: "A POST, so that no proxy's access log shows which part of the map was viewed.",
            request: { body: jsonBody(mapTilesRequestSchema) },
            responses: answers(mapTilesAnswerSchema),
        }),
        async (context) => {
            const caller = context.get('caller')
            const tiles: MapTile[] = []
            // One after another, so that a client that has left causes no more work.
            for (const address of context.req.valid('json').tiles) tiles.push(await drawing.tile(address, caller))
            return context.json({ ...answerStamp(source, clock()), tiles } satisfies MapTilesAnswer)
        }
    )
