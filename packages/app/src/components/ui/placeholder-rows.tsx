import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { sizes } from '../../theme'

import { Box } from './primitives'

const ROW_COUNT = 4

export const PlaceholderRows = (): ReactElement => {
    const { t } = useTranslation()
    return (
        <Box role="progressbar" accessible aria-label={t('loading')} padding="l" gap="m">
            {Array.from({ length: ROW_COUNT }, (_, index) => (
                <Box key={index} height={sizes.floatingButton} borderRadius="card" backgroundColor="recessed" />
            ))}
        </Box>
    )
}
