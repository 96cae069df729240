import { type FileHandle, open } from 'node:fs/promises'
import { promisify } from 'node:util'
import { inflate } from 'node:zlib'

import { PbfReader } from 'pbf'

// Sizes and field numbers are those of fileformat.proto and osmformat.proto.
const MAX_HEADER_BYTES = 64 * 1024
const MAX_BLOCK_BYTES = 32 * 1024 * 1024
const BLOB_HEADER = { type: 1, dataSize: 3 }
const BLOB = { raw: 1, rawSize: 2, zlib: 3 }
const FILE_HEADER = { requiredFeature: 4, timestamp: 32 }
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes']
const BLOCKS_AHEAD = 3

export interface BlockPlace {
    offset: number
    size: number
}

export interface PbfFile {
    bytes: number
    mapDate: string | null
    blocks: BlockPlace[]
    /** Inflates the next few on other threads while the caller decodes one. */
    read: <Block extends BlockPlace>(blocks: Block[]) => AsyncGenerator<[Block, Uint8Array]>
    close: () => Promise<void>
}

const readBytes = async (handle: FileHandle, { offset, size }: BlockPlace): Promise<Buffer> => {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(size), 0, size, offset)
    if (bytesRead < size) throw new Error('the file is cut off')
    return buffer
}

const readBlock = async (handle: FileHandle, place: BlockPlace): Promise<Uint8Array> => {
    const pbf = new PbfReader(await readBytes(handle, place))
    for (let field = pbf.nextField(); field !== 0; field = pbf.nextField()) {
        if (field === BLOB.raw) return pbf.readBytes()
        if (field === BLOB.rawSize) continue
        if (field !== BLOB.zlib) break
        const limits = { chunkSize: 1 << 18, maxOutputLength: MAX_BLOCK_BYTES }
        return promisify(inflate)(pbf.readBytes(), limits).catch(() => {
            throw new Error(`the file is damaged near byte ${place.offset}`)
        })
    }
    throw new Error('the file is damaged, or compressed with something other than zlib')
}

const readBlobHeader = async (handle: FileHandle, offset: number): Promise<BlockPlace & { type: string }> => {
    const headerSize = (await readBytes(handle, { offset, size: 4 })).readUInt32BE()
    const header = { type: '', offset: offset + 4 + headerSize, size: 0 }
    if (headerSize <= MAX_HEADER_BYTES) {
        new PbfReader(await readBytes(handle, { offset: offset + 4, size: headerSize })).readFields((field, _, pbf) => {
            if (field === BLOB_HEADER.type) header.type = pbf.readString()
            if (field === BLOB_HEADER.dataSize) header.size = pbf.readVarint()
        }, null)
    }
    if (header.size === 0 || header.size > MAX_BLOCK_BYTES) throw new Error(`the file is damaged near byte ${offset}`)
    return header
}

const readMapDate = (fileHeader: Uint8Array): string | null =>
    new PbfReader(fileHeader).readFields(
        (field, header, pbf) => {
            if (field === FILE_HEADER.timestamp) header.mapDate = new Date(pbf.readVarint() * 1000).toISOString()
            if (field !== FILE_HEADER.requiredFeature) return
            const feature = pbf.readString()
            if (!KNOWN_FEATURES.includes(feature)) throw new Error(`it is not a plain extract, but needs ${feature}`)
        },
        { mapDate: null as string | null }
    ).mapDate

const survey = async (handle: FileHandle): Promise<Pick<PbfFile, 'bytes' | 'mapDate' | 'blocks'>> => {
    const bytes = (await handle.stat()).size
    if (bytes === 0) throw new Error('the file is empty')
    const first = await readBlobHeader(handle, 0).catch(() => null)
    if (first?.type !== 'OSMHeader') throw new Error('it is not an .osm.pbf file')
    const blocks: BlockPlace[] = []
    let last = first
    while (last.offset + last.size < bytes) {
        last = await readBlobHeader(handle, last.offset + last.size)
        if (last.type === 'OSMData') blocks.push(last)
    }
    if (last.offset + last.size > bytes) throw new Error('the file is cut off')
    return { bytes, blocks, mapDate: readMapDate(await readBlock(handle, first)) }
}

/** Lists the file's blocks first, so that a download that broke off is refused before any long work. */
export const openPbfFile = async (file: string): Promise<PbfFile> => {
    const handle = await open(file)
    const read = async function* <Block extends BlockPlace>(blocks: Block[]): AsyncGenerator<[Block, Uint8Array]> {
        const ahead: Promise<[Block, Uint8Array]>[] = []
        for (const block of blocks) {
            const reading = readBlock(handle, block).then((content): [Block, Uint8Array] => [block, content])
            // Its failure surfaces in its turn, and must not count as unhandled before.
            reading.catch(() => undefined)
            if (ahead.push(reading) > BLOCKS_AHEAD) yield* ahead.splice(0, 1)
        }
        yield* await Promise.all(ahead)
    }
    try {
        return { ...(await survey(handle)), read, close: () => handle.close() }
    } catch (error) {
        await handle.close()
        throw error
    }
}
