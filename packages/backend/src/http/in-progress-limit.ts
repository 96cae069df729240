import { setImmediate as nextTurn } from 'node:timers/promises'

import type { MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'
import { TryLater } from '../common/errors.ts'

import { Tally } from './tally.ts'

const MAX_IN_PROGRESS = 1024
/** Eight phones behind one address can each ask for 30 saved routes in the same instant. */
export const MAX_IN_PROGRESS_PER_CLIENT = 256

/**
 * Sheds what would only wait in a queue until the client has given up. A client's requests begin one in each turn of
 * the event loop, so that a burst which needs no engine cannot keep the main thread from the others.
 */
export const inProgressLimit = (): MiddlewareHandler<ApiEnv> => {
    const inProgress = new Tally()
    const lastTurns = new Map<string, Promise<void>>()

    return async (context, next) => {
        const { client, signal } = context.get('caller')
        if (inProgress.of(client) >= MAX_IN_PROGRESS_PER_CLIENT) {
            throw new TryLater('rate-limited', `Over ${MAX_IN_PROGRESS_PER_CLIENT} requests at once.`, 1)
        }
        if (inProgress.total >= MAX_IN_PROGRESS) {
            throw new TryLater('overloaded', 'The server is busy. Try again in a moment.', 1)
        }
        const turn = lastTurns.get(client)?.then(() => nextTurn()) ?? nextTurn()
        lastTurns.set(client, turn)
        inProgress.add(client, 1)
        try {
            await turn
            signal.throwIfAborted()
            await next()
        } finally {
            inProgress.add(client, -1)
            if (inProgress.of(client) === 0) lastTurns.delete(client)
        }
    }
}
