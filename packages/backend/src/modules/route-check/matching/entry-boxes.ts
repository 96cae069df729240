import {
    agreement,
    distanceBetween,
    type FeedEntry,
    headingOf,
    isReportEntry,
    type LatLon,
    measurePath,
    type Path,
    pathThrough,
    type Track,
} from '@motorway-traffic/shared'

import { type Patch, patchesOf, patchOf, segmentsWithin, widened } from '../geometry/bounds.ts'
import { NEARBY_M } from '../geometry/route-line.ts'

import { REBUILT_M } from './line-touches.ts'

const SEGMENTS_PER_BOX = 4
// A line that we drive is this close to parallel somewhere, even on a loop.
const PARALLEL = Math.cos(Math.PI / 12)

/** An area in which a route could meet the entry. It holds what a search asks of it, as entries lie far apart in memory. */
export interface EntryBox extends Patch {
    entry: FeedEntry
    roadId: string
    /** The report's line, of which the box covers these vertices. */
    extent: Track | null
    /** Whether it matters only to routes on its own motorway. */
    isRoadside: boolean
}

/** A line can be 65 km long, so it is boxed part by part. */
export const boxesOf = (entry: FeedEntry): EntryBox[] => {
    const report = isReportEntry(entry) ? entry.item : null
    const extent = report?.extentKind === 'line' ? measurePath(pathThrough(report.extentCoords)) : null
    const box = (patch: Patch, marginM: number, isRoadside: boolean): EntryBox => {
        const { minX, minY, maxX, maxY } = widened(patch, marginM)
        const { firstVertex, lastVertex } = patch
        return { minX, minY, maxX, maxY, firstVertex, lastVertex, entry, roadId: entry.item.roadId, extent, isRoadside }
    }
    const beside = (point: LatLon): EntryBox => box(patchOf(pathThrough([point])), NEARBY_M, true)
    if (report === null) return [beside(entry.item)]

    const last = report.extentCoords.at(-1) ?? report
    // Between two bare end points, the road may swing wide of the straight line.
    if (extent === null)
        return [box(patchOf(pathThrough([report, last])), NEARBY_M + distanceBetween(report, last) / 2, false)]
    return [
        beside(report),
        beside(last),
        ...patchesOf(extent, SEGMENTS_PER_BOX).map((part) => box(part, REBUILT_M, false)),
    ]
}

const runsAlong = (line: Path, segment: number, route: Path, patch: Patch): boolean =>
    segmentsWithin(route, [patch], widened(patchOf(line, segment, segment + 1), REBUILT_M)).some(
        (driven) => agreement(headingOf(line, segment), headingOf(route, driven)) >= PARALLEL
    )

/** A quick test for items of motorways that the route does not use: they are listed only if it drives them. */
export const mayBeDriven = (box: EntryBox, route: Path, patch: Patch): boolean => {
    if (box.isRoadside || segmentsWithin(route, [patch], box).length === 0) return false
    if (box.extent === null) return true
    for (let segment = box.firstVertex; segment < box.lastVertex; segment += 1) {
        if (runsAlong(box.extent, segment, route, patch)) return true
    }
    return false
}
