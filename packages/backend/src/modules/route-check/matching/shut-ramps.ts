import { distanceBetween, positionAt, type Report, type ShutPart } from '@motorway-traffic/shared'

import type { RouteLine, Stretch } from '../geometry/route-line.ts'

import { sideByDirection, type TownFinder } from './by-direction.ts'
import type { Encounter } from './encounter.ts'

// A warning's line is the queue before the place, and stops short of the junction.
const JUNCTION_REACH_M = 1000

interface TakenRamp extends Stretch {
    /** What a warning would call it. */
    part: ShutPart
    /** Just on the motorway's side of the ramp. */
    onMotorwayM: number
}

/** The ramps by which the route leaves or joins this motorway. */
const rampsOf = ({ roadways }: RouteLine, roadId: string): TakenRamp[] =>
    roadways.flatMap((ramp, index): TakenRamp[] => {
        const before = roadways[index - 1]
        if (ramp.kind !== 'ramp' || before?.kind === 'ramp') return []
        const after = roadways.slice(index).find(({ kind }) => kind !== 'ramp')
        const stretch = { startM: ramp.startM, endM: after?.startM ?? roadways.at(-1)?.endM ?? ramp.endM }
        const isLink = before?.kind === 'motorway' && after?.kind === 'motorway'
        if (before?.kind === 'motorway' && before.roadIds.includes(roadId)) {
            return [{ ...stretch, part: isLink ? 'side-road' : 'exit', onMotorwayM: stretch.startM - 1 }]
        }
        const joins = after?.kind === 'motorway' && after.roadIds.includes(roadId)
        return joins ? [{ ...stretch, part: isLink ? 'side-road' : 'entry', onMotorwayM: stretch.endM + 1 }] : []
    })

/** The exits, entries and links that the route takes although a warning on the main carriageway says they are shut. */
export const shutRampsTaken = (
    line: RouteLine,
    report: Report,
    passes: readonly Encounter[],
    findTown: TownFinder
): Encounter[] => {
    const place = report.extentCoords.at(-1) ?? report
    return rampsOf(line, report.roadId).flatMap(({ startM, endM, part, onMotorwayM }) => {
        const isNamed = report.shut.includes(part)
        if (!isNamed || distanceBetween(positionAt(line.track, onMotorwayM), place) > JUNCTION_REACH_M) return []
        const pass = passes.find(
            (met) => met.startM <= endM + JUNCTION_REACH_M && met.endM >= startM - JUNCTION_REACH_M
        )
        const side = pass?.side ?? sideByDirection(line, onMotorwayM, report.direction, findTown)
        return side === 'opposite' && !report.inBothDirections
            ? []
            : [{ startM, endM, side: side === 'unknown' ? side : 'ours', share: 1 }]
    })
}
