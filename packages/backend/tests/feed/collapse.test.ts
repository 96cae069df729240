import { DAY_MS, HOUR_MS, MINUTE_MS } from '@motorway-traffic/shared'
import { expect, it } from 'vitest'

import { mockOperatorForTest } from '../support/mock-operator.ts'
import { rawClosure, rawRoadworks, worksText } from '../support/operator-items.ts'

import { backendOn, BRISK, checkTrip, eventually, ON_THE_TRIP, reportsOf } from './live-set-up.ts'

const closures = (count: number, fields = {}) =>
    Array.from({ length: count }, (_, index) => rawClosure({ identifier: `closure-${index}`, ...fields }))

const works = (count: number) =>
    Array.from({ length: count }, (_, index) => rawRoadworks({ identifier: `works-${index}` }))

const started = async (lists: Record<string, unknown[]>) => {
    const operator = await mockOperatorForTest({ roads: ['A1', 'A2', 'A3', 'A7', 'A9'], ...lists })
    const backend = await backendOn(operator.url, { pace: BRISK })
    await backend.untilFeedLoaded()
    return { operator, backend, fetchedAt: new Date(backend.clock()).toISOString() }
}

const closuresOf = async (backend, roadId: string) => {
    const { items, sections } = await reportsOf(backend, roadId)
    return [items.length, sections.closures.status]
}

const afterTwoMoreTries = async (operator, list: RegExp) => {
    const tries = operator.requestsFor(list).length
    await eventually(() => operator.requestsFor(list).length).toBeGreaterThan(tries + 2)
}

const SHORT_LISTS = { 'A1/closure': closures(3), 'A2/closure': closures(3), 'A7/closure': closures(1, ON_THE_TRIP) }

it('keeps a closed road closed when all lists turn empty, for weeks and across a restart', async () => {
    const { operator, backend, fetchedAt } = await started(SHORT_LISTS)
    for (const name of Object.keys(SHORT_LISTS)) operator.lists.delete(name)
    const stillClosed = { verdict: { level: 'closed' }, sections: { closures: { status: 'stale' } } }
    await eventually(() => checkTrip(backend)).toMatchObject(stillClosed)
    await backend.close()

    backend.clock.advance(21 * DAY_MS)
    const again = await backendOn(operator.url, { pace: BRISK, dataDir: backend.dataDir, clock: backend.clock })
    await afterTwoMoreTries(operator, /A7\/closure/)
    expect(await checkTrip(again)).toMatchObject(stillClosed)
    await eventually(() => reportsOf(again, 'A9')).toMatchObject({
        sections: { closures: { status: 'stale', fetchedAt } },
    })
    expect((await again.get('/health')).body).toMatchObject({ ok: false, failingLists: { closures: 5 } })

    operator.lists.set('A1/closure', closures(2)).set('A2/closure', closures(3))
    await eventually(() => closuresOf(again, 'A7')).toEqual([0, 'ok'])
    expect(await closuresOf(again, 'A9')).toEqual([0, 'ok'])
})

it.each([
    ['roadworks on two roads', { 'A1/roadworks': works(15), 'A2/roadworks': works(15) }, 21 * DAY_MS],
    ['the only roadworks', { 'A1/roadworks': works(25) }, 21 * DAY_MS],
    ['one item of roadworks', { 'A1/roadworks': works(1) }, HOUR_MS],
    ['the only other closure', { 'A1/closure': closures(1) }, HOUR_MS],
])('keeps a closure that vanishes together with %s', async (_, others, laterMs) => {
    const lists = { 'A7/closure': closures(1, ON_THE_TRIP), ...others }
    const { operator, backend } = await started(lists)
    for (const name of Object.keys(lists)) operator.lists.delete(name)
    await eventually(() => closuresOf(backend, 'A7')).toEqual([1, 'stale'])

    backend.clock.advance(laterMs)
    await afterTwoMoreTries(operator, /A7\/closure/)
    expect((await checkTrip(backend)).verdict.level).toBe('closed')

    backend.clock.advance(4 * laterMs)
    await eventually(() => closuresOf(backend, 'A7')).toEqual([0, 'ok'])
})

