import type { RouteEdge } from '../../../sources/map/routing/route.ts'
import type { RouteLine, Stretch } from '../geometry/route-line.ts'

import { overlapM, WHOLE } from './stretches.ts'

export interface SignedStretch extends Stretch {
    /** "A 7", "B 233" or a street's name. */
    sign: string
}

export const signedStretches = (edges: readonly RouteEdge[], { edgesM }: RouteLine): SignedStretch[] => {
    const stretches: SignedStretch[] = []
    edges.forEach(({ sign }, edge) => {
        if (sign === undefined) return
        const [last, startM, endM] = [stretches.at(-1), edgesM[edge] ?? 0, edgesM[edge + 1] ?? 0]
        if (last?.sign === sign && last.endM === startM) last.endM = endM
        else stretches.push({ sign, startM, endM })
    })
    return stretches
}

/** In driving order. */
export const metresBySign = (signs: readonly SignedStretch[], within = WHOLE): Map<string, number> => {
    const metres = new Map<string, number>()
    for (const stretch of signs) {
        const drivenM = overlapM(stretch, within)
        if (drivenM > 0) metres.set(stretch.sign, (metres.get(stretch.sign) ?? 0) + drivenM)
    }
    return metres
}
