import {
    DAY_MS,
    type FeedEntry,
    hasEnded,
    HOUR_MS,
    isReportEntry,
    MINUTE_MS,
    SECOND_MS,
    type Section,
    sum,
} from '@motorway-traffic/shared'

import type { SteadyClock } from '../../../common/steady-clock.ts'
import { itemsOf, type ListEntries } from '../adapter/read-list.ts'

import type { LastGoodReply } from './last-good-reply.ts'

/** A list has collapsed when this share of its items, or less, is left. */
const SHARE_LEFT = 1 / 5
const LONG_LIST = 10
/** A section with fewer items in the whole network can empty by chance. */
const LEAST_NETWORK = 5
/** The operator works if at least one list still answers with its items for so many that have collapsed. */
const DOUBTS_PER_WITNESS = 3
const WITNESSES_ASKED = 2
/** A cache tells ages in whole seconds, and replies overtake each other. */
const SLACK_MS = 2 * SECOND_MS

// From the last good reply, so that a restart neither ends the doubt nor begins it anew.
const LIST_DOUBT_MS: Record<Section, number> = {
    warnings: 15 * MINUTE_MS,
    closures: 2 * HOUR_MS,
    roadworks: 2 * HOUR_MS,
    parking: 2 * DAY_MS,
    charging: 2 * DAY_MS,
}
/** As long as the longest known run of empty replies. */
const NETWORK_DOUBT_MS = 90 * DAY_MS

export interface GuardedList {
    reply: LastGoodReply
    entries: () => ListEntries
}

export interface CollapseGuard {
    /** Throws while a reply with only `size` items is not to be believed. */
    check: (list: GuardedList, size: number, answeredMs: number) => Promise<void>
    /** After a good reply. */
    clear: (list: GuardedList) => void
    /** While the whole network has collapsed, the time up to which an empty list can be trusted. */
    trustedUntilMs: () => number
}

const answeredMsOf = ({ reply }: GuardedList): number => reply.facts?.answeredMs ?? -Infinity

/** The operator has sent empty lists for weeks on end. This tells that from roads that have cleared, in one section. */
export const guardAgainstCollapse = (
    section: Section,
    lists: () => GuardedList[],
    clock: SteadyClock
): CollapseGuard => {
    const doubtedSinceMs = new Map<GuardedList, number>()
    const filled = (): GuardedList[] => lists().filter((list) => list.entries().size > 0)
    const undoubted = (): GuardedList[] => filled().filter((list) => !doubtedSinceMs.has(list))

    const unendedIn = (list: GuardedList): number => {
        const nowMs = clock.toClock(clock.now())
        const goesOn = (entry: FeedEntry): boolean => !isReportEntry(entry) || !hasEnded(entry.item, nowMs)
        return [...list.entries().values()].filter(goesOn).length
    }

    const stillAnswers = async (witness: GuardedList, sinceMs: number): Promise<boolean> => {
        const { body, ageMs } = await witness.reply.peek()
        const isFilled = body === undefined || itemsOf(body, section).length > witness.entries().size * SHARE_LEFT
        return isFilled && clock.now() - ageMs > sinceMs - SLACK_MS
    }

    const operatorWorks = async (sinceMs: number): Promise<boolean> => {
        const witnesses = undoubted().filter((list) => answeredMsOf(list) > sinceMs + SLACK_MS)
        if (witnesses.length * DOUBTS_PER_WITNESS >= doubtedSinceMs.size) return true
        if (doubtedSinceMs.size > DOUBTS_PER_WITNESS) return false
        // Short lists empty all day long, and should not have to wait for the others' turn.
        const longest = undoubted().sort((first, second) => second.entries().size - first.entries().size)
        for (const witness of longest.slice(0, WITNESSES_ASKED)) {
            if (await stillAnswers(witness, sinceMs).catch(() => false)) return true
        }
        return false
    }

    return {
        check: async (list, size, answeredMs) => {
            const held = unendedIn(list)
            const ageMs = clock.now() - answeredMsOf(list)
            if (held === 0 || size > held * SHARE_LEFT || ageMs > NETWORK_DOUBT_MS) return
            await Promise.all(lists().map(({ reply }) => reply.restore()))
            if (sum(filled().map(unendedIn)) < LEAST_NETWORK) return

            const sinceMs = doubtedSinceMs.get(list) ?? answeredMs
            doubtedSinceMs.set(list, sinceMs)
            const isAlone = filled().length === 1
            if ((held >= LONG_LIST || isAlone) && ageMs <= LIST_DOUBT_MS[section]) {
                throw new Error(`The list has collapsed from ${held} items to ${size}`)
            }
            if (!isAlone && !(await operatorWorks(sinceMs))) throw new Error(`The network's ${section} have collapsed`)
        },
        clear: (list) => doubtedSinceMs.delete(list),
        trustedUntilMs: () => {
            const hasCollapsed =
                doubtedSinceMs.size > 1 && doubtedSinceMs.size > undoubted().length * DOUBTS_PER_WITNESS
            return hasCollapsed ? Math.max(...[...doubtedSinceMs.keys()].map(answeredMsOf)) : Infinity
        },
    }
}
