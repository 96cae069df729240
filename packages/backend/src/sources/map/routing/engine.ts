import { Actor, type Query, type Response } from '@valhallajs/valhallajs'

import type { Caller } from '../../../common/caller.ts'

import { engineConfig } from './engine-config.ts'
import { createFairQueue } from './fair-queue.ts'

/** Valhalla, working for one caller. */
export interface Engine {
    route: (query: Query) => Promise<Response>
    locate: (query: Query) => Promise<Response>
    traceAttributes: (query: Query) => Promise<Response>
    tile: (query: Query) => Promise<Buffer>
}

// Valhalla works on libuv's pool, which all maps share and which is first come, first served. So it is handed no
// more than it can start at once.
const inTurn = createFairQueue(Number(process.env.UV_THREADPOOL_SIZE ?? 4))

// Each thread finds its state by the actor's address. A new actor in a collected one's place would get the old map.
const everyActor: Actor[] = []

export const openEngine = (tilesFile: string): ((caller: Caller) => Engine) => {
    const actor = new Actor(engineConfig(tilesFile))
    everyActor.push(actor)
    return (caller) => ({
        route: (query) => inTurn(caller, () => actor.route(query)),
        locate: (query) => inTurn(caller, () => actor.locate(query), true),
        traceAttributes: (query) => inTurn(caller, () => actor.traceAttributes(query), true),
        tile: (query) => inTurn(caller, () => actor.tile(query)),
    })
}
