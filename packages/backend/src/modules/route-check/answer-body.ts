import { promisify } from 'node:util'
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib'

import {
    type LatLon,
    memoByIdentity,
    type RouteCheckAnswer,
    type RouteItem,
    type RouteResult,
} from '@motorway-traffic/shared'

import { roundPosition } from '../../common/rounding.ts'

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff])
const LEVEL = 1
// Each further chunk is another turn in the thread pool's queue.
const POLYLINE_CHUNK_BYTES = 32 * 1024

const deflate = promisify(deflateRaw)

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

const fieldsOf = (value: object): string => JSON.stringify(value).slice(1, -1)

/** The polyline is much of an answer and the same at any time, so it is written and compressed once for a route. */
export const packPolyline = (polyline: readonly LatLon[]): Promise<PackedPolyline> => {
    const bytes = Buffer.from(`{"route":{"polyline":${JSON.stringify(polyline.map(roundPosition))},`, 'latin1')
    const options = { level: LEVEL, finishFlush: constants.Z_SYNC_FLUSH, chunkSize: POLYLINE_CHUNK_BYTES }
    return deflate(bytes, options).then((deflated) => ({ deflated, crc: crc32(bytes), length: bytes.length }))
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
    // Not on the thread pool, where a known route would wait behind other users' new ones.
    return Buffer.concat([GZIP_HEADER, polyline.deflated, deflateRawSync(remainder, { level: LEVEL }), trailer])
}
