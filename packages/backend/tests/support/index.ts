import { rm } from 'node:fs/promises'

import { afterAll, onTestFinished } from 'vitest'

import { emptyDir } from './data-dirs.ts'
import { startTestBackend, type TestBackendOptions } from './test-backend.ts'

export { cachedMap, preparedDataDir } from './data-dirs.ts'
export { movableClock } from './movable-clock.ts'
export { realData } from './real-data.ts'
export type { TestBackend } from './test-backend.ts'

/** Await it at the top of a test file. It stops after the file's last test. */
export const backendForFile = async (options?: TestBackendOptions) => {
    const backend = await startTestBackend(options)
    afterAll(backend.close)
    return backend
}

/** Await it inside a test. It stops when that test ends. */
export const backendForTest = async (options?: TestBackendOptions) => {
    const backend = await startTestBackend(options)
    onTestFinished(backend.close)
    return backend
}

/** A folder that is removed when the test ends. */
export const dirForTest = async (create: () => Promise<string> = emptyDir) => {
    const dir = await create()
    onTestFinished(() => rm(dir, { recursive: true, force: true }))
    return dir
}
