import type { FeedEntry, Track } from '@motorway-traffic/shared'
import RBush from 'rbush'

import type { FeedChange } from '../../../sources/operator/feed.ts'
import { type Patch, patchesOf } from '../geometry/bounds.ts'
import type { RouteLine } from '../geometry/route-line.ts'

import { boxesOf, type EntryBox, mayBeDriven } from './entry-boxes.ts'

const SEGMENTS_PER_PATCH = 12

/** An entry that may be near a route. */
export interface Neighbour {
    entry: FeedEntry
    /** A report's own line, if it has one. */
    extent: Track | null
    /** The part of the route that it is near. */
    patches: Patch[]
}

export interface EntryIndex {
    apply: (change: FeedChange) => void
    /** Grows with every change. */
    revision: () => number
    near: (line: RouteLine) => Neighbour[]
}

/** The whole network by position, because a report may lie on another road than the one it is filed under. */
export const createEntryIndex = (): EntryIndex => {
    const tree = new RBush<EntryBox>()
    const held = new Map<FeedEntry, EntryBox[]>()
    let revision = 0
    return {
        apply: ({ removed, added }) => {
            for (const entry of removed) {
                for (const box of held.get(entry) ?? []) tree.remove(box)
                held.delete(entry)
            }
            for (const entry of added) held.set(entry, boxesOf(entry))
            tree.load(added.flatMap((entry) => held.get(entry) ?? []))
            revision += 1
        },
        revision: () => revision,
        near: ({ track, roads }) => {
            const found = new Map<FeedEntry, Neighbour>()
            for (const patch of patchesOf(track, SEGMENTS_PER_PATCH)) {
                for (const box of tree.search(patch)) {
                    if (!roads.includes(box.roadId) && !mayBeDriven(box, track, patch)) continue
                    const { entry, extent } = box
                    const known = found.get(entry)
                    if (known === undefined) found.set(entry, { entry, extent, patches: [patch] })
                    else if (known.patches.at(-1) !== patch) known.patches.push(patch)
                }
            }
            return [...found.values()]
        },
    }
}
