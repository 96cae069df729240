import { routeCheckRequestSchema } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { validated } from '../../common/validated.ts'

import { gzipAnswer } from './answer-body.ts'
import { createRouteCheck, type RouteCheckParts } from './route-check-service.ts'

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i

export const routeCheckRoutes = (parts: RouteCheckParts): Hono => {
    const checkRoute = createRouteCheck(parts)
    return new Hono().post('/route-check', validated('json', routeCheckRequestSchema), async (context) => {
        const answer = await checkRoute(context.req.valid('json'))
        if (!ACCEPTS_GZIP.test(context.req.header('Accept-Encoding') ?? '')) return context.json(answer)
        const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip', Vary: 'Accept-Encoding' }
        return context.body(await gzipAnswer(answer), 200, headers)
    })
}
