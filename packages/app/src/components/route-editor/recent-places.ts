import { instantSchema, positionKey, routePointSchema } from '@motorway-traffic/shared'
import { z } from 'zod'
import { create } from 'zustand'

import { isAtPhone } from '../../lib/my-location'
import { createQueue } from '../../lib/queue'
import type { SavedRoute } from '../../lib/saved-route'
import { storedRecord } from '../../lib/storage'

const MAX_RECENT_PLACES = 8

const knownPlaceSchema = routePointSchema.omit({ order: true })
export type KnownPlace = z.infer<typeof knownPlaceSchema>

const recentPlacesSchema = z.object({
    places: z.array(knownPlaceSchema).describe('Last used first.'),
    clearedAt: instantSchema.nullable().describe('The places of routes saved before this are not offered either.'),
})
type RecentPlaces = z.infer<typeof recentPlacesSchema>

const NONE: RecentPlaces = { places: [], clearedAt: null }

export const useRecentPlaces = create<RecentPlaces>(() => NONE)

const record = storedRecord('recent-places:1', recentPlacesSchema)
const inTurn = createQueue()

/** Each place once, and never where the user once stood. */
export const distinctPlaces = <Place extends KnownPlace>(places: readonly Place[]): Place[] => {
    const byPosition = new Map<string, Place>()
    for (const place of places) {
        if (!isAtPhone(place) && !byPosition.has(positionKey(place))) byPosition.set(positionKey(place), place)
    }
    return [...byPosition.values()]
}

export const restoreRecentPlaces = (): Promise<void> =>
    inTurn(async () => useRecentPlaces.setState((await record.read()) ?? NONE)).catch(() => undefined)

const store = async (recent: RecentPlaces): Promise<void> => {
    await record.write(recentPlacesSchema.parse(recent))
    useRecentPlaces.setState(recent)
}

export const rememberPlaces = (used: readonly KnownPlace[]): Promise<void> =>
    inTurn(async () => {
        const { places, clearedAt } = (await record.read()) ?? NONE
        await store({ places: distinctPlaces([...used, ...places]).slice(0, MAX_RECENT_PLACES), clearedAt })
    }).catch(() => undefined)

/** Rejects if the places are still on the device. */
export const clearPlaces = (): Promise<void> => inTurn(() => store({ places: [], clearedAt: new Date().toISOString() }))

export const savedPlaces = (routes: readonly SavedRoute[], clearedAt: string | null): KnownPlace[] =>
    routes
        .filter(({ createdAt }) => clearedAt === null || Date.parse(createdAt) > Date.parse(clearedAt))
        .flatMap(({ points }) => points)
