import { DEPARTURE_STEP_MS, fromBerlinTime, toBerlinTime } from '@motorway-traffic/shared'

const CLOCK = /^([01]?\d|2[0-3])(?:[:.,\s]?([0-5]\d))?[:.,]?\s*(?:uhr|h)?$/i

/** The instant on the day of `dayMs` that "16:15", "16.15", "1615" or "9" means in Germany. */
export const atTypedClock = (dayMs: number, text: string): number | undefined => {
    const [, hour, minute = '0'] = CLOCK.exec(text.trim()) ?? []
    return hour === undefined
        ? undefined
        : fromBerlinTime({ ...toBerlinTime(dayMs), hour: Number(hour), minute: Number(minute) })
}

/** The same time on the clock, also across a change of the clocks. */
export const daysLater = (atMs: number, days: number): number => {
    const wall = toBerlinTime(atMs)
    return fromBerlinTime({ ...wall, day: wall.day + days })
}

export const quarterAfter = (atMs: number): number => (Math.floor(atMs / DEPARTURE_STEP_MS) + 1) * DEPARTURE_STEP_MS
export const quarterBefore = (atMs: number): number => (Math.ceil(atMs / DEPARTURE_STEP_MS) - 1) * DEPARTURE_STEP_MS
