import type { LatLon } from '@motorway-traffic/shared'

import { memoByIdentity } from '../../../common/memo-by-identity.ts'
import type { Vector } from '../geometry/plane.ts'
import { endOf, pieceAt, positionOn, segmentsOf } from '../geometry/segments.ts'

interface Sample extends LatLon {
    /** From the start of the report's line. */
    atM: number
    heading: Vector
}

const MIN_SAMPLES = 8
const FINE_STEP_M = 20
const COARSE_STEP_M = 200
const STEP_GROWTH = 0.3

const sampleLine = (line: readonly LatLon[]): Sample[] => {
    const segments = segmentsOf(line)
    const lengthM = endOf(segments.at(-1))
    if (lengthM === 0) return []

    // Dense at both ends, where a few metres decide whether we turn off before a closure or drive into it.
    const fineM = Math.min(FINE_STEP_M, lengthM / MIN_SAMPLES)
    const distances: number[] = []
    for (let atM = 0; atM < lengthM;) {
        distances.push(atM)
        atM += Math.max(fineM, Math.min(COARSE_STEP_M, STEP_GROWTH * Math.min(atM, lengthM - atM)))
    }
    return [...distances, lengthM].map((atM) => {
        const segment = pieceAt(segments, atM)
        const { lat, lon } = positionOn(segment, atM)
        return { lat, lon, atM, heading: segment.heading }
    })
}

export const samplesOf = memoByIdentity(sampleLine)
