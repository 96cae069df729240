import { describe, expect, it } from 'vitest'

import { rawIncident, rawWarning, warningText } from '../support/operator-items.ts'

import { readReport } from './read-item.ts'

const read = (phrases: string) => readReport(rawIncident(phrases), 'warnings')
const readLine = (line: string) => readReport(rawWarning({ description: [...warningText('Meldung'), '', line] }))

describe('what is shut', () => {
    it.each([
        ['Richtungsfahrbahn gesperrt, Unfall', ['carriageway']],
        ['gesperrt, Unfall', ['carriageway']],
        ['Unfall auf dem rechten Fahrstreifen, blockiert', ['carriageway']],
        ['Unfall, Vollsperrung', ['carriageway']],
        ['alle Fahrstreifen blockiert', ['carriageway']],
        ['Tunnel gesperrt für die Dauer der Prüfung', ['carriageway']],
        ['Verkehr wird abgeleitet, Autofahrer werden gebeten, zu warten, gesperrt', ['carriageway']],
        ['Richtungsfahrbahn gesperrt, Einfahrt gesperrt', ['carriageway', 'entry']],
        ['linker Fahrstreifen gesperrt, Standstreifen blockiert', ['left-lane', 'shoulder']],
        ['rechter und mittlerer Fahrstreifen gesperrt', ['middle-lane', 'right-lane']],
        ['2 Fahrstreifen gesperrt', ['lane']],
        ['Fahrbahn teilweise blockiert', ['lane']],
        ['Unfall, Ausfahrt gesperrt', ['exit']],
        ['Unfall, Ein- und Ausfahrt gesperrt', ['exit', 'entry']],
        ['Unfall, Vollsperrung der Anschlussstelle', ['exit', 'entry']],
        ['Parallelfahrbahn gesperrt', ['side-road']],
        ['Unfall, Zufahrt zum Parkplatz gesperrt', ['rest-area']],
        ['Richtungsfahrbahn gesperrt, Verkehr wird über den Standstreifen vorbeigeleitet', ['lane']],
        ['Vollsperrung aufgehoben, Stau', []],
        ['Richtungsfahrbahn gesperrt, Sperrung aufgehoben, rechter Fahrstreifen gesperrt', ['right-lane']],
        ['Richtungsfahrbahn gesperrt, Einfahrt wieder frei', ['carriageway']],
        ['nicht mehr gesperrt', []],
        ['Richtungsfahrbahn gesperrt Rettungsgasse bilden', ['carriageway']],
        ['Unfall, gesperrt Helfer kommen auf der Gegenfahrbahn', ['carriageway']],
        ['Vollsperrung, linker Fahrstreifen wieder freigegeben', ['lane']],
        ['Stau, Gegenfahrbahn gesperrt', []],
        ['Stau wegen der Vollsperrung der A99', []],
        ['Stau. Ab Freitag wird die Brücke (BW 12) von 22 Uhr, auch samstags, gesperrt.', []],
        ['gesperrt für Gefahrguttransporte', []],
        [
            'linker, mittlerer und rechter Fahrstreifen gesperrt',
            ['carriageway', 'left-lane', 'middle-lane', 'right-lane'],
        ],
        ['Unfall, sämtliche Fahrspuren blockiert', ['carriageway']],
        ['Erdrutsch, nicht befahrbar', ['carriageway']],
        ['Unfall, Verkehr wird angehalten, Rettungshubschrauber im Einsatz', ['carriageway']],
        ['technische Störung, Tunnel geschlossen', ['carriageway']],
        ['Fahrzeugbrand, Tunnelsperrung', ['carriageway']],
        ['Unfall, Richtungsfahrbahn und Einfahrt gesperrt', ['carriageway', 'entry']],
        ['Unfall, Hauptfahrstreifen gesperrt', ['right-lane']],
        ['Unfall, Teilsperrung', ['lane']],
        ['Sturm, gesperrt für leere LKW und PKW mit Anhänger', []],
        ['Stau nach vorangegangener Vollsperrung', []],
        ['Unfall, Richtungsfahrbahn war gesperrt, Stau löst sich auf', []],
        ['Unfall, Richtungsfahrbahn gesperrt, Meldung aufgehoben', []],
        ['Unfall, Richtungsfahrbahn gesperrt, Gegenrichtung wieder freigegeben', ['carriageway']],
        ['Unfall, Vollsperrung noch nicht aufgehoben', ['carriageway']],
        ['Unfall, Hauptfahrbahn gesperrt, Verkehr wird über die Parallelfahrbahn geleitet', ['lane']],
        ['Unfall, Richtungsfahrbahn gesperrt, Verkehr kann nicht vorbeigeleitet werden', ['carriageway']],
        ['Unfall, Vollsperrung möglich', []],
        ['Stau, Umleitungsverkehr wegen Vollsperrung auf der B3', []],
        ['Unfall, Autobahn wurde voll gesperrt', ['carriageway']],
        ['Unfall, Fahrbahn wird für die Landung des Hubschraubers gesperrt', ['carriageway']],
        ['Hochwasser, Fahrbahn nicht mehr befahrbar', ['carriageway']],
        ['Unfall, gesperrt bis die Unfallstelle geräumt ist', ['carriageway']],
        ['Unfall, Vollsperrung wird in Kürze aufgehoben', ['carriageway']],
        ['Unfall, Vollsperrung der A7', ['carriageway']],
        ['Unfall, Stau vor der Vollsperrung', ['carriageway']],
        ['Unfall, gesperrt, für LKW keine Wendemöglichkeit', ['carriageway']],
        ['Unfall, gesperrt, Verkehr fließt rückwärts ab', ['carriageway']],
        ['Unfall, rechter Fahrstreifen der Richtungsfahrbahn Südheim gesperrt', ['right-lane']],
        ['Unfall, Ausfahrt der Richtungsfahrbahn Südheim gesperrt', ['exit']],
        ['Unfall, Richtungsfahrbahn bis zur Ausfahrt Erlenbach gesperrt', ['carriageway']],
        ['Unfall, Rampe zur A2 gesperrt', ['side-road']],
        ['Unfall, Ausfahrt nicht möglich', ['exit']],
        ['Radweg gesperrt', []],
    ])('%s', (phrases, shut) => {
        expect(read(phrases)).toMatchObject({ kind: 'warning', shut, isBlocked: shut.includes('carriageway') })
    })

    it.each([
        ['A7 Nordstadt Richtung Südheim Ausfahrt Birkenau Unfall, gesperrt', ['exit']],
        ['A7 Nordstadt Richtung Südheim Birkenau Überleitung zur A2 Richtung Ulmen Unfall, blockiert', ['side-road']],
        ['A7 Nordstadt Richtung Südheim in Höhe Rastplatz Fuchsloch gesperrt', ['carriageway']],
    ])('a bare word shuts the place of the text: %s', (line, shut) => {
        expect(readLine(line).shut).toEqual(shut)
    })

    it('names a shut exit by its own junction, and a shut carriageway by its start', () => {
        expect(read('Unfall, Ausfahrt gesperrt').place).toBe('Erlenbach')
        expect(readLine('A7 Nordstadt Richtung Südheim in Höhe Bad Ulmen Unfall, Einfahrt gesperrt').place).toBe(
            'Bad Ulmen'
        )
        expect(read('Unfall, gesperrt').place).toBe('Birkenau')
    })

    it('places a shut ramp at the junction that is named, or else at the nearest', () => {
        expect(read('Ausfahrt gesperrt').shutJunction).toEqual({ end: 'last', distanceM: 1200 })
        expect(readLine('- Einfahrt gesperrt')).toMatchObject({
            place: 'Birkenau',
            shutJunction: { end: 'first', distanceM: 400 },
        })
    })

    it('reads the bullets of 2026 alike', () => {
        const bullets = (...facts) => readReport(rawWarning({ description: warningText('Unfall', ...facts) }))
        expect(bullets('Fahrbahn gesperrt', 'Im Stillstand')).toMatchObject({ isBlocked: true, hazard: 'accident' })
        expect(bullets('Gesperrt').isBlocked).toBe(true)
        expect(bullets('Fahrstreifen gesperrt')).toMatchObject({ isBlocked: false, shut: ['lane'] })
    })

    it('tells both directions only of something shut', () => {
        expect(read('in beiden Richtungen Unfall, gesperrt').inBothDirections).toBe(true)
        expect(read('beide Tunnelröhren gesperrt').inBothDirections).toBe(true)
        expect(read('gesperrt, Gegenrichtung ebenfalls gesperrt').inBothDirections).toBe(true)
        expect(read('gesperrt, Stau in beiden Richtungen').inBothDirections).toBe(false)
        expect(read('in beiden Richtungen Nebel').inBothDirections).toBe(false)
    })
})

