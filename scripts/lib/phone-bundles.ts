import { join } from 'node:path'

import { exportApp, filesUnder, minified } from './expo.ts'
import { CACHE_DIR, ROOT } from './paths.ts'
import { succeeds } from './processes.ts'
import { whenChanged } from './when-changed.ts'

const PLATFORMS = ['android', 'ios']
const MAX_BYTES = 5_000_000
export const PHONES_DIR = join(CACHE_DIR, 'phones')

const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
const HERMES = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_BUILD, 'hermesc')
const hasHermes = process.platform === 'darwin' || process.arch === 'x64'

export const buildPhoneBundles = (): Promise<void> =>
    whenChanged(PHONES_DIR, ['packages/app'], () =>
        exportApp(
            PHONES_DIR,
            [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--no-bytecode'],
            'https://backend.example'
        )
    )

/** Expo would have Hermes optimise too, which takes five times as long. */
const hermesCompiles = (script: string): Promise<boolean> =>
    succeeds(HERMES, ['-O0', '-w', '-emit-binary', script], { stdio: ['ignore', 'ignore', 'inherit'] })

const isFit = async (platform: string): Promise<boolean> => {
    const scripts = filesUnder(join(PHONES_DIR, '_expo/static/js', platform))
    const bytes = Buffer.byteLength((await Promise.all(scripts.map(minified))).join(''))
    console.log(`${platform}: ${bytes} bytes when minified, of at most ${MAX_BYTES}`)
    return bytes < MAX_BYTES && (!hasHermes || (await Promise.all(scripts.map(hermesCompiles))).every(Boolean))
}

/** Catches imports that only the web accepts, syntax that Hermes lacks, and an import that drags in a whole library. */
export const checkPhoneBundles = async (): Promise<boolean> => {
    await buildPhoneBundles()
    return (await Promise.all(PLATFORMS.map(isFit))).every(Boolean)
}
