import type { LatLon, RouteCheckAnswer, RouteResult } from '@motorway-traffic/shared'

import { roundPosition } from '../../common/rounding.ts'

export type PackedAnswer = Omit<RouteCheckAnswer, 'route'> & {
    route: Omit<RouteResult, 'polyline'>
    polylineJson: string
}

/** The polyline is much of an answer and the same at any time, so it is written once for a route. */
export const packPolyline = (polyline: readonly LatLon[]): string => JSON.stringify(polyline.map(roundPosition))

export const answerJson = ({ polylineJson, route, ...rest }: PackedAnswer): string =>
    `{"route":{"polyline":${polylineJson},${JSON.stringify(route).slice(1)},${JSON.stringify(rest).slice(1)}`
