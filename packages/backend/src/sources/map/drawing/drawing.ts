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

/** A tile serves whoever asks next, so one that is begun is finished even if its asker has left. */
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

    const tiles = new LRUCache<string, MapTile>({ max: TILES_KEPT })
    let overview: Promise<MapTile> | undefined

    const newTile = async (address: TileAddress, { charge }: Caller): Promise<MapTile> => {
        await rested
        rested = setTimeout(MS_BETWEEN_TILES)
        const startedAt = performance.now()
        const tile = await drawTile(sources, address).finally(() => charge(performance.now() - startedAt))
        tiles.set(tileKey(address), tile)
        return tile
    }

    // It takes a pass over every road of the map, so it is kept beside the map and goes with it.
    const keptOverview = async (): Promise<MapTile> => {
        const file = join(dirname(tilesFile), OVERVIEW_FILE)
        const kept = await readValid(file, mapTileSchema)
        if (kept !== null) return kept
        const drawn = await drawOverview(sources)
        // In a read-only folder, each start draws it again.
        await writeWhole(file, JSON.stringify(drawn)).catch(() => undefined)
        return drawn
    }

    return {
        tile: async (address, caller) => {
            if (address.z === OVERVIEW_TILE.z) {
                overview ??= keptOverview().catch((error: unknown) => {
                    overview = undefined
                    throw error
                })
                return overview
            }
            // Each asker waits in their own turn, by which time another's may have drawn the tile.
            const key = tileKey(address)
            const unpaid = { ...caller, charge: EVERYONE.charge }
            return tiles.get(key) ?? inTurn(unpaid, async () => tiles.get(key) ?? newTile(address, caller))
        },
    }
}
