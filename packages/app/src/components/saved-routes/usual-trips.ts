import {
    DAY_MS,
    fromBerlinTime,
    MAX_DEPARTURE_DAYS,
    MINUTE_MS,
    toBerlinTime,
    type WallTime,
    weekdayOf,
} from '@motorway-traffic/shared'

import type { SavedRoute, UsualTime } from '../../lib/saved-route'
import { type SavedWay, waysOf } from '../../lib/saved-ways'
import { type Trip, tripOn } from '../../lib/trip'

// Someone who is a little late still means this trip, and not the next.
const LATE_MS = 30 * MINUTE_MS

export interface UsualTrip {
    way: SavedWay
    /** Can be just past. */
    departMs: number
}

// Converting German time is slow, most routes share their times, and rows ask at every render.
let converted = { fromDay: '', byTime: new Map<string, number[]>() }

const departuresFrom = (first: WallTime, usualTime: UsualTime): number[] => {
    const { days, hour, minute } = usualTime
    const [fromDay, time] = [[first.year, first.month, first.day].join(), JSON.stringify(usualTime)]
    if (converted.fromDay !== fromDay) converted = { fromDay, byTime: new Map() }
    const departures =
        converted.byTime.get(time) ??
        Array.from({ length: MAX_DEPARTURE_DAYS + 2 }, (_, ahead) => ({ ...first, day: first.day + ahead }))
            .filter((day) => days.includes(weekdayOf(day)))
            .map((day) => fromBerlinTime({ ...day, hour, minute }))
    converted.byTime.set(time, departures)
    return departures
}

/** As far ahead as the feed sees, in order. */
export const usualDepartures = (usualTime: UsualTime | null, nowMs: number): number[] => {
    if (usualTime === null) return []
    const [fromMs, toMs] = [nowMs - LATE_MS, nowMs + MAX_DEPARTURE_DAYS * DAY_MS]
    return departuresFrom(toBerlinTime(fromMs), usualTime).filter((departMs) => departMs > fromMs && departMs <= toMs)
}

export const usualTrips = (ways: readonly SavedWay[], nowMs: number): UsualTrip[] =>
    ways
        .flatMap((way) => usualDepartures(way.usualTime, nowMs).map((departMs) => ({ way, departMs })))
        .sort((first, second) => first.departMs - second.departMs)

export const asTrip = ({ way, departMs }: UsualTrip, vehicle: Trip['vehicle'], nowMs: number): Trip =>
    tripOn(way, vehicle, departMs > nowMs ? new Date(departMs).toISOString() : null)

/** The trip that the route's row speaks of. */
export const nextTripOf = (route: SavedRoute, vehicle: Trip['vehicle'], nowMs: number): Trip => {
    const [next] = usualTrips(waysOf(route), nowMs)
    return next === undefined ? tripOn(route, vehicle) : asTrip(next, vehicle, nowMs)
}
