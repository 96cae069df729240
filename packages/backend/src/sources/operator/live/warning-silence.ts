import { HOUR_MS } from '@motorway-traffic/shared'

export interface WarningList {
    /** Null while it holds a warning. */
    emptySinceMs: number | null
    answeredMs: number
}

/**
 * Germany is never without a warning for long, but the operator has sent empty lists for weeks on end. Gives the
 * time from which that is the likelier explanation. A list that has been stuck for an hour proves nothing.
 */
export const distrustedFromMs = (lists: readonly WarningList[]): number => {
    const newestMs = Math.max(...lists.map(({ answeredMs }) => answeredMs))
    const current = lists.filter(({ answeredMs }) => newestMs - answeredMs <= HOUR_MS)
    if (current.length === 0) return Infinity
    return Math.max(...current.map(({ emptySinceMs }) => emptySinceMs ?? Infinity)) + HOUR_MS
}