it.each([
    ['gesperrt für LKW über 7,5 t', { bansTrucks: true, maxWeightT: 7.5, subtype: 'works' }],
    ['Sturm, gesperrt, für LKW', { bansTrucks: true, maxWeightT: null, subtype: 'hazard' }],
    ['gesperrt für Fahrzeuge über 12 t', { bansTrucks: false, maxWeightT: 12 }],
    ['linker Fahrstreifen gesperrt für LKW über 7,5 t', { bansTrucks: false, maxWeightT: null }],
    ['Fahrbahn auf zwei Fahrstreifen verengt, maximale Breite von 5,25 m', { lanesLeft: 2, maxWidthM: 5.25 }],
    ['LKW-Fahrverbot ab 12 t', { bansTrucks: true, maxWeightT: 12 }],
    ['gesperrt für Fahrzeuge mit mehr als 3,5 t', { maxWeightT: 3.5 }],
    ['Unfall, nur ein Fahrstreifen frei', { lanesLeft: 1 }],
    ['Stau, empfohlene Umleitungen: U7, U 9a', { diversion: 'U7, U9a' }],
])('reads the limit or diversion in "%s"', (phrases, expected) => {
    expect(read(phrases)).toMatchObject({ ...expected, isBlocked: false })
})

it.each([
    ['Gefahr durch Falschfahrer', 'wrong-way-driver'],
    ['Unfall, brennender Bus', 'fire'],
    ['Gefahr durch Personen auf der Fahrbahn, defektes Motorrad', 'breakdown'],
    ['Gefahr durch Tiere auf der Fahrbahn', 'animals'],
    ['Gefahr durch ein totes Tier auf der Fahrbahn', 'objects'],
    ['Gefahr durch Ölspur', 'slippery'],
    ['Reinigungsarbeiten', 'clearing-up'],
    ['Unfallstelle geräumt, Stau', null],
    ['Stau bis Brandenburg', null],
])('the hazard of "%s" is %s', (phrases, hazard) => {
    expect(read(phrases).hazard).toBe(hazard)
})

