import { t } from 'i18next'

import { queryProblem, searchPlaces } from '../../api/places'
import type { RequestFailure } from '../../api/request-failure'
import { currentPosition } from '../../lib/location'
import { MY_LOCATION_ID } from '../../lib/my-location'

import { bestMatch } from './best-match'
import { fieldAt, fieldFor, type RouteField } from './route-fields'

const locate = async (field: RouteField): Promise<RouteField> => {
    const outcome = await currentPosition(true)
    return outcome.status === 'found'
        ? fieldAt(field.id, { ...outcome.position, label: t('routeEditor:myLocation'), placeId: MY_LOCATION_ID })
        : { ...field, locating: false, problem: outcome.status }
}

const search = async (field: RouteField): Promise<RouteField> => {
    const query = field.text.trim()
    try {
        const match = queryProblem(query) ?? bestMatch(query, await searchPlaces(query))
        return typeof match === 'string' ? { ...field, problem: match } : fieldFor(field.id, match)
    } catch (failure) {
        return { ...field, problem: failure as RequestFailure }
    }
}

/** The field with the place that it asks for, or with the reason why there is none. */
export const lookUpField = async (field: RouteField): Promise<RouteField> => {
    if (field.locating === true) return locate(field)
    return field.place === undefined ? search(field) : { ...field, problem: undefined }
}
