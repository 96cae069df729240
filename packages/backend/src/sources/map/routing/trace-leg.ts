import type { Path } from '@motorway-traffic/shared'
import type { Actor } from '@valhallajs/valhallajs'

import { isEngineError } from './engine-errors.ts'
import type { Leg } from './find-legs.ts'
import type { RouteLeg } from './route.ts'
import { readTracedLeg, TRACED_ATTRIBUTES, type TracedLeg } from './trace-reader.ts'

// Walking the edges is quick, but now and then fails or stops short where a leg begins or ends. Snapping is slow.
const METHODS = ['edge_walk', 'map_snap']
const MIN_TRACED_KM = 0.01
const MAX_MISSING_KM = 0.05
const MAX_MISSING_SHARE = 0.01

const trace = async (engine: Actor, shape: string, method: string): Promise<TracedLeg | null> => {
    try {
        const filters = { action: 'include', attributes: TRACED_ATTRIBUTES }
        const query = { encoded_polyline: shape, costing: 'auto', shape_match: method, format: 'pbf', filters }
        return readTracedLeg((await engine.traceAttributes(query)) as Uint8Array)
    } catch (error) {
        if (isEngineError(error, 'edgeWalkFailed')) return null
        throw error
    }
}

/** A route's manoeuvres leave out motorways and say nothing of ramps; its edges have both. */
export const traceLeg = async (
    engine: Actor,
    { shape, summary }: Leg,
    decode: (shape: string) => Path
): Promise<RouteLeg> => {
    const { length: lengthKm, time: durationS } = summary
    if (lengthKm < MIN_TRACED_KM) {
        return { path: decode(shape), edges: [{ firstVertex: 0, startS: 0, kind: 'other', roadIds: [] }], durationS }
    }
    for (const method of METHODS) {
        const traced = await trace(engine, shape, method)
        if (traced === null || lengthKm - traced.lengthKm > MAX_MISSING_KM + MAX_MISSING_SHARE * lengthKm) continue
        // A trace can differ from its leg by a vertex at either end, and its edges count its own vertices.
        return { path: decode(traced.shape), edges: traced.edges, durationS }
    }
    // A trace that breaks off would hide whatever lies on the rest of the route.
    throw new Error('The route could not be traced to its end')
}
