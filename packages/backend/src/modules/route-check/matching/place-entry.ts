import { type FeedEntry, isReportEntry, type PlacedEntry, type Relevance, type Report } from '@motorway-traffic/shared'

import { leastBy } from '../../../common/collections.ts'
import { approachesTo, type RouteNearby } from '../geometry/approaches.ts'
import { NEARBY_M, roadwayAt, type RouteLine, secondsAt } from '../geometry/route-line.ts'

import type { TownFinder } from './by-direction.ts'
import { encountersByEnds, encountersEndToEnd, hasDistinctEnds } from './by-ends.ts'
import { encountersByLine } from './by-line.ts'
import { encountersAtJunction, encountersByPoint } from './by-point.ts'
import { type Encounter, encounterAt } from './encounter.ts'
import type { Neighbour } from './entry-index.ts'
import { shutRampsTaken } from './shut-ramps.ts'
import { encountersWithSite } from './site-side.ts'

const encountersWithoutLine = (nearby: RouteNearby, report: Report, findTown: TownFinder): Encounter[] =>
    hasDistinctEnds(report) ? encountersByEnds(nearby, report) : encountersByPoint(nearby, report, findTown)

const encountersAsFiled = (
    nearby: RouteNearby,
    report: Report,
    { extent, mayRunAlong }: Neighbour,
    findTown: TownFinder
): Encounter[] => {
    if (extent !== null) {
        const found = encountersByLine(nearby, report, extent, mayRunAlong)
        // A motorway that was moved after the map was made is still the same motorway.
        return found.length > 0 || report.onRamp ? found : encountersEndToEnd(nearby, report)
    }
    if (report.onRamp) {
        const along = report.kind !== 'closure' && hasDistinctEnds(report) ? encountersEndToEnd(nearby, report) : []
        return along.some(({ side }) => side === 'ours') ? along : encountersAtJunction(nearby, report)
    }
    return encountersWithoutLine(nearby, report, findTown)
}

/** The operator may file only one direction of a road that is shut in both. */
const encountersWithReport = (
    nearby: RouteNearby,
    report: Report,
    neighbour: Neighbour,
    findTown: TownFinder
): Encounter[] => {
    const asFiled = encountersAsFiled(nearby, report, neighbour, findTown)
    if (!report.inBothDirections || !report.isBlocked || asFiled.length === 0) return asFiled
    const opposite = encountersWithoutLine(nearby, report, findTown).filter(({ side }) => side === 'opposite')
    return [...asFiled, ...opposite.map((encounter): Encounter => ({ ...encounter, side: 'ours' }))]
}

const drivenRoadAt = (line: RouteLine, atM: number, filedRoadId: string): string | null => {
    const { roadIds } = roadwayAt(line, atM)
    return roadIds.includes(filedRoadId) ? filedRoadId : (roadIds[0] ?? null)
}

const placed = (line: RouteLine, entry: FeedEntry, encounter: Encounter, relevance: Relevance): PlacedEntry => ({
    alongM: Math.round(encounter.startM),
    untilM: Math.round(encounter.endM),
    enterS: Math.round(secondsAt(line, encounter.startM)),
    leaveS: Math.round(secondsAt(line, encounter.endM)),
    share: Math.round(encounter.share * 100) / 100,
    drivenRoadId: drivenRoadAt(line, (encounter.startM + encounter.endM) / 2, entry.item.roadId),
    directionUnknown: encounter.side === 'unknown',
    relevance,
    // Last, since V8 is several times slower to add fields after a spread.
    ...entry,
})

/**
 * Once for each time that the route drives the item. An item that is not driven is listed if it starts within
 * 500 m and is filed under a motorway of the route. Times play no part yet, so all that is on our way `affects`.
 */
export const placeEntry = (line: RouteLine, neighbour: Neighbour, findTown: TownFinder): PlacedEntry[] => {
    const { entry, routeBoxes } = neighbour
    const nearby = { line, routeBoxes }
    const encounters = isReportEntry(entry)
        ? encountersWithReport(nearby, entry.item, neighbour, findTown)
        : encountersWithSite(nearby, entry, findTown)
    const driven = encounters.filter(({ side }) => side !== 'opposite')
    if (isReportEntry(entry) && entry.item.shut.length > 0 && !(entry.item.isBlocked && driven.length > 0)) {
        const ramps = shutRampsTaken(line, entry.item, findTown)
        if (ramps.length > 0)
            return ramps.map((ramp) => ({ ...placed(line, entry, ramp, 'affects'), takesShutRamp: true }))
    }
    if (driven.length > 0) return driven.map((encounter) => placed(line, entry, encounter, 'affects'))

    const nearest = line.roads.includes(entry.item.roadId)
        ? leastBy(approachesTo(nearby, entry.item, NEARBY_M), ({ distanceM }) => distanceM)
        : undefined
    if (nearest === undefined) return []
    const alongside = { ...encounterAt(nearest.alongM, 'opposite'), share: 0 }
    return [placed(line, entry, alongside, encounters.length > 0 ? 'other-direction' : 'not-passed')]
}
