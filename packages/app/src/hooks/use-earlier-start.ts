import { distanceBetween, type RoutePoint } from '@motorway-traffic/shared'
import { useEffect, useEffectEvent, useState } from 'react'

import type { LocatedAnswer } from '../api/route-check'
import { locatePoints } from '../lib/locate-points'
import { isMyLocation } from '../lib/my-location'
import { useConnection } from '../stores/connection'

// More than a position without GPS is off by.
const MOVED_M = 1000

type CheckedFrom = Pick<LocatedAnswer, 'positions' | 'usedSavedPosition'>

/** Whether "My location" was somewhere else when the answer came, or can no longer be told to be the same. */
export const startsEarlier = async (points: RoutePoint[], checked: CheckedFrom): Promise<boolean> => {
    const located = await locatePoints(points)
    if (located.usedSavedPosition) return !checked.usedSavedPosition
    return located.points.some(
        (point, index) => isMyLocation(point) && distanceBetween(point, checked.positions[index] ?? point) > MOVED_M
    )
}

/** Looks again with each answer, and when the app or the connection comes back. */
export const useEarlierStart = (points: RoutePoint[], checked: CheckedFrom | undefined): boolean => {
    const [outdated, setOutdated] = useState<CheckedFrom['positions']>()
    const { offline, inBackground } = useConnection()
    const positions = points.some(isMyLocation) ? checked?.positions : undefined

    const look = useEffectEvent(() => {
        if (checked === undefined) return
        void startsEarlier(points, checked).then((isEarlier) => setOutdated(isEarlier ? positions : undefined))
    })
    useEffect(() => {
        if (positions !== undefined && !inBackground) look()
    }, [positions, offline, inBackground])

    return positions !== undefined && outdated === positions
}
