import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { DAY_MS, MINUTE_MS } from '@motorway-traffic/shared'
import { expect, it } from 'vitest'

import { hang, mockOperatorForTest, replyWith } from '../support/mock-operator.ts'
import { rawClosure } from '../support/operator-items.ts'

import { backendOn, BRISK, checkTrip, dataDirWithMap, eventually, reportsOf } from './live-set-up.ts'

const afterOneRun = async () => {
    const operator = await mockOperatorForTest({ roads: ['A7'], 'A7/closure': [rawClosure()] })
    const backend = await backendOn(operator.url)
    await backend.untilFeedLoaded()
    const before = await reportsOf(backend)
    await backend.close()
    return { operator, before, dataDir: backend.dataDir, clock: backend.clock }
}

it.each([
    ['is down', replyWith(503)],
    ['hangs', hang],
])('serves the last good data with its true age while the operator %s', async (_, fault) => {
    const { operator, before, dataDir, clock } = await afterOneRun()
    operator.fail(/./, fault)
    clock.advance(20 * MINUTE_MS)
    const backend = await backendOn(`${operator.url}/`, { dataDir, clock, pace: { coldStartMs: 200 } })

    const closures = { status: 'stale', fetchedAt: before.sections.closures.fetchedAt }
    await eventually(() => reportsOf(backend)).toMatchObject({ items: before.items, sections: { closures } })
    expect((await backend.get('/health')).body.feedAgeS).toBe(20 * 60)
    expect((await checkTrip(backend)).verdict.level).toBe('unknown')
})

it('keeps the ETag, and the time at which the operator last confirmed a list', async () => {
    const { operator, dataDir, clock } = await afterOneRun()
    clock.advance(10 * MINUTE_MS)
    const fetchedAt = new Date(clock()).toISOString()
    const second = await backendOn(operator.url, { dataDir, clock })
    await second.untilFeedLoaded()
    await second.close()
    expect(operator.requestsFor(/closure/).map(({ status }) => status())).toEqual([200, 304])

    operator.close()
    clock.advance(MINUTE_MS)
    const third = await backendOn(operator.url, { dataDir, clock })
    expect(await reportsOf(third)).toMatchObject({
        items: [{}],
        sections: { closures: { status: 'stale', fetchedAt } },
    })
})

it('remembers how long there have been no warnings', async () => {
    const { operator, dataDir, clock } = await afterOneRun()
    clock.advance(61 * MINUTE_MS)
    expect((await reportsOf(await backendOn(operator.url, { dataDir, clock }))).sections.warnings.status).toBe('failed')
})

it("never serves one feed's data for another", async () => {
    const { dataDir } = await afterOneRun()
    const other = await mockOperatorForTest({ roads: ['A7'] })
    other.fail(/closure/, replyWith(500))
    expect(await reportsOf(await backendOn(other.url, { dataDir }))).toMatchObject({
        items: [],
        sections: { closures: { status: 'failed' } },
    })
})

it('takes no copy from the future for fresh', async () => {
    const { operator, dataDir, clock } = await afterOneRun()
    operator.close()
    clock.advance(-DAY_MS)
    expect((await checkTrip(await backendOn(operator.url, { dataDir, clock }))).verdict.level).toBe('unknown')
})

it.each([
    ['cut short', (copy: string) => copy.slice(0, 200)],
    ['altered', (copy: string) => copy.replace('CLOSURE', 'WARNING')],
    ['of another version', (copy: string) => copy.replace('"version":1', '"version":99')],
])('ignores a copy that is %s, and fetches the list anew', async (_, damage) => {
    const { operator, before, dataDir } = await afterOneRun()
    const [feedDir] = await readdir(join(dataDir, 'feed'))
    const file = join(dataDir, 'feed', feedDir, 'A7.closure.json')
    await writeFile(file, damage(await readFile(file, 'utf8')))
    operator.fail(/closure/, replyWith(500))
    const backend = await backendOn(operator.url, { dataDir, pace: BRISK })

    expect(await reportsOf(backend)).toMatchObject({ items: [], sections: { closures: { status: 'failed' } } })
    operator.recover()
    await eventually(() => reportsOf(backend)).toMatchObject(before)
})

it('works on when no copy can be written', async () => {
    const operator = await mockOperatorForTest({ roads: ['A7'], 'A7/closure': [rawClosure()] })
    const dataDir = await dataDirWithMap()
    await writeFile(join(dataDir, 'feed'), 'in the way')
    const backend = await backendOn(operator.url, { dataDir })

    expect(await reportsOf(backend)).toMatchObject({ items: [{}], sections: { closures: { status: 'ok' } } })
    expect(backend.logs.filter((line) => line.includes('feed-copy-not-saved'))).toHaveLength(1)
})
