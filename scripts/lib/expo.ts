import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { APP_DIR, CACHE_DIR, tool } from './paths.ts'
import { succeeds } from './processes.ts'

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/**
 * Metro's cache keeps the EXPO_PUBLIC_ values of an earlier export, so these exports have a cache of their own and
 * always the same address for a platform. They print to stderr, since stdout is where `npm pack` names its file.
 */
export const exportApp = (args: string[], backendAddress: string | undefined): Promise<boolean> => {
    const cacheDir = join(CACHE_DIR, 'metro')
    mkdirSync(cacheDir, { recursive: true })
    return succeeds(tool('expo'), ['export', ...args], {
        cwd: APP_DIR,
        env: { ...EXPO_ENV, TMPDIR: cacheDir, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: backendAddress },
        stdio: ['ignore', 2, 2],
    })
}
