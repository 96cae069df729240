import { costing } from './costing.ts'
import { isEngineError } from './engine-errors.ts'
import type { Engine } from './engine.ts'
import { joinLegs, type RouteLeg } from './route.ts'
import { decodeShape, piecesOf, type Shape } from './shape.ts'
import { readTracedLeg, TRACED_ATTRIBUTES } from './trace-reader.ts'

const MIN_TRACED_M = 10
const MAX_DIFFERENCE_M = 50
// Snapping takes many times as long as walking, and memory for each metre that its thread never gives back.
const MAX_SNAPPED_M = 5000

type Tracer = Pick<Engine, 'traceAttributes'>

/** Null if it fails, takes another way, or stops short, which would hide whatever lies on the rest of the route. */
const traceBy = async (
    method: string,
    engine: Tracer,
    { encoded, path }: Shape,
    topSpeedKmh?: number
): Promise<RouteLeg | null> => {
    try {
        const filters = { action: 'include', attributes: TRACED_ATTRIBUTES }
        const query = {
            encoded_polyline: encoded,
            ...costing(topSpeedKmh),
            shape_match: method,
            format: 'pbf',
            filters,
        }
        const { shape, edges, durationS } = readTracedLeg((await engine.traceAttributes(query)) as Uint8Array)
        if (shape === encoded) return { path, edges, durationS }
        // A trace can differ by a vertex at either end, and its edges count its own vertices.
        const own = decodeShape(shape).path
        const isAlike =
            edges.length > 0 && own.lats.length > 1 && Math.abs(own.lengthM - path.lengthM) <= MAX_DIFFERENCE_M
        return isAlike ? { path: own, edges, durationS } : null
    } catch (error) {
        if (isEngineError(error, 'edgeWalkFailed') || isEngineError(error, 'snapFailed')) return null
        throw error
    }
}

/**
 * A route's manoeuvres leave out motorways and say nothing of ramps; its edges have both. Walking them now and then
 * fails at a leg's start or end. Halving finds that place, so that only a short piece has to be snapped.
 */
export const traceLeg = async (engine: Tracer, shape: Shape, topSpeedKmh?: number): Promise<RouteLeg> => {
    const { path } = shape
    if (path.lengthM < MIN_TRACED_M) {
        return { path, edges: [{ firstVertex: 0, startS: 0, kind: 'other', roadIds: [] }], durationS: 0 }
    }
    const isOneSegment = path.lats.length <= 2
    const traced =
        (await traceBy('edge_walk', engine, shape, topSpeedKmh)) ??
        (path.lengthM <= MAX_SNAPPED_M || isOneSegment ? await traceBy('map_snap', engine, shape, topSpeedKmh) : null)
    if (traced !== null) return traced
    if (isOneSegment) throw new Error('The route could not be traced to its end')
    return joinLegs(await Promise.all(piecesOf(shape, 2).map((half) => traceLeg(engine, half, topSpeedKmh))))
}
