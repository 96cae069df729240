import { mkdir, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'

import { buildMap } from './build-map.ts'
import { importFailure } from './import-failure.ts'
import type { ImportJob } from './import-job.ts'
import { withImportLock } from './import-lock.ts'
import {
    createImportFolder,
    flushFolder,
    type ImportedMap,
    isUpToDate,
    lastGoodImport,
    mapIn,
    readManifest,
    removeLeftovers,
    writeManifest,
} from './map-folder.ts'
import { digestOfFile, inspectSource, type MapSource } from './map-source.ts'

interface ImportRequest {
    /** A path or an http(s) URL. */
    source: string
    mapDir: string
    onProgress: (line: string) => void
    signal?: AbortSignal
}

const findUnchanged = async (mapDir: string, source: MapSource): Promise<ImportedMap | null> => {
    const manifest = await readManifest(mapDir)
    const isSame =
        source.stamp !== null && manifest?.origin.address === source.address && manifest.origin.stamp === source.stamp
    return isSame && (await isUpToDate(mapDir, manifest)) ? mapIn(mapDir, manifest) : null
}

const replaceMap = async (mapDir: string, source: MapSource, job: ImportJob): Promise<ImportedMap> => {
    const current = await readManifest(mapDir)
    const folder = await createImportFolder(mapDir)
    const scratchDir = join(mapDir, folder, 'scratch')
    await mkdir(scratchDir)
    const file = await source.obtain(scratchDir, job)
    const origin = { address: source.address, stamp: source.stamp, sha256: await digestOfFile(file, job) }
    if (current?.origin.sha256 === origin.sha256 && (await isUpToDate(mapDir, current))) {
        await writeManifest(mapDir, { ...current, origin })
        return mapIn(mapDir, current)
    }
    const { tilesFile, placesFile } = mapIn(mapDir, { folder, mapDate: null })
    const mapDate = await buildMap({ file, scratchDir, tilesFile, placesFile }, job)
    await rm(scratchDir, { recursive: true })
    await flushFolder(join(mapDir, folder))
    job.signal.throwIfAborted()
    const previous = current === null ? undefined : await lastGoodImport(mapDir, current)
    await writeManifest(mapDir, { folder, previous, mapDate, origin })
    job.onProgress('The map is imported')
    return { tilesFile, placesFile, mapDate }
}

const importOnce = async (mapDir: string, source: MapSource, job: ImportJob): Promise<ImportedMap> => {
    await mkdir(mapDir, { recursive: true })
    return withImportLock(mapDir, job, async () => {
        await removeLeftovers(mapDir)
        const importedMeanwhile = await findUnchanged(mapDir, source)
        return importedMeanwhile ?? replaceMap(mapDir, source, job).finally(() => removeLeftovers(mapDir))
    })
}

export const importMap = async (request: ImportRequest): Promise<ImportedMap> => {
    const job = { onProgress: request.onProgress, signal: request.signal ?? new AbortController().signal }
    const mapDir = resolve(request.mapDir)
    try {
        const source = await inspectSource(request.source)
        return (await findUnchanged(mapDir, source)) ?? (await importOnce(mapDir, source, job))
    } catch (error) {
        throw importFailure(request.source, error, job.signal)
    }
}
