import { type FeedEntry, isReportEntry, type LatLon } from '@motorway-traffic/shared'

import { agreement, type Bounds, boundsAround, distanceBetween, vectorBetween } from '../geometry/plane.ts'
import { NEARBY_M, type Patch } from '../geometry/route-line.ts'
import type { Segment } from '../geometry/segments.ts'

import { REBUILT_M } from './by-line.ts'

const SEGMENTS_PER_BOX = 4
// A line that we drive is this close to parallel somewhere, even on a loop.
const PARALLEL = Math.cos(Math.PI / 12)

/** An area in which a route could meet the entry. */
export interface EntryBox extends Bounds {
    entry: FeedEntry
    roadId: string
    /** The part of a report's line that the box is drawn round, if any. */
    part: readonly LatLon[]
}

/** A line can be 65 km long, so it is boxed part by part. */
export const boxesOf = (entry: FeedEntry): EntryBox[] => {
    const box = (corners: readonly LatLon[], marginM: number, part: readonly LatLon[] = []): EntryBox => {
        const { minX, minY, maxX, maxY } = boundsAround(corners, marginM)
        return { minX, minY, maxX, maxY, entry, roadId: entry.item.roadId, part }
    }
    if (!isReportEntry(entry)) return [box([entry.item], NEARBY_M)]

    const { extentCoords, extentKind } = entry.item
    const last = extentCoords.at(-1) ?? entry.item
    // Between two bare end points, the road may swing wide of the straight line.
    if (extentKind !== 'line') return [box([entry.item, last], NEARBY_M + distanceBetween(entry.item, last) / 2)]

    const parts = Array.from({ length: Math.ceil((extentCoords.length - 1) / SEGMENTS_PER_BOX) }, (_, index) =>
        extentCoords.slice(index * SEGMENTS_PER_BOX, (index + 1) * SEGMENTS_PER_BOX + 1)
    )
    return [box([entry.item], NEARBY_M), box([last], NEARBY_M), ...parts.map((part) => box(part, REBUILT_M, part))]
}

const overlapsSegment = ({ minX, minY, maxX, maxY }: Bounds, { from, to }: Segment): boolean =>
    Math.min(from.lat, to.lat) <= maxY &&
    Math.max(from.lat, to.lat) >= minY &&
    Math.min(from.lon, to.lon) <= maxX &&
    Math.max(from.lon, to.lon) >= minX

const runsAlong = (from: LatLon, to: LatLon, { segments }: Patch): boolean => {
    const heading = vectorBetween(from, to)
    const bounds = boundsAround([from, to], REBUILT_M)
    return segments.some((driven) => overlapsSegment(bounds, driven) && agreement(heading, driven.heading) >= PARALLEL)
}

/** A quick test for items of motorways that the route does not use: they are listed only if it drives them. */
export const mayBeDriven = ({ entry, part }: EntryBox, patch: Patch): boolean => {
    if (!isReportEntry(entry)) return false
    return (
        entry.item.extentKind !== 'line' ||
        part.some((to, index) => index > 0 && runsAlong(part[index - 1] ?? to, to, patch))
    )
}
