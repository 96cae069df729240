import { expect, test } from 'vitest'

import { joinPieces, pointsAlong, toPathData, withoutTwins } from '../../src/sources/map/drawing/lines.ts'

const line = (...values: number[]) => values.flatMap((x, at) => (at % 2 === 0 ? [{ x, y: values[at + 1]! }] : []))

test('pieces are joined straight across a junction, whichever way each one runs', () => {
    const pieces = [line(10, 0, 20, 0), line(10, 0, 10, 10), line(10, 0, 0, 0), line(30, 0, 20, 0)]
    expect(toPathData(joinPieces(pieces, 1))).toBe('M30 0l-30 0M10 10l0-10')
})

test('a second carriageway is left out, except where it parts from the first, and a crossing road stays whole', () => {
    const first = line(0, 0, 300, 0)
    const crossing = line(50, -20, 50, 20)
    const lines = withoutTwins([line(0, 1, 100, 1, 120, 30, 140, 1, 200, 1), first, crossing], 1.5)
    expect(lines).toEqual([first, line(100, 1, 120, 30, 140, 1), crossing])
})

test('points are spread evenly round a bend, and a line of no length has none', () => {
    expect(pointsAlong(line(0, 0, 20, 0, 20, 20), 25)).toEqual(line(10, 0, 20, 10))
    expect(pointsAlong(line(5, 5, 5, 5), 25)).toEqual([])
})
