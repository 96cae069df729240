import { syncBuiltinESMExports } from 'node:module'
import os from 'node:os'

import { HOUR_MS, MINUTE_MS } from '@motorway-traffic/shared'
import { expect, it, onTestFinished, vi } from 'vitest'

import { type Fault, mockOperatorForTest, replyWith } from '../support/mock-operator.ts'

import { backendOn, BRISK, checkTrip, eventually } from './live-set-up.ts'

const warningsOf = async (backend) => {
    const { now, sections, verdict } = await checkTrip(backend)
    const { status, fetchedAt } = sections.warnings
    return [status, Math.round((Date.parse(now) - Date.parse(fetchedAt)) / MINUTE_MS), verdict.level]
}

const failingFor20Minutes = async () => {
    const operator = await mockOperatorForTest({ roads: ['A7'] })
    const backend = await backendOn(operator.url, { pace: BRISK })
    await backend.untilFeedLoaded()
    operator.fail(/warning/, replyWith(503))
    await eventually(() => warningsOf(backend)).toEqual(['stale', 0, 'clear'])
    backend.clock.advance(20 * MINUTE_MS)
    expect(await warningsOf(backend)).toEqual(['stale', 20, 'unknown'])
    return { operator, backend }
}

it('keeps the age of data when the clock steps back, and follows the clock', async () => {
    const { operator, backend } = await failingFor20Minutes()
    backend.clock.advance(-3 * HOUR_MS)

    expect(await warningsOf(backend)).toEqual(['stale', 20, 'unknown'])
    expect(Date.parse((await checkTrip(backend)).now)).toBe(backend.clock())
    operator.recover()
    await eventually(() => warningsOf(backend)).toEqual(['ok', 0, 'clear'])
})

it('keeps it when the clock is set back between two runs', async () => {
    const { operator, backend } = await failingFor20Minutes()
    await backend.close()
    backend.clock.advance(-19 * MINUTE_MS)
    const uptime = vi.spyOn(os, 'uptime').mockReturnValue(os.uptime() + 20 * 60)
    syncBuiltinESMExports()
    onTestFinished(() => {
        uptime.mockRestore()
        syncBuiltinESMExports()
    })

    const again = await backendOn(operator.url, { dataDir: backend.dataDir, clock: backend.clock })
    expect(await warningsOf(again)).toEqual(['stale', 20, 'unknown'])
})

const CACHES: Record<string, (minutes: number) => Record<string, string>> = {
    'states the age': (minutes) => ({ Age: `${minutes * 60}` }),
    "passes on the operator's date": (minutes) => ({
        'X-Origin-Date': new Date(Date.now() - minutes * MINUTE_MS).toUTCString(),
    }),
}

it.each(Object.entries(CACHES))('counts the time in a cache that %s', async (_, headersFor) => {
    const operator = await mockOperatorForTest({ roads: ['A7'] })
    const cachedFor =
        (minutes: number): Fault =>
        (response, serve) => {
            response.setHeaders(new Headers(headersFor(minutes)))
            serve()
        }
    operator.fail(/warning/, cachedFor(20))
    const backend = await backendOn(operator.url, { pace: { firstRetryMs: 50 } })
    expect(await warningsOf(backend)).toEqual(['stale', 20, 'unknown'])

    operator.fail(/warning/, cachedFor(1))
    await eventually(() => warningsOf(backend)).toEqual(['ok', 1, 'clear'])
    expect(
        operator
            .requestsFor(/warning/)
            .at(-1)
            .status()
    ).toBe(304)
})
