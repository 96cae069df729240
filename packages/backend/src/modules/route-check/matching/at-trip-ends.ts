import { positionAt, type Report, type Track } from '@motorway-traffic/shared'

import { approachesOver, type RouteNearby } from '../geometry/approaches.ts'
import { roadwayAt, type Stretch } from '../geometry/route-line.ts'

import type { Encounter } from './encounter.ts'
import { SAME_ROADWAY_M } from './shared-points.ts'

const STEP_M = 10
// Longer overlaps are found by sampling the report's line, whose steps are up to 200 m.
const REACH_M = 500
const MIN_INSIDE_M = 20

/** How far the trip stays on the line, walking away from one of its ends. */
const metresInside = ({ line }: RouteNearby, report: Report, track: Track, fromM: number, step: number): number => {
    const extent = { track, roadways: [{ kind: 'other' as const, roadIds: [], startM: 0, endM: track.lengthM }] }
    const segments = Array.from({ length: track.lats.length - 1 }, (_, segment) => segment)
    let lastM: number | undefined
    let insideM = 0
    for (let walkedM = 0; walkedM <= Math.min(REACH_M, line.track.lengthM); walkedM += STEP_M) {
        const [on] = approachesOver(extent, segments, positionAt(line.track, fromM + step * walkedM), SAME_ROADWAY_M)
        const advances = lastM === undefined || (on !== undefined && step * (on.alongM - lastM) > STEP_M / 2)
        if (on === undefined || !advances) break
        if (report.subtype === 'ramp' && roadwayAt(line, fromM + step * walkedM).kind !== 'ramp') break
        lastM = on.alongM
        insideM = walkedM
    }
    return insideM
}

/** A trip that starts or ends inside a report drives it, however short the way. */
export const encountersAtTripEnds = (nearby: RouteNearby, report: Report, track: Track): Encounter[] => {
    const { lengthM, lats } = nearby.line.track
    const stretches: Stretch[] = []
    if (nearby.routeBoxes[0]?.firstVertex === 0) {
        stretches.push({ startM: 0, endM: metresInside(nearby, report, track, 0, 1) })
    }
    if (nearby.routeBoxes.at(-1)?.lastVertex === lats.length - 1) {
        stretches.push({ startM: lengthM - metresInside(nearby, report, track, lengthM, -1), endM: lengthM })
    }
    // Ramps fork from each other, so only a trip that never leaves the line is sure to be on this one.
    const minM = report.onRamp ? lengthM - STEP_M : Math.min(MIN_INSIDE_M, lengthM - STEP_M)
    return stretches
        .filter(({ startM, endM }) => endM > startM && endM - startM >= minM)
        .slice(0, 1)
        .map((stretch) => ({ ...stretch, side: 'ours', share: (stretch.endM - stretch.startM) / track.lengthM }))
}
