import { isOnOurWay, MAX_THROUGH_POINTS, routeOptionsAnswerSchema } from '@motorway-traffic/shared'
import { describe, expect, test } from 'vitest'

import { checkTrip, pointOf } from '../stand-in/trips.ts'
import { backendForFile, movableClock } from '../support/index.ts'

const backend = await backendForFile({ clock: movableClock('2027-03-10T12:00:00+01:00') })
const CLOSED = ['Frankfurt am Main', 'Karlsruhe']

const post = (path: string, cities: string[], request = {}) =>
    backend.post(path, { points: cities.map(pointOf), ...request })
const optionsFor = async (cities: string[], request = {}) =>
    routeOptionsAnswerSchema.parse((await post('/route-options', cities, request)).body).options

describe('a way round', () => {
    test('follows the closed route, and says where it leads and what it avoids', async () => {
        const [usual, round] = await optionsFor(CLOSED)
        expect(usual).toMatchObject({
            through: [],
            via: ['A 5'],
            isKept: true,
            deviations: [],
            verdict: { level: 'closed' },
        })
        expect(round).toMatchObject({
            isWayRound: true,
            through: [{ afterPoint: 0 }],
            offMotorwayM: 0,
            avoids: [{ item: { id: usual.verdict.worst.id } }],
            deviations: [
                { leaves: { roadId: 'A5', isJunction: true }, roads: ['A 67', 'A 6'], rejoins: { roadId: 'A5' } },
            ],
        })
        expect(round.via).toContain('A 67')
        expect(round.verdict.level).not.toBe('closed')
    })

    test('changes only the closed leg of a trip with stops', async () => {
        const cities = ['Köln', ...CLOSED, 'Stuttgart']
        const [, { through, distanceM }] = await optionsFor(cities)
        expect(through.map(({ afterPoint }) => afterPoint)).toEqual([1])

        const { route, verdict } = (await post('/route-check', cities, { through })).body
        const firstLeg = await checkTrip(backend, 'Köln', CLOSED[0])
        expect(verdict.level).not.toBe('closed')
        expect(route).toMatchObject({ distanceM, legStartsM: [0, firstLeg.route.distanceM, expect.any(Number)] })
    })

    test.each([
        ['a close call', ['Hamburg', 'Bremen'], '2027-03-10T21:15:00+01:00'],
        ['a carriageway shut by an incident', ['Berlin', 'Rostock'], null],
    ])('is offered for %s', async (_, cities, departAt) => {
        const [, round] = await optionsFor(cities, { departAt })
        expect(round).toMatchObject({ isWayRound: true, avoids: [{ closes: true }], verdict: { closeCall: null } })
    })
})

describe('the kept way', () => {
    test('is marked among the options, with its own through points', async () => {
        const [, round] = await optionsFor(CLOSED)
        const through = round.through.map(({ lat, lon, afterPoint }) => ({ lat, lon, afterPoint }))
        const kept = (await optionsFor(CLOSED, { through })).filter(({ isKept }) => isKept)
        expect(kept).toEqual([{ ...round, through, isKept: true }])
    })

    test('is listed even where it is no sensible choice', async () => {
        const through = [{ ...pointOf('Stuttgart'), afterPoint: 0 }]
        const options = await optionsFor(['Köln', 'Berlin'], { through })
        expect(options.length).toBeLessThanOrEqual(3)
        expect(options.filter(({ isKept }) => isKept)).toMatchObject([{ through }])
    })

    test('is the usual route when it no longer differs', async () => {
        const { polyline } = (await checkTrip(backend, 'Köln', 'Berlin')).route
        const through = [{ ...polyline[polyline.length >> 1], afterPoint: 0 }]
        expect((await optionsFor(['Köln', 'Berlin'], { through }))[0]).toMatchObject({ isKept: true, through: [] })
    })

    test('that cannot be driven fails the check, but still gets options', async () => {
        const through = [{ lat: 54.18, lon: 7.89, afterPoint: 0 }]
        const { status, body } = await post('/route-check', CLOSED, { through })
        expect([status, body.error.code, body.error.pointIndex]).toEqual([422, 'point-unreachable', undefined])
        expect((await optionsFor(CLOSED, { through })).map(({ isKept }) => isKept).slice(0, 2)).toEqual([false, false])
    })
})

const passing = (city: string, afterPoint = 0) => ({ ...pointOf(city), afterPoint })

test.each([
    ['after the destination', [passing('Mannheim', 1)]],
    ['that are too many', Array(MAX_THROUGH_POINTS + 1).fill(passing('Mannheim'))],
    ['that criss-cross the country', ['Kiel', 'München', 'Kiel', 'München'].map((city) => passing(city))],
])('through points %s are refused', async (_, through) => {
    for (const path of ['/route-check', '/route-options']) {
        const { status, body } = await post(path, CLOSED, { through })
        expect([status, body.error.message]).toEqual([400, expect.stringContaining('through')])
    }
})

test('nearby: false leaves out and counts what is not on our way, and changes nothing else', async () => {
    const [all, ours] = await Promise.all(
        [true, false].map((nearby) => checkTrip(backend, 'Köln', 'Berlin', { nearby }))
    )
    const nearby = all.items.filter((entry) => !isOnOurWay(entry))
    expect(nearby.length).toBeGreaterThan(0)
    expect(ours).toEqual({ ...all, items: all.items.filter(isOnOurWay), leftOut: ours.leftOut })
    for (const [section, count] of Object.entries(ours.leftOut)) {
        expect([count, all.leftOut[section]]).toEqual([nearby.filter((entry) => entry.section === section).length, 0])
    }
})
