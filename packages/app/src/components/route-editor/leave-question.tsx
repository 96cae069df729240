import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { type StoreApi, useStore } from 'zustand'

import { ConfirmButtons } from '../ui/confirm-buttons'
import { Dialog } from '../ui/dialog'
import { Text } from '../ui/primitives'

import { hasUnkeptInput, type RouteDraft } from './route-draft'

/** Catches every way out: the title bar, Android's back button and the swipe on iOS. */
export const LeaveQuestion = ({ store }: { store: StoreApi<RouteDraft> }): ReactElement | null => {
    const { t } = useTranslation('routeEditor')
    const navigation = useNavigation()
    const [heldBack, setHeldBack] = useState<NavigationAction>()

    usePreventRemove(useStore(store, hasUnkeptInput), ({ data: { action } }) => {
        // A check keeps the input and leaves before the next render.
        if (!hasUnkeptInput(store.getState())) return navigation.dispatch(action)
        Keyboard.dismiss()
        setHeldBack(action)
    })

    if (heldBack === undefined) return null
    const stay = (): void => setHeldBack(undefined)
    const leave = (): void => {
        setHeldBack(undefined)
        navigation.dispatch(heldBack)
    }
    return (
        <Dialog
            title={t('discardTitle')}
            onClose={stay}
            actions={
                <ConfirmButtons label={t('discard')} cancelLabel={t('keepEditing')} onConfirm={leave} onCancel={stay} />
            }
        >
            <Text color="textSoft">{t('discardText')}</Text>
        </Dialog>
    )
}
