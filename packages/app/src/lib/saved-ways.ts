import { t } from 'i18next'

import { isMyLocation } from './my-location'
import type { SavedRoute, UsualTime } from './saved-route'
import { type Way, wayBack } from './trip'

export const DIRECTIONS = ['out', 'back'] as const
export type Direction = (typeof DIRECTIONS)[number]

/** One direction of a saved route, which is checked by itself. */
export interface SavedWay extends Way {
    id: string
    routeId: string
    direction: Direction
    /** Null for a route that is checked for leaving now. */
    usualTime: UsualTime | null
}

export const savedWayId = (routeId: string, direction: Direction): string => `${routeId}:${direction}`

/** The route itself, or with usual times each direction that is driven. Never empty. */
export const waysOf = ({ id: routeId, points, through, throughBack, usualTimes }: SavedRoute): SavedWay[] => {
    const saved = (direction: Direction, way: Way, usualTime: UsualTime | null): SavedWay => ({
        ...way,
        ...{ id: savedWayId(routeId, direction), routeId, direction, usualTime },
    })
    const driven = DIRECTIONS.filter((direction) => (usualTimes?.[direction].days.length ?? 0) > 0)
    if (usualTimes === null || driven.length === 0) return [saved('out', { points, through }, null)]

    // Tomorrow's trip does not start, nor tonight's end, wherever the phone is now.
    const fixed = points.map((point) =>
        isMyLocation(point) ? { ...point, placeId: null, label: t('savedRoutes:savedPosition') } : point
    )
    const ways = { out: { points: fixed, through }, back: { ...wayBack({ points: fixed }), through: throughBack } }
    return driven.map((direction) => saved(direction, ways[direction], usualTimes[direction]))
}
