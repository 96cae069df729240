import '../../src/i18n'

import { fromBerlinTime, type TimeWindow } from '@motorway-traffic/shared'

import { scheduleLines } from '../../src/components/reports/schedule-text'

/** The 15th is a Monday; days past the 30th run on into later months. */
const june = (day: number, hour: number) =>
    new Date(fromBerlinTime({ year: 2026, month: 6, day, hour, minute: 0 })).toISOString()

const on = (days: number[], from: number, to: number) =>
    days.map((day) => ({ startAt: june(day, from), endAt: june(day, to) }))

const linesOf = (windows: TimeWindow[], now = june(15, 12)) =>
    scheduleLines({ windows, startAt: null, endAt: null, timeUnreadable: false }, Date.parse(now))

test.each<[string, TimeWindow[], string[]]>([
    ['weekly nights', on([15, 16, 17, 18, 22, 23, 24, 25], 20, 29), ['Mon–Thu, 20:00–05:00, until 26 Jun, 05:00']],
    ['days that begin later', on([22, 24, 26, 29, 31], 9, 15), ['Mon, Wed, Fri, 09:00–15:00, 22 Jun – 1 Jul']],
    ['every evening', on([15, 16, 17, 18, 19, 20, 21], 19, 24), ['Daily, 19:00–24:00, until 21 Jun']],
    ['two windows', on([16, 17], 0, 24), ['Tue 16 Jun, 00:00–24:00', 'Wed 17 Jun, 00:00–24:00']],
    ['a weekend', on([19], 20, 77), ['Fri 19 Jun, 20:00 – Mon 22 Jun, 05:00']],
    ['long works that have begun', on([1], 8, 24 * 200), ['until 17 Dec 2026']],
    ['windows that are over', on([12, 13, 16], 9, 15), ['Tue 16 Jun, 09:00–15:00']],
    [
        'a day that is left out',
        on([15, 16, 17, 22, 24], 9, 15),
        ['Mon–Wed, 09:00–15:00, until 22 Jun', 'Also Wed 24 Jun, 09:00–15:00'],
    ],
    [
        'one day with other hours',
        [...on([15, 16], 9, 15), ...on([17], 9, 12), ...on([18], 9, 15)],
        ['Mon, Tue, Thu, 09:00–15:00, until 18 Jun', 'Also Wed 17 Jun, 09:00–12:00'],
    ],
])('%s', (_, windows, lines) => {
    expect(linesOf(windows)).toEqual(lines)
})

test('nights keep their hours when the clocks go back', () => {
    expect(linesOf(on([145, 146, 147], 22, 29), june(140, 12))).toEqual([
        'Fri–Sun, 22:00–05:00, 23 Oct – 26 Oct, 05:00',
    ])
})

test('unknown and unreadable times are said to be so', () => {
    const times = { windows: [], startAt: null, endAt: null, timeUnreadable: false }
    const now = Date.parse(june(15, 12))
    expect(scheduleLines(times, now)).toEqual(['No times given'])
    expect(scheduleLines({ ...times, startAt: june(15, 8) }, now)).toEqual(['since 08:00'])
    expect(scheduleLines({ ...times, timeUnreadable: true }, now)).toEqual(['Times unclear, may apply at any time'])
})

test('recurring works that rest for the weekend give no first day, as planned ones do', () => {
    const windows = on([8, 9, 10, 11, 15, 16, 17, 18], 9, 15)
    expect(linesOf(windows, june(13, 12))).toEqual(['Mon–Thu, 09:00–15:00, until 18 Jun'])
    expect(linesOf(windows.slice(4), june(13, 12))).toEqual(['Mon–Thu, 09:00–15:00, 15 Jun – 18 Jun'])
})
