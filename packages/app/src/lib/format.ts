import { BERLIN_ZONE, HOUR_MS, MINUTE_MS } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { locale } from './language'

const MAX_KEPT_TEXTS = 2000

/** `Intl` is slow on a phone and lists repeat their times, so texts are kept. Each holds for `stepMs`. */
const berlinFormat = (
    options: Intl.DateTimeFormatOptions,
    stepMs = HOUR_MS
): ((instant: number | string) => string) => {
    let format: Intl.DateTimeFormat | undefined
    const texts = new Map<number, string>()
    return (instant) => {
        const step = Math.floor(new Date(instant).getTime() / stepMs)
        format ??= new Intl.DateTimeFormat(locale, { timeZone: BERLIN_ZONE, ...options })
        const text = texts.get(step) ?? format.format(step * stepMs)
        if (texts.size >= MAX_KEPT_TEXTS) texts.clear()
        texts.set(step, text)
        return text
    }
}

/** 20:05 */
export const formatClock = berlinFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }, MINUTE_MS)
/** Sat */
export const formatWeekday = berlinFormat({ weekday: 'short' })
/** 20 Jun */
export const formatDayOfMonth = berlinFormat({ day: 'numeric', month: 'short' })
/** Sat 20 Jun, without the stop and the comma that German would put after the weekday. */
export const formatDay = (instant: number | string): string =>
    `${formatWeekday(instant).replace('.', '')} ${formatDayOfMonth(instant)}`
/** 20 Jun 2026 */
export const formatDate = berlinFormat({ day: 'numeric', month: 'short', year: 'numeric' })

export const isSameDay = (first: number | string, second: number | string): boolean =>
    formatDate(first) === formatDate(second)

/** The time, and the day too when it is not that of `reference`. */
export const formatMoment = (instant: number | string, reference: number | string): string =>
    isSameDay(instant, reference) ? formatClock(instant) : `${formatDay(instant)}, ${formatClock(instant)}`

const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 })

export const formatNumber = (value: number): string => numberFormat.format(value)

/** Kilometres without the unit, with a decimal below 10. */
export const formatKilometres = (metres: number): string =>
    formatNumber(Math.abs(metres) < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000))

export const formatDistance = (metres: number): string => `${formatKilometres(metres)} km`

/** Anything over zero is at least a minute. */
export const formatDuration = (seconds: number): string => {
    const total = Math.max(Math.round(seconds / 60), Math.sign(seconds))
    const [hours, minutes] = [Math.floor(total / 60), total % 60]
    if (hours === 0) return t('common:minutes', { minutes })
    return minutes === 0 ? t('common:hours', { hours }) : t('common:hoursAndMinutes', { hours, minutes })
}

/** "12 free · 14:05", leaving out what is missing. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
    facts.filter((fact) => typeof fact === 'string' && fact !== '').join(' · ')

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

/** Keeps a figure with its unit, or a short phrase on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0')
