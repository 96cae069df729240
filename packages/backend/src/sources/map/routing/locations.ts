import { distanceBetween, type LatLon } from '@motorway-traffic/shared'
import type { Query } from '@valhallajs/valhallajs'

import type { Engine } from './engine.ts'

export interface Waypoint extends LatLon {
    /** Degrees from north. */
    heading?: number | undefined
}

// Valhalla looks at the nearest road only, unless it is given a radius. Within that, the nearer is still preferred.
const BOTH_CARRIAGEWAYS_M = 60

const MEDIAN = { widestM: 25, farToNear: 4 }
const CARRIAGEWAYS_ONLY = { search_filter: { min_road_class: 'trunk', exclude_ramp: true } }

/** Valhalla reads any other field of a point as an option. */
export const toLocation = ({ lat, lon, heading }: Waypoint): Query =>
    heading === undefined ? { lat, lon } : { lat, lon, heading: Math.round(heading) % 360, radius: BOTH_CARRIAGEWAYS_M }

export const toThroughLocation = (point: Waypoint): Query => ({
    ...toLocation(point),
    type: 'through',
    radius: BOTH_CARRIAGEWAYS_M,
    node_snap_tolerance: 0,
})

/** Snapped to a junction, it would shut all the roads that meet there. */
export const toAvoidedLocation = ({ lat, lon }: LatLon): Query => ({
    lat,
    lon,
    node_snap_tolerance: 0,
    minimum_reachability: 0,
})

interface Located {
    edges: { correlated_lat: number; correlated_lon: number }[] | null
}

const carriagewaysWithin = (point: LatLon, radius: number): Query => ({
    ...toLocation(point),
    ...CARRIAGEWAYS_ONLY,
    radius,
    search_cutoff: radius,
})

/** For each point, the places beside it on the main carriageways that are near enough to be meant. */
export const findCarriageways = async (engine: Engine, points: readonly LatLon[]): Promise<LatLon[][]> => {
    const locations = points.map((point) => ({ ...carriagewaysWithin(point, MEDIAN.widestM), minimum_reachability: 0 }))
    const located = (await engine.locate({ locations, costing: 'auto' })) as Located[]
    return located.map(({ edges }) =>
        (edges ?? []).map((edge) => ({ lat: edge.correlated_lat, lon: edge.correlated_lon }))
    )
}

/** A location that allows both carriageways, if `point` was snapped to one and is hardly nearer to it than to the other. */
export const eitherCarriageway = (
    point: Waypoint,
    snapped: LatLon,
    carriageways: readonly LatLon[] = []
): Query | null => {
    if (point.heading !== undefined) return null
    const radius = Math.ceil(Math.min(MEDIAN.widestM, distanceBetween(point, snapped) * MEDIAN.farToNear))
    const isSnapped = carriageways
        .filter((place) => distanceBetween(point, place) <= radius)
        .map((place) => distanceBetween(snapped, place) < 1)
    return isSnapped.includes(true) && isSnapped.includes(false)
        ? { ...carriagewaysWithin(point, radius), rank_candidates: false }
        : null
}
