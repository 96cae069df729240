import { isOnOurWay, isReportEntry, type LatLon, type RouteItem } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatKilometres } from '../../lib/format'
import type { MapLine, MapMarker } from '../map/map-scene'

import { bearsOnTrip, keyOf } from './list-rows'
import { type DrawnRoute, stretchOf } from './route-geometry'

const WORST_LAST = ['roadworks', 'warnings', 'closures'] as const

/** The part of the route that a report covers; anything else is where the operator puts it. */
export const positionsOf = (entry: RouteItem, route: DrawnRoute): LatLon[] =>
    isReportEntry(entry) && isOnOurWay(entry) ? stretchOf(route, entry.alongM, entry.untilM) : [entry.item]

export const markersOf = (items: readonly RouteItem[], route: DrawnRoute): MapMarker[] =>
    items.map((entry) => ({
        key: keyOf(entry),
        section: entry.section,
        position: positionsOf(entry, route)[0] ?? entry.item,
        muted: !bearsOnTrip(entry),
        describe: () => {
            const name = isReportEntry(entry) ? t(`reports:type.${entry.item.subtype}`) : entry.item.name
            return `${name}, ${t('routeResult:kilometre', { km: formatKilometres(entry.alongM) })}`
        },
    }))

export const colouredStretches = (items: readonly RouteItem[], route: DrawnRoute): MapLine[] =>
    WORST_LAST.flatMap((kind) =>
        items
            .filter(({ section, relevance }) => section === kind && relevance === 'affects')
            .map((entry) => ({ kind, positions: positionsOf(entry, route) }))
    )
