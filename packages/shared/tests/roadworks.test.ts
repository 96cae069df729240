import { describe, expect, test } from 'vitest'

import { costsNothing, countBySection, groupItems, lanesOf, movesAlong } from '../src/index.ts'

import { inventedReport } from './invented-report.ts'
import { CLOSURE, during, JAM, jam, judge, lanePlan, onRoute, TRUCK } from './invented-trip.ts'

test.each([
    ['#xx^|s', 1, 3],
    ['#^^|x', 2, 2],
    ['#x^^|^', 3, 3],
    ['#xx|^', 1, 2],
    ['s|vvx#x^^|s', 2, 3],
    ['v|v#^^#xxx|x', 2, 3],
    ['x|xxx#vv#^|^', 2, 2],
    ['#^x', 1, 2],
])('the lane plan %s leaves %i of %i lanes', (drawn, open, usual) => {
    expect(lanesOf(inventedReport(lanePlan(drawn)))).toEqual({ open, usual })
})

describe('roadworks', () => {
    const signs = { ...lanePlan('#^^^|x'), speedLimitKmh: 120, lengthM: 40_000, maxWidthM: 11 }
    const fromMildToWorst = [
        signs,
        { ...signs, lengthM: 900, maxWidthM: 8 },
        { ...signs, lengthM: 900, speedLimitKmh: 60 },
        { ...signs, lengthM: 9000, speedLimitKmh: 60 },
        { ...lanePlan('#x^^|s'), subtype: 'daily', lengthM: 60_000 },
        { ...lanePlan('#x^^|s'), lengthM: 5000 },
        lanePlan('#x^|s'),
        lanePlan('#xx^|s'),
    ].map((fields, km) => onRoute(km, km, fields))

    test('are ranked by what they do', () => {
        const worstOf = (count) => judge(fromMildToWorst.slice(0, count + 1)).verdict.worstWorks?.alongM
        expect(fromMildToWorst.map((_, count) => worstOf(count))).toEqual([
            undefined,
            1000,
            2000,
            3000,
            4000,
            5000,
            6000,
            7000,
        ])
    })

    test('cost nothing only if their lane plan says so and the vehicle fits', () => {
        const costs = (fields, vehicle?) => !costsNothing(judge([onRoute(1, 2, fields)], { vehicle }).items[0])
        expect([costs(signs), costs({}), costs(signs, { ...TRUCK, widthM: 12 })]).toEqual([false, true, true])
    })

    test('move along a long stretch only if they are short-term', () => {
        const moves = (subtype, lengthM) => movesAlong(inventedReport({ subtype, lengthM }))
        expect([moves('daily', 30_000), moves('daily', 3000), moves('permanent', 30_000)]).toEqual([true, false, false])
    })
})

describe('what is met as one thing', () => {
    const grouped = (entries) =>
        groupItems(judge(entries).items).map(({ lead, parts, members }) => [lead.item.id, parts.length, members.length])
    const part = (fromKm, toKm, drawn, fields = {}) =>
        onRoute(fromKm, toKm, { projectId: 'bridge', stretch: 'Birkenau – Erlenbach', ...lanePlan(drawn), ...fields })

    test('a jam that is reported twice, but not the next jam or an accident in it', () => {
        const entries = [jam(1, 9, 5), jam(2, 6, 8), onRoute(5, 5, { ...JAM, subtype: 'accident' }), jam(9, 12, 3)]
        expect(grouped(entries)).toEqual([
            ['2-6', 1, 2],
            ['5-5', 1, 1],
            ['9-12', 1, 1],
        ])
    })

    test('a jam with no figure at either end of one that has a figure', () => {
        expect(grouped([onRoute(1, 1, JAM), jam(1.3, 9, 5), onRoute(9.2, 9.2, JAM), onRoute(11, 11, JAM)])).toEqual([
            ['1.3-9', 1, 3],
            ['11-11', 1, 1],
        ])
    })

    test("a project's parts, identical ones once, led by the worst", () => {
        const entries = [part(1, 2, '#^^|x'), part(2, 3, '#^^|x'), part(4, 5, '#x^|x'), part(90, 91, '#^^|x')]
        expect(grouped(entries)).toEqual([
            ['4-5', 2, 3],
            ['90-91', 1, 1],
        ])
    })

    test('never a part that is idle with one that is in force', () => {
        expect(grouped([part(1, 2, '#^^|x'), part(1, 3, '#^^|x', during([500, 600]))])).toHaveLength(2)
    })

    test('is counted where a driver looks for it, close calls too', () => {
        const { items } = judge([
            onRoute(1, 2, { ...CLOSURE, ...during([20, 90]) }),
            onRoute(3, 4, { ...JAM, isBlocked: true }),
            onRoute(5, 6, { ...CLOSURE, isBlocked: false, isTrafficShifted: true }),
            jam(7, 9, 5),
            jam(8, 9, 5),
        ])
        expect(countBySection(items)).toMatchObject({ closures: 2, roadworks: 1, warnings: 1 })
    })
})
