import { constants, crc32, deflateRawSync } from 'node:zlib'

import type { LatLon, RouteCheckAnswer, RouteItem, RouteResult } from '@motorway-traffic/shared'

import { memoByIdentity } from '../../common/memo-by-identity.ts'

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff])

/** An answer's JSON up to the end of its polyline, as the unfinished start of a deflate stream. */
export interface PackedPolyline {
    deflated: Buffer
    crc: number
    length: number
}

export type PackedAnswer = Omit<RouteCheckAnswer, 'route'> & {
    route: Omit<RouteResult, 'polyline'>
    polyline: PackedPolyline
}

// Not on the thread pool, where it would wait behind other users' routes.
const deflate = (bytes: Buffer, finishFlush: number): Buffer => deflateRawSync(bytes, { level: 1, finishFlush })

const fieldsOf = (value: object): string => JSON.stringify(value).slice(1, -1)

/** The polyline is much of an answer and the same at any time, so it is written and compressed once for a route. */
export const packPolyline = (polyline: readonly LatLon[]): PackedPolyline => {
    const bytes = Buffer.from(`{"route":{"polyline":${JSON.stringify(polyline)},`)
    return { deflated: deflate(bytes, constants.Z_SYNC_FLUSH), crc: crc32(bytes), length: bytes.length }
}

const itemBytes = memoByIdentity((item: RouteItem['item']) => Buffer.from(`"item":${JSON.stringify(item)}}`))

/** The answer's JSON as one gzip stream, from as many ready-made pieces as there are. */
export const gzipAnswer = ({ polyline, route, items, ...rest }: PackedAnswer): Buffer<ArrayBuffer> => {
    const pieces = [Buffer.from(`${fieldsOf(route)}},${fieldsOf(rest)},"items":[`)]
    for (const [index, entry] of items.entries()) {
        const placing = fieldsOf({ ...entry, item: undefined })
        pieces.push(Buffer.from(`${index === 0 ? '' : ','}{${placing},`), itemBytes(entry.item))
    }
    const remainder = Buffer.concat([...pieces, Buffer.from(']}')])
    const trailer = Buffer.alloc(8)
    trailer.writeUInt32LE(crc32(remainder, polyline.crc))
    trailer.writeUInt32LE(polyline.length + remainder.length, 4)
    return Buffer.concat([GZIP_HEADER, polyline.deflated, deflate(remainder, constants.Z_FINISH), trailer])
}
