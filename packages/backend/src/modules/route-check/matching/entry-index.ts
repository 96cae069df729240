import type { FeedEntry, Track, Vector } from '@motorway-traffic/shared'
import RBush from 'rbush'

import type { FeedChange } from '../../../sources/operator/feed.ts'
import { type PathBox, boxesAlong, courseIn } from '../geometry/bounds.ts'
import type { RouteLine } from '../geometry/route-line.ts'

import { boxesOf, type EntryBox, mayBeDriven } from './entry-boxes.ts'

const SEGMENTS_PER_ROUTE_BOX = 12
const FACING_COSINE = -0.5

/** An entry that may be near a route. */
export interface Neighbour {
    entry: FeedEntry
    /** A report's own line, if it has one. */
    extent: Track | null
    /** The part of the route that it is near. */
    routeBoxes: PathBox[]
    /** False when the route cannot be driving the line, as it faces it wherever it is close. */
    mayRunAlong: boolean
}

export interface EntryIndex {
    apply: (change: FeedChange) => void
    /** Grows with every change. */
    revision: () => number
    near: (line: RouteLine) => Neighbour[]
}

const faceEachOther = (first: Vector | null, second: Vector | null): boolean =>
    first !== null && second !== null && first.x * second.x + first.y * second.y < FACING_COSINE

/** The whole network by position, because a report may lie on another road than the one it is filed under. */
export const createEntryIndex = (named = (entry: FeedEntry): FeedEntry => entry): EntryIndex => {
    const tree = new RBush<EntryBox>()
    const held = new Map<FeedEntry, EntryBox[]>()
    let revision = 0
    return {
        apply: ({ removed, added }) => {
            for (const entry of removed) {
                for (const box of held.get(entry) ?? []) tree.remove(box)
                held.delete(entry)
            }
            for (const entry of added) held.set(entry, boxesOf(named(entry)))
            tree.load(added.flatMap((entry) => held.get(entry) ?? []))
            revision += 1
        },
        revision: () => revision,
        near: ({ track, roads }) => {
            const found = new Map<FeedEntry, Neighbour>()
            for (const routeBox of boxesAlong(track, SEGMENTS_PER_ROUTE_BOX)) {
                const course = courseIn(track, routeBox)
                for (const box of tree.search(routeBox)) {
                    if (!roads.includes(box.roadId) && !mayBeDriven(box, track, routeBox)) continue
                    const { entry, extent } = box
                    const mayRunAlong = !box.isRoadside && !faceEachOther(course, box.course)
                    const known = found.get(entry)
                    if (known === undefined) {
                        found.set(entry, { entry, extent, routeBoxes: [routeBox], mayRunAlong })
                        continue
                    }
                    if (known.routeBoxes.at(-1) !== routeBox) known.routeBoxes.push(routeBox)
                    known.mayRunAlong ||= mayRunAlong
                }
            }
            return [...found.values()]
        },
    }
}
