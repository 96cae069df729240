import { distanceBetween, isOnOurWay, measurePath, pathThrough, pointBetween } from '@motorway-traffic/shared'
import { describe, expect, test } from 'vitest'

import { backendForFile, realData } from '../support/index.ts'

import { checkBetween, checkPoints, entryFor } from './trips.ts'

const replay = (name: string, now: string) =>
    backendForFile({ map: realData('map/germany.osm.pbf'), feed: realData('operator', name), now })

const backends = {
    works: await replay('recorded', '2026-06-13T19:46:00+02:00'),
    a81: await replay('recorded-a81', '2026-10-02T13:32:00+02:00'),
    jams: await replay('recorded-jams-2026', '2026-10-25T16:35:00+01:00'),
    moreJams: await replay('recorded-jams-2026-more', '2026-10-25T16:45:00+01:00'),
    rushHour: await replay('recorded-rush-hour-2025', '2025-06-04T07:11:00+02:00'),
    incidents: await replay('recorded-incidents-2025', '2025-03-01T12:00:00+01:00'),
}

const reportsOf = async (backend) => {
    const reports = []
    for (const { id } of (await backend.get('/roads')).body.items) {
        reports.push(...(await backend.get(`/reports?roadId=${id}`)).body.items)
    }
    return reports
}

/** From just inside the first point to just inside the last. */
const through = ({ extentCoords, extentKind }) =>
    [extentCoords, extentCoords.toReversed()].map(([end, next]) =>
        extentKind === 'line' ? pointBetween(end, next, Math.min(0.4, 3 / distanceBetween(end, next))) : end
    )

const lengthOf = ({ extentCoords }) => measurePath(pathThrough(extentCoords)).lengthM

test.each(Object.keys(backends))(
    'a trip from the first point of a report to its last meets it: %s',
    { timeout: 120_000 },
    async (name) => {
        const reports = (await reportsOf(backends[name])).filter((report) => lengthOf(report) > 50)
        const [missed, elsewhere] = [[], []]
        for (const report of reports) {
            const { route, items } = await checkPoints(backends[name], through(report))
            if (items.some((entry) => entry.item.id === report.id && isOnOurWay(entry))) continue
            // The map lacks a few new roads, and a closed ramp never closes the motorway that it is drawn on.
            const isDriven = route.distanceM < 1.5 * lengthOf(report) && (report.onRamp || route.roads.length > 0)
            if (!isDriven || (report.subtype === 'ramp' && route.roads.length > 0)) elsewhere.push(report.title)
            else missed.push(report.title)
        }
        expect(missed).toEqual([])
        expect(elsewhere.length, elsewhere.join()).toBeLessThan(reports.length / 40)
    }
)

describe('Braunschweig to Hannover in the rush hour', () => {
    const check = (options = {}) => checkBetween(backends.rushHour, ['Braunschweig', 'Hannover'], options)

    test('is closed at Lehrte until about 10:00, with a way round', async () => {
        const { verdict, items } = await check()
        expect(verdict).toMatchObject({ level: 'closed', worst: { roadId: 'A2', place: 'Lehrte' } })
        expect(items.find(({ item }) => item.isBlocked).item.endAt).toBe('2025-06-04T08:00:00.000Z')
        const round = await check({ avoidClosures: true })
        expect([round.detour.status, round.verdict.level]).toEqual(['found', expect.not.stringMatching('closed')])
    })

    test('is open again at 11:00', async () => {
        expect((await check({ departAt: '2025-06-04T11:00:00+02:00' })).verdict.level).not.toBe('closed')
    })
})

test('München to Stuttgart is delayed by an accident whose line ends on an exit', async () => {
    const { verdict, items } = await checkBetween(backends.moreJams, ['München', 'Stuttgart'])
    expect(verdict.level).toBe('delayed')
    expect(items.find(({ item }) => item.place === 'Burgau')).toMatchObject({ relevance: 'affects' })
})

test.each([
    ['Stuttgart', 'Singen', '2026-10-02T14:00:00+02:00', 'restricted'],
    ['Stuttgart', 'Singen', '2026-10-12T10:00:00+02:00', 'restricted'],
    ['Heilbronn', 'Böblingen', '2026-10-02T23:00:00+02:00', 'closed'],
    ['Böblingen', 'Heilbronn', '2026-10-03T23:00:00+02:00', 'closed'],
])('%s to %s at %s is %s', async (from, to, departAt, level) => {
    expect((await checkBetween(backends.a81, [from, to], { departAt })).verdict.level).toBe(level)
})

test('all ten full closures block, and close even a trip of 78 m inside them', async () => {
    const closures = (await reportsOf(backends.works)).filter(({ subtype }) => subtype === 'full')
    expect(closures.map(({ isBlocked }) => isBlocked)).toEqual(Array(10).fill(true))
    for (const { id, extentCoords: line } of closures) {
        const lengths = line.slice(1).map((point, index) => distanceBetween(line[index], point))
        const longest = lengths.indexOf(Math.max(...lengths))
        const points = [-39, 39].map((m) => pointBetween(line[longest], line[longest + 1], 0.5 + m / lengths[longest]))
        expect(entryFor(await checkPoints(backends.works, points), id), id).toMatchObject({ closes: true })
    }
})

test.each([
    ['Köln', 'Saarbrücken', /Hochwald West/, /Hochwald Ost/],
    ['Rosenheim', 'Karlsruhe', /Holzkirchen Nord/, /(Holzkirchen|Hofoldinger Forst|Samerberg|Leipheim|Gruibingen) Süd/],
])('%s to %s has the chargers of its own side', async (from, to, ours, theirs) => {
    const { items } = await checkBetween(backends.works, [from, to])
    const names = items
        .filter((entry) => entry.section === 'charging' && isOnOurWay(entry))
        .map(({ item }) => item.name)
    expect(names.join()).toMatch(ours)
    expect(names.join()).not.toMatch(theirs)
})
