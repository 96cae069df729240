import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { Box } from '../ui/primitives'

interface ConfirmButtonsProps {
    label: string
    onConfirm: () => void
    onCancel: () => void
    busy?: boolean
}

export const ConfirmButtons = ({ label, onConfirm, onCancel, busy }: ConfirmButtonsProps): ReactElement => {
    const { t } = useTranslation()
    return (
        <Box flexDirection="row" flexWrap="wrap" gap="s">
            <Button flexGrow={1} look="outlined" label={t('cancel')} onPress={onCancel} />
            <Button flexGrow={1} label={label} busy={busy} onPress={onConfirm} />
        </Box>
    )
}
