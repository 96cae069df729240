import { once } from 'node:events'
import type { Server, ServerResponse } from 'node:http'

import { SECOND_MS } from '@motorway-traffic/shared'

const GRACE_MS = 10 * SECOND_MS
const SWEEP_MS = 20

/** Node's close() also waits for connections on which no request ever comes, and browsers open those in advance. */
export const gracefulClose = (server: Server): (() => Promise<void>) => {
    let inProgress = 0
    server.on('request', (_, outgoing: ServerResponse) => {
        inProgress++
        outgoing.on('close', () => inProgress--)
    })

    return async () => {
        const deadline = AbortSignal.timeout(GRACE_MS)
        const sweep = setInterval(() => {
            if (inProgress === 0 || deadline.aborted) server.closeAllConnections()
            else server.closeIdleConnections()
        }, SWEEP_MS)
        await once(server.close(), 'close')
        clearInterval(sweep)
    }
}
