import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { pipeline } from 'node:stream/promises'

import { digestOf } from '../../../common/digest.ts'
import { isWebAddress } from '../../../common/web-address.ts'

import { checkDiskSpace } from './disk-space.ts'
import { beginStep, type ImportJob, type ReportProgress, reportFor } from './import-job.ts'

const HEAD_TIMEOUT_MS = 5000

export interface MapSource {
    /** A digest, since a URL can hold a token. */
    address: string
    /** Cheap to get, and changes with the content. Null where a server gives none. */
    stamp: string | null
    obtain: (scratchDir: string, job: ImportJob) => Promise<string>
}

const reporting = (totalBytes: number, report: ReportProgress) =>
    async function* (chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
        let bytes = 0
        for await (const chunk of chunks) {
            report((bytes += chunk.length) / totalBytes)
            yield chunk
        }
    }

export const digestOfFile = async (file: string, job: ImportJob): Promise<string> => {
    const hash = createHash('sha256')
    const progress = reporting((await stat(file)).size, reportFor(job, 'Checking the file'))
    await pipeline(createReadStream(file, { highWaterMark: 1 << 20 }), progress, hash)
    return hash.digest('hex')
}

const download = async (url: string, scratchDir: string, job: ImportJob): Promise<string> => {
    const report = beginStep(job, 'Downloading the map')
    const response = await fetch(url, { signal: job.signal })
    if (!response.ok || response.body === null) throw new Error(`its server answered ${response.status}`)
    const file = join(scratchDir, 'download.osm.pbf')
    const fileBytes = Number(response.headers.get('content-length'))
    await checkDiskSpace(scratchDir, { fileBytes, isToDownload: true })
    await pipeline(response.body, reporting(fileBytes, report), createWriteStream(file), { signal: job.signal })
    return file
}

const remoteSource = async (url: string): Promise<MapSource> => {
    const head = await fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(HEAD_TIMEOUT_MS) }).catch(() => null)
    const version = head?.ok === true ? (head.headers.get('etag') ?? head.headers.get('last-modified')) : null
    return {
        address: digestOf(url),
        stamp: version === null ? null : `${version} ${head?.headers.get('content-length')}`,
        obtain: (scratchDir, job) => download(url, scratchDir, job),
    }
}

const localSource = async (file: string): Promise<MapSource> => {
    const facts = await stat(file)
    if (!facts.isFile()) throw new Error('it is not a file')
    return {
        address: digestOf(file),
        stamp: `${facts.size} ${facts.mtimeMs} ${facts.ctimeMs}`,
        obtain: () => Promise.resolve(file),
    }
}

export const inspectSource = (source: string): Promise<MapSource> =>
    isWebAddress(source) ? remoteSource(source) : localSource(resolve(source))
