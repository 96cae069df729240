import { type FeedEntry, type LatLon, memoByIdentity } from '@motorway-traffic/shared'

import { roughRuler } from '../../common/rough-ruler.ts'

interface Spot {
    entry: FeedEntry
    x: number
    y: number
    /** To the nearest spot that is already linked, squared. */
    gap: number
    /** From the start, through the links. */
    distance: number
}

/** An item that is filed under the wrong road can lie hours away, and must not pass for this one's end. */
const LONGEST_COUNTED_LINK_KM = 10

/** Links each entry to its nearest neighbour outwards from `start` (a minimum spanning tree), which traces the road. */
const byDistanceFrom = (start: FeedEntry, entries: readonly FeedEntry[]): FeedEntry[] => {
    const spots = entries.map((entry): Spot => {
        const { lat, lon } = entry.item
        return { entry, x: lon * roughRuler.kx, y: lat * roughRuler.ky, gap: Infinity, distance: 0 }
    })
    const unlinked = new Set(spots)
    for (let last = spots[entries.indexOf(start)]; last !== undefined;) {
        unlinked.delete(last)
        let nearest: Spot | undefined
        for (const spot of unlinked) {
            const gap = (spot.x - last.x) ** 2 + (spot.y - last.y) ** 2
            if (gap < spot.gap) {
                spot.gap = gap
                spot.distance = last.distance + Math.min(Math.sqrt(gap), LONGEST_COUNTED_LINK_KM)
            }
            if (nearest === undefined || spot.gap < nearest.gap) nearest = spot
        }
        last = nearest
    }
    return spots.sort((first, second) => first.distance - second.distance).map(({ entry }) => entry)
}

/** As the operator counts: odd numbers run from the south, even ones from the west. */
const progressOf = (roadId: string, { lat, lon }: LatLon): number => (/[13579]\D?$/.test(roadId) ? lat : lon)

const order = (entries: readonly FeedEntry[]): readonly FeedEntry[] => {
    const [any] = entries
    if (any === undefined) return entries
    const oneEnd = byDistanceFrom(any, entries).at(-1) ?? any
    const fromOneEnd = byDistanceFrom(oneEnd, entries)
    const otherEnd = fromOneEnd.at(-1) ?? any
    const { roadId } = any.item
    const isForward = progressOf(roadId, oneEnd.item) <= progressOf(roadId, otherEnd.item)
    return isForward ? fromOneEnd : byDistanceFrom(otherEnd, entries)
}

/** By position alone, since the operator's own order number is missing on ramps, chargers and older items. */
export const alongTheRoad = memoByIdentity(order)
