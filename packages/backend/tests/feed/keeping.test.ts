import { HOUR_MS, MINUTE_MS } from '@motorway-traffic/shared'
import { describe, expect, it } from 'vitest'

import { delayBy, hang, mockOperatorForTest, replyWith } from '../support/mock-operator.ts'
import { rawClosure, rawIncident, rawRoadworks, rawWarning } from '../support/operator-items.ts'

import { backendOn, BRISK, checkTrip, eventually, everyMs, idsOf, reportsOf } from './live-set-up.ts'

const MANY_ROADS = Array.from({ length: 40 }, (_, index) => `A${index + 1}`)

it('refreshes in the background, with ETags', async () => {
    const operator = await mockOperatorForTest({ roads: ['A7'], 'A7/warning': [rawWarning({ identifier: 'first' })] })
    const backend = await backendOn(operator.url, { pace: BRISK })
    const before = await reportsOf(backend)

    backend.clock.advance(MINUTE_MS)
    const fetchedAt = new Date(backend.clock()).toISOString()
    await eventually(() => reportsOf(backend)).toMatchObject({
        items: before.items,
        sections: { warnings: { status: 'ok', fetchedAt } },
    })
    expect(operator.requestsFor(/A7\/warning/)[1].status()).toBe(304)

    operator.lists.set('A7/warning', [rawWarning({ identifier: 'second' })]).set('roads', ['A7', 'A26'])
    await eventually(async () => idsOf(await reportsOf(backend))).toEqual(['second'])
    await eventually(async () => idsOf((await backend.get('/roads')).body)).toEqual(['A7', 'A26'])
})

it('keeps an incident that an unchanged list still holds after its estimated end', async () => {
    const incident = rawIncident('Unfall, gesperrt, bis 10.03.2027 ca. 14:00 Uhr')
    const operator = await mockOperatorForTest({ roads: ['A7'], 'A7/warning': [incident] })
    const backend = await backendOn(operator.url, { pace: BRISK })
    expect((await reportsOf(backend)).items).toMatchObject([{ endAt: '2027-03-10T13:00:00.000Z' }])

    backend.clock.advance(3 * HOUR_MS)
    await eventually(async () => (await reportsOf(backend)).items).toMatchObject([{ isBlocked: true, endAt: null }])
})

