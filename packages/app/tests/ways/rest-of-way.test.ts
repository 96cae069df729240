import { judgeAgain, METRES_PER_DEGREE } from '@motorway-traffic/shared'

import { restOfWay } from '../../src/components/from-here/rest-of-way'
import { closureAt, tripMeeting } from '../support/stored-trips'

const north = (km: number, eastM = 0) => ({ lat: 50 + (km * 1000) / METRES_PER_DEGREE, lon: 7 + eastM / 71_000 })
const line = (fromKm: number, toKm: number, eastM = 0) =>
    Array.from({ length: 201 }, (_, index) => north(fromKm + ((toKm - fromKm) * index) / 200, eastM))
const pointsAt = (...kms: number[]) =>
    kms.map((km, order) => ({ ...north(km), label: `km ${km}`, placeId: null, order }))

/** 70 km with a stop halfway, and a closure after 15 km. */
const answerAlong = (polyline: ReturnType<typeof line>, points: ReturnType<typeof pointsAt>) => {
    const answer = tripMeeting([closureAt('Düren')])
    const route = { ...answer.route, polyline, legStartsM: [0, 35_000] }
    return { ...answer, source: 'live' as const, route, positions: points, usedSavedPosition: false }
}

const points = pointsAt(0, 35, 70)
const through = [10, 30, 50].map((km) => ({ ...north(km), afterPoint: Number(km > 35), heading: 0 }))
const answer = answerAlong(line(0, 70), points)

const restFrom = (position: ReturnType<typeof north>) => {
    const rest = restOfWay({ points, through }, answer, { position }, 'Here')
    if (typeof rest === 'string') throw new Error(rest)
    return { ...rest, judged: judgeAgain(rest.answer, Date.now()) }
}

test('a closure that is behind no longer counts, and the stop and through points ahead stay', () => {
    const { way, judged } = restFrom(north(20, 80))
    expect(way.points.map(({ label }) => label)).toEqual(['Here', 'km 35', 'km 70'])
    expect(way.through).toEqual(through.slice(1))
    expect(way.heading).toBe(0)
    expect(judged.verdict.level).toBe('clear')
    expect(judged.route).toMatchObject({ distanceM: 50_000, legStartsM: [0, 15_000] })
})

test('a closure ahead comes nearer', () => {
    const { judged } = restFrom(north(5))
    expect(judged.verdict.level).toBe('closed')
    expect(judged.items).toMatchObject([{ alongM: 10_000, enterS: 400 }])
})

test('at or past a stop, the rest begins with the next leg', () => {
    for (const km of [34.9, 40]) {
        const { way } = restFrom(north(km))
        expect(way.points.map(({ label }) => label)).toEqual(['Here', 'km 70'])
        expect(way.through).toEqual([{ ...through[2], afterPoint: 0 }])
    }
})

test.each([
    [0, 'closed', 3],
    [180, 'clear', 2],
])('out and back, the heading %i tells the leg', (heading, level, pointsLeft) => {
    const there = pointsAt(0, 35, 0)
    const both = answerAlong([...line(0, 35, 10), ...line(35, 0, -10)], there)
    const rest = restOfWay({ points: there, through: [] }, both, { position: north(5), heading }, 'Here')
    if (typeof rest === 'string') throw new Error(rest)
    expect([judgeAgain(rest.answer, Date.now()).verdict.level, rest.way.points.length]).toEqual([level, pointsLeft])
})

test.each([
    [north(20, 6000), 'offRoute'],
    [north(69.9), 'arrived'],
])('%p is %s', (position, outcome) => {
    expect(restOfWay({ points, through }, answer, { position }, 'Here')).toBe(outcome)
})
