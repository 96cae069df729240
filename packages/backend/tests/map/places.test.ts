import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { MAX_PLACE_QUERY_LENGTH, placesAnswerSchema } from '@motorway-traffic/shared'
import fc from 'fast-check'
import { afterAll, describe, expect, test } from 'vitest'

import { findImportedMap, mapDirIn } from '../../src/sources/map/import/map-folder.ts'
import { openPlaceIndex } from '../../src/sources/map/places/place-index.ts'
import { emptyDir } from '../support/data-dirs.ts'
import { backendForFile } from '../support/index.ts'

import { saveTaggedRegion } from './tagged-region.ts'

const dataDir = await emptyDir()
afterAll(() => rm(dataDir, { recursive: true }))
const map = await saveTaggedRegion(join(dataDir, 'region.osm.pbf'))
await writeFile(join(dataDir, 'roads.json'), '{"roads":["A1"]}')
const backend = await backendForFile({ map, dataDir, feed: dataDir })

const ask = (query: string) => backend.get(`/places?${new URLSearchParams({ q: query })}`)
const suggest = async (query: string) => placesAnswerSchema.parse((await ask(query)).body).items
const first = async (query: string) => (await suggest(query))[0]
const near = (lat: number, lon: number) => ({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) })

const CITY = 'Mühlbrück am Fluß'

describe('towns', () => {
    test.each([
        ...['Mü', 'mühlbrück', 'MUEHLBRUECK', 'Muhlbruck am Fluss', 'Mühlbrück'.normalize('NFD')],
        ...['Mühlbrück a.F.', 'Mühlbrück/Fluß', 'Mühl Brück', 'Mühlbrück, Hessen, Deutschland'],
        ...['Millbridge', 'Altfurt', 'Mühlbürck', 'Mülbrück', 'Mühllbrück', 'Nühlbrück', 'Hotel Krone Mühlbrück'],
    ])('%s finds the city', async (query) => {
        expect(await first(query)).toMatchObject({ label: CITY, kind: 'town', ...near(50, 8) })
    })

    test.each([
        ['St. Orlen', 'Sankt Orlen'],
        ['Quellheim', 'Bad Quellheim vor der Höhe'],
        ['Bad Quellheim v.d.H.', 'Bad Quellheim vor der Höhe'],
        ['Lohnau', 'Lohnau'],
        ['Loehnau', 'Löhnau'],
        ['Fernau', 'Fernau'],
        ['Neu Ilmfurt', 'Neu-Ilmfurt'],
        ['Ilmfurt', 'Ilmfurt'],
        ['Ilmfurt Zentrum', 'Ilmfurt'],
        ['Ilmfurt an der Saale', 'Ilmfurt'],
        ['Ilmfurt, DE', 'Ilmfurt'],
        ['Kreuz Ilmfurt-Ost', 'Ilmfurt'],
        ['Mühlbrück-Norderfeld', 'Norderfeld'],
        ['Zwei Zeilen', 'Zwei Zeilen "Eck"'],
    ])('%s finds %s', async (query, label) => {
        expect((await first(query)).label).toBe(label)
    })

    test.each(['Xanthippener Kreuz', 'Gasthof Adler'])('%s is not the place that one word names', async (query) => {
        expect(await suggest(query)).toEqual([])
    })

    test('importance tells a city from a village, and that from a hamlet', async () => {
        const [city, village, hamlet] = await Promise.all(['Mühlbrück', 'Kreuz', 'Adler'].map(first))
        expect(city.importance).toBeGreaterThan(village.importance + 2)
        expect(village.importance).toBeGreaterThan(hamlet.importance)
    })

    test('a town and its municipality are one suggestion', async () => {
        expect(await suggest('Bad Quell')).toHaveLength(1)
    })

    test('namesakes come largest first, each with the way to a city', async () => {
        expect((await suggest('Neuwinkel')).slice(0, 2).map(({ detail }) => detail)).toEqual([
            'Mühlbrück 33 km',
            'Mühlbrück 56 km',
        ])
    })
})

