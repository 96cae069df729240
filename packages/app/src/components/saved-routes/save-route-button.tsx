import type { RoutePoint } from '@motorway-traffic/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { suggestedName, tripKey } from '../../lib/saved-route'
import { saveRoute, updateRoute, useSavedRoute } from '../../stores/saved-routes'
import { maxTextGrowth, sizes } from '../../theme'
import { Dialog } from '../ui/dialog'
import { Glyph } from '../ui/glyph'
import { Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { RouteNameForm } from './route-name-form'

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
        saved === undefined ? saveRoute(name, { points, through: [] }).then(onSaved) : updateRoute(saved.id, { name })
    const close = (): void => setNaming(false)
    return (
        <>
            <Tappable
                aria-label={saved === undefined ? t('save') : t('savedAs', { name: saved.name })}
                onPress={() => setNaming(true)}
                alignItems="center"
                justifyContent="center"
                paddingHorizontal="xs"
                borderRadius="card"
                borderWidth={sizes.hairline}
                borderColor="outline"
            >
                <Glyph icon={saved === undefined ? Bookmark : BookmarkCheck} color="text" />
                <Text variant="caption" color="text" maxFontSizeMultiplier={maxTextGrowth.underGlyph}>
                    {t(saved === undefined ? 'confirmSave' : 'saved')}
                </Text>
            </Tappable>
            {naming && (
                <Dialog title={t(saved === undefined ? 'save' : 'renameTitle')} onClose={close}>
                    <RouteNameForm initialName={saved?.name ?? suggestedName(points)} onSave={save} onClose={close} />
                </Dialog>
            )}
        </>
    )
}
