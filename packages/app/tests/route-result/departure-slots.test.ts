import { departureSlots, possibleDeparture } from '../../src/components/route-result/departure-slots'

const ms = Date.parse
const NOW = ms('2027-03-20T19:46:00+01:00')

test('a departure is neither past nor more than 14 days ahead', () => {
    expect(possibleDeparture(0, NOW)).toBe(ms('2027-03-20T20:00:00+01:00'))
    expect(possibleDeparture(Infinity, NOW)).toBe(ms('2027-04-03T19:45:00+01:00'))
})

test("today's past hours cannot be chosen", () => {
    const { days, hours } = departureSlots(possibleDeparture(NOW, NOW), NOW)
    expect(hours.filter(({ possible }) => possible).map(({ value }) => value)).toEqual([20, 21, 22, 23])
    expect(days.map(({ value }) => value)).toEqual([20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 1, 2, 3])
})

test("another day keeps Berlin's hour when the clocks change, and the skipped hour is not offered", () => {
    const sunday = departureSlots(ms('2027-03-27T09:15:00+01:00'), NOW).days.find(({ value }) => value === 28)!
    expect(sunday.instantMs).toBe(ms('2027-03-28T09:15:00+02:00'))
    expect(departureSlots(sunday.instantMs, NOW).hours.filter(({ possible }) => !possible)).toMatchObject([
        { value: 2 },
    ])
})

test('just before midnight the first day is tomorrow', () => {
    const late = ms('2027-03-20T23:50:00+01:00')
    expect(departureSlots(possibleDeparture(late, late), late).days[0]).toMatchObject({ value: 21, chosen: true })
})
