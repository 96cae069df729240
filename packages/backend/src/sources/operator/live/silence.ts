import { HOUR_MS, type Section } from '@motorway-traffic/shared'

import type { Clock } from '../../../common/clock.ts'
import type { Logger } from '../../../common/logger.ts'

import type { Polled } from './poller.ts'

/** A network of so many roads is never without such an item for long. */
const LEAST_ROADS: Partial<Record<Section, number>> = { warnings: 1, closures: 40, roadworks: 40 }

interface Silence {
    noteList: (roadId: string, size: number, arrivedMs: number) => void
    noteTry: () => void
    isTooLong: () => boolean
}

/** The operator has sent empty lists for weeks on end. This notices that with no earlier reply to compare. */
export const watchSilence = (
    section: Section,
    listsByRoad: () => [string, Polled][],
    clock: Clock,
    log: Logger
): Silence => {
    const emptySinceMs = new Map<string, number>()
    let silentSinceMs: number | undefined
    let wasTooLong = false

    // A list that has been stuck for an hour proves nothing, whatever it holds.
    const findSilentSinceMs = (): number => {
        const leastRoads = LEAST_ROADS[section]
        if (leastRoads === undefined) return Infinity
        const lists = listsByRoad()
        if (lists.some(([, { reply, isTried }]) => !isTried && reply.facts === null)) return Infinity
        const answeredMs = ([, { reply }]: [string, Polled]): number => reply.facts?.answeredMs ?? -Infinity
        const newestMs = Math.max(...lists.map(answeredMs))
        const current = lists.filter((list) => newestMs - answeredMs(list) <= HOUR_MS)
        if (current.length < leastRoads) return Infinity
        return Math.max(...current.map(([roadId]) => emptySinceMs.get(roadId) ?? Infinity))
    }

    const noteTry = (): void => {
        silentSinceMs = undefined
    }

    return {
        noteTry,
        noteList: (roadId, size, arrivedMs) => {
            if (size > 0) emptySinceMs.delete(roadId)
            else if (!emptySinceMs.has(roadId)) emptySinceMs.set(roadId, arrivedMs)
            noteTry()
        },
        isTooLong: () => {
            silentSinceMs ??= findSilentSinceMs()
            const isTooLong = clock() - silentSinceMs > HOUR_MS
            if (isTooLong && !wasTooLong) log.warn(`feed-${section}-silent`)
            wasTooLong = isTooLong
            return isTooLong
        },
    }
}
