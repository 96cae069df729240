import { MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import type { MiddlewareHandler } from 'hono'
import { LRUCache } from 'lru-cache'

import type { Clock } from '../common/clock.ts'
import { ApiFailure } from '../common/errors.ts'

import { clientKeyBehind } from './client-key.ts'
import type { NodeEnv } from './node-env.ts'

const MAX_CLIENTS = 100_000

export interface RateLimit {
    perMinute: number
    trustedProxies: string[]
}

export const rateLimit = ({ perMinute, trustedProxies }: RateLimit, clock: Clock): MiddlewareHandler<NodeEnv> => {
    const keyOf = clientKeyBehind(trustedProxies)
    const minutes = new LRUCache<string, { endMs: number; count: number }>({ max: MAX_CLIENTS })
    return (context, next) => {
        const key = keyOf(context.env.incoming)
        const nowMs = clock()
        const last = minutes.get(key)
        const minute = last !== undefined && last.endMs > nowMs ? last : { endMs: nowMs + MINUTE_MS, count: 0 }
        minutes.set(key, minute)
        if (++minute.count <= perMinute) return next()

        const waitS = Math.ceil((minute.endMs - nowMs) / SECOND_MS)
        context.env.outgoing.setHeader('Retry-After', waitS)
        throw new ApiFailure('rate-limited', `Over ${perMinute} requests in a minute. Try again in ${waitS} s.`)
    }
}
