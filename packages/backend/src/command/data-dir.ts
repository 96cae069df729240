import { mkdtempSync, mkdirSync, rmdirSync } from 'node:fs'
import { join } from 'node:path'

import envPaths from 'env-paths'

import { explained } from './explained.ts'

export const DEFAULT_DATA_DIR = envPaths('motorway-traffic', { suffix: '' }).data

export const prepareDataDir = (dataDir: string): Promise<void> =>
    explained(`Cannot write to the data folder ${dataDir} (set by --data-dir)`, () => {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 })
        rmdirSync(mkdtempSync(join(dataDir, '.probe-')))
    })
