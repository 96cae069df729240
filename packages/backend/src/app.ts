import { type Api, createApi } from './common/api.ts'
import type { Clock } from './common/clock.ts'
import { ApiFailure } from './common/errors.ts'
import type { Logger } from './common/logger.ts'
import { admitClient, type RateLimit } from './http/admit-client.ts'
import { answerFailure, failureResponse } from './http/failures.ts'
import { inProgressLimit } from './http/in-progress-limit.ts'
import { takeTurns } from './http/turns.ts'
import { webBuild } from './http/web-build.ts'
import { wholeBody } from './http/whole-body.ts'

export interface AppSettings {
    webDir?: string | undefined
    limit: RateLimit
    clock: Clock
    log: Logger
}

const takesBody = ({ method }: { method: string }): boolean => method === 'POST' || method === 'PUT'

/** Each map gets an app of its own. The limits on clients are shared between them. */
export const appBuilder = ({ webDir, limit, clock, log }: AppSettings): ((health: Api, modules: Api[]) => Api) => {
    const admit = admitClient(limit, clock)
    const queue = [inProgressLimit(), takeTurns()]

    return (health, modules) => {
        const app = createApi()
        // Ahead of the limits: a monitor's probes and the app's own files use up no client's allowance.
        app.route('/', health)
        if (webDir !== undefined) app.route('/', webBuild(webDir))

        app.use(admit)
        // A module lists a route once for each of its handlers.
        const writes = modules.flatMap(({ routes }) => routes.filter(takesBody))
        for (const [path, method] of new Map(writes.map(({ path, method }) => [path, method]))) {
            app.on(method, path, wholeBody)
        }
        app.use(...queue)
        for (const module of modules) app.route('/', module)

        app.notFound((context) =>
            failureResponse(new ApiFailure('not-found', `There is no ${context.req.method} route here.`))
        )
        app.onError(answerFailure(log))
        return app
    }
}
