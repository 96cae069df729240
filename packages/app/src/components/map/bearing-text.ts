import { type LatLon, lengthOf, vectorBetween } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { TOWNS } from './towns'

const IN_TOWN_KM = 3
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

/** "9 km north-east of Unna", from the nearest of the larger towns. */
export const bearingText = (position: LatLon): string => {
    const { town, km, turns } = TOWNS.map((from) => {
        const offset = vectorBetween(from, position)
        return { town: from.label, km: lengthOf(offset) / 1000, turns: Math.atan2(offset.x, offset.y) / (2 * Math.PI) }
    }).reduce((nearest, other) => (other.km < nearest.km ? other : nearest))
    if (km < IN_TOWN_KM) return t('map:near', { town })
    const direction = COMPASS.at(Math.round(turns * COMPASS.length)) ?? 'n'
    return t('map:bearing', { km: Math.round(km), direction: t(`map:compass.${direction}`), town })
}
