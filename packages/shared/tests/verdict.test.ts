import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { sum } from '../src/index.ts'

import { CLOSURE, during, FAILED, inMinutes, JAM, jam, judge, LIMIT, onRoute, RAMP } from './invented-trip.ts'

const aged = (status, minutes) => ({ sections: { warnings: { status, fetchedAt: inMinutes(-minutes) } } })
const shifted = onRoute(8, 9, { ...CLOSURE, isBlocked: false, isTrafficShifted: true })

describe('the level', () => {
    const [works, ramp] = [onRoute(1, 2), onRoute(3, 4, RAMP)]

    test.each([
        ['nothing', [], {}, 'clear'],
        ['a closure on the other side', [onRoute(1, 2, CLOSURE, { relevance: 'other-direction' })], {}, 'clear'],
        ['roadworks', [works], {}, 'restricted'],
        ['a weight limit', [onRoute(1, 2, LIMIT)], {}, 'restricted'],
        ['a warning and roadworks', [works, onRoute(5, 6, JAM)], {}, 'delayed'],
        ['a closed ramp', [ramp], {}, 'closed'],
        ['a closure though warnings failed', [ramp], { sections: { warnings: FAILED } }, 'closed'],
        ['a jam but closures failed', [jam(1, 2, 5)], { sections: { closures: FAILED } }, 'unknown'],
        ['no motorway', [], { roads: [] }, 'unknown'],
        ['data of 16 minutes', [], aged('ok', 16), 'unknown'],
        ['data of 6 minutes', [], aged('ok', 6), 'clear'],
        ['stale data of 5 minutes', [], aged('stale', 5), 'clear'],
        ['stale data of 6 minutes', [], aged('stale', 6), 'unknown'],
        ['only motorways that are not covered', [], { uncoveredRoads: ['A7'] }, 'unknown'],
        ['one of two motorways not covered', [], { roads: ['A7', 'A26'], uncoveredRoads: ['A26'] }, 'clear'],
        ['a carriageway shut by a warning', [onRoute(1, 2, { ...JAM, isBlocked: true })], {}, 'closed'],
        ['a shut exit that we pass', [onRoute(1, 2, { ...JAM, shut: ['exit'] })], {}, 'delayed'],
        [
            'a shut exit that we take',
            [onRoute(1, 2, { ...JAM, shut: ['exit'] }, { takesShutRamp: true })],
            {},
            'closed',
        ],
        ['shifted traffic', [shifted], {}, 'restricted'],
        ['failed chargers', [], { sections: { charging: FAILED } }, 'clear'],
    ])('with %s', (_, entries, options, level) => {
        expect(judge(entries, options).verdict.level).toBe(level)
    })

    test('still tells what is known when it is unknown', () => {
        const { verdict } = judge([jam(1, 2, 5)], { sections: { closures: FAILED } })
        expect(verdict).toMatchObject({ delayS: 300, unchecked: ['closures'], worst: { id: '1-2' } })
    })
})

describe('the delay', () => {
    test.each([
        ['adds jams that follow each other', [jam(0, 5, 4), jam(4.95, 9, 3)], 7],
        ['counts the larger of one jam reported twice', [jam(0, 9, 8), jam(2, 6, 7)], 8],
        ['counts two parts that outweigh the report over both', [jam(0, 9, 8), jam(1, 3, 5), jam(5, 8, 6)], 11],
        ['counts two reports of one point once', [jam(3, 3, 5), jam(3, 3, 6)], 6],
        ['scales by the share driven', [jam(0, 5, 10, {}, { share: 0.3 })], 3],
        ['ignores the other side', [jam(0, 5, 10, {}, { relevance: 'other-direction' })], 0],
    ])('%s', (_, entries, minutes) => {
        expect(judge(entries).verdict).toMatchObject({ delayS: minutes * 60, delayIncomplete: false })
    })

    test('says so when a jam has no figure', () => {
        const { verdict } = judge([onRoute(1, 2, JAM), jam(5, 6, 4)])
        expect(verdict).toMatchObject({ delayS: 240, delayIncomplete: true, worst: { id: '5-6' } })
    })

    test('lies between the largest expected delay and the sum of all, and passing times never run backwards', () => {
        const jams = fc.array(fc.tuple(fc.nat(80), fc.nat(15), fc.integer({ min: 1, max: 40 })), { minLength: 1 })
        const holds = (drawn) => {
            const entries = drawn
                .toSorted(([a], [b]) => a - b)
                .map(([km, long, minutes]) => jam(km, km + long, minutes))
            const { verdict, items } = judge(entries)
            const each = entries.map(({ item }) => item.delayS)
            expect(verdict.delayS).toBeGreaterThanOrEqual(Math.max(...items.map((entry) => entry.expectedDelayS)))
            expect(verdict.delayS).toBeLessThanOrEqual(sum(each))
            const times = items.map(({ passAt }) => passAt)
            expect(times).toEqual(times.toSorted())
        }
        fc.assert(fc.property(jams, holds), { seed: 7 })
    })
})

