import { DAY_MS, type ReportTimes } from '@motorway-traffic/shared'

import { toInstant } from '../../../../common/clock.ts'
import { DATE, readDate, readTime, TIME, toInstantMs, type WallSpan } from '../calendar.ts'
import { firstMatch } from '../clean-text.ts'
import { fromWindows } from '../report-times.ts'
import { readTimeBlock } from '../time-block.ts'
import { dailySpans } from '../window-lines.ts'

import { withPlainTimes } from './plain-times.ts'

const MOMENT = `(?=\\d+[.:]\\d+[.\\d])(?:${DATE} ?)?(?:${TIME})?`
const START = new RegExp(`(?:${DATE} )?\\b(?:[Vv]o[nm]|[Aa]b) ${MOMENT}`)
const END = new RegExp(`\\b[Bb]is ${MOMENT}`)
const EVERY_DAY = new RegExp(`(?:täglich|jeweils|nachts) von ${TIME} bis ${TIME}`)
const NAMES_A_BOUND = /\b(?:[Bb]is|[Vv]o[nm]|[Aa]b|am|Ende:|Freigabe|zwischen \d)/

const dayOf = (wall: number): number => wall - (wall % DAY_MS)

const startIn = (phrases: readonly string[], begunWall: number): number => {
    const [dayBefore, day = dayBefore, time] = firstMatch(phrases, START)
    if (day !== undefined) return readDate(day) + readTime(time ?? '00:00')
    if (time === undefined) return begunWall
    const start = dayOf(begunWall) + readTime(time)
    return start < begunWall - DAY_MS / 2 ? start + DAY_MS : start
}

/** NaN without an end. */
const endIn = (phrases: readonly string[], start: number): number => {
    const [day, time] = firstMatch(phrases, END)
    if (day !== undefined) return readDate(day) + readTime(time ?? '24:00')
    const end = dayOf(start) + readTime(time)
    return end <= start ? end + DAY_MS : end
}

const spansIn = (phrases: readonly string[], begunWall: number, isThereNow: boolean): WallSpan[] => {
    const bounds = phrases.map((phrase) => phrase.replace(EVERY_DAY, ''))
    const start = startIn(bounds, begunWall)
    const end = endIn(bounds, start)
    if (isThereNow) return [{ start: begunWall, end }]
    const [from, until] = firstMatch(phrases, EVERY_DAY)
    const days = from === undefined ? null : dailySpans(dayOf(start), dayOf(end - 1), from, until)
    return days?.every((day) => day.start < day.end) === true ? days : [{ start, end }]
}

/**
 * A warning's end is only in its text: "bis 04.06.2025 ca. 10:00 Uhr". One before its start is no end. A later start
 * must not hide an accident or a jam, which `isThereNow`.
 */
export const withStatedTimes = (
    times: ReportTimes,
    lines: readonly string[],
    phrases: readonly string[],
    isThereNow: boolean
): ReportTimes => {
    const timed = phrases.filter((phrase) => NAMES_A_BOUND.test(phrase))
    if (timed.length === 0 || times.endAt !== null || times.startAt === null || times.timeUnreadable) return times
    const begunMs = Date.parse(times.startAt)
    const statedWall = readTimeBlock(lines).start ?? NaN
    const begunWall = Number.isNaN(statedWall) ? begunMs : statedWall
    const plain = timed.map((phrase) => withPlainTimes(phrase, dayOf(begunWall)))
    const spans = spansIn(plain, begunWall, isThereNow)

    const toStartMs = (start: number): number => (start > begunWall ? toInstantMs(start) : begunMs)
    const { start = NaN, end = NaN } = spans[0] ?? {}
    if (!(start < end)) return start > begunWall ? { ...times, startAt: toInstant(toStartMs(start)) } : times
    const spansMs = spans.map((span) => [toStartMs(span.start), toInstantMs(span.end)] as const)
    const stated = fromWindows(spansMs, begunMs)
    return stated.timeUnreadable ? times : stated
}
