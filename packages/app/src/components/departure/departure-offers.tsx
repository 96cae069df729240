import { nearestDepartures, outlookOf, type RouteCheckAnswer } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, isSameDay } from '../../lib/format'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'
import { shortMoment, weekdayAndClock } from '../verdict/short-moment'

import { type DepartureProps, toDepartAt } from './trip-times'

/** Buttons for the nearest departures that get through, when this one does not or only just. */
export const DepartureOffers = ({
    answer,
    nowMs,
    onChange,
}: DepartureProps & { answer: RouteCheckAnswer }): ReactElement | null => {
    const { t } = useTranslation('departure')
    const { level, closeCall } = answer.verdict
    if (level !== 'closed' && closeCall?.closes !== true) return null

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
    const buttons = offers.flatMap(([words, atMs]) =>
        atMs === undefined ? (
            []
        ) : (
            <Tappable
                key={words}
                flexGrow={1}
                flexBasis={0}
                justifyContent="center"
                paddingHorizontal="s"
                borderRadius="input"
                backgroundColor="recessed"
                onPress={() => onChange(toDepartAt(atMs, nowMs))}
            >
                <Text variant="detailStrong" color="routeLine" textAlign="center">
                    {atMs === nowMs ? t('now') : t(words, { time: timeOf(atMs) })}
                </Text>
            </Tappable>
        )
    )
    return buttons.length === 0 ? null : (
        <Box flexDirection="row" gap="s">
            {buttons}
        </Box>
    )
}
