import type { LatLon } from '@motorway-traffic/shared'

import { countWhile } from '../../../common/count-while.ts'

import { lengthOf, pointBetween, type Vector, vectorBetween } from './plane.ts'

export interface Segment {
    from: LatLon
    to: LatLon
    /** The index of `from` in the line. */
    vertex: number
    heading: Vector
    startM: number
    lengthM: number
}

/** Repeated vertices make no segment, so every one has a length and a heading. */
export const segmentsOf = (line: readonly LatLon[]): Segment[] => {
    const segments: Segment[] = []
    let startM = 0
    line.forEach((to, index) => {
        const from = line[index - 1] ?? to
        const heading = vectorBetween(from, to)
        const lengthM = lengthOf(heading)
        if (lengthM > 0) segments.push({ from, to, vertex: index - 1, heading, startM, lengthM })
        startM += lengthM
    })
    return segments
}

export const endOf = (segment: Segment | undefined): number =>
    segment === undefined ? 0 : segment.startM + segment.lengthM

export const positionOn = ({ from, to, startM, lengthM }: Segment, atM: number): LatLon =>
    pointBetween(from, to, Math.min(1, Math.max(0, (atM - startM) / lengthM)))

/** The last of the pieces that begins at or before `atM`, or else the first. */
export const pieceAt = <Piece extends { startM: number }>(pieces: readonly Piece[], atM: number): Piece => {
    const begun = countWhile(pieces.length, (index) => (pieces[index]?.startM ?? Infinity) <= atM)
    const piece = pieces[Math.max(0, begun - 1)]
    if (piece === undefined) throw new RangeError('A line with no length has no pieces')
    return piece
}
