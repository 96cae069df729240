import { DAY_MS, distanceBetween, MINUTE_MS, pointBetween, SECOND_MS } from '@motorway-traffic/shared'
import { describe, expect, onTestFinished, test } from 'vitest'

import { backendForFile, movableClock } from '../support/index.ts'
import { onRecording } from '../support/recordings.ts'

import { checkBetween, checkPoints, entryFor, idsOnOurWay } from './trips.ts'

const recording = onRecording('recorded')
const clock = movableClock(recording.now)
const backend = await backendForFile({ ...recording, clock })
const lists = await Promise.all(['A1', 'A2'].map((roadId) => backend.get(`/reports?roadId=${roadId}`)))
const closures = (wanted) => lists.flatMap(({ body }) => body.items).filter(({ subtype }) => subtype === wanted)

/** From just inside one end of a line to just inside the other. */
const through = (line) =>
    [line, line.toReversed()].map(([end, next]) =>
        pointBetween(end, next, Math.min(0.4, 3 / distanceBetween(end, next)))
    )

describe.each(closures('full'))('the full closure $title', (closure) => {
    const [startMs, endMs] = [closure.windows[0].startAt, closure.windows[0].endAt].map(Date.parse)

    test('closes a trip inside its window, and not one before or after it', async () => {
        clock.advance(startMs - DAY_MS - clock())
        onTestFinished(() => clock.advance(Date.parse(recording.now) - clock()))
        const points = through(closure.extentCoords.slice(closure.extentCoords.length / 3))
        const leaving = (ms) => checkPoints(backend, points, { departAt: new Date(ms).toISOString() })

        const inside = await leaving((startMs + endMs) / 2)
        expect(entryFor(inside, closure.id).relevance).toBe('affects')
        expect(inside.verdict.level).toBe('closed')

        const drivingMs = inside.route.durationS * SECOND_MS
        const justBefore = await leaving(startMs - drivingMs - 5 * MINUTE_MS)
        expect(entryFor(justBefore, closure.id)).toMatchObject({ relevance: 'other-time', closeCall: true })
        expect(entryFor(await leaving(endMs + 60 * MINUTE_MS), closure.id)).toMatchObject({
            relevance: 'other-time',
            closeCall: false,
        })
    })
})

describe('closed ramps', () => {
    test('are met by trips over them, unless they are drawn where the map has no ramp', async () => {
        const ramps = closures('ramp')
        const answers = []
        for (const ramp of ramps) answers.push(await checkPoints(backend, through(ramp.extentCoords)))
        const missed = ramps.filter(({ id }, index) => !idsOnOurWay(answers[index]).includes(id))
        // One lies wholly on the main carriageway, and one on a ramp that is newer than the map.
        expect(missed).toHaveLength(2)
    })

    test.each([
        ['Lübeck', 'Köln'],
        ['Köln', 'Lübeck'],
        ['Oberhausen', 'Potsdam'],
        ['Potsdam', 'Oberhausen'],
    ])('do not close the through trip from %s to %s', async (...towns) => {
        const ramps = (await checkBetween(backend, towns)).items.filter(({ item }) => item.subtype === 'ramp')
        expect(ramps.length).toBeGreaterThan(4)
        expect(new Set(ramps.map(({ relevance }) => relevance))).toEqual(new Set(['not-passed']))
    })
})

describe('Hamburg to Köln', () => {
    const leaving = (departAt, options = {}) => checkBetween(backend, ['Hamburg', 'Köln'], { departAt, ...options })

    test('is closed at Kamen on Saturday 20 June, with a way round', async () => {
        const { verdict } = await leaving('2026-06-20T09:00:00+02:00')
        expect(verdict).toMatchObject({
            level: 'closed',
            worst: { roadId: 'A1', place: expect.stringContaining('Kamen') },
        })
        const round = await leaving('2026-06-20T09:00:00+02:00', { avoidClosures: true })
        expect(round.verdict.level).toBe('restricted')
        expect(round.detour.extraM / 1000).toBeCloseTo(7, 0)
    })

    test('is open on Wednesday 17 June', async () => {
        expect((await leaving('2026-06-17T10:00:00+02:00')).verdict.level).toBe('restricted')
    })
})
