import fc from 'fast-check'
import { expect, test } from 'vitest'

import { backendForFile, realData } from '../support/index.ts'
import { onRecording } from '../support/recordings.ts'

import { checkPoints } from './trips.ts'

const backend = await backendForFile({ ...onRecording('recorded'), map: realData('map/heidelberg.osm.pbf') })

test('an unchanged extract gives its motorways', async () => {
    const { route } = await checkPoints(backend, [
        { lat: 49.409, lon: 8.68 },
        { lat: 49.372, lon: 8.632 },
        { lat: 49.43, lon: 8.64 },
    ])
    expect(route.roads).toContain('A5')
})

test('any trip through a town is traced to its end, however short', async () => {
    const share = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000)
    const trips = fc.sample(fc.tuple(share, share, share, share, fc.constantFrom(0.002, 0.01, 0.05)), {
        seed: 5,
        numRuns: 600,
        unbiased: true,
    })
    for (const [north, east, stepNorth, stepEast, reach] of trips) {
        const start = { lat: 49.39 + 0.02 * north, lon: 8.66 + 0.05 * east }
        const end = { lat: start.lat + reach * (stepNorth - 0.5), lon: start.lon + reach * (stepEast - 0.5) }
        const { error } = await checkPoints(backend, [start, end])
        expect(error?.code, JSON.stringify([start, end])).not.toBe('internal')
    }
})
