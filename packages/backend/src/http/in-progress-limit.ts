import type { MiddlewareHandler } from 'hono'

import { ApiFailure } from '../common/errors.ts'

import type { NodeEnv } from './node-env.ts'

export const MAX_IN_PROGRESS = 256

/** Sheds what would only wait in a queue until the client has given up. */
export const inProgressLimit = (): MiddlewareHandler<NodeEnv> => {
    let inProgress = 0
    return async (context, next) => {
        if (inProgress >= MAX_IN_PROGRESS) {
            context.env.outgoing.setHeader('Retry-After', 1)
            throw new ApiFailure('overloaded', 'The server is busy. Try again in a moment.')
        }
        inProgress++
        try {
            await next()
        } finally {
            inProgress--
        }
    }
}
