import { serveStatic } from '@hono/node-server/serve-static'
import { Hono, type MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'

const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web and expo-font add style elements at run time, so no list of hashes would hold.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ')

const HASHED_NAME = /[.-][\da-f]{32}[.@]/

// serveStatic throws on a range past the end of a file, and a server is free to ignore ranges.
const ignoreRange: MiddlewareHandler = (context, next) => {
    context.req.raw.headers.delete('Range')
    return next()
}

export const webBuild = (root: string): Hono<ApiEnv> => {
    const files: MiddlewareHandler<ApiEnv> = serveStatic<ApiEnv>({
        root,
        precompressed: true,
        onFound: (path, { env: { outgoing } }) => {
            outgoing.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache')
            outgoing.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY)
            outgoing.setHeader('Referrer-Policy', 'no-referrer')
        },
    })
    // Only paths that can name a file, so that an API call never touches the disk.
    return new Hono<ApiEnv>().on('GET', ['/', '/:file{.+\\.\\w+}'], ignoreRange, files)
}
