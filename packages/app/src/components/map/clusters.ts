import { type Section, toWorld, type Xy } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import { type Area, overlap, squareAt } from './areas'
import { type Camera, type Frame, fromScreen, isInView, toScreen } from './camera'
import type { MapMarker, MapScene } from './map-scene'

const WORST_FIRST: readonly Section[] = ['closures', 'warnings', 'roadworks', 'parking', 'charging']

const DIRECTIONS = Array.from({ length: 8 }, (_, eighth) => (eighth * Math.PI) / 4)
const { s, l, xl, xxl } = theme.spacing
/** The shortest first. */
const SIDESTEPS = [s, l, xl, xxl].flatMap((length) =>
    DIRECTIONS.map((angle) => ({ x: length * Math.sin(angle), y: -length * Math.cos(angle) }))
)

/** In the world. */
export interface Cluster extends Xy {
    /** The marker that stands for all of them. */
    lead: MapMarker
    count: number
    /** The worst one of another kind, if the count is not all of the lead's. */
    other?: MapMarker
    selected: boolean
}

export interface MapView {
    camera: Camera
    frame: Frame
    /** A still map has none. */
    buttons?: readonly Area[]
}

/** Where a marker stands so that it covers neither a point of the route nor a button. Nowhere, if it lies under one. */
const standingPlace = (at: Xy, points: readonly Xy[], frame: Frame, buttons: readonly Area[]): Xy | undefined => {
    const clearance = (sizes.disc.large + sizes.map.point) / 2 + theme.spacing.xs
    const isOffButtons = (place: Xy): boolean => !buttons.some((area) => overlap(squareAt(place, sizes.touch), area))
    const isClear = (place: Xy): boolean =>
        isOffButtons(place) && points.every(({ x, y }) => Math.hypot(x - place.x, y - place.y) >= clearance)
    if (isClear(at)) return at
    const aside = SIDESTEPS.map(({ x, y }) => ({ x: at.x + x, y: at.y + y })).filter(isClear)
    const isWhole = (place: Xy): boolean => isInView(place, frame, -sizes.disc.regular / 2)
    return (isInView(at, frame) ? aside.find(isWhole) : undefined) ?? aside[0] ?? (isOffButtons(at) ? at : undefined)
}

/** No two clusters are closer than a thumb. The selected marker leads its own, and otherwise the worst does. */
export const clusterMarkers = (
    { markers, points, position }: Pick<MapScene, 'markers' | 'points' | 'position'>,
    { camera, frame, buttons }: MapView,
    selectedKey?: string
): Cluster[] => {
    const rankOf = ({ key, section, muted }: MapMarker): number =>
        key === selectedKey ? -1 : WORST_FIRST.indexOf(section) + (muted ? WORST_FIRST.length : 0)
    const dots = [...points, ...(position ? [position] : [])].map((dot) => toScreen(toWorld(dot), camera, frame))
    const clusters: Cluster[] = []
    for (const marker of [...markers].sort((first, second) => rankOf(first) - rankOf(second))) {
        const exact = toScreen(toWorld(marker.position), camera, frame)
        const at = buttons === undefined ? exact : standingPlace(exact, dots, frame, buttons)
        if (at === undefined) continue
        const host = clusters.find(({ x, y }) => Math.hypot(x - at.x, y - at.y) < sizes.touch)
        if (host === undefined) {
            clusters.push({ ...at, lead: marker, count: 1, selected: marker.key === selectedKey })
        } else {
            host.count += 1
            if (marker.section !== host.lead.section || marker.muted !== host.lead.muted) host.other ??= marker
        }
    }
    return clusters.map((cluster) => ({ ...cluster, ...fromScreen(cluster, camera, frame) })).reverse()
}
