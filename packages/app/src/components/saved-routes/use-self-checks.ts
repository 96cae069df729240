import { MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'

import { useBackendClock } from '../../lib/backend-clock'
import type { SavedRoute } from '../../lib/saved-route'
import { waysOf } from '../../lib/saved-ways'
import { useConnection } from '../../stores/connection'
import { useSettings } from '../../stores/settings'

import { checkFirst, checkLast, dropWaitingChecks, useCheckQueue } from './check-queue'

/** Routes further down are checked once they are scrolled to. */
const MAX_ROUTES_UNSEEN = 30
/** The rows in view have the thread to themselves for this long. */
const HEAD_START_MS = SECOND_MS
const FIRST_VIEW = { first: 0, last: 6 }

interface SelfChecks {
    refreshing: boolean
    refresh: () => void
    onViewableItemsChanged: (change: { viewableItems: { index: number | null }[] }) => void
}

const versionOf = (routes: readonly SavedRoute[]): string => routes.map(({ id, updatedAt }) => id + updatedAt).join()

/** Keeps the saved routes current while their list is on screen, those in view before the others. */
export const useSelfChecks = (routes: readonly SavedRoute[]): SelfChecks => {
    const [view, setView] = useState(FIRST_VIEW)
    const inView = routes.slice(view.first, view.last + 1)
    const vehicle = useSettings((settings) => settings.vehicle)
    const { offline, inBackground } = useConnection()
    const isShown = useIsFocused() && !inBackground
    const minute = useBackendClock(({ nowMs }) => Math.floor(nowMs / MINUTE_MS))
    const source = useBackendClock((clock) => clock.source)
    const refreshing = useCheckQueue(({ waiting, running }) => [...waiting, ...running].some((job) => job.isForced))

    const checkInView = useEffectEvent(() => isShown && checkFirst(inView.flatMap(waysOf), vehicle))
    const version = versionOf(inView)
    useEffect(() => void checkInView(), [isShown, offline, vehicle, version, minute, source])

    const checkOthers = useEffectEvent(() => {
        const others = routes.slice(0, MAX_ROUTES_UNSEEN).filter((route) => !inView.includes(route))
        checkLast(others.flatMap(waysOf), vehicle)
    })
    useEffect(() => {
        const timer = isShown && !offline ? setTimeout(checkOthers, HEAD_START_MS) : undefined
        return () => clearTimeout(timer)
    }, [isShown, offline, vehicle])
    useEffect(() => (isShown ? dropWaitingChecks : undefined), [isShown])

    return {
        refreshing,
        refresh: () => checkFirst(inView.flatMap(waysOf), vehicle, true),
        onViewableItemsChanged: ({ viewableItems }) => {
            const indices = viewableItems.flatMap(({ index }) => index ?? [])
            if (indices.length > 0) setView({ first: Math.min(...indices), last: Math.max(...indices) })
        },
    }
}
