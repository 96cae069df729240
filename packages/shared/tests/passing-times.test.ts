import { describe, expect, test } from 'vitest'

import { judgeAgain, MINUTE_MS } from '../src/index.ts'

import { CLOSURE, during, inMinutes, JAM, judge, NOW_MS, onRoute } from './invented-trip.ts'

const judged = (entry, options) => judge([entry], options).items[0]

describe('a report on our way', () => {
    test.each([
        ['in force throughout', during([0, 500]), 'affects'],
        ['over just as we enter', during([0, 60]), 'other-time'],
        ['beginning while we are in it', during([65, 500]), 'affects'],
        ['beginning after we have left', during([71, 500]), 'other-time'],
        ['idle between two windows', during([0, 30], [200, 300]), 'other-time'],
        ['starting tomorrow with no end', { startAt: inMinutes(1440) }, 'other-time'],
        ['with no times at all', {}, 'affects'],
        ['with unreadable times', { ...during([-90, -30]), timeUnreadable: true }, 'affects'],
    ])('%s', (_, times, relevance) => {
        expect(judged(onRoute(60, 70, times)).relevance).toBe(relevance)
    })

    test('is left out once it has ended', () => {
        expect(judge([onRoute(60, 70, during([-90, 0]))]).items).toEqual([])
    })

    test('is future by its start, whatever it was when fetched', () => {
        expect(judged(onRoute(1, 2, { ...during([-1, 90]), isFuture: true })).item.isFuture).toBe(false)
        expect(judged(onRoute(1, 2, during([1, 90]))).item.isFuture).toBe(true)
    })

    test('is passed later behind a jam, which can run us into a closure', () => {
        const closure = onRoute(60, 61, { ...CLOSURE, ...during([75, 500]) })
        expect(judged(closure).relevance).toBe('other-time')
        const { items, verdict } = judge([onRoute(10, 15, { ...JAM, delayS: 1200 }), closure])
        expect(items[1]).toMatchObject({ relevance: 'affects', passAt: inMinutes(80) })
        expect(verdict.level).toBe('closed')
    })
})

describe('a later departure', () => {
    test.each([
        ['jam', 354, 'affects'],
        ['jam', 356, 'other-time'],
        ['accident', 356, 'other-time'],
        ['hazard', 356, 'other-time'],
        ['works', 5000, 'affects'],
        ['other', 5000, 'affects'],
    ])('a %s warning with no end, leaving in %i minutes: %s', (subtype, leaveIn, relevance) => {
        expect(judged(onRoute(5, 6, { ...JAM, subtype }), { leaveIn }).relevance).toBe(relevance)
    })

    test('meets a closure with no end', () => {
        expect(judged(onRoute(5, 6, CLOSURE), { leaveIn: 10_000 }).relevance).toBe('affects')
    })

    test("does not count today's delay at lasting works", () => {
        const works = onRoute(5, 6, { ...JAM, subtype: 'works', delayS: 600 })
        expect(judge([works]).verdict.delayS).toBe(600)
        expect(judge([works], { leaveIn: 600 }).verdict.delayS).toBe(0)
    })
})

describe('a closure passed after 100 minutes of driving is a close call', () => {
    test.each([
        [[0, 71], true],
        [[0, 70], false],
        [[170, 900], true],
        [[171, 900], false],
    ])('in force %j: %s', (window, closeCall) => {
        const entry = judged(onRoute(100, 101, { ...CLOSURE, ...during(window) }))
        expect(entry).toMatchObject({ relevance: 'other-time', closeCall })
    })

    test('but not roadworks, nor a closure on the other side', () => {
        expect(judged(onRoute(100, 101, during([110, 900]))).closeCall).toBe(false)
        const opposite = onRoute(100, 101, { ...CLOSURE, ...during([110, 900]) }, { relevance: 'other-direction' })
        expect(judged(opposite)).toMatchObject({ relevance: 'other-direction', closeCall: false })
    })
})

describe('judging an earlier answer again', () => {
    const entries = [
        onRoute(5, 6, during([0, 60])),
        onRoute(10, 12, { ...JAM, delayS: 300 }),
        onRoute(20, 21, { ...CLOSURE, ...during([600, 900]) }),
    ]

    test("drops what has ended and the morning's jam, and brings tonight's closure forward", () => {
        const evening = judgeAgain(judge(entries, { minutes: 60 }), NOW_MS + 600 * MINUTE_MS)
        expect(evening.items.map(({ relevance }) => relevance)).toEqual(['other-time', 'affects'])
        expect(evening).toMatchObject({ departAt: inMinutes(600), route: { durationTrafficS: 3600 } })
        expect(evening.verdict.level).toBe('closed')
    })

    test('gives any other departure as if it had been asked for', () => {
        const later = judgeAgain(judge(entries), NOW_MS, NOW_MS + 590 * MINUTE_MS)
        expect(later).toEqual(judge(entries, { leaveIn: 590 }))
        expect(judgeAgain(later, NOW_MS, NOW_MS)).toEqual(judge(entries))
    })

    test('turns an old clear into unknown', () => {
        expect(judgeAgain(judge([]), NOW_MS + 15 * MINUTE_MS).verdict.level).toBe('clear')
        expect(judgeAgain(judge([]), NOW_MS + 16 * MINUTE_MS).verdict.level).toBe('unknown')
    })
})
