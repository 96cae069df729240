import { statfs } from 'node:fs/promises'

// What an import writes at its peak, for each byte of its file. A small file may hold nothing but roads and names.
const WRITTEN_PER_BYTE = { extract: 8, small: 30 }
const SMALL_FILE_BYTES = 50e6

const bytesWrittenFor = (fileBytes: number): number =>
    Math.max(fileBytes * WRITTEN_PER_BYTE.extract, Math.min(fileBytes, SMALL_FILE_BYTES) * WRITTEN_PER_BYTE.small)

const inGigabytes = (bytes: number): string => `${(bytes / 1e9).toFixed(bytes < 1e9 ? 3 : 1)} GB`

export const freeBytesIn = async (folder: string): Promise<number> => {
    const { bavail, bsize } = await statfs(folder)
    return bavail * bsize
}

export const checkDiskSpace = async (
    folder: string,
    { fileBytes, isToDownload }: { fileBytes: number; isToDownload: boolean }
): Promise<void> => {
    const needed = bytesWrittenFor(fileBytes) + (isToDownload ? fileBytes : 0)
    const free = await freeBytesIn(folder)
    if (free < needed)
        throw new Error(`it needs about ${inGigabytes(needed)} of disk, and ${inGigabytes(free)} are free`)
}
