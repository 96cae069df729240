import { countWhile } from '../common/count-while.ts'
import type { LatLon } from '../contract/basics.ts'

import { type Path, vertexOf } from './path.ts'
import { distanceBetween, pointBetween } from './plane.ts'

/** A path measured in metres from its start. */
export interface Track extends Path {
    verticesM: Float64Array
    lengthM: number
}

export const measurePath = (path: Path): Track => {
    const verticesM = new Float64Array(path.lats.length)
    let lengthM = 0
    for (let vertex = 1; vertex < verticesM.length; vertex += 1) {
        lengthM += distanceBetween(vertexOf(path, vertex - 1), vertexOf(path, vertex))
        verticesM[vertex] = lengthM
    }
    return { lats: path.lats, lons: path.lons, verticesM, lengthM }
}

/** The interval between rising marks that holds `value`, or else the nearest. Repeated marks make no interval. */
export const intervalAt = (marks: Float64Array, value: number): number => {
    const within = Math.max(Number.MIN_VALUE, Math.min(value, marks[marks.length - 1] ?? 0))
    return countWhile(marks.length - 2, (interval) => (marks[interval + 1] ?? Infinity) < within)
}

/** How far `value` lies between a mark and the next, from 0 to 1. */
export const shareOf = (marks: Float64Array, interval: number, value: number): number => {
    const start = marks[interval] ?? 0
    const end = marks[interval + 1] ?? 0
    return end > start ? Math.min(1, Math.max(0, (value - start) / (end - start))) : 0
}

export const positionAt = (track: Track, atM: number, segment = intervalAt(track.verticesM, atM)): LatLon =>
    pointBetween(vertexOf(track, segment), vertexOf(track, segment + 1), shareOf(track.verticesM, segment, atM))
