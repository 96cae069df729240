import type { LatLon } from '@motorway-traffic/shared'

/** Whole steps of about a metre. */
export const toSteps = (degrees: number): number => Math.round(degrees * 1e5)
export const toDegrees = (steps: number): number => steps / 1e5

export const roundPosition = ({ lat, lon }: LatLon): LatLon => ({
    lat: toDegrees(toSteps(lat)),
    lon: toDegrees(toSteps(lon)),
})
