import type { Answer, Section, SectionStates } from '@motorway-traffic/shared'
import type { z } from 'zod'

import { sectionsWith } from '../lib/data-age'

import { backendAddress } from './backend-address'

/** A question to the backend whose answer is kept on the device. */
export interface CachedCall<Result extends Answer> {
    key: string
    schema: z.ZodType<Result>
    ask: () => Promise<Result>
    freshMs: number
    /** A further reason to ask again before `freshMs` is over. */
    isOutdated?: (answer: Result, nowMs: number) => boolean
    /** What to keep when `next` follows an answer from the same source. */
    merge?: (next: Result, previous: Result) => Result
}

export const cacheKey = (...parts: string[]): string => [backendAddress(), ...parts].join('|')

interface Listing<Item> extends Answer {
    items: Item[]
    sections: SectionStates
}

/** A failed section keeps its last good items and their time. It stays failed, so that it never reads as clear. */
export const keepLastGood = <Item, Result extends Listing<Item>>(
    next: Result & Listing<Item>,
    previous: Result,
    identify: (item: Item) => { id: string; section: Section }
): Result => {
    const failed = sectionsWith('failed', next)
    if (failed.length === 0) return next

    const arrived = new Set(next.items.map((item) => identify(item).id))
    const kept = previous.items.filter((item) => {
        const { id, section } = identify(item)
        return failed.includes(section) && !arrived.has(id)
    })
    const sections = { ...next.sections }
    for (const section of failed) {
        const fetchedAt = previous.sections[section]?.fetchedAt ?? next.sections[section]?.fetchedAt ?? null
        sections[section] = { status: 'failed', fetchedAt }
    }
    return { ...next, items: [...next.items, ...kept], sections }
}
