import type { LatLon } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { DEGREE } from './camera'
import { TOWNS } from './towns'

const KM_A_DEGREE = 111.2
const IN_TOWN_KM = 3
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

/** "9 km north-east of Unna", from the nearest of the larger towns. */
export const bearingText = ({ lat, lon }: LatLon): string => {
    const { town, km, turns } = TOWNS.map((from) => {
        const [east, north] = [(lon - from.lon) * Math.cos(lat * DEGREE), lat - from.lat]
        return {
            town: from.label,
            km: Math.hypot(east, north) * KM_A_DEGREE,
            turns: Math.atan2(east, north) / (2 * Math.PI),
        }
    }).reduce((nearest, other) => (other.km < nearest.km ? other : nearest))
    if (km < IN_TOWN_KM) return t('map:near', { town })
    const direction = COMPASS.at(Math.round(turns * COMPASS.length)) ?? 'n'
    return t('map:bearing', { km: Math.round(km), direction: t(`map:compass.${direction}`), town })
}
