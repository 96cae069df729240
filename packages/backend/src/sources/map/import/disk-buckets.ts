import { appendFileSync, createReadStream, mkdirSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'

import { addToGroup } from '../../../common/collections.ts'

const MAX_ITEMS_IN_MEMORY = 20_000
const BATCH_ITEMS = 5000

type Portions<Item> = AsyncGenerator<{ items: Item[]; shareDone: number }>

/** Sorts more items than fit in memory into numbered files, and hands them back once, lowest number first. */
interface DiskBuckets<Item> {
    add: (bucket: number, item: Item) => void
    /** A whole bucket at a time. */
    drain: () => Portions<Item>
    /** In portions of bounded size, however full a bucket is. */
    drainInBatches: () => Portions<Item>
}

export const createDiskBuckets = <Item>(folder: string): DiskBuckets<Item> => {
    mkdirSync(folder)
    const unwritten = new Map<number, Item[]>()
    const written = new Set<number>()
    let total = 0

    const flush = (): void => {
        for (const [bucket, items] of unwritten) {
            appendFileSync(join(folder, String(bucket)), `${JSON.stringify(items)}\n`)
            written.add(bucket)
        }
        unwritten.clear()
    }

    const portions = async function* (maxItems: number): Portions<Item> {
        flush()
        let done = 0
        for (const bucket of [...written].sort((a, b) => a - b)) {
            const file = join(folder, String(bucket))
            let items: Item[] = []
            for await (const line of createInterface({ input: createReadStream(file) })) {
                for (const item of JSON.parse(line) as Item[]) items.push(item)
                if (items.length < maxItems) continue
                yield { items, shareDone: (done += items.length) / total }
                items = []
            }
            await rm(file)
            yield { items, shareDone: (done += items.length) / total }
        }
    }

    return {
        add: (bucket, item) => {
            addToGroup(unwritten, bucket, item)
            if (++total % MAX_ITEMS_IN_MEMORY === 0) flush()
        },
        drain: () => portions(Infinity),
        drainInBatches: () => portions(BATCH_ITEMS),
    }
}
