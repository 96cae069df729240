import { fromZonedTime } from 'date-fns-tz/fromZonedTime'

import { HOUR_MS } from './durations.ts'

export const BERLIN_ZONE = 'Europe/Berlin'

/** What a clock and a calendar in Germany show. January is month 1. */
export interface WallTime {
    year: number
    month: number
    day: number
    hour: number
    minute: number
}

// date-fns-tz reads an instant through the device's own zone, and is an hour off while that zone changes its clocks.
const wallFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: BERLIN_ZONE,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
})

const asUtc = ({ year, month, day, hour, minute }: WallTime): number => Date.UTC(year, month - 1, day, hour, minute)

export const toBerlinTime = (instantMs: number): WallTime => {
    const parts = wallFormat.formatToParts(instantMs)
    const read = (type: keyof WallTime): number => Number(parts.find((part) => part.type === type)?.value)
    return { year: read('year'), month: read('month'), day: read('day'), hour: read('hour'), minute: read('minute') }
}

/** Sunday is 0. */
export const weekdayOf = (wall: WallTime): number => new Date(asUtc(wall)).getUTCDay()

/**
 * Fields may overflow: hour 24 is the end of the day. An hour that occurs twice means its first occurrence,
 * and one that is skipped moves forward, whatever the device's zone.
 */
export const fromBerlinTime = (wall: WallTime): number => {
    const wanted = asUtc(wall)
    const guess = fromZonedTime(new Date(wanted).toISOString().slice(0, -1), BERLIN_ZONE).getTime()
    return [guess - HOUR_MS, guess].find((instant) => asUtc(toBerlinTime(instant)) >= wanted) ?? guess + HOUR_MS
}
