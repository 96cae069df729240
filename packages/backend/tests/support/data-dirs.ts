import { cpSync } from 'node:fs'
import { mkdir, mkdtemp, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'

import { exclusively } from '../../../../scripts/lib/exclusively.ts'
import { CACHE_DIR } from '../../../../scripts/lib/paths.ts'
import { createLogger } from '../../src/common/logger.ts'
import { memoByValue } from '../../src/common/memo-by-value.ts'
import { importMap } from '../../src/sources/map/import/import-map.ts'
import { type ImportedMap, mapDirIn } from '../../src/sources/map/import/map-folder.ts'
import { openStandIn } from '../../src/sources/stand-in/stand-in.ts'

export const ignore = (): void => {}

/** Parallel workers wait for the one that imports. */
const inCache = <Result>(name: string, use: (dir: string) => Promise<Result>): Promise<Result> =>
    exclusively(name, async () => {
        const dir = join(CACHE_DIR, name)
        await mkdir(dir, { recursive: true })
        return use(dir)
    })

/** Imports the file once for all tests. Read it only. */
export const cachedMap = memoByValue((file: string): Promise<ImportedMap & { mapDir: string }> =>
    inCache(basename(file), async (mapDir) => ({
        ...(await importMap({ source: file, mapDir, onProgress: ignore })),
        mapDir,
    }))
)

/** Saves a test the second that even the smallest import takes. The file's name stands for its content. */
export const copyImportOf = (file: string, target: string): Promise<void> =>
    inCache(basename(file), async (mapDir) => {
        await importMap({ source: file, mapDir, onProgress: ignore })
        cpSync(mapDir, target, { recursive: true })
    })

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
