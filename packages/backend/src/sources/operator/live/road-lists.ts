import { type Section, SECTIONS } from '@motorway-traffic/shared'

import type { Logger } from '../../../common/logger.ts'
import type { SteadyClock } from '../../../common/steady-clock.ts'
import { confirmList, readListInTurns } from '../adapter/read-list.ts'
import type { EntryStore } from '../entry-store.ts'
import { SERVICE_OF_SECTION } from '../services.ts'

import { guardAgainstCollapse, type GuardedList } from './collapse-guard.ts'
import { type Pace, rankOf } from './pace.ts'
import type { Polled, Poller } from './poller.ts'
import { watchSilence } from './silence.ts'

export type RoadList = Polled & GuardedList

/** How one list stands. `answeredMs` is by the steady clock, and Infinity without data. */
export interface ListState {
    status: Polled['status']
    answeredMs: number
}

export interface RoadLists {
    /** A road that is new is polled from now on. */
    of: (roadId: string) => Record<Section, RoadList>
    roadIds: () => string[]
    statesOf: (roadIds: readonly string[], section: Section) => ListState[]
}

interface RoadListParts {
    poller: Poller
    store: EntryStore
    pace: Pace
    clock: SteadyClock
    log: Logger
    /** Resolves once the roads from before a restart are known. */
    restoreRoads: () => Promise<void>
}

const bySection = <Value>(create: (section: Section) => Value): Record<Section, Value> =>
    Object.fromEntries(SECTIONS.map((section) => [section, create(section)])) as Record<Section, Value>

/** Each road's five lists, polled into the store. */
export const pollRoadLists = ({ poller, store, pace, clock, log, restoreRoads }: RoadListParts): RoadLists => {
    const roads = new Map<string, Record<Section, RoadList>>()
    const listsIn = (section: Section): RoadList[] => [...roads.values()].map((lists) => lists[section])
    const guard = guardAgainstCollapse(listsIn, clock)
    const silences = bySection((section) =>
        watchSilence(section, () => [...roads].map(([id, lists]) => [id, lists[section]]), clock.now, log)
    )

    const subscribe = (roadId: string, section: Section): RoadList => {
        const name = { roadId, section }
        const polled = poller.subscribe({
            name: `${roadId}.${SERVICE_OF_SECTION[section]}`,
            path: `${roadId}/services/${SERVICE_OF_SECTION[section]}`,
            refreshMs: pace.refreshMs[section],
            rank: rankOf(section),
            patienceMs: pace.coldStartMs,
            keepsCopy: true,
            take: async (body, arrivedMs) => {
                const read = await readListInTurns(body, name, clock.toClock(arrivedMs), list.entries())
                if (list.reply.facts !== null) {
                    await restoreRoads()
                    await guard.check(list, read.entries.size, arrivedMs)
                }
                await store.putInTurns(name, read)
                silences[section].noteList(roadId, list.entries().size, arrivedMs)
            },
            onTried: (answeredMs) => {
                silences[section].noteTry()
                if (answeredMs === null) return
                guard.clear(list)
                // A reply that has not changed is not read again, yet says that its incidents last.
                if (section === 'warnings') store.put(name, confirmList(list.entries(), clock.toClock(answeredMs)))
            },
        })
        const list: RoadList = Object.assign(polled, { section, entries: () => store.listOf(name) })
        return list
    }

    const of: RoadLists['of'] = (roadId) => {
        const lists = roads.get(roadId) ?? bySection((section) => subscribe(roadId, section))
        roads.set(roadId, lists)
        return lists
    }

    return {
        of,
        roadIds: () => [...roads.keys()],
        statesOf: (roadIds, section) => {
            const isSilent = silences[section].isTooLong()
            const trustedUntilMs = guard.trustedUntilMs(section)
            return roadIds.map((roadId) => {
                const { status, reply, entries } = of(roadId)[section]
                const answeredMs = reply.facts?.answeredMs ?? Infinity
                if (isSilent || status === 'failed') return { status: 'failed', answeredMs }
                const isDoubtful = trustedUntilMs < Infinity && entries().size === 0
                return isDoubtful
                    ? { status: 'stale', answeredMs: Math.min(answeredMs, trustedUntilMs) }
                    : { status, answeredMs }
            })
        },
    }
}
