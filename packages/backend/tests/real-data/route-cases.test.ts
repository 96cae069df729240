import { describe, expect, test } from 'vitest'

import { backendForFile } from '../support/index.ts'
import { cityPairs, onRecording, readCases } from '../support/recordings.ts'

import { checkBetween, checkPoints, entryFor } from './trips.ts'

const backends = {
    recorded: await backendForFile(onRecording('recorded')),
    'recorded-jams-2026': await backendForFile(onRecording('recorded-jams-2026')),
}

// Which way a ramp that we do not take faces makes no difference to a driver.
const comparable = (relevance, onRamp) => (onRamp && relevance === 'other-direction' ? 'not-passed' : relevance)

test.each(readCases('route-checks'))('$name at $departAt has every label', async (labelled) => {
    const answer = await checkPoints(backends[labelled.feed], labelled.points, { departAt: labelled.departAt })
    expect(answer.route.roads.filter((roadId) => labelled.roads.includes(roadId))).toEqual([...new Set(labelled.roads)])
    for (const { id, relevance, alongM } of labelled.expect) {
        const entry = entryFor(answer, id)
        expect(entry?.relevance, id).toBe(comparable(relevance, entry?.item.onRamp))
        if (alongM !== undefined) expect(Math.abs(entry.alongM - alongM), id).toBeLessThan(1000 + 0.003 * alongM)
    }
})

test('95 % of the undisputed road distances are met within 10 %', async () => {
    const pairs = cityPairs().filter(({ disputed }) => !disputed)
    let met = 0
    for (const { points, km } of pairs) {
        const { route } = await checkPoints(backends.recorded, points)
        if (Math.abs(route.distanceM / 1000 - km) <= km / 10) met += 1
    }
    expect(met / pairs.length).toBeGreaterThanOrEqual(0.95)
})

test('Wuppertal to Schwerte counts one jam that was reported twice once', async () => {
    const { verdict } = await checkBetween(backends['recorded-jams-2026'], ['Wuppertal', 'Schwerte'])
    expect(verdict).toMatchObject({ level: 'delayed', delayS: 8 * 60, counts: { warnings: 2 } })
})

describe('a point at fault is named', () => {
    const [HAMBURG, SYLT, MAASTRICHT] = [
        { lat: 53.55, lon: 10 },
        { lat: 54.907, lon: 8.31 },
        { lat: 50.85, lon: 5.69 },
    ]

    test.each([
        ['an island as the start', [SYLT, HAMBURG], 'point-unreachable', 0],
        ['an island as the destination', [HAMBURG, SYLT], 'point-unreachable', 1],
        ['a stop 21 km abroad', [HAMBURG, MAASTRICHT, HAMBURG], 'point-off-map', 1],
    ])('%s', async (_, points, code, pointIndex) => {
        expect((await checkPoints(backends.recorded, points)).error).toMatchObject({ code, pointIndex })
    })
})

test('district roads round Augsburg are no motorways', async () => {
    const { route } = await checkBetween(backends.recorded, ['Fischach', 'Zusmarshausen', 'Welden', 'Gablingen'])
    expect(route.roads.filter((roadId) => roadId !== 'A8')).toEqual([])
})
