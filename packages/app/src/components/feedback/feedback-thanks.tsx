import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'
import { useShieldOnChange } from '../ui/tap-shield'

export const FeedbackThanks = (): ReactElement => {
    const { t } = useTranslation('feedback')
    useShieldOnChange()
    return (
        <Box flex={1} alignItems="center" justifyContent="center" gap="s" padding="xxl" role="alert" accessible>
            <Box padding="m" marginBottom="s" borderRadius="round" backgroundColor="free">
                <Glyph icon={Check} color="ink" size="hero" />
            </Box>
            <Text variant="title">{t('thanks')}</Text>
            <Text color="textSoft" textAlign="center">
                {t('received')}
            </Text>
        </Box>
    )
}
