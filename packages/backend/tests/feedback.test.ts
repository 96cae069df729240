import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { MAX_STORED_FEEDBACK } from '../src/modules/feedback/feedback-store.ts'

import { serveCommand } from './support/command.ts'
import { backendForTest, dirForTest, movableClock, preparedDataDir } from './support/index.ts'
import { FEEDBACK, refusalOf } from './support/requests.ts'

const NOW = '2026-06-13T12:00:00.000Z'
const filesIn = (dataDir) => readdirSync(join(dataDir, 'feedback')).map((name) => join(dataDir, 'feedback', name))
const storedIn = (dataDir) =>
    filesIn(dataDir)
        .filter((file) => file.endsWith('.json'))
        .map((file) => JSON.parse(readFileSync(file, 'utf8')))

test('only the five fields and the time are stored, for the owner alone', async () => {
    const backend = await backendForTest({ clock: movableClock(NOW) })
    const feedback = { ...FEEDBACK, message: 'Zeile eins\n"Köln" 🚗', replyTo: 'a@example.org' }

    const answer = await backend.post('/feedback', { ...feedback, deviceId: 'abc' })

    expect(answer).toMatchObject({ status: 201, body: { source: 'sample', now: NOW } })
    expect(storedIn(backend.dataDir)).toEqual([{ version: 1, receivedAt: NOW, ...feedback }])
    expect(statSync(filesIn(backend.dataDir)[0]).mode & 0o777).toBe(0o600)
    expect(statSync(join(backend.dataDir, 'feedback')).mode & 0o777).toBe(0o700)
})

test.each([
    { message: 'too short' },
    { message: ' '.repeat(20) },
    { message: 'a'.repeat(2001) },
    { category: 'praise' },
    { replyTo: 'no address' },
    { osName: undefined },
])('invalid feedback is refused (%#)', async (change) => {
    const backend = await backendForTest()
    expect(refusalOf(await backend.post('/feedback', { ...FEEDBACK, ...change }))).toEqual([400, 'invalid-request'])
    expect(readdirSync(backend.dataDir)).not.toContain('feedback')
})

test('a retry is stored once, in parallel and after a restart, and another message is not taken for one', async () => {
    const dataDir = await dirForTest(preparedDataDir)
    const first = await backendForTest({ dataDir, clock: movableClock(NOW) })
    const answers = await Promise.all(
        [null, '', undefined].map((replyTo) => first.post('/feedback', { ...FEEDBACK, replyTo }))
    )
    await first.close()
    const second = await backendForTest({ dataDir })
    answers.push(await second.post('/feedback', FEEDBACK))

    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201])
    expect(storedIn(dataDir)).toMatchObject([{ receivedAt: NOW, replyTo: null }])
    await second.post('/feedback', { ...FEEDBACK, replyTo: 'b@example.org' })
    expect(storedIn(dataDir)).toHaveLength(2)
})

test('a full store refuses new messages, still confirms a retry, and has room once files are removed', async () => {
    const backend = await backendForTest()
    const another = { ...FEEDBACK, category: 'question' }
    await backend.post('/feedback', FEEDBACK)
    for (let n = 1; n < MAX_STORED_FEEDBACK; n++) writeFileSync(join(backend.dataDir, 'feedback', `${n}.json`), '')

    expect(refusalOf(await backend.post('/feedback', another))).toEqual([507, 'feedback-full'])
    expect((await backend.post('/feedback', FEEDBACK)).status).toBe(201)
    rmSync(join(backend.dataDir, 'feedback/1.json'))
    expect((await backend.post('/feedback', another)).status).toBe(201)
})

test('killing the server loses nothing that it accepted', async () => {
    const dataDir = await dirForTest(preparedDataDir)
    const server = await serveCommand(['--data-dir', dataDir])
    const accepted = []
    const send = async (message) => {
        if ((await server.post('/feedback', { ...FEEDBACK, message })).status === 201) accepted.push(message)
        if (accepted.length === 20) await server.stop('SIGKILL')
    }

    await Promise.allSettled(Array.from({ length: 200 }, (_, n) => send(`Message number ${n}`)))

    expect(accepted.length).toBeGreaterThanOrEqual(20)
    expect(storedIn(dataDir).map(({ message }) => message)).toEqual(expect.arrayContaining(accepted))
})

test('a write that was cut off does not pass for the message', async () => {
    const backend = await backendForTest()
    await backend.post('/feedback', FEEDBACK)
    const [file] = filesIn(backend.dataDir)
    rmSync(file)
    writeFileSync(`${file}.1234`, '{"version":1,"rece')

    expect((await backend.post('/feedback', FEEDBACK)).status).toBe(201)
    expect(storedIn(backend.dataDir)).toMatchObject([FEEDBACK])
})
