import { type Section, toWorld, type Xy } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import { areasAlong, type MapView, overlap, squareAt } from './areas'
import { fromScreen, isInView, toScreen } from './camera'
import type { MapMarker, MapScene } from './map-scene'

const WORST_FIRST: readonly Section[] = ['closures', 'warnings', 'roadworks', 'parking', 'charging']

const DIRECTIONS = Array.from({ length: 8 }, (_, eighth) => (eighth * Math.PI) / 4)
const { s, l, xl, xxl } = theme.spacing
/** The shortest first. */
const SIDESTEPS = [s, l, xl, xxl].flatMap((length) =>
    DIRECTIONS.map((angle) => ({ x: length * Math.sin(angle), y: -length * Math.cos(angle) }))
)

const CLEARANCE = (sizes.disc.large + sizes.map.point) / 2 + theme.spacing.xs

const apart = (first: Xy, second: Xy): number => Math.hypot(first.x - second.x, first.y - second.y)

/** In the world. */
export interface Cluster extends Xy {
    /** The marker that stands for all of them. */
    lead: MapMarker
    count: number
    /** The worst one of another kind that bears on the trip. */
    other?: MapMarker
    selected: boolean
}

/**
 * Where on the screen a marker stands so that it covers neither a point of the route nor a button: a little along the
 * route, or else to the side. Nowhere, if it lies under a button.
 */
const standingPlace = (
    at: Xy,
    route: readonly Xy[],
    dots: readonly Xy[],
    { frame, buttons }: MapView
): Xy | undefined => {
    const isOffButtons = (place: Xy): boolean =>
        buttons?.some((area) => overlap(squareAt(place, sizes.touch), area)) !== true
    const isClear = (place: Xy): boolean => isOffButtons(place) && dots.every((dot) => apart(dot, place) >= CLEARANCE)
    if (buttons === undefined || isClear(at)) return at

    const along = route
        .filter((place) => apart(place, at) <= sizes.disc.large && isClear(place))
        .sort((first, second) => apart(first, at) - apart(second, at))
    const aside = SIDESTEPS.map(({ x, y }) => ({ x: at.x + x, y: at.y + y })).filter(isClear)
    const choices = [...along, ...aside]
    const whole = choices.find((place) => isInView(place, frame, -sizes.disc.regular / 2))
    return whole ?? choices[0] ?? (isOffButtons(at) ? at : undefined)
}

/** No two clusters are closer than a thumb. The selected marker leads its own, and otherwise the worst does. */
export const clusterMarkers = (
    { extent, markers, points, position }: Omit<MapScene, 'id' | 'lines'>,
    view: MapView,
    selectedKey?: string
): Cluster[] => {
    const { camera, frame } = view
    const rankOf = ({ key, section, muted }: MapMarker): number =>
        key === selectedKey ? -1 : WORST_FIRST.indexOf(section) + (muted ? WORST_FIRST.length : 0)
    const dots = [...points, ...(position ? [position] : [])].map((dot) => toScreen(toWorld(dot), camera, frame))
    const route = areasAlong(extent, view).map(({ x, y }) => ({ x, y }))
    const clusters: Cluster[] = []
    for (const marker of [...markers].sort((first, second) => rankOf(first) - rankOf(second))) {
        const at = standingPlace(toScreen(toWorld(marker.position), camera, frame), route, dots, view)
        if (at === undefined) continue
        const host = clusters.find((cluster) => apart(cluster, at) < sizes.touch)
        if (host === undefined) {
            clusters.push({ ...at, lead: marker, count: 1, selected: marker.key === selectedKey })
        } else {
            host.count += 1
            if (marker.section !== host.lead.section && !marker.muted) host.other ??= marker
        }
    }
    return clusters.map((cluster) => ({ ...cluster, ...fromScreen(cluster, camera, frame) })).reverse()
}
