import { MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Clock } from '../common/clock.ts'
import { TryLater } from '../common/errors.ts'
import { steadyClock } from '../common/steady-clock.ts'

const MAX_CLIENTS = 100_000
/** At the default of 1,200 requests that is one thread's whole minute. */
const WORK_MS_PER_REQUEST = 50
/** Even a client that may send few requests can have long trips checked. */
const LEAST_WORK_MS_PER_MINUTE = 12 * SECOND_MS
/** A dozen phones that open the app together need several minutes' share at once. */
const WORK_ADVANCE_MS = 5 * MINUTE_MS

interface Usage {
    endMs: number
    requests: number
    /** When the client's share will have paid for the work done so far. */
    paidOffMs: number
}

export interface RateLimiter {
    /** Throws if the client is over either limit. `weight` is how many requests this one counts as. */
    admit: (key: string, weight: number) => void
    charge: (key: string, workMs: number) => void
}

const NO_LIMIT: RateLimiter = { admit: () => undefined, charge: () => undefined }

const refusal = (reason: string, waitMs: number): TryLater => {
    const retryAfterS = Math.ceil(waitMs / SECOND_MS)
    return new TryLater('rate-limited', `${reason}. Try again in ${retryAfterS} s.`, retryAfterS)
}

/** A client has so many requests a minute, and so much of the threads' time. */
export const createRateLimiter = (perMinute: number, clock: Clock): RateLimiter => {
    if (perMinute === 0) return NO_LIMIT
    const { now } = steadyClock(clock)
    const share = Math.max(LEAST_WORK_MS_PER_MINUTE, perMinute * WORK_MS_PER_REQUEST) / MINUTE_MS
    const usages = new LRUCache<string, Usage>({ max: MAX_CLIENTS })

    const usageOf = (key: string, nowMs: number): Usage => {
        const last = usages.get(key)
        if (last !== undefined && last.endMs > nowMs) return last
        const usage = { endMs: nowMs + MINUTE_MS, requests: 0, paidOffMs: last?.paidOffMs ?? nowMs }
        usages.set(key, usage)
        return usage
    }

    return {
        admit: (key, weight) => {
            const nowMs = now()
            const usage = usageOf(key, nowMs)
            usage.requests += weight
            if (usage.requests > perMinute) throw refusal(`Over ${perMinute} requests in a minute`, usage.endMs - nowMs)
            const overdrawnMs = usage.paidOffMs - nowMs - WORK_ADVANCE_MS
            if (overdrawnMs > 0) throw refusal('These requests have caused too much work', overdrawnMs)
        },
        charge: (key, workMs) => {
            const nowMs = now()
            const usage = usageOf(key, nowMs)
            // Requests that were let in still finish. Whoever shares the address waits a minute for that at most.
            const latestMs = nowMs + WORK_ADVANCE_MS + MINUTE_MS
            usage.paidOffMs = Math.min(Math.max(usage.paidOffMs, nowMs) + workMs / share, latestMs)
        },
    }
}
