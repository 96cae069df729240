// Plain JavaScript, because it runs before anything is installed: `node scripts/run.js NAME` runs scripts/NAME.ts.
// package.json starts the long-running ones with `exec`, or the shell in between would swallow npm's signals.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'

const root = new URL('..', import.meta.url)
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages

const record = new URL('node_modules/.package-lock.json', root)
const installed = existsSync(record) ? packagesIn(record) : {}
const isMissing = ([path, { version, optional }]) => path !== '' && !optional && installed[path]?.version !== version

if (Object.entries(packagesIn(new URL('package-lock.json', root))).some(isMissing)) {
    const command = existsSync(record) ? 'install' : 'ci'
    const flags = '--include=dev --ignore-scripts --global=false --no-audit --no-fund'
    // With Node's small default, npm loses a tenth of its time to short-lived garbage.
    const env = { NODE_OPTIONS: '--max-semi-space-size=64', ...process.env }
    const installs = (cache) =>
        spawnSync(`npm ${command} ${flags} ${cache}`, { cwd: root, env, shell: true, stdio: ['ignore', 2, 2] })
            .status === 0
    // Asking the registry about every cached package takes a third of the time, and helps only if a version is newer than the cache.
    if (!['--prefer-offline', '--prefer-online'].some(installs)) process.exit(1)
}

const [name] = process.argv.splice(2, 1)
;(await import('tsx/esm/api')).register()
await import(`./${name}.ts`)
