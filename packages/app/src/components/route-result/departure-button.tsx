import { type RouteCheckAnswer, SECOND_MS } from '@motorway-traffic/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, formatMoment, isSameDay } from '../../lib/format'
import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { DepartureDialog } from './departure-dialog'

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
    const arriveMs =
        answer === undefined ? null : Date.parse(answer.departAt) + answer.route.durationTrafficS * SECOND_MS
    // The arrival's day follows from the duration beside it.
    const arriving = arriveMs === null ? '' : t('arrive', { time: formatClock(arriveMs) })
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
