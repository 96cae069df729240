import type { RoutePoint } from '@motorway-traffic/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { tripKey } from '../../lib/saved-route'
import { saveRoute, updateRoute, useSavedRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'

import { RouteNameDialog } from './route-name-dialog'
import { suggestedName } from './route-words'

interface SaveRouteButtonProps {
    points: RoutePoint[]
    savedRouteId?: string
    onSaved: (id: string) => void
}

/** Saves the points as a new route. While they are those of the saved route, it says so and renames that. */
export const SaveRouteButton = ({ points, savedRouteId, onSaved }: SaveRouteButtonProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const [naming, setNaming] = useState(false)
    const opened = useSavedRoute(savedRouteId)
    const saved = opened !== undefined && tripKey(opened.points) === tripKey(points) ? opened : undefined
    const save = (name: string): Promise<void> =>
        saved === undefined ? saveRoute(name, points).then(onSaved) : updateRoute(saved.id, { name })
    return (
        <>
            <Button
                look="outlined"
                {...(saved === undefined
                    ? { icon: Bookmark, label: t('save') }
                    : { icon: BookmarkCheck, label: t('saved'), 'aria-label': t('savedAs', { name: saved.name }) })}
                onPress={() => setNaming(true)}
            />
            {naming && (
                <RouteNameDialog
                    title={saved === undefined ? t('save') : t('renameTitle')}
                    initialName={saved?.name ?? suggestedName(points)}
                    onSave={save}
                    onClose={() => setNaming(false)}
                />
            )}
        </>
    )
}
