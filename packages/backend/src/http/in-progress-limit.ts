import type { MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'
import { TryLater } from '../common/errors.ts'

import { Tally } from './tally.ts'

const MAX_IN_PROGRESS = 2048
/** Over a dozen phones behind one address can each ask for 30 saved routes in the same instant. */
export const MAX_IN_PROGRESS_PER_CLIENT = 512

/** Sheds what would only wait in a queue until the client has given up. */
export const inProgressLimit = (): MiddlewareHandler<ApiEnv> => {
    const inProgress = new Tally()

    return async (context, next) => {
        const { client } = context.get('caller')
        if (inProgress.of(client) >= MAX_IN_PROGRESS_PER_CLIENT) {
            throw new TryLater('rate-limited', `Over ${MAX_IN_PROGRESS_PER_CLIENT} requests at once.`, 1)
        }
        if (inProgress.total >= MAX_IN_PROGRESS) {
            throw new TryLater('overloaded', 'The server is busy. Try again in a moment.', 1)
        }
        inProgress.add(client, 1)
        try {
            await next()
        } finally {
            inProgress.add(client, -1)
        }
    }
}
