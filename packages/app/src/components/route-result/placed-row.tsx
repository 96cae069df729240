import type { RouteItem } from '@motorway-traffic/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { formatClock, formatKilometres } from '../../lib/format'
import { sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

interface PlacedRowProps {
    entry: RouteItem
    selected: boolean
    isPart: boolean
    onShowOnMap: () => void
    children: ReactNode
}

/** Puts where and when an item is passed beside its row, as a button that shows it on the map. */
export const PlacedRow = ({ entry, selected, isPart, onShowOnMap, children }: PlacedRowProps): ReactElement => {
    const { t } = useTranslation('routeResult')
    const [kilometre, time] = [t('kilometre', { km: formatKilometres(entry.alongM) }), formatClock(entry.passAt)]
    return (
        <Box
            flexDirection="row"
            paddingLeft={isPart ? 'l' : 'none'}
            borderTopWidth={sizes.hairline}
            borderColor="hairline"
            backgroundColor={selected ? 'recessed' : 'none'}
            testID={selected ? 'selected-row' : 'result-row'}
        >
            <Box flex={1}>{children}</Box>
            <Tappable
                aria-label={t('showOnMap', { where: `${kilometre}, ${time}` })}
                onPress={onShowOnMap}
                alignItems="flex-end"
                paddingTop="l"
                paddingRight="l"
                minWidth={sizes.placeColumn}
            >
                <Text variant="detailStrong">{kilometre}</Text>
                <Text variant="detail">{time}</Text>
                <Box paddingVertical="xs">
                    <Glyph icon={MapPin} color={selected ? 'text' : 'routeLine'} size="small" />
                </Box>
            </Tappable>
            {selected && (
                <Box
                    position="absolute"
                    left={0}
                    top={0}
                    bottom={0}
                    width={sizes.ring * 2}
                    backgroundColor="routeLine"
                />
            )}
        </Box>
    )
}
