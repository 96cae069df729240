import {
    DAY_MS,
    DEPARTURE_STEP_MS,
    type DepartureState,
    fromBerlinTime,
    HOUR_MS,
    type OutlookRun,
    toBerlinTime,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatClock, formatDay } from '../../lib/format'
import { formatEndClock } from '../reports/period-text'

export const HOURS_A_DAY = 24

interface Span {
    startMs: number
    endMs: number
}

/** A day in Germany, and how its departures fare. */
export interface OutlookDay extends Span {
    dayOfMonth: number
    parts: (Span & { state: DepartureState })[]
}

/** The midnights from today's to the one that ends the last day of the outlook. */
const midnightsOf = (nowMs: number, lastMs: number): number[] => {
    const today = toBerlinTime(nowMs)
    const midnights: number[] = []
    while ((midnights.at(-1) ?? nowMs) <= lastMs)
        midnights.push(fromBerlinTime({ ...today, day: today.day + midnights.length, hour: 0, minute: 0 }))
    return midnights
}

export const outlookDays = (outlook: readonly OutlookRun[]): OutlookDay[] => {
    const midnights = midnightsOf(outlook[0]?.firstMs ?? 0, outlook.at(-1)?.lastMs ?? 0)
    return midnights.slice(0, -1).map((startMs, index) => {
        const endMs = midnights[index + 1] ?? startMs
        const parts = outlook
            .map(({ state, firstMs, lastMs }, run) => ({
                state,
                startMs: Math.max(startMs, firstMs),
                endMs: Math.min(endMs, outlook[run + 1]?.firstMs ?? lastMs + DEPARTURE_STEP_MS),
            }))
            .filter((part) => part.startMs < part.endMs)
        // Berlin's noon is on the same date in UTC.
        return { startMs, endMs, parts, dayOfMonth: new Date(startMs + DAY_MS / 2).getUTCDate() }
    })
}

/** Where the clock stands, from 0 to 1. Only the two days on which it changes need the time zone. */
export const shareOfDay = ({ startMs, endMs }: Span, atMs: number): number => {
    if (endMs - startMs === DAY_MS || atMs >= endMs) return (atMs - startMs) / (endMs - startMs)
    const { hour, minute } = toBerlinTime(atMs)
    return (hour * HOUR_MS + (minute * HOUR_MS) / 60) / DAY_MS
}

/** The full hour that is nearest to a place on the day's bar. */
export const hourAt = ({ startMs }: Span, share: number): number => {
    const hour = Math.min(HOURS_A_DAY - 1, Math.max(0, Math.round(share * HOURS_A_DAY)))
    return fromBerlinTime({ ...toBerlinTime(startMs), hour })
}

/** What the day's bar shows, in words. */
export const spokenDay = (day: OutlookDay): string => {
    const said = day.parts
        .filter(({ state }) => state !== 'open')
        .map(({ state, startMs, endMs }) =>
            t(startMs === day.startMs && endMs === day.endMs ? 'departure:allDay' : 'departure:during', {
                state: t(`departure:state.${state}`),
                from: formatClock(startMs),
                to: formatEndClock(endMs),
            })
        )
    return `${formatDay(day.startMs)}: ${said.length === 0 ? t('departure:nothing') : said.join('. ')}`
}
