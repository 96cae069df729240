import { distanceBetween, memoByIdentity, type Path, type Track, vertexOf } from '@motorway-traffic/shared'

import type { Stretch } from '../geometry/route-line.ts'

import { lengthM } from './stretches.ts'

/** A stretch of a line that another line does not drive. */
export interface Difference extends Stretch {
    /** What the other line drives in its place. */
    instead: Stretch
}

const STRAIGHT_M = 0.1
// Two ways that share less than this between two differences only cross.
const CROSSING_M = 200

/** Small enough for V8 to need no allocation. The rare clash hides one shared vertex of many. */
const hashOf = ({ lats, lons }: Path, vertex: number): number =>
    ((((lats[vertex] ?? 0) * 1e6) & 0x7fff) << 15) | (((lons[vertex] ?? 0) * 1e6) & 0x7fff)

const compare = (line: Track, other: Track): Difference[] => {
    const otherVertices = new Map<number, number>()
    for (let vertex = 0; vertex < other.lats.length; vertex += 1) otherVertices.set(hashOf(other, vertex), vertex)

    const differences: Difference[] = []
    let [last, otherLast] = [0, 0]
    const meetAt = (vertex: number, otherVertex: number): void => {
        const [startM, endM] = [line.verticesM[last] ?? 0, line.verticesM[vertex] ?? 0]
        const instead = { startM: other.verticesM[otherLast] ?? 0, endM: other.verticesM[otherVertex] ?? 0 }
        // A stop or a traced line can add a vertex to a segment, but leaves it straight.
        const isSame =
            (vertex === last + 1 && otherVertex === otherLast + 1) ||
            (otherVertex > otherLast &&
                Math.max(endM - startM, lengthM(instead)) <
                    distanceBetween(vertexOf(line, last), vertexOf(line, vertex)) + STRAIGHT_M)
        last = vertex
        otherLast = otherVertex
        if (isSame) return
        const before = differences.at(-1)
        if (before === undefined || startM - before.endM > CROSSING_M) differences.push({ startM, endM, instead })
        else [before.endM, before.instead.endM] = [endM, instead.endM]
    }
    const isShared = (vertex: number, otherVertex: number): boolean =>
        line.lats[vertex] === other.lats[otherVertex] && line.lons[vertex] === other.lons[otherVertex]

    for (let vertex = 1; vertex < line.lats.length - 1; vertex += 1) {
        const otherVertex = isShared(vertex, otherLast + 1) ? otherLast + 1 : otherVertices.get(hashOf(line, vertex))
        if (otherVertex !== undefined && isShared(vertex, otherVertex)) meetAt(vertex, otherVertex)
    }
    meetAt(line.lats.length - 1, other.lats.length - 1)
    return differences
}

const compared = memoByIdentity((line: Track) => memoByIdentity((other: Track) => compare(line, other)))

/** Both lines must come from the same map, since they are compared by their vertices. */
export const differencesOf = (line: Track, other: Track): readonly Difference[] =>
    line === other ? [] : compared(line)(other)
