import { Readable } from 'node:stream'
import { gzipSync } from 'node:zlib'

import { MINUTE_MS } from '@motorway-traffic/shared'
import { describe, expect, it } from 'vitest'

import { type Fault, hang, mockOperatorForTest, replyWith } from '../support/mock-operator.ts'
import { rawClosure, rawRoadworks, rawWarning } from '../support/operator-items.ts'

import { backendOn, BRISK, checkTrip, eventually, idsOf, reportsOf } from './live-set-up.ts'

const pace = { ...BRISK, replyMs: 1000 }
const CLOSURE = rawClosure()
const MEGABYTE = ' '.repeat(2 ** 20)
const PACKED_LIST = gzipSync(`{"closure":[${MEGABYTE.repeat(20)}]}`)

const startOperator = () =>
    mockOperatorForTest({ roads: ['A2', 'A7'], 'A7/closure': [CLOSURE], 'A7/warning': [rawWarning()] })

const FAULTS: Record<string, Fault> = {
    'no answer': hang,
    'a trickling body': (response) => {
        const timer = setInterval(() => response.write(' '), 20)
        response.on('close', () => clearInterval(timer)).write('{"closure":[')
    },
    'a cut-off body': (response) =>
        response.writeHead(200, { 'Content-Length': 999 }).write('{"closure":[]}', () => response.destroy()),
    'half a list': replyWith(200, '{"closure":[{"identifier":'),
    '429': replyWith(429),
    '500': replyWith(500, '{"closure":[]}'),
    '503': replyWith(503),
    '204': replyWith(204),
    'an empty 200': replyWith(200),
    HTML: replyWith(200, '<html>Wartung</html>', { 'Content-Type': 'text/html' }),
    'a renamed key': replyWith(200, '{"closures":[]}'),
    'null for a list': replyWith(200, '{"closure":null}'),
    'only items without a position': replyWith(200, '{"closure":[{"identifier":"a"},{"identifier":"b"}]}'),
    'a 100 MB list': (response) => Readable.from(['{"closure":[', ...Array(100).fill(MEGABYTE), ']}']).pipe(response),
    'a huge list packed small': (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(PACKED_LIST),
    'a redirect to itself': replyWith(302, '', { Location: 'closure' }),
}

it.each(Object.entries(FAULTS))(
    '%s: failed at first, then recovered, then stale with the last good data',
    async (_, fault) => {
        const operator = await startOperator()
        operator.fail(/A7\/closure/, fault)
        const backend = await backendOn(operator.url, { pace })

        await eventually(() => checkTrip(backend)).toMatchObject({
            sections: { closures: { status: 'failed', fetchedAt: null }, warnings: { status: 'ok' } },
            verdict: { level: 'unknown', unchecked: ['closures'] },
        })

        operator.recover()
        await eventually(() => checkTrip(backend)).toMatchObject({ verdict: { level: 'clear' } })
        const fetchedAt = new Date(backend.clock()).toISOString()

        operator.fail(/A7\/closure/, fault)
        await eventually(() => reportsOf(backend)).toMatchObject({ sections: { closures: { status: 'stale' } } })
        backend.clock.advance(16 * MINUTE_MS)
        const reports = await reportsOf(backend)
        expect(reports.sections.closures).toEqual({ status: 'stale', fetchedAt })
        expect(idsOf(reports)).toContain(CLOSURE.identifier)
        await eventually(() => checkTrip(backend)).toMatchObject({
            verdict: { level: 'unknown', unchecked: ['closures'] },
        })
    }
)

it('keeps the good items beside broken ones, and logs how many it lost', async () => {
    const odd = rawRoadworks({ identifier: 'odd', display_type: 7, description: null, impact: { symbols: [null] } })
    const lost = [
        null,
        'text',
        rawRoadworks({ identifier: 'nowhere', coordinate: { lat: 0, long: 0 }, geometry: null }),
    ]
    const operator = await mockOperatorForTest({
        roads: ['A7'],
        'A7/roadworks': [...lost, rawRoadworks({ identifier: 'good' }), odd],
    })
    const backend = await backendOn(operator.url)

    const reports = await reportsOf(backend)
    expect(idsOf(reports).sort()).toEqual(['good', 'odd'])
    expect(reports.sections.roadworks.status).toBe('ok')
    expect(backend.logs.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({ event: 'feed-items-unplaced', count: 3 })
    )
})

it.each([
    ['500', replyWith(500)],
    ['429', replyWith(429, '', { 'Retry-After': '600' })],
])('one road answering %s leaves the others working', async (_, fault) => {
    const operator = await startOperator()
    operator.fail(/^A2\//, fault)
    const backend = await backendOn(operator.url, { pace })
    await backend.untilFeedLoaded()

    expect(Object.values((await reportsOf(backend, 'A2')).sections)).toEqual(
        Array(3).fill({ status: 'failed', fetchedAt: null })
    )
    await eventually(() => checkTrip(backend)).toMatchObject({ verdict: { level: 'clear' } })
})

describe('with everything down', () => {
    it('says so on every route, and recovers by itself', async () => {
        const operator = await startOperator()
        operator.fail(/./, replyWith(503))
        const backend = await backendOn(operator.url, { pace })
        await backend.untilFeedLoaded()

        expect(await backend.get('/roads')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } })
        expect(await reportsOf(backend)).toMatchObject({ items: [], sections: { closures: { status: 'failed' } } })
        expect((await backend.get('/parking?roadId=A7')).body.sections.parking.status).toBe('failed')
        expect((await backend.get('/health')).body.feedAgeS).toBeNull()
        expect((await checkTrip(backend)).verdict).toMatchObject({
            level: 'unknown',
            unchecked: ['warnings', 'closures', 'roadworks'],
        })

        operator.recover()
        await eventually(() => checkTrip(backend)).toMatchObject({ verdict: { level: 'clear' } })
        await eventually(async () => idsOf(await reportsOf(backend))).toHaveLength(2)
    })

    it('keeps the roads and reports when the operator vanishes', async () => {
        const operator = await startOperator()
        const backend = await backendOn(operator.url, { pace })
        await backend.untilFeedLoaded()
        operator.close()

        await eventually(() => reportsOf(backend)).toMatchObject({
            items: [{}, {}],
            sections: { warnings: { status: 'stale' } },
        })
        expect(idsOf((await backend.get('/roads')).body)).toEqual(['A2', 'A7'])
    })
})

it("follows a redirect within the operator's address, and none away from it", async () => {
    const [operator, elsewhere] = [await startOperator(), await startOperator()]
    operator.fail(/A2\/closure/, replyWith(301, '', { Location: '/o/autobahn/A7/services/closure' }))
    operator.fail(/A2\/warning/, replyWith(302, '', { Location: `${elsewhere.url}/A7/services/warning` }))
    const reports = await reportsOf(await backendOn(operator.url), 'A2')

    expect(reports.sections).toMatchObject({ closures: { status: 'ok' }, warnings: { status: 'failed' } })
    expect(idsOf(reports)).toEqual([CLOSURE.identifier])
    expect(elsewhere.requestsFor(/./)).toEqual([])
})
