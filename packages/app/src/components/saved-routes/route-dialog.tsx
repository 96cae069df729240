import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { updateRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'

import { DeleteRouteDialog } from './delete-route-dialog'
import { ROUTE_ACTIONS, type RouteAction } from './route-actions'
import { RouteNameDialog } from './route-name-dialog'

export interface RouteQuestion {
    route: SavedRoute
    action: Exclude<RouteAction, 'open' | 'edit'>
}

interface RouteDialogProps extends RouteQuestion {
    onAction: (action: RouteAction) => void
    onClose: () => void
}

export const RouteDialog = ({ route, action, onAction, onClose }: RouteDialogProps): ReactElement => {
    const { t } = useTranslation(['savedRoutes', 'common'])
    if (action === 'delete') return <DeleteRouteDialog route={route} onClose={onClose} />
    if (action === 'rename') {
        const rename = (name: string): Promise<void> => updateRoute(route.id, { name })
        return <RouteNameDialog title={t('renameTitle')} initialName={route.name} onSave={rename} onClose={onClose} />
    }
    return (
        <Dialog title={route.name} onClose={onClose}>
            {ROUTE_ACTIONS.map(({ name, icon }) => (
                <Button key={name} look="outlined" icon={icon} label={t(name)} onPress={() => onAction(name)} />
            ))}
            <Button look="plain" label={t('common:cancel')} onPress={onClose} />
        </Dialog>
    )
}
