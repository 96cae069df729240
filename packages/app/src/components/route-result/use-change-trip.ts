import { CommonActions } from '@react-navigation/native'

import type { Trip } from '../../lib/trip'
import type { StackScreen } from '../../navigation/screen-params'

export type ChangeTrip = (change: Partial<Trip>) => void

/** The editor that Back leads to gets the change too. */
export const useChangeTrip =
    (navigation: StackScreen<'RouteResult'>['navigation'], shown: Trip): ChangeTrip =>
    (change) => {
        const trip = { ...shown, ...change }
        const below = navigation.getState().routes.at(-2)
        navigation.setParams({ trip })
        if (below?.name === 'RouteEditor')
            navigation.dispatch({ ...CommonActions.setParams({ trip }), source: below.key })
    }
