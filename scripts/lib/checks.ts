import { join } from 'node:path'

import { browser, data, type Need, webBuild } from './needs.ts'
import { APP_DIR, ROOT, tool } from './paths.ts'
import { checkPhoneBundles } from './phone-bundles.ts'
import { toolSucceeds } from './processes.ts'

export interface Check {
    name: string
    needs?: Need[]
    passes: () => Promise<boolean>
}

// TypeScript 7 is several times as fast, but ESLint and Expo need the API of 6, whose command has the same name.
const TSC = join(ROOT, 'node_modules/typescript-native/bin/tsc')
const TYPE_PROJECTS = ['.', 'packages/shared', 'packages/backend', 'packages/app']

const typesHold = async (): Promise<boolean> => {
    const results = []
    for (const project of TYPE_PROJECTS) results.push(await toolSucceeds(TSC, ['--project', project]))
    return results.every(Boolean)
}

const suite = (name: string, needs: Need[] = []): Check => ({
    name,
    needs,
    passes: () => toolSucceeds(tool('vitest'), ['run', '--project', name]),
})

/** In the order in which they start: first the longest and those on one core, last those that only wait for a build. */
export const CHECKS: Check[] = [
    suite('browser', [browser, webBuild]),
    { name: 'phone-bundles', passes: checkPhoneBundles },
    { name: 'app', passes: () => toolSucceeds(tool('jest'), [], { cwd: APP_DIR }) },
    suite('real-data', [data]),
    { name: 'lint', passes: () => toolSucceeds(tool('eslint'), ['--max-warnings', '0', '.']) },
    suite('backend'),
    suite('browser-real-data', [browser, webBuild, data]),
    suite('installed'),
    { name: 'format', passes: () => toolSucceeds(tool('prettier'), ['--check', '.']) },
    { name: 'types', passes: typesHold },
    suite('shared'),
    { name: 'licences', passes: async () => (await import('./licence-list.ts')).checkLicenceList() },
]
