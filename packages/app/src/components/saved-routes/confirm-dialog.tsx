import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { Box } from '../ui/primitives'

interface ConfirmDialogProps extends ComponentProps<typeof Dialog> {
    confirmLabel: string
    onConfirm: () => void
    busy?: boolean
}

export const ConfirmDialog = ({
    confirmLabel,
    onConfirm,
    busy,
    children,
    ...dialog
}: ConfirmDialogProps): ReactElement => {
    const { t } = useTranslation()
    return (
        <Dialog {...dialog}>
            {children}
            <Box flexDirection="row" flexWrap="wrap" gap="s">
                <Button flexGrow={1} look="outlined" label={t('cancel')} onPress={dialog.onClose} />
                <Button flexGrow={1} label={confirmLabel} busy={busy} onPress={onConfirm} />
            </Box>
        </Dialog>
    )
}
