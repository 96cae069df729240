import { buildWeb } from './build-web.ts'
import { checkLicenceList } from './licence-list.ts'
import { browser, data, type Need } from './needs.ts'
import { APP_DIR, tool } from './paths.ts'
import { checkPhoneBundles } from './phone-bundles.ts'
import { succeeds } from './processes.ts'

export interface Check {
    name: string
    needs?: Need[]
    passes: () => Promise<boolean>
}

const TYPE_PROJECTS = ['.', 'packages/shared', 'packages/backend', 'packages/app']

const typesHold = async (): Promise<boolean> => {
    const results = []
    for (const project of TYPE_PROJECTS) results.push(await succeeds(tool('tsc'), ['--project', project]))
    return results.every(Boolean)
}

const suite = (name: string, needs: Need[] = []): Check => ({
    name,
    needs,
    passes: async () => {
        if (needs.includes(browser)) await buildWeb()
        return succeeds(tool('vitest'), ['run', '--project', name])
    },
})

/** The lanes run side by side, and the checks of each in turn. All that needs the web build is in one. */
export const LANES: Check[][] = [
    [
        suite('browser', [browser]),
        suite('browser-real-data', [browser, data]),
        { name: 'licences', passes: checkLicenceList },
        { name: 'phone-bundles', passes: checkPhoneBundles },
        suite('installed'),
    ],
    [suite('real-data', [data]), suite('shared'), suite('backend')],
    [
        { name: 'format', passes: () => succeeds(tool('prettier'), ['--check', '.']) },
        { name: 'types', passes: typesHold },
        { name: 'lint', passes: () => succeeds(tool('eslint'), ['--max-warnings', '0', '.']) },
        { name: 'app', passes: () => succeeds(tool('jest'), [], { cwd: APP_DIR }) },
    ],
]
