import type { Place } from '@motorway-traffic/shared'

import { fullName, matchTypedName } from '../../src/components/route-editor/best-match'

let placeCount = 0

/** Each lies far from the others. */
const place = (kind: Place['kind'], label: string, detail: string, importance = 6): Place => ({
    kind,
    label,
    detail,
    placeId: detail,
    lat: 48 + placeCount++ / 10,
    lon: 8,
    importance,
})

const MAIN_STREETS = [place('street', 'Hauptstraße', 'Berlin · Schöneberg'), place('street', 'Hauptstraße', 'Kiel')]

const TWINS = [
    { ...place('town', 'Erlberg', '86316 · Augsburg 6 km', 5.1), qualifier: 'bei Augsburg' },
    place('town', 'Erlberg (Hessen)', '61169 · Hanau 25 km', 5),
]
const SPAS = [place('town', 'Quellheim', '66424', 5.2), place('town', 'Bad Quellheim v. d. Höhe', '61348', 5.3)]
const CHURCH_STREETS = ['Baden-Baden · Oos', 'Rheinfelden (Baden)'].map((town) => place('street', 'Kirchweg', town))
const QUELLS = [place('district', 'Quell', 'Erlberg', 3.3), place('town', 'Quell-Au', '76530', 5.3)]
const MAIN_STATIONS = [place('station', 'Erlberg Hbf', 'Erlberg'), { ...place('station', 'Kiel Hbf', 'Kiel'), lat: 54 }]
const MILL_LANES = ['Neustadt in Holstein', 'Neustadt (Dosse)'].map((town) => place('street', 'Mühlweg', town))

test.each([
    ['Erlberg', TWINS, 'ambiguous'],
    ['Erlberg Bayern', TWINS, 'ambiguous'],
    ['Erlberg Augsburg', TWINS, 'Erlberg (bei Augsburg)'],
    ['Erlberg Hess.', TWINS.toReversed(), 'Erlberg (Hessen)'],
    ['Munster', [place('town', 'Münster', '48143'), place('town', 'Munster', '29633', 4.8)], 'ambiguous'],
    ['Quellheim', SPAS, 'ambiguous'],
    ['Bad Quellheim', SPAS.toReversed(), 'Bad Quellheim v. d. Höhe'],
    ['Kirchweg 5, Baden-Baden', CHURCH_STREETS, 'Kirchweg, Baden-Baden'],
    ['Hauptstraße 5, Hessen', MAIN_STREETS, 'ambiguous'],
    ['Hauptstraße 10827', MAIN_STREETS, 'Hauptstraße, Berlin'],
    ['Mühlweg Neustadt', MILL_LANES, 'ambiguous'],
    ['Mühlweg Neustadt Holstein', MILL_LANES, 'Mühlweg, Neustadt in Holstein'],
    ['Gasthof Amerika', [place('town', 'Amerika', 'Penig', 3)], 'ambiguous'],
    [
        'Kreuz Erlberg',
        [{ ...place('street', 'Autobahnkreuz Erlberg', 'Ulm'), motorwayKind: 'interchange' }],
        'Autobahnkreuz Erlberg',
    ],
    ['Münster', [place('town', 'Münster', '48143'), place('town', 'Münster', '86692', 3.7)], 'Münster'],
    ['Frankf', [place('town', 'Frankfurt am Main', '60311')], 'Frankfurt am Main'],
    ['Deutz', [place('district', 'Deutz', 'Köln')], 'Deutz, Köln'],
    ['Quell', QUELLS, 'ambiguous'],
    ['Quell Erlberg', QUELLS, 'Quell, Erlberg'],
    ['Sauerland', [place('district', 'Sauerland', 'Erlberg')], 'ambiguous'],
    ['Sauerland Erlberg', [place('district', 'Sauerland', 'Erlberg')], 'Sauerland, Erlberg'],
    ['Schleswig-Holstein', [place('town', 'Schleswig', '24837', 5)], 'ambiguous'],
    ['Hessen', [place('town', 'Erlberg (Hessen)', '61169', 5)], 'ambiguous'],
    ['Efze', [place('town', 'Erlberg (Efze)', '34576', 5)], 'ambiguous'],
    ['Domstr. 12', [place('street', 'Domstraße', 'Köln')], 'Domstraße, Köln'],
    ['hauptstrasse berlin', MAIN_STREETS, 'Hauptstraße, Berlin'],
    ['Hauptstr. 12a', MAIN_STREETS, 'ambiguous'],
    ['Altstadt', [place('district', 'Altstadt', 'München'), place('district', 'Altstadt', 'Mainz')], 'ambiguous'],
    ['Paris', [place('street', 'Pariser Platz', 'Berlin')], 'ambiguous'],
    ['Erlberg Förde', [place('street', 'Fördestraße', 'Erlberg')], 'ambiguous'],
    ['Munich', [place('town', 'München', '80331')], 'München'],
    ['duelmen', [place('town', 'Dülmen', '48249', 5.2)], 'Dülmen'],
    ['Wien', [place('town', 'Wienhausen', '29342', 4.2), place('town', 'Wien', 'Inzell', 2.4)], 'ambiguous'],
    ['Zürich', [place('town', 'Aurich', '26603', 5.2)], 'ambiguous'],
    ['Salzburg', [place('town', 'Salzburg', '56479', 3)], 'ambiguous'],
    ['56479 Salzburg', [place('town', 'Salzburg', '56479', 3)], 'Salzburg'],
    ['Innsbruck', [place('station', 'Innsbrucker Platz', 'Berlin')], 'ambiguous'],
    ['Cologne central station', [place('station', 'Köln Hbf', 'Köln')], 'Köln Hbf'],
    ['FRA', [place('airport', 'Flughafen Frankfurt', 'FRA · Frankfurt')], 'Flughafen Frankfurt'],
    ['Hauptbahnhof', MAIN_STATIONS, 'ambiguous'],
    ['Hbf Bayern', MAIN_STATIONS, 'ambiguous'],
    ['Erlberg Hbf', MAIN_STATIONS, 'Erlberg Hbf'],
    ['Erlau', [place('town', 'Erlau (Ries)', '86655', 4.3), place('district', 'Erlau', 'Kiel', 3.8)], 'ambiguous'],
    ['Atlantis', [], 'noMatch'],
])('%s, typed without picking', (query, places, expected) => {
    const match = matchTypedName(query, { items: places })
    expect(typeof match === 'string' ? match : fullName(match)).toBe(expected)
})

test('a place abroad is not taken for its small namesake', () => {
    const items = [place('town', 'Linz am Rhein', '53545', 4.4)]
    expect(matchTypedName('Linz', { items, abroad: { label: 'Linz', country: 'AT' } })).toBe('abroad')
})
