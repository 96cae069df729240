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
/** Linking takes the square of their number, so the road is traced through no more than these. */
const MAX_LINKED = 800

const toSpot = (entry: FeedEntry): Spot => {
    const { lat, lon } = entry.item
    return { entry, x: lon * roughRuler.kx, y: lat * roughRuler.ky, gap: Infinity, distance: 0 }
}

const gapBetween = (from: Spot, to: Spot): number => (from.x - to.x) ** 2 + (from.y - to.y) ** 2

const byDistance = (first: Spot, second: Spot): number => first.distance - second.distance

/** Links each entry to its nearest neighbour outwards from `start` (a minimum spanning tree), which traces the road. */
const linkFrom = (start: FeedEntry, entries: readonly FeedEntry[]): Spot[] => {
    const spots = entries.map(toSpot)
    const unlinked = new Set(spots)
    for (let last = spots[entries.indexOf(start)]; last !== undefined;) {
        unlinked.delete(last)
        let nearest: Spot | undefined
        for (const spot of unlinked) {
            const gap = gapBetween(spot, last)
            if (gap < spot.gap) {
                spot.gap = gap
                spot.distance = last.distance + Math.min(Math.sqrt(gap), LONGEST_COUNTED_LINK_KM)
            }
            if (nearest === undefined || spot.gap < nearest.gap) nearest = spot
        }
        last = nearest
    }
    return spots.sort(byDistance)
}

/** Before or after the nearest linked spot, by the direction of the road there. */
const placeAmong = (linked: readonly Spot[], entry: FeedEntry): Spot => {
    const spot = toSpot(entry)
    let nearest = 0
    linked.forEach((other, index) => {
        const gap = gapBetween(spot, other)
        if (gap < spot.gap) [spot.gap, nearest] = [gap, index]
    })
    const at = linked[nearest] ?? spot
    const [before, after] = [linked[nearest - 1] ?? at, linked[nearest + 1] ?? at]
    const onward = (spot.x - at.x) * (after.x - before.x) + (spot.y - at.y) * (after.y - before.y)
    spot.distance = at.distance + Math.sign(onward) * Math.min(Math.sqrt(spot.gap), LONGEST_COUNTED_LINK_KM)
    return spot
}

/** As the operator counts: odd numbers run from the south, even ones from the west. */
const progressOf = (roadId: string, { lat, lon }: LatLon): number => (/[13579]\D?$/.test(roadId) ? lat : lon)

const trace = (any: FeedEntry, entries: readonly FeedEntry[]): Spot[] => {
    const oneEnd = linkFrom(any, entries).at(-1)?.entry ?? any
    const fromOneEnd = linkFrom(oneEnd, entries)
    const otherEnd = fromOneEnd.at(-1)?.entry ?? any
    const { roadId } = any.item
    const isForward = progressOf(roadId, oneEnd.item) <= progressOf(roadId, otherEnd.item)
    return isForward ? fromOneEnd : linkFrom(otherEnd, entries)
}

const order = (entries: readonly FeedEntry[]): readonly FeedEntry[] => {
    const [any] = entries
    if (any === undefined) return entries
    const stride = Math.ceil(entries.length / MAX_LINKED)
    const linked = trace(
        any,
        entries.filter((_, index) => index % stride === 0)
    )
    const others = entries.filter((_, index) => index % stride !== 0).map((entry) => placeAmong(linked, entry))
    return [...linked, ...others].sort(byDistance).map(({ entry }) => entry)
}

/** By position alone, since the operator's own order number is missing on ramps, chargers and older items. */
export const alongTheRoad = memoByIdentity(order)
