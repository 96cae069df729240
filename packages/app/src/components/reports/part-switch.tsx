import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../ui/icon-button'
import { Box, Text } from '../ui/primitives'

interface PartSwitchProps {
    index: number
    count: number
    onChange: (index: number) => void
}

/** Leafs through the reports that share a row. */
export const PartSwitch = ({ index, count, onChange }: PartSwitchProps): ReactElement => {
    const { t } = useTranslation('reports', { keyPrefix: 'detail' })
    return (
        <Box flexDirection="row" alignItems="center" paddingHorizontal="xs" backgroundColor="recessed">
            <IconButton
                icon={ChevronLeft}
                label={t('previous')}
                onPress={() => onChange((index + count - 1) % count)}
            />
            <Text variant="detailStrong" textAlign="center" aria-live="polite" style={{ flex: 1 }}>
                {t('part', { number: index + 1, count })}
            </Text>
            <IconButton icon={ChevronRight} label={t('next')} onPress={() => onChange((index + 1) % count)} />
        </Box>
    )
}
