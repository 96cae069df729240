import { stat } from 'node:fs/promises'

import { buildPlaces } from './build-places.ts'
import { buildTiles } from './build-tiles.ts'
import { checkDiskSpace } from './disk-space.ts'
import type { ImportJob } from './import-job.ts'
import { openPbfFile } from './pbf/pbf-file.ts'

interface MapFiles {
    file: string
    scratchDir: string
    tilesFile: string
    placesFile: string
}

/** Builds tiles and places side by side, and returns the map's date. Nothing is still running when it settles. */
export const buildMap = async (
    { file, tilesFile, scratchDir, placesFile }: MapFiles,
    job: ImportJob
): Promise<string | null> => {
    await checkDiskSpace(scratchDir, { fileBytes: (await stat(file)).size, isToDownload: false })
    const pbfFile = await openPbfFile(file)
    const failure = new AbortController()
    const fail = (error: unknown): void => failure.abort(error)
    const both = { ...job, signal: AbortSignal.any([job.signal, failure.signal]) }

    let tiles = Promise.resolve()
    // Valhalla starts second, because it crashes on a bad file without saying what is wrong.
    const onSound = (): void => {
        tiles = buildTiles({ file, scratchDir, tilesFile }, both).catch(fail)
    }
    await buildPlaces({ file: pbfFile, scratchDir, placesFile, onSound }, both).catch(fail)
    await tiles
    await pbfFile.close()
    both.signal.throwIfAborted()
    return pbfFile.mapDate
}
