import { useNavigation } from '@react-navigation/native'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RouteCheck } from '../../hooks/use-route-check'
import { joinFacts } from '../../lib/format'
import { floatingShadow, maxTextGrowth } from '../../theme'
import { ShareButton } from '../share/share-button'
import { RefreshButton } from '../status/refresh-button'
import { Glyph } from '../ui/glyph'
import { IconButton } from '../ui/icon-button'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

interface RouteBarProps {
    check: RouteCheck
    onEdit: () => void
    onReverse: () => void
}

export const RouteBar = ({ check, onEdit, onReverse }: RouteBarProps): ReactElement => {
    const { t } = useTranslation(['common', 'routeResult'])
    const navigation = useNavigation()
    const { points, refreshing, refresh } = check
    const names = points.map(({ label }) => label)
    const stops = points.length > 2 && t('routeResult:stops', { count: points.length - 2 })
    return (
        <Box flexDirection="row" alignItems="center" backgroundColor="page" borderRadius="card" style={floatingShadow}>
            <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
            <Tappable
                aria-label={t('routeResult:editLabel', { points: names.join(', ') })}
                onPress={onEdit}
                flex={1}
                flexDirection="row"
                alignItems="center"
                gap="xs"
                paddingRight="xs"
            >
                <Box flex={1}>
                    <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={maxTextGrowth.bar}>
                        {joinFacts(names[0], stops)}
                    </Text>
                    <Text variant="detailStrong" numberOfLines={1} maxFontSizeMultiplier={maxTextGrowth.bar}>
                        → {names.at(-1)}
                    </Text>
                </Box>
                <Glyph icon={Pencil} size="small" />
            </Tappable>
            <IconButton icon={ArrowUpDown} label={t('routeResult:reverse')} onPress={onReverse} />
            {check.data !== undefined && <ShareButton points={points} answer={check.data} />}
            <RefreshButton refreshing={refreshing} refresh={refresh} />
        </Box>
    )
}
