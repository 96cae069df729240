import { expect, it } from 'vitest'

import { mockOperatorForTest, replyWith } from '../support/mock-operator.ts'
import { rawRoadworks } from '../support/operator-items.ts'

import { backendOn, checkTrip } from './live-set-up.ts'

it.each([
    ['listed, with nothing on it', { roads: ['A7'] }, null, [], 'clear'],
    ['not listed, with items', { roads: ['A2'], 'A7/roadworks': [rawRoadworks()] }, null, [], 'clear'],
    ['not listed, with empty lists', { roads: ['A2'] }, null, ['A7'], 'unknown'],
    ['not listed, and not found', { roads: ['A2'] }, /A7/, ['A7'], 'unknown'],
    ['empty while the list of roads fails', {}, /roads/, ['A7'], 'unknown'],
])('a motorway that is %s', async (_, lists, notFound, uncoveredRoads, level) => {
    const operator = await mockOperatorForTest(lists)
    if (notFound !== null) operator.fail(notFound, replyWith(404))
    const backend = await backendOn(operator.url)

    expect(await checkTrip(backend)).toMatchObject({ uncoveredRoads, verdict: { level } })
})
