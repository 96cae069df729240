import { markAt, stripMarks } from '../../src/components/route-list/strip-marks'

import { ALL_OPEN, atKm, found, JAM, WORKS } from './judged'

// Three points a kilometre.
const marks = stripMarks(
    found([
        atKm(0, { ...WORKS, lanes: ALL_OPEN }),
        atKm(10, { ...WORKS, subtype: 'daily', lengthM: 40_000 }, { untilM: 50_000 }),
        atKm(30),
        atKm(38, JAM),
        atKm(60, { ...WORKS, lanes: ALL_OPEN, speedLimitKmh: 60 }),
        atKm(99, WORKS, { untilM: 100_000 }),
    ]).met,
    100_000,
    304,
    4
)

test('the worst is drawn last, what costs nothing not at all, and nothing past the end', () => {
    expect(marks.map(({ look }) => look)).toEqual(['moving', 'slow', 'narrow', 'jam', 'closed'])
    expect(Math.max(...marks.map(({ right }) => right))).toBeCloseTo(304)
})

test('a touch finds the worst under the finger, or else the nearest', () => {
    const touched = [88, 116, 50, 200, 280].map((x) => markAt(marks, x, 6)?.look)
    expect(touched).toEqual(['closed', 'jam', 'moving', 'slow', 'narrow'])
})
