import type { Place } from '@motorway-traffic/shared'

import { bestMatch, fullName } from '../../src/components/route-editor/best-match'

const place = (kind: Place['kind'], label: string, detail: string, importance = 6): Place => ({
    kind,
    label,
    detail,
    placeId: detail,
    lat: 50,
    lon: 8,
    importance,
})

const MAIN_STREETS = [place('street', 'Hauptstraße', 'Berlin · Schöneberg'), place('street', 'Hauptstraße', 'Kiel')]

test.each([
    ['Münster', [place('town', 'Münster', '48143'), place('town', 'Münster', '86692')], 'Münster'],
    ['Frankf', [place('town', 'Frankfurt am Main', '60311')], 'Frankfurt am Main'],
    ['Deutz', [place('district', 'Deutz', 'Köln')], 'Deutz, Köln'],
    ['Domstr. 12', [place('street', 'Domstraße', 'Köln')], 'Domstraße, Köln'],
    ['hauptstrasse berlin', MAIN_STREETS, 'Hauptstraße, Berlin'],
    ['Hauptstr. 12a', MAIN_STREETS, 'ambiguous'],
    ['Altstadt', [place('district', 'Altstadt', 'München'), place('district', 'Altstadt', 'Mainz')], 'ambiguous'],
    ['Paris', [place('street', 'Pariser Platz', 'Berlin')], 'ambiguous'],
    ['Munich', [place('town', 'München', '80331')], 'München'],
    ['duelmen', [place('town', 'Dülmen', '48249', 5.2)], 'Dülmen'],
    ['Wien', [place('town', 'Wienhausen', '29342', 4.2), place('town', 'Wien', 'Inzell', 2.4)], 'ambiguous'],
    ['Zürich', [place('town', 'Aurich', '26603', 5.2)], 'ambiguous'],
    ['Salzburg', [place('town', 'Salzburg', '56479', 3)], 'ambiguous'],
    ['56479 Salzburg', [place('town', 'Salzburg', '56479', 3)], 'Salzburg'],
    ['Innsbruck', [place('station', 'Innsbrucker Platz', 'Berlin')], 'ambiguous'],
    ['Cologne central station', [place('station', 'Köln Hbf', 'Köln')], 'Köln Hbf'],
    ['FRA', [place('airport', 'Flughafen Frankfurt', 'FRA · Frankfurt')], 'Flughafen Frankfurt'],
    ['Atlantis', [], 'noMatch'],
])('%s, typed without picking', (query, places, expected) => {
    const match = bestMatch(query, places)
    expect(typeof match === 'string' ? match : fullName(match)).toBe(expected)
})