describe('what it names', () => {
    test('a full closure before an earlier closed ramp, on the road that is driven', () => {
        const full = onRoute(50, 55, { ...CLOSURE, ...during([0, 20], [40, 90]) }, { drivenRoadId: 'A96' })
        const { worst } = judge([onRoute(3, 4, RAMP), full]).verdict
        expect(worst).toMatchObject({ id: '50-55', roadId: 'A96', passAt: inMinutes(50), endAt: inMinutes(90) })
    })

    test('when the place opens, with the phases that follow without a break', () => {
        const phases = [during([0, 90]), during([90, 200], [300, 400])].map((times) =>
            onRoute(5, 6, { ...CLOSURE, ...times })
        )
        const elsewhere = onRoute(50, 51, { ...CLOSURE, ...during([200, 900]) })
        expect(judge([...phases, elsewhere]).verdict).toMatchObject({
            worst: { endAt: inMinutes(90) },
            closedUntil: inMinutes(200),
        })
    })

    test('the conflict in shifted traffic, and no closure', () => {
        expect(judge([shifted]).verdict).toMatchObject({ worst: null, conflict: { id: '8-9', closes: false } })
    })

    test('the section that is old apart from the one that failed, and the roads not covered', () => {
        const sections = { ...aged('stale', 6).sections, closures: FAILED }
        expect(judge([], { sections, roads: ['A7', 'A26'], uncoveredRoads: ['A26'] }).verdict).toMatchObject({
            unchecked: ['warnings', 'closures'],
            outdated: ['warnings'],
            uncoveredRoads: ['A26'],
            noMotorway: false,
        })
    })

    test('the jam that will cost most, and one that is reported twice once', () => {
        const { verdict } = judge([jam(1, 9, 12), jam(2, 5, 8), jam(280, 285, 30)])
        expect(verdict).toMatchObject({ worst: { id: '1-9' }, jamCount: 2 })
    })

    test('the closure that is missed most narrowly', () => {
        const entries = [
            onRoute(10, 11, { ...CLOSURE, ...during([35, 90]) }),
            onRoute(20, 21, { ...CLOSURE, ...during([30, 90]) }),
        ]
        expect(judge(entries).verdict.closeCall).toMatchObject({ id: '20-21', startAt: inMinutes(30) })
    })

    test('every weight limit, also one in roadworks and behind a closure', () => {
        const { vehicleLimits } = judge([onRoute(1, 2, CLOSURE), onRoute(5, 6, { maxWeightT: 3.5 })]).verdict
        expect(vehicleLimits).toMatchObject([{ id: '5-6', maxWeightT: 3.5 }])
    })

    test.each([
        [0, false, false],
        [180, true, false],
        [8 * 1440, true, true],
    ])('what cannot be known %i minutes ahead', (leaveIn, jamsUnknown, moreWorksPossible) => {
        expect(judge([], { leaveIn }).verdict).toMatchObject({ jamsUnknown, moreWorksPossible })
    })
})
