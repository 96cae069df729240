import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { sizes, theme } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

interface RefreshButtonProps {
    refreshing: boolean
    refresh: () => void
    label?: string
}

export const RefreshButton = ({ refreshing, refresh, label }: RefreshButtonProps): ReactElement => {
    const { t } = useTranslation()
    return (
        <Tappable
            aria-label={label ?? t('refresh')}
            aria-busy={refreshing}
            onPress={refresh}
            alignItems="center"
            justifyContent="center"
        >
            {refreshing ? (
                <Box width={sizes.glyph.large} aria-hidden>
                    <ActivityIndicator color={theme.colors.text} />
                </Box>
            ) : (
                <Glyph icon={RefreshCw} color="text" />
            )}
        </Tappable>
    )
}
