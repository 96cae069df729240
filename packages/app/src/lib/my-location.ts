import type { RoutePoint } from '@motorway-traffic/shared'

/** Marks a route point that means wherever the user is; its coordinates are the last known position. */
export const MY_LOCATION_ID = 'my-location'

export const isMyLocation = ({ placeId }: Pick<RoutePoint, 'placeId'>): boolean => placeId === MY_LOCATION_ID

/** Marks the start of the rest of a way. It stays put, since the points after it were chosen from there. */
export const FROM_HERE_ID = 'from-here'

export const isAtPhone = (point: Pick<RoutePoint, 'placeId'>): boolean =>
    isMyLocation(point) || point.placeId === FROM_HERE_ID
