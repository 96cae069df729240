import { setImmediate as nextTurn } from 'node:timers/promises'

import type { FeedEntry } from '@motorway-traffic/shared'

import type { Caller } from '../../common/caller.ts'

const ITEMS_PER_TURN = 1000

/** The fields with the entries' `items` as JSON. A long list is written in slices, with other requests in between. */
export const listBody = async (
    fields: object,
    entries: readonly FeedEntry[],
    toItem: (entry: FeedEntry) => object,
    caller: Caller
): Promise<Buffer<ArrayBuffer>> => {
    const pieces = [Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"items":[`)]
    for (let first = 0; first < entries.length; first += ITEMS_PER_TURN) {
        if (first > 0) await nextTurn()
        caller.signal.throwIfAborted()
        const startedAt = performance.now()
        const items = entries.slice(first, first + ITEMS_PER_TURN).map(toItem)
        pieces.push(Buffer.from((first > 0 ? ',' : '') + JSON.stringify(items).slice(1, -1)))
        caller.charge(performance.now() - startedAt)
    }
    return Buffer.concat([...pieces, Buffer.from(']}')])
}
