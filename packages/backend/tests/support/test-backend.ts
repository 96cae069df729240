import { rm } from 'node:fs/promises'

import { type BackendSettings, startBackend } from '../../src/backend.ts'
import { clockStartingAt } from '../../src/common/clock.ts'
import { createLogger } from '../../src/common/logger.ts'

import { apiClient } from './api-client.ts'
import { ignore, preparedDataDir } from './data-dirs.ts'

export interface TestBackendOptions extends Partial<BackendSettings> {
    /** Where the clock starts, unless `clock` is given. */
    now?: string
}

/**
 * The whole backend on a free loopback port: the stand-in, or `map` with a recording or mock operator as `feed`.
 * A `dataDir` of the test's own is used as it is and kept, for restarts.
 */
export const startTestBackend = async ({ now, map, ...options }: TestBackendOptions = {}) => {
    if (map !== undefined && options.feed === undefined) throw new Error('Without a feed, a map calls the operator.')
    const ownsDataDir = options.dataDir === undefined
    const dataDir = options.dataDir ?? (await preparedDataDir(map))
    const logs: string[] = []
    const backend = await startBackend({
        host: '127.0.0.1',
        port: 0,
        limit: { perMinute: 0, trustedProxies: [] },
        clock: now === undefined ? Date.now : clockStartingAt(Date.parse(now)),
        log: createLogger((line) => logs.push(line)),
        onProgress: ignore,
        sample: options.feed === undefined,
        map: ownsDataDir ? undefined : map,
        ...options,
        dataDir,
    })

    let closed: Promise<void> | undefined
    const close = async () => {
        await backend.close()
        if (ownsDataDir) await rm(dataDir, { recursive: true, force: true })
    }
    return { ...apiClient(backend.url), api: backend.api, dataDir, logs, close: () => (closed ??= close()) }
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>
