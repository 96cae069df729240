import { judgeAgain, type RouteCheckAnswer, type RoutePoint } from '@motorway-traffic/shared'
import { useEffect, useEffectEvent } from 'react'

import { routeCheckCall, type Trip } from '../api/route-check'
import { isMyLocation } from '../lib/my-location'
import { noteLastCheck } from '../stores/last-checks'

import { useNow } from './use-now'
import { type Resource, useResource } from './use-resource'

interface RouteCheckOptions extends Trip {
    savedRouteId?: string
    enabled?: boolean
}

export interface RouteCheck extends Resource<RouteCheckAnswer> {
    /** As checked: "My location" is where the user was then. */
    points: RoutePoint[]
    usedSavedPosition: boolean
}

/** The answer as it stands now, however long ago it arrived. */
export const useRouteCheck = ({ savedRouteId, enabled = true, ...trip }: RouteCheckOptions): RouteCheck => {
    const call = routeCheckCall(trip)
    const resource = useResource(call, enabled)
    const nowMs = useNow()
    const { key } = call
    const { data } = resource

    // The user may have moved, so even a fresh answer is checked again.
    const followsUser = enabled && trip.points.some(isMyLocation)
    const refresh = useEffectEvent(resource.refresh)
    useEffect(() => {
        if (followsUser) refresh()
    }, [key, followsUser])

    useEffect(() => {
        if (savedRouteId !== undefined && data !== undefined) void noteLastCheck(savedRouteId, key, data)
    }, [savedRouteId, key, data])

    return {
        ...resource,
        data: data === undefined ? undefined : judgeAgain(data, nowMs),
        points: trip.points.map((point, index) => ({ ...point, ...data?.positions[index] })),
        usedSavedPosition: data?.usedSavedPosition ?? false,
    }
}
