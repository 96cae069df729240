import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { exportApp } from './expo.ts'
import { CACHE_DIR } from './paths.ts'

const PLATFORMS = ['android', 'ios']
const MAX_BYTES = 6_000_000
const OUTPUT_DIR = join(CACHE_DIR, 'phones')

// Hermes' compiler has no build for Linux on Arm, where the script is measured instead.
const FORMAT = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

const isSmallEnough = (platform: string): boolean => {
    const dir = join(OUTPUT_DIR, '_expo/static/js', platform)
    const bytes = readdirSync(dir).reduce((total, name) => total + statSync(join(dir, name)).size, 0)
    console.log(`${platform}: ${bytes} bytes, of at most ${MAX_BYTES}`)
    return bytes < MAX_BYTES
}

/** Catches imports that only the web accepts, and an import that drags in a whole library. */
export const checkPhoneBundles = async (): Promise<boolean> => {
    const args = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), ...FORMAT, '--output-dir', OUTPUT_DIR]
    return (await exportApp(args, 'https://backend.example')) && PLATFORMS.map(isSmallEnough).every(Boolean)
}
