import { DAY_MS } from '@motorway-traffic/shared'

import { DATE, readDate, readTime, TIME, type WallSpan } from './calendar.ts'

const MAX_RECURRENCE_DAYS = 3 * 366
const WEEKDAYS = ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag']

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

const recurringSpans = ([, names = '', first, last, from, until]: RegExpExecArray): WallSpan[] | null => {
    const weekdays = readWeekdays(names)
    const firstDay = readDate(first)
    const length = (readDate(last) - firstDay) / DAY_MS + 1
    if (weekdays.includes(-1) || !(length >= 1 && length <= MAX_RECURRENCE_DAYS)) return null
    return Array.from({ length }, (_, index) => firstDay + index * DAY_MS)
        .filter((day) => weekdays.includes(new Date(day).getUTCDay()))
        .map((day) => hoursOn(day, from, until))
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
