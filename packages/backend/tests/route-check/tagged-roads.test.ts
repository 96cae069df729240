import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { afterAll, describe, expect, test } from 'vitest'

import { emptyDir } from '../support/data-dirs.ts'
import { backendForFile } from '../support/index.ts'
import { rawClosure, rawRoadworks, rawWarning, worksText } from '../support/operator-items.ts'

import { DUAL, endsOf, saveTaggedRoads, TAGGED_ROADS } from './tagged-roads.ts'

const { eastLat, westLat, junctions } = DUAL
const CLOSURES = 72

const after = (junction: number, lat = eastLat) => {
    const [from, to] = [0.004, 0.016].map((step) => junctions[junction] + (lat === eastLat ? step : -step))
    return {
        identifier: `2027-${junction}--vi-fbm.de1`,
        coordinate: { lat, long: from },
        extent: [lat, from, lat, to].join(),
        geometry: { type: 'LineString', coordinates: [from, to].map((lon) => [lon, lat]) },
    }
}

const dir = await emptyDir()
afterAll(() => rm(dir, { recursive: true }))
await mkdir(join(dir, 'feed/A904'), { recursive: true })
const closure = Array.from({ length: CLOSURES }, (_, index) => rawClosure(after(5 + 2 * index)))
const period = ['Beginn: 01.03.27 um 08:00 Uhr', 'Ende: 30.11.27 um 18:00 Uhr']
const narrow = worksText(period, undefined, 'Länge: 0.8 km | Maximale Durchfahrtsbreite: 2.2 m')
const weak = worksText(period, undefined, 'Länge: 0.8 km | Zulässiges Gesamtgewicht: 7.5 t')
const roadworks = [
    rawRoadworks({ ...after(2), description: narrow }),
    rawRoadworks({ ...after(10, westLat), description: weak }),
]
const warning = [
    rawWarning({ ...after(100, westLat), delayTimeValue: '40' }),
    rawWarning({ ...after(40, westLat), delayTimeValue: '4' }),
]
for (const [name, list] of Object.entries({ closure, roadworks, warning })) {
    await writeFile(join(dir, `feed/A904/${name}.json`), JSON.stringify({ [name]: list }))
}

const backend = await backendForFile({
    dataDir: join(dir, 'data'),
    map: await saveTaggedRoads(join(dir, 'roads.osm.pbf')),
    feed: join(dir, 'feed'),
    now: '2027-03-10T12:00:00+01:00',
})
const check = async (points, request = {}) => (await backend.post('/route-check', { points, ...request })).body
const options = async (points, request = {}) =>
    (await backend.post('/route-options', { points, ...request })).body.options
const eastbound = (...numbers: number[]) => numbers.map((at) => ({ lat: eastLat, lon: junctions[at] + 0.002 }))
const westbound = (...numbers: number[]) => eastbound(...numbers).map(({ lon }) => ({ lat: westLat, lon }))

test.each([
    ['unlimited', undefined, 130],
    ['limit120', undefined, 120],
    ['limit60', undefined, 60],
    ['unlimited', { kind: 'car' }, 130],
    ['unlimited', { kind: 'car', topSpeedKmh: 250 }, 130],
    ['unlimited', { kind: 'trailer', topSpeedKmh: 100.4 }, 100],
    ['unlimited', { kind: 'truck' }, 80],
    ['limit60', { kind: 'truck' }, 60],
])('the %s motorway is driven by %j at %i km/h', async (road, vehicle, kmh) => {
    const { route } = await check(endsOf(TAGGED_ROADS[road]), { vehicle })
    expect((3.6 * route.distanceM) / route.durationS).toBeCloseTo(kmh, 0)
})

test.each([
    ['ferry', true, false],
    ['nightBan', false, true],
    ['limit120', false, false],
])('the %s road is said to have a ferry: %s, and timed bans: %s', async (road, hasFerry, hasTimedBans) => {
    expect((await check(endsOf(TAGGED_ROADS[road]))).route).toMatchObject({ hasFerry, hasTimedBans })
})

