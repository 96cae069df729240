import type { RoutePoint } from '@motorway-traffic/shared'
import { CommonActions } from '@react-navigation/native'
import { useState } from 'react'
import type { StoreApi } from 'zustand'

import type { SavedRoute } from '../../lib/saved-route'
import { tripOn } from '../../lib/trip'
import type { StackScreen } from '../../navigation/screen-params'
import { updateRoute } from '../../stores/saved-routes'
import { useSettings } from '../../stores/settings'

import type { RouteDraft } from './route-draft'
import { haveSamePlaces } from './route-fields'

interface Editing {
    store: StoreApi<RouteDraft>
    navigation: StackScreen<'RouteEditor'>['navigation']
    savedRoute: SavedRoute | undefined
    storeChange: boolean
}

export const useFinishEditing = (editing: Editing): { status: 'idle' | 'busy' | 'notStored'; finish: () => void } => {
    const { store, navigation, savedRoute, storeChange } = editing
    const [status, setStatus] = useState<'idle' | 'busy' | 'notStored'>('idle')

    // Earlier versions of the route leave the stack. Back leads to this editor, or to the list if the route is saved.
    const showResult = (points: RoutePoint[], savedRouteId?: string): void => {
        store.getState().keep()
        navigation.push('RouteResult', {
            trip: tripOn({ points, through: [] }, useSettings.getState().vehicle),
            savedRouteId,
        })
        navigation.dispatch((state) => {
            const routes = [...state.routes.slice(0, 1), ...state.routes.slice(savedRouteId === undefined ? -2 : -1)]
            return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
        })
    }

    const checkAndShow = async (): Promise<void> => {
        const points = await store.getState().complete()
        if (points === undefined || !navigation.isFocused()) return
        if (savedRoute === undefined) return showResult(points)
        if (haveSamePlaces(points, savedRoute.points)) return showResult(savedRoute.points, savedRoute.id)
        if (!storeChange) return showResult(points)
        await updateRoute(savedRoute.id, { points })
        showResult(points, savedRoute.id)
    }

    const finish = (): void => {
        if (status === 'busy') return
        setStatus('busy')
        checkAndShow().then(
            () => setStatus('idle'),
            () => setStatus('notStored')
        )
    }
    return { status, finish }
}
