import { mkdtempSync, mkdirSync, rmdirSync } from 'node:fs'
import { join, resolve } from 'node:path'

import envPaths from 'env-paths'

import { explained } from './explained.ts'
import type { Flags } from './flags.ts'

export const DEFAULT_DATA_DIR = envPaths('motorway-traffic', { suffix: '' }).data

export const dataDirOf = (flags: Flags): string => resolve(flags['data-dir'] ?? DEFAULT_DATA_DIR)

export const prepareDataDir = (dataDir: string): Promise<void> =>
    explained(`Cannot write to the data folder ${dataDir} (set by --data-dir)`, () => {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 })
        rmdirSync(mkdtempSync(join(dataDir, '.probe-')))
    })
