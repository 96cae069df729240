import {
    MAX_PLACE_QUERY_LENGTH,
    MIN_PLACE_QUERY_LENGTH,
    type PlacesAnswer,
    placesAnswerSchema,
} from '@motorway-traffic/shared'

import { callBackend } from './client'

export const queryProblem = (query: string): 'tooShort' | 'tooLong' | undefined => {
    if (query.length < MIN_PLACE_QUERY_LENGTH) return 'tooShort'
    return query.length > MAX_PLACE_QUERY_LENGTH ? 'tooLong' : undefined
}

export type FoundPlaces = Pick<PlacesAnswer, 'items' | 'abroad'>

export const searchPlaces = (query: string): Promise<FoundPlaces> =>
    callBackend({ path: '/places', query: { q: query }, schema: placesAnswerSchema })
