import { fromWorld, type LatLon, lengthOf, type MapTile, tileToWorld, vectorBetween } from '@motorway-traffic/shared'
import { t } from 'i18next'

const IN_TOWN_KM = 3
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

/** "9 km north-east of Unna", from the nearest of the overview's towns. */
export const bearingText = (position: LatLon, overview: MapTile): string | undefined => {
    const [nearest] = overview.towns
        .map((town) => ({ town: town.text, offset: vectorBetween(fromWorld(tileToWorld(overview, town)), position) }))
        .sort((first, second) => lengthOf(first.offset) - lengthOf(second.offset))
    if (nearest === undefined) return undefined
    const { town, offset } = nearest
    const km = lengthOf(offset) / 1000
    if (km < IN_TOWN_KM) return t('map:near', { town })
    const direction = COMPASS.at(Math.round((Math.atan2(offset.x, offset.y) / (2 * Math.PI)) * COMPASS.length)) ?? 'n'
    return t('map:bearing', { km: Math.round(km), direction: t(`map:compass.${direction}`), town })
}
