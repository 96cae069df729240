import { Hono } from 'hono'

import type { Clock } from './common/clock.ts'
import { ApiFailure } from './common/errors.ts'
import type { Logger } from './common/logger.ts'
import { answerFailure, failureResponse } from './http/failures.ts'
import { inProgressLimit } from './http/in-progress-limit.ts'
import { jsonBody } from './http/json-body.ts'
import type { NodeEnv } from './http/node-env.ts'
import { type RateLimit, rateLimit } from './http/rate-limit.ts'
import { webBuild } from './http/web-build.ts'

interface AppParts {
    health: Hono
    modules: Hono[]
    webDir: string | undefined
    limit: RateLimit
    clock: Clock
    log: Logger
}

const takesBody = ({ method }: { method: string }): boolean => method === 'POST' || method === 'PUT'

export const createApp = ({ health, modules, webDir, limit, clock, log }: AppParts): Hono<NodeEnv> => {
    const app = new Hono<NodeEnv>()

    // Ahead of the rate limit: a monitor's probes and the app's own files use up no client's allowance.
    app.route('/', health)
    if (webDir !== undefined) app.route('/', webBuild(webDir))

    if (limit.perMinute > 0) app.use(rateLimit(limit, clock))
    for (const module of modules) {
        // A module lists a route once for each of its handlers.
        const writes = new Map(module.routes.filter(takesBody).map(({ path, method }) => [path, method]))
        for (const [path, method] of writes) app.on(method, path, jsonBody, inProgressLimit())
        app.route('/', module)
    }

    app.notFound((context) =>
        failureResponse(new ApiFailure('not-found', `There is no ${context.req.method} route here.`))
    )
    return app.onError(answerFailure(log))
}
