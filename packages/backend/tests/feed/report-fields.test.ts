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
        ['hazard', warningText('Zusammengesetzte Verkehrsinformation', 'linker Fahrstreifen gesperrt')],
        ['hazard', warningText('Zusammengesetzte Verkehrsinformation', 'brennender Bus, Löscharbeiten, gesperrt')],
        ['hazard', warningText('Zusammengesetzte Verkehrsinformation', 'Bergungsarbeiten im Baustellenbereich')],
        ['hazard', warningText('Zusammengesetzte Verkehrsinformation', 'Baustelle, defekter Bus')],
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
    const ENTRY = 'Auffahrt auf die A7: AK Eichhof (in Richtung Ulmen)'
    const EXIT = 'Abfahrt von der A7: AS Birkenau (aus Richtung Eichhof)'

    it.each([
        ['A7 | Verkehrsmeldung', PLACE_LINE, 'Birkenau – Erlenbach', null],
        ['A7 | Birkenau - Birkenau', '', 'Birkenau', null],
        ['Baustelle', `${MAIN}, 0.3 km vor AS Birkenau, aus Richtung Eichhof`, 'Birkenau', null],
        ['Baustelle', `${MAIN}, in Höhe AD Birkenau, aus Richtung Eichhof`, 'Birkenau', null],
        ['A7 | Ulmen - Ost - Ulmen - Ost', `${MAIN}, 0.3 km vor AS Ulmen - Ost`, 'Ulmen-Ost', null],
        ['A7 | Fuchsloch - Birkenau', `${MAIN}, zwischen 1.1 km hinter Fuchsloch und AS Birkenau`, 'Birkenau', null],
        ['A7 | Fuchsloch - Dachsbau', `${MAIN}, zwischen Fuchsloch und Dachsbau`, 'Fuchsloch – Dachsbau', null],
        ['Baustelle', 'A7: km 1.5 --> km 0.4', 'km 1.5 – km 0.4', null],
        ['A7 | Verkehrsmeldung', 'A7 S', null, null],
        ['A7 | Los 2 - Bauteil 4', EXIT, 'Birkenau', 'exit'],
        ['Brückenprüfung', `Von ${PLACE_LINE} nach ${EXIT}`, 'Birkenau', 'exit'],
        ['Brückenprüfung', `Von ${ENTRY} nach ${PLACE_LINE}`, 'Eichhof', 'entry'],
        ['Brückenprüfung', `Von A2: km 12.5 nach ${PLACE_LINE}`, 'Birkenau – Erlenbach', 'link'],
        ['Brückenprüfung', 'Auffahrt auf die B999', 'B999', 'exit'],
        ['Brückenprüfung', 'Abfahrt von der B999', 'B999', 'entry'],
        ['Brückenprüfung', 'Abfahrt von der A7', null, 'exit'],
    ])('%s with "%s" is at %s', (title, placeLine, stretch, rampKind) => {
        const short = { geometry: undefined, extent: '52.1,10.1,52.097,10.1' }
        expect(readReport(rawRoadworks({ ...short, title, description: worksText([], placeLine) }))).toMatchObject({
            stretch,
            rampKind,
            onRamp: rampKind !== null,
        })
    })

    it('keeps both ends of a long stretch, and names the junction in a sentence', () => {
        const description = worksText([], `${MAIN}, zwischen 1.1 km hinter Fuchsloch und AS Birkenau`)
        const long = { geometry: undefined, extent: '52.1,10.1,52,10.1', description }
        expect(readReport(rawRoadworks(long))).toMatchObject({ stretch: 'Fuchsloch – Birkenau', place: 'Birkenau' })
    })

    it.each([`Von ${PLACE_LINE} nach ${EXIT}`, `Von ${ENTRY} nach ${PLACE_LINE}`])(
        'a warning of kilometres is on the main line, but a closure stays a ramp: %s',
        (placeLine) => {
            const description = worksText([], placeLine)
            expect(readReport(rawWarning({ description }))).toMatchObject({
                onRamp: false,
                stretch: 'Birkenau – Erlenbach',
            })
            const closure = rawClosure({ description, display_type: 'CLOSURE_ENTRY_EXIT' })
            expect(readReport(closure)).toMatchObject({ onRamp: true, isBlocked: false })
        }
    )

    it.each([
        [' Oststadt -> Westheim', '', { from: 'Oststadt', to: 'Westheim' }],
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
