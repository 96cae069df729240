import { HOUR_MS, type RoutePoint } from '@motorway-traffic/shared'
import { useState } from 'react'

import { locatePoints } from '../../lib/locate-points'
import { isMyLocation } from '../../lib/my-location'
import type { Device, LinkTarget, NavigationApp } from '../../lib/navigation-apps'
import { changeSetting, type Settings, useSettings } from '../../stores/settings'

import { launcher } from './launcher'
import { type HandOff, type Leg, type Plan, planHandOff } from './plan'

// Long enough for a day's drive, short enough that tomorrow's commute starts at its first leg.
const LEG_MEMORY_MS = 12 * HOUR_MS

export interface HandOffSession extends HandOff {
    points: RoutePoint[]
    usedSavedPosition: boolean
    startsAtPhone: boolean
    device: Device
    app: NavigationApp
    /** The app whose link nothing took. */
    refused?: LinkTarget
    /** The point at which the leg that was opened last ends. */
    reached: number
}

interface HandOffControls {
    /** Set while there is something to tell or to choose. */
    session: HandOffSession | undefined
    busy: boolean
    /** Opens the preferred app at once where nothing is lost by it. */
    start: () => void
    choose: () => void
    switchApp: (app: NavigationApp) => void
    openLeg: (plan: Plan, leg: Leg) => void
    close: () => void
}

const routeOf = (points: readonly RoutePoint[]): string =>
    points.map((point) => (isMyLocation(point) ? '~' : `${point.lat},${point.lon}`)).join(';')

const reachedOn = (points: readonly RoutePoint[], lastLeg: Settings['lastLeg']): number =>
    lastLeg?.route === routeOf(points) && Date.now() - lastLeg.openedAtMs < LEG_MEMORY_MS ? lastLeg.endsAtPoint : 0

const needsNoWord = (plan: Plan, { app, startsAtPhone, usedSavedPosition }: HandOffSession): boolean =>
    (app === 'system' || app === plan.target) &&
    plan.legs.length === 1 &&
    !plan.losesDetour &&
    !usedSavedPosition &&
    (!plan.ignoresStart || startsAtPhone)

const afterRefusal = (session: HandOffSession, refused: LinkTarget): HandOffSession => ({
    ...session,
    refused,
    device: { ...session.device, presence: { ...session.device.presence, [refused]: 'missing' } },
})

export const useHandOff = (points: RoutePoint[], via: HandOff['via']): HandOffControls => {
    const [session, setSession] = useState<HandOffSession>()
    const [busy, setBusy] = useState(false)

    const prepare = async (): Promise<HandOffSession> => {
        setBusy(true)
        const [located, device] = await Promise.all([locatePoints(points), launcher.inspectDevice()])
        setBusy(false)
        const { preferredNavApp: app, lastLeg } = useSettings.getState()
        const startsAtPhone = points.slice(0, 1).some(isMyLocation) && !located.usedSavedPosition
        return { ...located, via, device, app, startsAtPhone, reached: reachedOn(points, lastLeg) }
    }

    const open = (current: HandOffSession, plan: Plan, leg: Leg): Promise<void> =>
        launcher.open(leg.url).then(
            () => {
                if (plan.legs.length === 1) return setSession(undefined)
                void changeSetting('lastLeg', { route: routeOf(points), endsAtPoint: leg.to, openedAtMs: Date.now() })
                setSession({ ...current, reached: leg.to })
            },
            () => setSession(afterRefusal(current, plan.target))
        )

    const start = async (): Promise<void> => {
        const prepared = await prepare()
        const plan = planHandOff(prepared.app, prepared, prepared.device)
        if (plan?.legs[0] !== undefined && needsNoWord(plan, prepared)) await open(prepared, plan, plan.legs[0])
        else setSession(prepared)
    }

    return {
        session,
        busy,
        start: () => void start(),
        choose: () => void prepare().then(setSession),
        switchApp: (app) => setSession(session && { ...session, app, refused: undefined }),
        openLeg: (plan, leg) => void (session && open(session, plan, leg)),
        close: () => setSession(undefined),
    }
}
