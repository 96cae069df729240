import {
    MAX_PLACE_QUERY_LENGTH,
    MIN_PLACE_QUERY_LENGTH,
    type Place,
    placesAnswerSchema,
} from '@motorway-traffic/shared'

import { callBackend } from './client'

export const queryProblem = (query: string): 'tooShort' | 'tooLong' | undefined => {
    if (query.length < MIN_PLACE_QUERY_LENGTH) return 'tooShort'
    return query.length > MAX_PLACE_QUERY_LENGTH ? 'tooLong' : undefined
}

export const searchPlaces = async (query: string): Promise<Place[]> =>
    (await callBackend({ path: '/places', query: { q: query }, schema: placesAnswerSchema })).items
