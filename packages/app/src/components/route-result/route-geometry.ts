import type { LatLon, RouteResult } from '@motorway-traffic/shared'

import { onceForEach } from '../../lib/once-for-each'
import { DEGREE } from '../map/camera'

/** A route's line with the distance from the start to each vertex. */
export interface MeasuredLine {
    vertices: readonly LatLon[]
    metres: readonly number[]
}

const lengthsUpTo = onceForEach((polyline: readonly LatLon[]) => {
    let total = 0
    return polyline.map(({ lat, lon }, index) => {
        const before = polyline[index - 1] ?? { lat, lon }
        return (total += Math.hypot(lat - before.lat, (lon - before.lon) * Math.cos(lat * DEGREE)))
    })
})

/** Lengths are scaled to the route's own distance, which `alongM` refers to. */
export const measureLine = ({ polyline, distanceM }: Pick<RouteResult, 'polyline' | 'distanceM'>): MeasuredLine => {
    const lengths = lengthsUpTo(polyline)
    const total = lengths.at(-1) ?? 0
    return { vertices: polyline, metres: lengths.map((length) => (total === 0 ? 0 : (length / total) * distanceM)) }
}

const firstVertexAfter = ({ metres }: MeasuredLine, atM: number): number => {
    let [low, high] = [0, metres.length]
    while (low < high) {
        const middle = Math.floor((low + high) / 2)
        if ((metres[middle] ?? 0) > atM) high = middle
        else low = middle + 1
    }
    return low
}

const positionAt = (line: MeasuredLine, atM: number): LatLon[] => {
    const next = firstVertexAfter(line, atM)
    const [from, to] = [line.vertices[next - 1], line.vertices[next]]
    if (from === undefined || to === undefined) return [from ?? to].filter((end) => end !== undefined)
    const [fromM = 0, toM = 0] = line.metres.slice(next - 1, next + 1)
    const share = (atM - fromM) / (toM - fromM)
    return [{ lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share }]
}

export const stretchOf = (line: MeasuredLine, alongM: number, untilM: number): LatLon[] => [
    ...positionAt(line, alongM),
    ...line.vertices.slice(firstVertexAfter(line, alongM), firstVertexAfter(line, untilM)),
    ...positionAt(line, untilM),
]
