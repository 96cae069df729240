import { describe, expect, test } from 'vitest'

import { breakPlan, exceedsDailyDriving, MINUTE_MS } from '../src/index.ts'

import { during, inMinutes, jam, judge, LIMIT, NOW_MS, onRoute, TRUCK } from './invented-trip.ts'

describe('a limit', () => {
    const weight = { ...LIMIT, maxWeightT: 3.5 }
    const trucks = { ...LIMIT, bansTrucks: true }

    test.each([
        [weight, null, 'restricted', ['weight']],
        [weight, TRUCK, 'closed', ['weight']],
        [weight, { kind: 'truck', weightT: 3.5 }, 'clear', []],
        [weight, { kind: 'car' }, 'clear', []],
        [weight, { kind: 'trailer' }, 'restricted', ['weight']],
        [weight, { kind: 'trailer', weightT: 4 }, 'closed', ['weight']],
        [trucks, TRUCK, 'closed', ['trucks']],
        [trucks, { kind: 'trailer', weightT: 5 }, 'clear', []],
        [{ ...trucks, maxWeightT: 12 }, { kind: 'truck', weightT: 7.5 }, 'clear', []],
        [{ maxWidthM: 2.2 }, TRUCK, 'closed', ['width']],
        [{ maxWidthM: 2.55 }, TRUCK, 'restricted', []],
        [{ maxWidthM: 3.25 }, { kind: 'truck', widthM: 3.5 }, 'closed', ['width']],
        [{ maxWidthM: 2.2 }, null, 'restricted', []],
    ])('%j for %j is %s', (fields, vehicle, level, named) => {
        const { verdict, items } = judge([onRoute(5, 6, fields)], { vehicle })
        expect([verdict.level, verdict.vehicleLimits.map(({ barrier }) => barrier)]).toEqual([level, named])
        expect(items[0].closes).toBe(level === 'closed')
    })

    test('is a close call only for a vehicle that it may stop', () => {
        const soon = [onRoute(5, 6, { ...weight, ...during([20, 90]) })]
        const calls = [TRUCK, null, { kind: 'car' }].map((vehicle) => judge(soon, { vehicle }).items[0].closeCall)
        expect(calls).toEqual([true, true, false])
    })
})

describe("a truck's breaks", () => {
    const restArea = (km, truckSpaces = 20, relevance = 'affects') => ({
        ...onRoute(km, km, {}, { relevance }),
        section: 'parking',
        item: { id: km, truckSpaces },
    })
    const named = (answer) => breakPlan(answer).map(({ restAreas }) => restAreas.map(({ item }) => item.id))

    test('come after each 4.5 hours, in passing times and the arrival', () => {
        const { items, verdict } = judge([onRoute(270, 270), onRoute(271, 272), onRoute(541, 542)], { vehicle: TRUCK })
        expect(items.map(({ passAt }) => passAt)).toEqual([270, 316, 631].map(inMinutes))
        expect(verdict).toMatchObject({ delayS: 0, breakS: 5400, arriveAt: inMinutes(690) })
        expect(judge([], { vehicle: { kind: 'trailer' } }).verdict.breakS).toBe(0)
    })

    test('name the last rest areas with truck spaces on our side, and the next is due from the last of them', () => {
        const areas = [100, 200, 210, 230, 250].map((km) => restArea(km))
        const useless = [restArea(260, 0), restArea(262, null), restArea(265, 20, 'other-direction')]
        const answer = judge([...areas, ...useless, restArea(515), restArea(530)], { vehicle: TRUCK })
        expect(named(answer)).toEqual([[210, 230, 250], [515]])
        expect(breakPlan(answer).map(({ dueMs }) => (dueMs - NOW_MS) / MINUTE_MS)).toEqual([270, 565])
    })

    test('are due sooner along the route behind a jam', () => {
        expect(named(judge([jam(1, 2, 30), restArea(235), restArea(250)], { vehicle: TRUCK, minutes: 300 }))).toEqual([
            [235],
        ])
    })

    test('do not make up for over nine hours at the wheel', () => {
        const exceeds = (minutes, vehicle) => exceedsDailyDriving(judge([], { minutes, vehicle }))
        expect([exceeds(540, TRUCK), exceeds(541, TRUCK), exceeds(541, null)]).toEqual([false, true, false])
    })
})

describe('two hours in a heavy truck', () => {
    const banFrom = (departAt, vehicle = TRUCK) => judge([], { departAt, vehicle, minutes: 120 }).verdict.drivingBan

    test.each([
        ['2027-03-13T22:00+01:00', undefined],
        ['2027-03-13T22:01+01:00', 'sunday'],
        ['2027-03-14T21:59+01:00', 'sunday'],
        ['2027-03-14T22:00+01:00', undefined],
        ['2027-03-26T10:00+01:00', 'holiday'],
        ['2027-03-29T10:00+02:00', 'holiday'],
        ['2027-05-06T10:00+02:00', 'holiday'],
        ['2027-05-17T10:00+02:00', 'holiday'],
        ['2038-04-26T10:00+02:00', 'holiday'],
        ['2028-10-03T10:00+02:00', 'holiday'],
        ['2027-05-27T10:00+02:00', 'regional-holiday'],
        ['2027-11-01T10:00+01:00', 'regional-holiday'],
        ['2028-01-06T10:00+01:00', undefined],
        ['2027-06-26T10:00+02:00', undefined],
        ['2027-07-03T05:00+02:00', undefined],
        ['2027-07-03T05:30+02:00', 'summer-saturday'],
        ['2027-08-28T20:00+02:00', undefined],
    ])('from %s: %s', (departAt, kind) => {
        expect(banFrom(departAt)?.kind).toBe(kind)
    })

    test('meet a ban of 21 hours when the clocks go forward, and none at 7.5 t', () => {
        const [startAt, endAt] = ['2027-03-27T23:00:00.000Z', '2027-03-28T20:00:00.000Z']
        expect(banFrom('2027-03-28T10:00+02:00')).toEqual({ kind: 'sunday', startAt, endAt })
        expect(banFrom('2027-03-28T10:00+02:00', { kind: 'truck', weightT: 7.5 })).toBeNull()
    })
})
