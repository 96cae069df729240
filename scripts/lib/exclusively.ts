import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'

import { lock } from 'proper-lockfile'

import { CACHE_DIR } from './paths.ts'

const WAITING = { stale: 30_000, retries: { retries: 12_000, factor: 1, minTimeout: 100 } }

/** Waits for any other process that does the work of this name. */
export const exclusively = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> => {
    await mkdir(CACHE_DIR, { recursive: true })
    const release = await lock(join(CACHE_DIR, name), { ...WAITING, realpath: false })
    return work().finally(release)
}
