import { readClockTime, stepClockTime } from '../../src/components/saved-routes/clock-time'
import { updateFor } from '../../src/components/saved-routes/route-update'
import { nextTripOf, usualDepartures } from '../../src/components/saved-routes/usual-trips'
import '../../src/i18n'
import { MY_LOCATION_ID } from '../../src/lib/my-location'
import { savedRouteSchema } from '../../src/lib/saved-route'
import { waysOf } from '../../src/lib/saved-ways'
import { wayBack } from '../../src/lib/trip'
import { pointsThrough } from '../support/stored-trips'

const WORKDAYS = [1, 2, 3, 4, 5]
const through = [{ lat: 50.05, lon: 7.6, afterPoint: 0 }]
const route = savedRouteSchema.parse({
    ...{ id: 'r', name: 'Work', points: pointsThrough('Köln', 'Aachen'), through, lastCheckedAt: null },
    ...{ createdAt: '2026-01-01T00:00:00Z', updatedAt: '2026-01-01T00:00:00Z' },
    usualTimes: { out: { days: WORKDAYS, hour: 7, minute: 0 }, back: { days: WORKDAYS, hour: 17, minute: 0 } },
})

test.each([
    ['2026-06-17T06:00+02:00', 'Köln', '2026-06-17T05:00:00.000Z'],
    ['2026-06-17T07:20+02:00', 'Köln', null],
    ['2026-06-17T07:31+02:00', 'Aachen', '2026-06-17T15:00:00.000Z'],
    ['2026-06-19T18:00+02:00', 'Köln', '2026-06-22T05:00:00.000Z'],
])('at %s the next trip leaves %s at %s', (now, start, departAt) => {
    const trip = nextTripOf(route, { kind: 'car' }, Date.parse(now))
    expect([trip.points[0]?.label, trip.departAt]).toEqual([start, departAt])
    expect(trip.through).toEqual(start === 'Köln' ? through : [])
})

test('departures keep their German time when the clocks change, and end after 14 days', () => {
    const departures = usualDepartures({ days: [0, 6], hour: 7, minute: 0 }, Date.parse('2026-10-24T00:30+02:00'))
    expect(departures.map((ms) => new Date(ms).toISOString().slice(5, 16))).toEqual([
        '10-24T05:00',
        '10-25T06:00',
        '10-31T06:00',
        '11-01T06:00',
    ])
})

test('a trip that was due just before midnight is still the next one after it', () => {
    const [first] = usualDepartures({ days: [3], hour: 23, minute: 50 }, Date.parse('2026-06-18T00:05+02:00'))
    expect(first).toBe(Date.parse('2026-06-17T23:50+02:00'))
})

test('usual trips do not follow the phone', () => {
    const points = [{ ...route.points[0]!, placeId: MY_LOCATION_ID }, route.points[1]!]
    const placeIds = waysOf({ ...route, points }).flatMap((way) => way.points.map(({ placeId }) => placeId))
    expect(placeIds).toEqual([null, 'place-Aachen', 'place-Aachen', null])
})

test('a way is told from the saved route by its points, its direction and what it passes', () => {
    const elsewhere = { points: pointsThrough('Köln', 'Bonn'), through: [] }
    expect(updateFor(route, route)).toBeUndefined()
    expect(updateFor(route, wayBack(route))).toBeUndefined()
    expect(updateFor(route, { ...route, through: [] })).toEqual({ through: [] })
    expect(updateFor(route, { ...wayBack(route), through })).toEqual({ throughBack: through })
    expect(updateFor(route, elsewhere)).toEqual(elsewhere)
    expect(updateFor({ ...route, usualTimes: null }, wayBack(route))).toEqual(wayBack(route))
})

test.each([
    ['7', 7, 0],
    ['17', 17, 0],
    ['730', 7, 30],
    ['0730', 7, 30],
    ['1705', 17, 5],
    ['7.30', 7, 30],
    ['7,30', 7, 30],
    [' 16:45 Uhr', 16, 45],
])('"%s" is a time', (typed, hour, minute) => expect(readClockTime(typed)).toEqual({ hour, minute }))

test.each(['', '24:00', '7:60', '7:5', 'früh', '12345'])('"%s" is none', (typed) =>
    expect(readClockTime(typed)).toBeUndefined()
)

test.each([
    [7, 10, 15, { hour: 7, minute: 15 }],
    [7, 10, -15, { hour: 7, minute: 0 }],
    [0, 0, -15, { hour: 23, minute: 45 }],
    [23, 45, 15, { hour: 0, minute: 0 }],
])('%i:%i steps by %i', (hour, minute, step, stepped) => expect(stepClockTime({ hour, minute }, step)).toEqual(stepped))
