import { REPORT_SECTIONS } from '@motorway-traffic/shared'

import { isNew } from '../../src/components/route-list/findings'
import { listContent, type ListView } from '../../src/components/route-list/list-rows'
import { inMinutes } from '../support/stored-trips'

import { ALL_OPEN, atKm, found, JAM, judged, WORKS } from './judged'

const contentOf = (entries: Parameters<typeof found>[0], view: Partial<ListView> = {}) =>
    listContent(found(entries), { sections: REPORT_SECTIONS, openFolds: [], beside: [], leftOut: {}, ...view })

const outline = (...input: Parameters<typeof contentOf>) =>
    contentOf(...input).rows.map((row) => {
        if (row.type === 'finding') return row.finding.lead.item.id
        return row.type === 'pending' ? row.type : `${row.key} ${row.count}`
    })

const days = (first: number, last: number) => ({ startAt: inMinutes(first * 1440), endAt: inMinutes(last * 1440) })

test("a project's parts and a jam that is reported twice are one row, one marker and one in the count", () => {
    const entries = [
        atKm(1, { ...WORKS, projectId: 'bridge' }),
        atKm(2, { ...WORKS, projectId: 'bridge', speedLimitKmh: 60 }),
        atKm(20, JAM),
        atKm(20, { ...JAM, id: 'again', delayS: 300 }),
    ]
    expect(outline(entries)).toEqual(['Ort 2', 'Ort 20'])
    expect(contentOf(entries).findings.map(({ parts }) => parts.length)).toEqual([2, 2])
    expect(found(entries).met.map((finding) => isNew(finding, ['Ort 1']))).toEqual([true, false])
})

test('a close call and a carriageway that a warning shuts are among the closures', () => {
    const soon = { startAt: inMinutes(20), endAt: inMinutes(300) }
    const entries = [atKm(5, soon), atKm(9, { ...JAM, subtype: 'accident', isBlocked: true })]
    expect(found(entries).met.map(({ section }) => section)).toEqual(['closures', 'closures'])
})

test('works that cost nothing fold into one row and stay on the map, but one alone is not folded', () => {
    const quiet = [10, 30].map((km) => atKm(km, { ...WORKS, lanes: ALL_OPEN, speedLimitKmh: 120 }))
    const entries = [quiet[0]!, atKm(20, WORKS), quiet[1]!]
    expect(outline(entries)).toEqual(['Ort 20', 'quiet 2'])
    expect(outline(entries, { openFolds: ['quiet'] })).toEqual(['Ort 20', 'quiet 2', 'Ort 10', 'Ort 30'])
    expect(contentOf(entries).findings.map(({ weight }) => weight)).toEqual(['quiet', 'marked', 'quiet'])
    expect(outline(entries.slice(0, 2))).toEqual(['Ort 10', 'Ort 20'])
})

test('closures that are coming up lead the list, soonest first, and are not counted again as nearby', () => {
    const entries = [atKm(5, days(9, 10)), atKm(8, WORKS), atKm(12, days(2, 4)), atKm(15, { ...WORKS, ...days(2, 4) })]
    expect(outline(entries)).toEqual(['coming 2', 'Ort 8', 'nearby 1'])
    expect(outline(entries, { openFolds: ['coming'] })).toEqual(['coming 2', 'Ort 12', 'Ort 5', 'Ort 8', 'nearby 1'])
})

test('what the answer left out is counted for the chosen chips, awaited when opened, and then listed in order', () => {
    const idle = atKm(15, { ...WORKS, ...days(2, 4) })
    const leftOut = { roadworks: 1, parking: 7 }
    expect(outline([idle], { leftOut, beside: undefined })).toEqual(['nearby 2'])
    expect(outline([idle], { leftOut, beside: undefined, openFolds: ['nearby'] })).toEqual([
        'nearby 2',
        'pending',
        'Ort 15',
    ])
    const beside = judged([atKm(3, WORKS, { relevance: 'other-direction' }), idle])
    expect(outline([idle], { leftOut, beside, openFolds: ['nearby'] })).toEqual(['nearby 2', 'Ort 3', 'Ort 15'])
})

test('what a chip hides is counted, so that the list does not look clear', () => {
    expect(outline([atKm(1)], { sections: [] })).toEqual(['filtered 1'])
})

test('an item that is driven twice has two rows', () => {
    const keys = contentOf([atKm(1, { id: 'same' }), atKm(90, { id: 'same' })]).rows.map(({ key }) => key)
    expect(new Set(keys).size).toBe(2)
})
