import { type Approach, approachesTo, type Vicinity } from '../geometry/approaches.ts'
import { agreement, boundsAround, overlap } from '../geometry/plane.ts'
import { endOf, positionOn, type Segment } from '../geometry/segments.ts'

const MIN_SAMPLES = 8
const FINE_STEP_M = 20
const COARSE_STEP_M = 200
const STEP_GROWTH = 0.3

/** A place on a report's line that the route passes. */
export interface Touch {
    /** From the start of the report's line. */
    atM: number
    approach: Approach
    /** 1 where both run the same way, -1 where they face each other. */
    heading: number
}

// Short at both ends, where a few metres decide whether we turn off before a closure or drive into it.
const stepAt = (atM: number, lengthM: number): number =>
    Math.max(
        Math.min(FINE_STEP_M, lengthM / MIN_SAMPLES),
        Math.min(COARSE_STEP_M, STEP_GROWTH * Math.min(atM, lengthM - atM))
    )

/** Samples a line from its start to its end, but only where the route comes near. */
export const touchesAlong = ({ line, patches }: Vicinity, segments: readonly Segment[], radiusM: number): Touch[] => {
    const lengthM = endOf(segments.at(-1))
    const touches: Touch[] = []
    let atM = 0
    for (const segment of segments) {
        const bounds = boundsAround([segment.from, segment.to], radiusM)
        const near = { line, patches: patches.filter((patch) => overlap(patch, bounds)) }
        while (atM <= endOf(segment)) {
            const approaches = near.patches.length === 0 ? [] : approachesTo(near, positionOn(segment, atM), radiusM)
            for (const approach of approaches)
                touches.push({ atM, approach, heading: agreement(segment.heading, approach.heading) })
            atM = atM === lengthM ? Infinity : Math.min(lengthM, atM + stepAt(atM, lengthM))
        }
    }
    return touches
}
