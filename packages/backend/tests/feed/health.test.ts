import { MINUTE_MS } from '@motorway-traffic/shared'
import { expect, it } from 'vitest'

import { delayBy, mockOperatorForTest, replyWith } from '../support/mock-operator.ts'

import { backendOn, BRISK, eventually, everyMs } from './live-set-up.ts'

const roads = Array.from({ length: 12 }, (_, index) => `A${index + 1}`)
const NONE = { warnings: 0, closures: 0, roadworks: 0, parking: 0, charging: 0 }
const healthOf = async (backend) => (await backend.get('/health')).body

it.each([
    ['every list', /\//, 503, false, { warnings: 12, closures: 12, roadworks: 12, parking: 12, charging: 12 }],
    ['the list of roads', /roads/, 503, false, {}],
    ['all closures', /closure/, 404, false, { closures: 12 }],
    ["one road's closures", /A9\/closure/, 500, true, { closures: 1 }],
    ['all chargers', /charging/, 500, true, { charging: 12 }],
])('tells how things stand with %s failing from the start', async (_, lists, status, ok, failing) => {
    const operator = await mockOperatorForTest({ roads })
    operator.fail(lists, replyWith(status))
    const backend = await backendOn(operator.url)
    await backend.untilFeedLoaded()
    expect(await healthOf(backend)).toMatchObject({ ok, failingLists: { ...NONE, ...failing } })
})

it('stops being ok when verdicts do, and recovers with them', async () => {
    const operator = await mockOperatorForTest({ roads: ['A7'] })
    const backend = await backendOn(operator.url, { pace: BRISK })
    await backend.untilFeedLoaded()
    operator.fail(/warning/, replyWith(503))
    await eventually(() => healthOf(backend)).toMatchObject({ ok: true, failingLists: { warnings: 1 } })

    backend.clock.advance(6 * MINUTE_MS)
    expect(await healthOf(backend)).toMatchObject({ ok: false, feedAgeS: 360 })
    operator.recover()
    await eventually(() => healthOf(backend)).toMatchObject({ ok: true, failingLists: NONE })
})

it('asks a slow operator for warnings again before it has asked for all else once', async () => {
    const operator = await mockOperatorForTest({ roads })
    operator.fail(/\//, delayBy(50))
    const backend = await backendOn(operator.url, { pace: { refreshMs: { ...everyMs(MINUTE_MS), warnings: 200 } } })
    await backend.untilFeedLoaded()

    const services = operator.requestsFor(/\//).map(({ name }) => name.split('/')[1])
    expect(services.slice(6, 12)).toEqual(Array(6).fill('warning'))
    const beforeTheLast = services.slice(0, services.lastIndexOf('parking_lorry'))
    expect(beforeTheLast.filter((service) => service === 'warning').length).toBeGreaterThan(roads.length)
})
