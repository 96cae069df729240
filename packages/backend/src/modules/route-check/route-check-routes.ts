import { gunzipSync } from 'node:zlib'

import { routeCheckRequestSchema } from '@motorway-traffic/shared'
import { Hono } from 'hono'

import { validated } from '../../common/validated.ts'

import { gzipAnswer } from './answer-body.ts'
import { createRouteCheck, type RouteCheckParts } from './route-check-service.ts'

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i

export const routeCheckRoutes = (parts: RouteCheckParts): Hono => {
    const checkRoute = createRouteCheck(parts)
    return new Hono().post('/route-check', validated('json', routeCheckRequestSchema), async (context) => {
        const body = gzipAnswer(await checkRoute(context.req.valid('json')))
        const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' }
        return ACCEPTS_GZIP.test(context.req.header('Accept-Encoding') ?? '')
            ? context.body(body, 200, { ...headers, 'Content-Encoding': 'gzip' })
            : context.body(gunzipSync(body), 200, headers)
    })
}
