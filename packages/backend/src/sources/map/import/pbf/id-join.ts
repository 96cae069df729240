import { countWhile } from '@motorway-traffic/shared'

import { createDiskBuckets } from '../disk-buckets.ts'
import type { ReportProgress } from '../import-job.ts'

import { type BlockVisitor, decodeBlock } from './decode-block.ts'
import type { BlockPlace, PbfFile } from './pbf-file.ts'

const BLOCKS_PER_BUCKET = 16

/** Hands over, once, each item that waits for this id. Ids must come in ascending order. */
type TakeWaiting<Item> = (id: number) => Item | undefined

/**
 * A way names its nodes by id, and they came earlier in the file. In place of keeping every node, items wait on disk,
 * filed by the blocks that hold their id, and those blocks are read again. The same joins relations to their ways.
 */
interface IdJoin<Item> {
    see: (id: number, block: BlockPlace) => void
    waitFor: (id: number, item: Item) => void
    run: (visitorFor: (take: TakeWaiting<Item>) => BlockVisitor, report: ReportProgress) => Promise<void>
}

export const unsortedFile = (): Error => new Error('it is not sorted by type and id (`osmium sort` does that)')

export const createIdJoin = <Item>(file: PbfFile, folder: string): IdJoin<Item> => {
    const blocks: (BlockPlace & { firstId: number })[] = []
    const waiting = createDiskBuckets<[id: number, item: Item]>(folder)
    let lastId = -Infinity
    let lastBlock: BlockPlace | undefined
    const blockOf = (id: number): number => countWhile(blocks.length, (at) => (blocks[at]?.firstId ?? 0) <= id) - 1

    return {
        see: (id, block) => {
            if (id < lastId) throw unsortedFile()
            if (block !== lastBlock) blocks.push({ ...block, firstId: id })
            lastId = id
            lastBlock = block
        },
        waitFor: (id, item) => waiting.add(Math.floor(blockOf(id) / BLOCKS_PER_BUCKET), [id, item]),
        run: async (visitorFor, report) => {
            for await (const { items, shareDone } of waiting.drain()) {
                report(shareDone)
                items.sort(([a], [b]) => b - a)
                const needed = [...new Set(items.map(([id]) => blockOf(id)))]
                    .reverse()
                    .flatMap((at) => blocks[at] ?? [])
                let next = items.pop()
                const visitor = visitorFor((id) => {
                    // An extract's edge cuts ways, so an id may never come.
                    while (next !== undefined && next[0] < id) next = items.pop()
                    if (next?.[0] !== id) return undefined
                    const item = next[1]
                    next = items.pop()
                    return item
                })
                for await (const [, content] of file.read(needed)) decodeBlock(content, visitor)
            }
        },
    }
}
