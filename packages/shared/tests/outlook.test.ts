import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
    comingUp,
    DAY_MS,
    DEPARTURE_STEP_MS,
    departureToArriveBy,
    isReportEntry,
    judgeAgain,
    MINUTE_MS,
    nearestDepartures,
    outlookOf,
} from '../src/index.ts'

import { arbitraryEntries, arbitraryVehicle } from './arbitrary-trips.ts'
import { CLOSURE, during, inMinutes, jam, judge, lanePlan, NOW_MS, onRoute, TRUCK } from './invented-trip.ts'

const at = (minutes) => NOW_MS + minutes * MINUTE_MS

const stateByVerdict = ({ verdict, items }) => {
    if (verdict.level === 'closed') return 'closed'
    if (items.some(({ closes, closeCall }) => closes && closeCall)) return 'close-call'
    if (verdict.drivingBan !== null) return 'banned'
    const met = items.filter(isReportEntry).filter(({ relevance }) => relevance === 'affects')
    return met.some(({ item }) => item.subtype === 'daily' && item.endAt !== null) ? 'narrowed' : 'open'
}

const shiftedTo = (nowMs, answer) =>
    JSON.parse(JSON.stringify(answer), (key, value) =>
        key.endsWith('At') && value !== null ? new Date(Date.parse(value) + nowMs - NOW_MS).toISOString() : value
    )

describe('the outlook', () => {
    test.each([
        ['go forward', '2027-03-27T19:07:31+01:00'],
        ['go back', '2026-10-24T21:52:00+02:00'],
        ['stay', '2027-07-07T06:00:00+02:00'],
    ])('agrees with the verdict on each departure when the clocks %s', (_, now) => {
        const nowMs = Date.parse(now)
        const holds = (entries, vehicle) => {
            const answer = shiftedTo(nowMs, judge(entries, { vehicle }))
            const outlook = outlookOf(answer, nowMs)
            expect(outlook[0].firstMs).toBe(nowMs)
            expect(nowMs + 14 * DAY_MS - outlook.at(-1).lastMs).toBeLessThan(DEPARTURE_STEP_MS)
            for (const { state, firstMs, lastMs } of outlook) {
                // Every departure while jams and the clocks' change count, and after that both ends of each run.
                for (let departMs = lastMs; departMs > firstMs - DEPARTURE_STEP_MS; departMs -= DEPARTURE_STEP_MS) {
                    if (departMs > nowMs + DAY_MS / 2 && departMs > firstMs && departMs < lastMs) continue
                    expect(stateByVerdict(judgeAgain(answer, nowMs, departMs))).toBe(state)
                }
            }
        }
        fc.assert(fc.property(arbitraryEntries(3000), arbitraryVehicle, holds), { seed: 3, numRuns: 25 })
    })

    test('marks neither lasting works nor those that leave most lanes', () => {
        const lasting = onRoute(1, 2, { ...lanePlan('#xx^|s'), ...during([600, 60_000]) })
        const mild = onRoute(5, 6, { ...lanePlan('#x^^|s'), ...during([600, 900]) })
        expect(outlookOf(judge([lasting, mild]), NOW_MS).map(({ state }) => state)).toEqual(['open'])
    })
})

describe('a closure 100 minutes away, from minute 600 to 1200', () => {
    const closure = onRoute(100, 101, { ...CLOSURE, ...during([600, 1200]) })
    const around = (entries, options?) => nearestDepartures(outlookOf(judge(entries, options), NOW_MS), at(700))

    test('is escaped with a margin by leaving before minute 420 or after 1140', () => {
        expect(around([closure])).toEqual({ beforeMs: at(420), afterMs: at(1140) })
    })

    test('is not escaped into the next closure', () => {
        const next = onRoute(10, 11, { ...CLOSURE, ...during([-60, 500], [1100, 2000]) })
        expect(around([closure, next])).toEqual({ beforeMs: undefined, afterMs: at(2025) })
    })

    test('is coming up, once, until it touches the trip', () => {
        const twin = { ...closure, item: { ...closure.item, id: 'twin' } }
        const tooLate = onRoute(200, 201, { ...CLOSURE, ...during([15 * 1440, 16 * 1440]) })
        const coming = (leaveIn) => comingUp(judge([closure, twin, tooLate], { leaveIn }).items, NOW_MS)
        expect(coming(0)).toMatchObject([{ entry: { alongM: 100_000 }, period: { startAt: inMinutes(600) } }])
        expect([coming(450), coming(700)]).toEqual([[], []])
    })
})

test('a truck is not offered a departure into the Sunday ban', () => {
    const saturdayNoon = Date.parse('2027-03-13T12:00+01:00')
    const weekend = onRoute(0, 1, { ...CLOSURE, windows: [{ startAt: inMinutes(0), endAt: '2027-03-14T09:00+01:00' }] })
    const outlook = outlookOf(judge([weekend], { vehicle: TRUCK, minutes: 60 }), NOW_MS)
    expect(nearestDepartures(outlook, saturdayNoon).afterMs).toBe(Date.parse('2027-03-14T22:00+01:00'))
})

describe('to arrive by', () => {
    test.each([
        ['on free roads', [], {}, 500, at(200)],
        ['with what is left of a jam', [jam(0, 1, 40)], {}, 470, at(150)],
        ["with a truck's break", [], { vehicle: TRUCK }, 500, at(155)],
        ['only just', [], {}, 302, at(0)],
        ['too soon', [], {}, 299, undefined],
    ])('%s', (_, entries, options, arriveIn, departMs) => {
        expect(departureToArriveBy(judge(entries, { minutes: 300, ...options }), NOW_MS, at(arriveIn))).toBe(departMs)
    })
})
