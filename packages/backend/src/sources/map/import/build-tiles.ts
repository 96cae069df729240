import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createWriteStream, existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { availableParallelism } from 'node:os'
import { dirname, join } from 'node:path'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream/promises'

import { packTar } from 'modern-tar/fs'

import { raiseUnlimitedSpeeds } from '../routing/unlimited-speed.ts'

import { freeBytesIn } from './disk-space.ts'
import { DISK_FULL, INTERRUPTED, NO_ROADS } from './import-failure.ts'
import type { ImportJob } from './import-job.ts'

const LEAST_FREE_BYTES = 2 ** 20

const OPTIONS = {
    // Each thread has a cache of its own, of 1 GB unless told, so these two bound most of the builder's memory.
    concurrency: Math.min(availableParallelism(), 4),
    max_cache_size: 64 * 2 ** 20,
    include_pedestrian: false,
    include_bicycle: false,
    include_driveways: false,
    // We build no database of countries, and Valhalla would conclude that traffic keeps left.
    data_processing: { use_admin_db: false },
}

/** The builder gives no share done, so its stages stand in. */
const STAGES: [RegExp, string][] = [
    [/Parsing ways/, 'reading roads'],
    [/Parsing nodes/, 'reading their points'],
    [/Creating graph edges/, 'joining roads'],
    [/Building \d+ tiles/, 'writing tiles'],
    [/Enhancing local graph/, 'judging junctions'],
    [/HierarchyBuilder/, 'sorting roads into levels'],
    [/Creating shortcuts/, 'adding shortcuts'],
    [/Validating, finishing/, 'checking'],
]

const findBuilder = (): string => {
    const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'))
    const builder = join(packageDir, process.platform, process.arch, 'valhalla_build_tiles')
    if (!existsSync(builder)) throw new Error(`Valhalla has no build for ${process.platform} on ${process.arch}`)
    return builder
}

const runBuilder = async (args: string[], tileDir: string, { onProgress, signal }: ImportJob): Promise<void> => {
    signal.throwIfAborted()
    const config = { mjolnir: { tile_dir: tileDir, ...OPTIONS }, logging: { type: 'std_err', color: false } }
    const builder = spawn(findBuilder(), ['--inline-config', JSON.stringify(config), ...args], {
        stdio: ['ignore', 'ignore', 'pipe'],
    })
    const stop = (): boolean => builder.kill('SIGKILL')
    signal.addEventListener('abort', stop)

    let lastLine = ''
    let stagesBegun = 0
    createInterface({ input: builder.stderr }).on('line', (line) => {
        lastLine = line.trim() === '' ? lastLine : line.trim()
        const stage = STAGES.findIndex(([pattern]) => pattern.test(line))
        if (stage < stagesBegun) return
        stagesBegun = stage + 1
        onProgress(`Building the road network, step ${stagesBegun} of ${STAGES.length}: ${STAGES[stage]?.[1]}`)
    })
    await once(builder, 'close').finally(() => signal.removeEventListener('abort', stop))

    // On a full disk the builder crashes or writes short files. It stops before its clean-up, so that this still shows.
    if ((await freeBytesIn(dirname(tileDir))) < LEAST_FREE_BYTES) throw new Error(DISK_FULL)
    if (builder.signalCode === 'SIGKILL') throw new Error('the road builder was killed, probably for lack of memory')
    if (builder.signalCode === 'SIGINT' || builder.signalCode === 'SIGTERM') throw new Error(INTERRUPTED)
    if (builder.exitCode !== 0) throw new Error(`the road builder failed (${lastLine})`)
}

export const buildTiles = async (
    { file, scratchDir, tilesFile }: Record<'file' | 'scratchDir' | 'tilesFile', string>,
    job: ImportJob
): Promise<void> => {
    const tileDir = join(scratchDir, 'tiles')
    const filesEndingIn = async (ending: string): Promise<string[]> =>
        (await readdir(tileDir, { recursive: true })).filter((name) => name.endsWith(ending))

    await runBuilder(['--end', 'enhance', file], tileDir, job)
    if ((await filesEndingIn('.gph')).length === 0) throw new Error(NO_ROADS)
    await raiseUnlimitedSpeeds(tileDir)
    await runBuilder(['--start', 'filter', '--end', 'validate', file], tileDir, job)
    for (const name of await filesEndingIn('.bin')) await rm(join(tileDir, name))
    await pipeline(packTar(tileDir), createWriteStream(tilesFile), { signal: job.signal })
}
