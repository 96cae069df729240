import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { arbitraryEntries, arbitraryVehicle } from './arbitrary-trips.ts'
import { during, inMinutes, JAM, jam, judge, onRoute } from './invented-trip.ts'

describe("a jam's 40 minutes", () => {
    test.each([
        [30, 40, false],
        [150, 20, true],
        [270, 10, true],
        [361, 0, true],
    ])('are, %i minutes away, %i', (km, minutes, mayBeGone) => {
        const { verdict, items } = judge([jam(km, km + 1, 40)])
        expect(verdict.delayS).toBe(minutes * 60)
        expect(items[0]).toMatchObject({ expectedDelayS: minutes * 60, mayBeGone, item: { delayS: 2400 } })
    })

    test('fade by the departure, the delays before it and the age of the data together', () => {
        const old = { fetchedAt: inMinutes(-10) }
        const sections = { warnings: { status: 'ok', ...old } }
        const { verdict } = judge([jam(0, 1, 20, old), jam(100, 101, 40, old)], { leaveIn: 20, sections })
        expect(verdict.delayS).toBe((20 + 20) * 60)
    })

    test('do not fade because another road has old data', () => {
        const sections = { warnings: { status: 'stale', fetchedAt: inMinutes(-500) } }
        expect(judge([jam(5, 6, 40)], { sections }).verdict.delayS).toBe(2400)
    })

    test('last until an end in the text, and nobody waits beyond it', () => {
        const ending = [jam(400, 401, 40, during([-10, 500]))]
        expect([0, 85, 100].map((leaveIn) => judge(ending, { leaveIn }).verdict.delayS / 60)).toEqual([40, 15, 0])
    })

    test('fade at works that last', () => {
        const works = jam(150, 151, 40, { subtype: 'works', ...during([-10, 90_000]) })
        expect(judge([works]).verdict.delayS).toBe(1200)
    })
})

describe('a carriageway that is shut', () => {
    const shut = { ...JAM, subtype: 'accident', isBlocked: true }

    test.each([
        ['for an accident', shut, 119, 'closed', false],
        ['for an accident', shut, 121, 'clear', true],
        ['for an accident', shut, 359, 'clear', true],
        ['for an accident', shut, 361, 'clear', false],
        ['for no stated reason', { ...shut, subtype: 'other' }, 361, 'clear', false],
        ['for four hours', { ...shut, ...during([-5, 240]) }, 239, 'closed', false],
        ['for an hour', { ...shut, ...during([-5, 60]) }, 95, 'clear', false],
        ['for works', { ...shut, subtype: 'works' }, 5000, 'closed', false],
    ])('%s (%#)', (_, fields, leaveIn, level, closeCall) => {
        const { verdict, items } = judge([onRoute(0, 1, fields)], { leaveIn })
        expect([verdict.level, items[0].closeCall]).toEqual([level, closeCall])
    })
})

test('leaving later never arrives earlier', () => {
    const holds = (entries, vehicle) => {
        const arrivals = Array.from({ length: 90 }, (_, step) => judge(entries, { leaveIn: step * 7, vehicle })).map(
            ({ verdict }) => verdict.arriveAt
        )
        expect(arrivals).toEqual(arrivals.toSorted())
    }
    fc.assert(fc.property(arbitraryEntries(300), arbitraryVehicle, holds), { seed: 11, numRuns: 40 })
})
