import type { ReportTimes } from '@motorway-traffic/shared'

import { toInstant } from '../../../common/clock.ts'

import { DATE, mergeSpans, readDate, toInstantMs, withoutDay } from './calendar.ts'
import { readTimeBlock, type TimeBlock } from './time-block.ts'

const ZONED_TIMESTAMP = /^2\d{3}-\d\d-\d\dT[\d:.]{5,18}(?:Z|[+-]\d\d:?\d\d)$/
const PLAIN_DATE = new RegExp(`^${DATE}$`)

const fromWall = (wall: number | undefined): number | null =>
    wall === undefined || Number.isNaN(wall) ? null : toInstantMs(wall)

const readTimestamp = (text: string): number | null => {
    if (PLAIN_DATE.test(text)) return fromWall(readDate(text))
    const ms = ZONED_TIMESTAMP.test(text) ? Date.parse(text) : NaN
    return Number.isNaN(ms) ? null : ms
}

const instantOrNull = (ms: number | null): string | null => (ms === null ? null : toInstant(ms))

const withoutWindows = (startMs: number | null, endMs: number | null, timeUnreadable = false): ReportTimes => ({
    startAt: instantOrNull(startMs),
    endAt: instantOrNull(endMs),
    windows: [],
    timeUnreadable,
})

const unreadable = (startMs: number | null): ReportTimes => withoutWindows(startMs, null, true)

export const fromWindows = (spansMs: readonly (readonly [number, number])[], startMs: number | null): ReportTimes => {
    const windows = spansMs
        .filter(([start, end]) => start < end)
        .map(([start, end]) => ({ startAt: toInstant(start), endAt: toInstant(end) }))
    const [first, last] = [windows[0], windows.at(-1)]
    if (first === undefined || last === undefined) return unreadable(startMs)
    return { startAt: first.startAt, endAt: last.endAt, windows, timeUnreadable: false }
}

const spansMsOf = ({ start = NaN, end = NaN, spans, exceptedDays }: TimeBlock): [number, number][] =>
    exceptedDays
        .reduce(withoutDay, mergeSpans(start < end ? [...spans, { start, end }] : spans))
        .map((span) => [toInstantMs(span.start), toInstantMs(span.end)])

/** The timestamp is exact where the text is not: it has seconds, and tells October's two hours from 2 to 3 apart. */
export const readReportTimes = (lines: readonly string[], startTimestamp: string): ReportTimes => {
    const block = readTimeBlock(lines)
    const stampMs = readTimestamp(startTimestamp)
    const startMs = stampMs ?? fromWall(block.start)
    const endMs = fromWall(block.end)

    const isStartLost = startMs === null && block.start !== undefined
    const isEndLost = endMs === null && block.end !== undefined
    const hasUnreadLine = block.unreadLines.some((line) => stampMs === null || !/^Beginn: (?!.*Ende)/.test(line))
    if (isStartLost || isEndLost || hasUnreadLine) return unreadable(startMs)

    const hasPeriod = block.start !== undefined && block.end !== undefined
    if (block.spans.length > 0 || (hasPeriod && block.exceptedDays.length > 0)) {
        return fromWindows(spansMsOf(block), startMs)
    }
    if (startMs !== null && endMs !== null) return fromWindows([[startMs, endMs]], startMs)

    const namesNoTime = block.start === undefined && block.end === undefined
    const isHeadingEmpty = block.heading === 'windows' || (block.heading !== null && namesNoTime)
    return isHeadingEmpty ? unreadable(startMs) : withoutWindows(startMs, endMs)
}
