import type { RouteItem } from '@motorway-traffic/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { formatClock, formatKilometres } from '../../lib/format'
import { maxTextGrowth, sizes, theme } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { Tappable, type TappableProps } from '../ui/tappable'

const BESIDE: TappableProps = {
    alignItems: 'flex-end',
    paddingTop: 'm',
    paddingLeft: 'xs',
    minWidth: sizes.placeColumn,
}
const BELOW: TappableProps = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 's' }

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
    // Large text needs the whole width for the row's own words.
    const isBelow = useWindowDimensions().fontScale > maxTextGrowth.bar
    return (
        <Box
            flexDirection={isBelow ? 'column' : 'row'}
            paddingLeft={isPart ? 'l' : 'none'}
            borderTopWidth={sizes.hairline}
            borderColor="hairline"
            backgroundColor={selected ? 'recessed' : 'none'}
            testID={selected ? 'selected-row' : 'result-row'}
        >
            <Box flex={isBelow ? undefined : 1}>{children}</Box>
            <Tappable
                aria-label={t('showOnMap', { where: `${kilometre}, ${time}` })}
                onPress={onShowOnMap}
                paddingRight="l"
                paddingBottom="xs"
                {...(isBelow ? BELOW : BESIDE)}
            >
                <Text variant="detailStrong">{kilometre}</Text>
                <Text variant="detail">{time}</Text>
                <Glyph icon={MapPin} color={selected ? 'text' : 'routeLine'} size="small" />
            </Tappable>
            {selected && (
                <Box
                    position="absolute"
                    left={0}
                    top={0}
                    bottom={0}
                    width={theme.spacing.xs}
                    backgroundColor="routeLine"
                />
            )}
        </Box>
    )
}
