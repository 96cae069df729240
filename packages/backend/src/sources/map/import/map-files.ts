import { type FileHandle, open } from 'node:fs/promises'

const TAR_BLOCK = 512
const TAR_SIZE_FIELD = { offset: 124, length: 12 }
const SQLITE = { headerBytes: 100, pageSizeAt: 16, pageCountAt: 28 }

const readAt = async (file: FileHandle, position: number, length: number): Promise<Buffer> =>
    (await file.read(Buffer.alloc(length), 0, length, position)).buffer

/** Each header gives the way to the next, and two empty blocks end the archive. */
const isWholeTar = async (file: FileHandle, bytes: number): Promise<boolean> => {
    const end = bytes - 2 * TAR_BLOCK
    let position = 0
    while (position < end) {
        const sizeField = await readAt(file, position + TAR_SIZE_FIELD.offset, TAR_SIZE_FIELD.length)
        position += TAR_BLOCK * (1 + Math.ceil(parseInt(sizeField.toString('ascii'), 8) / TAR_BLOCK))
    }
    return position === end && end > 0
}

const isWholeDatabase = async (file: FileHandle, bytes: number): Promise<boolean> => {
    const header = await readAt(file, 0, SQLITE.headerBytes)
    return bytes > 0 && header.readUInt16BE(SQLITE.pageSizeAt) * header.readUInt32BE(SQLITE.pageCountAt) === bytes
}

const faultOf = async (path: string, isWhole: typeof isWholeTar): Promise<string | null> => {
    let file: FileHandle | undefined
    try {
        file = await open(path)
        return (await isWhole(file, (await file.stat()).size)) ? null : `${path} is cut off or damaged`
    } catch (error) {
        const { code } = error as NodeJS.ErrnoException
        return code === 'ENOENT' ? `${path} is missing` : `${path} cannot be read (${code})`
    } finally {
        await file?.close()
    }
}

/** Valhalla opens a cut-off archive without a word, and then finds no road at the user's points. */
export const findFaultInFiles = async (map: Record<'tilesFile' | 'placesFile', string>): Promise<string | null> =>
    (await faultOf(map.tilesFile, isWholeTar)) ?? faultOf(map.placesFile, isWholeDatabase)
