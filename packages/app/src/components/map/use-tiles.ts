import {
    type DataSource,
    dataSourceSchema,
    DAY_MS,
    type MapTile,
    mapTileSchema,
    OVERVIEW_TILE,
    SECOND_MS,
    type TileAddress,
    tileKey,
} from '@motorway-traffic/shared'
import { useEffect, useEffectEvent } from 'react'
import { z } from 'zod'
import { create } from 'zustand'

import { backendAddress } from '../../api/backend-address'
import { fetchMapTiles } from '../../api/map-tiles'
import { isFromSource, useBackendClock } from '../../lib/backend-clock'
import { CACHE_PREFIX, storedRecord } from '../../lib/storage'
import { useConnection } from '../../stores/connection'

import type { Tiles } from './tiles-in-view'

const OVERVIEW_KEY = tileKey(OVERVIEW_TILE)
const OVERVIEW_LIFE_MS = 7 * DAY_MS
const TILES_HELD = 100
const RETRY_MS = 15 * SECOND_MS
const NO_TILES: Tiles = {}

const overviewRecord = storedRecord(
    `${CACHE_PREFIX}map-overview:1`,
    z.object({ address: z.string(), source: dataSourceSchema, keptAtMs: z.number(), tile: mapTileSchema })
)

interface HeldTiles {
    source: DataSource
    tiles: Tiles
    loading: Set<string>
}

const useHeld = create<HeldTiles>(() => ({ source: 'live', tiles: NO_TILES, loading: new Set() }))

const tilesOf = (held: HeldTiles, source: DataSource | null): Tiles =>
    isFromSource(held, source) ? held.tiles : NO_TILES

const hold = (source: DataSource, arrived: readonly MapTile[]): void =>
    useHeld.setState((held) => {
        const older = Object.entries(tilesOf(held, source)).filter(
            ([key], index, { length }) => key === OVERVIEW_KEY || index >= length - TILES_HELD
        )
        return {
            source,
            tiles: Object.fromEntries([...older, ...arrived.map((tile) => [tileKey(tile), tile] as const)]),
        }
    })

const loadDetail = async (addresses: readonly TileAddress[]): Promise<void> => {
    const { source, tiles } = await fetchMapTiles(addresses)
    hold(source, tiles)
}

const loadOverview = async (): Promise<void> => {
    const address = backendAddress()
    const kept = await overviewRecord.read().catch(() => undefined)
    if (kept?.address === address && isFromSource(kept, useBackendClock.getState().source)) {
        hold(kept.source, [kept.tile])
        if (Math.abs(Date.now() - kept.keptAtMs) < OVERVIEW_LIFE_MS) return
    }
    const { source, tiles } = await fetchMapTiles([OVERVIEW_TILE])
    hold(source, tiles)
    for (const tile of tiles) await overviewRecord.write({ address, source, keptAtMs: Date.now(), tile })
}

/** A failure stays silent: the route and its reports do not need the roads under them. */
const loadMissing = (addresses: readonly TileAddress[], load: typeof loadDetail): void => {
    const held = useHeld.getState()
    const tiles = tilesOf(held, useBackendClock.getState().source)
    const missing = addresses.filter((address) => !(tileKey(address) in tiles || held.loading.has(tileKey(address))))
    if (missing.length === 0) return
    const keys = missing.map(tileKey)
    keys.forEach((key) => held.loading.add(key))
    void load(missing)
        .catch(() => undefined)
        .finally(() => keys.forEach((key) => held.loading.delete(key)))
}

/** All tiles at hand. The overview and the `wanted` ones join them as they arrive. */
export const useTiles = (wanted: readonly TileAddress[] = []): Tiles => {
    const source = useBackendClock((clock) => clock.source)
    const offline = useConnection((connection) => connection.offline)
    const load = useEffectEvent(() => {
        loadMissing([OVERVIEW_TILE], loadOverview)
        if (!offline) loadMissing(wanted, loadDetail)
    })
    const wantedKeys = wanted.map(tileKey).join()
    useEffect(() => {
        load()
        const retry = setInterval(() => load(), RETRY_MS)
        return () => clearInterval(retry)
    }, [wantedKeys, source, offline])
    return useHeld((held) => tilesOf(held, source))
}

export const useOverview = (): MapTile | undefined => useTiles()[OVERVIEW_KEY]