it('reads a text of any length', () => {
    const noise = ['wird zwischen ', 'A7: a -> ', 'von ca. ', 'Umleitung ', 'a'].map((words) => words.repeat(20_000))
    const description = [...warningText('Unfall', 'gesperrt'), ...noise]
    expect(readReport(rawWarning({ description })).isBlocked).toBe(true)
})

describe('times in the text of a warning that began on 10 March at 11:40', () => {
    const BEGUN = '2027-03-10T10:40:12.000Z'

    it.each([
        ['bis 10.03.2027 ca. 15:30 Uhr, empfohlene Umleitung: U7', BEGUN, '2027-03-10T14:30:00.000Z'],
        ['bis voraussichtlich 02.04.2027', BEGUN, '2027-04-02T22:00:00.000Z'],
        ['voraussichtlich bis ca. 02:00 Uhr', BEGUN, '2027-03-11T01:00:00.000Z'],
        ['am 11.03.2027 von 22:00 Uhr bis 04:00 Uhr', '2027-03-11T21:00:00.000Z', '2027-03-12T03:00:00.000Z'],
        ['von 12.03.2027 09:00 bis 13.03.2027 15:00 Uhr', '2027-03-12T08:00:00.000Z', '2027-03-13T14:00:00.000Z'],
        ['bis ca. 15 Uhr', BEGUN, '2027-03-10T14:00:00.000Z'],
        ['bis voraussichtlich 14.30 Uhr', BEGUN, '2027-03-10T13:30:00.000Z'],
        ['bis morgen 12 Uhr', BEGUN, '2027-03-11T11:00:00.000Z'],
        ['bis Freitag, 18:00 Uhr', BEGUN, '2027-03-12T17:00:00.000Z'],
        ['bis Donnerstag, 18.03.2027, 06:00 Uhr', BEGUN, '2027-03-18T05:00:00.000Z'],
        ['bis zum 12.03. um 5 Uhr', BEGUN, '2027-03-12T04:00:00.000Z'],
        ['bis 15. März', BEGUN, '2027-03-15T23:00:00.000Z'],
        ['Freigabe voraussichtlich gegen 15:00 Uhr', BEGUN, '2027-03-10T14:00:00.000Z'],
        ['bis Montagmorgen 5 Uhr', BEGUN, '2027-03-15T04:00:00.000Z'],
        ['am 13.03.2027 gesperrt', '2027-03-12T23:00:00.000Z', '2027-03-13T23:00:00.000Z'],
        ['bis Mitternacht', BEGUN, '2027-03-10T23:00:00.000Z'],
        ['von 20 bis 23 Uhr', '2027-03-10T19:00:00.000Z', '2027-03-10T22:00:00.000Z'],
        ['von 20 bis 23 Uhr, Unfall', BEGUN, '2027-03-10T22:00:00.000Z'],
        ['am 14.03.2027 zwischen 10:00 und 12:00 Uhr', '2027-03-14T09:00:00.000Z', '2027-03-14T11:00:00.000Z'],
        ['ab morgen 6 Uhr', '2027-03-11T05:00:00.000Z', null],
        ['von km 12.5 bis 14.8', BEGUN, null],
        ['von Freitag (26. März) bis Ende Mai', BEGUN, null],
        ['Stau bis 12 km', BEGUN, null],
        ['bis 10.03.2027 11:00 Uhr', BEGUN, null],
        ['bis 31.02.2027', BEGUN, null],
        ['bis auf weiteres', BEGUN, null],
    ])('%s', (phrase, startAt, endAt) => {
        expect(read(`gesperrt, ${phrase}`)).toMatchObject({ startAt, endAt, isFuture: startAt !== BEGUN })
    })

    it('makes nights of daily hours', () => {
        expect(read('gesperrt, bis 11.03.2027, täglich zwischen 21:00 Uhr und 05:00 Uhr').windows).toEqual([
            { startAt: '2027-03-10T20:00:00.000Z', endAt: '2027-03-11T04:00:00.000Z' },
            { startAt: '2027-03-11T20:00:00.000Z', endAt: '2027-03-12T04:00:00.000Z' },
        ])
    })
})
