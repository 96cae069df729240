import { type FeedEntry, isReportEntry, memoByIdentity } from '@motorway-traffic/shared'

import type { PlaceIndex } from './place-index.ts'

/** Gives the nearest town to a rest area without a direction, and to a report whose text names no place. */
export const nameByTown = (places: Pick<PlaceIndex, 'townNear'>): ((entry: FeedEntry) => FeedEntry) =>
    memoByIdentity((entry: FeedEntry): FeedEntry => {
        const town = (): string | null => places.townNear(entry.item)?.label ?? null
        if (entry.section === 'parking' && entry.item.direction === '') {
            return { ...entry, item: { ...entry.item, nearTown: town() } }
        }
        if (!isReportEntry(entry) || entry.item.place !== null) return entry
        const place = town()
        return { ...entry, item: { ...entry.item, place, stretch: place ?? entry.item.stretch } }
    })
