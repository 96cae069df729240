import { expect, test } from 'vitest'

import { backendForTest } from '../support/index.ts'
import { onRecording } from '../support/recordings.ts'

test("Austria's A 12 is not in the lists of ours, and stretches that are newer than the map stay in theirs", async () => {
    const backend = await backendForTest(onRecording('recorded-evening-2025'))
    const reportsOn = async (roadId) => (await backend.get(`/reports?roadId=${roadId}`)).body.items

    expect((await reportsOn('A12')).filter(({ lat }) => lat < 52)).toEqual([])
    expect((await reportsOn('A72')).filter(({ lat }) => lat > 51.23)).not.toEqual([])
    expect((await reportsOn('A448')).filter(({ lon }) => lon > 7.39)).not.toEqual([])
    expect(await reportsOn('A99a')).not.toEqual([])
})

test('a charger 200 km north of the A 2 is not listed as on it', async () => {
    const backend = await backendForTest(onRecording('recorded'))
    const { items } = (await backend.get('/charging?roadId=A2')).body

    expect(items.length).toBeGreaterThan(10)
    expect(items.filter(({ lat }) => lat > 53)).toEqual([])
})
