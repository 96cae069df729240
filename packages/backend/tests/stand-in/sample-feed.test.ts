import {
    DAY_MS,
    hasEnded,
    isReportEntry,
    periodInForce,
    type Report,
    reportsAnswerSchema,
    reportSubtypeSchema,
    toBerlinTime,
} from '@motorway-traffic/shared'
import CheapRuler from 'cheap-ruler'
import { describe, expect, test } from 'vitest'

import { backendForFile, backendForTest, movableClock, type TestBackend } from '../support/index.ts'

import { checkTrip } from './trips.ts'

const allReports = async (backend: TestBackend) => {
    const reports: Report[] = []
    for (const { id } of (await backend.get('/roads')).body.items) {
        reports.push(...reportsAnswerSchema.parse((await backend.get(`/reports?roadId=${id}`)).body).items)
    }
    return reports
}

const backend = await backendForFile({ now: '2027-05-12T10:00:00+02:00' })

describe('the routes of docs/stand-in.md', () => {
    test.each([
        ['Köln', 'Berlin', { level: 'delayed', delayS: 840, delayIncomplete: false, counts: { warnings: 2 } }],
        [
            'Berlin',
            'Köln',
            { level: 'delayed', delayS: expect.closeTo(370, -2), counts: { warnings: 1, closures: 0, roadworks: 2 } },
        ],
        ['Hamburg', 'München', { level: 'delayed', delayS: expect.closeTo(480, -2.5), delayIncomplete: true }],
        ['Frankfurt am Main', 'Karlsruhe', { level: 'closed', worst: { subtype: 'full', place: 'Bensheim' } }],
        ['Dortmund', 'Bielefeld', { level: 'closed', worst: { subtype: 'ramp', place: 'Bielefeld-Ost' } }],
        ['Hamburg', 'Bremen', { level: 'clear' }],
        ['Dortmund', 'Frankfurt am Main', { level: 'restricted', vehicleLimits: [{ maxWeightT: 3.5 }] }],
        ['Berlin', 'Rostock', { level: 'closed', worst: { subtype: 'hazard', place: 'Malchow' } }],
        ['Lübeck', 'Rostock', { level: 'delayed', worst: { subtype: 'hazard', place: 'Wismar' } }],
        ['Rostock', 'Lübeck', { level: 'restricted' }],
        ['Hamburg', 'Berlin', { level: 'restricted', counts: { roadworks: 1 } }],
    ])('%s to %s', async (from, to, verdict) => {
        expect((await checkTrip(backend, from, to)).verdict).toMatchObject(verdict)
    })

    test.each([
        ['Berlin', 'Dresden'],
        ['Hamburg', 'Kiel'],
        ['Köln', 'Aachen'],
        ['Köln', 'Bonn'],
    ])('%s and %s have nothing between them', async (from, to) => {
        expect((await checkTrip(backend, from, to)).verdict.level).toBe('clear')
        expect((await checkTrip(backend, to, from)).verdict.level).toBe('clear')
    })

    test.each([
        ['Frankfurt am Main', 'Karlsruhe'],
        ['Dortmund', 'Bielefeld'],
        ['Berlin', 'Rostock'],
    ])('%s to %s has a way round', async (from, to) => {
        const { detour, verdict } = await checkTrip(backend, from, to, { avoidClosures: true })

        expect(detour?.status).toBe('found')
        expect(verdict.level).not.toBe('closed')
    })

    test.each([
        ['Rostock', 'Lübeck'],
        ['Dortmund', 'Frankfurt am Main'],
    ])('%s to %s is closed for a truck, with a way round', async (from, to) => {
        const vehicle = { kind: 'truck' }
        expect((await checkTrip(backend, from, to, { vehicle })).verdict.level).toBe('closed')
        expect((await checkTrip(backend, from, to, { vehicle, avoidClosures: true })).detour?.status).toBe('found')
    })

    test("tonight's closure is a close call before it begins", async () => {
        const leavingAt = async (time: string) =>
            (await checkTrip(backend, 'Hamburg', 'Bremen', { departAt: `2027-05-12T${time}:00+02:00` })).verdict

        expect(await leavingAt('21:15')).toMatchObject({ level: 'clear', closeCall: { place: 'Buchholz' } })
        expect(await leavingAt('23:00')).toMatchObject({ level: 'closed' })
    })

    test('facing sites swap with the direction', async () => {
        const ours = async (from: string, to: string) =>
            (await checkTrip(backend, from, to)).items.flatMap((entry) =>
                !isReportEntry(entry) && entry.relevance === 'affects' ? entry.item.name : []
            )

        expect((await ours('Dortmund', 'Hannover')).sort()).toEqual(['Lipperland Ost', 'Raststätte Lipperland Ost'])
        expect((await ours('Hannover', 'Dortmund')).sort()).toEqual(['Lipperland West', 'Raststätte Lipperland West'])
    })
})

