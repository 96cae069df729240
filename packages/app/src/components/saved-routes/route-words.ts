import type { RoutePoint } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { joinFacts } from '../../lib/format'
import { endsOf } from '../../lib/saved-route'

/** "Hamburg → Köln · 2 stops" */
export const routeLine = (points: readonly RoutePoint[]): string => {
    const count = points.length - 2
    return joinFacts(endsOf(points), count === 0 ? t('savedRoutes:noStops') : t('savedRoutes:stops', { count }))
}