describe('a trip eastwards', () => {
    const nearerWest = westLat - 0.00005
    test.each([
        ['between the carriageways', nearerWest, undefined, eastLat],
        ['between them, heading west', nearerWest, 268, westLat],
        ['right on the westbound one', westLat, undefined, westLat],
        ['on the westbound one, but heading east', westLat, 95, eastLat],
    ])('that starts %s', async (_, lat, heading, startLat) => {
        const { route } = await check([{ lat, lon: 8.03, heading }, ...eastbound(4)])
        expect(route.polyline[0].lat).toBe(startLat)
    })

    test('that ends between the carriageways does not turn round', async () => {
        const { route } = await check([...eastbound(0), { lat: nearerWest, lon: 8.07 }])
        expect(route.polyline.at(-1).lat).toBe(eastLat)
    })

    test.each([undefined, 90])(
        'keeps its carriageway when a through point with heading %s has moved',
        async (heading) => {
            const through = [
                { lat: heading === undefined ? eastLat + 0.00004 : westLat, lon: 8.05, heading, afterPoint: 0 },
            ]
            const [plain, kept] = await Promise.all([check(eastbound(0, 4)), check(eastbound(0, 4), { through })])
            expect(kept.route.distanceM).toBe(plain.route.distanceM)
        }
    )
})

test.each([[[3, 149]], [[3, 26, 50, 76, 100, 126, 149]]])(
    'a trip over junctions %j gets round all of its many closures',
    async (stops) => {
        const points = eastbound(...stops).with(-1, { lat: 50.99, lon: junctions[149] })
        expect((await check(points)).verdict.counts.closures).toBe(CLOSURES)

        const avoiding = await check(points, { avoidClosures: true })
        expect([avoiding.detour.status, avoiding.verdict.counts.closures]).toEqual(['found', 0])
        expect((await check(points, { through: avoiding.detour.via })).verdict.counts.closures).toBe(0)

        const [, round] = await options(points)
        expect([round.isWayRound, round.avoids.length, round.verdict.counts.closures]).toEqual([true, CLOSURES, 0])
    }
)

test('a passage that is too narrow for the vehicle gets a way round, and says what is off the motorway', async () => {
    const points = eastbound(0, 4)
    expect((await options(points, { vehicle: { kind: 'car' } })).some(({ isWayRound }) => isWayRound)).toBe(false)

    const [usual, round] = await options(points, { vehicle: { kind: 'truck' } })
    expect([usual.verdict.level, round.verdict.level]).toEqual(['closed', 'clear'])
    expect(round).toMatchObject({
        isWayRound: true,
        via: ['B 904'],
        deviations: [
            { leaves: { roadId: 'A904', lon: junctions[2] }, roads: ['B 904'], rejoins: { lon: junctions[3] } },
        ],
    })
    expect(round.offMotorwayM).toBeCloseTo(1400, -2)
})

test.each([
    [40, ['closed', 'clear']],
    [7.5, ['restricted']],
])('at a weight limit of 7.5 t, a truck of %d t with a stop has the ways %j', async (weightT, levels) => {
    const ways = await options(westbound(18, 15, 1), { vehicle: { kind: 'truck', weightT } })
    expect(ways.map(({ verdict }) => verdict.level)).toEqual(levels)
})

test('a long jam gets a way past it that leaves the motorway for no more than the jam, and a short one gets none', async () => {
    const [usual, past] = await options(westbound(120, 80))
    expect([usual.verdict.delayS, past.verdict.delayS]).toEqual([2400, 0])
    expect(past).toMatchObject({
        via: ['B 904'],
        deviations: [{ leaves: { lon: junctions[100] }, rejoins: { lon: junctions[99] } }],
    })
    expect(await options(westbound(60, 20))).toMatchObject([{ verdict: { delayS: 240 } }])
})
