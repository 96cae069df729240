import { promisify } from 'node:util'
import { constants, crc32, deflateRaw } from 'node:zlib'

import type { LatLon, RouteCheckAnswer, RouteItem } from '@motorway-traffic/shared'

import { memoByIdentity } from '../../common/memo-by-identity.ts'

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff])
const EXPECTED_RATIO = 3

const deflate = (bytes: Buffer, finishFlush: number): Promise<Buffer> =>
    promisify(deflateRaw)(bytes, {
        level: 1,
        finishFlush,
        chunkSize: constants.Z_MIN_CHUNK + Math.ceil(bytes.length / EXPECTED_RATIO),
    })

const fieldsOf = (value: object): string => JSON.stringify(value).slice(1, -1)

/**
 * The polyline is much of an answer and the same at any time, so it is written and compressed once for a route.
 * Its stream is flushed but not finished, so that the rest of any answer can follow it.
 */
export const prepareAnswer = memoByIdentity((polyline: readonly LatLon[]) => {
    const bytes = Buffer.from(`{"route":{"polyline":${JSON.stringify(polyline)},`)
    return { deflated: deflate(bytes, constants.Z_SYNC_FLUSH), crc: crc32(bytes), length: bytes.length }
})

const itemBytes = memoByIdentity((item: RouteItem['item']) => Buffer.from(`"item":${JSON.stringify(item)}}`))

/** All that follows the polyline. */
const remainderOf = ({ route, items, ...rest }: RouteCheckAnswer): Buffer => {
    const pieces = [Buffer.from(`${fieldsOf({ ...route, polyline: undefined })}},${fieldsOf(rest)},"items":[`)]
    for (const [index, entry] of items.entries()) {
        pieces.push(
            Buffer.from(`${index === 0 ? '' : ','}{${fieldsOf({ ...entry, item: undefined })},`),
            itemBytes(entry.item)
        )
    }
    return Buffer.concat([...pieces, Buffer.from(']}')])
}

/** The answer's JSON as one gzip stream, from as many ready-made pieces as there are. */
export const gzipAnswer = async (answer: RouteCheckAnswer): Promise<Buffer<ArrayBuffer>> => {
    const opening = prepareAnswer(answer.route.polyline)
    const remainder = remainderOf(answer)
    const deflated = Promise.all([opening.deflated, deflate(remainder, constants.Z_FINISH)])
    const trailer = Buffer.alloc(8)
    trailer.writeUInt32LE(crc32(remainder, opening.crc))
    trailer.writeUInt32LE(opening.length + remainder.length, 4)
    return Buffer.concat([GZIP_HEADER, ...(await deflated), trailer])
}
