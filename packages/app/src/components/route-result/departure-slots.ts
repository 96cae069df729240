import {
    DAY_MS,
    fromBerlinTime,
    MAX_DEPARTURE_DAYS,
    MINUTE_MS,
    toBerlinTime,
    type WallTime,
} from '@motorway-traffic/shared'

const STEP_MINUTES = 15
const STEP_MS = STEP_MINUTES * MINUTE_MS
const HOURS_A_DAY = 24

export interface Slot {
    /** What choosing it makes the departure. */
    instantMs: number
    /** The day of the month, the hour or the minute. */
    value: number
    chosen: boolean
    possible: boolean
}

/** The nearest quarter of an hour that is neither past nor too far ahead. */
export const possibleDeparture = (wantedMs: number, nowMs: number): number => {
    const earliest = Math.floor(nowMs / STEP_MS) + 1
    const latest = Math.floor((nowMs + MAX_DEPARTURE_DAYS * DAY_MS) / STEP_MS)
    return Math.min(Math.max(Math.round(wantedMs / STEP_MS), earliest), latest) * STEP_MS
}

/** What changing the day, the hour or the minute of `chosenMs` would give, in Berlin time. */
export const departureSlots = (chosenMs: number, nowMs: number): Record<'days' | 'hours' | 'minutes', Slot[]> => {
    const [chosen, today] = [toBerlinTime(chosenMs), toBerlinTime(nowMs)]
    const slot = (field: 'day' | 'hour' | 'minute', value: number, wall: WallTime): Slot => {
        const instantMs = possibleDeparture(fromBerlinTime(wall), nowMs)
        return { instantMs, value, chosen: chosen[field] === value, possible: toBerlinTime(instantMs)[field] === value }
    }
    return {
        days: Array.from({ length: MAX_DEPARTURE_DAYS + 1 }, (_, ahead) => {
            const wall = { ...chosen, year: today.year, month: today.month, day: today.day + ahead }
            return slot('day', new Date(Date.UTC(wall.year, wall.month - 1, wall.day)).getUTCDate(), wall)
        }).filter(({ possible }) => possible),
        hours: Array.from({ length: HOURS_A_DAY }, (_, hour) => slot('hour', hour, { ...chosen, hour })),
        minutes: [0, 1, 2, 3]
            .map((step) => step * STEP_MINUTES)
            .map((minute) => slot('minute', minute, { ...chosen, minute })),
    }
}
