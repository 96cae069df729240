import { DAY_MS, endMsOf, type Period, periodsOf, type ReportTimes, startMsOf } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDayOfMonth, formatWeekday } from '../../lib/format'

import { dayNumberOf, fitsInADay, formatEndClock, formatHours, periodText } from './period-text'

const WEEK = [0, 1, 2, 3, 4, 5, 6]
const FIRST_MONDAY = 4
const SHORTEST_SERIES = 3

interface Occurrence {
    period: Period
    day: number
    /** Null when it is too long to recur daily. */
    hours: string | null
}

/** The same hours on every one of some weekdays, from the first day to the last. */
type Series = [Occurrence, ...Occurrence[]]

/** Monday is 0. */
const weekdayOfDay = (day: number): number => (day - FIRST_MONDAY) % WEEK.length
const weekdaysOf = (series: Series): Set<number> => new Set(series.map(({ day }) => weekdayOfDay(day)))
const lastOf = (series: Series): Occurrence => series.at(-1) ?? series[0]

const countDays = (weekdays: Set<number>, firstDay: number, lastDay: number): number =>
    Array.from({ length: lastDay - firstDay + 1 }, (_, index) => weekdayOfDay(firstDay + index)).filter((weekday) =>
        weekdays.has(weekday)
    ).length

const hasNoGap = (series: Series): boolean =>
    countDays(weekdaysOf(series), series[0].day, lastOf(series).day) === series.length

const toSeries = (periods: readonly Period[]): Series[] => {
    const all: Series[] = []
    const latest = new Map<string | null, Series>()
    for (const period of periods) {
        const hours = fitsInADay(period) ? formatHours(period) : null
        const next = { period, hours, day: hours === null ? 0 : dayNumberOf(startMsOf(period)) }
        const open = latest.get(hours)
        if (hours !== null && open !== undefined && hasNoGap([...open, next])) {
            open.push(next)
        } else {
            const series: Series = [next]
            all.push(series)
            latest.set(hours, series)
        }
    }
    return all
        .flatMap((series) => (series.length < SHORTEST_SERIES ? series.map((one): Series => [one]) : [series]))
        .sort(([first], [second]) => startMsOf(first.period) - startMsOf(second.period))
}

const weekdaysText = (weekdays: Set<number>): string => {
    if (weekdays.size === WEEK.length) return t('reports:daily')
    const name = (weekday: number): string => formatWeekday((FIRST_MONDAY + weekday) * DAY_MS)
    return WEEK.filter((weekday) => weekdays.has(weekday) && !weekdays.has(weekday - 1))
        .map((first) => {
            const last = WEEK.find((weekday) => weekday >= first && !weekdays.has(weekday + 1)) ?? first
            return last === first ? name(first) : `${name(first)}${last === first + 1 ? ', ' : '–'}${name(last)}`
        })
        .join(', ')
}

const seriesText = (series: Series, nowMs: number, hasBegun: boolean): string => {
    const [first, last] = [series[0], lastOf(series)]
    if (first === last) return periodText(first.period, nowMs)

    const endMs = endMsOf(last.period)
    const endDay = formatDayOfMonth(endMs - 1)
    // A bare date would leave open whether the night that begins on it is included.
    const end = dayNumberOf(endMs - 1) === last.day ? endDay : `${endDay}, ${formatEndClock(endMs)}`
    // Works that only pause for the weekend give no first day, which would make them look planned.
    const today = dayNumberOf(nowMs)
    const goesOn = hasBegun && countDays(weekdaysOf(series), today + 1, first.day - 1) === 0
    const span =
        first.day <= today || goesOn
            ? t('reports:until', { end })
            : `${formatDayOfMonth(startMsOf(first.period))} – ${end}`
    return `${weekdaysText(weekdaysOf(series))}, ${formatHours(first.period)}, ${span}`
}

/** The periods that are not over, earliest first. Windows share a line only where it gives exactly those windows. */
export const scheduleLines = (report: ReportTimes, nowMs: number): string[] => {
    if (report.timeUnreadable) return [t('reports:timeUnreadable')]
    const remaining = periodsOf(report).filter((period) => endMsOf(period) > nowMs)
    return toSeries(remaining).map((series, index, all) => {
        const period = seriesText(series, nowMs, startMsOf(periodsOf(report)[0] ?? report) <= nowMs)
        // The "until" of the line above is not the end of it all.
        return (all[index - 1]?.length ?? 1) > 1 ? t('reports:also', { period }) : period
    })
}
