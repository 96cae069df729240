import { expect, onTestFinished, test } from 'vitest'

import { backendForFile } from '../support/index.ts'
import { cityPairs, onRecording } from '../support/recordings.ts'
import { startTestBackend } from '../support/test-backend.ts'

import { checkBetween, checkPoints, pointsOf } from './trips.ts'

const backend = await backendForFile(onRecording('recorded'))
const SATURDAY = '2026-06-20T09:00:00+02:00'

const optionsFor = async (points, request = {}) =>
    (await backend.post('/route-options', { points, ...request })).body.options

test('Hamburg to Köln on 20 June offers the way round Kamen and a different motorway route', async () => {
    const [usual, round, other] = await optionsFor(await pointsOf(backend, ['Hamburg', 'Köln']), { departAt: SATURDAY })
    expect([usual, round, other].map(({ via, verdict }) => [via, verdict.level])).toEqual([
        [['A 1'], 'closed'],
        [['A 43'], 'restricted'],
        [['A 7', 'A 2'], 'restricted'],
    ])
    expect(round).toMatchObject({
        isWayRound: true,
        offMotorwayM: 0,
        deviations: [{ leaves: { name: 'Münster' }, roads: ['A 43'], rejoins: { name: 'Wuppertal' } }],
        avoids: [{ item: { place: expect.stringContaining('Kamen') } }],
    })
})

test('the way round the A 1 in Hamburg takes the A 7, which costs a minute more than the city streets', async () => {
    const [, round] = await optionsFor(await pointsOf(backend, ['Bremen', 'Hamburg']), { departAt: SATURDAY })
    expect(round).toMatchObject({ isWayRound: true, via: ['A 7'] })
})

test.each([
    [
        ['Köln', 'Düsseldorf'],
        [['A 57'], ['A 59'], ['B 9']],
    ],
    [
        ['Köln', 'Frankfurt am Main', 'Stuttgart', 'München'],
        [
            ['A 3', 'A 6'],
            ['A 5', 'A 8'],
            ['A 4', 'A 45'],
        ],
    ],
])('%j has the ways %j', async (towns, names) => {
    expect((await optionsFor(await pointsOf(backend, towns))).map(({ via }) => via)).toEqual(names)
})

test('a trip of seven points that passes over 50 closures gets its way round, and no closed way beside it', async () => {
    const points = await pointsOf(backend, ['Köln', 'Lübeck', 'Aachen', 'Berlin', 'Oberhausen', 'Kiel', 'Saarbrücken'])
    const { items } = await checkPoints(backend, points)
    expect(items.filter(({ section }) => section === 'closures').length).toBeGreaterThan(50)
    expect((await checkPoints(backend, points, { avoidClosures: true })).detour.status).toBe('found')
    expect((await optionsFor(points)).map(({ verdict }) => verdict.level)).toEqual(['closed', 'restricted'])
})

test('Flensburg to Hannover in the jams of 1 June 2025 saves ten minutes by the B 77', async () => {
    const jammed = await startTestBackend(onRecording('recorded-jams-2025'))
    onTestFinished(jammed.close)
    const points = await pointsOf(jammed, ['Flensburg', 'Hannover'])
    const [usual, past] = (await jammed.post('/route-options', { points })).body.options
    expect(past.via).toEqual(['B 77'])
    expect(usual.durationTrafficS - past.durationTrafficS).toBeGreaterThan(600)
})

test.each(cityPairs().filter((_, index) => index % 40 === 7))(
    "over $km km, an option's through points give its route again",
    async ({ points }) => {
        const options = await optionsFor(points, { departAt: SATURDAY })
        expect(options.length).toBeGreaterThan(1)
        // Moved by a hair, so that the engine answers and not the cache.
        const moved = points.map(({ lat, lon }) => ({ lat: lat + 1e-9, lon }))
        for (const { through, roads, distanceM, durationS, verdict } of options) {
            const answer = await checkPoints(backend, moved, { through, departAt: SATURDAY, nearby: false })
            expect(answer).toMatchObject({ route: { roads, distanceM, durationS }, verdict })
        }
    }
)

test('a truck that leaves Hamburg at 16:15 on 19 June is too late at Kamen, and a car is not', async () => {
    const leaving = (kind) =>
        checkBetween(backend, ['Hamburg', 'Köln'], { departAt: '2026-06-19T16:15+02:00', vehicle: { kind } })
    const [car, truck] = await Promise.all(['car', 'truck'].map(leaving))
    expect([car.verdict.level, truck.verdict.level]).toEqual(['restricted', 'closed'])
    expect(truck.route.polyline).toEqual(car.route.polyline)
})

test('a start between the carriageways of the A 8 goes straight to Augsburg, unless it heads away', async () => {
    const [augsburg] = await pointsOf(backend, ['Augsburg'])
    const kmWith = async (heading) =>
        Math.round(
            (await checkPoints(backend, [{ lat: 48.41265, lon: 10.4286, heading }, augsburg])).route.distanceM / 1000
        )
    expect(await Promise.all([null, 90, 270].map(kmWith))).toEqual([40, 40, 62])
})
