import {
    type FeedEntry,
    isReportEntry,
    type PlacedEntry,
    type Relevance,
    type Report,
    type Track,
} from '@motorway-traffic/shared'

import { leastBy } from '../../../common/collections.ts'
import { approachesTo, type Vicinity } from '../geometry/approaches.ts'
import { NEARBY_M, roadwayAt, type RouteLine, secondsAt } from '../geometry/route-line.ts'

import type { TownFinder } from './by-direction.ts'
import { encountersByEnds, encountersEndToEnd, hasDistinctEnds } from './by-ends.ts'
import { encountersByLine } from './by-line.ts'
import { encountersAtJunction, encountersByPoint, encountersWithSite } from './by-point.ts'
import { type Encounter, encounterAt } from './encounter.ts'
import type { Neighbour } from './entry-index.ts'

const encountersWithReport = (
    vicinity: Vicinity,
    report: Report,
    extent: Track | null,
    findTown: TownFinder
): Encounter[] => {
    if (extent !== null) {
        const found = encountersByLine(vicinity, report, extent)
        // A motorway that was moved after the map was made is still the same motorway.
        return found.length > 0 || report.onRamp ? found : encountersEndToEnd(vicinity, report)
    }
    if (report.onRamp) return encountersAtJunction(vicinity, report)
    return hasDistinctEnds(report) ? encountersByEnds(vicinity, report) : encountersByPoint(vicinity, report, findTown)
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
export const placeEntry = (
    line: RouteLine,
    { entry, extent, patches }: Neighbour,
    findTown: TownFinder
): PlacedEntry[] => {
    const vicinity = { line, patches }
    const encounters = isReportEntry(entry)
        ? encountersWithReport(vicinity, entry.item, extent, findTown)
        : encountersWithSite(vicinity, entry.item, findTown)
    const driven = encounters.filter(({ side }) => side !== 'opposite')
    if (driven.length > 0) return driven.map((encounter) => placed(line, entry, encounter, 'affects'))

    const nearest = line.roads.includes(entry.item.roadId)
        ? leastBy(approachesTo(vicinity, entry.item, NEARBY_M), ({ distanceM }) => distanceM)
        : undefined
    if (nearest === undefined) return []
    const alongside = { ...encounterAt(nearest.alongM, 'opposite'), share: 0 }
    return [placed(line, entry, alongside, encounters.length > 0 ? 'other-direction' : 'not-passed')]
}
