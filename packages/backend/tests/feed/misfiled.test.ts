import { expect, it } from 'vitest'

import { mockOperatorForTest } from '../support/mock-operator.ts'
import { rawCharger, rawClosure } from '../support/operator-items.ts'

import { backendOn, checkTrip, idsOf, ON_THE_TRIP, reportsOf } from './live-set-up.ts'

it("leaves out of a road's lists what the map shows to lie elsewhere, and still meets it on a trip", async () => {
    const onTheA7 = rawClosure({ identifier: 'on', ...ON_THE_TRIP })
    const offTheMap = rawClosure({ identifier: 'off', coordinate: { lat: 48, long: 11 }, geometry: null })
    const besideTheA7 = rawCharger({ identifier: 'beside', coordinate: { lat: 51.7, long: 10.13 } })
    const operator = await mockOperatorForTest({
        roads: ['A7', 'A7a', 'A12', 'A712'],
        'A7/electric_charging_station': [besideTheA7],
        'A7a/closure': [onTheA7],
        'A12/closure': [{ ...onTheA7, identifier: 'misfiled' }, offTheMap],
        'A12/electric_charging_station': [besideTheA7],
        'A712/closure': [onTheA7],
    })
    const backend = await backendOn(operator.url)
    const chargersOf = async (roadId: string) => idsOf((await backend.get(`/charging?roadId=${roadId}`)).body)

    expect([await chargersOf('A7'), await chargersOf('A12')]).toEqual([['beside'], []])
    expect(idsOf(await reportsOf(backend, 'A12'))).toEqual(['off'])
    for (const unknownToTheMap of ['A7a', 'A712'])
        expect(idsOf(await reportsOf(backend, unknownToTheMap))).toEqual(['on'])
    await backend.untilFeedLoaded()
    expect((await checkTrip(backend)).items.map(({ item }) => item.id)).toContain('misfiled')
})
