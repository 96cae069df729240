import { VectorTile } from '@mapbox/vector-tile'
import {
    type LatLon,
    type RoadRank,
    type TileAddress,
    type TileGrid,
    tileToWorld,
    toRoadId,
    worldToTile,
    type Xy,
} from '@motorway-traffic/shared'
import { PbfReader } from 'pbf'

import { groupBy } from '../../../common/collections.ts'
import type { Engine } from '../routing/engine.ts'

// Valhalla's road classes, from motorway to residential, and its uses for a road, a ramp and a turning lane.
const RANKS: RoadRank[] = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'street', 'street']
const USE = { road: 0, ramp: 1, turnChannel: 2 }
const RAMPS_FROM_LEVEL = 10
const POINTS_A_CALL = 20
const MAX_SNAP_M = 1000

export type DrawingEngine = Pick<Engine, 'tile' | 'locate'>

const rankOf = (roadClass: number, use: number, level: number): RoadRank | undefined => {
    if (use === USE.road) return RANKS[roadClass]
    const isRamp = use === USE.ramp || use === USE.turnChannel
    return isRamp && level >= RAMPS_FROM_LEVEL ? RANKS[Math.max(roadClass, RANKS.indexOf('primary'))] : undefined
}

/** Gives one tile's pieces of road between junctions, in the coordinates of `grid`. */
export const readRoads = async (
    engine: DrawingEngine,
    tile: TileAddress,
    grid: TileGrid
): Promise<(rank: RoadRank) => Xy[][]> => {
    const bytes = await engine.tile({
        tile,
        tile_options: { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions', 'turn_restrictions'] },
        filters: { action: 'include', attributes: ['edge.use'] },
    })
    const { edges } = new VectorTile(new PbfReader(bytes)).layers
    const features = edges === undefined ? [] : Array.from({ length: edges.length }, (_, index) => edges.feature(index))
    const byRank = groupBy(features, ({ properties }) =>
        rankOf(Number(properties.road_class), Number(properties.use), tile.z)
    )
    return (rank) =>
        (byRank.get(rank) ?? []).flatMap((edge) => {
            const source = { ...tile, size: edge.extent }
            return edge
                .loadGeometry()
                .map((piece) => piece.map((vertex) => worldToTile(grid, tileToWorld(source, vertex))))
        })
}

interface Located {
    edges: { correlated_lat: number; correlated_lon: number; edge_info: { names?: string[] } }[] | null
}

/** The engine's tiles hold no names, so each place is looked up. Those on no German motorway are left out. */
export const motorwaysAt = async (
    engine: DrawingEngine,
    places: LatLon[]
): Promise<(LatLon & { roadId: string })[]> => {
    const onMotorway = {
        search_filter: { min_road_class: 'motorway', exclude_ramp: true },
        search_cutoff: MAX_SNAP_M,
        minimum_reachability: 0,
    }
    const found: Located[] = []
    for (let first = 0; first < places.length; first += POINTS_A_CALL) {
        const locations = places.slice(first, first + POINTS_A_CALL).map((place) => ({ ...place, ...onMotorway }))
        found.push(...((await engine.locate({ locations, costing: 'auto', verbose: true })) as unknown as Located[]))
    }
    return found.flatMap(({ edges }) => {
        const [edge] = edges ?? []
        // The neighbours write theirs without the space.
        const roadId = toRoadId(edge?.edge_info.names?.find((name) => name.startsWith('A ')) ?? '')
        return edge === undefined || roadId === null
            ? []
            : { roadId, lat: edge.correlated_lat, lon: edge.correlated_lon }
    })
}
