import type { RouteItem } from '@motorway-traffic/shared'
import { useState } from 'react'

import { useRouteCheck } from '../../hooks/use-route-check'
import { type Trip, wayKey } from '../../lib/trip'
import { failureMessage } from '../status/failure-message'

interface Nearby {
    items: readonly RouteItem[] | undefined
    failure: string | undefined
    load: () => void
}

/** What is on the other side or not passed is most of an answer, so it is fetched only when it is asked for. */
export const useNearby = (trip: Trip): Nearby => {
    const [wantedFor, setWantedFor] = useState<string>()
    const way = wayKey(trip)
    const enabled = wantedFor === way
    const { data, failure, refresh } = useRouteCheck(trip, { enabled, nearby: true })
    return {
        items: data?.items,
        failure: failure && failureMessage(failure),
        load: enabled ? refresh : () => setWantedFor(way),
    }
}
