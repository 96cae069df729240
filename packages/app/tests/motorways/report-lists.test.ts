import type { Report } from '@motorway-traffic/shared'

import { motorwayEntries } from '../../src/components/motorways/motorway-entries'
import {
    filterEntries,
    type ReportFilter,
    type ReportListName,
    reportLists,
    rowsOf,
} from '../../src/components/motorways/report-lists'
import { roadDirections } from '../../src/components/motorways/road-directions'
import { JAM, WORKS } from '../route-list/judged'
import { closureAt } from '../support/stored-trips'

const NOW = Date.parse('2026-06-15T12:00:00+02:00')
const RAMP = { subtype: 'ramp', isBlocked: false, onRamp: true, rampKind: 'exit' } as const

const from = (day: number, hour = 8) => ({ startAt: new Date(Date.UTC(2026, 5, day, hour)).toISOString() })

const outline = (name: ReportListName, reports: Report[], filter: Partial<ReportFilter> = {}) => {
    const entries = motorwayEntries(reports, NOW)
    const kept = filterEntries(entries, { direction: 'both', place: '', ...filter }, roadDirections(reports))
    return rowsOf(name, reportLists(kept)[name]).map((row) =>
        'heading' in row ? row.heading : row.entry.reports.map(({ id }) => id).join('+')
    )
}

/** On a road that bends through a half circle, so that no compass direction holds for all of it. */
const onBend = (place: string, degrees: number, towns: string, forward: boolean): Report => {
    const at = (angle: number) => ({
        lat: 51 + 0.3 * Math.sin((angle * Math.PI) / 180),
        lon: 10 - 0.5 * Math.cos((angle * Math.PI) / 180),
    })
    const [first = '', last = ''] = towns.split('>')
    const extentCoords = [at(degrees), at(degrees + (forward ? 2 : -2))]
    return closureAt(place, {
        ...WORKS,
        ...at(degrees),
        extentCoords,
        stretch: place,
        direction: { from: first, to: last },
    })
}

const road = [
    onBend('Mühlau', 0, 'Aheim>Bstadt', true),
    onBend('Großdorf', 30, 'Bstadt>Aheim', false),
    closureAt('Rampe', { ...WORKS, onRamp: true }),
    onBend('Mitte', 90, 'Bstadt>Churg', true),
    onBend('Tal', 150, 'Dfurt>Churg', false),
    onBend('Ende', 180, 'Churg>Dfurt', true),
]

test('each direction lists its own reports in driving order, and those that name none', () => {
    expect(roadDirections(road)?.towards).toEqual({ forward: 'Dfurt', backward: 'Aheim' })
    expect(outline('current', road, { direction: 'forward' })).toEqual(['Mühlau', 'Rampe', 'Mitte', 'Ende'])
    expect(outline('current', road, { direction: 'backward' })).toEqual(['Tal', 'Rampe', 'Großdorf'])
    expect(roadDirections([closureAt('Rampe')])).toBeUndefined()
})

test.each([
    [' muehl', ['Mühlau']],
    ['GROSS', ['Großdorf']],
    ['Bstadt', []],
    ['(', road.map(({ id }) => id)],
])('the place "%s" finds %j', (place, ids) => {
    expect(outline('current', road, { place })).toEqual(ids)
})

test('closures in force come first, a shut carriageway among them, then those to come by kind', () => {
    const reports = [
        closureAt('Aachen', { ...RAMP, ...from(20) }),
        closureAt('Eschweiler', RAMP),
        closureAt('Weisweiler', from(18)),
        closureAt('Düren', { ...JAM, subtype: 'accident', isBlocked: true }),
    ]
    expect(outline('closures', reports)).toEqual([
        ...['In force (2)', 'Düren', 'Eschweiler'],
        ...['Full closures to come (1)', 'Weisweiler'],
        ...['Exits and entries to close (1)', 'Aachen'],
    ])
    expect(outline('warnings', reports)).toEqual(['Düren'])
})

test('planned works go by their day in Germany, and along the road within it', () => {
    const starts = { Aachen: from(18), Eschweiler: from(17), Düren: from(16, 22) }
    const reports = Object.entries(starts).map(([place, start]) => closureAt(place, { ...WORKS, ...start }))
    expect(outline('planned', reports)).toEqual(['Wed 17 Jun (2)', 'Eschweiler', 'Düren', 'Thu 18 Jun (1)', 'Aachen'])
})

test('reports that read the same share a row, and those that differ do not', () => {
    const changes = [{ id: 'a' }, { id: 'b', speedLimitKmh: 60 }, { id: 'c', lengthM: 90 }]
    const reports = changes.map((change) => closureAt('Düren', { ...WORKS, ...change }))
    expect(outline('current', reports)).toEqual(['a+c', 'b'])
})

test('a stretch that is only a road number is shown, and without any the title is', () => {
    const wordsOf = (change: Partial<Report>) =>
        motorwayEntries([closureAt('Düren', { ...RAMP, title: 'Bridge works', ...change })], NOW)[0]?.words
    expect(wordsOf({ stretch: 'B56', subtitle: 'from the B 57' })?.where).toBe('B56 · from the B 57')
    expect(wordsOf({})).toMatchObject({ where: '', title: 'Bridge works' })
})
