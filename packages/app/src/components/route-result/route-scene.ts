import {
    isOnOurWay,
    isReportEntry,
    type LatLon,
    movesAlong,
    type Report,
    type RouteItem,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import type { MapLine, MapMarker } from '../map/map-scene'
import { describeFinding } from '../route-list/finding-text'
import type { Finding } from '../route-list/findings'

import { type DrawnRoute, stretchOf } from './route-geometry'

const WORST_LAST = ['moving', 'roadworks', 'warnings', 'closures'] as const

/** The part of the route that a report covers; anything else is where the operator puts it. */
export const positionsOf = (entry: RouteItem, route: DrawnRoute): LatLon[] =>
    isReportEntry(entry) && isOnOurWay(entry) ? stretchOf(route, entry.alongM, entry.untilM) : [entry.item]

export const markersOf = (findings: readonly Finding[], route: DrawnRoute): MapMarker[] =>
    findings.map((finding) => ({
        key: finding.key,
        section: finding.section,
        position: positionsOf(finding.parts[0], route)[0] ?? finding.lead.item,
        muted: finding.weight !== 'marked',
        describe: () => describeFinding(finding),
    }))

export const colouredStretches = (findings: readonly Finding[], route: DrawnRoute): MapLine[] => {
    const stretches = findings
        .filter(({ weight }) => weight === 'marked')
        .flatMap(({ section, parts }) =>
            parts
                .filter(isReportEntry)
                .filter(({ relevance }) => relevance === 'affects')
                .map((part): MapLine => {
                    const moves = section === 'roadworks' && movesAlong(part.item)
                    return { kind: moves ? 'moving' : section, positions: positionsOf(part, route) }
                })
        )
    return WORST_LAST.flatMap((worst) => stretches.filter(({ kind }) => kind === worst))
}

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
