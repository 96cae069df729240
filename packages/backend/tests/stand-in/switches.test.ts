import { MINUTE_MS, type ParkingArea, SECTIONS } from '@motorway-traffic/shared'
import { afterEach, expect, test } from 'vitest'

import { backendForFile, backendForTest, movableClock } from '../support/index.ts'

import { checkTrip } from './trips.ts'

const clock = movableClock('2027-05-12T10:00:00+02:00')
const backend = await backendForFile({ clock })
const check = () => checkTrip(backend, 'Köln', 'Berlin')
const restAreas = async (): Promise<ParkingArea[]> => (await backend.get('/parking?roadId=A2')).body.items

afterEach(() => backend.setSwitches({}))

test.each(SECTIONS)('an error in %s takes away that section alone, until the reset', async (section) => {
    const before = await check()
    await backend.setSwitches({ errors: [section] })
    const failed = await check()
    await backend.setSwitches({})

    expect(failed.sections).toEqual({ ...before.sections, [section]: { status: 'failed', fetchedAt: null } })
    expect(new Set(failed.items.map((item) => item.section))).toEqual(new Set(SECTIONS.filter((it) => it !== section)))
    expect((await check()).items).toEqual(before.items)
})

test('stale data keeps its items, and is too old for a verdict', async () => {
    await backend.setSwitches({ stale: ['warnings'] })
    const { sections, verdict } = await check()

    expect(sections.warnings).toEqual({ status: 'stale', fetchedAt: new Date(clock() - 20 * MINUTE_MS).toISOString() })
    expect(verdict).toMatchObject({ level: 'unknown', unchecked: ['warnings'], delayS: 840 })
})

test('counts keep the age that was set while time passes', async () => {
    await backend.setSwitches({ countAgeMinutes: 20 })
    clock.advance(90 * MINUTE_MS)

    expect((await restAreas()).find(({ name }) => name === 'Lipperland Ost')).toMatchObject({
        liveTruckFree: 12,
        liveUpdatedAt: new Date(clock() - 20 * MINUTE_MS).toISOString(),
    })
})

test('null counts leave the rest areas listed', async () => {
    await backend.setSwitches({ nullCounts: true })

    expect(new Set((await restAreas()).map(({ liveTruckFree }) => liveTruckFree))).toEqual(new Set([null]))
})

test('a delay holds back only the answers that cover its section', async () => {
    const slow = await backendForTest()
    await slow.setSwitches({ delaysMs: { parking: 60_000 } })
    const impatient = () => ({ signal: AbortSignal.timeout(500) })

    await expect(slow.request('/parking?roadId=A2', impatient())).rejects.toMatchObject({ name: 'TimeoutError' })
    expect((await slow.get('/charging?roadId=A2')).status).toBe(200)
})

test('a delayed answer is whole when it comes', async () => {
    const before = await check()
    await backend.setSwitches({ delaysMs: { closures: 50 } })

    expect(await check()).toEqual(before)
})

test.each([{ errors: ['weather'] }, { delaysMs: { parking: -1 } }, { nullcounts: true }])(
    '%j is refused and changes nothing',
    async (switches) => {
        await backend.setSwitches({ errors: ['parking'] })
        const { status, body } = await backend.put('/stand-in', switches)

        expect([status, body.error.code]).toEqual([400, 'invalid-request'])
        expect(await restAreas()).toEqual([])
    }
)
