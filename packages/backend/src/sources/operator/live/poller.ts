import { setTimeout as sleep } from 'node:timers/promises'

import { SECOND_MS, type SectionState } from '@motorway-traffic/shared'
import PQueue from 'p-queue'

import type { Logger } from '../../../common/logger.ts'
import type { SteadyClock } from '../../../common/steady-clock.ts'
import { reasonOf } from '../failure-reason.ts'

import { AskedToWait } from './fetch-reply.ts'
import { LastGoodReply, type ReplySource } from './last-good-reply.ts'
import { createOperatorClient } from './operator-client.ts'
import { nextDelayMs, type Pace } from './pace.ts'
import { openSavedCopies } from './saved-copies.ts'

const MAX_PARALLEL_REQUESTS = 6
const WAITED_FOR_RANK = -1000
/** Lists that hang must not keep the working ones from their turn. */
const FAILING_RANK = 30

interface Subscription extends ReplySource {
    refreshMs: number
    /** See `rankOf`. */
    rank: number
    /** How long users wait for the first reply. */
    patienceMs: number
    keepsCopy: boolean
    /** After each try, with the time of the operator's answer unless it failed. */
    onTried?: (answeredMs: number | null) => void
}

export interface Polled {
    readonly reply: LastGoodReply
    readonly isTried: boolean
    readonly status: SectionState['status']
    /** Puts the first try at the head of the queue. Null once there is nothing to wait for, or no more patience. */
    hurry: () => Promise<void> | null
}

export interface Poller {
    subscribe: (subscription: Subscription) => Polled
    /** How many tries have ended. */
    tries: () => number
    stop: () => Promise<void>
}

export interface PollerOptions {
    base: URL
    dataDir: string
    pace: Pace
    clock: SteadyClock
    log: Logger
}

/** Keeps replies fresh on a schedule of its own. Users can change the order of first tries, never their number. */
export const startPoller = ({ base, dataDir, pace, clock, log }: PollerOptions): Poller => {
    const client = createOperatorClient(base, pace)
    const copies = openSavedCopies(dataDir, base, clock, log)
    const requests = new PQueue({ concurrency: MAX_PARALLEL_REQUESTS })
    // One at a time, so that users are answered in between.
    const restores = new PQueue({ concurrency: 1 })
    // A step back is noticed only by a reading that is earlier than the last.
    const clockWatch = setInterval(clock.now, SECOND_MS).unref()
    let isStopped = false
    let tries = 0

    const subscribe = (subscription: Subscription): Polled => {
        const { name, refreshMs, rank, patienceMs, keepsCopy, onTried } = subscription
        const reply = new LastGoodReply(subscription, { client, copies: keepsCopy ? copies : null, clock })
        let phase: 'queued' | 'asked' | 'tried' = 'queued'
        let failures = 0
        let waiting: Promise<void> | null | undefined
        let endWaiting: (() => void) | undefined

        const refresh = async (): Promise<void> => {
            let retryAfterMs = 0
            let ageMs = 0
            try {
                ageMs = await reply.refresh()
                if (ageMs > refreshMs) throw new Error('A cache answered with an old reply')
                if (failures > 0) log.info('feed-list-recovered', { list: name })
                failures = 0
            } catch (error) {
                if (failures === 0 && !isStopped) log.warn('feed-list-failed', { list: name, reason: reasonOf(error) })
                failures += 1
                if (error instanceof AskedToWait) retryAfterMs = error.retryAfterMs ?? 0
            }
            phase = 'tried'
            tries += 1
            onTried?.(failures === 0 ? (reply.facts?.answeredMs ?? null) : null)
            endWaiting?.()
            await reply.saving
            const delayMs = Math.max(
                nextDelayMs(refreshMs, pace.firstRetryMs, failures, ageMs),
                Math.ceil(retryAfterMs)
            )
            setTimeout(() => enqueue(refresh, failures > 1 ? FAILING_RANK : 0), delayMs).unref()
        }

        const tryFirst = async (): Promise<void> => {
            if (phase !== 'queued') return
            phase = 'asked'
            await refresh()
        }

        const enqueue = (task: () => Promise<void>, extraRank: number): void => {
            const turnMs = performance.now() + (rank + extraRank) * pace.replyMs
            if (!isStopped) void requests.add(task, { priority: -turnMs })
        }

        const waitForFirstTry = async (): Promise<void> => {
            void reply.restore()
            enqueue(tryFirst, WAITED_FOR_RANK)
            await Promise.race([
                new Promise<void>((resolve) => (endWaiting = resolve)),
                sleep(patienceMs, undefined, { ref: false }),
            ])
            waiting = null
        }

        void restores.add(() => reply.restore(), { priority: -rank })
        enqueue(tryFirst, 0)
        return {
            reply,
            get isTried() {
                return phase === 'tried'
            },
            get status() {
                if (reply.facts === null) return 'failed'
                return phase === 'tried' && failures === 0 ? 'ok' : 'stale'
            },
            hurry: () => {
                if (phase === 'tried') return null
                if (waiting === undefined) waiting = waitForFirstTry()
                return waiting
            },
        }
    }

    return {
        subscribe,
        tries: () => tries,
        stop: async () => {
            isStopped = true
            clearInterval(clockWatch)
            requests.clear()
            restores.clear()
            client.close()
            await Promise.all([requests.onIdle(), restores.onIdle()])
        },
    }
}
