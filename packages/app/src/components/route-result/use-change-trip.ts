import { CommonActions } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'

import { useHandler } from '../../hooks/use-handler'
import type { Trip } from '../../lib/trip'
import type { StackScreen } from '../../navigation/screen-params'

export type ChangeTrip = (change: Partial<Trip>) => void

/** The editor that Back leads to gets the trip as it was left. Until then it need not render. */
export const useChangeTrip = (navigation: StackScreen<'RouteResult'>['navigation'], trip: Trip): ChangeTrip => {
    const [opened] = useState(() => ({ trip, below: navigation.getState().routes.at(-2)?.key }))
    const handBack = useEffectEvent(() => {
        const top = navigation.getState().routes.at(-1)
        if (trip !== opened.trip && top?.name === 'RouteEditor' && top.key === opened.below) {
            navigation.dispatch({ ...CommonActions.setParams({ trip }), source: top.key })
        }
    })
    useEffect(() => () => handBack(), [])
    return useHandler((change) => navigation.setParams({ trip: { ...trip, ...change } }))
}