describe('streets and addresses', () => {
    test.each([
        'Erlenbacher Straße 12, 61001 Mühlbrück',
        '61001 Mühlbrück, Erlenbacher Str. 12',
        'erlenbacherstr12 muehlbrueck',
        '12 Erlenbacher Strasse Millbridge',
        'Erlenbacher Strase 12 Mühlbrück',
        'Poststraße 12',
    ])('%s finds the building', async (query) => {
        const building = { label: 'Erlenbacher Straße 12', detail: `61001 ${CITY}`, kind: 'address' }
        expect(await first(query)).toMatchObject({ ...building, ...near(50.0025, 7.999) })
    })

    test.each([
        ['Erlenbacher Straße 12a', 50.0025, 8.001],
        ['Erlenbacher Straße 12 a Mühlbrück', 50.0025, 8.001],
        ['Erlenbacher Straße 22', 50.0025, 8.003],
        ['Erlenbacher Straße 90', 50.0025, 8.006],
        ['Straße des 3. Mai 7', 50.0032, 8.002],
        ['Kirch Straße 5 Mühlbrück', 50.0612, 8],
    ])('%s is a known house', async (query, lat, lon) => {
        expect(await first(query)).toMatchObject({ kind: 'address', ...near(lat, lon) })
    })

    test('a house keeps a postcode that differs from its street', async () => {
        expect((await first('Erlenbacher Straße 90')).detail).toBe(`61002 ${CITY}`)
    })

    test('an unknown number gives the street, once for all its pieces', async () => {
        expect(await suggest('Erlenbacher Straße 13')).toMatchObject([{ label: 'Erlenbacher Straße', kind: 'street' }])
    })

    test('a road with no address gets its town from its neighbours, or else by nearness', async () => {
        expect((await first('Grenzweg')).detail).toBe(CITY)
        expect(await first('Kirchstr. St. Orlen')).toMatchObject({ detail: 'Sankt Orlen', ...near(50.001, 8.14) })
    })

    test('streets of one name can be told apart, within a town and between namesake towns', async () => {
        expect((await suggest('Kirchstraße')).map(({ detail }) => detail).sort()).toEqual([
            `61009 ${CITY} · Norderfeld`,
            `${CITY} · Altstadt`,
            'Neuwinkel · Mühlbrück 33 km',
            'Neuwinkel · Mühlbrück 56 km',
            'Sankt Orlen',
        ])
    })

    test('a postcode picks the street near it, and a wrong one does not lose the street', async () => {
        expect(await first('Kirchstraße 61001')).toMatchObject(near(50.004, 8))
        expect(await first('Kirchstraße 61009')).toMatchObject(near(50.061, 8))
        expect(await first('Grenzweg 99999 Mühlbrück')).toMatchObject({ label: 'Grenzweg' })
    })

    test.each(['Trampelpfad', 'Abgeschnittene Straße', 'Kirchstraße Xanthippia'])('%s finds nothing', async (query) => {
        expect(await suggest(query)).toEqual([])
    })
})

describe('namesakes', () => {
    test('a town that could be mistaken has a qualifier, or the name that its addresses use', async () => {
        expect(await first('Graz an der Blies')).toMatchObject({ label: 'Graz an der Blies' })
        expect(await first('Ilmfurt')).not.toHaveProperty('qualifier')
        expect((await suggest('Kirchweiler')).slice(0, 2).map(({ qualifier }) => qualifier)).toEqual([
            'bei Mühlbrück',
            '61700',
        ])
    })

    test.each([
        ['Graz', 'Graz'],
        ['Graz Hbf', 'Graz'],
        ['Uferweg 3, Graz', 'Graz'],
        ['Vienna', 'Vienna'],
        ['Bruessel', 'Brüssel'],
        ['Insbruck', 'Innsbruck'],
        ['den haag', 'Den Haag'],
        ['Kirchstraße 4, 8001 Zuerich', 'Zürich'],
        ['61009 Paris', 'Paris'],
        ['Wroclaw', 'Wrocław'],
        ['Ilmfurt, Österreich', 'Österreich'],
        ['Graz an der Blies', undefined],
        ['Graz Bli', undefined],
        ['66001 Graz', undefined],
        ['Uferweg 3, 66001 Graz', undefined],
        ['Hotel Amsterdam Mühlbrück', undefined],
        ['Bern', undefined],
        ['Thun', 'Thun'],
        ['Thün', undefined],
    ])('%s is the place abroad: %s', async (query, label) => {
        const { abroad, items } = (await ask(query)).body
        expect(abroad?.label).toBe(label)
        expect(items.filter(({ lat, lon }) => lat < 48 || lon > 10)).toEqual([])
    })

    test.each([
        ['Lindenallee 5, Brandenburg', 'Lindenallee', 48.501],
        ['Lindenallee 5, Mühlbrück, Brandenburg', 'Lindenallee', 50.006],
        ['Lindenallee 5, Baden-Baden', 'Baden-Baden', 48.5],
        ['Ilmfurt Brandenburg', 'Ilmfurt', 50.9],
        ['Grenzweg, Baden-Württemberg', 'Grenzweg', 50],
    ])('a town is never taken for a region: %s', async (query, label, lat) => {
        expect(await first(query)).toMatchObject({ label, lat: expect.closeTo(lat, 3) })
    })
})

