import { fork } from 'node:child_process'
import { once } from 'node:events'
import { constants, setPriority } from 'node:os'

import { SetupFailure } from '../common/errors.ts'
import type { Logger } from '../common/logger.ts'
import { mapDirIn } from '../sources/map/import/map-folder.ts'

import { dataDirOf, prepareDataDir } from './data-dir.ts'
import type { Flags } from './flags.ts'
import { loadNativeParts, stopSignal } from './process.ts'

export const runImport = async (flags: Flags): Promise<void> => {
    if (flags.map === undefined) throw new SetupFailure('import needs --map, with an .osm.pbf file or its URL.')
    const signal = stopSignal()
    if (process.send !== undefined) {
        // A server started this import. It gives way to that server, and ends with it.
        setPriority(constants.priority.PRIORITY_LOW)
        process.on('disconnect', () => process.kill(process.pid))
    }
    await loadNativeParts()
    const { importMap } = await import('../sources/map/import/import-map.ts')
    const dataDir = dataDirOf(flags)
    await prepareDataDir(dataDir)
    await importMap({ source: flags.map, mapDir: mapDirIn(dataDir), onProgress: console.log, signal })
    console.log(`The map in ${dataDir} is up to date.`)
}

/** In a process of its own, since an import holds its thread for seconds at a time, and may run out of memory. */
export const importBesideServer = async (
    map: string,
    dataDir: string,
    signal: AbortSignal,
    log: Logger
): Promise<void> => {
    console.log('The map on disk is served while --map is checked and imported.')
    // A URL can hold a token, and other users can read a process's arguments.
    const env = { ...process.env, MOTORWAY_MAP: map, MOTORWAY_DATA_DIR: dataDir }
    const child = fork(process.argv[1] ?? '', ['import'], { env })
    signal.addEventListener('abort', () => child.kill())
    const [code, killedBy] = (await once(child, 'exit').catch(() => [null, null])) as [number | null, string | null]
    if (code !== 0 && !signal.aborted) log.error('map-import-failed', { code, killedBy })
}
