import { DAY_MS } from '@motorway-traffic/shared'

import { DATE, readDate, readTime, TIME, type WallSpan } from './calendar.ts'
import { isFormalLine } from './clean-text.ts'
import { isPlaceLine } from './place-names.ts'
import { readWindowLine } from './window-lines.ts'

const MAX_LINES = 200
const MAX_SPANS = 2500
const MAX_EXCEPTED_DAYS = 400

const MOMENT = `${DATE}(?:,?(?: um)? ${TIME})?`
const PERIOD = new RegExp(`^(?:Zeitraum: ?)?(?:Beginn: ${MOMENT})? ?(?:Ende: ${MOMENT})?\\.?$`)
const PERIOD_HEADING = /^Zeitraum(?: dieser Bauphase)?:$/
const WINDOWS_HEADING = /zu folgenden Zeiträumen gültig:$/
const EXCEPTIONS_HEADING = /^Die \S+ gilt nicht an folgenden Tagen: ?/
const DAY_LIST = new RegExp(`^(?:${DATE}(?:, ?| und |[.,]?$)){0,${MAX_EXCEPTED_DAYS}}$`)
// The end of the whole project is not the item's, and the time after "seit" is in UTC in some years.
const BESIDE_THE_POINT = /^\(Ende der Gesamtmaßnahme:|, seit \d/
const NAMES_A_TIME = /^(?:Beginn|Ende|Jeden|Zeitraum)\b|\d\.\d{1,2}\.\d|\d:\d\d|\bUhr\b/

/** What the first block of a description says, in wall time. NaN stands for an impossible date. */
export interface TimeBlock {
    start?: number
    end?: number
    spans: WallSpan[]
    exceptedDays: number[]
    heading: 'period' | 'windows' | 'exceptions' | null
    unreadLines: string[]
}

/** Later blocks are free text, and the dates in them are not the item's. */
const firstBlockOf = (lines: readonly string[]): string[] => {
    const fromText = lines.slice(lines.findIndex((line) => line !== ''))
    const end = fromText.findIndex((line) => line === '' || isPlaceLine(line))
    return end === -1 ? fromText : fromText.slice(0, end)
}

const takeExceptions = (block: TimeBlock, line: string): boolean => {
    if (EXCEPTIONS_HEADING.test(line)) block.heading = 'exceptions'
    const days = line.replace(EXCEPTIONS_HEADING, '')
    if (block.heading !== 'exceptions' || !DAY_LIST.test(days)) return false
    block.exceptedDays.push(...(days.match(new RegExp(DATE, 'g')) ?? []).map((day) => readDate(day)))
    return block.exceptedDays.length <= MAX_EXCEPTED_DAYS && !block.exceptedDays.includes(NaN)
}

const takeHeading = (block: TimeBlock, line: string): boolean => {
    if (PERIOD_HEADING.test(line)) block.heading = 'period'
    else if (WINDOWS_HEADING.test(line)) block.heading = 'windows'
    else return false
    return true
}

const takePeriod = (block: TimeBlock, line: string): boolean => {
    const [, startDay, startTime = '00:00', endDay, endTime] = PERIOD.exec(line) ?? []
    const isSecondPeriod = (startDay !== undefined && 'start' in block) || (endDay !== undefined && 'end' in block)
    if (isSecondPeriod) return false
    if (startDay !== undefined) block.start = readDate(startDay) + readTime(startTime)
    if (endDay !== undefined) block.end = readDate(endDay) + (endTime === undefined ? DAY_MS : readTime(endTime))
    return (startDay ?? endDay) !== undefined
}

const takeWindows = (block: TimeBlock, line: string): boolean => {
    const spans = block.heading === 'exceptions' ? null : readWindowLine(line)
    block.spans.push(...(spans ?? []))
    return spans !== null && block.spans.length <= MAX_SPANS
}

const take = (block: TimeBlock, line: string): boolean =>
    takeExceptions(block, line) ||
    (isFormalLine(line) && (takeHeading(block, line) || takePeriod(block, line) || takeWindows(block, line))) ||
    BESIDE_THE_POINT.test(line) ||
    (block.heading !== 'windows' && !NAMES_A_TIME.test(line))

export const readTimeBlock = (lines: readonly string[]): TimeBlock => {
    const block: TimeBlock = { spans: [], exceptedDays: [], heading: null, unreadLines: [] }
    for (const [index, line] of firstBlockOf(lines).entries()) {
        const isPastLimits = index >= MAX_LINES || block.spans.length > MAX_SPANS
        if (isPastLimits || !take(block, line)) block.unreadLines.push(line)
        if (isPastLimits) break
    }
    return block
}
