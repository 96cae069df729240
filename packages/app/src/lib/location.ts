import { type LatLon, MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'
import type { GeolocationOptions, GeolocationResponse } from '@react-native-community/geolocation'

import { openGeolocation } from './geolocation'

export type LocationProblem = 'refused' | 'unavailable'

export interface Fix {
    position: LatLon
    /** In degrees, while the phone moves. */
    heading?: number
}

type LocationOutcome = ({ status: 'found' } & Fix) | { status: LocationProblem }

const PERMISSION_DENIED = 1
// On iOS the time runs while the user reads the permission prompt.
const ASKING_TIMEOUT_MS = 30 * SECOND_MS
const QUIET_TIMEOUT_MS = 5 * SECOND_MS
// Metres a second. A phone that stands still reports a heading of 0, -1 or NaN, by platform.
const MOVING_SPEED = 3

const toFix = ({ latitude, longitude, heading, speed }: GeolocationResponse['coords']): Fix => ({
    position: { lat: latitude, lon: longitude },
    heading: heading !== null && heading >= 0 && (speed ?? 0) >= MOVING_SPEED ? Math.round(heading) : undefined,
})

const locate = async (ask: boolean, options: GeolocationOptions): Promise<LocationOutcome> => {
    const geolocation = await openGeolocation(ask).catch(() => 'unavailable' as const)
    if (typeof geolocation === 'string') return { status: geolocation }
    return new Promise((resolve) => {
        geolocation.getCurrentPosition(
            ({ coords }) => resolve({ status: 'found', ...toFix(coords) }),
            ({ code }) => resolve({ status: code === PERMISSION_DENIED ? 'refused' : 'unavailable' }),
            options
        )
    })
}

/** Never rejects, and prompts for permission only if `ask`. */
export const currentPosition = (ask: boolean): Promise<LocationOutcome> =>
    // High accuracy means GPS alone on Android, which finds nothing indoors, where trips are planned.
    locate(ask, {
        enableHighAccuracy: false,
        maximumAge: MINUTE_MS,
        timeout: ask ? ASKING_TIMEOUT_MS : QUIET_TIMEOUT_MS,
    })

/** For the road, where the carriageway matters and a minute is two kilometres. It prompts for permission. */
export const precisePosition = async (): Promise<LocationOutcome> => {
    const outcome = await locate(true, { enableHighAccuracy: true, maximumAge: 0, timeout: QUIET_TIMEOUT_MS })
    return outcome.status === 'unavailable' ? currentPosition(true) : outcome
}
