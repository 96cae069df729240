import type { LatLon, Report } from '@motorway-traffic/shared'

import { approachesTo, type Vicinity } from '../geometry/approaches.ts'
import { distanceBetween } from '../geometry/plane.ts'
import { positionAt, type RouteLine, type Stretch, stretchesOn } from '../geometry/route-line.ts'

import type { Encounter } from './encounter.ts'

const ON_MOTORWAY_M = 60
// How much longer than the straight line the road between the two ends may be.
const MAX_WINDING = 1.6
const MIN_SHARED_M = 300

interface Ends {
    first: LatLon
    last: LatLon
    apartM: number
}

const endsOf = ({ extentCoords }: Report): Ends | null => {
    const [first, last] = [extentCoords[0], extentCoords.at(-1)]
    return first === undefined || last === undefined ? null : { first, last, apartM: distanceBetween(first, last) }
}

const passingsOf = (vicinity: Vicinity, point: LatLon, radiusM: number, roadId?: string): number[] =>
    approachesTo(vicinity, point, radiusM, ({ kind, roadIds }) =>
        roadId === undefined ? kind === 'motorway' : roadIds.includes(roadId)
    ).map(({ alongM }) => alongM)

/** Passes that go from one end to the other. With `roadId`, only those on that motorway. */
export const encountersEndToEnd = (
    vicinity: Vicinity,
    report: Report,
    radiusM: number,
    roadId?: string
): Encounter[] => {
    const ends = endsOf(report)
    if (ends === null) return []
    const passings = [
        ...passingsOf(vicinity, ends.first, radiusM, roadId).map((atM) => ({ atM, isFirst: true })),
        ...passingsOf(vicinity, ends.last, radiusM, roadId).map((atM) => ({ atM, isFirst: false })),
    ].sort((one, other) => one.atM - other.atM)

    return passings.flatMap(({ atM: startM, isFirst }, index): Encounter[] => {
        const next = passings[index + 1]
        if (next === undefined || next.isFirst === isFirst) return []
        const winding = (next.atM - startM) / ends.apartM
        if (!(winding >= 0.8 && winding <= MAX_WINDING)) return []
        return [{ startM, endM: next.atM, side: isFirst ? 'ours' : 'opposite', share: 1 }]
    })
}

/** The route joins or leaves the report's motorway somewhere between the two ends. */
const partOn = (line: RouteLine, stretch: Stretch, ends: Ends, passings: readonly number[]): Encounter[] => {
    const distancesAt = (atM: number): [fromFirstM: number, toLastM: number] => {
        const position = positionAt(line, atM)
        return [distanceBetween(ends.first, position), distanceBetween(position, ends.last)]
    }
    const liesBetween = (atM: number): boolean => {
        const [fromFirstM, toLastM] = distancesAt(atM)
        return Math.max(fromFirstM, toLastM) < ends.apartM && fromFirstM + toLastM <= MAX_WINDING * ends.apartM
    }
    const marks = [
        ...passings.filter((atM) => atM >= stretch.startM && atM <= stretch.endM),
        ...[stretch.startM, stretch.endM].filter(liesBetween),
    ]
    const [startM, endM] = [Math.min(...marks), Math.max(...marks)]
    if (endM - startM < Math.min(MIN_SHARED_M, ends.apartM / 2)) return []

    const [[entryFromFirstM, entryToLastM], [exitFromFirstM, exitToLastM]] = [distancesAt(startM), distancesAt(endM)]
    const isOurs = exitFromFirstM - exitToLastM > entryFromFirstM - entryToLastM
    const missedM = isOurs ? entryFromFirstM + exitToLastM : entryToLastM + exitFromFirstM
    return [{ startM, endM, side: isOurs ? 'ours' : 'opposite', share: (endM - startM) / (endM - startM + missedM) }]
}

/** Matches a report that has only its first and last point. Their order gives its direction. */
export const encountersByEnds = (vicinity: Vicinity, report: Report): Encounter[] => {
    const ends = endsOf(report)
    if (ends === null) return []
    const whole = encountersEndToEnd(vicinity, report, ON_MOTORWAY_M)
    const isTaken = (stretch: Stretch): boolean =>
        whole.some(({ startM, endM }) => startM < stretch.endM && endM > stretch.startM)
    const passings = [ends.first, ends.last].flatMap((end) => passingsOf(vicinity, end, ON_MOTORWAY_M, report.roadId))
    const parts = stretchesOn(vicinity.line, report.roadId)
        .filter((stretch) => !isTaken(stretch))
        .flatMap((stretch) => partOn(vicinity.line, stretch, ends, passings))
    return [...whole, ...parts]
}
