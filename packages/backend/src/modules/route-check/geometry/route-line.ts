import { countWhile, intervalAt, measurePath, shareOf, type Track } from '@motorway-traffic/shared'

import type { Route, RouteEdge } from '../../../sources/map/routing/route.ts'

/** The rule for "on the route" is 500 m; the rest covers rounding in the polyline that clients get. */
export const NEARBY_M = 510

export interface Stretch {
    startM: number
    endM: number
}

/** As far as the route stays on one kind of road, with the same motorway numbers. */
export type Roadway = Stretch & Pick<RouteEdge, 'kind' | 'roadIds'>

export interface RouteLine {
    track: Track
    roadways: Roadway[]
    /** Where and when each edge begins, and the last one ends. */
    edgesM: Float64Array
    edgesS: Float64Array
    durationS: number
    /** Every motorway driven, in driving order. */
    roads: string[]
    legStartsM: number[]
}

const continues = (roadway: Roadway, { kind, roadIds }: RouteEdge): boolean =>
    roadway.kind === kind &&
    roadway.roadIds.length === roadIds.length &&
    roadway.roadIds.every((roadId, index) => roadId === roadIds[index])

const roadwaysOf = (edges: readonly RouteEdge[], edgesM: Float64Array): Roadway[] => {
    const roadways: Roadway[] = []
    edges.forEach((edge, index) => {
        const last = roadways.at(-1)
        const endM = edgesM[index + 1] ?? 0
        if (last !== undefined && continues(last, edge)) last.endM = endM
        else roadways.push({ kind: edge.kind, roadIds: edge.roadIds, startM: edgesM[index] ?? 0, endM })
    })
    return roadways
}

export const measureRoute = ({ path, edges, durationS, legStarts }: Route): RouteLine => {
    const track = measurePath(path)
    const distanceTo = (vertex: number): number => track.verticesM[vertex] ?? track.lengthM
    const edgesM = new Float64Array(edges.map(({ firstVertex }) => distanceTo(firstVertex)).concat(track.lengthM))
    const roadways = roadwaysOf(edges, edgesM)
    return {
        track,
        roadways,
        edgesM,
        edgesS: new Float64Array(edges.map(({ startS }) => startS).concat(durationS)),
        durationS,
        roads: [...new Set(roadways.flatMap(({ roadIds }) => roadIds))],
        legStartsM: legStarts.map(distanceTo),
    }
}

/** The last one that begins at or before `atM`, or else the first. */
export const roadwayAt = ({ roadways }: Pick<RouteLine, 'roadways'>, atM: number): Roadway => {
    const begun = countWhile(roadways.length, (index) => (roadways[index]?.startM ?? Infinity) <= atM)
    const roadway = roadways[Math.max(0, begun - 1)]
    if (roadway === undefined) throw new RangeError('A route has at least one edge')
    return roadway
}

export const secondsAt = ({ edgesM, edgesS }: RouteLine, atM: number): number => {
    const edge = intervalAt(edgesM, atM)
    const startS = edgesS[edge] ?? 0
    return startS + ((edgesS[edge + 1] ?? startS) - startS) * shareOf(edgesM, edge, atM)
}

/** The unbroken stretches that the route spends on this motorway. */
export const stretchesOn = ({ roadways }: RouteLine, roadId: string): Stretch[] =>
    joinStretches(roadways.filter(({ roadIds }) => roadIds.includes(roadId)))

/** Makes one of those that follow each other with no gap. */
export const joinStretches = (pieces: readonly Stretch[]): Stretch[] => {
    const stretches: Stretch[] = []
    for (const { startM, endM } of pieces) {
        const last = stretches.at(-1)
        if (last?.endM === startM) last.endM = endM
        else stretches.push({ startM, endM })
    }
    return stretches
}
