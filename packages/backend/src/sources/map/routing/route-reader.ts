import { PbfReader } from 'pbf'

import { descend } from './descend.ts'
import { decodeShape, type Shape } from './shape.ts'

// Field numbers are those of api.proto, directions.proto and common.proto in Valhalla's package.
const DIRECTIONS = 3
const PATH_TO_LEGS = [1, 1] // Directions.routes, DirectionsRoute.legs
const LEG = { summary: 5, shape: 7 }
const SUMMARY = { time: 2, hasTimeRestrictions: 4, hasFerry: 6 }

export interface FoundLeg {
    shape: Shape
    /** A car's. */
    durationS: number
    hasFerry: boolean
    hasTimedBans: boolean
}

type ReadLeg = Omit<FoundLeg, 'shape'> & { shape: string }

const readSummaryField = (tag: number, leg: ReadLeg, reader: PbfReader): void => {
    if (tag === SUMMARY.time) leg.durationS = reader.readDouble()
    else if (tag === SUMMARY.hasTimeRestrictions) leg.hasTimedBans = reader.readBoolean()
    else if (tag === SUMMARY.hasFerry) leg.hasFerry = reader.readBoolean()
}

const readLegField = (tag: number, leg: ReadLeg, reader: PbfReader): void => {
    if (tag === LEG.shape) leg.shape = reader.readString()
    else if (tag === LEG.summary) reader.readMessage(readSummaryField, leg)
}

/** Reads a `route` answer in protobuf form. Its JSON tells of timed bans only together with turn instructions. */
export const readFoundLegs = (answer: Uint8Array): FoundLeg[] => {
    const reader = new PbfReader(answer)
    const legs: FoundLeg[] = []
    const readLeg = (): void => {
        const leg = reader.readMessage(readLegField, { shape: '', durationS: 0, hasFerry: false, hasTimedBans: false })
        legs.push({ ...leg, shape: decodeShape(leg.shape) })
    }
    reader.readFields((tag) => tag === DIRECTIONS && descend(reader, PATH_TO_LEGS, readLeg), null)
    return legs
}
