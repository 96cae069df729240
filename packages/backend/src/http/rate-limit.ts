import { MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Clock } from '../common/clock.ts'
import { TryLater } from '../common/errors.ts'
import { steadyClock } from '../common/steady-clock.ts'

const MAX_CLIENTS = 100_000
/** At the default of 1,200 requests that is one thread's whole minute. */
const WORK_MS_PER_REQUEST = 50

interface Usage {
    endMs: number
    requests: number
    workMs: number
}

export interface RateLimiter {
    /** Throws if the client has used up its minute. `weight` is how many requests this one counts as. */
    admit: (key: string, weight: number) => void
    charge: (key: string, workMs: number) => void
}

const NO_LIMIT: RateLimiter = { admit: () => undefined, charge: () => undefined }

/** A client has so many requests a minute, and so much of the threads' time. */
export const createRateLimiter = (perMinute: number, clock: Clock): RateLimiter => {
    if (perMinute === 0) return NO_LIMIT
    const { now } = steadyClock(clock)
    const maxWorkMs = Math.max(MINUTE_MS, perMinute * WORK_MS_PER_REQUEST)
    const usages = new LRUCache<string, Usage>({ max: MAX_CLIENTS })

    const usageOf = (key: string, nowMs: number): Usage => {
        const last = usages.get(key)
        if (last !== undefined && last.endMs > nowMs) return last
        const usage = { endMs: nowMs + MINUTE_MS, requests: 0, workMs: 0 }
        usages.set(key, usage)
        return usage
    }

    return {
        admit: (key, weight) => {
            const nowMs = now()
            const usage = usageOf(key, nowMs)
            usage.requests += weight
            if (usage.requests <= perMinute && usage.workMs < maxWorkMs) return

            const retryAfterS = Math.ceil((usage.endMs - nowMs) / SECOND_MS)
            const limit = usage.requests > perMinute ? `${perMinute} requests` : `${maxWorkMs / SECOND_MS} s of work`
            throw new TryLater('rate-limited', `Over ${limit} in a minute. Try again in ${retryAfterS} s.`, retryAfterS)
        },
        charge: (key, workMs) => {
            usageOf(key, now()).workMs += workMs
        },
    }
}
