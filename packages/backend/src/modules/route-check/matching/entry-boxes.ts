import {
    cosineBetween,
    type FeedEntry,
    headingOf,
    isReportEntry,
    type LatLon,
    measurePath,
    type Path,
    pathThrough,
    type Track,
    type Vector,
} from '@motorway-traffic/shared'

import { type PathBox, boxesAlong, boxOf, courseIn, segmentsWithin, widened } from '../geometry/bounds.ts'
import { NEARBY_M } from '../geometry/route-line.ts'

import { endsOf } from './by-ends.ts'
import { REBUILT_M } from './shared-points.ts'
import { JUNCTION_REACH_M, shutJunctionOf } from './shut-ramps.ts'

const SEGMENTS_PER_BOX = 4
// A line that we drive is this close to parallel somewhere, even on a loop.
const PARALLEL = Math.cos(Math.PI / 12)

/** An area in which a route could meet the entry. It holds what a search asks of it, as entries lie far apart in memory. */
export interface EntryBox extends PathBox {
    entry: FeedEntry
    roadId: string
    /** The report's line, of which the box covers these vertices. */
    extent: Track | null
    /** Of that part of the line. */
    course: Vector | null
    /** Whether it matters only to routes on its own motorway. */
    isRoadside: boolean
}

/** A line can be 65 km long, so it is boxed part by part. */
export const boxesOf = (entry: FeedEntry): EntryBox[] => {
    const report = isReportEntry(entry) ? entry.item : null
    const extent = report?.extentKind === 'line' ? measurePath(pathThrough(report.extentCoords)) : null
    const box = (part: PathBox, marginM: number, isRoadside: boolean): EntryBox => {
        const { minX, minY, maxX, maxY } = widened(part, marginM)
        const { firstVertex, lastVertex } = part
        const course = extent === null || isRoadside ? null : courseIn(extent, part)
        return {
            minX,
            minY,
            maxX,
            maxY,
            firstVertex,
            lastVertex,
            entry,
            roadId: entry.item.roadId,
            extent,
            course,
            isRoadside,
        }
    }
    const beside = (point: LatLon, marginM = NEARBY_M): EntryBox => box(boxOf(pathThrough([point])), marginM, true)
    if (report === null) return [beside(entry.item)]

    const { last, apartM } = endsOf(report)
    const junction = shutJunctionOf(report)
    const atJunction = report.shut.length === 0 ? [] : [beside(junction.end, junction.distanceM + JUNCTION_REACH_M)]
    // Between two bare end points, the road may swing wide of the straight line.
    if (extent === null) return [box(boxOf(pathThrough([report, last])), NEARBY_M + apartM / 2, false), ...atJunction]
    return [
        beside(report),
        beside(last),
        ...atJunction,
        ...boxesAlong(extent, SEGMENTS_PER_BOX).map((part) => box(part, REBUILT_M, false)),
    ]
}

const runsAlong = (line: Path, segment: number, route: Path, routeBox: PathBox): boolean =>
    segmentsWithin(route, [routeBox], widened(boxOf(line, segment, segment + 1), REBUILT_M)).some(
        (driven) => cosineBetween(headingOf(line, segment), headingOf(route, driven)) >= PARALLEL
    )

/** A quick test for items of motorways that the route does not use: they are listed only if it drives them. */
export const mayBeDriven = (box: EntryBox, route: Path, routeBox: PathBox): boolean => {
    if (box.isRoadside || segmentsWithin(route, [routeBox], box).length === 0) return false
    if (box.extent === null) return true
    for (let segment = box.firstVertex; segment < box.lastVertex; segment += 1) {
        if (runsAlong(box.extent, segment, route, routeBox)) return true
    }
    return false
}
