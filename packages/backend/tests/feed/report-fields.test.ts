import { describe, expect, it } from 'vitest'

import { PLACE_LINE, rawClosure, rawRoadworks, rawWarning, warningText, worksText } from '../support/operator-items.ts'

import { readItems, readReport } from './read-item.ts'

it('reads roadworks whole', () => {
    const limits = 'Länge: 2.4 km | Max. 60 km/h | Maximale Durchfahrtsbreite: 3.25 m | zulässiges Gesamtgewicht: 7.5 t'
    const symbols = ['ARROW_DOWN', 'SEPARATE_TMP', 'ARROW_UP_BLUE', null, 'CLOSED', 'BORDER_RIGHT', 'BREAKDOWN_LANE']
    expect(
        readReport(rawRoadworks({ description: worksText([], PLACE_LINE, limits), impact: { symbols } }))
    ).toMatchObject({
        id: '2027-000101--vi-bs.de1',
        projectId: '2027-000101',
        subtitle: 'Nordstadt -> Südheim',
        direction: { from: 'Nordstadt', to: 'Südheim' },
        stretch: 'Birkenau – Erlenbach',
        place: 'Birkenau',
        onRamp: false,
        lanes: ['oncoming', 'barrier', 'open', 'unknown', 'closed', 'edge', 'shoulder'],
        lengthM: 2400,
        speedLimitKmh: 60,
        maxWidthM: 3.25,
        maxWeightT: 7.5,
    })
})

describe('types', () => {
    it.each([
        ['ROADWORKS', 'roadworks', 'roadworks', 'permanent', null],
        ['SHORT_TERM_ROADWORKS', 'roadworks', 'roadworks', 'daily', null],
        ['SOMETHING_NEW', 'roadworks', 'roadworks', 'permanent', null],
        ['CLOSURE', 'warnings', 'closure', 'full', null],
        ['CLOSURE_ENTRY_EXIT', 'closures', 'closure', 'ramp', null],
        ['CLOSURE_LOAD_VZ_3_5', 'closures', 'closure', 'vehicles', 3.5],
        ['CLOSURE_LOAD_VZ_16', 'closures', 'closure', 'vehicles', 16],
        ['WEIGHT_LIMIT_35', 'closures', 'closure', 'vehicles', 3.5],
        ['CLOSURE_TRUCKS', 'closures', 'closure', 'vehicles', null],
        ['SOMETHING_NEW', 'closures', 'closure', 'full', null],
        [undefined, 'closures', 'closure', 'full', null],
    ] as const)('%s among %s is %s, %s', (display_type, list, kind, subtype, maxWeightT) => {
        const expected = { kind, subtype, maxWeightT, isBlocked: subtype === 'full', onRamp: subtype === 'ramp' }
        expect(readReport(rawClosure({ display_type }), list)).toMatchObject(expected)
    })

    it.each([
        ['jam', warningText('Angespannte Verkehrslage')],
        ['jam', warningText('Zusammengesetzte Verkehrsinformation', 'Reisezeitverlust: 8 Minuten')],
        ['accident', warningText('Unfall', 'Im Stillstand')],
        ['hazard', warningText('Fahrzeug-Hindernis', 'defekter LKW, rechter Fahrstreifen gesperrt')],
        ['works', warningText('Zusammengesetzte Verkehrsinformation', 'Bauarbeiten, Staugefahr')],
        ['works', warningText('Zusammengesetzte Verkehrsinformation', 'linker Fahrstreifen gesperrt')],
        ['works', warningText('Fahrbahnmanagement')],
        ['other', warningText('Zusammengesetzte Verkehrsinformation', 'Notrufsäulen ausgefallen')],
    ])('a warning is %s: %j', (subtype, description) => {
        const warning = rawWarning({ title: 'Baustelle', description })
        expect(readReport(warning, 'warnings')).toMatchObject({ kind: 'warning', subtype, projectId: null })
    })

    it.each([
        ['12', 720],
        [12, 720],
        ['0', null],
        ['-4', null],
        ['99999', null],
        [undefined, null],
    ])('a delay of %j is %j seconds', (delayTimeValue, delayS) => {
        expect(readReport(rawWarning({ delayTimeValue, averageSpeed: '35.5' }))).toMatchObject({
            delayS,
            averageSpeedKmh: 35.5,
        })
    })
})

