import { METRES_PER_DEGREE, metresPerDegreeEast, pathThrough, SECTION_OF_KIND } from '@motorway-traffic/shared'

import { inventedReport } from '../../../shared/tests/invented-report.ts'
import { measureRoute } from '../../src/modules/route-check/geometry/route-line.ts'
import { createEntryIndex } from '../../src/modules/route-check/matching/entry-index.ts'
import { createRouteMatcher } from '../../src/modules/route-check/matching/route-matcher.ts'

/** Positions are metres east and north. The A 7 runs north at x = 0 and south at x = -15. */
export const at = ([x, y]) => ({ lat: 52 + y / METRES_PER_DEGREE, lon: 10 + x / metresPerDegreeEast(52) })

export const north = (fromY, toY) => [
    [0, fromY],
    [0, toY],
]
export const south = (fromY, toY) => [
    [-15, fromY],
    [-15, toY],
]

export const motorway = (corners, ...roadIds) => ({
    corners,
    kind: 'motorway',
    roadIds: roadIds.length ? roadIds : ['A7'],
})
export const ramp = (corners) => ({ corners, kind: 'ramp', roadIds: [] })
export const street = (corners) => ({ corners, kind: 'other', roadIds: [] })

/** Each piece takes a minute. Where pieces join, the vertex is there twice. */
export const routeOver = (...pieces) => {
    const path = []
    const edges = pieces.map(({ corners, kind, roadIds }, index) => {
        const firstVertex = path.length
        path.push(...corners.map(at))
        return { firstVertex, startS: index * 60, kind, roadIds }
    })
    return measureRoute({ path: pathThrough(path), edges, durationS: pieces.length * 60, legStarts: [0] })
}

export const reportAlong = (corners, fields = {}) => {
    const extentCoords = corners.map(at)
    const extentKind = corners.length > 1 ? 'line' : 'point'
    const item = inventedReport({ ...extentCoords[0], extentCoords, extentKind, ...fields })
    return { section: SECTION_OF_KIND[item.kind], item }
}

export const restAreaAt = (position, fields = {}) => ({
    section: 'parking',
    item: { id: 'rest', name: 'Fuchsloch', roadId: 'A7', direction: '', ...at(position), ...fields },
})

const TOWNS = { Nordstadt: at([0, 90_000]), Südheim: at([0, -90_000]) }

export const matcherFor = (line) => {
    const index = createEntryIndex()
    return {
        index,
        entries: createRouteMatcher(line, index, (name) => TOWNS[name] ?? null),
    }
}

export const match = (line, ...added) => {
    const { index, entries } = matcherFor(line)
    index.apply({ added, removed: [] })
    return entries()
}

export const relevanceOf = (line, entry) => match(line, entry).map(({ relevance }) => relevance)
