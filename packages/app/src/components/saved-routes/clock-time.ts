import type { UsualTime } from '../../lib/saved-route'

type ClockTime = Pick<UsualTime, 'hour' | 'minute'>

const MINUTES_A_DAY = 24 * 60

export const clockText = ({ hour, minute }: ClockTime): string =>
    [hour, minute].map((part) => String(part).padStart(2, '0')).join(':')

/** Reads "7", "730", "7.30", "07:30" and "7:30 Uhr". */
export const readClockTime = (typed: string): ClockTime | undefined => {
    const match = /^(\d{1,2}?)(?:[\s:.,]?([0-5]\d))?\s*(?:uhr|h)?$/i.exec(typed.trim())
    const [hour, minute] = [Number(match?.[1]), Number(match?.[2] ?? 0)]
    return hour < 24 ? { hour, minute } : undefined
}

/** To the next multiple of the step in its direction, round the clock. */
export const stepClockTime = ({ hour, minute }: ClockTime, stepMinutes: number): ClockTime => {
    const stepped = (Math.floor((hour * 60 + minute) / stepMinutes) + 1) * stepMinutes
    const minutes = (stepped + MINUTES_A_DAY) % MINUTES_A_DAY
    return { hour: Math.floor(minutes / 60), minute: minutes % 60 }
}
