import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { exportApp } from './expo.ts'
import { CACHE_DIR, ROOT } from './paths.ts'

const OUTPUT_DIR = join(CACHE_DIR, 'source-maps')
const PACKAGE_FOLDER = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/

// Linked into the phone apps by their config plugins, without any script of theirs being bundled.
const NATIVE_ONLY = ['expo-splash-screen', 'expo-system-ui']

const sourcesFor = async (platforms: string[], backendAddress: string | undefined): Promise<string[]> => {
    const flags = ['--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIR]
    if (!(await exportApp([...platforms.flatMap((platform) => ['--platform', platform]), ...flags], backendAddress))) {
        throw new Error('The export failed.')
    }
    return readdirSync(OUTPUT_DIR, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith('.map'))
        .flatMap((name) => (JSON.parse(readFileSync(join(OUTPUT_DIR, name), 'utf8')) as { sources: string[] }).sources)
}

/** The folder of every package that has a file in the Android, iOS or web bundle. */
export const bundledPackages = async (): Promise<string[]> => {
    const sources = [
        ...(await sourcesFor(['android', 'ios'], 'https://backend.example')),
        ...(await sourcesFor(['web'], undefined)),
        ...NATIVE_ONLY.map((name) => `/node_modules/${name}`),
    ]
    const folders = sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? [])
    return [...new Set(folders.map((folder) => join(ROOT, folder)))]
}
