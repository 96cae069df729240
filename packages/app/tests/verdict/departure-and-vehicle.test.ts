import '../../src/i18n'

import { hourAt, outlookDays, shareOfDay, spokenDay } from '../../src/components/departure/outlook-days'
import { atTypedClock, daysLater } from '../../src/components/departure/wall-clock'
import { readVehicle } from '../../src/components/vehicle/vehicle-form'

const at = Date.parse

test.each([
    ['16:15', '16:15'],
    ['16.15', '16:15'],
    ['16,15', '16:15'],
    ['1615', '16:15'],
    ['915', '09:15'],
    [' 9 Uhr', '09:00'],
    ['25:00', undefined],
    ['9:60', undefined],
    ['', undefined],
])('the typed time "%s" is %s in Germany', (text, clock) => {
    expect(atTypedClock(at('2027-06-18T00:30+02:00'), text)).toBe(clock && at(`2027-06-18T${clock}+02:00`))
})

describe('on the day that the clocks go forward', () => {
    const days = outlookDays([
        { state: 'open', firstMs: at('2027-03-27T09:07+01:00'), lastMs: at('2027-03-28T11:45+02:00') },
        { state: 'closed', firstMs: at('2027-03-28T12:00+02:00'), lastMs: at('2027-03-30T04:45+02:00') },
    ])

    test('bars, taps and steps follow the clock', () => {
        expect(days.map(({ dayOfMonth }) => dayOfMonth)).toEqual([27, 28, 29, 30])
        expect(shareOfDay(days[1], days[1].parts[1].startMs)).toBe(0.5)
        expect(hourAt(days[1], 0.51)).toBe(at('2027-03-28T12:00+02:00'))
        expect(daysLater(at('2027-03-27T09:00+01:00'), 1)).toBe(at('2027-03-28T09:00+02:00'))
    })

    test('each day has its words', () => {
        expect(days.map((day) => spokenDay(day).replace(/^.*?: /, ''))).toEqual([
            'No closure announced',
            'Closed from 12:00 to 24:00',
            'Closed all day',
            'Closed from 00:00 to 05:00',
        ])
    })
})

describe("a vehicle's figures", () => {
    test.each([
        [
            { widthM: '2,55', weightT: '7.5' },
            { widthM: 2.55, weightT: 7.5 },
        ],
        [
            { topSpeedKmh: '100 km/h', widthM: ' 2,3m ', weightT: '12 t' },
            { topSpeedKmh: 100, widthM: 2.3, weightT: 12 },
        ],
        [{ topSpeedKmh: '', widthM: ' ' }, {}],
    ])('are read from %j', (texts, figures) => {
        expect(readVehicle('truck', texts)).toEqual({ vehicle: { kind: 'truck', ...figures }, errors: {} })
    })

    test.each(['255', '2,5,5', 'wide', '-2', '2e0'])('refuse the width "%s" and name the range', (widthM) => {
        expect(readVehicle('truck', { widthM }).errors).toEqual({ widthM: 'Enter a number from 1 to 8' })
    })
})
