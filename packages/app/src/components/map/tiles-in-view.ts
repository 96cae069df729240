import {
    type MapTile,
    MAX_TILES_IN_VIEW,
    OVERVIEW_TILE,
    TILE_LEVELS,
    type TileAddress,
    tileKey,
} from '@motorway-traffic/shared'

import { type Camera, type Frame, fromScreen } from './camera'

export type Tiles = Partial<Record<string, MapTile>>

/** A tile, and the squares of the view that it is drawn in. */
export interface TileUse {
    tile: MapTile
    squares: TileAddress[]
}

const rangeOf = (from: number, to: number, z: number): number[] => {
    const [first, last] = [Math.max(Math.floor(from * 2 ** z), 0), Math.min(Math.floor(to * 2 ** z), 2 ** z - 1)]
    return Array.from({ length: last - first + 1 }, (_, step) => first + step)
}

export const squaresInView = (z: number, camera: Camera, frame: Frame): TileAddress[] => {
    if (z === OVERVIEW_TILE.z) return [OVERVIEW_TILE]
    const first = fromScreen({ x: 0, y: 0 }, camera, frame)
    const last = fromScreen({ x: frame.width, y: frame.height - frame.bottom }, camera, frame)
    return rangeOf(first.x, last.x, z).flatMap((x) => rangeOf(first.y, last.y, z).map((y) => ({ z, x, y })))
}

/** A tile is shown at 512 to 1024 points, or larger where the view would need too many. */
export const levelFor = (camera: Camera, frame: Frame): number => {
    for (let z = Math.min(Math.floor(camera.zoom) - 1, TILE_LEVELS.most); z >= TILE_LEVELS.least; z -= 1) {
        if (squaresInView(z, camera, frame).length <= MAX_TILES_IN_VIEW) return z
    }
    return OVERVIEW_TILE.z
}

const bestFor = (tiles: Tiles, { z, x, y }: TileAddress): MapTile | undefined =>
    tiles[tileKey({ z, x, y })] ??
    (z > OVERVIEW_TILE.z ? bestFor(tiles, { z: z - 1, x: x >> 1, y: y >> 1 }) : undefined)

/** Until a square's own tile has come, the nearest wider one stands in, and in the end the overview. */
export const tilesFor = (tiles: Tiles, squares: readonly TileAddress[]): TileUse[] => {
    const uses = new Map<MapTile, TileAddress[]>()
    for (const square of squares) {
        const tile = bestFor(tiles, square)
        if (tile !== undefined) uses.set(tile, [...(uses.get(tile) ?? []), square])
    }
    return [...uses].map(([tile, used]) => ({ tile, squares: used }))
}
