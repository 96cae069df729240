import { describe, expect, test } from 'vitest'

import {
    match,
    matcherFor,
    motorway,
    north,
    ramp,
    relevanceOf,
    reportAlong,
    routeOver,
    south,
    street,
} from './drawn-roads.ts'

const EXIT = [
    [0, 5000],
    [12, 5100],
    [60, 5250],
    [200, 5350],
]
const through = routeOver(motorway(north(0, 20_000)))
const exiting = routeOver(
    motorway(north(0, 5000)),
    ramp(EXIT),
    street([
        [200, 5350],
        [3000, 5350],
    ])
)

describe('a main-line report', () => {
    test.each([
        ['on our carriageway', north(2000, 3000), ['affects']],
        ['of twenty metres', north(2000, 2020), ['affects']],
        ['on the opposite one', south(3000, 2000), ['other-direction']],
        [
            'on a carriageway that has moved by 40 m',
            [
                [40, 2000],
                [40, 3000],
            ],
            ['affects'],
        ],
        [
            'on a motorway that has moved by 300 m',
            [
                [300, 2000],
                [300, 4000],
            ],
            ['affects'],
        ],
        ['just past our exit', north(5000, 9000), ['not-passed']],
        ['that starts a little before our exit', north(4950, 9000), ['not-passed']],
        ['that starts well before our exit', north(4500, 9000), ['affects']],
        ['further on', north(7000, 9000), []],
    ])('%s', (_, corners, relevance) => {
        expect(relevanceOf(exiting, reportAlong(corners))).toEqual(relevance)
    })

    test('is found where we join it, however far back it starts', () => {
        const joining = routeOver(
            street([
                [1000, 0],
                [0, 0],
            ]),
            motorway(north(0, 20_000))
        )
        const [entry] = match(joining, reportAlong(north(-60_000, 5000)))
        expect(entry.alongM).toBeLessThan(1250)
        expect(entry.untilM).toBeCloseTo(6000, -2)
        expect(entry.share).toBeCloseTo(5 / 65, 1)
    })

    test('belongs to the road that it lies on, not the one it is filed under', () => {
        const crossing = [
            [-300, 4000],
            [3000, 4000],
        ]
        const misfiled = reportAlong(crossing, { roadId: 'A7' })
        const onA96 = routeOver(
            motorway(
                [
                    [-9000, 4000],
                    [9000, 4000],
                ],
                'A96'
            )
        )
        expect(match(onA96, misfiled)).toMatchObject([{ relevance: 'affects', drivenRoadId: 'A96' }])
        expect(relevanceOf(through, misfiled)).toEqual(['not-passed'])
    })

    test('of a namesake abroad is not on our road', () => {
        expect(match(through, reportAlong(north(-500_000, -499_000)))).toEqual([])
    })

    test('on a motorway that merges into ours ends where we begin to share it', () => {
        expect(
            relevanceOf(
                through,
                reportAlong([
                    [900, 1000],
                    [40, 3500],
                    [0, 4000],
                ])
            )
        ).toEqual([])
    })

    test('does not affect a street beside it', () => {
        const frontage = routeOver(
            street([
                [25, 0],
                [25, 9000],
            ]),
            motorway(north(9000, 20_000))
        )
        expect(relevanceOf(frontage, reportAlong(north(2000, 6000)))).toEqual(['not-passed'])
    })
})

describe("a ramp's report", () => {
    const closedRamp = (corners) => reportAlong(corners, { kind: 'closure', subtype: 'ramp', onRamp: true })

    test.each([
        ['drawn on the ramp', EXIT],
        ['drawn from the main carriageway onto the ramp', [[0, 4600], ...EXIT]],
        [
            'on a short piece of the ramp',
            [
                [12, 5100],
                [24, 5137],
            ],
        ],
    ])('%s affects only those who take it', (_, corners) => {
        expect(relevanceOf(exiting, closedRamp(corners))).toEqual(['affects'])
        expect(relevanceOf(through, closedRamp(corners))).toEqual(['not-passed'])
    })

    test('drawn wholly on the main carriageway does not close it', () => {
        expect(relevanceOf(through, closedRamp(north(4000, 4400)))).toEqual(['not-passed'])
    })

    test('does not affect the ramp that forks from it', () => {
        expect(
            relevanceOf(
                exiting,
                closedRamp([
                    [60, 5250],
                    [90, 5300],
                    [90, 5600],
                ])
            )
        ).toEqual(['not-passed'])
    })
})

describe('a route that turns round', () => {
    const turn = [
        ramp([
            [0, 9000],
            [-15, 9000],
        ]),
    ]
    const outAndBack = [motorway(north(0, 9000)), ...turn, motorway(south(9000, 0))]
    const reports = [reportAlong(north(2000, 3000), { id: 'out' }), reportAlong(south(3000, 2000), { id: 'back' })]
    const summary = (line) =>
        match(line, ...reports).map(({ item, relevance, alongM }) => [item.id, relevance, Math.round(alongM / 1000)])

    test('finds each report on the leg that it affects', () => {
        expect(summary(routeOver(...outAndBack))).toEqual([
            ['out', 'affects', 2],
            ['back', 'affects', 15],
        ])
    })

    test('lists twice what it drives twice', () => {
        const again = routeOver(
            ...outAndBack,
            ramp([
                [-15, 0],
                [0, 0],
            ]),
            motorway(north(0, 9000))
        )
        expect(summary(again).filter(([id]) => id === 'out')).toEqual([
            ['out', 'affects', 2],
            ['out', 'affects', 20],
        ])
    })
})

describe('the feed', () => {
    test('filing one report under two roads lists it once', () => {
        const copies = ['A7', 'A39'].map((roadId) => reportAlong(north(1000, 2000), { roadId }))
        expect(match(through, ...copies)).toHaveLength(1)
        expect(match(through, ...copies)).toEqual(match(through, ...copies.toReversed()))
    })

    test('changing reaches a route that was matched before', () => {
        const { index, entries } = matcherFor(through)
        const [old, fresh] = ['old', 'fresh'].map((id) => reportAlong(north(1000, 2000), { id }))
        index.apply({ added: [old], removed: [] })
        expect(entries()).toMatchObject([{ item: { id: 'old' } }])
        index.apply({ added: [fresh], removed: [old] })
        expect(entries()).toMatchObject([{ item: { id: 'fresh' } }])
    })
})
