import { spawnSync } from 'node:child_process'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { readCommand } from '../src/command/command-line.ts'

import { dirForTest } from './support/index.ts'

const manual = await readFile(new URL('../../../docs/production.md', import.meta.url), 'utf8')
const units = [...manual.matchAll(/```ini\n# (\S+)\n([^`]+)```/g)].map(([, name, text]) => ({ name, text }))
const hasSystemd = spawnSync('systemd-analyze', ['--version']).status === 0

test("the manual's units start commands that exist", () => {
    const lines = units.flatMap(({ text }) => /^ExecStart=\S+ motorway-traffic (.+)$/m.exec(text)?.[1] ?? [])
    expect(lines.map((line) => readCommand(line.split(' '), {}).name)).toEqual(['serve', 'import'])
})

test.skipIf(!hasSystemd)("systemd finds no fault in the manual's units", async () => {
    const dir = await dirForTest()
    for (const { name, text } of units) await writeFile(join(dir, name), text)

    const files = units.map(({ name }) => join(dir, name))
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...files], { encoding: 'utf8' })

    expect(files).toHaveLength(3)
    expect(status).toBe(0)
    // It also reports on the machine's own units, and only warns of an unknown key.
    expect(stderr).not.toContain('motorway')
})
