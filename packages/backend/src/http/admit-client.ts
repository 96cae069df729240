import type { ServerResponse } from 'node:http'

import type { MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'
import type { Clock } from '../common/clock.ts'
import { ApiFailure } from '../common/errors.ts'

import { clientKeyBehind } from './client-key.ts'
import { createRateLimiter } from './rate-limit.ts'

export interface RateLimit {
    perMinute: number
    trustedProxies: string[]
}

/** One view of the drawn map takes several requests, and a drag takes many views. */
const MAP_REQUEST_WEIGHT = 1 / 8

const signalOfLeaving = (outgoing: ServerResponse): AbortSignal => {
    const leaving = new AbortController()
    outgoing.on('close', () => {
        if (!outgoing.writableEnded) leaving.abort(new ApiFailure('request-timeout', 'The client has left.'))
    })
    return leaving.signal
}

/** Refuses a client that is over its rate limit, and tells the handlers who it is. */
export const admitClient = ({ perMinute, trustedProxies }: RateLimit, clock: Clock): MiddlewareHandler<ApiEnv> => {
    const keyOf = clientKeyBehind(trustedProxies)
    const limiter = createRateLimiter(perMinute, clock)
    return (context, next) => {
        const { incoming, outgoing } = context.env
        const key = keyOf(incoming)
        limiter.admit(key, context.req.path.startsWith('/map') ? MAP_REQUEST_WEIGHT : 1)
        const signal = signalOfLeaving(outgoing)
        context.set('caller', { client: key, signal, charge: (workMs) => limiter.charge(key, workMs) })
        return next()
    }
}
