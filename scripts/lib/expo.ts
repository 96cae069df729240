import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { transform } from 'esbuild'

import { areCoresBusy } from './cores.ts'
import { APP_DIR, CACHE_DIR, tool } from './paths.ts'
import { toolSucceeds } from './processes.ts'

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

// Each worker would warm up a Babel of its own, which pays only where cores are idle.
const WORKERS = areCoresBusy ? ['--max-workers', '1'] : []

export const filesUnder = (dir: string): string[] =>
    readdirSync(dir, { recursive: true, encoding: 'utf8' }).map((name) => join(dir, name))

/** Beside an export, the list of the source files that went into it. */
const sourcesFileOf = (outputDir: string): string => `${outputDir}.sources`

export const sourcesOf = (outputDir: string): string[] => readFileSync(sourcesFileOf(outputDir), 'utf8').split('\n')

/** Metro's own minifier would take longer than the rest of the export, for a script that is 3 % smaller. */
export const minified = async (script: string): Promise<string> =>
    (await transform(readFileSync(script), { minify: true, target: 'es2022' })).code

/** Its scripts are not minified. It prints to stderr, since stdout is where `npm pack` names its file. */
export const exportApp = async (outputDir: string, flags: string[], backendAddress?: string): Promise<void> => {
    const cacheDir = join(CACHE_DIR, 'metro')
    mkdirSync(cacheDir, { recursive: true })
    const isExported = await toolSucceeds(
        tool('expo'),
        ['export', ...flags, ...WORKERS, '--no-minify', '--source-maps', '--output-dir', outputDir],
        {
            cwd: APP_DIR,
            env: { ...EXPO_ENV, TMPDIR: cacheDir, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: backendAddress },
            stdio: ['ignore', 2, 2],
        }
    )
    if (!isExported) throw new Error('The export of the app failed.')

    const maps = filesUnder(outputDir).filter((file) => file.endsWith('.map'))
    const sources = maps.flatMap((file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources)
    writeFileSync(sourcesFileOf(outputDir), sources.join('\n'))
    for (const file of maps) rmSync(file)
}
