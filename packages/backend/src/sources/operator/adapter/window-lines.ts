import { DAY_MS } from '@motorway-traffic/shared'

import { DATE, readDate, readTime, TIME, type WallSpan, WEEKDAYS } from './calendar.ts'

const MAX_RECURRENCE_DAYS = 3 * 366

const HOURS = `von ${TIME} bis ${TIME}`
const ONE_DAY = new RegExp(`^${DATE} ${HOURS}\\.?$`)
const SEVERAL_DAYS = new RegExp(`^${DATE} ${TIME} bis (?:zum )?${DATE} ${TIME}\\.?$`)
const RECURRING = new RegExp(`^Jeden (.+) zwischen dem ${DATE} und dem ${DATE} ${HOURS}\\.?$`)

/** Hours that end at or before their start, such as "bis 00:00", run into the next day. */
const hoursOn = (day: number, from?: string, until?: string): WallSpan => {
    const start = day + readTime(from)
    const end = day + readTime(until)
    return { start, end: end <= start ? end + DAY_MS : end }
}

const readWeekdays = (names: string): number[] =>
    names === 'Tag' ? [...WEEKDAYS.keys()] : names.split(/, | und /).map((name) => WEEKDAYS.indexOf(name))

/** The same hours on every day from the first to the last, or null for a range that is impossible or too long. */
export const dailySpans = (firstDay: number, lastDay: number, from?: string, until?: string): WallSpan[] | null => {
    const length = (lastDay - firstDay) / DAY_MS + 1
    if (!(length >= 1 && length <= MAX_RECURRENCE_DAYS)) return null
    return Array.from({ length }, (_, index) => hoursOn(firstDay + index * DAY_MS, from, until))
}

const recurringSpans = ([, names = '', first, last, from, until]: RegExpExecArray): WallSpan[] | null => {
    const weekdays = readWeekdays(names)
    const days = dailySpans(readDate(first), readDate(last), from, until)
    if (days === null || weekdays.includes(-1) || days.some(({ start }) => Number.isNaN(start))) return null
    return days.filter(({ start }) => weekdays.includes(new Date(start).getUTCDay()))
}

const spansOf = (line: string): WallSpan[] | null => {
    const oneDay = ONE_DAY.exec(line)
    if (oneDay !== null) return [hoursOn(readDate(oneDay[1]), oneDay[2], oneDay[3])]

    const [, first, from, last, until] = SEVERAL_DAYS.exec(line) ?? []
    if (first !== undefined) {
        if (first === last) return [hoursOn(readDate(first), from, until)]
        return [{ start: readDate(first) + readTime(from), end: readDate(last) + readTime(until) }]
    }

    const recurring = RECURRING.exec(line)
    return recurring === null ? null : recurringSpans(recurring)
}

/** The windows that a line names, or null if it is no window line or names an impossible time. */
export const readWindowLine = (line: string): WallSpan[] | null => {
    const spans = spansOf(line)
    return spans?.every(({ start, end }) => start < end) === true ? spans : null
}
