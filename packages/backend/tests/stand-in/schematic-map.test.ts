import { readdir } from 'node:fs/promises'

import CheapRuler from 'cheap-ruler'
import { expect, test } from 'vitest'

import { CITIES } from '../../src/sources/stand-in/map/place-table.ts'
import { backendForFile, backendForTest, dirForTest } from '../support/index.ts'

import { checkTrip } from './trips.ts'

const backend = await backendForFile()

test('any two of the 30 largest cities are joined by motorway, at a plausible distance and speed', async () => {
    const largest = CITIES.slice(0, 30)
    const pairs = largest.flatMap((from, index) => largest.slice(index + 1).map((to) => [from, to] as const))
    expect(pairs).toHaveLength(435)

    for (const [[from, fromLat, fromLon], [to, toLat, toLon]] of pairs) {
        const { route } = await checkTrip(backend, from, to)
        const straightKm = new CheapRuler((fromLat + toLat) / 2).distance([fromLon, fromLat], [toLon, toLat])
        const km = route.distanceM / 1000
        const trip = `${from} to ${to}`
        expect.soft(route.roads, trip).not.toEqual([])
        expect.soft(km, trip).toBeLessThan(straightKm * 1.45 + 20)
        expect.soft(km / (route.durationS / 3600), trip).toBeGreaterThan(km > 200 ? 80 : 45)
        expect.soft(km / (route.durationS / 3600), trip).toBeLessThan(120)
    }
}, 180_000)

test.each([
    ['Köln', 'Berlin', 572, 'A1 A2 A10 A115'],
    ['Hamburg', 'München', 780, 'A1 A7 A3 A9'],
    ['Berlin', 'München', 585, 'A115 A10 A9'],
    ['Berlin', 'Hamburg', 290, 'A111 A10 A24'],
    ['Berlin', 'Dresden', 193, 'A113 A13 A4'],
    ['Stuttgart', 'München', 220, 'A8'],
    ['Köln', 'Frankfurt am Main', 190, 'A4 A3 A66'],
    ['Hannover', 'Bremen', 125, 'A2 A7 A27'],
])('%s to %s is about %i km by %s, and the same way back', async (from, to, km, roads) => {
    const [there, back] = [await checkTrip(backend, from, to), await checkTrip(backend, to, from)]

    expect(there.route.roads.join(' ')).toBe(roads)
    expect(back.route.roads.toReversed().join(' ')).toBe(roads)
    expect(Math.abs(there.route.distanceM / 1000 / km - 1)).toBeLessThan(0.1)
})

test('traffic drives on the right', async () => {
    const latitudeNearZiesar = async (from: string, to: string) => {
        const { polyline } = (await checkTrip(backend, from, to)).route
        return new CheapRuler(52).pointOnLine(
            polyline.map(({ lon, lat }) => [lon, lat]),
            [12.1, 52.24]
        ).point[1]
    }
    const eastbound = await latitudeNearZiesar('Hannover', 'Berlin')
    const westbound = await latitudeNearZiesar('Berlin', 'Hannover')

    expect((westbound - eastbound) * 111_200).toBeGreaterThan(20)
    expect((westbound - eastbound) * 111_200).toBeLessThan(35)
})

test.each([
    ['koeln', 'town', 'Köln'],
    ['frankfurt oder', 'town', 'Frankfurt (Oder)'],
    ['50667', 'postcode', '50667'],
    ['Hamburg Hbf', 'station', 'Hamburg Hauptbahnhof'],
    ['Flughafen München', 'airport', 'Flughafen München'],
    ['Bahnhofstraße Köln', 'street', 'Bahnhofstraße'],
    ['Kamener Kreuz', 'street', 'Kreuz Kamen'],
    ['Ausfahrt Peine', 'street', 'Ausfahrt Peine'],
])('the search for %s finds the %s, which can be driven to', async (query, kind, label) => {
    const [place] = (await backend.get(`/places?q=${encodeURIComponent(query)}`)).body.items
    const { status } = await backend.post('/route-check', { points: [{ lat: 52.374, lon: 9.739 }, place] })

    expect(place).toMatchObject({ kind, label: expect.stringContaining(label) })
    expect(status).toBe(200)
})

test('the map is imported once, and not where a real map belongs', async () => {
    const dataDir = await dirForTest()
    const progressOfStart = async () => {
        const lines: string[] = []
        await (await backendForTest({ dataDir, onProgress: (line) => lines.push(line) })).close()
        return lines
    }

    expect(await progressOfStart()).not.toEqual([])
    expect(await progressOfStart()).toEqual([])
    expect(await readdir(dataDir)).not.toContain('map')
})