describe('places of a motorway', () => {
    test.each([
        ['interchange', 'Orlener Kreuz', ['Orlener Kreuz', 'Kreuz Orlen']],
        ['interchange', 'Autobahndreieck Haindorf', ['Dreieck Haindorf', 'AD Haindorf', 'Haindorfer Dreieck']],
        ['exit', 'Ausfahrt Erlengrund', ['Erlengrund', 'AS Erlengrund', 'A7 Abfahrt Erlengrund', 'Erlengrund exit']],
        ['exit', 'Ausfahrt Sankt Orlen / Haindorf', ['Anschlussstelle Haindorf', 'Ausfahrt St. Orlen']],
        ['rest-area', 'Raststätte Fuchsbau Ost', ['Fuchsbau', 'Rasthof Fuchsbau Ost', 'raststaette fuchsbau']],
        ['rest-area', 'Parkplatz Dachsloch', ['Rastplatz Dachsloch']],
    ])('the %s %s is found once, under a kind that released apps know', async (motorwayKind, label, queries) => {
        for (const query of queries) {
            const items = await suggest(query)
            expect(items[0], query).toMatchObject({ kind: 'street', motorwayKind, label })
            expect(items.filter((item) => item.label === label)).toHaveLength(1)
        }
    })

    test('a town comes before its exit, and the slip road of a rest area is no exit', async () => {
        expect((await first('Sankt Orlen')).kind).toBe('town')
        expect(await suggest('Fuchsbau Ost')).toHaveLength(1)
    })
})

describe('by position', async () => {
    const places = openPlaceIndex((await findImportedMap(mapDirIn(dataDir))).placesFile)
    afterAll(places.close)

    test('the nearest junction lies between its carriageways, and is never a rest area', () => {
        expect(places.junctionNear({ lat: 50.042, lon: 8.05 }, 1500)).toMatchObject({
            label: 'Erlengrund',
            lat: 50.043,
        })
        expect(places.junctionNear({ lat: 50.1, lon: 8.05 }, 1500)).toBeNull()
    })

    test('a city claims its outskirts, and far from any town there is none', () => {
        expect(places.townNear({ lat: 50, lon: 8.1 }).label).toBe(CITY)
        expect(places.townNear({ lat: 50, lon: 8.135 }).label).toBe('Sankt Orlen')
        expect(places.townNear({ lat: 54, lon: 8 })).toBeNull()
    })

    test('the towns in a box come by importance, and villages fill up', () => {
        const labelsIn = (limit) =>
            places.townsIn({ west: 7.9, south: 50.4, east: 8.6, north: 50.8 }, limit).map(({ label }) => label)
        expect(labelsIn(1)).toEqual(['Bad Quellheim vor der Höhe'])
        expect(labelsIn(9)).toEqual(['Bad Quellheim vor der Höhe', 'Löhnau', 'Kreuz'])
    })
})

describe('other kinds', () => {
    test.each([
        ['61009', 'postcode', 50.0612, 8],
        ['3700', 'postcode', 51.0002, 9],
        ['61500 St. Orlen', 'postcode', 50, 8.14],
        ['37001 Fernau', 'postcode', 51.0002, 9],
        ['Mühlbrück Hbf', 'station', 49.995, 8],
        ['Bahnhof Sankt Orlen', 'station', 50.002, 8.141],
        ['Flughafen Mühlbrück', 'airport', 49.91, 8.11],
        ['MBK', 'airport', 49.91, 8.11],
        ['Flughafen Neuwinkel', 'airport', 50.32, 8.03],
        ...[
            '50.94, 6.96',
            '50.94,6.96',
            '50,94 6,96',
            '50,94, 6,96',
            '(50.94; 6.96)',
            'N 50.94° E 6.96°',
            `50°56'24"N 6°57'36"O`,
        ].map((query) => [query, 'coordinates', 50.94, 6.96]),
    ])('%s is a %s', async (query, kind, lat, lon) => {
        expect(await first(query)).toMatchObject({ kind, ...near(lat, lon) })
    })
})

describe('odd queries', () => {
    test.each(['', 'M', ' ü ', 'u\u0308', '...', '"*"', '😀😀', '\0\0', '95.5, 6.96'])(
        '%j finds nothing',
        async (query) => {
            expect(await suggest(query)).toEqual([])
        }
    )

    test.each(['"Mühlbrück', 'Mühlbrück*', '^Mühlbrück:', 'Mühlbrück 😀', 'Mühlbrück OR NEAR(', '_Mühlbrück'])(
        '%s is only text',
        async (query) => {
            expect((await first(query)).label).toBe(CITY)
        }
    )

    test('a missing or overlong query is refused', async () => {
        for (const answer of [await backend.get('/places'), await ask('a'.repeat(MAX_PLACE_QUERY_LENGTH + 1))]) {
            expect(answer).toMatchObject({ status: 400, body: { error: { code: 'invalid-request' } } })
        }
    })

    test('any text gets an answer whose suggestions differ', async () => {
        const piece = fc.constantFrom(
            'Kirch',
            'str.',
            ' ',
            ' ',
            'Mühlbrück',
            '12',
            '61001',
            'am',
            '"',
            'a',
            'constructor'
        )
        const pieces = fc.array(fc.oneof(piece, piece, fc.string({ unit: 'binary', maxLength: 2 })), { maxLength: 16 })
        const property = fc.asyncProperty(pieces, async (parts) => {
            const items = await suggest(parts.join(''))
            expect(new Set(items.map(({ placeId }) => placeId)).size).toBe(items.length)
        })
        await fc.assert(property, { seed: 1, numRuns: 300 })
    })
})