test('there is a report of every type that has a name, each as long as it says', async () => {
    const reports = await allReports(backend)
    const named = reportSubtypeSchema.exclude(['other']).options

    expect(new Set(reports.map(({ subtype }) => subtype))).toEqual(new Set(named))
    for (const { id, lat, lengthM, extentCoords } of reports.filter((report) => report.lengthM !== null)) {
        const drawnM = new CheapRuler(lat, 'meters').lineDistance(extentCoords.map((at) => [at.lon, at.lat]))
        expect(Math.abs(drawnM - lengthM!), id).toBeLessThan(100)
    }
})

test('the A 2 has the rest areas and chargers of docs/stand-in.md', async () => {
    const byName = async (path: string) =>
        Object.fromEntries((await backend.get(path)).body.items.map((item: { name: string }) => [item.name, item]))

    expect(await byName('/parking?roadId=A2')).toMatchObject({
        'Lipperland Ost': { liveTruckFree: 12, truckSpaces: 80, facilities: expect.arrayContaining(['fuel']) },
        'Lipperland West': { liveTruckFree: 0 },
        'Lindenhain Süd': { liveTruckFree: null },
        'Kiefernweg Süd': { truckSpaces: 0, facilities: [] },
    })
    expect(await byName('/charging?roadId=A2')).toMatchObject({
        'Raststätte Lipperland Ost': {
            provider: 'Beispiel-Ladenetz',
            connectors: [{ powerKw: 300 }, { powerKw: 22 }],
            chargePointCount: 4,
        },
        'Raststätte Lipperland West': { provider: '', chargePointCount: 2 },
    })
})

test('a backend that runs on keeps its ids and its story, at any hour and over clock changes', async () => {
    const clock = movableClock('2027-03-26T12:00:00+01:00')
    const running = await backendForTest({ clock })
    const ids = (await allReports(running)).map(({ id }) => id).sort()

    for (const now of ['03-27T23:59+01', '03-28T03:10+02', '03-28T05:00+02', '10-31T02:30+01', '12-31T22:30+01']) {
        clock.advance(Date.parse(`2027-${now}:00`) - clock())
        const reports = await allReports(running)
        const at = (place: string) => reports.find((report) => report.place === place)!

        expect(reports.map(({ id }) => id).sort()).toEqual(ids)
        expect(reports.filter((report) => report.timeUnreadable || hasEnded(report, clock()))).toEqual([])
        expect(periodInForce(at('Bensheim'), clock())).toBeDefined()
        expect(periodInForce(at('Buchholz'), clock(), clock() + DAY_MS)).toBeDefined()
        expect(at('Burscheid').isFuture).toBe(false)
        expect(at('Egestorf').isFuture).toBe(true)
        expect(toBerlinTime(Date.parse(at('Egestorf').startAt!) - DAY_MS).day).toBe(toBerlinTime(clock()).day)
    }
    expect(running.logs.filter((line) => JSON.parse(line).level !== 'info')).toEqual([])
})
