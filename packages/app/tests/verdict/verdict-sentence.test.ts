import '../../src/i18n'

import {
    CLOSURE,
    during,
    FAILED,
    inMinutes,
    JAM,
    jam,
    judge,
    lanePlan,
    LIMIT,
    NOW_MS,
    onRoute,
    RAMP,
    TRUCK,
} from '../../../shared/tests/invented-trip'
import { tripStatements } from '../../src/components/verdict/trip-statements'
import { verdictLook } from '../../src/components/verdict/verdict-look'
import { verdictHeadline, verdictSentence } from '../../src/components/verdict/verdict-sentence'

const plain = (text: string) => text.replaceAll('\u00A0', ' ')
const said = (entries, options?) => plain(verdictSentence(judge(entries, options).verdict, NOW_MS))

const accident = { ...JAM, subtype: 'accident', isBlocked: true }
const oneLane = { ...lanePlan('#xx^|s'), stretch: 'Birkenau – Erlenbach' }
const staleWarnings = { warnings: { status: 'stale', fetchedAt: inMinutes(-6) } }

// It is Wednesday, 09:00, and the route is driven at a kilometre a minute.
test.each([
    ['Nothing reported on your way', []],
    ['No closures or roadworks announced', [], { leaveIn: 200 }],
    [
        'A 7 closed at Birkenau until Fri 09:00, you get there about 09:30',
        [onRoute(30, 31, { ...CLOSURE, ...during([0, 2880]) })],
    ],
    [
        'A 7 closed at Birkenau until about 10:00, you get there about 09:30',
        [onRoute(30, 31, { ...accident, ...during([0, 60]) })],
    ],
    [
        'Exit closed on the A 7 until further notice, you get there about 09:05',
        [onRoute(5, 6, { ...RAMP, rampKind: 'exit', place: null })],
    ],
    ['A 7 at Birkenau may still be closed, you get there about 12:00', [onRoute(180, 181, accident)]],
    [
        'A 7 at Birkenau closes at 09:50, only 20 min after you pass',
        [onRoute(30, 31, { ...CLOSURE, ...during([50, 99]) })],
    ],
    [
        'A 7 at Birkenau is closed until 09:20, only 10 min before you pass',
        [onRoute(30, 31, { ...CLOSURE, ...during([0, 20]) })],
    ],
    ['About +14 min: Jam at Birkenau', [jam(1, 2, 14)]],
    ['About +20 min in 2 jams, worst at Erlenbach', [jam(1, 2, 6), jam(5, 6, 14, { place: 'Erlenbach' })]],
    ['Jam at Birkenau, delay not reported', [onRoute(1, 2, JAM)]],
    [
        'Down to 1 of 3 lanes between Birkenau and Erlenbach',
        [onRoute(1, 2, lanePlan('#x^^|s')), onRoute(5, 6, oneLane)],
    ],
    ['Roadworks at 60 km/h at Birkenau', [onRoute(1, 2, { ...lanePlan('#^^|x'), speedLimitKmh: 60 })]],
    ['Roadworks with narrow lanes at Birkenau', [onRoute(1, 2, { ...lanePlan('#^^|x'), maxWidthM: 5.5 })]],
    ['Roadworks, but all lanes open', [onRoute(1, 2, lanePlan('#^^|x'))]],
    ['Closures and roadworks could not be checked', [], { sections: { closures: FAILED, roadworks: FAILED } }],
    [
        'Warnings are out of date. Down to 1 of 3 lanes between Birkenau and Erlenbach',
        [onRoute(5, 6, oneLane)],
        { sections: staleWarnings },
    ],
    ['No motorway on this route, so nothing was checked', [], { roads: [] }],
    ['A 7 not covered, the operator publishes no reports there', [], { uncoveredRoads: ['A7'] }],
    ['3.5 t limit at Birkenau', [onRoute(1, 2, { ...LIMIT, maxWeightT: 3.5 })]],
    ['Nothing reported for your vehicle', [onRoute(1, 2, { ...LIMIT, maxWeightT: 3.5 })], { vehicle: { kind: 'car' } }],
    ['Sunday ban for trucks from Sun 00:00 to 22:00, over 7.5 t', [], { vehicle: TRUCK, leaveIn: 4 * 1440 }],
])('%s', (sentence, entries, options = undefined) => {
    expect(said(entries, options)).toBe(sentence)
})

test.each([
    ['No way through: 2.2 m width limit at Birkenau', { maxWidthM: 2.2 }],
    ["The operator's data conflict at Birkenau", { ...CLOSURE, isBlocked: false, isTrafficShifted: true }],
])("a truck's headline: %s", (headline, fields) => {
    expect(verdictHeadline(judge([onRoute(1, 2, fields)], { vehicle: TRUCK }).verdict, NOW_MS)).toBe(headline)
})

test('the result adds what is avoided, ahead of roadworks, and what a long day means for a truck', () => {
    const titles = (answer, avoids = []) => tripStatements(answer, avoids).map(({ title }) => title)
    const { items } = judge([onRoute(1, 2, CLOSURE)])
    const avoiding = 'Avoiding: A 7 closed at Birkenau'
    expect(titles(judge([onRoute(5, 6, oneLane)]), items)).toEqual([avoiding, 'Down to 1 of 3 lanes'])
    expect(titles(judge([jam(5, 6, 9)]), items)).toEqual(['About +9 min', avoiding])
    expect(titles(judge([], { vehicle: TRUCK })).slice(1)).toEqual(['Over 9 hours of driving', 'Break by 13:30'])
})

test('a narrowly missed closure does not look clear', () => {
    expect(verdictLook(judge([]).verdict).fill).toBe('free')
    expect(verdictLook(judge([onRoute(1, 2, { ...CLOSURE, ...during([20, 99]) })]).verdict).fill).not.toBe('free')
})
