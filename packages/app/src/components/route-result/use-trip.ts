import { positionKey, type RoutePoint } from '@motorway-traffic/shared'
import { useDeferredValue, useState } from 'react'

import { type RouteCheck, useRouteCheck } from '../../hooks/use-route-check'

export interface Trip {
    /** Changes with the points, the departure and the choice of way. */
    id: string
    /** Null for now. */
    departAt: string | null
    setDepartAt: (departAt: string | null) => void
    /** The check on show: the usual route's, or the way round's. */
    check: RouteCheck
    usual: RouteCheck
    /** Undefined unless a closure affects the usual route. */
    wayRound: RouteCheck | undefined
    isOnWayRound: boolean
    takeWayRound: (take: boolean) => void
    refresh: () => void
}

export const useTrip = (points: RoutePoint[], savedRouteId: string | undefined, nowMs: number): Trip => {
    const [chosenDeparture, setDepartAt] = useState<string | null>(null)
    const [wayRoundTakenFor, setWayRoundTakenFor] = useState<string>()
    const departAt = chosenDeparture !== null && Date.parse(chosenDeparture) > nowMs ? chosenDeparture : null
    const question = [...points.map(positionKey), chosenDeparture].join(' ')

    const usual = useRouteCheck({ points, departAt, avoidClosures: false, savedRouteId })
    const isClosed = usual.data?.verdict.level === 'closed'
    // Asked for once the usual route is on screen, so that reading a second answer does not hold up the first.
    const enabled = useDeferredValue(isClosed) && isClosed
    const wayRound = useRouteCheck({ points, departAt, avoidClosures: true, savedRouteId, enabled })
    const isOnWayRound = isClosed && wayRoundTakenFor === question && wayRound.data?.detour?.status === 'found'

    return {
        id: `${question} ${isOnWayRound}`,
        departAt,
        setDepartAt,
        check: isOnWayRound ? wayRound : usual,
        usual,
        wayRound: isClosed ? wayRound : undefined,
        isOnWayRound,
        takeWayRound: (take) => setWayRoundTakenFor(take ? question : undefined),
        refresh: () => {
            usual.refresh()
            if (isClosed) wayRound.refresh()
        },
    }
}
