import { agreement, headingOf, positionAt, type Track, type Vector } from '@motorway-traffic/shared'

import { type Approach, approachesOver, type Vicinity } from '../geometry/approaches.ts'
import { patchOf, segmentsWithin, widened } from '../geometry/bounds.ts'

/** The operator's lines and the map agree to a few metres, except where a road has been rebuilt. */
export const REBUILT_M = 60

const SAME_HEADING = Math.cos(Math.PI / 4)
const MIN_SAMPLES = 8
const FINE_STEP_M = 20
const COARSE_STEP_M = 200
const STEP_GROWTH = 0.3

/** 1 where the route runs the same way as the line, -1 where they face each other. */
export type Sense = 1 | -1

/** A place on a report's line that the route passes. */
export interface Touch {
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

const fits = (heading: Vector, driven: Vector, sense: Sense): boolean =>
    sense * agreement(heading, driven) >= SAME_HEADING

/** Samples a line from its start, wherever the route comes near in this sense, until `visit` returns true. */
export const findTouch = (
    { line, patches }: Vicinity,
    track: Track,
    sense: Sense,
    visit: (touch: Touch) => boolean
): Touch | undefined => {
    const { verticesM, lengthM } = track
    let atM = 0
    for (let segment = 0; segment < verticesM.length - 1; segment += 1) {
        const endM = verticesM[segment + 1] ?? 0
        // No sample falls on this segment, or the line starts with a repeated vertex.
        if (atM > endM || endM === 0) continue
        const near = segmentsWithin(line.track, patches, widened(patchOf(track, segment, segment + 1), REBUILT_M))
        const heading = headingOf(track, segment)
        const mayTouch = near.some((driven) => fits(heading, headingOf(line.track, driven), sense))
        for (; atM <= endM; atM = sampleAfter(atM, lengthM)) {
            if (!mayTouch) continue
            for (const approach of approachesOver(line, near, positionAt(track, atM, segment), REBUILT_M)) {
                const touch = { atM, approach }
                if (fits(heading, approach.heading, sense) && visit(touch)) return touch
            }
        }
    }
    return undefined
}
