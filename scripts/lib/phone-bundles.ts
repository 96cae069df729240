import { statSync } from 'node:fs'
import { join } from 'node:path'

import { exportApp, filesUnder } from './expo.ts'
import { CACHE_DIR } from './paths.ts'
import { whenChanged } from './when-changed.ts'

const PLATFORMS = ['android', 'ios']
const MAX_BYTES = 6_000_000
export const PHONES_DIR = join(CACHE_DIR, 'phones')

// Hermes' compiler has no build for Linux on Arm, where the script is measured instead.
const FORMAT = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

export const buildPhoneBundles = (): Promise<void> =>
    whenChanged(PHONES_DIR, ['packages/app'], () =>
        exportApp(
            PHONES_DIR,
            [...PLATFORMS.flatMap((platform) => ['--platform', platform]), ...FORMAT],
            'https://backend.example'
        )
    )

const isSmallEnough = (platform: string): boolean => {
    const files = filesUnder(join(PHONES_DIR, '_expo/static/js', platform))
    const bytes = files.reduce((total, file) => total + statSync(file).size, 0)
    console.log(`${platform}: ${bytes} bytes, of at most ${MAX_BYTES}`)
    return bytes < MAX_BYTES
}

/** Catches imports that only the web accepts, and an import that drags in a whole library. */
export const checkPhoneBundles = async (): Promise<boolean> => {
    await buildPhoneBundles()
    return PLATFORMS.map(isSmallEnough).every(Boolean)
}
