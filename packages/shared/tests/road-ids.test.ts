import { expect, test } from 'vitest'

import { compareRoadIds, toRoadId } from '../src/index.ts'

test.each([
    ['a 7', 'A7'],
    ['A60 ', 'A60'],
    ['BAB 007', 'A7'],
    ['A64A', 'A64a'],
    ['B7', null],
    ['A7/../A1', null],
])('%j is the road %s', (text, roadId) => {
    expect(toRoadId(text)).toBe(roadId)
})

test('roads sort by number, then by letter', () => {
    expect(['A100', 'A64a', 'A7', 'A65', 'A64'].sort(compareRoadIds)).toEqual(['A7', 'A64', 'A64a', 'A65', 'A100'])
})
