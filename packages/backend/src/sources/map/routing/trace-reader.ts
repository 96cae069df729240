import { toRoadId } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'
import { PbfReader } from 'pbf'

import { descend } from './descend.ts'
import type { RouteEdge } from './route.ts'

// Field numbers and enumerations are those of api.proto and trip.proto in Valhalla's package.
const PATH_TO_LEG = [2, 1, 1] // Api.trip, Trip.routes, TripRoute.legs
const PATH_TO_SECONDS = [1, 1] // PathCost.elapsed_cost, Cost.seconds
const LEG = { node: 6, shape: 8 }
const NODE = { edge: 1, cost: 12 }
const EDGE = { name: 1, roadClass: 4, firstVertex: 7, use: 10 }
const NAME_VALUE = 1
const TRUNK_CLASS = 1
const RAMP_USES = [1, 2]

export const TRACED_ATTRIBUTES = [
    'shape',
    'edge.names',
    'edge.road_class',
    'edge.use',
    'edge.begin_shape_index',
    'node.elapsed_time',
]

interface TracedEdge {
    names: string[]
    roadClass: number
    use: number
    firstVertex: number
}

interface TracedNode {
    /** The last node has none. */
    edge: TracedEdge | null
    startS: number
}

interface TracedLeg {
    shape: string
    edges: RouteEdge[]
    durationS: number
}

const readEdgeField = (tag: number, edge: TracedEdge, reader: PbfReader): void => {
    if (tag === EDGE.name) descend(reader, [NAME_VALUE], () => edge.names.push(reader.readString()))
    else if (tag === EDGE.roadClass) edge.roadClass = reader.readVarint()
    else if (tag === EDGE.firstVertex) edge.firstVertex = reader.readVarint()
    else if (tag === EDGE.use) edge.use = reader.readVarint()
}

const readNodeField = (tag: number, node: TracedNode, reader: PbfReader): void => {
    if (tag === NODE.edge)
        node.edge = reader.readMessage(readEdgeField, { names: [], roadClass: 0, use: 0, firstVertex: 0 })
    else if (tag === NODE.cost) descend(reader, PATH_TO_SECONDS, () => (node.startS = reader.readDouble()))
}

const NO_ROADS: readonly string[] = []

// The neighbours write theirs without the space, and Austria's A12 is not ours.
const motorwaysAmong = (names: readonly string[]): string[] =>
    names.flatMap((name) => (name.startsWith('A ') ? (toRoadId(name) ?? []) : []))

// European numbers are on few signs.
const ROAD_NUMBER = /^(?!E ?\d)[A-Z][a-zA-Z]? ?\d/

const roadsNamed = new LRUCache<string, Pick<RouteEdge, 'roadIds' | 'sign'>>({
    max: 5000,
    memoMethod: (joined) => {
        const names = joined === '' ? [] : joined.split(';')
        return { roadIds: motorwaysAmong(names), sign: names.find((name) => ROAD_NUMBER.test(name)) ?? names[0] }
    },
})

const toRouteEdge = ({ names, roadClass, use, firstVertex }: TracedEdge, startS: number): RouteEdge => {
    if (RAMP_USES.includes(use)) return { firstVertex, startS, kind: 'ramp', roadIds: NO_ROADS, sign: undefined }
    const { roadIds, sign } = roadsNamed.memo(names.join(';'))
    // District roads round Augsburg are numbered "A 1" too.
    if (roadClass > TRUNK_CLASS) return { firstVertex, startS, kind: 'other', roadIds: NO_ROADS, sign }
    return { firstVertex, startS, kind: 'motorway', roadIds, sign }
}

const readLegField = (tag: number, leg: TracedLeg, reader: PbfReader): void => {
    if (tag === LEG.shape) leg.shape = reader.readString()
    if (tag !== LEG.node) return
    const { edge, startS } = reader.readMessage<TracedNode>(readNodeField, { edge: null, startS: 0 })
    if (edge === null) leg.durationS = startS
    else leg.edges.push(toRouteEdge(edge, startS))
}

/** Reads a `trace_attributes` answer in protobuf form, which is several times quicker than its JSON. */
export const readTracedLeg = (answer: Uint8Array): TracedLeg => {
    const reader = new PbfReader(answer)
    const leg: TracedLeg = { shape: '', edges: [], durationS: 0 }
    const [trip, ...rest] = PATH_TO_LEG
    reader.readFields((tag) => tag === trip && descend(reader, rest, () => reader.readMessage(readLegField, leg)), null)
    return leg
}
