import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { sizes } from '../../theme'

import { Box } from './primitives'

export const PlaceholderRows = ({ count = 4 }: { count?: number }): ReactElement => {
    const { t } = useTranslation()
    return (
        <Box role="progressbar" accessible aria-label={t('loading')} padding="l" gap="m">
            {Array.from({ length: count }, (_, index) => (
                <Box key={index} height={sizes.floatingButton} borderRadius="card" backgroundColor="recessed" />
            ))}
        </Box>
    )
}