it('asks for each list once and six at a time, however many users ask', async () => {
    const operator = await mockOperatorForTest({ roads: MANY_ROADS })
    operator.fail(/\//, delayBy(10))
    const backend = await backendOn(operator.url)
    await Promise.all(
        [...MANY_ROADS, ...MANY_ROADS, 'A999'].flatMap((roadId) => [reportsOf(backend, roadId), checkTrip(backend)])
    )
    await backend.untilFeedLoaded()

    const names = operator.requestsFor(/\//).map(({ name }) => name)
    expect(names).toHaveLength(MANY_ROADS.length * 5)
    expect(new Set(names).size).toBe(names.length)
    expect(operator.load.peak).toBe(6)
})

it('asks for a motorway that a route drives though the list lacks it, and never for one that is only typed', async () => {
    const operator = await mockOperatorForTest({ roads: ['A2'], 'A7/closure': [rawClosure()] })
    const backend = await backendOn(operator.url)
    expect((await backend.get('/reports?roadId=A7')).status).toBe(404)
    expect(operator.requestsFor(/A7/)).toEqual([])

    expect((await checkTrip(backend)).sections.closures.status).toBe('ok')
    expect((await reportsOf(backend)).items).toHaveLength(1)
})

describe('on a cold start', () => {
    it("puts a request's own road first", async () => {
        const operator = await mockOperatorForTest({ roads: MANY_ROADS })
        operator.fail(/\//, delayBy(300))
        const backend = await backendOn(operator.url)

        expect((await reportsOf(backend, 'A40')).sections.roadworks.status).toBe('ok')
        expect(operator.requestsFor(/A3\d\/roadworks/)).toEqual([])
        expect((await backend.get('/health')).body.feedLoaded).toBe(false)
    })

    it('answers with what there is rather than wait for a list that hangs', async () => {
        const operator = await mockOperatorForTest({ roads: ['A7'], 'A7/closure': [rawClosure()] })
        operator.fail(/warning|counts/, hang)
        const backend = await backendOn(operator.url, { pace: { coldStartMs: 500, replyMs: 10 * MINUTE_MS } })

        await eventually(() => reportsOf(backend)).toMatchObject({
            items: [{}],
            sections: { warnings: { status: 'failed' }, closures: { status: 'ok' } },
        })
        expect((await checkTrip(backend)).verdict.level).toBe('unknown')
    })
})

describe('after failures', () => {
    it('waits longer before each new try', async () => {
        const operator = await mockOperatorForTest({ roads: ['A7'] })
        operator.fail(/closure/, replyWith(500))
        await backendOn(operator.url, { pace: { firstRetryMs: 100 } })

        await eventually(() => operator.requestsFor(/closure/)).toHaveLength(4)
        const [, second, third, fourth] = operator.requestsFor(/closure/).map(({ atMs }) => atMs)
        expect(third - second).toBeGreaterThan(200)
        expect(fourth - third).toBeGreaterThan(600)
    })

    it.each([
        [429, () => '2'],
        [503, () => new Date(Date.now() + 3000).toUTCString()],
    ])('obeys Retry-After on a %i', async (status, retryAfter) => {
        const operator = await mockOperatorForTest({ roads: ['A7'] })
        operator.fail(/closure/, (response) => response.writeHead(status, { 'Retry-After': retryAfter() }).end())
        await backendOn(operator.url, { pace: BRISK })

        await eventually(() => operator.requestsFor(/closure/)).toHaveLength(2)
        const [first, second] = operator.requestsFor(/closure/)
        expect(second.atMs - first.atMs).toBeGreaterThan(1900)
    })

    it('stops asking altogether when several roads are refused', async () => {
        const operator = await mockOperatorForTest({ roads: MANY_ROADS })
        operator.fail(/\//, replyWith(429, '', { 'Retry-After': '600' }))
        const backend = await backendOn(operator.url, { pace: BRISK })
        await backend.untilFeedLoaded()

        expect((await checkTrip(backend)).verdict.level).toBe('unknown')
        expect(operator.requestsFor(/\//).length).toBeLessThan(15)
    })

    it('lets no number of hanging lists starve the others', async () => {
        const operator = await mockOperatorForTest({ roads: MANY_ROADS })
        operator.fail(/warning/, hang)
        const backend = await backendOn(operator.url, {
            pace: { refreshMs: everyMs(1000), firstRetryMs: 1, replyMs: 100 },
        })
        await backend.untilFeedLoaded()

        operator.lists.set('A7/closure', [rawClosure()])
        await eventually(() => reportsOf(backend)).toMatchObject({ items: [{ kind: 'closure' }] })
    })
})

const pollAfter = async (backend, roadIds: string[], minutes: number) => {
    backend.clock.advance(minutes * MINUTE_MS)
    const fresh = { fetchedAt: new Date(backend.clock()).toISOString() }
    for (const roadId of roadIds) {
        await eventually(() => reportsOf(backend, roadId)).toMatchObject({
            sections: { warnings: fresh, closures: fresh, roadworks: fresh },
        })
    }
}

it('counts warnings as failed once every road has been without one for an hour', async () => {
    const operator = await mockOperatorForTest({ roads: ['A2', 'A7'], 'A2/warning': [rawWarning()] })
    const backend = await backendOn(operator.url, { pace: BRISK })
    const after = async (minutes: number) => {
        await pollAfter(backend, ['A2', 'A7'], minutes)
        const { sections, verdict } = await checkTrip(backend)
        return [sections.warnings.status, verdict.level]
    }
    expect(await after(120)).toEqual(['ok', 'clear'])

    operator.lists.delete('A2/warning')
    await eventually(() => reportsOf(backend, 'A2')).toMatchObject({ items: [] })
    expect(await after(59)).toEqual(['ok', 'clear'])
    expect(await after(2)).toEqual(['failed', 'unknown'])

    operator.lists.set('A2/warning', [rawWarning()])
    await eventually(() => checkTrip(backend)).toMatchObject({ verdict: { level: 'clear' } })
})

it('stops believing a large network that has had no closures or roadworks since the first start', async () => {
    const operator = await mockOperatorForTest({ roads: MANY_ROADS, 'A2/warning': [rawWarning()] })
    const backend = await backendOn(operator.url, { pace: { refreshMs: everyMs(1000) } })
    const after = async (minutes: number) => {
        await pollAfter(backend, MANY_ROADS, minutes)
        const { sections, verdict } = await checkTrip(backend)
        const { ok } = (await backend.get('/health')).body
        return [sections.closures.status, sections.roadworks.status, verdict.level, ok]
    }
    expect(await after(0)).toEqual(['ok', 'ok', 'clear', true])
    expect(await after(61)).toEqual(['failed', 'failed', 'unknown', false])

    operator.lists.set('A2/roadworks', [rawRoadworks()])
    expect(await after(1)).toEqual(['failed', 'ok', 'unknown', false])
    operator.lists.set('A2/closure', [rawClosure()])
    expect(await after(1)).toEqual(['ok', 'ok', 'clear', true])
})