it.each([
    ['most lists have emptied, though one has not', SHORT_LISTS, { 'A9/closure': closures(1) }],
    [
        'the last few closures have gone',
        { 'A1/closure': closures(2), 'A7/closure': closures(1) },
        { 'A1/roadworks': works(9) },
    ],
])('doubts for two hours that %s', async (_, emptied, kept) => {
    const { operator, backend } = await started({ ...emptied, ...kept })
    for (const name of Object.keys(emptied)) operator.lists.delete(name)
    // Other lists ask for this one as their witness, so its requests do not show that it has had its own turn.
    await eventually(() => closuresOf(backend, 'A7')).toEqual([1, 'stale'])
    await afterTwoMoreTries(operator, /A7\/closure/)
    expect(await closuresOf(backend, 'A7')).toEqual([1, 'stale'])

    backend.clock.advance(2 * HOUR_MS + MINUTE_MS)
    await eventually(() => closuresOf(backend, 'A7')).toEqual([0, 'ok'])
})

it('keeps the motorways when their list collapses', async () => {
    const { operator, backend } = await started({ roads: Array.from({ length: 10 }, (_, index) => `A${index + 1}`) })
    operator.lists.set('roads', ['A1'])
    await afterTwoMoreTries(operator, /^roads$/)
    expect((await backend.get('/roads')).body.items).toHaveLength(10)
})

it('believes at once that the only closure is lifted while the roadworks stay', async () => {
    const { operator, backend } = await started({ 'A7/closure': closures(1), 'A1/roadworks': works(9) })
    operator.lists.delete('A7/closure')
    await eventually(() => closuresOf(backend, 'A7')).toEqual([0, 'ok'])
    expect(backend.logs.join()).not.toContain('feed-list-failed')
})

it('believes at once that a short list has emptied while the others have not', async () => {
    const { operator, backend } = await started(SHORT_LISTS)
    operator.lists.delete('A7/closure')
    await eventually(() => closuresOf(backend, 'A7')).toEqual([0, 'ok'])
    expect(backend.logs.join()).not.toContain('feed-list-failed')
})

it.each([
    ['nothing', [], 0],
    ['a few items', closures(2), 2],
    [
        'items that have lost their position',
        [...closures(1), ...closures(11, { coordinate: null, geometry: null, extent: null })],
        1,
    ],
])('doubts for two hours that a long list has shrunk to %s', async (_, rest, count) => {
    const { operator, backend } = await started({ ...SHORT_LISTS, 'A3/closure': closures(12) })
    operator.lists.set('A3/closure', rest)
    await eventually(() => closuresOf(backend, 'A3')).toEqual([12, 'stale'])

    backend.clock.advance(2 * HOUR_MS - MINUTE_MS)
    await afterTwoMoreTries(operator, /A3\/closure/)
    expect(await closuresOf(backend, 'A3')).toEqual([12, 'stale'])
    expect(await closuresOf(backend, 'A9')).toEqual([0, 'ok'])

    backend.clock.advance(2 * MINUTE_MS)
    await eventually(() => closuresOf(backend, 'A3')).toEqual([count, 'ok'])
})

it('does not miss items that have ended', async () => {
    const description = worksText(['Beginn: 10.03.27 um 08:00 Uhr', 'Ende: 10.03.27 um 12:01 Uhr'])
    const { operator, backend } = await started({ 'A3/closure': closures(12, { description }) })
    backend.clock.advance(2 * MINUTE_MS)
    operator.lists.delete('A3/closure')
    await afterTwoMoreTries(operator, /A3\/closure/)
    expect(await closuresOf(backend, 'A3')).toEqual([0, 'ok'])
})
