import { setImmediate as nextTurn } from 'node:timers/promises'

import { expect, test } from 'vitest'

import { createFairQueue } from '../../src/sources/map/routing/fair-queue.ts'

const setUp = (threads: number) => {
    const inTurn = createFairQueue(threads)
    const started: string[] = []
    const charged: string[] = []
    const endings = new Map()
    /** A job's client is its first letter. */
    const add = (job: string, { signal = new AbortController().signal, finishes = false } = {}) =>
        inTurn(
            { client: job[0], signal, charge: () => charged.push(job) },
            () => new Promise((resolve, reject) => endings.set(job, { resolve, reject }) && started.push(job)),
            finishes
        ).catch((error) => error)
    const end = async (job: string, how = 'resolve') => {
        await nextTurn()
        endings.get(job)[how](job)
        await nextTurn()
    }
    return { add, end, started, charged }
}

test('one client leaves a thread free, so that the next does not wait', async () => {
    const { add, started } = setUp(3)
    for (const job of ['a1', 'a2', 'a3', 'b1']) void add(job)
    await nextTurn()
    expect(started).toEqual(['a1', 'a2', 'b1'])
})

test('clients take turns however many jobs each has waiting', async () => {
    const { add, end, started } = setUp(1)
    for (const job of ['a1', 'a2', 'a3', 'a4', 'b1', 'b2', 'c1']) void add(job)
    for (let done = 0; done < 6; done += 1) await end((await nextTurn(), started[done]))
    expect(started).toEqual(['a1', 'a2', 'b1', 'c1', 'a3', 'b2', 'a4'])
})

test('work that finishes an answer goes before its own client’s other work', async () => {
    const { add, end, started } = setUp(1)
    for (const job of ['a1', 'a2', 'a3']) void add(job, { finishes: job === 'a3' })
    await end('a1')
    expect(started).toEqual(['a1', 'a3'])
})

test('the work of a client that has left is dropped, and only what ran is charged', async () => {
    const { add, end, started, charged } = setUp(1)
    const leaving = new AbortController()
    const jobs = ['a1', 'a2', 'a3'].map((job) => add(job, { signal: leaving.signal }))
    void add('b1')
    await nextTurn()
    leaving.abort('left')
    await end('a1')
    await end('b1')
    expect(await Promise.all(jobs)).toEqual(['a1', 'left', 'left'])
    expect([started, charged]).toEqual([
        ['a1', 'b1'],
        ['a1', 'b1'],
    ])
})

test('a failure is charged and frees its thread', async () => {
    const { add, end, started, charged } = setUp(1)
    for (const job of ['a1', 'a2']) void add(job)
    await end('a1', 'reject')
    expect([started, charged]).toEqual([['a1', 'a2'], ['a1']])
})
