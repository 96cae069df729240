import { MINUTE_MS, type RouteCheckAnswer } from '@motorway-traffic/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, formatMoment, formatWeekday, isSameDay } from '../../lib/format'
import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { DepartureDialog } from './departure-dialog'

// Whole minutes, so that it agrees with the duration beside it.
const arrivalOf = ({ departAt, route }: RouteCheckAnswer): string => {
    const arriveMs = Date.parse(departAt) + Math.round(route.durationTrafficS / 60) * MINUTE_MS
    return `${isSameDay(arriveMs, departAt) ? '' : `${formatWeekday(arriveMs)} `}${formatClock(arriveMs)}`
}

interface DepartureButtonProps {
    departAt: string | null
    answer: RouteCheckAnswer | undefined
    nowMs: number
    onChange: (departAt: string | null) => void
}

export const DepartureButton = ({ departAt, answer, nowMs, onChange }: DepartureButtonProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const [open, setOpen] = useState(false)
    const later = (at: string): string =>
        isSameDay(at, nowMs) ? t('departure.confirm', { time: formatClock(at) }) : formatMoment(at, nowMs)
    const leaving = departAt === null ? t('departure.now') : later(departAt)
    const arriving = answer === undefined ? '' : t('arrive', { time: arrivalOf(answer) })
    return (
        <>
            <Tappable
                aria-label={[t('departure.change'), leaving, arriving].join('. ')}
                onPress={() => setOpen(true)}
                flexDirection="row"
                alignItems="center"
                gap="xs"
                paddingLeft="m"
                paddingRight="s"
                borderRadius="input"
                borderWidth={sizes.hairline}
                borderColor="outline"
            >
                <Box flexShrink={1}>
                    <Text variant="detailStrong">{leaving}</Text>
                    {arriving !== '' && <Text variant="detail">{arriving}</Text>}
                </Box>
                <Glyph icon={ChevronDown} size="small" />
            </Tappable>
            {open && (
                <DepartureDialog
                    departAt={departAt}
                    nowMs={nowMs}
                    onChoose={(chosen) => {
                        setOpen(false)
                        onChange(chosen)
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    )
}
