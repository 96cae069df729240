import type { LatLon } from '@motorway-traffic/shared'
import type { Actor } from '@valhallajs/valhallajs'

import { findLegs } from './find-legs.ts'

const MOTORWAY_SEARCH_M = 200_000

export interface PointFault {
    pointIndex: number
    isOffMap: boolean
}

const isOnMap = async (engine: Actor, point: LatLon): Promise<boolean> =>
    (await findLegs(engine, [point, point])) !== null

const reachesMotorway = async (engine: Actor, point: LatLon): Promise<boolean> => {
    const motorway = { ...point, search_cutoff: MOTORWAY_SEARCH_M, search_filter: { min_road_class: 'motorway' } }
    return (await findLegs(engine, [point, motorway])) !== null
}

/** Valhalla's refusal does not say which point it is about. */
export const findFault = async (engine: Actor, points: readonly LatLon[]): Promise<PointFault> => {
    const offMap = (await Promise.all(points.map((point) => isOnMap(engine, point)))).indexOf(false)
    if (offMap >= 0) return { pointIndex: offMap, isOffMap: true }

    // Of two points with no way between them, the one on an island is at fault.
    const isolated = (await Promise.all(points.map((point) => reachesMotorway(engine, point)))).indexOf(false)
    if (isolated >= 0) return { pointIndex: isolated, isOffMap: false }

    const legs = await Promise.all(points.slice(1).map((_, leg) => findLegs(engine, points.slice(leg, leg + 2))))
    return { pointIndex: legs.includes(null) ? legs.indexOf(null) + 1 : legs.length, isOffMap: false }
}
