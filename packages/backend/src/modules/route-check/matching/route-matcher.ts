import { type FeedEntry, isOnOurWay, type PlacedEntry } from '@motorway-traffic/shared'

import type { RouteLine } from '../geometry/route-line.ts'

import type { TownFinder } from './by-direction.ts'
import type { EntryIndex } from './entry-index.ts'
import { placeEntry } from './place-entry.ts'

const compareText = (first: string, second: string): number => Number(first > second) - Number(first < second)

const inDrivingOrder = (first: PlacedEntry, second: PlacedEntry): number =>
    first.alongM === second.alongM ? compareText(first.item.id, second.item.id) : first.alongM - second.alongM

/** The operator files some items under two roads. The choice must not depend on which list arrived first. */
const isBetterCopy = ([copy]: readonly PlacedEntry[], [held]: readonly PlacedEntry[] = []): boolean => {
    if (copy === undefined || held === undefined) return copy !== undefined
    return isOnOurWay(copy) === isOnOurWay(held) ? copy.item.roadId < held.item.roadId : isOnOurWay(copy)
}

/** Gives what lies on one route, in driving order. After a change in the feed, only the new entries are matched. */
export const createRouteMatcher = (line: RouteLine, index: EntryIndex, findTown: TownFinder): (() => PlacedEntry[]) => {
    let known = new Map<FeedEntry, PlacedEntry[]>()
    let inOrder: PlacedEntry[] = []
    let revision = 0
    const match = (): void => {
        const current = new Map<FeedEntry, PlacedEntry[]>()
        const byId = new Map<string, PlacedEntry[]>()
        for (const neighbour of index.near(line)) {
            const { entry } = neighbour
            const placings = known.get(entry) ?? placeEntry(line, neighbour, findTown)
            current.set(entry, placings)
            if (isBetterCopy(placings, byId.get(entry.item.id))) byId.set(entry.item.id, placings)
        }
        known = current
        inOrder = [...byId.values()].flat().sort(inDrivingOrder)
        revision = index.revision()
    }
    return () => {
        if (revision !== index.revision()) match()
        return inOrder
    }
}
