import type { DataSource, FeedEntry, Road, Section, SectionStates } from '@motorway-traffic/shared'

import type { FeedHealth } from './feed-health.ts'

/** The longest that a request waits for the operator, which leaves time to answer within 8 s. */
export const COLD_START_WAIT_MS = 6500

export interface FeedChange {
    removed: readonly FeedEntry[]
    added: readonly FeedEntry[]
}

/**
 * The whole network's items, in the spec's types. Entries are immutable, and one that has not changed keeps its
 * identity across refreshes, so that work on it can be cached.
 */
export interface Feed {
    readonly source: DataSource
    /** In order of number. Empty while the operator's list cannot be had. */
    roads: () => Promise<Road[]>
    /**
     * Waits until these roads' lists have been tried, but never past the cold-start deadline, and tells how they
     * stand. A road that the operator's list lacks is asked for from now on.
     */
    load: (roadIds: readonly string[], sections: readonly Section[], maxWaitMs?: number) => Promise<SectionStates>
    /** Ended reports included. An entry's section follows its own type, not the list that it came in. */
    entriesOf: (roadId: string) => readonly FeedEntry[]
    /** Those of these loaded roads that the operator does not list and sends nothing for. `load` does not judge them. */
    notCovered: (roadIds: readonly string[]) => string[]
    /** Calls the listener with all that is held now, then with every change, until the result is called. */
    watch: (listener: (change: FeedChange) => void) => () => void
    health: () => FeedHealth
    stop: () => Promise<void>
}
