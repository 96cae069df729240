import { describe, expect, test } from 'vitest'

import { match, motorway, north, ramp, relevanceOf, reportAlong, routeOver, south, street } from './drawn-roads.ts'

const EXIT = [
    [0, 5000],
    [60, 5250],
    [200, 5350],
]
const ENTRY = [
    [200, 5050],
    [60, 5150],
    [0, 5400],
]
const across = (y) => [
    [200, y],
    [900, y],
]

const northbound = routeOver(motorway(north(0, 20_000)))
const southbound = routeOver(motorway(south(20_000, 0)))
const exiting = routeOver(motorway(north(0, 5000)), ramp(EXIT), street(across(5350)))
const entering = routeOver(street(across(5050).toReversed()), ramp(ENTRY), motorway(north(5400, 20_000)))
const changing = routeOver(motorway(north(0, 5000)), ramp(EXIT), motorway(across(5350), 'A2'))

const warning = (corners, fields) => reportAlong(corners, { kind: 'warning', subtype: 'accident', ...fields })

describe.each(['line', 'ends'])('a warning with its %s on the main carriageway', (extentKind) => {
    const shutting = (part, corners = north(3000, 4900)) => warning(corners, { extentKind, shut: [part] })
    const takesIt = (route, entry) => match(route, entry).some(({ takesShutRamp }) => takesShutRamp)

    test.each([
        ['exit', [false, true, false, false]],
        ['entry', [false, false, true, false]],
        ['side-road', [false, false, false, true]],
        ['right-lane', [false, false, false, false]],
    ])('that shuts the %s stops only those who take it', (part, expected) => {
        expect([northbound, exiting, entering, changing].map((route) => takesIt(route, shutting(part)))).toEqual(
            expected
        )
    })

    test('lies on the shut ramp, so that a way round can avoid it', () => {
        expect(match(exiting, shutting('exit'))).toMatchObject([{ alongM: 5000, relevance: 'affects' }])
    })

    test('shuts no exit further on, nor that of the other direction', () => {
        expect(takesIt(exiting, shutting('exit', north(1000, 3000)))).toBe(false)
        expect(takesIt(exiting, shutting('exit', south(5500, 4500)))).toBe(false)
    })

    test.each([
        ['exit', north(1000, 2000), { end: 'last', distanceM: 3200 }, true],
        ['entry', north(1000, 2000), { end: 'last', distanceM: 3200 }, true],
        ['exit', north(5400, 9000), { end: 'first', distanceM: 200 }, true],
        ['exit', north(3000, 4900), { end: 'last', distanceM: 6000 }, false],
        ['exit', north(7000, 8000), { end: 'last', distanceM: 3000 }, false],
    ])('finds the %s at the junction that its text places: %#', (part, corners, shutJunction, expected) => {
        const entry = warning(corners, { extentKind, shut: [part], shutJunction })
        expect(takesIt(part === 'exit' ? exiting : entering, entry)).toBe(expected)
    })

    test.each([
        [true, 'affects'],
        [false, 'other-direction'],
    ])('that shuts both directions (%s) is %s going the other way', (inBothDirections, relevance) => {
        const entry = warning(north(3000, 4900), {
            extentKind,
            shut: ['carriageway'],
            isBlocked: true,
            inBothDirections,
        })
        expect(relevanceOf(southbound, entry)).toEqual([relevance])
    })

    test('is met by a trip of 78 m inside it, but not by one on the other carriageway', () => {
        const entry = shutting('carriageway')
        expect(relevanceOf(routeOver(motorway(north(4010, 4088))), entry)).toEqual(['affects'])
        expect(relevanceOf(routeOver(motorway(south(4088, 4010))), entry)).not.toContain('affects')
    })
})

test.each([
    ['warning', 'accident', 'affects'],
    ['roadworks', 'daily', 'affects'],
    ['closure', 'ramp', 'not-passed'],
])('a %s whose line ends on a ramp, passed on the main carriageway', (kind, subtype, relevance) => {
    const entry = reportAlong([[0, 4400], ...EXIT], { kind, subtype, onRamp: true })
    expect(relevanceOf(northbound, entry)).toEqual([relevance])
    expect(relevanceOf(exiting, entry)).toEqual(['affects'])
})

test('a trip that ends 60 m into a closure meets it, and one that ends before it does not', () => {
    const closure = reportAlong(north(5000, 9000), { kind: 'closure', subtype: 'full' })
    expect(relevanceOf(routeOver(motorway(north(0, 5060))), closure)).toEqual(['affects'])
    expect(relevanceOf(routeOver(motorway(north(0, 4990))), closure)).toEqual(['not-passed'])
})
