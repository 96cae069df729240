import type { RoutePoint } from '@motorway-traffic/shared'

import { currentPosition } from './location'
import { isMyLocation } from './my-location'

/** Moves "My location" to where the user is. Without permission or a fix it stays where it was saved. */
export const locatePoints = async (
    points: RoutePoint[]
): Promise<{ points: RoutePoint[]; usedSavedPosition: boolean; heading?: number }> => {
    if (!points.some(isMyLocation)) return { points, usedSavedPosition: false }
    const outcome = await currentPosition(false)
    if (outcome.status !== 'found') return { points, usedSavedPosition: true }
    return {
        points: points.map((point) => (isMyLocation(point) ? { ...point, ...outcome.position } : point)),
        usedSavedPosition: false,
        heading: points.slice(0, 1).some(isMyLocation) ? outcome.heading : undefined,
    }
}
