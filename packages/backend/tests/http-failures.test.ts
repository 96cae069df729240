import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { failureSchema } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForFile, backendForTest } from './support/index.ts'
import { FEEDBACK, rawRequest, refusalOf } from './support/requests.ts'

const backend = await backendForFile()
const post = (path, body, type = 'application/json') =>
    backend.request(path, { method: 'POST', headers: { 'Content-Type': type }, body })
const raw = (head) => rawRequest(backend.url, `${head}\r\nConnection: close\r\n\r\n`)

test.each([
    ['an unknown path', () => backend.get('/nowhere'), 404, 'not-found'],
    ['a post to an unknown path', () => post('/nowhere', 'x', 'text/plain'), 404, 'not-found'],
    ['a wrong method', () => backend.get('/route-check'), 404, 'not-found'],
    ['malformed JSON', () => post('/route-check', '{"points": ['), 400, 'invalid-request'],
    ['an empty body', () => post('/route-check', ''), 400, 'invalid-request'],
    ['JSON that is no object', () => post('/feedback', 'null'), 400, 'invalid-request'],
    ['a wrong content type', () => post('/feedback', JSON.stringify(FEEDBACK), 'text/plain'), 400, 'invalid-request'],
    [
        'switches sent as a form',
        () => backend.request('/stand-in', { method: 'PUT', body: 'a' }),
        400,
        'invalid-request',
    ],
    ['something that is not HTTP', () => raw('hello'), 400, 'invalid-request'],
    ['a malformed host', () => raw('GET /roads HTTP/1.1\r\nHost: a b'), 400, 'invalid-request'],
    ['no host', () => raw('GET /roads HTTP/1.1'), 400, 'invalid-request'],
    [
        'an endless address',
        () => raw(`GET /places?q=${'a'.repeat(20_000)} HTTP/1.1\r\nHost: a`),
        400,
        'invalid-request',
    ],
])('%s is refused in the one shape', async (_, send, status, code) => {
    const answer = await send()
    expect(refusalOf(answer)).toEqual([status, code])
    expect(failureSchema.parse(answer.body)).toEqual(answer.body)
})

test('a body may name its charset and start with a byte order mark', async () => {
    const answer = await post('/feedback', `\uFEFF${JSON.stringify(FEEDBACK)}`, 'application/json; charset=utf-8')
    expect(answer.status).toBe(201)
})

test.each(['application/json;', 'Application/JSON ; charset="UTF-8"'])('a body may be sent as %s', async (type) => {
    expect((await post('/feedback', JSON.stringify(FEEDBACK), type)).status).toBe(201)
})

test('an unexpected error is logged without its message, and hidden from the client', async () => {
    const broken = await backendForTest()
    await writeFile(join(broken.dataDir, 'feedback'), 'a file where the folder belongs')

    const answer = await broken.post('/feedback', FEEDBACK)

    expect(refusalOf(answer)).toEqual([500, 'internal'])
    expect(broken.logs.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({ event: 'request-failed', code: 'EEXIST' })
    )
    expect(JSON.stringify([answer.body, broken.logs])).not.toContain(broken.dataDir)
    expect((await broken.get('/health')).status).toBe(200)
})
