import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { type RouteChange, updateRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'
import { Text } from '../ui/primitives'

interface UpdateRouteFormProps {
    route: SavedRoute
    update: RouteChange
    /** A route that works is never replaced by one that may not. */
    isChecked: boolean
    onSaveAsNew: () => void
    onClose: () => void
}

export const UpdateRouteForm = (props: UpdateRouteFormProps): ReactElement => {
    const { route, update, isChecked, onSaveAsNew, onClose } = props
    const { t } = useTranslation(['savedRoutes', 'common'])
    const [failed, setFailed] = useState(false)
    const { name } = route
    const store = (): void => void updateRoute(route.id, update).then(onClose, () => setFailed(true))
    const effect =
        update.points === undefined
            ? t('wayEffect', { name })
            : t('pointsEffect', { name, points: update.points.map(({ label }) => label).join(' → ') })
    return (
        <>
            <Text color="textSoft">{isChecked ? effect : t('updateNeedsCheck', { name })}</Text>
            {failed && <ErrorText>{t('saveFailed')}</ErrorText>}
            {isChecked && <Button label={t(update.points === undefined ? 'keepWay' : 'update')} onPress={store} />}
            <Button look="outlined" label={t('saveAsNew')} onPress={onSaveAsNew} />
            <Button look="plain" label={t('common:cancel')} onPress={onClose} />
        </>
    )
}
