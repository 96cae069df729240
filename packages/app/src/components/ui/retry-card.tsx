import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './button'
import { ErrorText } from './error-text'
import { Glyph } from './glyph'
import { InsetCard } from './inset-card'
import { Box } from './primitives'

interface RetryCardProps {
    message: string
    onRetry: () => void
    busy?: boolean
}

export const RetryCard = ({ message, onRetry, busy }: RetryCardProps): ReactElement => {
    const { t } = useTranslation()
    return (
        <InsetCard gap="m">
            <Box flexDirection="row" gap="s">
                <Glyph icon={CircleAlert} color="errorText" />
                <ErrorText style={{ flexShrink: 1 }}>{message}</ErrorText>
            </Box>
            <Button look="outlined" label={t('retry')} onPress={onRetry} busy={busy} />
        </InsetCard>
    )
}
