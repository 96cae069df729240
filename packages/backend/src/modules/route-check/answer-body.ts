import {
    type LatLon,
    memoByIdentity,
    type RouteCheckAnswer,
    type RouteItem,
    type RouteResult,
} from '@motorway-traffic/shared'

import { roundPosition } from '../../common/rounding.ts'

export type PackedAnswer = Omit<RouteCheckAnswer, 'route'> & {
    route: Omit<RouteResult, 'polyline'>
    polylineJson: Buffer
}

const fieldsOf = (value: object): string => JSON.stringify(value).slice(1, -1)

/** The polyline is much of an answer and the same at any time, so it is written once for a route. */
export const packPolyline = (polyline: readonly LatLon[]): Buffer =>
    Buffer.from(`"polyline":${JSON.stringify(polyline.map(roundPosition))}`, 'latin1')

const itemJson = memoByIdentity((item: RouteItem['item']) => Buffer.from(`"item":${JSON.stringify(item)}}`))

/** The answer's JSON, from as many ready-made pieces as there are. */
export const answerJson = ({ polylineJson, route, items, ...rest }: PackedAnswer): Buffer<ArrayBuffer> => {
    const pieces = [
        Buffer.from(`{"route":{${fieldsOf(route)},`),
        polylineJson,
        Buffer.from(`},${fieldsOf(rest)},"items":[`),
    ]
    for (const [index, entry] of items.entries()) {
        const placing = fieldsOf({ ...entry, item: undefined })
        pieces.push(Buffer.from(`${index === 0 ? '' : ','}{${placing},`), itemJson(entry.item))
    }
    return Buffer.concat([...pieces, Buffer.from(']}')])
}
