import { distanceBetween, type Place } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import { TOWN_IMPORTANCE } from '../../sources/map/places/entry.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'

import type { TownFinder } from './matching/by-direction.ts'

const MAX_SIGNED_DISTANCE_M = 300_000

/** The search forgives typos, and there is a hamlet named Salzburg. Neither is on a sign. */
const bearsName = ({ kind, label, importance }: Place, name: string): boolean =>
    kind === 'town' && importance >= TOWN_IMPORTANCE && `${label} `.startsWith(`${name} `)

export const createTownFinder = (places: Pick<PlaceIndex, 'search'>): TownFinder => {
    const towns = new LRUCache<string, Place[]>({
        max: 5000,
        memoMethod: (name) => places.search(name).filter((place) => bearsName(place, name)),
    })
    return (name, near) => towns.memo(name).find((town) => distanceBetween(town, near) <= MAX_SIGNED_DISTANCE_M) ?? null
}
