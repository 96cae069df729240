import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Split from 'lucide-react-native/icons/split'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDistance, formatDuration } from '../../lib/format'
import { Button } from '../ui/button'
import { Glyph } from '../ui/glyph'
import { InsetCard } from '../ui/inset-card'
import { Box, Text } from '../ui/primitives'

import type { Trip } from './use-trip'

const signed = (value: number, format: (size: number) => string): string =>
    `${value < 0 ? '−' : '+'}${format(Math.abs(value))}`

export const WayRound = ({ trip }: { trip: Trip }): ReactElement | null => {
    const { t } = useTranslation('routeResult', { keyPrefix: 'wayRound' })
    if (trip.wayRound === undefined) return null

    const { data, failure, refreshing, refresh } = trip.wayRound
    const detour = data?.detour ?? null
    if (detour?.status === 'no-way') return <Text variant="detail">{t('none')}</Text>
    if (detour?.status !== 'found') {
        const busy = refreshing || (failure === undefined && data === undefined)
        return (
            <Button
                look="outlined"
                icon={RefreshCw}
                busy={busy}
                label={t(busy ? 'searching' : 'failed')}
                onPress={refresh}
            />
        )
    }

    const extra = `${signed(detour.extraS, formatDuration)}, ${signed(detour.extraM, formatDistance)}`
    if (!trip.isOnWayRound) {
        return (
            <Button
                look="plain"
                backgroundColor="recessed"
                icon={Split}
                label={t('take', { extra })}
                onPress={() => trip.takeWayRound(true)}
            />
        )
    }
    return (
        <InsetCard flexDirection="row" flexWrap="wrap" alignItems="center" padding="none" paddingLeft="m">
            <Glyph icon={Split} />
            <Box flexGrow={1} paddingVertical="xs">
                <Text variant="detailStrong">{t('taken')}</Text>
                <Text variant="detail">{extra}</Text>
            </Box>
            <Button look="plain" paddingHorizontal="m" label={t('back')} onPress={() => trip.takeWayRound(false)} />
        </InsetCard>
    )
}
