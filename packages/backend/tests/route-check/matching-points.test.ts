import { describe, expect, test } from 'vitest'

import { match, motorway, north, ramp, relevanceOf, reportAlong, restAreaAt, routeOver, south } from './drawn-roads.ts'

const northbound = routeOver(motorway(north(0, 20_000)))
const southbound = routeOver(motorway(south(20_000, 0)))
const exiting = routeOver(
    motorway(north(0, 5000)),
    ramp([
        [0, 5000],
        [60, 5250],
        [200, 5350],
    ])
)
const NORTHWARDS = { from: 'Südheim', to: 'Nordstadt' }
const SOUTHWARDS = { from: 'Nordstadt', to: 'Südheim' }

describe('a report with two end points', () => {
    const between = (corners) => reportAlong(corners, { extentKind: 'ends' })

    test('runs from the first to the second', () => {
        expect(relevanceOf(northbound, between(north(2000, 9000)))).toEqual(['affects'])
        expect(relevanceOf(southbound, between(north(2000, 9000)))).toEqual(['other-direction'])
    })

    test('follows the road round a bend', () => {
        const bend = routeOver(
            motorway([
                [0, 0],
                [0, 4000],
                [4000, 4000],
            ])
        )
        expect(
            match(
                bend,
                between([
                    [0, 1000],
                    [3000, 4000],
                ])
            )
        ).toMatchObject([{ relevance: 'affects', share: 1 }])
    })

    test.each([
        ['leave it halfway', north(3000, 7000), 0.5],
        ['join it halfway', north(-2000, 2000), 0.5],
        ['drive only its middle', north(-2500, 7500), 0.5],
    ])('counts in part when we %s', (_, corners, share) => {
        expect(match(exiting, between(corners))).toMatchObject([{ relevance: 'affects', share }])
    })

    test('is not met when it starts past our exit, or when only its middle faces us', () => {
        expect(relevanceOf(exiting, between(north(5200, 9000)))).toEqual(['not-passed'])
        expect(relevanceOf(exiting, between(south(7500, -2500)))).toEqual([])
    })
})

describe('a report at one point', () => {
    test.each([
        ['on our carriageway', 0, null, 'affects', false],
        ['across the median', -15, null, 'other-direction', false],
        ['in the median, named our way', -7, NORTHWARDS, 'affects', false],
        ['in the median, named the other way', -7, SOUTHWARDS, 'other-direction', false],
        ['in the median, with no direction', -7, null, 'affects', true],
        ['in the median, between unknown towns', -7, { from: 'Hier', to: 'Dort' }, 'affects', true],
        ['across the median but named our way', -15, NORTHWARDS, 'affects', true],
    ])('%s', (_, x, direction, relevance, directionUnknown) => {
        expect(match(northbound, reportAlong([[x, 3000]], { direction }))).toMatchObject([
            { relevance, directionUnknown },
        ])
    })

    test('on a motorway that crosses ours is not listed', () => {
        expect(match(northbound, reportAlong([[0, 3000]], { roadId: 'A2' }))).toEqual([])
    })

    test('on a ramp may be the one that we take there, but never closes the main carriageway', () => {
        const closure = reportAlong([[0, 5050]], { onRamp: true })
        expect(match(exiting, closure)).toMatchObject([{ relevance: 'affects', directionUnknown: true }])
        expect(relevanceOf(northbound, closure)).toEqual(['not-passed'])
    })
})

describe('a rest area', () => {
    test('is ours on our right, and reversing the route swaps a facing pair', () => {
        const pair = [restAreaAt([70, 3000], { id: 'east' }), restAreaAt([-85, 3000], { id: 'west' })]
        const ours = (line) =>
            match(line, ...pair).flatMap(({ relevance, item }) => (relevance === 'affects' ? item.id : []))
        expect([ours(northbound), ours(southbound)]).toEqual([['east'], ['west']])
    })

    test('on the left but signed our way is shown, as in doubt', () => {
        const [entry] = match(northbound, restAreaAt([-85, 3000], { direction: 'Nordstadt' }))
        expect(entry).toMatchObject({ relevance: 'affects', directionUnknown: true })
    })

    test('past our exit is not passed, and one over 500 m away is not listed', () => {
        expect(relevanceOf(exiting, restAreaAt([50, 5400]))).toEqual(['not-passed'])
        expect(relevanceOf(northbound, restAreaAt([550, 3000]))).toEqual([])
    })
})

test.each([
    ['its name and direction against its position', -85, 'Fuchsloch Ost (2)', 'Nordstadt', 'affects'],
    ['its name against its position', 70, 'Fuchsloch West', '', 'other-direction'],
    ['its direction against its position', 70, 'Fuchsloch', 'Südheim', 'other-direction'],
    ['its position and direction against its name', 70, 'Fuchsloch-West', 'Nordstadt', 'affects'],
    ['its position, where the name points along the road', 70, 'Fuchsloch Süd', '', 'affects'],
])('a charger is placed by %s', (_, x, name, direction, relevance) => {
    const charger = { ...restAreaAt([x, 3000], { name, direction }), section: 'charging' }
    expect(match(northbound, charger)).toMatchObject([{ relevance, directionUnknown: false }])
})

test.each([-300, 300])('a charger in the town, %i m to the right, may be reached from our side', (x) => {
    const charger = { ...restAreaAt([x, 3000], { name: 'Mühlweg 4', direction: '' }), section: 'charging' }
    expect(match(northbound, charger)).toMatchObject([{ relevance: 'affects', directionUnknown: true }])
})
