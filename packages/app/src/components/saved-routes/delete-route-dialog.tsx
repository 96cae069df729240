import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { forgetChecksOf } from '../../stores/last-checks'
import { deleteRoute } from '../../stores/saved-routes'
import { ErrorText } from '../ui/error-text'
import { Text } from '../ui/primitives'

import { ConfirmDialog } from './confirm-dialog'

export const DeleteRouteDialog = ({ route, onClose }: { route: SavedRoute; onClose: () => void }): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const [failed, setFailed] = useState(false)
    const remove = (): void => {
        deleteRoute(route.id)
            .then(() => forgetChecksOf(route))
            .then(onClose, () => setFailed(true))
    }
    return (
        <ConfirmDialog
            title={t('deleteTitle', { name: route.name })}
            confirmLabel={t('delete')}
            onConfirm={remove}
            onClose={onClose}
        >
            <Text variant="detail">{t('deleteWarning')}</Text>
            {failed && <ErrorText>{t('deleteFailed')}</ErrorText>}
        </ConfirmDialog>
    )
}
