import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { deleteRoute } from '../../stores/saved-routes'
import { ConfirmButtons } from '../ui/confirm-buttons'
import { ErrorText } from '../ui/error-text'
import { Text } from '../ui/primitives'

import { forgetChecksOf } from './last-checks'

export const DeleteRouteForm = ({ route, onClose }: { route: SavedRoute; onClose: () => void }): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const [failed, setFailed] = useState(false)
    const remove = (): void => {
        deleteRoute(route.id)
            .then(() => forgetChecksOf(route))
            .then(onClose, () => setFailed(true))
    }
    return (
        <>
            <Text color="textSoft">{t('deleteWarning')}</Text>
            {failed && <ErrorText>{t('deleteFailed')}</ErrorText>}
            <ConfirmButtons label={t('delete')} onConfirm={remove} onCancel={onClose} />
        </>
    )
}
