import type { RoutePoint } from '@motorway-traffic/shared'
import { CommonActions } from '@react-navigation/native'
import { useState } from 'react'
import type { StoreApi } from 'zustand'

import { type Trip, tripOn } from '../../lib/trip'
import type { StackScreen } from '../../navigation/screen-params'
import { useSettings } from '../../stores/settings'

import { rememberPlaces } from './recent-places'
import type { RouteDraft } from './route-draft'
import { haveSamePlaces } from './route-fields'

/** The departure and the vehicle outlast an edit. The chosen way does only while the points are the same. */
const editedTrip = (before: Trip | undefined, points: RoutePoint[]): Trip => {
    if (before === undefined) return tripOn({ points, through: [] }, useSettings.getState().vehicle)
    return haveSamePlaces(points, before.points)
        ? before
        : tripOn({ points, through: [] }, before.vehicle, before.departAt)
}

/** Nothing is saved here: the result offers that, once the new points are known to work. */
export const useFinishEditing = (
    store: StoreApi<RouteDraft>,
    { navigation, route: { params } }: StackScreen<'RouteEditor'>
): { busy: boolean; finish: () => void } => {
    const [busy, setBusy] = useState(false)

    const checkAndShow = async (): Promise<void> => {
        const points = await store.getState().complete()
        if (points === undefined || !navigation.isFocused()) return
        store.getState().keep()
        void rememberPlaces(points)
        navigation.push('RouteResult', { trip: editedTrip(params?.trip, points), savedRouteId: params?.savedRouteId })
        // Earlier versions of the route leave the stack. Back leads to this editor, or to the list if the route is saved.
        const keptCount = params?.savedRouteId === undefined ? 2 : 1
        navigation.dispatch((state) => {
            const routes = [...state.routes.slice(0, 1), ...state.routes.slice(-keptCount)]
            return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
        })
    }

    const finish = (): void => {
        if (busy) return
        setBusy(true)
        void checkAndShow().finally(() => setBusy(false))
    }
    return { busy, finish }
}
