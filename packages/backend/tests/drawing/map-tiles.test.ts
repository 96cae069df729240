import { distanceBetween, fromWorld, OVERVIEW_TILE, tileToWorld } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForFile } from '../support/index.ts'

import { fetchTile, textsOf, tileAt } from './tiles.ts'

const backend = await backendForFile()
const COLOGNE = { lat: 50.94, lon: 6.96 }

test("the stand-in's overview has its motorways, their signs, and its cities in their places, the largest first", async () => {
    const overview = await fetchTile(backend, OVERVIEW_TILE)
    expect(Object.keys(overview.roads)).toEqual(['motorway'])
    expect(textsOf(overview.signs)).toEqual(expect.arrayContaining(['A 1', 'A 7', 'A 9']))
    expect(textsOf(overview.towns).slice(0, 4)).toEqual(['Berlin', 'Hamburg', 'München', 'Köln'])
    expect(distanceBetween(fromWorld(tileToWorld(overview, overview.towns[3]!)), COLOGNE)).toBeLessThan(400)
})

test('a nearer tile adds other roads, and one with no roads is empty', async () => {
    const tile = await fetchTile(backend, tileAt(10, COLOGNE))
    expect(Object.keys(tile.roads).length).toBeGreaterThan(1)
    expect(textsOf(tile.towns)).toContain('Köln')
    expect(await fetchTile(backend, { z: 13, x: 0, y: 8191 })).toMatchObject({ roads: {}, signs: [], towns: [] })
})

test.each([
    ['no tile', []],
    ['seven tiles', Array.from({ length: 7 }, (_, x) => ({ z: 9, x, y: 0 }))],
    ['a level that is not drawn', [{ z: 5, x: 16, y: 10 }]],
    ['a tile beyond the world', [{ z: 7, x: 128, y: 0 }]],
])('%s is refused', async (_, tiles) => {
    expect((await backend.post('/map-tiles', { tiles })).status).toBe(400)
})

test('the viewed part is not logged', async () => {
    const before = backend.logs.length
    await fetchTile(backend, tileAt(12, COLOGNE))
    expect(backend.logs.slice(before)).toEqual([])
})
