import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SavedRoute } from '../../lib/saved-route'
import { updateRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'

import { DeleteRouteForm } from './delete-route-form'
import { ACTION_ICONS, type NamedAction, type RouteAction } from './route-actions'
import { RouteNameForm } from './route-name-form'
import { UsualTimesForm } from './usual-times-form'

export type DialogAction = Exclude<RouteAction, 'open' | 'edit'>

interface RouteDialogProps<Offered extends NamedAction> {
    route: SavedRoute
    action: DialogAction
    offered: readonly Offered[]
    onAction: (action: Offered) => void
    onClose: () => void
}

/** One dialog whose content changes: iOS may not present a modal while it dismisses another. */
export const RouteDialog = <Offered extends NamedAction>(props: RouteDialogProps<Offered>): ReactElement => {
    const { route, action, offered, onAction, onClose } = props
    const { t } = useTranslation(['savedRoutes', 'common'])
    const titles = {
        options: route.name,
        usualTimes: t('usualTimes'),
        rename: t('renameTitle'),
        delete: t('deleteTitle', { name: route.name }),
    }
    const labelOf = (name: NamedAction): string => t(name)
    const rename = (name: string): Promise<void> => updateRoute(route.id, { name })
    return (
        <Dialog title={titles[action]} onClose={onClose} actions={null}>
            {action === 'usualTimes' && <UsualTimesForm route={route} onClose={onClose} />}
            {action === 'rename' && <RouteNameForm initialName={route.name} onSave={rename} onClose={onClose} />}
            {action === 'delete' && <DeleteRouteForm route={route} onClose={onClose} />}
            {action === 'options' && (
                <>
                    {offered.map((name) => (
                        <Button
                            key={name}
                            look="outlined"
                            icon={ACTION_ICONS[name]}
                            label={labelOf(name)}
                            onPress={() => onAction(name)}
                        />
                    ))}
                    <Button look="plain" label={t('common:cancel')} onPress={onClose} />
                </>
            )}
        </Dialog>
    )
}
