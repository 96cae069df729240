import { type FeedEntry, isReportEntry, type LatLon } from '@motorway-traffic/shared'

import type { Path } from '../../../sources/map/routing/index.ts'
import { type Bounds, type Patch, patchesOf, patchOf, segmentsWithin, widened } from '../geometry/bounds.ts'
import { agreement, distanceBetween } from '../geometry/plane.ts'
import { NEARBY_M } from '../geometry/route-line.ts'
import { headingOf, pathThrough } from '../geometry/track.ts'

import { REBUILT_M } from './line-touches.ts'

const SEGMENTS_PER_BOX = 4
// A line that we drive is this close to parallel somewhere, even on a loop.
const PARALLEL = Math.cos(Math.PI / 12)

/** An area in which a route could meet the entry. */
export interface EntryBox extends Bounds {
    entry: FeedEntry
    roadId: string
    /** The part of a report's line that the box is drawn round, if any. */
    line: Path | null
    firstVertex: number
    lastVertex: number
}

/** A line can be 65 km long, so it is boxed part by part. */
export const boxesOf = (entry: FeedEntry): EntryBox[] => {
    const box = (patch: Patch, marginM: number, line: Path | null = null): EntryBox => {
        const { minX, minY, maxX, maxY } = widened(patch, marginM)
        const { firstVertex, lastVertex } = patch
        return { minX, minY, maxX, maxY, entry, roadId: entry.item.roadId, line, firstVertex, lastVertex }
    }
    const around = (corners: readonly LatLon[], marginM: number): EntryBox =>
        box(patchOf(pathThrough(corners)), marginM)
    if (!isReportEntry(entry)) return [around([entry.item], NEARBY_M)]

    const { extentCoords, extentKind } = entry.item
    const last = extentCoords.at(-1) ?? entry.item
    // Between two bare end points, the road may swing wide of the straight line.
    if (extentKind !== 'line') return [around([entry.item, last], NEARBY_M + distanceBetween(entry.item, last) / 2)]

    const line = pathThrough(extentCoords)
    const parts = patchesOf(line, SEGMENTS_PER_BOX).map((part) => box(part, REBUILT_M, line))
    return [around([entry.item], NEARBY_M), around([last], NEARBY_M), ...parts]
}

const runsAlong = (line: Path, segment: number, route: Path, patch: Patch): boolean =>
    segmentsWithin(route, [patch], widened(patchOf(line, segment, segment + 1), REBUILT_M)).some(
        (driven) => agreement(headingOf(line, segment), headingOf(route, driven)) >= PARALLEL
    )

/** A quick test for items of motorways that the route does not use: they are listed only if it drives them. */
export const mayBeDriven = ({ entry, line, firstVertex, lastVertex }: EntryBox, route: Path, patch: Patch): boolean => {
    if (line === null) return isReportEntry(entry) && entry.item.extentKind !== 'line'
    for (let segment = firstVertex; segment < lastVertex; segment += 1) {
        if (runsAlong(line, segment, route, patch)) return true
    }
    return false
}
