import { distanceBetween, type LatLon } from '@motorway-traffic/shared'
import type { Query } from '@valhallajs/valhallajs'

import type { Engine } from './engine.ts'

export interface Waypoint extends LatLon {
    /** Degrees from north. */
    heading?: number | undefined
}

// Valhalla looks at the nearest road only, unless it is given a radius. Within that, the nearer is still preferred.
const BOTH_CARRIAGEWAYS_M = 60

const MEDIAN = { nearestM: 1.5, widestM: 25, farToNear: 4 }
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

/** A location that allows both carriageways, if `point` was snapped to one and is hardly nearer to it than to the other. */
export const eitherCarriageway = async (engine: Engine, point: Waypoint, snapped: LatLon): Promise<Query | null> => {
    const nearM = distanceBetween(point, snapped)
    if (point.heading !== undefined || nearM < MEDIAN.nearestM || nearM > MEDIAN.widestM) return null

    const radius = Math.round(Math.min(MEDIAN.widestM, nearM * MEDIAN.farToNear))
    const either = { ...toLocation(point), ...CARRIAGEWAYS_ONLY, radius, search_cutoff: radius, rank_candidates: false }
    const [located] = (await engine.locate({ locations: [either], costing: 'auto' })) as Located[]
    const apartM = (located?.edges ?? []).map((edge) =>
        distanceBetween(snapped, { lat: edge.correlated_lat, lon: edge.correlated_lon })
    )
    return apartM.some((metres) => metres < 1) && apartM.some((metres) => metres > 1) ? either : null
}
