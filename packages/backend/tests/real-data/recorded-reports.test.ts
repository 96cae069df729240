import { distanceBetween, isOnOurWay, pointBetween } from '@motorway-traffic/shared'
import { describe, expect, test } from 'vitest'

import { backendForFile } from '../support/index.ts'
import { allReports, onRecording } from '../support/recordings.ts'

import { checkBetween, checkPoints, entryFor } from './trips.ts'

const backends = {
    works: await backendForFile(onRecording('recorded')),
    a81: await backendForFile(onRecording('recorded-a81')),
    moreJams: await backendForFile(onRecording('recorded-jams-2026-more')),
    rushHour: await backendForFile(onRecording('recorded-rush-hour-2025')),
}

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
    const closures = (await allReports(backends.works)).filter(({ subtype }) => subtype === 'full')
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
