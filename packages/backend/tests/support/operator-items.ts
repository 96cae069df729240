/** Invented items in the operator's format. Each takes fields that replace its own. */
type Fields = Record<string, unknown>

export const PLACE_LINE = 'A7: Nordstadt -> Südheim, zwischen 0.4 km hinter AS Birkenau und 1.2 km vor AK Erlenbach'

const event = {
    title: 'A7 | Birkenau - Erlenbach',
    subtitle: ' Nordstadt -> Südheim',
    isBlocked: 'false',
    future: false,
    coordinate: { lat: 52.1, long: 10.1 },
    extent: '52.1,10.1,52.08,10.11',
    geometry: {
        type: 'LineString',
        coordinates: [
            [10.1, 52.1],
            [10.1, 52.09],
            [10.11, 52.08],
        ],
    },
}

export const worksText = (timeLines: string[], placeLine = PLACE_LINE, limits = 'Länge: 2.4 km') => [
    ...timeLines,
    '',
    placeLine,
    '',
    limits,
    '',
    'Deckenerneuerung ab 01.02.2031',
]

const PERIOD = ['Zeitraum dieser Bauphase:', 'Beginn: 01.03.27 um 08:00 Uhr', 'Ende: 30.11.27 um 18:00 Uhr']

export const rawRoadworks = (fields: Fields = {}) => ({
    ...event,
    identifier: '2027-000101--vi-bs.de1',
    display_type: 'ROADWORKS',
    impact: { symbols: ['SEPARATE', 'ARROW_UP', 'CLOSED', 'BORDER_RIGHT', 'BREAKDOWN_LANE'] },
    description: worksText(PERIOD),
    ...fields,
})

export const rawClosure = (fields: Fields = {}) =>
    rawRoadworks({
        identifier: '2027-000202--vi-fbm.de1',
        display_type: 'CLOSURE',
        impact: { symbols: ['SEPARATE', 'CLOSED', 'CLOSED'] },
        description: worksText(PERIOD, PLACE_LINE, 'Länge: konnte nicht ermittelt werden'),
        ...fields,
    })

export const warningText = (headline: string, ...facts: string[]) => [
    'Beginn: 10.03.27 um 11:40 Uhr',
    '',
    `${headline}, seit 10.03.2027, 10:40`,
    PLACE_LINE,
    ...(facts.length > 0 ? ['', 'Ereignismeldung:', ...facts.map((fact) => `- ${fact}`)] : []),
]

export const rawWarning = (fields: Fields = {}) => ({
    ...event,
    identifier: 'undefined--vi-avl.de0',
    display_type: 'WARNING',
    startTimestamp: '2027-03-10T10:40:12Z',
    description: warningText('Angespannte Verkehrslage', 'Stockender Verkehr'),
    ...fields,
})

export const rawRestArea = (fields: Fields = {}) => ({
    identifier: 'DE-XX-000001',
    display_type: 'PARKING',
    title: 'A7 | Südheim',
    subtitle: 'Birkenwald West',
    coordinate: { lat: 52.09, long: 10.099 },
    description: ['PKW Stellplätze: 44', 'LKW Stellplätze: 140'],
    lorryParkingFeatureIcons: [],
    ...fields,
})

export const rawCharger = (fields: Fields = {}) => ({
    identifier: 'TEFERU5fMQ==',
    display_type: 'STRONG_ELECTRIC_CHARGING_STATION',
    title: 'A7 | Südheim | Raststätte Birkenwald West',
    subtitle: 'Schnellladeeinrichtung',
    coordinate: { lat: '52.09', long: '10.099' },
    description: [
        'A7 | Südheim | Raststätte Birkenwald West',
        '31999 Birkenau',
        '',
        'Ladepunkt 1:',
        'DC Kupplung Combo, DC CHAdeMO',
        '50 kW',
    ],
    ...fields,
})

/** A warning in the wording of 2025: the place, then set phrases between commas. */
export const rawIncident = (phrases: string, fields: Fields = {}) =>
    rawWarning({
        description: [
            ...warningText('Zusammengesetzte Verkehrsinformation'),
            '',
            `A7 Nordstadt Richtung Südheim zwischen Birkenau und Ausfahrt Erlenbach ${phrases}`,
        ],
        ...fields,
    })
