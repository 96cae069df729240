import type { RouteCheckAnswer } from '../contract/route-check.ts'
import type { RouteItem } from '../contract/route-items.ts'

import { BREAK_S, breaksBefore, DAILY_DRIVING_S, DRIVING_BEFORE_BREAK_S } from './breaks.ts'
import { SECOND_MS } from './durations.ts'

const AREAS_NAMED = 3
const EARLIEST_S = 90 * 60

export type RouteRestArea = Extract<RouteItem, { section: 'parking' }>

export interface TruckBreak {
    dueMs: number
    /** The last ones with truck spaces on our side before it is due, in driving order. */
    restAreas: RouteRestArea[]
}

/** Time in a jam is time at the wheel. */
export const exceedsDailyDriving = ({ vehicle, route }: RouteCheckAnswer): boolean =>
    vehicle?.kind === 'truck' && route.durationTrafficS > DAILY_DRIVING_S

/** A truck's breaks on a judged trip. Each is due 4.5 hours at the wheel after the last rest area named for the one before. */
export const breakPlan = ({ vehicle, route, items, departAt }: RouteCheckAnswer): TruckBreak[] => {
    if (vehicle?.kind !== 'truck') return []
    const departMs = Date.parse(departAt)
    const drivenTo = ({ passAt, enterS }: RouteItem): number =>
        (Date.parse(passAt) - departMs) / SECOND_MS - breaksBefore(enterS, vehicle)
    const areas = items
        .filter((entry) => entry.section === 'parking')
        .filter(({ relevance, item }) => relevance === 'affects' && (item.truckSpaces ?? 0) > 0)

    const breaks: TruckBreak[] = []
    for (let dueS = DRIVING_BEFORE_BREAK_S; dueS < route.durationTrafficS;) {
        const isInTime = (area: RouteRestArea): boolean => drivenTo(area) <= dueS && drivenTo(area) >= dueS - EARLIEST_S
        const restAreas = areas.filter(isInTime).slice(-AREAS_NAMED)
        breaks.push({ dueMs: departMs + (dueS + breaks.length * BREAK_S) * SECOND_MS, restAreas })
        const last = restAreas.at(-1)
        dueS = (last === undefined ? dueS : drivenTo(last)) + DRIVING_BEFORE_BREAK_S
    }
    return breaks
}
