import { DAY_MS, fromBerlinTime, HOUR_MS, MINUTE_MS } from '@motorway-traffic/shared'

import { memoByValue } from '../../../common/memo-by-value.ts'

export const DATE = String.raw`(\d{1,2}\.\d{1,2}\.(?:\d{4}|\d{2}))`
export const TIME = String.raw`(\d{1,2}:\d{2})(?: Uhr)?`
export const WEEKDAYS = ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag']
export const MONTHS = 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' ')

/** Readings of a German clock as milliseconds of a calendar with no time zone, so that days simply add up. */
export interface WallSpan {
    start: number
    end: number
}

/** The day's first moment, or NaN for a day that does not exist. */
export const readDate = (text = ''): number => {
    const [day = NaN, month = NaN, year = NaN] = text.split('.').map(Number)
    const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day))
    const exists = date.getUTCDate() === day && date.getUTCMonth() === month - 1
    return exists && date.getUTCFullYear() >= 1990 && date.getUTCFullYear() < 9999 ? date.getTime() : NaN
}

/** The time since midnight, up to 24:00, or NaN. */
export const readTime = (text = ''): number => {
    const [hour = NaN, minute = NaN] = text.split(':').map(Number)
    const time = hour * HOUR_MS + minute * MINUTE_MS
    return minute < 60 && time <= DAY_MS ? time : NaN
}

// Time zone arithmetic is slow, and thousands of items name the same few hours.
export const toInstantMs = memoByValue(
    (wall: number) => fromBerlinTime({ year: 1970, month: 1, day: 1, hour: 0, minute: wall / MINUTE_MS }),
    20_000
)

/** Sorted, with spans that touch or overlap joined. */
export const mergeSpans = (spans: readonly WallSpan[]): WallSpan[] => {
    const merged: WallSpan[] = []
    for (const span of spans.toSorted((first, second) => first.start - second.start)) {
        const last = merged.at(-1)
        if (last !== undefined && span.start <= last.end) last.end = Math.max(last.end, span.end)
        else merged.push({ ...span })
    }
    return merged
}

export const withoutDay = (spans: readonly WallSpan[], day: number): WallSpan[] =>
    spans.flatMap((span) =>
        span.end <= day || span.start >= day + DAY_MS
            ? span
            : [
                  { start: span.start, end: day },
                  { start: day + DAY_MS, end: span.end },
              ].filter(({ start, end }) => start < end)
    )
