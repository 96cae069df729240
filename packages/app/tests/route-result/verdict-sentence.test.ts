import '../../src/i18n'

import type { Mention, Verdict } from '@motorway-traffic/shared'

import { verdictLook } from '../../src/components/verdict/verdict-look'
import { verdictSentence } from '../../src/components/verdict/verdict-sentence'

const NOW = Date.parse('2026-06-20T09:00:00+02:00')
const at = (time: string) => `2026-06-20T${time}:00+02:00`

const mention = (change: Partial<Mention>): Mention => ({
    ...{ id: 'one', kind: 'closure', subtype: 'full', place: 'Kamen', maxWeightT: null, roadId: 'A1', alongM: 0 },
    ...{ passAt: at('12:10'), startAt: null, endAt: null },
    ...change,
})

const verdict = (change: Partial<Verdict>): Verdict => ({
    ...{ level: 'clear', delayS: 0, delayIncomplete: false, counts: { warnings: 0, closures: 0, roadworks: 0 } },
    ...{ worst: null, closeCall: null, vehicleLimits: [], unchecked: [] },
    ...{ noMotorway: false, jamsUnknown: false, moreWorksPossible: false },
    ...change,
})

const jam = mention({ kind: 'warning', subtype: 'jam', place: 'Hagen' })
const threeWorks = { level: 'restricted', counts: { warnings: 0, closures: 0, roadworks: 3 } } as const

test.each<[string, Partial<Verdict>]>([
    ['Nothing reported on your way', {}],
    ['No closures or roadworks announced', { jamsUnknown: true }],
    ['A 1 closed at Kamen when you pass, about 12:10', { level: 'closed', worst: mention({}) }],
    [
        'Slip road closed on the A 1 when you pass, about 12:10',
        { level: 'closed', worst: mention({ subtype: 'ramp', place: null }) },
    ],
    ['+14 min, jam near Hagen', { level: 'delayed', worst: jam, delayS: 840 }],
    ['At least +14 min, jam near Hagen', { level: 'delayed', worst: jam, delayS: 840, delayIncomplete: true }],
    ['Jam near Hagen, delay not reported', { level: 'delayed', worst: jam, delayIncomplete: true }],
    ['A 1 at Kamen closes at 12:30, 20 min after you pass', { closeCall: mention({ startAt: at('12:30') }) }],
    ['A 1 at Kamen is closed until 12:00, 10 min before you pass', { closeCall: mention({ endAt: at('12:00') }) }],
    ['3 roadworks, no delay reported', threeWorks],
    ['3 roadworks on your way', { ...threeWorks, jamsUnknown: true }],
    ['Closures could not be checked', { level: 'unknown', unchecked: ['closures'] }],
    ['No motorway on this route, so nothing was checked', { level: 'unknown', noMotorway: true }],
    [
        'Closures and roadworks could not be checked. +1 min, jam near Hagen',
        { level: 'unknown', unchecked: ['closures', 'roadworks'], worst: jam, delayS: 20 },
    ],
    [
        '+14 min, jam near Hagen. 3.5 t limit at Kamen. Truck ban at Unna',
        {
            level: 'delayed',
            worst: jam,
            delayS: 840,
            vehicleLimits: [
                mention({ subtype: 'vehicles', maxWeightT: 3.5 }),
                mention({ subtype: 'vehicles', place: 'Unna' }),
            ],
        },
    ],
])('%s', (sentence, change) => {
    expect(verdictSentence(verdict(change), NOW)).toBe(sentence)
})

test('a time on another day names the day', () => {
    const worst = mention({ passAt: '2026-06-21T00:30:00+02:00' })
    expect(verdictSentence(verdict({ level: 'closed', worst }), NOW)).toMatch(/Sun,? 21 Jun about 00:30$/)
})

test('a narrowly missed closure does not look clear', () => {
    expect(verdictLook(verdict({})).fill).toBe('free')
    expect(verdictLook(verdict({ closeCall: mention({}) })).fill).not.toBe('free')
})
