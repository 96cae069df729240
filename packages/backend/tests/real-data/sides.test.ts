import { isOnOurWay } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForFile } from '../support/index.ts'
import { onRecording } from '../support/recordings.ts'

import { checkBetween, entryFor, idsOnOurWay } from './trips.ts'

const recorded = await backendForFile(onRecording('recorded'))
const jams = await backendForFile(onRecording('recorded-jams-2025'))

/** The entries of this section that both directions list, as pairs of there and back. */
const bothWays = async (backend, towns, section) => {
    const [there, back] = [await checkBetween(backend, towns), await checkBetween(backend, towns.toReversed())]
    return there.items
        .filter((entry) => entry.section === section)
        .map((entry) => [entry, entryFor(back, entry.item.id)])
        .filter((pair) =>
            pair.every((entry) => entry !== undefined && entry.relevance !== 'not-passed' && !entry.directionUnknown)
        )
}

test.each([
    ['parking', recorded, ['Lübeck', 'Köln'], 60],
    ['charging', recorded, ['Hamburg', 'Würzburg'], 20],
    ['charging', recorded, ['Oberhausen', 'Nürnberg'], 25],
    ['warnings', jams, ['Flensburg', 'Kempten'], 25],
    ['warnings', jams, ['Oberhausen', 'Passau'], 25],
    ['warnings', jams, ['Karlsruhe', 'Rosenheim'], 15],
])('each item of %s belongs to exactly one direction (%#)', async (section, backend, towns, atLeast) => {
    const pairs = await bothWays(backend, towns, section)
    expect(pairs.length).toBeGreaterThanOrEqual(atLeast)
    for (const pair of pairs) expect(pair.map(isOnOurWay).sort(), pair[0].item.id).toEqual([false, true])
})

test('driving south, the rest areas named West are ours and those named Ost are not', async () => {
    const { items } = await checkBetween(recorded, ['Bremen', 'Dortmund'])
    const named = (side) =>
        items.filter(({ section, item }) => section === 'parking' && item.name.match(new RegExp(`[ -]${side}$`)))
    expect(new Set(named('(West|W)').map(({ relevance }) => relevance))).toEqual(new Set(['affects']))
    expect(new Set(named('(Ost|O)').map(({ relevance }) => relevance))).toEqual(new Set(['other-direction']))
})

test.each([
    ['Hannover', 'Hamburg'],
    ['Nürnberg', 'Würzburg'],
    ['München', 'Stuttgart'],
    ['Kassel', 'Hannover'],
])('the warnings that name %s and %s are met in that direction only', async (...towns) => {
    const answers = [await checkBetween(jams, towns), await checkBetween(jams, towns.toReversed())]
    let compared = 0
    answers.forEach((answer, index) => {
        const [from, to] = index === 0 ? towns : towns.toReversed()
        const named = answer.items.filter(
            ({ item, relevance }) =>
                item.direction?.from === from && item.direction.to === to && relevance !== 'not-passed'
        )
        for (const { item } of named) {
            expect(idsOnOurWay(answer)).toContain(item.id)
            expect(idsOnOurWay(answers[1 - index])).not.toContain(item.id)
        }
        compared += named.length
    })
    expect(compared).toBeGreaterThan(0)
})

test("Austria's A12 does not reach a trip to Frankfurt (Oder)", async () => {
    const { route, items } = await checkBetween(jams, ['Berlin', 'Frankfurt Oder'])
    expect(route.roads).toContain('A12')
    expect(items.filter(({ item }) => item.lat < 50)).toEqual([])
})
