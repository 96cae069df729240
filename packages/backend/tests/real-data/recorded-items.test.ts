import { readdirSync, readFileSync } from 'node:fs'

import {
    chargingStationSchema,
    type FeedEntry,
    isReportEntry,
    KNOWN_FACILITIES,
    parkingAreaSchema,
    REPORT_SECTIONS,
    reportSchema,
} from '@motorway-traffic/shared'
import { describe, expect, it, vi } from 'vitest'

import { createLogger } from '../../src/common/logger.ts'
import { lookUpRoad } from '../../src/modules/roads/look-up-road.ts'
import { openFeed } from '../../src/sources/operator/index.ts'
import { realData } from '../support/index.ts'
import { readCases } from '../support/recordings.ts'

interface Recorded {
    identifier: string
    description: string[]
    startTimestamp?: string
    startLcPosition?: string
    geometry?: unknown
}

const open = async (name: string) => {
    const address = realData('operator', name)
    const logs: string[] = []
    const feed = await openFeed({
        address,
        dataDir: address,
        clock: () => 0,
        log: createLogger((line) => logs.push(line)),
    })
    const watcher = vi.fn()
    feed.watch(watcher)
    const recorded = new Map(
        readdirSync(address, { recursive: true, encoding: 'utf8' })
            .filter((file) => /\/.*\.json$/.test(file))
            .flatMap((file) =>
                Object.values<Recorded[]>(JSON.parse(readFileSync(`${address}/${file}`, 'utf8')))
                    .flat()
                    .map((item) => [`${file.split('/')[0]} ${item.identifier}`, item] as const)
            )
    )
    const entries: FeedEntry[] = watcher.mock.calls[0][0].added
    const rawOf = ({ roadId, id }: FeedEntry['item']) => recorded.get(`${roadId} ${id}`)!
    return { feed, logs, entries, recorded, rawOf, reports: entries.filter(isReportEntry).map(({ item }) => item) }
}

const RECORDINGS = readdirSync(realData('operator')).filter((name) => /^recorded(?!-2021)/.test(name))

describe.each(RECORDINGS)('%s', async (name) => {
    const { logs, entries, recorded, rawOf, reports } = await open(name)

    it('gives every item, true to the contract and free of placeholders', () => {
        expect(logs).toEqual([])
        expect(entries.map(({ item }) => `${item.roadId} ${item.id}`).sort()).toEqual([...recorded.keys()].sort())
        const schemas: Record<string, typeof reportSchema> = {
            parking: parkingAreaSchema,
            charging: chargingStationSchema,
        }
        for (const { section, item } of entries) {
            expect((schemas[section] ?? reportSchema).parse(item)).toEqual(item)
            expect(JSON.stringify({ ...item, id: '' })).not.toContain('undefined')
        }
    })

    it('understands every time line', () => {
        for (const report of reports) {
            const { description, startTimestamp } = rawOf(report)
            const timeText = description.join('\n').split('\n\n')[0]
            expect(report.timeUnreadable, timeText).toBe(!/\d/.test(timeText))
            const namesAnEnd = /Ende: | bis /.test(timeText) || /,\s(\S+ ){0,5}bis (vora|\d)/.test(description.at(-1)!)
            expect(report.windows.length > 0, description.join()).toBe(namesAnEnd)
            if (startTimestamp?.includes('T') && !/ von \d/.test(description.at(-1)!))
                expect(Date.parse(report.startAt!)).toBe(Date.parse(startTimestamp))
        }
    })

    it('finds the line, the limits and the place wherever the operator gives them', () => {
        for (const report of reports) {
            const { description, geometry } = rawOf(report)
            const text = description.join('\n')
            expect(report.extentKind === 'line').toBe(geometry !== undefined)
            if (/^(Von )?A\d+: .* -> /m.test(text)) expect([report.direction, report.place], text).not.toContain(null)
            if (report.kind === 'warning') continue
            expect(report.speedLimitKmh !== null, text).toBe(/^(Länge.*)?Max\. [1-9]\d* km\/h/m.test(text))
            expect(report.maxWidthM !== null, text).toBe(/^(Länge|Max).*Durchfahrtsbreite: [1-9]/m.test(text))
        }
    })
})

it('reads what each labelled incident shuts', async () => {
    const { reports } = await open('recorded-incidents-2025')
    const classOf = ({ isBlocked, shut }) => {
        if (isBlocked) return 'carriageway'
        return shut.some((part) => /lane|shoulder/.test(part)) ? 'lanes' : shut.length > 0 && 'side'
    }
    const cases = readCases('incidents')
    const read = cases.map(({ road, id }) => ({
        road,
        id,
        shut: classOf(reports.find((report) => report.id === id && report.roadId === road)!),
    }))
    expect(read).toEqual(cases)
})

it.each([
    ['recorded-jams-2025', 0],
    ['recorded-rush-hour-2025', 1],
    ['recorded-evening-2025', 2],
])('%s has %i shut carriageways among its warnings', async (name, count) => {
    expect((await open(name)).reports.filter(({ isBlocked }) => isBlocked)).toHaveLength(count)
})

describe('the main recording', async () => {
    const { feed, entries, rawOf, reports } = await open('recorded')

    it('marks as ramps what the operator numbers as one', () => {
        const ramps = reports.filter((report) => rawOf(report).startLcPosition === '1000' || report.subtype === 'ramp')
        expect(reports.filter(({ onRamp }) => onRamp)).toEqual(
            ramps.filter(({ lengthM, onRamp }) => onRamp || lengthM! < 1500)
        )
        expect(reports.filter(({ onRamp, rampKind }) => onRamp && rampKind === null)).toHaveLength(1)
    })

    it('knows every facility, and counts every charge point', () => {
        const facilities = entries.flatMap((entry) => (entry.section === 'parking' ? entry.item.facilities : []))
        expect(KNOWN_FACILITIES).toEqual(expect.arrayContaining([...new Set(facilities)]))
        const chargers = entries.flatMap((entry) => (entry.section === 'charging' ? entry.item : []))
        expect(chargers.reduce((sum, { chargePointCount }) => sum + chargePointCount!, 0)).toBe(1115)
        expect(
            chargers.filter(
                ({ connectors }) => connectors.length === 0 || connectors.some(({ powerKw }) => powerKw === null)
            )
        ).toEqual([])
    })

    it.each(['A1', 'A2', 'A3'])(
        "orders the %s as the operator's own numbers do, give or take a junction",
        async (roadId) => {
            const positions = (await lookUpRoad(feed, roadId, REPORT_SECTIONS)).entries
                .filter(isReportEntry)
                .filter(({ item }) => !item.onRamp && item.description.some((line) => line.startsWith(`${roadId}: `)))
                .map(({ item }) => Number(rawOf(item).startLcPosition))
            expect(positions.length).toBeGreaterThan(50)
            expect(positions.filter((position, index) => position < positions[index - 1] - 2)).toEqual([])
        }
    )
})
