import { DAY_MS, type ReportTimes } from '@motorway-traffic/shared'

import { DATE, readDate, readTime, TIME, toInstantMs, type WallSpan } from '../calendar.ts'
import { firstMatch } from '../clean-text.ts'
import { fromWindows } from '../report-times.ts'
import { readTimeBlock } from '../time-block.ts'
import { dailySpans } from '../window-lines.ts'

const ABOUT = '(?:(?:voraussichtlich|ca\\.|etwa|zum|um) ){0,3}'
const MOMENT = `${ABOUT}(?:${DATE} ?)?${ABOUT}(?:${TIME})?`
const PERIOD = new RegExp(`(?:^| )(?:am ${DATE} )?(?:(?:von|vom|ab) ${MOMENT} ?)?bis (?=${ABOUT}\\d)${MOMENT}$`)
const EVERY_DAY = new RegExp(`täglich (?:zwischen|von) ${TIME} (?:und|bis) ${TIME}$`)

const dayOf = (wall: number): number => wall - (wall % DAY_MS)

const periodIn = (phrases: readonly string[], begunWall: number): WallSpan => {
    const [day, startDay = day, startTime, endDay = startDay, endTime] = firstMatch(phrases, PERIOD)
    const firstDay = startDay === undefined ? dayOf(begunWall) : readDate(startDay)
    const start = (startDay ?? startTime) === undefined ? begunWall : firstDay + readTime(startTime ?? '00:00')
    if (endTime === undefined) return { start, end: readDate(endDay) + DAY_MS }

    const end = (endDay === undefined ? firstDay : readDate(endDay)) + readTime(endTime)
    const isOverMidnight = end <= start && endDay === startDay
    return { start, end: isOverMidnight ? end + DAY_MS : end }
}

/** A warning's end is only in its text: "bis 04.06.2025 ca. 10:00 Uhr". One that it has already outlasted is no end. */
export const withStatedTimes = (
    times: ReportTimes,
    lines: readonly string[],
    phrases: readonly string[]
): ReportTimes => {
    if (times.endAt !== null || times.startAt === null || times.timeUnreadable) return times
    const begunMs = Date.parse(times.startAt)
    const period = periodIn(
        phrases.filter((phrase) => !EVERY_DAY.test(phrase)),
        readTimeBlock(lines).start ?? begunMs
    )
    if (!(period.start < period.end)) return times

    const [from, until] = firstMatch(phrases, EVERY_DAY)
    const days = from === undefined ? null : dailySpans(dayOf(period.start), dayOf(period.end - 1), from, until)
    const spans = days?.every(({ start, end }) => start < end) === true ? days : [period]
    const spansMs = spans.map(({ start, end }) => [Math.max(begunMs, toInstantMs(start)), toInstantMs(end)] as const)
    const stated = fromWindows(spansMs, begunMs)
    return stated.timeUnreadable ? times : stated
}
