import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { SECTIONS } from '@motorway-traffic/shared'
import { expect } from 'vitest'

import type { Pace } from '../../src/sources/operator/index.ts'
import { DEFAULT_PACE } from '../../src/sources/operator/live/pace.ts'
import { writeOsmPbf } from '../../src/sources/stand-in/osm-pbf-writer.ts'
import { emptyDir } from '../support/data-dirs.ts'
import {
    backendForTest,
    cachedMap,
    dirForTest,
    movableClock,
    preparedDataDir,
    type TestBackend,
} from '../support/index.ts'

import { NOW } from './read-item.ts'

const mapDir = await emptyDir()

/** One carriageway of an A 7, southwards. The invented items lie further north, so a trip along it is clear. */
const MAP = join(mapDir, 'one-motorway.osm.pbf')
const nodes = Array.from({ length: 21 }, (_, index) => ({ id: index + 1, lat: 51.8 - index * 0.01, lon: 10.1 }))
await writeOsmPbf(MAP, {
    nodes: [...nodes, { id: 100, lat: 51.8, lon: 10.11, tags: { place: 'town', name: 'Nordstadt' } }],
    ways: [{ id: 1, refs: nodes.map(({ id }) => id), tags: { highway: 'motorway', oneway: 'yes', ref: 'A 7' } }],
})
await cachedMap(MAP)
await rm(mapDir, { recursive: true })

export const everyMs = (ms: number) =>
    Object.fromEntries([...SECTIONS, 'roads', 'counts'].map((name) => [name, ms])) as Pace['refreshMs']

export const BRISK: Partial<Pace> = { refreshMs: everyMs(150), firstRetryMs: 50 }

export const dataDirWithMap = () => dirForTest(() => preparedDataDir(MAP))

export const backendOn = async (
    feed: string,
    {
        pace,
        dataDir,
        clock = movableClock(NOW),
    }: { pace?: Partial<Pace>; dataDir?: string; clock?: ReturnType<typeof movableClock> } = {}
) => {
    const backend = await backendForTest({
        feed,
        dataDir: dataDir ?? (await dataDirWithMap()),
        clock,
        pace: { ...DEFAULT_PACE, ...pace },
    })
    return { ...backend, clock }
}

export const reportsOf = async (backend: TestBackend, roadId = 'A7') =>
    (await backend.get(`/reports?roadId=${roadId}`)).body

export const checkTrip = async (backend: TestBackend) =>
    (await backend.post('/route-check', { points: [51.79, 51.61].map((lat) => ({ lat, lon: 10.1 })) })).body

export const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id)

export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 15_000, interval: 25 })

/** Fields that move an invented item onto the trip. */
export const ON_THE_TRIP = {
    coordinate: { lat: 51.75, long: 10.1 },
    geometry: {
        type: 'LineString',
        coordinates: [
            [10.1, 51.75],
            [10.1, 51.7],
        ],
    },
}
