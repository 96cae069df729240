import {
    cosineBetween,
    distanceBetween,
    headingOf,
    positionAt,
    type Track,
    type Vector,
} from '@motorway-traffic/shared'

import { type Approach, approachesOver, type RouteNearby } from '../geometry/approaches.ts'
import { boxOf, segmentsWithin, widened } from '../geometry/bounds.ts'
import type { RouteLine } from '../geometry/route-line.ts'

/** The operator's lines and the map agree to a few metres, except where a road has been rebuilt. */
export const REBUILT_M = 60
export const SAME_ROADWAY_M = 8

export const SAME_HEADING = Math.cos(Math.PI / 4)
const MIN_SAMPLES = 8
const FINE_STEP_M = 20
const COARSE_STEP_M = 200
const STEP_GROWTH = 0.3
const LEAP_M = 3000
const FINE_END_M = 500

/** Whether the route runs the same way as a line, or faces it. */
export type Travel = 'along' | 'against'

/** A place on a report's line that the route passes. */
export interface SharedPoint {
    /** From the start of the report's line. */
    atM: number
    approach: Approach
}

// Short at both ends, where a few metres decide whether we turn off before a closure or drive into it.
const sampleAfter = (atM: number, lengthM: number): number => {
    if (atM === lengthM) return Infinity
    const stepM = Math.min(COARSE_STEP_M, STEP_GROWTH * Math.min(atM, lengthM - atM))
    return Math.min(lengthM, atM + Math.max(stepM, Math.min(FINE_STEP_M, lengthM / MIN_SAMPLES)))
}

/**
 * How far sampling can skip, since the route is still on the line that much further on. A trip with stops may come
 * back over a part of the line, so it skips nothing.
 */
const leapFrom = (line: RouteLine, track: Track, { atM, approach }: SharedPoint): number => {
    const leapM = Math.min(LEAP_M, track.lengthM - FINE_END_M - atM, line.track.lengthM - FINE_END_M - approach.alongM)
    const isSure = approach.distanceM <= SAME_ROADWAY_M && approach.roadway.kind === 'motorway'
    if (leapM <= COARSE_STEP_M || !isSure || line.legStartsM.length > 1) return 0
    const apartM = distanceBetween(positionAt(track, atM + leapM), positionAt(line.track, approach.alongM + leapM))
    return apartM <= 2 * SAME_ROADWAY_M ? leapM : 0
}

const fits = (heading: Vector, driven: Vector, travel: Travel): boolean =>
    (travel === 'along' ? 1 : -1) * cosineBetween(heading, driven) >= SAME_HEADING

/** Samples a line from its start, wherever the route comes near it, heading this way, until `visit` returns true. */
export const findSharedPoint = (
    { line, routeBoxes }: RouteNearby,
    track: Track,
    travel: Travel,
    visit: (point: SharedPoint) => boolean
): SharedPoint | undefined => {
    const { verticesM, lengthM } = track
    let atM = 0
    for (let segment = 0; segment < verticesM.length - 1; segment += 1) {
        const endM = verticesM[segment + 1] ?? 0
        // No sample falls on this segment, or the line starts with a repeated vertex.
        if (atM > endM || endM === 0) continue
        const near = segmentsWithin(line.track, routeBoxes, widened(boxOf(track, segment, segment + 1), REBUILT_M))
        const heading = headingOf(track, segment)
        const mayShare = near.some((driven) => fits(heading, headingOf(line.track, driven), travel))
        while (atM <= endM) {
            let leapM = 0
            for (const approach of mayShare
                ? approachesOver(line, near, positionAt(track, atM, segment), REBUILT_M)
                : []) {
                if (!fits(heading, approach.heading, travel)) continue
                const point = { atM, approach }
                if (visit(point)) return point
                if (travel === 'along') leapM = leapFrom(line, track, point)
            }
            atM = leapM > 0 ? atM + leapM : sampleAfter(atM, lengthM)
        }
    }
    return undefined
}
