import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './button'
import { Box } from './primitives'

interface ConfirmButtonsProps {
    label: string
    cancelLabel?: string
    onConfirm: () => void
    onCancel: () => void
    busy?: boolean
}

export const ConfirmButtons = ({
    label,
    cancelLabel,
    onConfirm,
    onCancel,
    busy,
}: ConfirmButtonsProps): ReactElement => {
    const { t } = useTranslation()
    return (
        <Box flexDirection="row" flexWrap="wrap" gap="s">
            <Button flexGrow={1} flexShrink={1} look="outlined" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
            <Button flexGrow={1} flexShrink={1} label={label} busy={busy} onPress={onConfirm} />
        </Box>
    )
}
