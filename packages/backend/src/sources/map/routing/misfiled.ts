import { type FeedEntry, isReportEntry, type LatLon, toRoadId } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'

import type { Engine } from './engine.ts'

// Works on a crossing motorway, and chargers in a village beside the road, still belong to its list.
const NEAR_ROAD_M = 5000
const ON_MOTORWAY_M = 100
const ON_MAP_M = 1000
const MAX_REMEMBERED = 50_000

const locatedSchema = z.tuple([
    z.object({
        edges: z.array(z.object({ edge_info: z.object({ names: z.array(z.string()).default([]) }) })).nullable(),
    }),
])

interface Search {
    radius: number
    search_cutoff: number
    search_filter?: { min_road_class: 'motorway' }
}

const MOTORWAYS = { min_road_class: 'motorway' } as const

/** The motorway numbers of each road found. With no radius, that is only the nearest road within the cutoff. */
const roadsAt = async (engine: Engine, { lat, lon }: LatLon, search: Search): Promise<(string | null)[][]> => {
    const locations = [{ lat, lon, minimum_reachability: 0, ...search }]
    const [{ edges }] = locatedSchema.parse(await engine.locate({ locations, costing: 'auto', verbose: true }))
    return (edges ?? []).map(({ edge_info }) => edge_info.names.map(toRoadId))
}

const isNearOwnRoad = async (engine: Engine, { item }: FeedEntry): Promise<boolean> => {
    for (const radius of [0, NEAR_ROAD_M]) {
        const found = await roadsAt(engine, item, { radius, search_cutoff: NEAR_ROAD_M, search_filter: MOTORWAYS })
        if (found.flat().includes(item.roadId)) return true
    }
    return false
}

/** The map may lack a region or a new motorway, so a report has to be right on another one before it is doubted. */
const isSomewhereElse = async (engine: Engine, entry: FeedEntry): Promise<boolean> => {
    if (!isReportEntry(entry))
        return (await roadsAt(engine, entry.item, { radius: 0, search_cutoff: ON_MAP_M })).length > 0
    const found = await roadsAt(engine, entry.item, {
        radius: 0,
        search_cutoff: ON_MOTORWAY_M,
        search_filter: MOTORWAYS,
    })
    return found.flat().some((roadId) => roadId !== null)
}

/** Leaves out what is filed under a motorway that it is nowhere near, such as the notices of Austria's A 12. */
export const createMisfiledFilter = (): ((entries: readonly FeedEntry[], engine: Engine) => Promise<FeedEntry[]>) => {
    // One look-up answers for all of a road's items within some kilometres.
    const cellsOnRoad = new LRUCache<string, boolean>({ max: MAX_REMEMBERED })
    const isMisfiled = async (entry: FeedEntry, engine: Engine): Promise<boolean> => {
        const { roadId, lat, lon } = entry.item
        const cell = `${roadId} ${Math.round(lat * 20)} ${Math.round(lon * 20)}`
        const isOnRoad = cellsOnRoad.get(cell) ?? (await isNearOwnRoad(engine, entry))
        cellsOnRoad.set(cell, isOnRoad)
        return !isOnRoad && (await isSomewhereElse(engine, entry)) && !(await isNearOwnRoad(engine, entry))
    }
    const verdicts = new WeakMap<FeedEntry, boolean>()
    return async (entries, engine) => {
        for (const entry of entries) if (!verdicts.has(entry)) verdicts.set(entry, await isMisfiled(entry, engine))
        return entries.filter((entry) => verdicts.get(entry) === false)
    }
}
