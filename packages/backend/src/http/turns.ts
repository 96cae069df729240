import type { Server } from 'node:net'
import { setImmediate as nextTurn } from 'node:timers/promises'

import type { MiddlewareHandler } from 'hono'

import type { ApiEnv } from '../common/api.ts'

/** So that connections which never stop coming cannot keep a request from its turn. */
const MAX_ACCEPTING_MS = 100

// For the whole process, like the event loop.
let accepted = 0

export const countConnections = (server: Server): void => void server.on('connection', () => (accepted += 1))

/** Node accepts one connection in each turn of the event loop. If each turn did work, the last would wait for all of it. */
const untilAllAreAccepted = async (): Promise<void> => {
    const deadlineMs = performance.now() + MAX_ACCEPTING_MS
    for (let known = -1; known !== accepted && performance.now() < deadlineMs; await nextTurn()) known = accepted
}

/** A client's requests begin one after another, so that a burst which needs no engine cannot hold the main thread. */
export const takeTurns = (): MiddlewareHandler<ApiEnv> => {
    const lastTurns = new Map<string, Promise<void>>()

    return async (context, next) => {
        const { client, signal } = context.get('caller')
        const turn = (lastTurns.get(client) ?? nextTurn()).then(untilAllAreAccepted)
        lastTurns.set(client, turn)
        try {
            await turn
            signal.throwIfAborted()
            await next()
        } finally {
            if (lastTurns.get(client) === turn) lastTurns.delete(client)
        }
    }
}