describe('names', () => {
    const MAIN = 'A7: Nordstadt -> Südheim'
    const EXIT = 'Abfahrt von der A7: AS Birkenau (aus Richtung Eichhof)'

    it.each([
        ['A7 | Verkehrsmeldung', PLACE_LINE, 'Birkenau – Erlenbach', false],
        ['A7 | Birkenau - Birkenau', PLACE_LINE, 'Birkenau', false],
        ['Baustelle', `${MAIN}, 0.3 km vor AS Birkenau, aus Richtung Eichhof`, 'Birkenau', false],
        ['Baustelle', `${MAIN}, in Höhe AD Birkenau, aus Richtung Eichhof`, 'Birkenau', false],
        ['Baustelle', 'A7: km 1.5 --> km 0.4', 'km 1.5 – km 0.4', false],
        ['A7 | Verkehrsmeldung', 'A7 S', null, false],
        ['A7 | Los 2 - Bauteil 4', EXIT, 'Birkenau', true],
        ['Brückenprüfung', `Von ${PLACE_LINE} nach ${EXIT}`, 'Birkenau', true],
        [
            'Brückenprüfung',
            `Von Auffahrt auf die A7: AK Eichhof (in Richtung Ulmen) nach ${PLACE_LINE}`,
            'Eichhof',
            true,
        ],
        ['Brückenprüfung', 'Auffahrt auf die B999', 'B999', true],
        ['Brückenprüfung', 'Abfahrt von der A7', null, true],
        ['A7 | AS Birkenau (17a) - AK Erlenbach (18)', '', 'Birkenau – Erlenbach', false],
        ['A7 | A7 Nordstadt Richtung Südheim Ausfahrt Birkenau', '', 'Birkenau', true],
    ])('%s with "%s" is at %s', (title, placeLine, stretch, onRamp) => {
        expect(readReport(rawRoadworks({ title, description: worksText([], placeLine) }))).toMatchObject({
            stretch,
            onRamp,
        })
    })

    it.each([
        ['Oststadt Richtung Westheim', '', { from: 'Oststadt', to: 'Westheim' }],
        ['', PLACE_LINE, { from: 'Nordstadt', to: 'Südheim' }],
        [' AS Birkenau (aus Richtung Eichhof)', EXIT, null],
        [' km 1.5 --> km 0.4', 'A7: km 1.5 --> km 0.4', null],
        ['Richtung Italien', '', null],
    ])('the direction of "%s" with "%s"', (subtitle, placeLine, direction) => {
        expect(readReport(rawRoadworks({ subtitle, description: worksText([], placeLine) })).direction).toEqual(
            direction
        )
    })

    it('never shows a placeholder', () => {
        const description = ['Koordinaten: undefined', 'A7: 0 -> undefined, zwischen AS Birkenau und null', 'Delay 0']
        const report = readReport(rawWarning({ title: 'A7 | undefined', subtitle: ' undefined -> 0', description }))
        expect(report).toMatchObject({ title: 'A7', subtitle: '', direction: null })
        expect(report.description.at(-1)).toBe('Delay 0')
        expect(JSON.stringify([report.description, report.stretch ?? ''])).not.toMatch(
            /undefined|null|Koordinaten|0 ->/
        )
    })
})

describe('positions', () => {
    const start = { lat: 52.1, lon: 10.1 }
    const end = { lat: 52.08, lon: 10.11 }

    it.each([
        [{ lat: 52.1000004, long: 10.1 }],
        [{ lat: '52.1', long: '10.1' }],
        [{ type: 'Point', coordinates: [10.1, 52.1] }],
        [{ lat: '', long: '' }],
        [null],
    ])('reads the coordinate %j, or else takes the start of the line', (coordinate) => {
        expect(readReport(rawRoadworks({ coordinate }))).toMatchObject(start)
    })

    it('drops the points of a line that add under 3 m, and keeps its order', () => {
        const coordinates = [[10.1, 52.1], [10.10002, 52.097], [10.1, 52.094], null, [10.1001, 52.092], [10.1, 52.09]]
        const { extentCoords, extentKind } = readReport(rawRoadworks({ geometry: { coordinates } }))
        expect(extentKind).toBe('line')
        expect(extentCoords.map(({ lat }) => lat)).toEqual([52.1, 52.094, 52.092, 52.09])
    })

    it.each([
        ['52.1,10.1,52.08,10.11', 'ends', [start, end]],
        ['10.1,52.08,10.11,52.1', 'ends', [start, end]],
        ['10.05,52.05,10.15,52.15', 'point', [start]],
        ['52.1,10.1,52.1,10.1', 'point', [start]],
        [undefined, 'point', [start]],
    ])('without a line, the extent %s gives %s', (extent, extentKind, extentCoords) => {
        expect(readReport(rawWarning({ geometry: undefined, extent }))).toMatchObject({ extentKind, extentCoords })
    })

    it('keeps an item that has nothing but a position', () => {
        const items = readItems('closures', [
            { coordinate: { lat: 52, long: 10 } },
            { coordinate: { lat: 51, long: 10 } },
        ])
        expect(items).toMatchObject([{ subtype: 'full', title: 'A 7' }, { lat: 51 }])
        expect(items[0].id).not.toBe(items[1].id)
    })
})
