import { cpSync } from 'node:fs'
import { mkdir, mkdtemp, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { basename, join, resolve } from 'node:path'

import { lock } from 'proper-lockfile'

import { createLogger } from '../../src/common/logger.ts'
import { importMap } from '../../src/sources/map/import/import-map.ts'
import { type ImportedMap, mapDirIn } from '../../src/sources/map/import/map-folder.ts'
import { openStandIn } from '../../src/sources/stand-in/stand-in.ts'

const CACHE = resolve(import.meta.dirname, '../../../../node_modules/.cache/motorway-traffic')

export const ignore = (): void => {}

/** Parallel workers wait for the one that imports. */
const inCache = async <Result>(name: string, use: (dir: string) => Promise<Result>): Promise<Result> => {
    const dir = join(CACHE, name)
    await mkdir(dir, { recursive: true })
    const release = await lock(dir, { stale: 60_000, retries: { retries: 6000, factor: 1, minTimeout: 100 } })
    return use(dir).finally(release)
}

/** Imports the file once for all tests. Read it only. */
export const cachedMap = (file: string): Promise<ImportedMap & { mapDir: string }> =>
    inCache(basename(file), async (mapDir) => ({
        ...(await importMap({ source: file, mapDir, onProgress: ignore })),
        mapDir,
    }))

export const emptyDir = (): Promise<string> => mkdtemp(join(tmpdir(), 'motorway-traffic-'))

let standInImported: Promise<void> | undefined

const importStandIn = async (dataDir: string): Promise<void> => {
    const { feed } = await openStandIn({ dataDir, clock: Date.now, log: createLogger(ignore), onProgress: ignore })
    await feed.stop()
}

/** A new data folder in which this map, or else the stand-in's, is already imported. */
export const preparedDataDir = async (mapFile?: string): Promise<string> => {
    const dataDir = await emptyDir()
    if (mapFile === undefined) {
        await (standInImported ??= inCache('stand-in', importStandIn))
        await inCache('stand-in', async (dir) => cpSync(dir, dataDir, { recursive: true }))
    } else {
        await symlink((await cachedMap(mapFile)).mapDir, mapDirIn(dataDir))
    }
    return dataDir
}
