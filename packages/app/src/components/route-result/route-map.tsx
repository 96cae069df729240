import type { LatLon, Report, RouteItem } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import type { Frame } from '../map/camera'
import type { MapLine, MapPoint } from '../map/map-scene'
import { SceneMap } from '../map/scene-map'
import type { Finding } from '../route-list/findings'

import type { DrawnRoute } from './route-geometry'
import { avoidedMarkers, avoidedStretches, colouredStretches, markersOf, positionsOf } from './route-scene'

const NO_ROUTE = { polyline: [], distanceM: 0 }
const NONE: never[] = []

export interface OtherWay {
    polyline: readonly LatLon[]
    onPress: () => void
}

interface RouteMapProps {
    /** The map returns to the whole view when this changes. */
    tripId: string
    points: readonly MapPoint[]
    route: DrawnRoute | undefined
    /** Drawn quietly under the route. */
    otherWays?: readonly OtherWay[]
    /** The closures that the shown way goes round. */
    avoided?: readonly Report[]
    /** Where the phone is. */
    position?: LatLon
    /** Each gets a marker. */
    findings: readonly Finding[]
    frame: Frame
    /** Whether the screen floats a button over the map's lower left corner. */
    hasAction?: boolean
    focus: readonly RouteItem[] | undefined
    selectedKey: string | undefined
    onSelect: (key: string) => void
}

export const RouteMap = (props: RouteMapProps): ReactElement => {
    const { tripId, points, route, otherWays = NONE, avoided = NONE, position, findings, focus, ...map } = props
    const { polyline, distanceM } = route ?? NO_ROUTE
    // Taken apart, since the route is a new object whenever its times are judged again.
    const line = { polyline, distanceM }
    const ways: MapLine[] = [
        ...otherWays.map((way): MapLine => ({ kind: 'other', positions: way.polyline, onPress: way.onPress })),
        { kind: 'route', positions: polyline },
    ]
    const scene = {
        id: tripId,
        extent: polyline.length > 0 ? polyline : points,
        lines: [
            ...ways.filter(({ positions }) => positions.length > 0),
            ...colouredStretches(findings, line),
            ...avoidedStretches(avoided),
        ],
        markers: [...markersOf(findings, line), ...avoidedMarkers(avoided)],
        points,
        position,
    }
    return (
        <SceneMap
            scene={scene}
            focus={focus && { id: focus, positions: focus.flatMap((entry) => positionsOf(entry, line)) }}
            {...map}
        />
    )
}
