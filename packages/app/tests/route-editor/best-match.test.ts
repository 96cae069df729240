import type { Place } from '@motorway-traffic/shared'

import { bestMatch, fullName } from '../../src/lib/best-match'

const place = (kind: Place['kind'], label: string, detail: string): Place => ({
    kind,
    label,
    detail,
    placeId: detail,
    lat: 50,
    lon: 8,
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
    ['Atlantis', [], 'noMatch'],
])('%s, typed without picking', (query, places, expected) => {
    const match = bestMatch(query, places)
    expect(typeof match === 'string' ? match : fullName(match)).toBe(expected)
})
