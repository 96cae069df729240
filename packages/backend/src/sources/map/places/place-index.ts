import type { Place } from '@motorway-traffic/shared'

import { VILLAGE_IMPORTANCE } from './entry.ts'
import { openIndexReader } from './index-reader.ts'
import { createNearbyPlaces, type NearbyPlaces } from './nearby.ts'
import { type Suggestions, suggestPlaces } from './search/suggest.ts'

export interface PlaceIndex extends NearbyPlaces {
    suggest: (query: string) => Suggestions
    /** The suggestions' items alone. */
    search: (query: string) => Place[]
    close: () => void
}

export const openPlaceIndex = (placesFile: string): PlaceIndex => {
    const index = openIndexReader(placesFile)
    return {
        ...createNearbyPlaces(index.atLeast(VILLAGE_IMPORTANCE)),
        suggest: (query) => suggestPlaces(index, query),
        search: (query) => suggestPlaces(index, query).items,
        close: index.close,
    }
}
