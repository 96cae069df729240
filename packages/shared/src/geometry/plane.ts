import type { LatLon } from '../contract/basics.ts'

/** Metres east and north. Over a few kilometres the earth is flat enough. */
export interface Vector {
    x: number
    y: number
}

export const METRES_PER_DEGREE = 111_250

export const metresPerDegreeEast = (lat: number): number => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)

export const vectorBetween = (from: LatLon, to: LatLon): Vector => ({
    x: (to.lon - from.lon) * metresPerDegreeEast((from.lat + to.lat) / 2),
    y: (to.lat - from.lat) * METRES_PER_DEGREE,
})

export const lengthOf = ({ x, y }: Vector): number => Math.sqrt(x * x + y * y)

export const distanceBetween = (from: LatLon, to: LatLon): number => lengthOf(vectorBetween(from, to))

/** The cosine of the angle: 1 for the same direction, -1 for the opposite, NaN when either has no length. */
export const cosineBetween = (first: Vector, second: Vector): number =>
    (first.x * second.x + first.y * second.y) / (lengthOf(first) * lengthOf(second))

export const pointBetween = (from: LatLon, to: LatLon, share: number): LatLon => ({
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
})
