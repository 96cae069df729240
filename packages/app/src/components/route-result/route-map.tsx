import type { RouteItem, RoutePoint, RouteResult } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import type { Frame } from '../map/camera'
import type { MapLine } from '../map/map-scene'
import { SceneMap } from '../map/scene-map'

import type { DrawnRoute } from './route-geometry'
import { colouredStretches, markersOf, positionsOf } from './route-scene'

const NO_ROUTE = { polyline: [], distanceM: 0 }

interface RouteMapProps {
    tripId: string
    points: readonly RoutePoint[]
    route: DrawnRoute | undefined
    /** The usual route, while a way round is shown. */
    bypassed: RouteResult['polyline'] | undefined
    items: readonly RouteItem[]
    frame: Frame
    focus: readonly RouteItem[] | undefined
    selectedKey: string | undefined
    onSelect: (key: string) => void
}

export const RouteMap = ({ tripId, points, route, bypassed, items, focus, ...map }: RouteMapProps): ReactElement => {
    const { polyline, distanceM } = route ?? NO_ROUTE
    // Taken apart, since the route is a new object whenever its times are judged again.
    const line = { polyline, distanceM }
    const ways: MapLine[] = [
        { kind: 'bypassed', positions: bypassed ?? [] },
        { kind: 'route', positions: polyline },
    ]
    const scene = {
        id: tripId,
        extent: polyline.length > 0 ? polyline : points,
        lines: [...ways.filter(({ positions }) => positions.length > 0), ...colouredStretches(items, line)],
        markers: markersOf(items, line),
        points,
    }
    return (
        <SceneMap
            scene={scene}
            focus={focus && { id: focus, positions: focus.flatMap((entry) => positionsOf(entry, line)) }}
            {...map}
        />
    )
}
