import { promisify } from 'node:util'
import { constants, crc32, deflateRaw } from 'node:zlib'

import type { LatLon, RouteCheckAnswer } from '@motorway-traffic/shared'

const deflate = promisify(deflateRaw)

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff])

interface Opening {
    deflated: Promise<Buffer>
    crc: number
    length: number
}

const openings = new WeakMap<readonly LatLon[], Opening>()

// Flushed but not finished, so that the rest of any answer can follow it in the same stream.
const openingOf = (polyline: readonly LatLon[]): Opening => {
    const known = openings.get(polyline)
    if (known !== undefined) return known
    const bytes = Buffer.from(`{"route":{"polyline":${JSON.stringify(polyline)},`)
    const deflated = deflate(bytes, { level: 1, finishFlush: constants.Z_SYNC_FLUSH, chunkSize: bytes.length + 64 })
    const opening = { deflated, crc: crc32(bytes), length: bytes.length }
    openings.set(polyline, opening)
    return opening
}

/** The polyline is much of an answer and the same at any time, so it is written and compressed once for a route. */
export const gzipAnswer = async ({
    route: { polyline, ...route },
    ...rest
}: RouteCheckAnswer): Promise<Buffer<ArrayBuffer>> => {
    const opening = openingOf(polyline)
    const bytes = Buffer.from(`${JSON.stringify(route).slice(1)},${JSON.stringify(rest).slice(1)}`)
    const deflated = deflate(bytes, { level: 1, chunkSize: bytes.length })
    const trailer = Buffer.alloc(8)
    trailer.writeUInt32LE(crc32(bytes, opening.crc))
    trailer.writeUInt32LE(opening.length + bytes.length, 4)
    return Buffer.concat([GZIP_HEADER, ...(await Promise.all([opening.deflated, deflated])), trailer])
}
