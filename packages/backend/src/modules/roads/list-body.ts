import { setImmediate as nextTurn } from 'node:timers/promises'

import { type FeedEntry, hasEnded, isReportEntry, reportAsOf } from '@motorway-traffic/shared'

import type { Caller } from '../../common/caller.ts'

const ITEMS_PER_TURN = 1000

/** The fields with the entries' `items` as JSON. A long list is written in slices, with other requests in between. */
export const listBody = async (
    fields: object,
    entries: readonly FeedEntry[],
    nowMs: number,
    caller: Caller
): Promise<Buffer<ArrayBuffer>> => {
    const unended = entries.filter((entry) => !isReportEntry(entry) || !hasEnded(entry.item, nowMs))
    const pieces = [Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"items":[`)]
    for (let first = 0; first < unended.length; first += ITEMS_PER_TURN) {
        if (first > 0) await nextTurn()
        caller.signal.throwIfAborted()
        const startedAt = performance.now()
        const items = unended
            .slice(first, first + ITEMS_PER_TURN)
            .map((entry) => (isReportEntry(entry) ? reportAsOf(entry.item, nowMs) : entry.item))
        pieces.push(Buffer.from((first > 0 ? ',' : '') + JSON.stringify(items).slice(1, -1)))
        caller.charge(performance.now() - startedAt)
    }
    return Buffer.concat([...pieces, Buffer.from(']}')])
}
