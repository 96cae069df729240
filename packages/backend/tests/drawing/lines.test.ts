import { expect, test } from 'vitest'

import { cutToFit } from '../../src/sources/map/drawing/draw-tile.ts'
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

test('a tile that is too large loses its least roads first', () => {
    const noise = (count: number) => `M0 0l${Array.from({ length: count }, (_, at) => at ** 3 % 9973).join(' ')}`
    const roads = { motorway: noise(100), main: noise(200), minor: noise(2000) }
    const tile = { z: 9, x: 0, y: 0, size: 2048, roads, signs: [], towns: [{ text: 'Au', x: 1, y: 1, fromZoom: 9 }] }
    expect(cutToFit(tile, 1500)).toEqual({ ...tile, roads: { motorway: roads.motorway, main: roads.main } })
})
