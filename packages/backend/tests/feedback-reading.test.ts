import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { runCommand } from './support/command.ts'
import { backendForTest, dirForTest } from './support/index.ts'
import { FEEDBACK } from './support/requests.ts'

// As release 0.1.0 wrote it. Never change this: add a copy of each new version beside it.
const VERSION_1 =
    '{"version":1,"receivedAt":"2026-06-13T12:00:00.000Z","category":"question","message":"Wo ist die A 64a?\\nDanke!",' +
    '"replyTo":"a@example.org","appVersion":"0.1.0","osName":"ios"}\n'

test('stored messages open whole and oldest first, beside a torn write and a damaged file', async () => {
    const dataDir = await dirForTest()
    mkdirSync(join(dataDir, 'feedback'))
    const files = { 'a.json': VERSION_1.replace('06-13', '06-14'), 'b.json': VERSION_1, 'c.json.1': '{', 'd.json': '{' }
    for (const [name, content] of Object.entries(files)) writeFileSync(join(dataDir, 'feedback', name), content)

    const { code, stdout, stderr } = await runCommand(['feedback', '--data-dir', dataDir])

    const printed = (day) =>
        `2026-06-${day}T12:00:00.000Z  question  0.1.0 on ios  a@example.org\n    Wo ist die A 64a?\n    Danke!\n\n`
    expect([code, stdout]).toEqual([0, printed(13) + printed(14)])
    expect(JSON.parse(stderr)).toMatchObject({ event: 'feedback-unreadable', file: 'd.json' })
})

test('a message can neither drive the terminal nor forge a heading', async () => {
    const backend = await backendForTest()
    const message = 'red \u001b[31m \u009b2J \u202e\rover\n2026-01-01T00:00:00.000Z  bug'
    await backend.post('/feedback', { ...FEEDBACK, message, osName: 'a\nb' })

    const { stdout } = await runCommand(['feedback', '--data-dir', backend.dataDir])

    expect(stdout).toMatch(/^[ -~\n]+$/)
    expect(stdout).toContain('red \\u001b[31m')
    expect(stdout.match(/^\S/gm)).toHaveLength(1)
})
