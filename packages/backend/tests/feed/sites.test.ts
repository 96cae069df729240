import { describe, expect, it } from 'vitest'

import { rawCharger, rawRestArea } from '../support/operator-items.ts'

import { readCharger, readRestArea } from './read-item.ts'

describe('rest areas', () => {
    it.each([
        ['A7 | Südheim', 'Birkenwald West', 'Birkenwald West', 'Südheim'],
        ['A7 | undefined', 'Birkenwald (West)', 'Birkenwald (West)', ''],
        ['A7 | 0', 'RA A7 km 12,5 Ri. Südheim', 'RA A7 km 12,5 Ri. Südheim', 'Südheim'],
        [undefined, 'RA A7 km 12,5 Ri. Nord', 'RA A7 km 12,5 Ri. Nord', ''],
        ['A7 | 0', 'undefined', 'A 7', ''],
    ])('%s, %s', (title, subtitle, name, direction) => {
        expect(readRestArea(rawRestArea({ title, subtitle }))).toMatchObject({ name, direction })
    })

    it('tells no spaces from an unknown number', () => {
        const read = (...description: string[]) => readRestArea(rawRestArea({ description }))
        expect(read('PKW Stellplätze: 20 ', 'LKW Stellplätze: 0 ')).toMatchObject({ carSpaces: 20, truckSpaces: 0 })
        expect(read('PKW Stellplätze: undefined', 'LKW Stellplätze: 7')).toMatchObject({
            carSpaces: null,
            truckSpaces: 7,
        })
    })

    it('names each facility once and keeps labels that it does not know', () => {
        const labels = [
            'Mülleimer',
            'Sauna',
            'Tankstelle mit Raststätte',
            'Tankstelle',
            'Toilette vorhanden',
            'Dusche nicht vorhanden',
        ]
        const lorryParkingFeatureIcons = [null, ...labels.map((description) => ({ description }))]
        expect(readRestArea(rawRestArea({ lorryParkingFeatureIcons })).facilities).toEqual([
            'fuel',
            'restaurant',
            'toilets',
            'bins',
            'Sauna',
            'Dusche nicht vorhanden',
        ])
    })
})

describe('chargers', () => {
    it('reads one charge point with two plugs, and no provider', () => {
        const charger = readCharger(rawCharger())
        expect(charger).toMatchObject({
            name: 'Raststätte Birkenwald West',
            direction: 'Südheim',
            address: '31999 Birkenau',
            provider: '',
            chargePointCount: 1,
        })
        expect(charger.connectors).toEqual([
            { plugType: 'CCS Combo', powerKw: 50 },
            { plugType: 'CHAdeMO', powerKw: 50 },
        ])
    })

    it('gives each plug the power of its own point, the strongest first', () => {
        const points = [
            ['AC Steckdose Typ 2', '22 kW'],
            ['DC Sonderstecker'],
            ['DC Kupplung Combo', '300 kW'],
            ['DC Kupplung Combo', '300 kW'],
        ]
        const description = points.flatMap((lines, index) => ['', `Ladepunkt ${index + 1}:`, ...lines])
        expect(readCharger(rawCharger({ description }))).toMatchObject({
            chargePointCount: 4,
            connectors: [
                { plugType: 'CCS Combo', powerKw: 300 },
                { plugType: 'Typ 2', powerKw: 22 },
                { plugType: 'DC Sonderstecker', powerKw: null },
            ],
        })
    })

    it('reads the Deutschlandnetz form', () => {
        const description = [
            'A7 | Birkenwald Ost',
            '4 Ladepunkte ',
            'DC Kupplung Combo (CCS)',
            '200+kW',
            'Ladesäulenbetreiber: Beispielstrom GmbH',
            'Ausstattungsmerkmale:',
            'Toilette',
        ]
        const coordinate = { type: 'Point', coordinates: [10.1, 52.09] }
        expect(
            readCharger(rawCharger({ identifier: 40001, title: description[0], description, coordinate }))
        ).toMatchObject({
            id: '40001',
            name: 'Birkenwald Ost',
            direction: '',
            address: null,
            provider: 'Beispielstrom GmbH',
            connectors: [{ plugType: 'CCS Combo', powerKw: 200 }],
            chargePointCount: 4,
        })
    })

    it('takes no junction for a direction', () => {
        expect(readCharger(rawCharger({ title: 'A7 | AS Birkenau | Werkstraße 3' })).direction).toBe('')
    })
})
