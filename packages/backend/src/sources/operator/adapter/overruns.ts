import { type FeedEntry, hasEnded, isIncident, MINUTE_MS } from '@motorway-traffic/shared'

// The road must not read as open between the end and the next time that we ask.
const UNTIL_NEXT_REPLY_MS = 3 * MINUTE_MS

/** The end of what an incident shuts is an estimate. Still listed when it is due, it has no known end. */
export const dropOverrunEnds = (entries: Map<string, FeedEntry>, listedMs: number): void => {
    for (const [key, entry] of entries) {
        if (entry.section !== 'warnings' || entry.item.shut.length === 0 || !isIncident(entry.item)) continue
        if (!hasEnded(entry.item, listedMs + UNTIL_NEXT_REPLY_MS)) continue
        entries.set(key, { ...entry, item: { ...entry.item, endAt: null, windows: [] } })
    }
}
