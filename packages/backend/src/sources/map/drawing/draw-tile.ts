import { setImmediate } from 'node:timers/promises'
import { gzipSync } from 'node:zlib'

import {
    type MapTile,
    OVERVIEW_TILE,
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

/** Gzipped. The overview and the six tiles of the largest view stay under 60 KB together. */
export const MAX_BYTES = { overview: 20_000, tile: 6500 }

// In each one's own coordinates. A tile is shown 512 to 1024 points wide, and the overview up to 4096.
const DETAIL = { size: 2048, tolerance: 1.5, gap: 1.5, spacing: 170 }
const OVERVIEW = { size: 4096, tolerance: 0.8, gap: 0.8, spacing: 64 }
const COARSER_WHEN_CROWDED = [1, 2, 3]
const GERMANY = [toWorld({ lat: 55.1, lon: 5.8 }), toWorld({ lat: 47.2, lon: 15.1 })] as const

export interface DrawingSources {
    engine: DrawingEngine
    places: Pick<NearbyPlaces, 'townsIn'>
}

const fits = (tile: MapTile, bytes: number): boolean => gzipSync(JSON.stringify(tile)).length <= bytes

/** Gives up the least roads first, and then the least towns. */
export const cutToFit = (tile: MapTile, bytes: number): MapTile => {
    if (fits(tile, bytes)) return tile
    const { motorway, ...others } = tile.roads
    const lesser = Object.entries(others)
    if (lesser.length > 0)
        return cutToFit({ ...tile, roads: { motorway, ...Object.fromEntries(lesser.slice(0, -1)) } }, bytes)
    return tile.towns.length === 0
        ? tile
        : cutToFit({ ...tile, towns: tile.towns.slice(0, tile.towns.length * 0.9) }, bytes)
}

export const drawTile = async ({ engine, places }: DrawingSources, address: TileAddress): Promise<MapTile> => {
    const grid = { ...address, size: DETAIL.size }
    const pieces = await readRoads(engine, address, grid)
    const linesOf = (rank: keyof MapTile['roads'], coarser = 1): Xy[][] =>
        withoutTwins(joinPieces(pieces.get(rank) ?? [], DETAIL.tolerance * coarser), DETAIL.gap * coarser)
    const room = { grid, untilZoom: address.z + 2, spacing: DETAIL.spacing }
    const signs = await signLabels(engine, linesOf('motorway'), room)
    const tile: MapTile = { ...grid, roads: {}, signs, towns: townLabels(places, room) }
    const ranks = roadRankSchema.options.filter((rank) => pieces.has(rank))
    for (const coarser of COARSER_WHEN_CROWDED) {
        for (const rank of ranks) {
            tile.roads[rank] = toPathData(linesOf(rank, coarser))
            // Other requests go first.
            await setImmediate()
        }
        if (fits(tile, MAX_BYTES.tile)) return tile
    }
    return cutToFit(tile, MAX_BYTES.tile)
}

/** The engine draws nothing this far out, so the overview is put together from its widest tiles. */
export const drawOverview = async ({ engine, places }: DrawingSources): Promise<MapTile> => {
    const grid = { ...OVERVIEW_TILE, size: OVERVIEW.size }
    const z = TILE_LEVELS.least
    const [first, last] = GERMANY
    const lines: Xy[][] = []
    for (let x = Math.floor(first.x * 2 ** z); x < last.x * 2 ** z; x += 1) {
        for (let y = Math.floor(first.y * 2 ** z); y < last.y * 2 ** z; y += 1) {
            const pieces = await readRoads(engine, { z, x, y }, grid)
            lines.push(...joinPieces(pieces.get('motorway') ?? [], OVERVIEW.tolerance))
        }
    }
    const motorways = withoutTwins(lines, OVERVIEW.gap)
    const room = { grid, untilZoom: z + 1, spacing: OVERVIEW.spacing }
    const labels = { signs: await signLabels(engine, motorways, room), towns: townLabels(places, room) }
    return cutToFit({ ...grid, roads: { motorway: toPathData(motorways) }, ...labels }, MAX_BYTES.overview)
}
