import type { RoutePoint } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { joinFacts } from '../../lib/format'
import { MAX_ROUTE_NAME_LENGTH } from '../../lib/saved-route'

const endsOf = (points: readonly RoutePoint[]): string => `${points[0]?.label} → ${points.at(-1)?.label}`

export const suggestedName = (points: readonly RoutePoint[]): string =>
    [...endsOf(points)].slice(0, MAX_ROUTE_NAME_LENGTH).join('')

/** "Hamburg → Köln · 2 stops" */
export const routeLine = (points: readonly RoutePoint[]): string => {
    const count = points.length - 2
    return joinFacts(endsOf(points), count === 0 ? t('savedRoutes:noStops') : t('savedRoutes:stops', { count }))
}
