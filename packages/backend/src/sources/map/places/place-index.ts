import type { Place } from '@motorway-traffic/shared'

import { openIndexReader } from './index-reader.ts'
import { suggestPlaces } from './search/suggest.ts'

export interface PlaceIndex {
    search: (query: string) => Place[]
    close: () => void
}

export const openPlaceIndex = (placesFile: string): PlaceIndex => {
    const index = openIndexReader(placesFile)
    return { search: (query) => suggestPlaces(index, query), close: index.close }
}
