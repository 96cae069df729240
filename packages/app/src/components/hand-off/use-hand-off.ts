import { HOUR_MS } from '@motorway-traffic/shared'
import { useState } from 'react'

import { locatePoints } from '../../lib/locate-points'
import { isAtPhone, isMyLocation } from '../../lib/my-location'
import type { Device, LinkTarget, NavigationApp } from '../../lib/navigation-apps'
import { throughKey, type Way } from '../../lib/trip'
import { changeSetting, type Settings, useSettings } from '../../stores/settings'

import { launcher } from './launcher'
import { type HandOff, isWhole, type Leg, pathOf, type Plan, planHandOff } from './plan'

// Long enough for a day's drive, short enough that tomorrow's commute starts at its first leg.
const LEG_MEMORY_MS = 12 * HOUR_MS

export interface HandOffSession extends HandOff {
    /** Tells the way again when the user comes back for its next leg. */
    route: string
    usedSavedPosition: boolean
    device: Device
    app: NavigationApp
    /** The app whose link nothing took. */
    refused?: LinkTarget
    /** The waypoint at which the leg that was opened last ends. */
    reached: number
}

interface HandOffControls {
    /** Set while there is something to tell or to choose. */
    session: HandOffSession | undefined
    busy: boolean
    /** Opens the preferred app at once where nothing is lost by it. */
    start: (way: Way) => void
    choose: (way: Way) => void
    switchApp: (app: NavigationApp) => void
    openLeg: (plan: Plan, leg: Leg) => void
    close: () => void
}

const routeOf = ({ points, through }: Way): string =>
    points.map((point) => (isMyLocation(point) ? '~' : `${point.lat},${point.lon}`)).join(';') + throughKey(through)

const reachedOn = (route: string, lastLeg: Settings['lastLeg']): number =>
    lastLeg?.route === route && Date.now() - lastLeg.openedAtMs < LEG_MEMORY_MS ? lastLeg.endsAtPoint : 0

const needsNoWord = (plan: Plan, { app, usedSavedPosition }: HandOffSession): boolean =>
    (app === 'system' || app === plan.target) && isWhole(plan) && !usedSavedPosition

const afterRefusal = (session: HandOffSession, refused: LinkTarget): HandOffSession => ({
    ...session,
    refused,
    device: { ...session.device, presence: { ...session.device.presence, [refused]: 'missing' } },
})

export const useHandOff = (): HandOffControls => {
    const [session, setSession] = useState<HandOffSession>()
    const [busy, setBusy] = useState(false)

    const prepare = async (way: Way): Promise<HandOffSession> => {
        setBusy(true)
        const [{ points, usedSavedPosition }, device] = await Promise.all([
            locatePoints(way.points),
            launcher.inspectDevice(),
        ])
        setBusy(false)
        const { preferredNavApp: app, lastLeg } = useSettings.getState()
        const [route, path] = [routeOf(way), pathOf(points, way.through)]
        const startsAtPhone = points.slice(0, 1).some(isAtPhone)
        // A link with no origin starts at the phone, whether or not we know where that is.
        const isGuessed = usedSavedPosition && points.slice(1).some(isMyLocation)
        return {
            route,
            path,
            startsAtPhone,
            usedSavedPosition: isGuessed,
            device,
            app,
            reached: reachedOn(route, lastLeg),
        }
    }

    const open = (current: HandOffSession, plan: Plan, leg: Leg): Promise<void> =>
        launcher.open(leg.url).then(
            () => {
                if (plan.legs.length === 1) return setSession(undefined)
                void changeSetting('lastLeg', { route: current.route, endsAtPoint: leg.to, openedAtMs: Date.now() })
                setSession({ ...current, reached: leg.to })
            },
            () => setSession(afterRefusal(current, plan.target))
        )

    const start = async (way: Way): Promise<void> => {
        const prepared = await prepare(way)
        const plan = planHandOff(prepared.app, prepared, prepared.device)
        if (plan?.legs[0] !== undefined && needsNoWord(plan, prepared)) await open(prepared, plan, plan.legs[0])
        else setSession(prepared)
    }

    return {
        session,
        busy,
        start: (way) => void start(way),
        choose: (way) => void prepare(way).then(setSession),
        switchApp: (app) => setSession(session && { ...session, app, refused: undefined }),
        openLeg: (plan, leg) => void (session && open(session, plan, leg)),
        close: () => setSession(undefined),
    }
}
