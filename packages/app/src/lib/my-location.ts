import type { RoutePoint } from '@motorway-traffic/shared'

/** Marks a route point that means wherever the user is; its coordinates are the last known position. */
export const MY_LOCATION_ID = 'my-location'

export const isMyLocation = ({ placeId }: Pick<RoutePoint, 'placeId'>): boolean => placeId === MY_LOCATION_ID
