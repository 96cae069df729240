import { MINUTE_MS, type RouteCheckAnswer } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatClock, formatMoment, isSameDay } from '../../lib/format'
import { shortMoment } from '../verdict/short-moment'

/** Whole minutes from the departure, so that it agrees with the duration beside it. */
export const arrivalOf = ({ departAt, verdict }: RouteCheckAnswer): string => {
    const departMs = Date.parse(departAt)
    return shortMoment(
        departMs + Math.round((Date.parse(verdict.arriveAt) - departMs) / MINUTE_MS) * MINUTE_MS,
        departMs
    )
}

export const leavingText = (departAt: string | null, nowMs: number): string => {
    if (departAt === null || Date.parse(departAt) <= nowMs) return t('departure:now')
    return isSameDay(departAt, nowMs)
        ? t('departure:leave', { time: formatClock(departAt) })
        : formatMoment(departAt, nowMs)
}

/** Null is now, which moves on with the clock. */
export const toDepartAt = (departMs: number, nowMs: number): string | null =>
    departMs <= nowMs ? null : new Date(departMs).toISOString()

export interface DepartureProps {
    nowMs: number
    onChange: (departAt: string | null) => void
}
