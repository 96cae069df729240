import type { ParkingArea } from '@motorway-traffic/shared'
import Truck from 'lucide-react-native/icons/truck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '../../hooks/use-now'
import { formatMoment, joinFacts } from '../../lib/format'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'

import { liveCountOf } from './service-words'

export const TruckBadge = ({ area }: { area: ParkingArea }): ReactElement | null => {
    const { t } = useTranslation('services')
    const nowMs = useNow()
    const live = liveCountOf(area, nowMs)
    if (live === undefined && area.truckSpaces === 0) return null

    const isCurrent = live !== undefined && !live.isStale
    const ink = isCurrent ? 'ink' : 'textQuiet'
    const fill = live?.free === 0 ? 'warning' : 'free'
    const count = live?.free === 0 ? t('full') : t('free', { count: live?.free ?? 0 })
    return (
        <Box
            alignSelf="flex-start"
            flexDirection="row"
            alignItems="center"
            gap="xs"
            marginTop="xs"
            paddingHorizontal="s"
            borderRadius="round"
            backgroundColor={isCurrent ? fill : 'recessed'}
        >
            <Glyph icon={Truck} color={ink} size="small" />
            <Text variant={isCurrent ? 'detailStrong' : 'detail'} color={ink} style={{ flexShrink: 1 }}>
                {live === undefined
                    ? t('noLiveData')
                    : joinFacts(count, live.isStale && formatMoment(live.updatedAt, nowMs))}
            </Text>
        </Box>
    )
}
