import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        // Neither UTC nor Berlin, so that code that leans on the machine's zone fails.
        env: { TZ: 'America/New_York' },
        testTimeout: 30_000,
        hookTimeout: 300_000,
        projects: [
            { extends: true, test: { name: 'shared', include: ['packages/shared/tests/**/*.test.ts'] } },
            {
                extends: true,
                test: {
                    name: 'backend',
                    include: ['packages/backend/tests/**/*.test.ts'],
                    exclude: ['packages/backend/tests/real-data/**'],
                },
            },
            { extends: true, test: { name: 'real-data', include: ['packages/backend/tests/real-data/**/*.test.ts'] } },
            { extends: true, test: { name: 'browser', include: ['e2e/**/*.test.ts'], testTimeout: 90_000 } },
        ],
    },
})
