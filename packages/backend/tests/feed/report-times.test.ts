import { describe, expect, it } from 'vitest'

import { rawRoadworks, rawWarning, worksText } from '../support/operator-items.ts'

import { readReport } from './read-item.ts'

const WINDOWS = 'Die Baustelle ist zu folgenden Zeiträumen gültig:'
const EXCEPTIONS = 'Die Baustelle gilt nicht an folgenden Tagen:'

const timesOf = (lines: string[], fields = {}) => readReport(rawRoadworks({ description: worksText(lines), ...fields }))

/** In UTC, as "MM-DD hh:mm/MM-DD hh:mm". */
const windowsOf = (...lines: string[]) =>
    timesOf(lines).windows.map(({ startAt, endAt }) =>
        [startAt, endAt].map((at) => at.slice(5, 16).replace('T', ' ')).join('/')
    )

describe('one period', () => {
    it.each([
        [
            [
                'Zeitraum dieser Bauphase:',
                'Beginn: 02.06.27 um 08:00 Uhr',
                'Ende: 16.06.27 um 00:00 Uhr',
                '(Ende der Gesamtmaßnahme: 17.09.28)',
            ],
            '06-02 06:00/06-15 22:00',
        ],
        [['Beginn: 02.06.2027 08:00', 'Ende: 16.12.2027 17:00'], '06-02 06:00/12-16 16:00'],
        [['Zeitraum: Beginn: 07.01.2027 Ende: 09.02.2027'], '01-06 23:00/02-09 23:00'],
        [['Zeitraum:\nBeginn: 07.01.2027 \nEnde: 09.02.27 um 24:00 Uhr'], '01-06 23:00/02-09 23:00'],
    ])('%j is one window', (lines, window) => {
        expect(windowsOf(...lines)).toEqual([window])
    })

    it('has no window while an end is unknown', () => {
        const open = { windows: [], timeUnreadable: false }
        expect(timesOf(['Beginn: 11.03.27 um 08:00 Uhr'])).toMatchObject({
            ...open,
            startAt: '2027-03-11T07:00:00.000Z',
            endAt: null,
            isFuture: true,
        })
        expect(timesOf(['Ende: 11.03.27 um 08:00 Uhr'])).toMatchObject({
            ...open,
            startAt: null,
            endAt: '2027-03-11T07:00:00.000Z',
            isFuture: false,
        })
        expect(timesOf([])).toMatchObject({ ...open, startAt: null, endAt: null })
    })

    it.each([
        ['2027-03-10T10:40:12Z', '2027-03-10T10:40:12.000Z'],
        ['2027-03-10T11:40:12+01:00', '2027-03-10T10:40:12.000Z'],
        ['2027-03-10T11:40:12.000+0100', '2027-03-10T10:40:12.000Z'],
        ['09.03.2027', '2027-03-08T23:00:00.000Z'],
        ['soon', '2027-03-10T10:40:00.000Z'],
    ])('starts a warning stamped %s at %s, never at its "seit"', (startTimestamp, startAt) => {
        expect(readReport(rawWarning({ startTimestamp }))).toMatchObject({
            startAt,
            endAt: null,
            timeUnreadable: false,
        })
    })
})

