import { type FeedEntry, isReportEntry } from '@motorway-traffic/shared'
import RBush from 'rbush'

import { addToGroup } from '../../../common/collections.ts'
import type { FeedChange } from '../../../sources/operator/feed.ts'
import { type Bounds, boundsAround, distanceBetween } from '../geometry/plane.ts'
import { NEARBY_M, type Patch, type RouteLine } from '../geometry/route-line.ts'

interface Indexed extends Bounds {
    entry: FeedEntry
}

export interface EntryIndex {
    apply: (change: FeedChange) => void
    /** Grows with every change. */
    revision: () => number
    /** The entries that may be near the route, each with the part of the route that it is near. */
    near: (line: RouteLine) => Map<FeedEntry, Patch[]>
}

/** All that is near the entry. */
const boundsOf = (entry: FeedEntry): Bounds => {
    if (!isReportEntry(entry)) return boundsAround([entry.item], NEARBY_M)
    const { extentCoords, extentKind } = entry.item
    // Between two bare end points, the road may swing wide of the straight line.
    const swingM = extentKind === 'ends' ? distanceBetween(entry.item, extentCoords.at(-1) ?? entry.item) / 2 : 0
    return boundsAround([entry.item, ...extentCoords], NEARBY_M + swingM)
}

/** The whole network by position, because a report may lie on another road than the one it is filed under. */
export const createEntryIndex = (): EntryIndex => {
    const tree = new RBush<Indexed>()
    const held = new Map<FeedEntry, Indexed>()
    let revision = 0
    return {
        apply: ({ removed, added }) => {
            for (const entry of removed) {
                const indexed = held.get(entry)
                if (indexed !== undefined) tree.remove(indexed)
                held.delete(entry)
            }
            for (const entry of added) {
                const indexed = { ...boundsOf(entry), entry }
                held.set(entry, indexed)
                tree.insert(indexed)
            }
            revision += 1
        },
        revision: () => revision,
        near: ({ patches }) => {
            const found = new Map<FeedEntry, Patch[]>()
            for (const patch of patches) {
                for (const { entry } of tree.search(patch)) addToGroup(found, entry, patch)
            }
            return found
        },
    }
}
