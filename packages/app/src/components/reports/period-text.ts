import { DAY_MS, endMsOf, type Period, startMsOf, toBerlinTime } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatClock, formatDate, formatDay, isSameDay } from '../../lib/format'

// Further off than this, the year says more than the weekday and the hour.
const NEAR_MS = 30 * DAY_MS

/** Midnight ends the day before it. */
export const formatEndClock = (endMs: number): string => formatClock(endMs).replace('00:00', '24:00')

/** A time of passing, which is only an estimate. It names its day unless that is the day of `referenceMs`. */
export const roughMoment = (at: string, referenceMs: number): string => {
    const time = t('reports:about', { time: formatClock(at) })
    return isSameDay(at, referenceMs) ? time : `${formatDay(at)} ${time}`
}

const formatEdge = (dayMs: number, clock: string, referenceMs: number): string => {
    if (Math.abs(dayMs - referenceMs) > NEAR_MS) return formatDate(dayMs)
    return isSameDay(dayMs, referenceMs) ? clock : `${formatDay(dayMs)}, ${clock}`
}

export const formatHours = (period: Period): string =>
    `${formatClock(startMsOf(period))}–${formatEndClock(endMsOf(period))}`

/** Whether two clock times describe it without doubt. */
export const fitsInADay = (period: Period): boolean =>
    endMsOf(period) - startMsOf(period) < DAY_MS ||
    (Number.isFinite(endMsOf(period) - startMsOf(period)) && isSameDay(startMsOf(period), endMsOf(period) - 1))

/** Counts Berlin's calendar days. */
export const dayNumberOf = (instantMs: number): number => {
    const { year, month, day } = toBerlinTime(instantMs)
    return Date.UTC(year, month - 1, day) / DAY_MS
}

/** One period as seen from `referenceMs`: a long one that has begun gives only its end. */
export const periodText = (period: Period, referenceMs: number): string => {
    const [startMs, endMs] = [startMsOf(period), endMsOf(period)]
    if (fitsInADay(period)) return `${formatDay(startMs)}, ${formatHours(period)}`

    const start = (): string => formatEdge(startMs, formatClock(startMs), referenceMs)
    const end = (): string => formatEdge(endMs - 1, formatEndClock(endMs), referenceMs)
    const hasBegun = startMs <= referenceMs
    if (period.endAt !== null) return hasBegun ? t('reports:until', { end: end() }) : `${start()} – ${end()}`
    if (period.startAt === null) return t('reports:noTimes')
    return t(hasBegun ? 'reports:since' : 'reports:from', { start: start() })
}
