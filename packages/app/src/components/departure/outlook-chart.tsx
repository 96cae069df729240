import { DEPARTURE_STATES, outlookOf, type RouteCheckAnswer, WORKS_HORIZON_MS } from '@motorway-traffic/shared'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { maxTextGrowth, sizes } from '../../theme'
import { Box, Text } from '../ui/primitives'

import { type OutlookDay, outlookDays } from './outlook-days'
import { OutlookWeek } from './outlook-week'
import { StateBar } from './state-bar'

const AXIS_HOURS = ['00', '06', '12', '18']

const Legend = ({ days }: { days: readonly OutlookDay[] }): ReactElement => {
    const { t } = useTranslation('departure')
    const shown = DEPARTURE_STATES.filter((state) =>
        days.some(({ parts }) => parts.some((part) => part.state === state))
    )
    return (
        <Box aria-hidden flexDirection="row" flexWrap="wrap" columnGap="m">
            {shown.map((state) => (
                <Box key={state} flexDirection="row" alignItems="center" gap="xs">
                    <Box width={sizes.outlook.swatch} height={sizes.outlook.swatch} backgroundColor="recessed">
                        <StateBar state={state} />
                    </Box>
                    <Text variant="caption" color="textSoft">
                        {t(`state.${state}`)}
                    </Text>
                </Box>
            ))}
        </Box>
    )
}

interface OutlookChartProps {
    answer: RouteCheckAnswer
    nowMs: number
    departMs: number
    onPick: (departMs: number) => void
}

/** The route's next 14 days at a glance, by time of departure. */
export const OutlookChart = ({ answer, nowMs, departMs, onPick }: OutlookChartProps): ReactElement => {
    const { t } = useTranslation('departure')
    const days = useMemo(() => outlookDays(outlookOf(answer, nowMs)), [answer, nowMs])
    const sureDays = days.filter(({ startMs }) => startMs <= nowMs + WORKS_HORIZON_MS).length
    const week = { nowMs, departMs, onPick }
    const { unchecked, noMotorway } = answer.verdict
    return (
        <Box gap="xs">
            {(unchecked.length > 0 || noMotorway) && (
                <Text variant="caption" color="works">
                    {t('unchecked')}
                </Text>
            )}
            <Box aria-hidden flexDirection="row" style={{ marginLeft: sizes.outlook.label }}>
                {AXIS_HOURS.map((hour) => (
                    <Box key={hour} flex={1} paddingLeft="xs" borderLeftWidth={sizes.hairline} borderColor="outline">
                        <Text variant="caption" maxFontSizeMultiplier={maxTextGrowth.underGlyph}>
                            {hour}:00
                        </Text>
                    </Box>
                ))}
            </Box>
            <OutlookWeek {...week} days={days.slice(0, sureDays)} label={t('thisWeek')} />
            <Text variant="caption" aria-hidden>
                {t('lessCertain')}
            </Text>
            <OutlookWeek {...week} days={days.slice(sureDays)} label={t('lessCertain')} />
            <Legend days={days} />
        </Box>
    )
}
