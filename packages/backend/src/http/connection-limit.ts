import type { Server, Socket } from 'node:net'

import { peerKeyBehind } from './client-key.ts'
import { Tally } from './tally.ts'

/** A proxy is exempt, as it carries everyone's requests. */
export const limitConnections = (server: Server, perClient: number, trustedProxies: string[]): void => {
    const keyOf = peerKeyBehind(trustedProxies)
    const open = new Tally()
    server.on('connection', (socket: Socket) => {
        const key = keyOf(socket)
        if (key === null) return
        if (open.of(key) >= perClient) return void socket.destroy()
        open.add(key, 1)
        socket.on('close', () => open.add(key, -1))
    })
}
