import fc from 'fast-check'
import { expect, test } from 'vitest'

import { match, motorway, reportAlong, routeOver } from './drawn-roads.ts'

const CORNERS = 30

/** Both carriageways of a winding motorway, each in its direction of travel. */
const carriageways = fc
    .array(fc.tuple(fc.integer({ min: -12, max: 12 }), fc.integer({ min: 80, max: 900 })), {
        minLength: CORNERS,
        maxLength: CORNERS,
    })
    .map((steps) => {
        let [x, y, angle] = [0, 0, 0]
        const corners = steps.map(([turnDegrees, lengthM]) => {
            angle += (turnDegrees * Math.PI) / 180
            ;[x, y] = [x + lengthM * Math.sin(angle), y + lengthM * Math.cos(angle)]
            return { ours: [x, y], theirs: [x - 15 * Math.cos(angle), y + 15 * Math.sin(angle)] }
        })
        return { out: corners.map(({ ours }) => ours), back: corners.map(({ theirs }) => theirs).reverse() }
    })

const reportPlaces = fc.array(
    fc.record({
        side: fc.constantFrom('out', 'back'),
        first: fc.nat(CORNERS - 6),
        corners: fc.integer({ min: 2, max: 6 }),
        hasLine: fc.boolean(),
    }),
    { minLength: 1, maxLength: 8 }
)

const forAnyRoad = (holds) => {
    const property = fc.property(carriageways, reportPlaces, (road, places) => {
        const reports = places.map(({ side, first, corners, hasLine }, index) => {
            const line = road[side].slice(first, first + corners)
            const id = `${side}-${index}`
            return hasLine ? reportAlong(line, { id }) : reportAlong([line[0], line.at(-1)], { id, extentKind: 'ends' })
        })
        holds(road, reports)
    })
    fc.assert(property, { seed: 2027, numRuns: 150 })
}

const byId = (entries) => Object.fromEntries(entries.map((entry) => [entry.item.id, entry]))

test('reversing a route swaps the directions', () => {
    forAnyRoad((road, reports) => {
        for (const side of ['out', 'back']) {
            const found = byId(match(routeOver(motorway(road[side])), ...reports))
            for (const { item } of reports) {
                expect(found[item.id].relevance).toBe(item.id.startsWith(side) ? 'affects' : 'other-direction')
            }
        }
    })
})

test('extra and repeated vertices change nothing', () => {
    forAnyRoad(({ out }, reports) => {
        const denser = out.flatMap(([x, y], index) => {
            const [nextX, nextY] = out[index + 1] ?? [x, y]
            return [
                [x, y],
                [x, y],
                [x + (nextX - x) / 3, y + (nextY - y) / 3],
            ]
        })
        const [plain, dense] = [out, denser].map((corners) => byId(match(routeOver(motorway(corners)), ...reports)))
        for (const { item } of reports) {
            expect(dense[item.id].relevance).toBe(plain[item.id].relevance)
            expect(Math.abs(dense[item.id].alongM - plain[item.id].alongM)).toBeLessThanOrEqual(2)
        }
    })
})

test('the order of the feed changes nothing', () => {
    forAnyRoad(({ out }, reports) => {
        const line = routeOver(motorway(out))
        expect(match(line, ...reports.toReversed())).toEqual(match(line, ...reports))
    })
})
