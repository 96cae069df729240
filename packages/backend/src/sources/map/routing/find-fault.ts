import type { LatLon } from '@motorway-traffic/shared'
import type { Query } from '@valhallajs/valhallajs'

import type { Engine } from './engine.ts'
import { searchBetween } from './find-leg.ts'
import { toLocation } from './locations.ts'

const ANY_MOTORWAY = { search_cutoff: 200_000, search_filter: { min_road_class: 'motorway' } }

export interface PointFault {
    pointIndex: number
    isOffMap: boolean
}

/** Valhalla's refusal does not say which point it is about. */
export const findFault = async (engine: Engine, points: readonly LatLon[]): Promise<PointFault | null> => {
    const locations = points.map(toLocation)
    const firstWithNoWay = async (trips: Query[][]): Promise<number> =>
        (await Promise.all(trips.map((trip) => searchBetween(engine, trip)))).findIndex(({ length }) => length === 0)

    const offMap = await firstWithNoWay(locations.map((location) => [location, location]))
    if (offMap >= 0) return { pointIndex: offMap, isOffMap: true }

    const leg = await firstWithNoWay(locations.slice(1).map((_, first) => locations.slice(first, first + 2)))
    if (leg < 0) return null

    // Of two points with no way between them, the one on an island is at fault.
    const isolated = await firstWithNoWay(locations.map((location) => [location, { ...location, ...ANY_MOTORWAY }]))
    return { pointIndex: isolated >= 0 ? isolated : leg + 1, isOffMap: false }
}
