import { type LatLon, MINUTE_MS, SECOND_MS } from '@motorway-traffic/shared'

import { openGeolocation } from './geolocation'

export type LocationProblem = 'refused' | 'unavailable'
type LocationOutcome = { status: 'found'; position: LatLon } | { status: LocationProblem }

const PERMISSION_DENIED = 1
// On iOS the time runs while the user reads the permission prompt.
const ASKING_TIMEOUT_MS = 30 * SECOND_MS
const QUIET_TIMEOUT_MS = 5 * SECOND_MS

/** Never rejects, and prompts for permission only if `ask`. */
export const currentPosition = async (ask: boolean): Promise<LocationOutcome> => {
    const geolocation = await openGeolocation(ask).catch(() => 'unavailable' as const)
    if (typeof geolocation === 'string') return { status: geolocation }
    return new Promise((resolve) => {
        geolocation.getCurrentPosition(
            ({ coords }) => resolve({ status: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
            ({ code }) => resolve({ status: code === PERMISSION_DENIED ? 'refused' : 'unavailable' }),
            // High accuracy means GPS alone on Android, which finds nothing indoors, where trips are planned.
            { enableHighAccuracy: false, maximumAge: MINUTE_MS, timeout: ask ? ASKING_TIMEOUT_MS : QUIET_TIMEOUT_MS }
        )
    })
}
