import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { HOUR_MS } from '@motorway-traffic/shared'
import { expect, it } from 'vitest'

import { SetupFailure } from '../../src/common/errors.ts'
import { dirForTest } from '../support/index.ts'
import { rawClosure, rawRestArea } from '../support/operator-items.ts'

import { backendOn, checkTrip, idsOf, reportsOf } from './live-set-up.ts'

const recordingOf = async (files: Record<string, unknown>) => {
    const folder = await dirForTest()
    for (const [name, content] of Object.entries(files)) {
        await mkdir(dirname(join(folder, name)), { recursive: true })
        await writeFile(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content))
    }
    return folder
}

it('is always fresh, takes a missing list for empty, and knows a road by its folder', async () => {
    const backend = await backendOn(
        await recordingOf({
            'roads.json': { roads: ['A2'] },
            'A255/closure.json': { closure: [rawClosure()] },
            'A2/parking_lorry.json': { parking_lorry: [rawRestArea()] },
            'parking-live.json': [{ id: rawRestArea().identifier, free: { truck: 3 } }],
        })
    )
    backend.clock.advance(5 * HOUR_MS)
    const now = new Date(backend.clock()).toISOString()
    const fresh = { status: 'ok', fetchedAt: now }

    expect(idsOf((await backend.get('/roads')).body)).toEqual(['A2', 'A255'])
    expect(await reportsOf(backend, 'A255')).toMatchObject({
        source: 'recorded',
        items: [{}],
        sections: { warnings: fresh, closures: fresh },
    })
    expect((await backend.get('/parking?roadId=A2')).body.items).toMatchObject([
        { liveTruckFree: 3, liveUpdatedAt: now },
    ])
})

it.each([
    ['lists', { 'roads.json': { roads: ['A7'] } }, [], 'clear'],
    ['does not list', { 'roads.json': { roads: ['A2'] } }, ['A7'], 'unknown'],
    ['cannot list, having no roads.json', { 'A2/closure.json': { closure: [] } }, [], 'clear'],
])('judges a trip on a motorway that it %s', async (_, files, uncoveredRoads, level) => {
    const backend = await backendOn(await recordingOf(files))
    expect(await checkTrip(backend)).toMatchObject({ uncoveredRoads, verdict: { level } })
})

it.each(['', '{"closure":[', '{"warning":[]}'])('fails the section of a file that holds "%s"', async (content) => {
    const backend = await backendOn(await recordingOf({ 'roads.json': { roads: ['A2'] }, 'A7/closure.json': content }))
    expect((await checkTrip(backend)).verdict).toMatchObject({ level: 'unknown', unchecked: ['closures'] })
    expect((await reportsOf(backend, 'A2')).sections.closures.status).toBe('ok')
})

it('refuses to start on what is no feed', async () => {
    const empty = await recordingOf({})
    const addresses = [
        empty,
        join(empty, 'missing'),
        await recordingOf({ 'roads.json': '{' }),
        'http://',
        'http://127.0.0.1/?key=1',
    ]
    for (const address of addresses) await expect(backendOn(address)).rejects.toThrow(SetupFailure)
})
