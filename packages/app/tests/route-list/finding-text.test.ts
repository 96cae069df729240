import type { PlacedEntry, Vehicle } from '@motorway-traffic/shared'

import { describeFinding, headlineOf, placeOf, remarkOf } from '../../src/components/route-list/finding-text'
import { asideFinding } from '../../src/components/route-list/findings'
import { inMinutes } from '../support/stored-trips'

import { atKm, found, JAM, judged, WORKS } from './judged'

const linesOf = (entries: PlacedEntry[], vehicle?: Vehicle) => {
    const finding = found(entries, vehicle).met[0] ?? asideFinding(judged(entries)[0]!)
    const lines = [headlineOf(finding).join(' · '), placeOf(finding), remarkOf(finding, Date.now())]
    return lines.map((line) => line.replace(/\s/g, ' '))
}

test('roadworks take two lines, effect and place, and a screen reader hears what they are', () => {
    const works = atKm(12, { ...WORKS, speedLimitKmh: 60, maxWidthM: 3.25 })
    expect(linesOf([works])).toEqual(['1 of 3 lanes open · max. 60 km/h', 'A 4 near Ort 12', ''])
    expect(describeFinding(found([works]).met[0]!)).toBe('Roadworks, 1 of 3 lanes open, A 4 near Ort 12, km 12')
})

test('a long project gives its length, and short-term works do not claim all of their stretch', () => {
    const project = [
        atKm(1, { ...WORKS, projectId: 'p', stretch: 'Ost – Mitte' }),
        atKm(8, { ...WORKS, projectId: 'p', stretch: 'Mitte – West' }),
    ]
    expect(linesOf(project)[1]).toBe('A 4 near Ort 1 · 7.8 km')
    const mowing = atKm(1, { ...WORKS, subtype: 'daily', lengthM: 40_000, stretch: 'Ost – West' }, { untilM: 41_000 })
    expect(linesOf([mowing])[1]).toBe('A 4 somewhere between Ost and West')
})

test('a far jam gives its delay now and may be gone, and a near one does not say so', () => {
    expect(linesOf([atKm(300, JAM)])).toEqual(['Jam · +12 min now', 'A 4 near Ort 300', 'May be gone by then'])
    expect(linesOf([atKm(10, JAM)])).toEqual(['Jam · +12 min', 'A 4 near Ort 10', ''])
    expect(linesOf([atKm(700, JAM)])[2]).toBe('May be gone by then')
})

test('a closure gives its time and its diversion, and a close call says so', () => {
    const until = { startAt: inMinutes(-3000), endAt: inMinutes(3000), diversion: 'U7' }
    expect(linesOf([atKm(5, until)])[2]).toMatch(/^until .*\d\d:\d\d · Diversion U7$/)
    expect(linesOf([atKm(5, { startAt: inMinutes(20), endAt: inMinutes(300) })])[2]).toMatch(
        /^Close call · .*\d\d:\d\d/
    )
})

test('a limit that the vehicle exceeds leads its row', () => {
    const narrow = atKm(5, { ...WORKS, maxWidthM: 3 })
    expect(linesOf([narrow], { kind: 'truck', widthM: 3.2 })[0]).toBe('Max. width 3 m · 1 of 3 lanes open')
})

test('what is set aside or in doubt says why', () => {
    const changes = [{ relevance: 'other-direction' }, { relevance: 'not-passed' }, { directionUnknown: true }] as const
    expect(changes.map((change) => linesOf([atKm(5, WORKS, change)])[2])).toEqual([
        'Other direction',
        'Not on your way',
        'Direction not reported',
    ])
})
