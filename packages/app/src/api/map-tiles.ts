import { type MapTilesAnswer, mapTilesAnswerSchema, type TileAddress } from '@motorway-traffic/shared'

import { callBackend } from './client'

export const fetchMapTiles = (tiles: readonly TileAddress[]): Promise<MapTilesAnswer> =>
    callBackend({ path: '/map-tiles', body: { tiles }, schema: mapTilesAnswerSchema })
