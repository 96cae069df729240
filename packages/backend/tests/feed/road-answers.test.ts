import {
    chargingAnswerSchema,
    DAY_MS,
    MINUTE_MS,
    parkingAnswerSchema,
    reportsAnswerSchema,
} from '@motorway-traffic/shared'
import { describe, expect, it } from 'vitest'

import { mockOperatorForTest, replyWith } from '../support/mock-operator.ts'
import { rawCharger, rawClosure, rawRestArea, rawRoadworks, rawWarning, worksText } from '../support/operator-items.ts'

import { backendOn, BRISK, eventually, idsOf, reportsOf } from './live-set-up.ts'

const backendWith = async (lists: Record<string, unknown[]>) =>
    backendOn((await mockOperatorForTest({ roads: ['A7'], ...lists })).url)

it('lists each road once, in order of number', async () => {
    const backend = await backendWith({ roads: ['A100', 'A64a', 'A60 ', 'A7', 'A64', 'A60', null, '../x'] })
    const { body } = await backend.get('/roads')
    expect(idsOf(body)).toEqual(['A7', 'A60', 'A64', 'A64a', 'A100'])
    expect(body).toMatchObject({
        source: 'live',
        items: expect.arrayContaining([{ id: 'A64a', displayName: 'A 64a' }]),
    })
})

it.each([
    ['reports', reportsAnswerSchema, ['warnings', 'closures', 'roadworks']],
    ['parking', parkingAnswerSchema, ['parking']],
    ['charging', chargingAnswerSchema, ['charging']],
])('/%s takes any spelling of a road, and refuses an unknown one', async (path, schema, sections) => {
    const backend = await backendWith({
        'A7/roadworks': [rawRoadworks()],
        'A7/parking_lorry': [rawRestArea()],
        'A7/electric_charging_station': [rawCharger()],
    })
    for (const roadId of ['A7', 'a7', 'A%207']) {
        const answer = schema.parse((await backend.get(`/${path}?roadId=${roadId}`)).body)
        expect(answer.items).toMatchObject([{ roadId: 'A7' }])
        expect(Object.keys(answer.sections)).toEqual(sections)
    }
    for (const roadId of ['A8', 'B7', '..%2FA7']) {
        expect(await backend.get(`/${path}?roadId=${roadId}`)).toMatchObject({
            status: 404,
            body: { error: { code: 'unknown-road' } },
        })
    }
    expect((await backend.get(`/${path}`)).status).toBe(400)
})

it('judges reports by the clock: planned, then current, then gone', async () => {
    const description = worksText(['Beginn: 11.03.27 um 08:00 Uhr', 'Ende: 12.03.27 um 08:00 Uhr'])
    const backend = await backendWith({ 'A7/roadworks': [rawRoadworks({ description })] })
    for (const items of [[{ isFuture: true }], [{ isFuture: false }], []]) {
        expect((await reportsOf(backend)).items).toMatchObject(items)
        backend.clock.advance(DAY_MS)
    }
})

it('gives a long list whole', async () => {
    const ids = Array.from({ length: 1001 }, (_, index) => `${index}`)
    const backend = await backendWith({ 'A7/roadworks': ids.map((identifier) => rawRoadworks({ identifier })) })
    await backend.untilFeedLoaded()
    expect(idsOf(await reportsOf(backend)).sort()).toEqual(ids.sort())
})

it('gives an id that is filed twice once, as the closure', async () => {
    const backend = await backendWith({
        'A7/warning': [rawWarning({ identifier: 'twice' })],
        'A7/closure': [rawClosure({ identifier: 'twice' })],
    })
    expect((await reportsOf(backend)).items).toMatchObject([{ kind: 'closure' }])
})

it('runs along a road that bends back, whatever lies far off it', async () => {
    const horseshoe = [
        [52, 10],
        [52.1, 10],
        [52.2, 10.05],
        [52.25, 10.2],
        [52.25, 10.4],
        [52.2, 10.55],
        [52.1, 10.6],
    ]
    const items = horseshoe.map(([lat, long], index) =>
        rawRoadworks({ identifier: `${index}`, coordinate: { lat, long } })
    )
    const misfiled = rawWarning({ identifier: 'misfiled', coordinate: { lat: 54.9, long: 10.21 } })
    const backend = await backendWith({
        'A7/roadworks': [4, 0, 6, 2, 5, 1, 3].map((index) => items[index]),
        'A7/warning': [misfiled],
    })
    expect(
        idsOf(await reportsOf(backend))
            .filter((id) => id !== 'misfiled')
            .join('')
    ).toBe('0123456')
})

describe('live truck counts', () => {
    const count = (free: unknown, capacity?: number) => ({
        id: rawRestArea().identifier,
        free: { truck: free },
        capacity: capacity === undefined ? undefined : { truck: capacity },
    })

    it.each([
        [count(12, 140), 12],
        [count(0, 140), 0],
        [count(150, 160), 150],
        [count(12), 12],
        [count(150), null],
        [count(8259, 140), null],
        [count(-3, 140), null],
        [count(0, 0), null],
        [count(null, 140), null],
        [{ ...count(1, 140), free: undefined }, null],
        [{ ...count(1, 140), id: 'another' }, null],
    ])('%j is %j', async (live, liveTruckFree) => {
        const backend = await backendWith({ 'A7/parking_lorry': [rawRestArea()], counts: [null, live] })
        const liveUpdatedAt = liveTruckFree === null ? null : new Date(backend.clock()).toISOString()
        await backend.untilFeedLoaded()
        expect((await backend.get('/parking?roadId=A7')).body.items).toMatchObject([{ liveTruckFree, liveUpdatedAt }])
    })

    it('carry the time of the last fetch, and are null while it fails', async () => {
        const operator = await mockOperatorForTest({
            roads: ['A7'],
            'A7/parking_lorry': [rawRestArea()],
            counts: [count(12, 140)],
        })
        const backend = await backendOn(operator.url, { pace: BRISK })
        const parking = async () => (await backend.get('/parking?roadId=A7')).body
        await backend.untilFeedLoaded()

        operator.fail(/counts/, replyWith(404))
        await eventually(parking).toMatchObject({
            items: [{ liveTruckFree: null, liveUpdatedAt: null }],
            sections: { parking: { status: 'ok' } },
        })

        backend.clock.advance(MINUTE_MS)
        operator.recover()
        await eventually(parking).toMatchObject({
            items: [{ liveTruckFree: 12, liveUpdatedAt: new Date(backend.clock()).toISOString() }],
        })
    })
})
