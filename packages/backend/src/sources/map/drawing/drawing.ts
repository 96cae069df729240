import { dirname, join } from 'node:path'

import { type MapTile, mapTileSchema, OVERVIEW_TILE, type TileAddress, tileKey } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'
import PQueue from 'p-queue'

import type { Caller } from '../../../common/caller.ts'
import { readValid } from '../../../common/read-valid.ts'
import { writeWhole } from '../../../common/write-whole.ts'
import type { Router } from '../routing/router.ts'

import { drawOverview, drawTile, type DrawingSources } from './draw-tile.ts'

/** Raise its number when the overview is drawn differently. */
const OVERVIEW_FILE = 'overview-1.json'
const TILES_KEPT = 1000

/** A tile serves whoever asks next, so it is finished even if its first asker has left. */
const EVERYONE: Caller = { client: 'drawing', signal: new AbortController().signal, charge: () => undefined }

export interface Drawing {
    tile: (address: TileAddress) => Promise<MapTile>
}

interface DrawingParts {
    router: Router
    places: DrawingSources['places']
    tilesFile: string
}

/** Does nothing until it is asked, and then never takes more than one of the engine's threads. */
export const openDrawing = ({ router, places, tilesFile }: DrawingParts): Drawing => {
    const engine = router.engineFor(EVERYONE)
    const oneAtATime = new PQueue({ concurrency: 1 })
    const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> =>
        oneAtATime.add(job, { throwOnTimeout: true })
    const sources: DrawingSources = {
        places,
        engine: {
            tile: (query) => inTurn(() => engine.tile(query)),
            locate: (query) => inTurn(() => engine.locate(query)),
        },
    }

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

    const tiles = new LRUCache<string, MapTile, TileAddress>({
        max: TILES_KEPT,
        ignoreFetchAbort: true,
        fetchMethod: (_key, _stale, { context: address }) =>
            address.z === OVERVIEW_TILE.z ? keptOverview() : drawTile(sources, address),
    })
    return { tile: (address) => tiles.forceFetch(tileKey(address), { context: address }) }
}
