import { setImmediate } from 'node:timers/promises'
import { gzipSync } from 'node:zlib'

import {
    type MapTile,
    OVERVIEW_TILE,
    type RoadRank,
    roadRankSchema,
    TILE_LEVELS,
    type TileAddress,
    toWorld,
    type Xy,
} from '@motorway-traffic/shared'

import type { NearbyPlaces } from '../places/nearby.ts'

import { type DrawingEngine, readRoads } from './engine-roads.ts'
import { signLabels, townLabels } from './labels.ts'
import { joinPieces, toPathData, withoutTwins } from './lines.ts'

/** Gzipped. Six of them and the overview stay under 60 KB. */
const MAX_TILE_BYTES = 6800

// In each one's own coordinates. A tile is shown 512 to 1024 points wide, and the overview up to 4096.
const DETAIL = { size: 2048, tolerance: 2, gap: 2, spacing: 170 }
const OVERVIEW = { size: 4096, tolerance: 0.8, gap: 0.8, spacing: 64 }
const COARSER_WHEN_CROWDED = 2.5
const GERMANY = [toWorld({ lat: 55.1, lon: 5.8 }), toWorld({ lat: 47.2, lon: 15.1 })] as const

export interface DrawingSources {
    engine: DrawingEngine
    places: Pick<NearbyPlaces, 'townsIn'>
}

/** Roads are added rank by rank while they fit, so a city's tile has fewer of the least ones than the country's. */
export const drawTile = async ({ engine, places }: DrawingSources, address: TileAddress): Promise<MapTile> => {
    const grid = { ...address, size: DETAIL.size }
    const piecesOf = await readRoads(engine, address, grid)
    const linesOf = (rank: RoadRank, coarser = 1): Xy[][] =>
        withoutTwins(joinPieces(piecesOf(rank), DETAIL.tolerance * coarser), DETAIL.gap * coarser)
    const room = { grid, untilZoom: address.z + 2, spacing: DETAIL.spacing }
    const signs = await signLabels(engine, linesOf('motorway'), room)
    let tile: MapTile = { ...grid, roads: {}, signs, towns: townLabels(places, room) }
    const withRank = async (rank: RoadRank, coarser: number): Promise<MapTile | undefined> => {
        // Other requests go first.
        await setImmediate()
        const lines = linesOf(rank, coarser)
        const fuller = lines.length === 0 ? tile : { ...tile, roads: { ...tile.roads, [rank]: toPathData(lines) } }
        return gzipSync(JSON.stringify(fuller)).length <= MAX_TILE_BYTES ? fuller : undefined
    }
    for (const rank of roadRankSchema.options) {
        const fuller = (await withRank(rank, 1)) ?? (await withRank(rank, COARSER_WHEN_CROWDED))
        if (fuller === undefined) break
        tile = fuller
    }
    return tile
}

/** The engine draws nothing this far out, so the overview is put together from its widest tiles. */
export const drawOverview = async ({ engine, places }: DrawingSources): Promise<MapTile> => {
    const grid = { ...OVERVIEW_TILE, size: OVERVIEW.size }
    const z = TILE_LEVELS.least
    const [first, last] = GERMANY
    const lines: Xy[][] = []
    for (let x = Math.floor(first.x * 2 ** z); x < last.x * 2 ** z; x += 1) {
        for (let y = Math.floor(first.y * 2 ** z); y < last.y * 2 ** z; y += 1) {
            const piecesOf = await readRoads(engine, { z, x, y }, grid)
            lines.push(...joinPieces(piecesOf('motorway'), OVERVIEW.tolerance))
        }
    }
    const motorways = withoutTwins(lines, OVERVIEW.gap)
    const room = { grid, untilZoom: z + 1, spacing: OVERVIEW.spacing }
    const labels = { signs: await signLabels(engine, motorways, room), towns: townLabels(places, room) }
    return { ...grid, roads: { motorway: toPathData(motorways) }, ...labels }
}
