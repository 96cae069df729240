import { describe, expect, test } from 'vitest'

import { backendForFile, realData } from '../support/index.ts'

const searchIn = async (file: string) => {
    const backend = await backendForFile({ map: realData('map', file), feed: realData('operator/recorded-july') })
    const suggest = async (query: string) => (await backend.get(`/places?q=${encodeURIComponent(query)}`)).body.items
    return { backend, suggest }
}
const germany = await searchIn('germany.osm.pbf')
const heidelberg = await searchIn('heidelberg.osm.pbf')

describe('Germany', () => {
    const { suggest } = germany

    test.each([
        ['town', 'Köln', ['Köln', 'koeln', 'Koln', 'Cologne', 'Köln NRW', 'Koeln Zentrum', 'Kreuz Köln-Ost']],
        ['town', 'Frankfurt am Main', ['Frankf', 'Frankfurt', 'Frankfurt a.M.', 'Frankfurt/Main']],
        ['town', 'Frankfurt (Oder)', ['frankfurt oder', 'Frankfurt an der Oder', 'Frankfurt/O.']],
        ['town', 'Halle (Saale)', ['Halle Saale', 'Halle']],
        ['town', 'Halle (Westf.)', ['Halle Westfalen']],
        ['town', 'München', ['Muenchn', 'Munich', 'Münhcen']],
        ['town', 'Nürnberg', ['Nuremberg', 'Nürnburg']],
        ['town', 'Münster', ['Muenster', 'münster', 'Münster'.normalize('NFD'), 'Münster Westfalen']],
        ['town', 'Münster (Hessen)', ['Münster Hessen']],
        ['town', 'Essen', ['Essen Ruhr', 'Essen (Ruhr)']],
        ['town', 'Bonn', ['Bonn am Rhein']],
        ['town', 'Hamm (Sieg)', ['Hamm Sieg', 'Bahnhofstraße Hamm Sieg', 'Hamm Bahnhof Sieg']],
        ['town', 'Weimar (Lahn)', ['Weimar Hessen Bahnhof', 'Flugplatz Weimar Hessen']],
        ['town', 'Neustadt in Sachsen', ['Neustadt Sachsen Schulstraße']],
        ['station', 'Fürth (Odenw)', ['Fürth Bahnhof Odenwald', 'Bahnhof Fürth Odenwald']],
        ['station', 'Oldenburg (Holst)', ['Oldenburg Holstein Bahnhof', 'Oldenburg Hbf Holstein']],
        ['town', 'Usingen', ['Bahnhof Usingen', 'Usingen Hbf Hessen']],
        ['town', 'Kehl', ['Flughafen Kehl']],
        ['town', 'Rottenburg am Neckar', ['Flugplatz Rottenburg']],
        ['town', 'Gießen', ['Giessen']],
        ['town', 'Soest', ['Soest']],
        ['town', 'Moers', ['Moers']],
        ['town', 'Neuenkirchen', ['Neuenkirchen']],
        ['town', 'Sankt Augustin', ['St. Augustin']],
        ['town', 'Linz am Rhein', ['Linz am Rhein', 'Linz Rhein']],
        ['town', 'Potsdam', ['Potsdam Brandenburg']],
        ['town', 'Neu-Ulm', ['Neu-Ulm', 'Neu Ulm', 'Neuulm']],
        ['town', 'Düsseldorf', ["D'dorf"]],
        ['town', 'Mönchengladbach', ["M'gladbach"]],
        ['town', 'Essen (Oldenburg)', ['Essen Oldb']],
        ['district', 'Altona', ['HH Altona']],
        ['district', 'Ehrenfeld', ['Köln-Ehrenfeld']],
        ['postcode', '50667 Köln', ['50667', '50667 Köln']],
        ['station', 'Hamburg Hbf', ['Hamburg Hbf', 'Hauptbahnhof Hamburg']],
        ['station', 'Frankfurt (Main) Hbf', ['Frankfurt Hauptbahnhof']],
        ['airport', 'Flughafen München', ['Flughafen München', 'Munich Airport', 'MUC']],
        ['airport', 'Flughafen Frankfurt am Main', ['Frankfurt Flughafen', 'FRA']],
        ['airport', 'Düsseldorf Airport', ['Flughafen Düsseldorf']],
        ['coordinates', '50.94, 6.96', ['50.94, 6.96']],
    ])('the %s %s comes first', async (kind, label, queries) => {
        for (const query of queries) expect((await suggest(query))[0], query).toMatchObject({ kind, label })
    })

    test.each([
        ['Friedberg Bayern', 'Friedberg', ['86316']],
        ['Hauptstraße Friedberg Bayern', 'Friedberg', ['86316']],
        ['Fürth Odenwald', 'Fürth', ['64658']],
        ['Fürth Odenwald Schulstraße', 'Fürth', ['64658']],
        ['Lichtenfels Hessen', 'Lichtenfels', ['35104']],
    ])('%s leaves no namesake elsewhere', async (query, name, postcodes) => {
        const towns = (await suggest(query)).filter(
            ({ label, detail }) => label.startsWith(name) && /^\d{5}/.test(detail)
        )
        expect(towns.map(({ detail }) => detail.slice(0, 5))).toEqual(postcodes)
    })

    test.each([
        ['Freiburg Schweiz', 'CH'],
        ['Schweiz Schönwald', undefined],
        ['Pottenstein Fränkische Schweiz', undefined],
    ])('%s is abroad in: %s', async (query, country) => {
        const { body } = await germany.backend.get(`/places?q=${encodeURIComponent(query)}`)
        expect(body.abroad?.country).toBe(country)
    })

    test.each([
        ['Domstr. 12 Köln', 'Domstraße', 'Köln'],
        ['Domstraße 12, 50668', 'Domstraße', 'Köln'],
        ['Köln, Aachener Straße', 'Aachener Straße', 'Köln'],
        ['Hauptstraße 5, Baden-Baden', 'Hauptstraße', 'Baden-Baden'],
        ['Hauptstraße Brandenburg', 'Hauptstraße', 'Brandenburg an der Havel'],
        ['Bahnhofstraße Hamm Westfalen', 'Bahnhofstraße', 'Hamm'],
        ['Domstraße Köln Bayern', 'Domstraße', 'Köln'],
        ['Hauptstr. 5 Hamm', 'Hauptstraße', 'Hamm'],
        ['Straße des 17. Juni 135 Berlin', 'Straße des 17. Juni', 'Berlin'],
    ])('%s gives its street', async (query, label, town) => {
        const [street] = await suggest(query)
        expect([street.kind, street.label, street.detail.split(' · ')[0]]).toEqual(['street', label, town])
    })

    test('Munster offers both towns', async () => {
        expect(
            (await suggest('Munster'))
                .slice(0, 2)
                .map(({ label }) => label)
                .sort()
        ).toEqual(['Munster', 'Münster'])
    })

    test.each(['Neustadt', 'Neuenkirchen', 'Hausen', 'Hauptstraße Berg'])(
        'each %s reads differently',
        async (query) => {
            const lines = (await suggest(query)).map(({ label, detail }) => `${label} ${detail}`)
            expect(new Set(lines).size).toBe(8)
        }
    )

    test.each([
        'Düsseldorf',
        'Duesseldorf',
        'Frankfurt am Main',
        'Mülheim an der Ruhr',
        'Bergisch Gladbach',
        'Hamburg Hbf',
    ])('%s stays once it is suggested', async (name) => {
        const [{ placeId }] = await suggest(name)
        let seen = ''
        for (let length = 2; length <= name.length; length++) {
            seen += (await suggest(name.slice(0, length))).some((place) => place.placeId === placeId) ? '+' : '-'
        }
        expect(seen).toMatch(/^-{0,3}\++$/)
    })
})

describe('an unchanged extract with no node for its city', () => {
    test.each([
        ['Heidelberg', { kind: 'town', label: 'Heidelberg' }],
        ['Heidelberg Hbf', { kind: 'station', label: 'Heidelberg Hauptbahnhof' }],
        ['AK Heidelberg', { motorwayKind: 'interchange', label: 'Kreuz Heidelberg' }],
        ['Abfahrt Schwetzingen', { motorwayKind: 'exit', label: 'Ausfahrt Heidelberg / Schwetzingen' }],
        ['69117', { kind: 'postcode', label: '69117 Heidelberg' }],
        ['Philosophenweg 12', { kind: 'address', detail: '69120 Heidelberg' }],
        ['Philosophenweg 999 Heidelberg', { kind: 'street', label: 'Philosophenweg' }],
        ['Blumenthalstr. Heidelberg', { kind: 'street', label: 'Blumenthalstraße' }],
    ])('%s is found', async (query, place) => {
        expect((await heidelberg.suggest(query))[0]).toMatchObject(place)
    })

    test('its date is the date of the map', async () => {
        expect((await heidelberg.backend.get('/health')).body.mapDate).toBe('2024-09-08T20:21:00.000Z')
    })
})
