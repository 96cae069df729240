import { execFileSync } from 'node:child_process'

import { expect, test } from 'vitest'

import { runCommand } from '../support/command.ts'
import { backendForTest, dirForTest, realData } from '../support/index.ts'
import { FEEDBACK } from '../support/requests.ts'

const ACROSS_HEIDELBERG = [
    { lat: 49.449, lon: 8.66 },
    { lat: 49.378, lon: 8.66 },
]

test("the first release's data folder serves, keeps its feedback, and gains junctions by a new import", async () => {
    const dataDir = await dirForTest()
    execFileSync('tar', ['-xzf', realData('released/data-folder.tar.gz'), '-C', dataDir])
    const readFeedback = async () => (await runCommand(['feedback', '--data-dir', dataDir])).stdout
    const released = await readFeedback()
    const lines = []

    const feed = realData('operator/recorded-july')
    const backend = await backendForTest({ dataDir, feed, onProgress: (line) => lines.push(line) })
    const firstFor = async (query) => (await backend.get(`/places?q=${query}`)).body.items[0]

    expect(lines).toEqual([expect.stringMatching(/Importing it again would add exits/)])
    expect(await firstFor('Philosophenweg 12')).toMatchObject({ kind: 'address' })
    expect((await backend.post('/route-check', { points: ACROSS_HEIDELBERG })).status).toBe(200)
    expect((await backend.post('/feedback', FEEDBACK)).status).toBe(201)

    await runCommand(['import', '--map', realData('map/heidelberg.osm.pbf'), '--data-dir', dataDir])

    await expect.poll(() => firstFor('Ausfahrt Dossenheim')).toMatchObject({ motorwayKind: 'exit' })
    expect((await backend.post('/route-check', { points: ACROSS_HEIDELBERG })).status).toBe(200)
    const kept = await readFeedback()
    expect(released).not.toContain('No feedback')
    for (const text of [released.trim(), FEEDBACK.message]) expect(kept).toContain(text)
})
