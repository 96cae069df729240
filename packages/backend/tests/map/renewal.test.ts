import { open, rm, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { expect, onTestFinished, test, vi } from 'vitest'

import { holdTiles } from '../../src/sources/map/import/old-tiles.ts'
import { runCommand, serveCommand } from '../support/command.ts'
import { backendForTest, dirForTest } from '../support/index.ts'

import { setUpImports } from './import-set-up.ts'
import { drawMap } from './invented-map.ts'

const ENDS = [8, 8.05].map((lon) => ({ lat: 50, lon }))

/** Two maps with one road between the same ends: 3.6 km straight on the first, 5.7 km by a bend on the second. */
const withFirstMap = async () => {
    const { dir, run, startWith } = await setUpImports()
    const save = (town: string, bendLat: number) => {
        const { node, way, save } = drawMap()
        node([50, 8], { place: 'town', name: town })
        way([node([50, 8]), node([bendLat, 8.025]), node([50, 8.05])], { highway: 'primary', name: 'Dorfstraße' })
        return save(join(dir, `road-of-${town}.osm.pbf`))
    }
    await writeFile(join(dir, 'roads.json'), '{"roads":["A1"]}')
    await startWith(await save('Erstedt', 50))
    return { dir, run, second: await save('Zweitau', 50.02), flags: ['--data-dir', dir, '--feed', dir] }
}

const whatIsServed = async (server) => {
    const [places, check] = await Promise.all([
        server.get('/places?q=Dorfstr'),
        server.post('/route-check', { points: ENDS }),
    ])
    return `${places.body.items?.[0].detail} ${Math.round(check.body.route?.distanceM / 1000)} km`
}

test('a running server takes an imported map, for places and routes, and fails no request', async () => {
    const { dir, second } = await withFirstMap()
    const backend = await backendForTest({ dataDir: dir, feed: dir })
    const seen = new Set([await whatIsServed(backend)])

    const importing = runCommand(['import', '--map', second, '--data-dir', dir])
    const isFailed = importing.then(({ code }) => code !== 0)
    while (!seen.has('Zweitau 6 km') && !(await Promise.race([isFailed, false]))) {
        seen.add(await whatIsServed(backend))
        await setTimeout(20)
    }

    expect(await importing).toMatchObject({ code: 0, stderr: '' })
    expect([...seen].filter((each) => !/^(Erstedt|Zweitau) [46] km$/.test(each))).toEqual([])
    expect([...seen][0]).toBe('Erstedt 4 km')
    expect(backend.logs.join()).toContain('map-renewed')
})

test('a start whose last import is cut off serves the one before, and says why', async () => {
    const { dir, run, second } = await withFirstMap()
    await truncate((await run(second)).tilesFile, 1024)
    const lines = []

    const backend = await backendForTest({ dataDir: dir, feed: dir, onProgress: (line) => lines.push(line) })

    expect(await whatIsServed(backend)).toBe('Erstedt 4 km')
    expect(lines).toEqual([expect.stringContaining('tiles.tar is cut off')])
})

test('a start with a new map serves the old one until that is imported', async () => {
    const { second, flags } = await withFirstMap()

    const server = await serveCommand([...flags, '--map', second])

    expect(server.output.stdout.split('Listening')[0]).not.toContain('Reading')
    await expect.poll(() => whatIsServed(server), { timeout: 50_000, interval: 250 }).toBe('Zweitau 6 km')
    expect((await server.stop('SIGTERM')).code).toBe(0)
})

test.each([
    ['cut off', (file) => truncate(file, 200), /Could not import .+ cut off/],
    ['missing', (file) => rm(file), /Could not import .+ there is no/],
])('a start whose new map is %s serves the old one, and says why', async (_, spoil, reason) => {
    const { second, flags } = await withFirstMap()
    await spoil(second)

    const server = await serveCommand([...flags, '--map', second])

    await expect.poll(() => server.output.stderr, { timeout: 50_000 }).toContain('map-import-failed')
    expect(server.output.stderr).toMatch(reason)
    expect(await whatIsServed(server)).toBe('Erstedt 4 km')
})

test('old tiles that the engine still holds are emptied once they are deleted, and not before', async () => {
    const file = join(await dirForTest(), 'tiles.tar')
    await writeFile(file, 'tiles')
    const held = await open(file)
    vi.useFakeTimers({ toFake: ['setTimeout'] })
    onTestFinished(() => held.close().finally(vi.useRealTimers))
    const untilNextLookIsDue = () => vi.waitUntil(() => vi.getTimerCount() > 0, { timeout: 15_000 })

    holdTiles(file)()
    vi.runOnlyPendingTimers()
    await untilNextLookIsDue()
    expect((await held.stat()).size).toBe(5)

    await rm(file)
    vi.runOnlyPendingTimers()
    await vi.waitUntil(async () => (await held.stat()).size === 0, { timeout: 15_000 })
})
