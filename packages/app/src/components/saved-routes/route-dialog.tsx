import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { updateRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'

import { DeleteRouteForm } from './delete-route-form'
import { ROUTE_ACTIONS, type RouteAction } from './route-actions'
import { RouteNameForm } from './route-name-form'

export interface RouteQuestion {
    route: SavedRoute
    action: Exclude<RouteAction, 'open' | 'edit'>
}

interface RouteDialogProps extends RouteQuestion {
    onAction: (action: RouteAction) => void
    onClose: () => void
}

/** One dialog whose content changes: iOS may not present a modal while it dismisses another. */
export const RouteDialog = ({ route, action, onAction, onClose }: RouteDialogProps): ReactElement => {
    const { t } = useTranslation(['savedRoutes', 'common'])
    const titles = { options: route.name, rename: t('renameTitle'), delete: t('deleteTitle', { name: route.name }) }
    const rename = (name: string): Promise<void> => updateRoute(route.id, { name })
    return (
        <Dialog title={titles[action]} onClose={onClose}>
            {action === 'delete' && <DeleteRouteForm route={route} onClose={onClose} />}
            {action === 'rename' && <RouteNameForm initialName={route.name} onSave={rename} onClose={onClose} />}
            {action === 'options' && (
                <>
                    {ROUTE_ACTIONS.map(({ name, icon }) => (
                        <Button key={name} look="outlined" icon={icon} label={t(name)} onPress={() => onAction(name)} />
                    ))}
                    <Button look="plain" label={t('common:cancel')} onPress={onClose} />
                </>
            )}
        </Dialog>
    )
}
