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
/** Fewer items than this can all go by chance. */
const FEW_ITEMS = 5
/** The operator works if one list still answers with its items for so many that have collapsed. */
const DOUBTS_PER_WITNESS = { atFirst: 1, later: 3 }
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

/** These have turned empty together, so each speaks for the other where a section has no second list with items. */
const KIN: Partial<Record<Section, Section>> = { closures: 'roadworks', roadworks: 'closures' }

export interface GuardedList {
    section: Section
    reply: LastGoodReply
    entries: () => ListEntries
}

export interface CollapseGuard {
    /** Throws while a reply with only `size` items is not to be believed. */
    check: (list: GuardedList, size: number, answeredMs: number) => Promise<void>
    /** After a good reply. */
    clear: (list: GuardedList) => void
    /** While the whole network has collapsed, the time up to which an empty list can be trusted. */
    trustedUntilMs: (section: Section) => number
}

const collapsedList = (held: number, size: number): Error =>
    new Error(`The list has collapsed from ${held} items to ${size}`)

/** Motorways do not vanish, and one that is no longer listed would no longer be polled after a restart. */
export const checkRoadCount = (held: number, size: number): void => {
    if (held >= LONG_LIST && size <= held * SHARE_LEFT) throw collapsedList(held, size)
}

const answeredMsOf = ({ reply }: GuardedList): number => reply.facts?.answeredMs ?? -Infinity

/** The operator has sent empty lists for weeks on end. This tells that from roads that have cleared. */
export const guardAgainstCollapse = (
    listsIn: (section: Section) => GuardedList[],
    clock: SteadyClock
): CollapseGuard => {
    const doubtedSinceMs = new Map<GuardedList, number>()
    const isDoubted = (list: GuardedList): boolean => doubtedSinceMs.has(list)
    const kinOf = (section: Section): GuardedList[] => (KIN[section] === undefined ? [] : listsIn(KIN[section]))
    const filled = (lists: GuardedList[]): GuardedList[] => lists.filter((list) => list.entries().size > 0)

    const networkOf = (section: Section): GuardedList[] => {
        const own = filled(listsIn(section))
        return own.length > 1 ? own : [...own, ...filled(kinOf(section))]
    }

    const unendedIn = (list: GuardedList): number => {
        const nowMs = clock.toClock(clock.now())
        const goesOn = (entry: FeedEntry): boolean => !isReportEntry(entry) || !hasEnded(entry.item, nowMs)
        return [...list.entries().values()].filter(goesOn).length
    }

    const stillAnswers = async ({ reply, section, entries }: GuardedList, sinceMs: number): Promise<boolean> => {
        const { body, ageMs } = await reply.peek()
        const isFilled = body === undefined || itemsOf(body, section).length > entries().size * SHARE_LEFT
        return isFilled && clock.now() - ageMs > sinceMs - SLACK_MS
    }

    const operatorWorks = async (network: GuardedList[], sinceMs: number, perWitness: number): Promise<boolean> => {
        const undoubted = network.filter((list) => !isDoubted(list))
        const unheard = undoubted.filter((list) => answeredMsOf(list) <= sinceMs + SLACK_MS)
        let missing = Math.ceil(network.filter(isDoubted).length / perWitness) - (undoubted.length - unheard.length)
        if (missing > WITNESSES_ASKED) return false
        // Short lists empty all day long, and should not have to wait for the others' turn.
        unheard.sort((first, second) => second.entries().size - first.entries().size)
        for (const witness of unheard.slice(0, WITNESSES_ASKED)) {
            if (missing > 0 && (await stillAnswers(witness, sinceMs).catch(() => false))) missing -= 1
        }
        return missing <= 0
    }

    return {
        check: async (list, size, answeredMs) => {
            const { section } = list
            const held = unendedIn(list)
            const ageMs = clock.now() - answeredMsOf(list)
            if (held === 0 || size > held * SHARE_LEFT || ageMs > NETWORK_DOUBT_MS) return
            const related = [...listsIn(section), ...kinOf(section)]
            await Promise.all(related.map(({ reply }) => reply.restore()))
            const isRecent = ageMs <= LIST_DOUBT_MS[section]
            // A lifted closure that lingers costs less than one that is missed.
            if (sum(related.map(unendedIn)) < FEW_ITEMS && !(isRecent && section in KIN)) return

            const sinceMs = doubtedSinceMs.get(list) ?? answeredMs
            doubtedSinceMs.set(list, sinceMs)
            if (isRecent && held >= (filled(listsIn(section)).length > 1 ? LONG_LIST : FEW_ITEMS)) {
                throw collapsedList(held, size)
            }
            const hadFew = sum(listsIn(section).map(unendedIn)) < FEW_ITEMS
            const network = hadFew && !isRecent ? filled(related) : networkOf(section)
            const perWitness = DOUBTS_PER_WITNESS[isRecent ? 'atFirst' : 'later']
            if (network.length > 1 && !(await operatorWorks(network, sinceMs, perWitness))) {
                throw new Error(`The network's ${section} have collapsed`)
            }
        },
        clear: (list) => doubtedSinceMs.delete(list),
        trustedUntilMs: (section) => {
            if (doubtedSinceMs.size < 2) return Infinity
            const network = networkOf(section)
            const doubted = network.filter(isDoubted)
            const hasCollapsed = doubted.length > (network.length - doubted.length) * DOUBTS_PER_WITNESS.later
            return hasCollapsed && doubted.length > 1 ? Math.max(...doubted.map(answeredMsOf)) : Infinity
        },
    }
}