describe('windows', () => {
    it.each([
        ['23.06.27 von 10:00 bis 12:00 Uhr', '06-23 08:00/06-23 10:00'],
        ['23.06.27 von 10:00 Uhr bis 12:00 Uhr', '06-23 08:00/06-23 10:00'],
        ['23.06.27 von 00:00 bis 24:00 Uhr', '06-22 22:00/06-23 22:00'],
        ['23.06.27 von 19:00 bis 00:00 Uhr', '06-23 17:00/06-23 22:00'],
        ['23.06.27 20:00 bis zum 24.06.27 05:00 Uhr.', '06-23 18:00/06-24 03:00'],
        ['23.06.27 20:00 Uhr bis zum 23.06.27 00:00 Uhr.', '06-23 18:00/06-23 22:00'],
        ['23.06.27 00:00 bis zum 25.06.27 24:00 Uhr.', '06-22 22:00/06-25 22:00'],
        ['27.03.27 22:00 bis zum 28.03.27 05:00 Uhr.', '03-27 21:00/03-28 03:00'],
        ['31.10.27 von 02:30 bis 04:00 Uhr', '10-31 00:30/10-31 03:00'],
        ['Jeden Tag zwischen dem 01.06.27 und dem 03.06.27 von 00:00 bis 24:00 Uhr.', '05-31 22:00/06-03 22:00'],
    ])('%s', (line, window) => {
        expect(windowsOf(WINDOWS, line)).toEqual([window])
    })

    it('joins the two lines of a night job, and sorts the rest in', () => {
        expect(
            windowsOf(
                WINDOWS,
                'Jeden Dienstag und Mittwoch zwischen dem 07.06.27 und dem 09.06.27 von 00:00 bis 05:00 Uhr.',
                'Jeden Montag, Dienstag und Samstag zwischen dem 07.06.27 und dem 09.06.27 von 21:00 bis 00:00 Uhr.',
                '04.06.27 von 09:00 bis 15:00 Uhr',
                '04.06.27 von 10:00 bis 11:00 Uhr',
                EXCEPTIONS
            )
        ).toEqual(['06-04 07:00/06-04 13:00', '06-07 19:00/06-08 03:00', '06-08 19:00/06-09 03:00'])
    })

    it('spans them with startAt and endAt, whatever the flag says', () => {
        const lines = [WINDOWS, '14.03.27 von 09:00 bis 15:00 Uhr', '12.03.27 von 09:00 bis 15:00 Uhr']
        expect(timesOf(lines, { future: false })).toMatchObject({
            startAt: '2027-03-12T08:00:00.000Z',
            endAt: '2027-03-14T14:00:00.000Z',
            isFuture: true,
        })
    })

    it('takes excepted days out of windows and of a period', () => {
        const daily = 'Jeden Tag zwischen dem 05.10.27 und dem 08.10.27 von 09:00 bis 15:00 Uhr.'
        const excepted = [EXCEPTIONS, '06.10.27, 06.10.27, 07.10.27', '(Ende der Gesamtmaßnahme: 08.10.27)']
        expect(windowsOf(WINDOWS, daily, ...excepted)).toEqual(['10-05 07:00/10-05 13:00', '10-08 07:00/10-08 13:00'])
        expect(windowsOf('Beginn: 05.10.27 um 09:00 Uhr', 'Ende: 08.10.27 um 15:00 Uhr', ...excepted)).toEqual([
            '10-05 07:00/10-05 22:00',
            '10-07 22:00/10-08 13:00',
        ])
    })
})

it.each([
    [[WINDOWS, EXCEPTIONS]],
    [['Zeitraum dieser Bauphase:']],
    [[WINDOWS, '01.03.27 von 09:00 bis 15:00 Uhr', 'sowie an allen Wochenenden']],
    [[WINDOWS, '31.02.27 von 09:00 bis 15:00 Uhr']],
    [[WINDOWS, '01.03.27 von 09:00 bis 25:00 Uhr']],
    [[WINDOWS, 'Jeden Feiertag zwischen dem 01.03.27 und dem 01.06.27 von 09:00 bis 15:00 Uhr.']],
    [[WINDOWS, 'Jeden Tag zwischen dem 01.03.2027 und dem 01.06.2927 von 09:00 bis 15:00 Uhr.']],
    [['Beginn: 05.03.27 um 09:00 Uhr', 'Ende: 01.03.27 um 09:00 Uhr']],
    [['Beginn: 01.03.27 um 09:00 Uhr', 'Ende: nach Ostern']],
    [['Beginn: 01.03.27', 'Ende: 02.03.27', 'Beginn: 01.04.27', 'Ende: 02.04.27']],
])('%j may apply at any time', (lines) => {
    expect(timesOf(lines)).toMatchObject({ timeUnreadable: true, windows: [], endAt: null })
})
