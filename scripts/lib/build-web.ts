import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'

import { exportApp, filesUnder, minified } from './expo.ts'
import { DIST_DIR } from './paths.ts'
import { whenChanged } from './when-changed.ts'

export const WEB_DIR = join(DIST_DIR, 'web')
const COMPRESSIBLE = /\.(js|css|ttf|svg)$/
// The top level takes ten times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

export const buildWeb = (beforeBuilding?: () => Promise<void>): Promise<void> =>
    whenChanged(WEB_DIR, ['packages/app'], async () => {
        await beforeBuilding?.()
        console.error('Building the web app. The first time, this takes about a minute.')
        await exportApp(WEB_DIR, ['--platform', 'web'])
        for (const file of filesUnder(WEB_DIR).filter((name) => COMPRESSIBLE.test(name))) {
            if (file.endsWith('.js')) writeFileSync(file, await minified(file))
            const content = readFileSync(file)
            writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }))
            writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI))
        }
    })
