import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { healthAnswerSchema } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForFile, backendForTest, dirForTest } from './support/index.ts'
import { KOELN_TO_BERLIN, rawRequest, refusalOf } from './support/requests.ts'

const SCRIPT = '/js/index-0123456789abcdef0123456789abcdef.js'
const backend = await backendForFile({ now: '2026-06-13T12:00:00Z' })
const accepting = (encoding) => ({ headers: { 'Accept-Encoding': encoding } })

const withWebBuild = async (options = {}) => {
    const dir = await dirForTest()
    const files = { 'web/index.html': '<p>app', [`web${SCRIPT}`]: 'plain', [`web${SCRIPT}.gz`]: gzipSync('packed') }
    for (const [name, content] of Object.entries({ ...files, 'beside.txt': 'private' })) {
        await mkdir(dirname(join(dir, name)), { recursive: true })
        await writeFile(join(dir, name), content)
    }
    return backendForTest({ webDir: join(dir, 'web'), ...options })
}

test('health tells the source, the time and the state of the feed', async () => {
    const health = healthAnswerSchema.parse((await backend.get('/health')).body)
    expect(health).toMatchObject({ source: 'sample', now: expect.stringMatching(/^2026-06-13T12:0/), feedLoaded: true })
})

test('only large answers are compressed, and only for clients that ask', async () => {
    const packed = await backend.request('/reports?roadId=A1', accepting('gzip'))
    const plain = await backend.request('/reports?roadId=A1', accepting('identity'))
    const small = await backend.request('/health', accepting('gzip'))

    expect([packed, plain, small].map(({ headers }) => headers.get('Content-Encoding'))).toEqual(['gzip', null, null])
    expect(packed.body.items).toEqual(plain.body.items)
    expect(packed.headers.get('Vary')).toBe('Accept-Encoding')
})

test('a route check is compressed once, and kept by no cache', async () => {
    const { headers, body } = await backend.post('/route-check', KOELN_TO_BERLIN)
    expect([headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual(['gzip', 'no-store'])
    expect(body.route.roads).toContain('A2')
})

test('the page is always asked for again, under a strict policy', async () => {
    const { headers } = await fetch((await withWebBuild()).url)
    expect(headers.get('Cache-Control')).toBe('no-cache')
    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'; script-src 'self';/)
})

test('files with a hash in their name come precompressed and are cached for good', async () => {
    const { url } = await withWebBuild()
    const packed = await fetch(url + SCRIPT, accepting('gzip'))
    const plain = await fetch(url + SCRIPT, accepting('identity'))

    expect([await packed.text(), await plain.text()]).toEqual(['packed', 'plain'])
    expect(packed.headers.get('Cache-Control')).toContain('immutable')
})

test('a range past the end gets the whole file', async () => {
    const answer = await fetch((await withWebBuild()).url, { headers: { Range: 'bytes=9999-' } })
    expect([answer.status, await answer.text()]).toEqual([200, '<p>app'])
})

test.each(['/js/gone-0123456789abcdef0123456789abcdef.js', '/../beside.txt', '/..%2fbeside.txt'])(
    '%s is not found',
    async (path) => {
        const request = `GET ${path} HTTP/1.1\r\nHost: a\r\nConnection: close\r\n\r\n`
        expect(refusalOf(await rawRequest((await withWebBuild()).url, request))).toEqual([404, 'not-found'])
    }
)

test("the app's files use up no allowance", async () => {
    const limited = await withWebBuild({ limit: { perMinute: 1, trustedProxies: [] } })
    for (const path of ['/', SCRIPT, '/roads']) expect((await fetch(limited.url + path)).status).toBe(200)
})
