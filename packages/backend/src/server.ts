import { once } from 'node:events'
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http'
import { createServer as createTlsServer } from 'node:https'
import { type AddressInfo, isIPv6 } from 'node:net'

import { getRequestListener } from '@hono/node-server'
import { SECOND_MS } from '@motorway-traffic/shared'
import compression from 'compression'

import { limitConnections } from './http/connection-limit.ts'
import { failureResponse } from './http/failures.ts'
import { gracefulClose } from './http/graceful-close.ts'
import { countConnections } from './http/turns.ts'
import { refuseUnreadable, unreadableRequest } from './http/unreadable-requests.ts'

const ARRIVAL_MS = 10 * SECOND_MS
// Longer than the 60 s for which common proxies keep an idle connection, so that they close it first.
const IDLE_MS = 65 * SECOND_MS
const MAX_CONNECTIONS = 10_000
// Past it the system drops connections in silence, and clients try again ever more slowly. Node's default is 511.
const MAX_UNACCEPTED = 4096
// A mobile network puts hundreds of phones behind one address.
const CONNECTIONS_PER_CLIENT = 1000

export interface Endpoint {
    host: string
    port: number
    tls?: { cert: Buffer; key: Buffer } | undefined
    /** How long a request may take to arrive. */
    arrivalMs?: number | undefined
    connectionsPerClient?: number | undefined
    limit: { trustedProxies: string[] }
}

export interface RunningServer {
    url: string
    /** Lets the requests in progress finish. */
    close: () => Promise<void>
}

type Respond = Parameters<typeof getRequestListener>[0]

type NodeMiddleware = (incoming: IncomingMessage, outgoing: ServerResponse, next: () => void) => void

// The web build's files are compressed when it is built.
const isApiAnswer = (_: IncomingMessage, outgoing: ServerResponse): boolean =>
    outgoing.getHeader('Content-Type') === 'application/json'

// Headers and compression are added below Hono: touching an answer there would turn its bytes into a web stream.
const listenerFor = (respond: Respond): RequestListener => {
    const answer = getRequestListener(respond, { errorHandler: () => failureResponse(unreadableRequest()) })
    const compress = compression({ threshold: '4kb', filter: isApiAnswer }) as NodeMiddleware
    return (incoming, outgoing) => {
        outgoing.setHeader('Cache-Control', 'no-store')
        outgoing.setHeader('X-Content-Type-Options', 'nosniff')
        compress(incoming, outgoing, () => void answer(incoming, outgoing))
    }
}

export const serve = async (respond: Respond, endpoint: Endpoint): Promise<RunningServer> => {
    const { host, port, tls, limit, arrivalMs = ARRIVAL_MS, connectionsPerClient = CONNECTIONS_PER_CLIENT } = endpoint
    const limits = {
        requestTimeout: arrivalMs,
        keepAliveTimeout: IDLE_MS,
        connectionsCheckingInterval: SECOND_MS,
        // Hono's adapter refuses such a request too, and in our format.
        requireHostHeader: false,
    }
    const server =
        tls === undefined ? createServer(limits) : createTlsServer({ ...limits, ...tls, handshakeTimeout: arrivalMs })
    server.maxConnections = MAX_CONNECTIONS
    limitConnections(server, connectionsPerClient, limit.trustedProxies)
    countConnections(server)
    server.timeout = IDLE_MS
    server.on('request', listenerFor(respond)).on('clientError', refuseUnreadable)
    const close = gracefulClose(server)
    await once(server.listen(port, host, MAX_UNACCEPTED), 'listening')

    const hostname = isIPv6(host) ? `[${host}]` : host
    return {
        url: `${tls === undefined ? 'http' : 'https'}://${hostname}:${(server.address() as AddressInfo).port}`,
        close,
    }
}
