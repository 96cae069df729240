import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { suggestedName } from '../../lib/saved-route'
import type { Way } from '../../lib/trip'
import { saveRoute, useSavedRoute } from '../../stores/saved-routes'
import { maxTextGrowth, sizes } from '../../theme'
import { Dialog } from '../ui/dialog'
import { Glyph } from '../ui/glyph'
import { Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { type DialogAction, RouteDialog } from './route-dialog'
import { RouteNameForm } from './route-name-form'
import { updateFor } from './route-update'
import { UpdateRouteForm } from './update-route-form'

const OFFERED_ON_RESULT = ['usualTimes', 'rename'] as const

interface SaveRouteButtonProps {
    way: Way
    /** The route that was opened, which the way may have been changed from. */
    savedRouteId?: string
    /** Whether this way's check succeeded. */
    isChecked: boolean
    onSaved: (id: string) => void
}

/** Saves a new route, offers to store a change to the opened one, or says that it is saved and opens its options. */
export const SaveRouteButton = ({ way, savedRouteId, isChecked, onSaved }: SaveRouteButtonProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const [saving, setSaving] = useState<'new' | 'update'>()
    const [action, setAction] = useState<DialogAction>()
    const route = useSavedRoute(savedRouteId)
    const update = route && updateFor(route, way)
    const saved = update === undefined ? route : undefined

    const open = (): void => {
        if (saved === undefined) setSaving(route === undefined ? 'new' : 'update')
        else setAction('options')
    }
    const close = (): void => setSaving(undefined)
    return (
        <>
            <Tappable
                aria-label={saved === undefined ? t('save') : t('savedAs', { name: saved.name })}
                onPress={open}
                alignItems="center"
                justifyContent="center"
                paddingHorizontal="xs"
                borderRadius="card"
                borderWidth={sizes.hairline}
                borderColor={update === undefined ? 'outline' : 'routeLine'}
            >
                <Glyph icon={saved === undefined ? Bookmark : BookmarkCheck} color="text" />
                <Text variant="caption" color="text" maxFontSizeMultiplier={maxTextGrowth.underGlyph}>
                    {t(saved === undefined ? 'confirmSave' : 'saved')}
                </Text>
            </Tappable>
            {saving !== undefined && (
                <Dialog title={t('save')} onClose={close} actions={null}>
                    {saving === 'new' && (
                        <RouteNameForm
                            initialName={suggestedName(way.points)}
                            onSave={(name) => saveRoute(name, way).then(onSaved)}
                            onClose={close}
                        />
                    )}
                    {saving === 'update' && route !== undefined && update !== undefined && (
                        <UpdateRouteForm
                            {...{ route, update, isChecked }}
                            onSaveAsNew={() => setSaving('new')}
                            onClose={close}
                        />
                    )}
                </Dialog>
            )}
            {route !== undefined && action !== undefined && (
                <RouteDialog
                    {...{ route, action }}
                    offered={OFFERED_ON_RESULT}
                    onAction={setAction}
                    onClose={() => setAction(undefined)}
                />
            )}
        </>
    )
}
