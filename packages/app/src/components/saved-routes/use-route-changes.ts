import { useEffect, useEffectEvent, useState } from 'react'

import type { LocatedAnswer } from '../../api/route-check'
import { waysOf } from '../../lib/saved-ways'
import { type Trip, wayKey } from '../../lib/trip'
import { useSavedRoute } from '../../stores/saved-routes'

import { questionOf } from './last-check'
import { noteAnswer } from './last-checks'
import { changesSince, type SeenWay } from './route-changes'
import { goneSentences } from './route-words'

export interface ShownChanges {
    newIds: ReadonlySet<string>
    /** A sentence for each closure that has gone. */
    gone: string[]
}

const NO_CHANGES: ShownChanges = { newIds: new Set(), gone: [] }

/**
 * What has changed on a saved route's way since it was last opened. It stays marked for as long as the screen is
 * open, and counts as seen from then on. Any other way has no changes.
 */
export const useRouteChanges = (
    trip: Trip,
    savedRouteId: string | undefined,
    received: LocatedAnswer | undefined
): ShownChanges => {
    const route = useSavedRoute(savedRouteId)
    const way = route && waysOf(route).find((saved) => wayKey(saved) === wayKey(trip))
    const question = way && way.id + questionOf(way, trip.vehicle)
    const [opened, setOpened] = useState<Record<string, { seen: SeenWay; departMs: number }>>({})

    const note = useEffectEvent(() => {
        if (way === undefined || question === undefined || received === undefined) return
        const departMs = Date.parse(trip.departAt ?? received.now)
        void noteAnswer(way, trip.vehicle, received, departMs).then((seen) => {
            if (seen !== undefined) setOpened((all) => ({ [question]: { seen, departMs }, ...all }))
        })
    })
    useEffect(() => note(), [question, received])

    const before = question === undefined ? undefined : opened[question]
    if (before === undefined || received === undefined) return NO_CHANGES
    const { newIds, gone } = changesSince(before.seen, received, before.departMs)
    return { newIds: new Set(newIds), gone: goneSentences(gone) }
}
