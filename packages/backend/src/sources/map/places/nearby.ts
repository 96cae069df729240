import type { LatLon } from '@motorway-traffic/shared'
import RBush, { type BBox } from 'rbush'

import { leastBy } from '../../../common/collections.ts'

import { type EntrySummary, isJunction, TOWN_IMPORTANCE } from './entry.ts'
import { boxAround, kmBetween, remoteness } from './geometry.ts'

const TOWN_KM = { near: 12, far: 30 }

export type NamedPlace = LatLon & Pick<EntrySummary, 'label' | 'importance'>

export type Box = Record<'west' | 'south' | 'east' | 'north', number>

/** Finds places by where they are. */
export interface NearbyPlaces {
    /** The nearest exit or interchange. Many maps name none. */
    junctionNear: (position: LatLon, withinM: number) => NamedPlace | null
    /** The town that people would name for a position: a city claims its outskirts from the villages around. */
    townNear: (position: LatLon) => NamedPlace | null
    /** Towns and villages, the most important first. */
    townsIn: (box: Box, limit: number) => NamedPlace[]
}

const searchable = (places: EntrySummary[]): ((box: readonly number[]) => NamedPlace[]) => {
    const tree = new RBush<BBox & { place: NamedPlace }>().load(
        places.map((place) => ({ minX: place.lon, minY: place.lat, maxX: place.lon, maxY: place.lat, place }))
    )
    return ([minX = 0, minY = 0, maxX = 0, maxY = 0]) =>
        tree.search({ minX, minY, maxX, maxY }).map(({ place }) => place)
}

export const createNearbyPlaces = (places: EntrySummary[]): NearbyPlaces => {
    const settlements = places.filter(({ kind }) => kind === 'town')
    const junctionsIn = searchable(places.filter(isJunction))
    const townsIn = searchable(settlements.filter(({ importance }) => importance >= TOWN_IMPORTANCE))
    const villagesIn = searchable(settlements.filter(({ importance }) => importance < TOWN_IMPORTANCE))
    return {
        junctionNear: (position, withinM) => {
            const km = withinM / 1000
            const nearest = leastBy(junctionsIn(boxAround(position, km)), (each) => kmBetween(each, position))
            return nearest !== undefined && kmBetween(nearest, position) <= km ? nearest : null
        },
        townNear: (position) => {
            const likeliest = (among: typeof townsIn, km: number): NamedPlace | undefined =>
                leastBy(among(boxAround(position, km)), (each) => remoteness(each, each.importance, position))
            return (
                likeliest(townsIn, TOWN_KM.near) ??
                likeliest(villagesIn, TOWN_KM.near) ??
                likeliest(townsIn, TOWN_KM.far) ??
                null
            )
        },
        townsIn: ({ west, south, east, north }, limit) => {
            const box = [west, south, east, north]
            const towns = townsIn(box)
            const found = towns.length >= limit ? towns : [...towns, ...villagesIn(box)]
            return found.sort((a, b) => b.importance - a.importance).slice(0, limit)
        },
    }
}
