import type { RouteCheckAnswer } from '../contract/route-check.ts'
import type { SectionStates } from '../contract/sections.ts'
import type { Vehicle } from '../contract/vehicle.ts'

/** All that the rules need to know of a trip besides what lies on its route. */
export interface TripContext {
    roads: readonly string[]
    uncoveredRoads: readonly string[]
    /** Driving time on free roads, at the vehicle's pace. */
    durationS: number
    /** With none, limits are only named. */
    vehicle?: Vehicle | null
    sections: SectionStates
    departMs: number
    nowMs: number
}

/** A departure that has passed becomes now. */
export const contextOf = (answer: RouteCheckAnswer, nowMs: number, departMs: number): TripContext => ({
    roads: answer.route.roads,
    uncoveredRoads: answer.uncoveredRoads,
    durationS: answer.route.durationS,
    vehicle: answer.vehicle,
    sections: answer.sections,
    departMs: Math.max(departMs, nowMs),
    nowMs,
})
