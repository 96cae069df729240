import { isOnOurWay, isReportEntry, type LatLon, type Report, type RouteItem } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatKilometres } from '../../lib/format'
import type { MapLine, MapMarker } from '../map/map-scene'

import { bearsOnTrip, keyOf } from './list-rows'
import { type DrawnRoute, stretchOf } from './route-geometry'

const WORST_LAST = ['roadworks', 'warnings', 'closures'] as const

/** The part of the route that a report covers; anything else is where the operator puts it. */
export const positionsOf = (entry: RouteItem, route: DrawnRoute): LatLon[] =>
    isReportEntry(entry) && isOnOurWay(entry) ? stretchOf(route, entry.alongM, entry.untilM) : [entry.item]

/** A carriageway that a warning says is shut looks like any other closure. */
const lookOf = <Entry extends RouteItem>(entry: Entry): Entry['section'] | 'closures' =>
    isReportEntry(entry) && entry.item.isBlocked ? 'closures' : entry.section

export const markersOf = (items: readonly RouteItem[], route: DrawnRoute): MapMarker[] =>
    items.map((entry) => ({
        key: keyOf(entry),
        section: lookOf(entry),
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
            .filter((entry) => lookOf(entry) === kind && entry.relevance === 'affects')
            .map((entry) => ({ kind, positions: positionsOf(entry, route) }))
    )

/** They lie off the shown way, so they are drawn where the operator puts them. */
export const avoidedMarkers = (closures: readonly Report[]): MapMarker[] =>
    closures.map((closure) => ({
        key: `avoided:${closure.id}`,
        section: 'closures',
        position: closure,
        muted: false,
        describe: () => t('map:avoided', { place: closure.place ?? closure.title }),
    }))

export const avoidedStretches = (closures: readonly Report[]): MapLine[] =>
    closures
        .filter(({ extentKind }) => extentKind === 'line')
        .map(({ extentCoords }) => ({ kind: 'closures', positions: extentCoords }))
