import '../../src/i18n'

import { REPORT_SECTIONS, type Report, type RouteReport, SECTION_OF_KIND } from '@motorway-traffic/shared'

import { factsText } from '../../src/components/reports/report-facts'
import { keyOf, listRows, type ListView, showsItem } from '../../src/components/route-result/list-rows'
import { remarkText, stretchText } from '../../src/components/route-result/row-text'
import { closureAt } from '../support/stored-trips'

const WORKS = { kind: 'roadworks', subtype: 'permanent', projectId: 'bridge' } as const

const met = (km: number, report: Partial<Report>, change: Partial<RouteReport> = {}) => {
    const item = closureAt(`km ${km}`, report)
    return {
        section: SECTION_OF_KIND[item.kind],
        item,
        alongM: km * 1000,
        relevance: 'affects',
        closeCall: false,
        ...change,
    } as RouteReport
}

const rowsOf = (items: RouteReport[], view: Partial<ListView> = {}) =>
    listRows(items, { sections: REPORT_SECTIONS, nearbyOpen: false, openProjects: [], ...view })
const typesOf = (items: RouteReport[], view?: Partial<ListView>) => rowsOf(items, view).map(({ type }) => type)

test("a project's roadworks share a row that opens into them, and its closures never do", () => {
    const items = [
        met(1, WORKS),
        met(2, WORKS),
        met(3, { projectId: 'bridge' }),
        met(4, { projectId: 'bridge' }),
        met(5, WORKS),
    ]
    const [project] = rowsOf(items)
    expect(typesOf(items)).toEqual(['project', 'item', 'item', 'item'])
    expect(showsItem(project, keyOf(items[1]))).toBe(true)
    expect(rowsOf(items, { openProjects: [project.key] })).toHaveLength(6)
})

test('roadworks with no project stay apart', () => {
    expect(typesOf([1, 2].map((km) => met(km, { ...WORKS, projectId: null })))).toEqual(['item', 'item'])
})

test('close calls are listed with what affects the trip, and the rest is folded away with its reason', () => {
    const items = [
        met(1, {}, { relevance: 'other-direction' }),
        met(2, {}, { relevance: 'other-time', closeCall: true }),
        met(3, {}, { relevance: 'other-time' }),
        met(4, {}, { directionUnknown: true }),
    ]
    expect(rowsOf(items)).toMatchObject([{ entry: items[1] }, { entry: items[3] }, { type: 'nearby', count: 2 }])
    expect(typesOf(items, { nearbyOpen: true })).toEqual(['item', 'item', 'nearby', 'item', 'item'])
    expect(items.map(remarkText)).toEqual([
        'Other direction',
        'Close call',
        'Not when you pass',
        'Direction not reported',
    ])
})

test('a jam is never said to be over by a later departure', () => {
    const jam = met(1, { kind: 'warning', subtype: 'jam' }, { relevance: 'other-time' })
    expect(remarkText(jam)).toBe('May have cleared by then')
})

test('what a chip hides is counted, so that the list does not look clear', () => {
    expect(rowsOf([met(1, {})], { sections: [] })).toMatchObject([{ type: 'filtered', count: 1 }])
})

test('an item that is driven twice has two keys', () => {
    expect(keyOf(met(1, { id: 'same' }))).not.toBe(keyOf(met(90, { id: 'same' })))
})

test("a project's row spans its parts and gives the tightest limits", () => {
    const first = met(1, { ...WORKS, stretch: 'Ost – Mitte', lanes: ['open', 'open'], speedLimitKmh: 60, maxWidthM: 7 })
    const last = met(2, {
        ...WORKS,
        stretch: 'Mitte – West',
        lanes: ['open', 'closed'],
        speedLimitKmh: 80,
        maxWidthM: 3.5,
    })
    const facts = (...parts: RouteReport[]) => factsText(parts.map(({ item }) => item)).replace(/\s/g, ' ')
    expect(stretchText([first, last])).toBe('Ost – West')
    expect(facts(first, last)).toBe('1 lane open · max. 60 km/h · 3.5 m wide')
    expect(facts(first)).toBe('2 lanes open · max. 60 km/h')
    expect(facts(met(3, { kind: 'warning', subtype: 'jam' }))).toBe('delay not reported')
})
