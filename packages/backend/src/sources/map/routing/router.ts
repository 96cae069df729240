import polyline from '@mapbox/polyline'
import type { LatLon } from '@motorway-traffic/shared'
import { Actor, type Query } from '@valhallajs/valhallajs'

import { engineConfig, MAX_AVOIDED_PLACES } from './engine-config.ts'
import { isEngineError } from './engine-errors.ts'
import type { Route, Router } from './route.ts'
import { type Leg, traceLeg } from './trace-leg.ts'
import type { TracedLeg } from './trace-reader.ts'

const SHAPE_PRECISION = 6
const MOTORWAY_SEARCH_M = 200_000

const toLocation = ({ lat, lon }: LatLon): LatLon => ({ lat, lon })

const joinLegs = (legs: readonly (TracedLeg & { durationS: number })[]): Route => {
    const route: Route = { path: [], edges: [], durationS: 0, legStarts: [] }
    for (const { shape, edges, durationS } of legs) {
        const offset = route.path.length
        route.legStarts.push(offset)
        for (const [lat, lon] of polyline.decode(shape, SHAPE_PRECISION)) route.path.push({ lat, lon })
        for (const edge of edges) {
            route.edges.push({ ...edge, firstVertex: edge.firstVertex + offset, startS: edge.startS + route.durationS })
        }
        route.durationS += durationS
    }
    return route
}

export const openRouter = (tileDir: string): Router => {
    const engine = new Actor(engineConfig(tileDir))

    const findLegs = async (locations: readonly Query[], avoid: readonly LatLon[] = []): Promise<Leg[] | null> => {
        try {
            const excluded = avoid.slice(0, MAX_AVOIDED_PLACES).map(toLocation)
            const answer = await engine.route({
                locations,
                exclude_locations: excluded,
                costing: 'auto',
                directions_type: 'none',
            })
            return (answer as { trip: { legs: Leg[] } }).trip.legs
        } catch (error) {
            if (isEngineError(error, 'noRoadNearby') || isEngineError(error, 'noPath')) return null
            throw error
        }
    }

    const isOnMap = async (point: LatLon): Promise<boolean> => {
        const [found] = (await engine.locate({ locations: [point], costing: 'auto' })) as { edges: unknown[] | null }[]
        return (found?.edges?.length ?? 0) > 0
    }

    const reachesMotorway = async (point: LatLon): Promise<boolean> => {
        const motorway = { ...point, search_cutoff: MOTORWAY_SEARCH_M, search_filter: { min_road_class: 'motorway' } }
        return (await findLegs([point, motorway])) !== null
    }

    return {
        route: async (points, avoid) => {
            const legs = await findLegs(points.map(toLocation), avoid)
            if (legs === null) return null
            const traced = legs.map(async (leg) => ({ ...(await traceLeg(engine, leg)), durationS: leg.summary.time }))
            return joinLegs(await Promise.all(traced))
        },
        findFault: async (points) => {
            const locations = points.map(toLocation)
            const offMap = (await Promise.all(locations.map(isOnMap))).indexOf(false)
            if (offMap >= 0) return { pointIndex: offMap, isOffMap: true }

            // Of two points with no way between them, the one on an island is at fault.
            const isolated = (await Promise.all(locations.map(reachesMotorway))).indexOf(false)
            if (isolated >= 0) return { pointIndex: isolated, isOffMap: false }

            const legs = await Promise.all(locations.slice(1).map((_, leg) => findLegs(locations.slice(leg, leg + 2))))
            return { pointIndex: legs.includes(null) ? legs.indexOf(null) + 1 : legs.length, isOffMap: false }
        },
    }
}
