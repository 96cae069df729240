import { type LatLon, vertexOf } from '@motorway-traffic/shared'
import type { Query } from '@valhallajs/valhallajs'

import { costing } from './costing.ts'
import { isEngineError } from './engine-errors.ts'
import type { Engine } from './engine.ts'
import {
    eitherCarriageway,
    findCarriageways,
    toAvoidedLocation,
    toLocation,
    toThroughLocation,
    type Waypoint,
} from './locations.ts'
import { type FoundLeg, readFoundLegs } from './route-reader.ts'

/** From one point of a trip to the next. */
export interface LegQuery {
    from: Waypoint
    to: LatLon
    through: readonly Waypoint[]
    isFirst: boolean
    isLast: boolean
    avoid?: readonly LatLon[]
    prefersMotorways?: boolean
    /** How many other ways to find as well. */
    alternates?: number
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

/** The best way first. Empty when there is none. */
export const searchBetween = async (
    engine: Engine,
    locations: readonly Query[],
    { avoid = [], prefersMotorways, alternates = 0 }: Partial<LegQuery> = {}
): Promise<FoundLeg[]> => {
    try {
        const answer = await engine.route({
            locations,
            exclude_locations: avoid.map(toAvoidedLocation),
            alternates,
            ...costing(undefined, prefersMotorways),
            directions_type: 'none',
            filters: { action: 'exclude', attributes: UNUSED_ATTRIBUTES },
            format: 'pbf',
        })
        return readFoundLegs(answer as Uint8Array)
    } catch (error) {
        if (isEngineError(error, 'noRoadNearby') || isEngineError(error, 'noPath')) return []
        throw error
    }
}

export const findLeg = async (engine: Engine, leg: LegQuery): Promise<FoundLeg[]> => {
    const search = (from: Query | null, to: Query | null): Promise<FoundLeg[]> =>
        searchBetween(
            engine,
            [from ?? toLocation(leg.from), ...leg.through.map(toThroughLocation), to ?? toLocation(leg.to)],
            leg
        )
    const [found, [atFrom, atTo]] = await Promise.all([
        search(null, null),
        findCarriageways(engine, [leg.from, leg.to]),
    ])
    const path = found[0]?.shape.path
    if (path === undefined) return found
    // Not at a stop, which would be reached on one carriageway and left on the other.
    const from = leg.isFirst ? eitherCarriageway(leg.from, vertexOf(path, 0), atFrom) : null
    const to = leg.isLast ? eitherCarriageway(leg.to, vertexOf(path, path.lats.length - 1), atTo) : null
    return from === null && to === null ? found : search(from, to)
}
