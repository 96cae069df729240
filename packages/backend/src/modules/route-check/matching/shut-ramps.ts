import {
    cosineBetween,
    distanceBetween,
    type LatLon,
    positionAt,
    type Report,
    type ShutPart,
    vectorBetween,
} from '@motorway-traffic/shared'

import type { RouteLine, Stretch } from '../geometry/route-line.ts'

import { courseAt, sideByDirection, type TownFinder } from './by-direction.ts'
import { endsOf } from './by-ends.ts'
import type { Encounter, Side } from './encounter.ts'

// A junction's ramps fork and merge this far from the point that the operator measures to.
export const JUNCTION_REACH_M = 1000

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

const sideOf = (line: RouteLine, atM: number, report: Report, findTown: TownFinder): Side => {
    if (report.inBothDirections) return 'ours'
    const [before, last] = report.extentCoords.slice(-2)
    if (before === undefined || last === undefined) return sideByDirection(line, atM, report.direction, findTown)
    return cosineBetween(vectorBetween(before, last), courseAt(line, atM, JUNCTION_REACH_M)) < 0 ? 'opposite' : 'ours'
}

/** Where the text does not place the junction, the warning is the queue before it. */
export const shutJunctionOf = (report: Report): { end: LatLon; otherEnd: LatLon; distanceM: number } => {
    const { first, last } = endsOf(report)
    const { end = 'last', distanceM = 0 } = report.shutJunction ?? {}
    return end === 'first' ? { end: first, otherEnd: last, distanceM } : { end: last, otherEnd: first, distanceM }
}

const isAtShutJunction = (report: Report, position: LatLon): boolean => {
    const { end, otherEnd, distanceM } = shutJunctionOf(report)
    const fromEndM = distanceBetween(end, position)
    const isOnThatSide = fromEndM <= Math.max(JUNCTION_REACH_M, distanceBetween(otherEnd, position))
    return isOnThatSide && Math.abs(fromEndM - distanceM) <= JUNCTION_REACH_M
}

/** The exits, entries and links that the route takes although a warning on the main carriageway says they are shut. */
export const shutRampsTaken = (line: RouteLine, report: Report, findTown: TownFinder): Encounter[] => {
    return rampsOf(line, report.roadId)
        .filter(({ part }) => report.shut.includes(part))
        .filter(({ onMotorwayM }) => isAtShutJunction(report, positionAt(line.track, onMotorwayM)))
        .map(({ startM, endM, onMotorwayM }) => ({
            startM,
            endM,
            side: sideOf(line, onMotorwayM, report, findTown),
            share: 1,
        }))
        .filter(({ side }) => side !== 'opposite')
}
