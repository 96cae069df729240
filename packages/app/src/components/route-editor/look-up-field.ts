import { t } from 'i18next'

import { queryProblem, searchPlaces } from '../../api/places'
import type { RequestFailure } from '../../api/request-failure'
import { currentPosition } from '../../lib/location'
import { MY_LOCATION_ID } from '../../lib/my-location'

import { matchTypedName } from './best-match'
import { fieldAt, placeFrom, type RouteField } from './route-fields'

const locate = async (field: RouteField): Promise<RouteField> => {
    const outcome = await currentPosition(true)
    return outcome.status === 'found'
        ? fieldAt(field.id, { ...outcome.position, label: t('routeEditor:myLocation'), placeId: MY_LOCATION_ID })
        : { ...field, locating: false, problem: outcome.status }
}

const search = async (field: RouteField): Promise<RouteField> => {
    const query = field.text.trim()
    const problem = queryProblem(query)
    if (problem !== undefined) return { ...field, problem }
    try {
        const found = await searchPlaces(query)
        const match = matchTypedName(query, found)
        if (typeof match !== 'string') return fieldAt(field.id, placeFrom(match))
        return { ...field, problem: match, abroadName: found.abroad?.label }
    } catch (failure) {
        return { ...field, problem: failure as RequestFailure }
    }
}

/** The field with the place that it asks for, or with the reason why there is none. */
export const lookUpField = async (field: RouteField): Promise<RouteField> => {
    if (field.locating === true) return locate(field)
    return field.place === undefined ? search(field) : { ...field, problem: undefined }
}
