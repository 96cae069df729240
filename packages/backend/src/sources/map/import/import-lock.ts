import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import Database from 'libsql'

import type { ImportJob } from './import-job.ts'

const RETRY_MS = 200

const tryToLock = (lock: Database.Database): boolean => {
    try {
        lock.exec('BEGIN IMMEDIATE')
        return true
    } catch (error) {
        if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') return false
        throw error
    }
}

/** SQLite's lock is the system's, so it ends with its process however that dies, and never goes stale. */
export const withImportLock = async <Result>(
    mapDir: string,
    { onProgress, signal }: ImportJob,
    work: () => Promise<Result>
): Promise<Result> => {
    const lock = new Database(join(mapDir, 'import.lock'))
    try {
        if (!tryToLock(lock)) {
            onProgress('Waiting for another import into the same folder')
            while (!tryToLock(lock)) await sleep(RETRY_MS, undefined, { signal })
        }
        return await work()
    } finally {
        lock.close()
    }
}
