import { expect, it, vi } from 'vitest'

import { createLogger } from '../../src/common/logger.ts'
import { createHoldings } from '../../src/sources/operator/holdings.ts'
import { rawClosure, rawWarning } from '../support/operator-items.ts'

it('keeps unchanged entries identical, and tells watchers only of the others', () => {
    const holdings = createHoldings(createLogger(vi.fn()))
    const take = (items: unknown[], atMs: number) =>
        holdings.take({ roadId: 'A7', section: 'warnings' }, { warning: items }, atMs)
    take([rawClosure(), rawWarning({ delayTimeValue: '5' })], 0)
    const [closure, jam] = holdings.entriesOf('A7')
    expect([closure.section, jam.section]).toEqual(['closures', 'warnings'])

    const watcher = vi.fn()
    holdings.watch(watcher)
    take([rawWarning({ delayTimeValue: '5' }), rawClosure()], 1000)
    take([rawWarning({ delayTimeValue: '9' }), rawClosure()], 2000)

    const [sameClosure, longerJam] = holdings.entriesOf('A7')
    expect(sameClosure).toBe(closure)
    expect(longerJam.item).toMatchObject({ delayS: 540, fetchedAt: new Date(2000).toISOString() })
    expect(watcher.mock.calls.flat()).toEqual([
        { removed: [], added: [closure, jam] },
        { removed: [jam], added: [longerJam] },
    ])
})
