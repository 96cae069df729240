import type { LatLon } from '@motorway-traffic/shared'
import type { Actor, Query } from '@valhallajs/valhallajs'

import { MAX_AVOIDED_PLACES } from './engine-config.ts'
import { isEngineError } from './engine-errors.ts'

interface Leg {
    shape: string
    summary: { time: number; has_ferry: boolean; has_time_restrictions: boolean }
}

// Valhalla gathers these for turn instructions even when none are asked for.
const UNUSED_ATTRIBUTES = [
    ...['names', 'tagged_values', 'begin_heading', 'end_heading', 'landmarks', 'lane_connectivity'].map(
        (name) => `edge.${name}`
    ),
    ...['exit_number', 'exit_branch', 'exit_toward', 'exit_name'].map((name) => `edge.sign.${name}`),
    ...['begin_heading', 'driveability', 'cyclability', 'walkability', 'sign_info'].map(
        (name) => `node.intersecting_edge.${name}`
    ),
    'node.admin_index',
    'node.time_zone',
]

/** Valhalla reads any other field of a point as an option. */
export const toLocation = ({ lat, lon }: LatLon): LatLon => ({ lat, lon })

/** Null when there is no way. */
export const findLegs = async (
    engine: Actor,
    locations: readonly Query[],
    avoid: readonly LatLon[] = []
): Promise<Leg[] | null> => {
    try {
        const answer = await engine.route({
            locations,
            exclude_locations: avoid.slice(0, MAX_AVOIDED_PLACES).map(toLocation),
            costing: 'auto',
            directions_type: 'none',
            filters: { action: 'exclude', attributes: UNUSED_ATTRIBUTES },
        })
        return (answer as { trip: { legs: Leg[] } }).trip.legs
    } catch (error) {
        if (isEngineError(error, 'noRoadNearby') || isEngineError(error, 'noPath')) return null
        throw error
    }
}
