import { execFileSync } from 'node:child_process'
import { gzipSync } from 'node:zlib'

import { OVERVIEW_TILE } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { fetchTile, textsOf, tileAt } from '../drawing/tiles.ts'
import { backendForTest, dirForTest, realData } from '../support/index.ts'

const feed = realData('operator/recorded-a81')
const ESSEN = { lat: 51.46, lon: 7.01 }

test('the overview and the six tiles of a view of the Ruhr stay under 60 KB, down to secondary roads', async () => {
    const backend = await backendForTest({ map: realData('map/germany.osm.pbf'), feed })
    const bytesOf = async (tiles: object[]) =>
        gzipSync(JSON.stringify((await backend.post('/map-tiles', { tiles })).body)).length
    const overview = await bytesOf([OVERVIEW_TILE])
    for (const z of [8, 10, 11]) {
        const { x, y } = tileAt(z, ESSEN)
        const view = [0, 1].flatMap((across) => [-1, 0, 1].map((down) => ({ z, x: x + across, y: y + down })))
        expect(overview + (await bytesOf(view))).toBeLessThan(60_000)
    }
    const tile = await fetchTile(backend, tileAt(10, ESSEN))
    expect(Object.keys(tile.roads)).toEqual(expect.arrayContaining(['motorway', 'primary', 'secondary']))
    expect(textsOf(tile.signs)).toContain('A 40')
})

test("the first release's data folder is drawn without a new import", async () => {
    const dataDir = await dirForTest()
    execFileSync('tar', ['-xzf', realData('released/data-folder.tar.gz'), '-C', dataDir])
    const backend = await backendForTest({ dataDir, feed })
    expect((await fetchTile(backend, OVERVIEW_TILE)).roads.motorway).toMatch(/^M\d/)
    const tile = await fetchTile(backend, tileAt(11, { lat: 49.41, lon: 8.64 }))
    expect(textsOf(tile.signs)).toContain('A 5')
    expect(tile.towns).not.toEqual([])
})
