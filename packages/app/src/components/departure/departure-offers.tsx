import { nearestDepartures, outlookOf, type RouteCheckAnswer } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, isSameDay } from '../../lib/format'
import { OfferButton } from '../ui/offer-button'
import { shortMoment, weekdayAndClock } from '../verdict/short-moment'

import { type DepartureProps, toDepartAt } from './trip-times'

/** Buttons for the nearest departures that get through, when this one does not or only just. */
export const DepartureOffers = ({
    answer,
    nowMs,
    onChange,
}: DepartureProps & { answer: RouteCheckAnswer }): ReactElement[] => {
    const { t } = useTranslation('departure')
    const { level, closeCall } = answer.verdict
    if (level !== 'closed' && closeCall?.closes !== true) return []

    const departMs = Date.parse(answer.departAt)
    const { beforeMs, afterMs } = nearestDepartures(outlookOf(answer, nowMs), departMs)
    const timeOf = (atMs: number): string => {
        if (!isSameDay(atMs, departMs)) return shortMoment(atMs, departMs)
        return isSameDay(atMs, nowMs) ? formatClock(atMs) : weekdayAndClock(atMs)
    }
    const offers = [
        ['leaveBefore', beforeMs],
        ['leaveAfter', afterMs],
    ] as const
    return offers.flatMap(([words, atMs]) =>
        atMs === undefined ? (
            []
        ) : (
            <OfferButton
                key={words}
                label={atMs === nowMs ? t('now') : t(words, { time: timeOf(atMs) })}
                onPress={() => onChange(toDepartAt(atMs, nowMs))}
            />
        )
    )
}
