import { availableParallelism } from 'node:os'

import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config'

const project = (name: string, dir: string, testTimeout: number): TestProjectInlineConfiguration => ({
    extends: true,
    test: {
        name,
        include: [`${dir}/**/*.test.ts`],
        exclude: [`${dir}/real-data/**`, `${dir}/installed/**`],
        testTimeout,
    },
})

export default defineConfig({
    test: {
        // Neither UTC nor Berlin, so that code that leans on the machine's zone fails.
        env: { TZ: 'America/New_York' },
        // A worker loads the backend once, and not for each file. So no test may mock a module.
        isolate: false,
        // `npm test` runs several checks side by side.
        maxWorkers: Math.min(4, Math.ceil(availableParallelism() / 2)),
        // Workers would not get the V8 flags that `npm test` sets.
        execArgv: process.execArgv,
        globalSetup: 'packages/backend/tests/support/global-set-up.ts',
        hookTimeout: 300_000,
        expect: { poll: { timeout: 15_000 } },
        projects: [
            project('shared', 'packages/shared/tests', 30_000),
            project('backend', 'packages/backend/tests', 60_000),
            project('real-data', 'packages/backend/tests/real-data', 300_000),
            project('installed', 'packages/backend/tests/installed', 300_000),
            project('browser', 'e2e', 90_000),
            project('browser-real-data', 'e2e/real-data', 90_000),
        ],
    },
})
