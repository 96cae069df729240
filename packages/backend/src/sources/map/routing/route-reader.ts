import { PbfReader } from 'pbf'

import { descend } from './descend.ts'
import { type Shape, shapeWithoutAdded } from './shape.ts'

// Field numbers are those of api.proto, directions.proto and common.proto in Valhalla's package.
const DIRECTIONS = 3
const PATH_TO_LEGS = [1, 1] // Directions.routes, DirectionsRoute.legs
const PATH_TO_VERTEX = [90, 5] // Location.correlation, Correlation.leg_shape_index
const LEG = { location: 4, summary: 5, shape: 7 }
const SUMMARY = { time: 2, hasTimeRestrictions: 4, hasFerry: 6 }

export interface FoundLeg {
    shape: Shape
    /** A car's. */
    durationS: number
    hasFerry: boolean
    hasTimedBans: boolean
}

type ReadLeg = Omit<FoundLeg, 'shape'> & { shape: string; pointVertices: number[] }

const readSummaryField = (tag: number, leg: ReadLeg, reader: PbfReader): void => {
    if (tag === SUMMARY.time) leg.durationS = reader.readDouble()
    else if (tag === SUMMARY.hasTimeRestrictions) leg.hasTimedBans = reader.readBoolean()
    else if (tag === SUMMARY.hasFerry) leg.hasFerry = reader.readBoolean()
}

const readLegField = (tag: number, leg: ReadLeg, reader: PbfReader): void => {
    if (tag === LEG.shape) leg.shape = reader.readString()
    else if (tag === LEG.summary) reader.readMessage(readSummaryField, leg)
    else if (tag === LEG.location) descend(reader, PATH_TO_VERTEX, () => leg.pointVertices.push(reader.readVarint()))
}

/** Reads a `route` answer in protobuf form. Its JSON tells of timed bans only together with turn instructions. */
export const readFoundLegs = (answer: Uint8Array): FoundLeg[] => {
    const reader = new PbfReader(answer)
    const legs: FoundLeg[] = []
    const readLeg = (): void => {
        const blank: ReadLeg = { shape: '', pointVertices: [], durationS: 0, hasFerry: false, hasTimedBans: false }
        const { shape, pointVertices, ...summary } = reader.readMessage(readLegField, blank)
        legs.push({ ...summary, shape: shapeWithoutAdded(shape, pointVertices) })
    }
    reader.readFields((tag) => tag === DIRECTIONS && descend(reader, PATH_TO_LEGS, readLeg), null)
    return legs
}
