import type { LatLon } from '@motorway-traffic/shared'

import type { Route, RouteEdge } from '../../../sources/map/routing/index.ts'

import { type Bounds, boundsAround } from './plane.ts'
import { endOf, pieceAt, positionOn, type Segment, segmentsOf } from './segments.ts'

/** The rule for "on the route" is 500 m; the rest covers rounding in the polyline that clients get. */
export const NEARBY_M = 510

const SEGMENTS_PER_PATCH = 12

export interface Stretch {
    startM: number
    endM: number
}

export interface MeasuredEdge extends Stretch, Pick<RouteEdge, 'kind' | 'roadIds' | 'startS'> {
    endS: number
}

/** A few neighbouring segments, with their bounds. */
export interface Patch extends Bounds {
    segments: Segment[]
}

/** A route measured in metres from its start. */
export interface RouteLine {
    segments: Segment[]
    edges: MeasuredEdge[]
    patches: Patch[]
    lengthM: number
    durationS: number
    /** Every motorway driven, in driving order. */
    roads: string[]
    legStartsM: number[]
}

const patchesOf = (segments: readonly Segment[]): Patch[] =>
    Array.from({ length: Math.ceil(segments.length / SEGMENTS_PER_PATCH) }, (_, index) => {
        const own = segments.slice(index * SEGMENTS_PER_PATCH, (index + 1) * SEGMENTS_PER_PATCH)
        const corners = own.map(({ from }) => from).concat(own.at(-1)?.to ?? [])
        const { minX, minY, maxX, maxY } = boundsAround(corners, 0)
        return { minX, minY, maxX, maxY, segments: own }
    })

/** Reads distances for ascending vertices in one pass over the segments. */
const distancesAt = (segments: readonly Segment[], vertices: readonly number[]): number[] => {
    let next = 0
    return vertices.map((vertex) => {
        while ((segments[next]?.vertex ?? Infinity) < vertex) next += 1
        return endOf(segments[next - 1])
    })
}

export const measureRoute = ({ path, edges, durationS, legStarts }: Route): RouteLine => {
    const segments = segmentsOf(path)
    const lengthM = endOf(segments.at(-1))
    const startsM = distancesAt(
        segments,
        edges.map(({ firstVertex }) => firstVertex)
    )
    return {
        segments,
        edges: edges.map(({ kind, roadIds, startS }, index) => ({
            kind,
            roadIds,
            startM: startsM[index] ?? lengthM,
            endM: startsM[index + 1] ?? lengthM,
            startS,
            endS: edges[index + 1]?.startS ?? durationS,
        })),
        patches: patchesOf(segments),
        lengthM,
        durationS,
        roads: [...new Set(edges.flatMap(({ roadIds }) => roadIds))],
        legStartsM: distancesAt(segments, legStarts),
    }
}

export const positionAt = (line: RouteLine, atM: number): LatLon => positionOn(pieceAt(line.segments, atM), atM)

export const secondsAt = (line: RouteLine, atM: number): number => {
    const { startM, endM, startS, endS } = pieceAt(line.edges, atM)
    return endM > startM ? startS + ((endS - startS) * (atM - startM)) / (endM - startM) : startS
}

/** The unbroken stretches that the route spends on this motorway. */
export const stretchesOn = (line: RouteLine, roadId: string): Stretch[] => {
    const stretches: Stretch[] = []
    for (const { roadIds, startM, endM } of line.edges) {
        if (!roadIds.includes(roadId)) continue
        const last = stretches.at(-1)
        if (last?.endM === startM) last.endM = endM
        else stretches.push({ startM, endM })
    }
    return stretches
}
