import { createHash } from 'node:crypto'

import { z } from 'zod'

import { cacheAnswer, readCachedAnswer } from '../src/lib/answer-cache'

import { storage, storedUnder } from './support/faulty-storage'

const NONE = new Set<string>()
const read = (name: string) => readCachedAnswer(name, z.string())
const noise = (bytes: number) => createHash('shake128', { outputLength: bytes }).digest('base64')
const storedSizes = async () => Object.values(await storedUnder('cache:')).map((value) => value!.length)

test('an answer comes back whole, and only in the shape asked for', async () => {
    await cacheAnswer('https://host:1|/a', 'Köln → Gießen 🚗', NONE)
    expect(await read('https://host:1|/a')).toBe('Köln → Gießen 🚗')
    expect(await readCachedAnswer('https://host:1|/a', z.number())).toBeUndefined()
})

test('the oldest answers go beyond a hundred, but not those of saved routes', async () => {
    for (let index = 0; index < 105; index++) await cacheAnswer(`n${index}`, 'answer', new Set(['n0']))
    expect(await storedSizes()).toHaveLength(100)
    expect(await Promise.all(['n0', 'n5', 'n6', 'n104'].map(read))).toEqual(['answer', undefined, 'answer', 'answer'])
})

test('neither one value nor all together come near the limits of Android', async () => {
    for (const bytes of [600_000, 600_001, 600_002, 600_003, 1_600_000])
        await cacheAnswer(`n${bytes}`, noise(bytes), NONE)
    const sizes = await storedSizes()
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000)
    expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(3_000_000)
    expect(await read('n600003')).toHaveLength(noise(600_003).length)
})

test('a write that fails leaves the answer before it', async () => {
    await cacheAnswer('a', 'first', NONE)
    await cacheAnswer('a', 'second', NONE)
    storage.failWrites()
    await cacheAnswer('a', 'third', NONE)
    expect(await read('a')).toBe('second')
    expect(await storedSizes()).toHaveLength(1)
})

test('a long answer is checked item by item, wherever its pieces are cut', async () => {
    const schema = z.object({ items: z.array(z.object({ name: z.string() })), note: z.string().nullable() })
    const items = Array.from({ length: 3000 }, (_, index) => ({ name: `Gießen 🚗 ${index ** 3}` }))
    await cacheAnswer('whole', { items, note: null }, NONE)
    await cacheAnswer('other', { items: [...items, { name: 1 }], note: null }, NONE)
    expect(await readCachedAnswer('whole', schema)).toEqual({ items, note: null })
    expect(await readCachedAnswer('other', schema)).toBeUndefined()
})
