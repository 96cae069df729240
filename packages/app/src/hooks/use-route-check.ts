import { judgeAgain, type RouteCheckAnswer, type RoutePoint } from '@motorway-traffic/shared'
import { useEffect, useEffectEvent, useMemo } from 'react'

import { type LocatedAnswer, routeCheckCall } from '../api/route-check'
import { unconfirmed } from '../lib/data-age'
import { isMyLocation } from '../lib/my-location'
import type { Trip } from '../lib/trip'
import { useConnection } from '../stores/connection'

import { useNow } from './use-now'
import { type Resource, useResource } from './use-resource'

export interface RouteCheck extends Resource<RouteCheckAnswer> {
    /** As it arrived, and so the same object for every departure. */
    received: LocatedAnswer | undefined
    /** As checked: "My location" is where the user was then. */
    points: RoutePoint[]
    usedSavedPosition: boolean
}

/** The answer for the trip's departure as it stands now, however long ago it arrived. */
export const useRouteCheck = (trip: Trip, { enabled = true, nearby = false } = {}): RouteCheck => {
    const call = routeCheckCall(trip, trip.vehicle, nearby)
    const resource = useResource(call, enabled)
    const offline = useConnection((connection) => connection.offline)
    const nowMs = useNow()
    const { key } = call
    const { points, departAt } = trip
    const { data: received, failure } = resource

    // The user may have moved, so even a fresh answer is checked again.
    const followsUser = enabled && points.some(isMyLocation)
    const refresh = useEffectEvent(resource.refresh)
    useEffect(() => {
        if (followsUser) refresh()
    }, [key, followsUser])

    const cannotRenew = offline || failure !== undefined
    // By hand: the compiler would judge again whenever a request starts or ends, and the whole screen would follow.
    const data = useMemo(() => {
        const known = received !== undefined && cannotRenew ? unconfirmed(received) : received
        return known && judgeAgain({ ...known, departAt: departAt ?? known.now }, nowMs)
    }, [received, cannotRenew, departAt, nowMs])
    return {
        ...resource,
        data,
        received,
        points: points.map((point, index) => ({ ...point, ...received?.positions[index] })),
        usedSavedPosition: received?.usedSavedPosition ?? false,
    }
}
