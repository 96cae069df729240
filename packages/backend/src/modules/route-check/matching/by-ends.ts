import { distanceBetween, type LatLon, positionAt, type Report } from '@motorway-traffic/shared'

import { type Approach, approachesAbreast, approachesTo, type RouteNearby } from '../geometry/approaches.ts'
import { type RouteLine, type Stretch, stretchesOn } from '../geometry/route-line.ts'

import type { Encounter } from './encounter.ts'

const ON_MOTORWAY_M = 60
// The road between the two ends, against the straight line.
const MIN_WINDING = 0.8
const MAX_WINDING = 1.6
const MIN_SHARED_M = 300
const MIN_APART_M = 100

interface Ends {
    first: LatLon
    last: LatLon
    apartM: number
}

export const endsOf = (report: Report): Ends => {
    const [first, last] = [report.extentCoords[0] ?? report, report.extentCoords.at(-1) ?? report]
    return { first, last, apartM: distanceBetween(first, last) }
}

/** Passes that go from one end to the other, where `approaches` says what counts as passing a point. */
const endToEnd = (ends: Ends, approaches: (end: LatLon) => Approach[]): Encounter[] => {
    const passings = [
        ...approaches(ends.first).map(({ alongM }) => ({ atM: alongM, isFirst: true })),
        ...approaches(ends.last).map(({ alongM }) => ({ atM: alongM, isFirst: false })),
    ].sort((one, other) => one.atM - other.atM)

    return passings.flatMap(({ atM: startM, isFirst }, index): Encounter[] => {
        const next = passings[index + 1]
        if (next === undefined || next.isFirst === isFirst) return []
        const winding = (next.atM - startM) / ends.apartM
        if (!(winding >= MIN_WINDING && winding <= MAX_WINDING)) return []
        return [{ startM, endM: next.atM, side: isFirst ? 'ours' : 'opposite', share: 1 }]
    })
}

/** The route joins or leaves the report's motorway somewhere between the two ends. */
const partOn = (line: RouteLine, stretch: Stretch, ends: Ends, passings: readonly number[]): Encounter[] => {
    const distancesAt = (atM: number): [fromFirstM: number, toLastM: number] => {
        const position = positionAt(line.track, atM)
        return [distanceBetween(ends.first, position), distanceBetween(position, ends.last)]
    }
    const liesBetween = (atM: number): boolean => {
        const [fromFirstM, toLastM] = distancesAt(atM)
        return Math.max(fromFirstM, toLastM) < ends.apartM && fromFirstM + toLastM <= MAX_WINDING * ends.apartM
    }
    const isOnStretch = (atM: number): boolean => atM >= stretch.startM && atM <= stretch.endM
    const marks = [...passings.filter(isOnStretch), ...[stretch.startM, stretch.endM].filter(liesBetween)]
    const [startM, endM] = [Math.min(...marks), Math.max(...marks)]
    if (endM - startM < Math.min(MIN_SHARED_M, ends.apartM / 2, line.track.lengthM / 2)) return []

    const [[entryFromFirstM, entryToLastM], [exitFromFirstM, exitToLastM]] = [distancesAt(startM), distancesAt(endM)]
    const isOurs = exitFromFirstM - exitToLastM > entryFromFirstM - entryToLastM
    const missedM = isOurs ? entryFromFirstM + exitToLastM : entryToLastM + exitFromFirstM
    return [{ startM, endM, side: isOurs ? 'ours' : 'opposite', share: (endM - startM) / (endM - startM + missedM) }]
}

/** Passes on the report's own motorway that have both of its ends beside them, even at some distance. */
export const encountersEndToEnd = (nearby: RouteNearby, report: Report): Encounter[] =>
    endToEnd(endsOf(report), (end) => approachesAbreast(nearby, end, report.roadId))

/** Whether the two ends are far enough apart for their order to give a direction. */
export const hasDistinctEnds = (report: Report): boolean => endsOf(report).apartM >= MIN_APART_M

/** Matches a report that has only its first and last point. */
export const encountersByEnds = (nearby: RouteNearby, report: Report): Encounter[] => {
    const ends = endsOf(report)
    const whole = endToEnd(ends, (end) => approachesTo(nearby, end, ON_MOTORWAY_M, ({ kind }) => kind === 'motorway'))
    const isTaken = (stretch: Stretch): boolean =>
        whole.some(({ startM, endM }) => startM < stretch.endM && endM > stretch.startM)
    const passings = [ends.first, ends.last]
        .flatMap((end) => approachesAbreast(nearby, end, report.roadId))
        .map(({ alongM }) => alongM)
    const parts = stretchesOn(nearby.line, report.roadId)
        .filter((stretch) => !isTaken(stretch))
        .flatMap((stretch) => partOn(nearby.line, stretch, ends, passings))
    return [...whole, ...parts]
}
