import fc from 'fast-check'
import { expect, it } from 'vitest'

import { PLACE_LINE, rawCharger, rawRestArea, rawRoadworks, rawWarning } from '../support/operator-items.ts'

import { readCharger, readReport, readRestArea } from './read-item.ts'

const SEEDED = { seed: 20270310, numRuns: 500 }

const twoDigits = (max: number) => fc.nat(max).map((value) => String(value).padStart(2, '0'))
const year = fc.constantFrom('27', '27', '27', '28', '2027', '0000', '9999', '2927')
const date = fc.tuple(twoDigits(32), twoDigits(13), year).map((parts) => parts.join('.'))
const time = fc.tuple(twoDigits(25), fc.constantFrom('00', '00', '30', '60')).map((parts) => parts.join(':'))

const TEMPLATES = [
    'Zeitraum dieser Bauphase:',
    'Die Baustelle ist zu folgenden Zeiträumen gültig:',
    'Die Baustelle gilt nicht an folgenden Tagen:',
    'Beginn: {d} um {t} Uhr',
    'Ende: {d} um {t} Uhr',
    '{d} von {t} bis {t} Uhr',
    '{d} {t} bis zum {d} {t} Uhr.',
    'Jeden Montag und Sonntag zwischen dem {d} und dem {d} von {t} bis {t} Uhr.',
    '{d}, {d}',
    '',
    PLACE_LINE,
    'Von Auffahrt auf die A7: AS {s} (aus Richtung {s}) nach A7: {s} -> {s}',
    'A7 | A7 {s} Richtung {s} Ausfahrt {s}',
    'Länge: {s} km | Max. {s} km/h',
    'Reisezeitverlust: {s} Minuten',
    'LKW Stellplätze: {s}',
    'DC {s}, AC {s}',
    '{s} kW',
]
const filler = fc.oneof(fc.string({ unit: 'binary', maxLength: 8 }), fc.nat().map(String), fc.constant('undefined'))
const line = fc.constantFrom(...TEMPLATES).chain((template) => {
    const slots: Record<string, fc.Arbitrary<string>> = { '{d}': date, '{t}': time, '{s}': filler }
    return fc
        .tuple(...template.split(/(\{.\})/).map((part) => slots[part] ?? fc.constant(part)))
        .map((parts) => parts.join(''))
})

const readAsEveryType = (fields: Record<string, unknown>) => {
    readRestArea(rawRestArea(fields))
    readCharger(rawCharger(fields))
    readReport(rawWarning(fields))
    return readReport(rawRoadworks(fields))
}

it('makes a valid item of any text, with windows that are sorted and apart', () => {
    fc.assert(
        fc.property(fc.array(line, { maxLength: 4 }), line, line, (description, title, subtitle) => {
            const report = readAsEveryType({ description, title, subtitle })
            const edges = report.windows.flatMap(({ startAt, endAt }) => [Date.parse(startAt), Date.parse(endAt)])
            expect(edges).toEqual(edges.toSorted((first, second) => first - second))
            expect([report.title, report.subtitle, report.stretch, ...report.description].join()).not.toMatch(
                /\bundefined\b/
            )
        }),
        SEEDED
    )
})

it('makes a valid item whatever a field other than the coordinate holds', () => {
    const names = Object.keys({
        ...rawRoadworks(),
        ...rawWarning(),
        ...rawRestArea(),
        delayTimeValue: 0,
        averageSpeed: 0,
    })
    const field = fc.constantFrom(...names.filter((name) => name !== 'coordinate'))
    fc.assert(
        fc.property(field, fc.jsonValue({ maxDepth: 3 }), (name, value) => {
            expect(readAsEveryType({ [name]: value }).lat).toBe(52.1)
        }),
        SEEDED
    )
})

// A pattern that backtracks would take hours on these, far past the test's time limit.
it.each([
    ' ',
    '0',
    '|',
    ':',
    '- ',
    '1.1.27, ',
    'undefined ',
    'zwischen a und ',
    ' Richtung Kreuz ',
    'A7: ',
    'DC x, ',
    '(',
])('gets through huge lines and huge numbers of lines of "%s"', (piece) => {
    for (const start of ['', 'Die Baustelle gilt nicht an folgenden Tagen: ', 'Von A7: ', 'A7 | A7 ', 'null ']) {
        const [long, huge] = [380, 100_000].map((length) => `${start}${piece.repeat(length / piece.length)}!`)
        const description = [huge, ...Array<string>(100).fill(long)]
        expect(readAsEveryType({ title: huge, subtitle: huge, description }).windows).toEqual([])
        expect(readAsEveryType({ title: long, subtitle: long, description: [long] }).windows).toEqual([])
    }
})

it('gives up on thousands of recurrences rather than expanding them', () => {
    const description = Array<string>(5000).fill(
        'Jeden Tag zwischen dem 01.01.27 und dem 31.12.29 von 09:00 bis 15:00 Uhr.'
    )
    expect(readAsEveryType({ description })).toMatchObject({ timeUnreadable: true, windows: [] })
})
