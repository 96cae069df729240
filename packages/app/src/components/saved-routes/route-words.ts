import { roadDisplayName, type RoutePoint } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatClock, formatDay, formatWeekday, joinFacts } from '../../lib/format'
import { endsOf } from '../../lib/saved-route'
import { dayNumberOf } from '../reports/period-text'

import type { SeenReport } from './route-changes'
import type { UsualTrip } from './usual-trips'

const DAYS_A_WEEK = 7

/** "Hamburg → Köln · 2 stops" */
export const routeLine = (points: readonly RoutePoint[]): string => {
    const count = points.length - 2
    return joinFacts(endsOf(points), count === 0 ? t('savedRoutes:noStops') : t('savedRoutes:stops', { count }))
}

const dayName = (instantMs: number, nowMs: number): string => {
    const ahead = dayNumberOf(instantMs) - dayNumberOf(nowMs)
    if (ahead === 0) return t('savedRoutes:today')
    if (ahead === 1) return t('savedRoutes:tomorrow')
    return ahead < DAYS_A_WEEK ? formatWeekday(instantMs) : formatDay(instantMs)
}

/** "Fri 17:00" */
export const tripTime = ({ departMs }: UsualTrip, nowMs: number): string =>
    `${dayName(departMs, nowMs)} ${formatClock(departMs)}`

/** "Fri 17:00, back: A 1 closed at Harburg" */
export const aboutTrip = (trip: UsualTrip, words: string, nowMs: number): string =>
    `${tripTime(trip, nowMs)}, ${t(`savedRoutes:direction.${trip.way.direction}`)}: ${words}`

export const goneSentences = (gone: readonly SeenReport[]): string[] => [
    ...new Set(
        gone.map(({ subtype, roadId, place }) => {
            const road = roadDisplayName(roadId)
            const what = subtype === 'ramp' ? t('savedRoutes:slipRoad', { road }) : road
            return place === null ? t('savedRoutes:gone', { what }) : t('savedRoutes:goneAt', { what, place })
        })
    ),
]
