import { HOUR_MS, judgeAgain, MINUTE_MS } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForFile, backendForTest } from '../support/index.ts'
import { onRecording } from '../support/recordings.ts'

import { checkBetween } from './trips.ts'

const backend = await backendForFile(onRecording('recorded'))

test('one answer gives the verdict that the backend gives for each departure', async () => {
    const check = (more = {}) => checkBetween(backend, ['Hamburg', 'Köln'], { vehicle: { kind: 'truck' }, ...more })
    const answer = await check({ nearby: false })
    for (let hours = 5; hours < 14 * 24; hours += 17) {
        const departMs = Date.parse(answer.now) + hours * HOUR_MS
        const asked = await check({ departAt: new Date(departMs).toISOString() })
        expect(judgeAgain(answer, Date.parse(asked.now), departMs).verdict).toEqual(asked.verdict)
    }
})

test('the worst roadworks from Hamburg to Bremen on Monday evening leave one lane of three', async () => {
    const { verdict } = await checkBetween(backend, ['Hamburg', 'Bremen'], { departAt: '2026-06-15T20:00+02:00' })
    expect(verdict.worstWorks.lanes).toEqual({ open: 1, usual: 3 })
})

test("through a Sunday's jams from Hamburg to München, leaving later never arrives earlier", async () => {
    const answer = await checkBetween(await backendForTest(onRecording('recorded-jams-2025')), ['Hamburg', 'München'])
    const nowMs = Date.parse(answer.now)
    const verdicts = Array.from(
        { length: 80 },
        (_, step) => judgeAgain(answer, nowMs, nowMs + step * 5 * MINUTE_MS).verdict
    )
    const arrivals = verdicts.map(({ arriveAt }) => arriveAt)
    expect(arrivals).toEqual(arrivals.toSorted())
    expect(verdicts[0].delayS).toBeGreaterThan(1800)
    expect(verdicts.at(-1)?.delayS).toBe(0)
})
