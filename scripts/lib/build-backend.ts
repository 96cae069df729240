import { mkdirSync, readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { dependencies } from '../../package.json'

import { BACKEND_BUNDLE, BACKEND_ENTRY, DIST_DIR, ROOT } from './paths.ts'
import { whenChanged } from './when-changed.ts'

// Bundled CommonJS libraries still call require() for Node's own modules.
const REQUIRE = `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`

export const buildBackend = (): Promise<void> =>
    whenChanged(BACKEND_BUNDLE, ['packages/backend/src'], async () => {
        mkdirSync(DIST_DIR, { recursive: true })
        for (const name of readdirSync(DIST_DIR)) if (name.endsWith('.mjs')) rmSync(join(DIST_DIR, name))

        const { build } = await import('esbuild')
        await build({
            absWorkingDir: ROOT,
            entryPoints: { server: BACKEND_ENTRY },
            outdir: DIST_DIR,
            outExtension: { '.js': '.mjs' },
            bundle: true,
            // Keeps the native packages' imports out of the entry, which must load on any platform.
            splitting: true,
            external: Object.keys(dependencies),
            platform: 'node',
            target: 'node20',
            format: 'esm',
            banner: { js: REQUIRE },
        })
    })
