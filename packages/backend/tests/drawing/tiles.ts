import { type LatLon, type MapTile, mapTilesAnswerSchema, type TileAddress, toWorld } from '@motorway-traffic/shared'

import type { TestBackend } from '../support/index.ts'

export const tileAt = (z: number, place: LatLon) => {
    const { x, y } = toWorld(place)
    return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) }
}

export const fetchTile = async (backend: TestBackend, tile: TileAddress) =>
    mapTilesAnswerSchema.parse((await backend.post('/map-tiles', { tiles: [tile] })).body).tiles[0]!

export const textsOf = (labels: MapTile['towns']) => labels.map(({ text }) => text)
