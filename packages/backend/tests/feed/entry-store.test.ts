import { expect, it, vi } from 'vitest'

import { createLogger } from '../../src/common/logger.ts'
import { readList } from '../../src/sources/operator/adapter/read-list.ts'
import { createEntryStore } from '../../src/sources/operator/entry-store.ts'
import { rawClosure, rawWarning } from '../support/operator-items.ts'

const LIST = { roadId: 'A7', section: 'warnings' } as const

it('keeps unchanged entries identical, and tells watchers only of the others', () => {
    const store = createEntryStore(createLogger(vi.fn()))
    const take = (items: unknown[], atMs: number) =>
        store.put(LIST, readList({ warning: items }, LIST, atMs, store.listOf(LIST)))
    take([rawClosure(), rawWarning({ delayTimeValue: '5' })], 0)
    const [closure, jam] = store.entriesOf('A7')
    expect([closure.section, jam.section]).toEqual(['closures', 'warnings'])

    const watcher = vi.fn()
    store.watch(watcher)
    take([rawWarning({ delayTimeValue: '5' }), rawClosure()], 1000)
    take([rawWarning({ delayTimeValue: '9' }), rawClosure()], 2000)

    const [sameClosure, longerJam] = store.entriesOf('A7')
    expect(sameClosure).toBe(closure)
    expect(longerJam.item).toMatchObject({ delayS: 540, fetchedAt: new Date(2000).toISOString() })
    expect(watcher.mock.calls.flat()).toEqual([
        { removed: [], added: [closure, jam] },
        { removed: [jam], added: [longerJam] },
    ])
})

it('swaps a huge list in slices, and misses no item meanwhile', async () => {
    const store = createEntryStore(createLogger(vi.fn()))
    const read = (version: number) => {
        const ids = Array.from({ length: 2500 }, (_, index) => `${version === 1 ? index : 2499 - index}`)
        const entries = new Map(ids.map((id) => [`${id}.${version}`, { section: 'warnings', item: { id, version } }]))
        return { entries, unplaced: 0 }
    }
    store.put(LIST, read(1))
    const steps = []
    store.watch(({ added }) => steps.push([added.length, store.entriesOf('A7').length]))

    await store.putInTurns(LIST, read(2))

    expect(steps.slice(1)).toEqual([1000, 1000, 500].map((added) => [added, 2500]))
    expect(store.entriesOf('A7').every(({ item }) => item.version === 2)).toBe(true)
})
