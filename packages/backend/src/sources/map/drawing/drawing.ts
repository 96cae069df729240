import { dirname, join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { type MapTile, mapTileSchema, OVERVIEW_TILE, type TileAddress, tileKey } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Caller } from '../../../common/caller.ts'
import { readValid } from '../../../common/read-valid.ts'
import { writeWhole } from '../../../common/write-whole.ts'
import { createFairQueue } from '../routing/fair-queue.ts'
import type { Router } from '../routing/router.ts'

import { drawOverview, drawTile, type DrawingSources } from './draw-tile.ts'

/** Raise its number when the overview is drawn differently. */
const OVERVIEW_FILE = 'overview-1.json'
const TILES_KEPT = 1000
// Joining a tile's roads takes the main thread. Back to back, that would hold up every route check.
const MS_BETWEEN_TILES = 100

/** A tile serves whoever asks next, so it is finished even if its first asker has left. */
const EVERYONE: Caller = { client: 'drawing', signal: new AbortController().signal, charge: () => undefined }

export interface Drawing {
    tile: (address: TileAddress, caller: Caller) => Promise<MapTile>
}

interface DrawingParts {
    router: Router
    places: DrawingSources['places']
    tilesFile: string
}

/** Does nothing until it is asked. New tiles are drawn one at a time, and clients take turns. */
export const openDrawing = ({ router, places, tilesFile }: DrawingParts): Drawing => {
    const sources: DrawingSources = { places, engine: router.engineFor(EVERYONE) }
    const inTurn = createFairQueue(1)
    let rested = Promise.resolve()

    const newTile = (address: TileAddress, { client, charge }: Caller): Promise<MapTile> =>
        inTurn({ ...EVERYONE, client }, async () => {
            await rested
            rested = setTimeout(MS_BETWEEN_TILES)
            const startedAt = performance.now()
            return drawTile(sources, address).finally(() => charge(performance.now() - startedAt))
        })

    // It takes a pass over every road of the map, so it is kept beside the map and goes with it.
    const keptOverview = async (): Promise<MapTile> => {
        const file = join(dirname(tilesFile), OVERVIEW_FILE)
        const kept = await readValid(file, mapTileSchema)
        if (kept !== null) return kept
        const overview = await drawOverview(sources)
        // In a read-only folder, each start draws it again.
        await writeWhole(file, JSON.stringify(overview)).catch(() => undefined)
        return overview
    }

    const tiles = new LRUCache<string, MapTile, [TileAddress, Caller]>({
        max: TILES_KEPT,
        ignoreFetchAbort: true,
        fetchMethod: (_key, _stale, { context: [address, caller] }) =>
            address.z === OVERVIEW_TILE.z ? keptOverview() : newTile(address, caller),
    })
    return { tile: (address, caller) => tiles.forceFetch(tileKey(address), { context: [address, caller] }) }
}
