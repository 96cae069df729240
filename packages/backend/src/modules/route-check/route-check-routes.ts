import { gzipSync } from 'node:zlib'

import { createRoute } from '@hono/zod-openapi'
import {
    type ErrorCode,
    routeCheckAnswerSchema,
    routeCheckRequestSchema,
    routeOptionsAnswerSchema,
    routeOptionsRequestSchema,
} from '@motorway-traffic/shared'
import type { Context } from 'hono'

import { answers, type Api, createApi, jsonBody } from '../../common/api.ts'

import { answerJson } from './answer-body.ts'
import { checkRoute } from './route-check-service.ts'
import { findOptions } from './route-options-service.ts'
import { createTripOpener, type RouteCheckParts } from './trip-checker.ts'

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i
const QUICKEST = 1
const SMALLER = 4
const LONG_ANSWER_BYTES = 200_000
const CHUNK_BYTES = 64 * 1024
const FAILURES: ErrorCode[] = ['departure-too-far', 'point-off-map', 'point-unreachable']

const routeCheck = createRoute({
    method: 'post',
    path: '/route-check',
    summary: 'A route, what lies on it, and the verdict for a departure',
    request: { body: jsonBody(routeCheckRequestSchema) },
    responses: answers(routeCheckAnswerSchema, FAILURES),
})

const routeOptions = createRoute({
    method: 'post',
    path: '/route-options',
    summary: 'Up to three clearly different ways, each with its verdict',
    request: { body: jsonBody(routeOptionsRequestSchema) },
    responses: answers(routeOptionsAnswerSchema, FAILURES),
})

/** Compressed here and not on the thread pool, where a known route would wait behind other users' new ones. */
const send = (context: Context, json: Buffer<ArrayBuffer>, level = QUICKEST): Response => {
    const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' }
    return ACCEPTS_GZIP.test(context.req.header('Accept-Encoding') ?? '')
        ? context.body(gzipSync(json, { level, chunkSize: CHUNK_BYTES }), 200, {
              ...headers,
              'Content-Encoding': 'gzip',
          })
        : context.body(json, 200, headers)
}

export const routeCheckRoutes = (parts: RouteCheckParts): Api => {
    const openTrip = createTripOpener(parts)
    return createApi()
        .openapi(routeCheck, async (context) => {
            const request = context.req.valid('json')
            const json = answerJson(await checkRoute(openTrip(request, context.get('caller')), request))
            // For a client that asks for less, a sixth off a long answer is worth another millisecond.
            const savesBytes = request.nearby === false && json.length > LONG_ANSWER_BYTES
            return send(context, json, savesBytes ? SMALLER : QUICKEST)
        })
        .openapi(routeOptions, async (context) => {
            const trip = openTrip(context.req.valid('json'), context.get('caller'))
            return send(context, Buffer.from(JSON.stringify(await findOptions(trip, parts.places))))
        })
}
