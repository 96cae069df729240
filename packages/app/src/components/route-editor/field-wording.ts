import { MAX_PLACE_QUERY_LENGTH } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { RequestFailure } from '../../api/request-failure'
import { failureMessage } from '../status/failure-message'

import { isStopAt, type RouteField } from './route-fields'

export const fieldLabel = (index: number, count: number): string => {
    if (isStopAt(index, count)) return t('routeEditor:stop', { number: index })
    return t(index === 0 ? 'routeEditor:start' : 'routeEditor:destination')
}

/** Location is optional, so being without it is a hint and no error. */
export const fieldNote = (
    { problem, locating, place, abroadName = '' }: RouteField,
    index: number
): { error?: string; hint?: string } => {
    if (locating === true) return { hint: t('routeEditor:locating') }
    if (problem === undefined) return { hint: place?.detail }
    if (problem instanceof RequestFailure) return { error: failureMessage(problem) }
    if (problem === 'required') {
        return { error: t(index === 0 ? 'routeEditor:startRequired' : 'routeEditor:destinationRequired') }
    }
    const message = t(`routeEditor:problem.${problem}`, { limit: MAX_PLACE_QUERY_LENGTH, name: abroadName })
    return problem === 'refused' || problem === 'unavailable' ? { hint: message } : { error: message }
}
