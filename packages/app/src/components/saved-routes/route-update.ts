import { positionKey } from '@motorway-traffic/shared'

import type { SavedRoute } from '../../lib/saved-route'
import { waysOf } from '../../lib/saved-ways'
import { throughKey, type Way } from '../../lib/trip'
import type { RouteChange } from '../../stores/saved-routes'

// Not by place id, since usual trips hold "My location" as a fixed point.
const positionsKey = ({ points }: Way): string => points.map(positionKey).join(';')

/** What the route would have to store to be this way. Undefined if it is already. */
export const updateFor = (route: SavedRoute, way: Way): RouteChange | undefined => {
    const { points, through } = way
    const back = waysOf(route).filter(({ direction }) => direction === 'back')
    const alike = [route, ...back].filter((saved) => positionsKey(saved) === positionsKey(way))
    if (alike.length === 0) return { points, through }
    if (alike.some((saved) => throughKey(saved.through) === throughKey(through))) return undefined
    return alike[0] === route ? { through } : { throughBack: through }
}
