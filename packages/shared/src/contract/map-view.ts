import { z } from 'zod'

import { answerSchema, type LatLon } from './basics.ts'

const DEGREE = Math.PI / 180

export interface Xy {
    x: number
    y: number
}

/** The world is Web Mercator's unit square, which zoom level z cuts into 2^z by 2^z tiles. */
export const toWorld = ({ lat, lon }: LatLon): Xy => ({
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(lat * DEGREE)) / (2 * Math.PI),
})

export const fromWorld = ({ x, y }: Xy): LatLon => ({
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / DEGREE,
    lon: (x - 0.5) * 360,
})

/** The one tile that holds all of Germany. */
export const OVERVIEW_TILE = { z: 4, x: 8, y: 5 }
export const TILE_LEVELS = { least: 7, most: 13 }
export const MAX_TILES_IN_VIEW = 6

const addressShape = { z: z.int().min(0), x: z.int().min(0), y: z.int().min(0) }
export type TileAddress = Record<keyof typeof addressShape, number>

export const tileKey = ({ z: level, x, y }: TileAddress): string => `${level}/${x}/${y}`

const isServed = (tile: TileAddress): boolean =>
    tileKey(tile) === tileKey(OVERVIEW_TILE) ||
    (tile.z >= TILE_LEVELS.least && tile.z <= TILE_LEVELS.most && Math.max(tile.x, tile.y) < 2 ** tile.z)

const SERVED = `${tileKey(OVERVIEW_TILE)} for the overview, or a tile of level ${TILE_LEVELS.least} to ${TILE_LEVELS.most}`

export const mapTilesRequestSchema = z.object({
    tiles: z
        .array(z.object(addressShape).refine(isServed, `Expected ${SERVED}`))
        .min(1)
        .max(MAX_TILES_IN_VIEW)
        .describe(`Web Mercator z/x/y: ${SERVED}.`),
})

export const roadRankSchema = z.enum(['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'street'])
export type RoadRank = z.infer<typeof roadRankSchema>

const labelSchema = z.object({
    text: z.string(),
    x: z.int(),
    y: z.int(),
    fromZoom: z.number().describe('The least zoom of the view at which it is worth showing.'),
})
export type MapLabel = z.infer<typeof labelSchema>

export const mapTileSchema = z.object({
    ...addressShape,
    size: z.int().positive().describe("Coordinates run from 0 to this, from the tile's top left corner."),
    roads: z.partialRecord(roadRankSchema, z.string().regex(/^[Ml\d -]*$/)).describe('SVG path data.'),
    signs: z.array(labelSchema).describe('Motorway numbers, the most important first.'),
    towns: z.array(labelSchema).describe('The most important first.'),
})
export type MapTile = z.infer<typeof mapTileSchema>

export const mapTilesAnswerSchema = answerSchema.extend({
    tiles: z.array(mapTileSchema).describe('In the order asked for.'),
})
export type MapTilesAnswer = z.infer<typeof mapTilesAnswerSchema>

export type TileGrid = TileAddress & Pick<MapTile, 'size'>

export const tileToWorld = (tile: TileGrid, { x, y }: Xy): Xy => ({
    x: (tile.x + x / tile.size) / 2 ** tile.z,
    y: (tile.y + y / tile.size) / 2 ** tile.z,
})

export const worldToTile = (tile: TileGrid, { x, y }: Xy): Xy => ({
    x: (x * 2 ** tile.z - tile.x) * tile.size,
    y: (y * 2 ** tile.z - tile.y) * tile.size,
})
