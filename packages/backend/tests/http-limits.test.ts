import { once } from 'node:events'
import { connect } from 'node:net'

import { expect, onTestFinished, test } from 'vitest'

import { MAX_IN_PROGRESS_PER_CLIENT } from '../src/http/in-progress-limit.ts'
import { MAX_BODY_BYTES } from '../src/http/whole-body.ts'

import { backendForFile, backendForTest } from './support/index.ts'
import { FEEDBACK, KOELN_TO_BERLIN, rawRequest, refusalOf } from './support/requests.ts'

const backend = await backendForFile()
const postHead = (length) =>
    `POST /route-check HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: ${length}\r\n\r\n`
const postBody = (body) =>
    backend.request('/feedback', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body,
        duplex: 'half',
    })

test.each([
    ['with its length', (text) => text],
    ['in chunks', (text) => new Blob([text]).stream()],
])('a body sent %s is taken up to the limit and not a byte more', async (_, wrap) => {
    const padded = (size) => wrap(JSON.stringify(FEEDBACK).padEnd(size))
    expect((await postBody(padded(MAX_BODY_BYTES))).status).toBe(201)
    expect(refusalOf(await postBody(padded(MAX_BODY_BYTES + 1)))).toEqual([413, 'body-too-large'])
})

test('a huge body is refused before it is sent', async () => {
    expect(refusalOf(await rawRequest(backend.url, postHead(1e9)))).toEqual([413, 'body-too-large'])
})

test('too many points and too long a query are refused', async () => {
    const points = Array.from({ length: 8 }, (_, index) => KOELN_TO_BERLIN.points[index % 2])
    expect(refusalOf(await backend.post('/route-check', { points }))).toEqual([400, 'invalid-request'])
    expect(refusalOf(await backend.get(`/places?q=${'a'.repeat(201)}`))).toEqual([400, 'invalid-request'])
})

test.each([
    ['its headers', 'GET /roads HTTP/1.1\r\nHost: a\r\n'],
    ['its body', `${postHead(100)}{"points"`],
])('a client that stalls in %s is sent away', async (_, bytes) => {
    const impatient = await backendForTest({ arrivalMs: 200 })
    expect(refusalOf(await rawRequest(impatient.url, bytes))).toEqual([408, 'request-timeout'])
    expect(impatient.logs.join()).not.toContain('request-failed')
})

test('slow senders hold no place among the checks in progress', async () => {
    const sockets = Array.from({ length: MAX_IN_PROGRESS_PER_CLIENT + 1 }, () =>
        connect(+new URL(backend.url).port, '127.0.0.1')
    )
    onTestFinished(() => sockets.forEach((socket) => socket.destroy()))
    await Promise.all(sockets.map((socket) => new Promise((sent) => socket.write(postHead(100), sent))))

    expect((await backend.post('/route-check', KOELN_TO_BERLIN)).status).toBe(200)
})

test.each([
    ['an address has only so many connections', [], 'closed'],
    ['a proxy has as many connections as it needs', ['loopback'], 'answered'],
])('%s', async (_, trustedProxies, third) => {
    const { url } = await backendForTest({ connectionsPerClient: 2, limit: { perMinute: 0, trustedProxies } })
    const sockets = []
    onTestFinished(() => sockets.forEach((socket) => socket.destroy()))
    const ask = () =>
        new Promise((resolve) => {
            const socket = connect(+new URL(url).port, '127.0.0.1').on('error', () => {})
            sockets.push(socket)
            socket.on('data', () => resolve('answered')).on('close', () => resolve('closed'))
            socket.write('GET /health HTTP/1.1\r\nHost: a\r\n\r\n')
        })

    expect([await ask(), await ask(), await ask()]).toEqual(['answered', 'answered', third])
    await once(sockets[0].end(), 'close')
    await expect.poll(ask).toBe('answered')
})
