import { z } from 'zod'
import { create } from 'zustand'

import type { RequestFailure } from '../../api/request-failure'
import { type LocatedAnswer, routeCheckCall, routeCheckKeyPrefix } from '../../api/route-check'
import { routeOptionsKeyPrefix } from '../../api/route-options'
import { afterOpening } from '../../lib/after-opening'
import { dropCachedAnswers } from '../../lib/answer-cache'
import { isFromSource, useBackendClock } from '../../lib/backend-clock'
import { readPacked, writePacked } from '../../lib/packed-record'
import { createQueue } from '../../lib/queue'
import type { SavedRoute } from '../../lib/saved-route'
import { DIRECTIONS, type SavedWay, savedWayId, waysOf } from '../../lib/saved-ways'
import { CACHE_PREFIX, keysUnder, removeKeys } from '../../lib/storage'
import type { Trip } from '../../lib/trip'
import { findSavedRoute, markRouteChecked, useSavedRoutes } from '../../stores/saved-routes'

import { type LastCheck, lastCheckSchema, nextDeparture, questionOf, toLastCheck } from './last-check'
import { seenOn, type SeenWay, seenWaySchema } from './route-changes'

const CHECK_PREFIX = `${CACHE_PREFIX}last-check:2:`
const SEEN_PREFIX = `${CACHE_PREFIX}seen:1:`
const MAX_REMEMBERED_ROUTES = 60

const storedSeenSchema = seenWaySchema.extend({ about: z.string().describe('The way, vehicle, backend and source.') })

interface WayState {
    /** The reading of the stored check, once begun. */
    restoring?: Promise<void>
    check?: LastCheck
    seen?: z.infer<typeof storedSeenSchema>
    isChecking?: boolean
    /** Of the last try, if that was for the way as it is now. */
    failed?: { question: string; failure: RequestFailure }
}

export const useLastChecks = create<{ byWayId: Record<string, WayState> }>(() => ({ byWayId: {} }))

export const stateOf = ({ id }: SavedWay): WayState => useLastChecks.getState().byWayId[id] ?? {}

export const amendWay = (way: SavedWay, change: WayState): void =>
    useLastChecks.setState(({ byWayId }) => ({ byWayId: { ...byWayId, [way.id]: { ...stateOf(way), ...change } } }))

export const restoreLastCheck = (way: SavedWay): Promise<void> => {
    const begun = stateOf(way).restoring
    if (begun !== undefined) return begun
    const restoring = readPacked(`${CHECK_PREFIX}${way.id}`, lastCheckSchema).then((check) => {
        if (check !== undefined && stateOf(way).check === undefined) amendWay(way, { check })
    })
    amendWay(way, { restoring })
    return restoring
}

export const isCheckOf = (check: LastCheck, way: SavedWay, vehicle: Trip['vehicle']): boolean =>
    check.question === questionOf(way, vehicle) && isFromSource(check.answer, useBackendClock.getState().source)

const keysOf = (routeId: string): string[] =>
    DIRECTIONS.flatMap((direction) => [CHECK_PREFIX, SEEN_PREFIX].map((key) => key + savedWayId(routeId, direction)))

/** Leaves only what belongs to the routes at the top of the list, in today's format. */
const dropSurplus = async (): Promise<void> => {
    const routes = useSavedRoutes.getState().routes.slice(0, MAX_REMEMBERED_ROUTES)
    const wanted = new Set(routes.flatMap(({ id }) => keysOf(id)))
    const stored = [...(await keysUnder(`${CACHE_PREFIX}last-check:`)), ...(await keysUnder(SEEN_PREFIX))]
    await removeKeys(stored.filter((key) => !wanted.has(key)))
}

// Packing takes a while, so the next row does not wait for it.
const inTurnToStore = createQueue()
const storeLater = (task: () => Promise<unknown>): Promise<unknown> => inTurnToStore(task).catch(() => undefined)

/**
 * Updates the way's row, and resolves to what had been seen of the way before. With `openedForMs`, the departure on
 * show, the user is looking at the answer, so nothing in it is new any more. Nor is anything in a way's first answer.
 */
export const noteAnswer = async (
    way: SavedWay,
    vehicle: Trip['vehicle'],
    answer: LocatedAnswer,
    openedForMs?: number
): Promise<SeenWay | undefined> => {
    const stored = stateOf(way).seen ?? (await readPacked(`${SEEN_PREFIX}${way.id}`, storedSeenSchema))
    const about = routeCheckCall(way, vehicle).key + answer.source
    const latest = stateOf(way).seen ?? stored
    const before = latest?.about === about ? latest : undefined
    const route = findSavedRoute(way.routeId)
    if (route === undefined) return undefined

    const departMs = Math.max(openedForMs ?? 0, nextDeparture(way, Date.parse(answer.now)))
    const staysUnseen = before !== undefined && openedForMs === undefined
    const seen = staysUnseen ? before : { ...seenOn(answer, departMs, before), about }
    const check = toLastCheck(way, vehicle, answer, seen)
    amendWay(way, { check, seen, restoring: Promise.resolve() })
    const store = async (): Promise<void> => {
        if (findSavedRoute(route.id) === undefined) return
        await writePacked(`${CHECK_PREFIX}${way.id}`, check)
        if (!staysUnseen) await writePacked(`${SEEN_PREFIX}${way.id}`, seen)
        if (before === undefined) await dropSurplus()
        if (route.lastCheckedAt !== answer.now) await markRouteChecked(route.id, answer.now)
    }
    void afterOpening().then(() => storeLater(store))
    return before ?? seen
}

const answerPrefixes = (route: SavedRoute): string[] =>
    [route, ...waysOf(route)].flatMap(({ points }) => [routeCheckKeyPrefix(points), routeOptionsKeyPrefix(points)])

/** For a deleted route. Its answers stay only if another saved route has the same points. */
export const forgetChecksOf = async (route: SavedRoute): Promise<void> => {
    await storeLater(dropSurplus)
    const shared = new Set(useSavedRoutes.getState().routes.flatMap(answerPrefixes))
    for (const prefix of new Set(answerPrefixes(route))) if (!shared.has(prefix)) await dropCachedAnswers(prefix)
}
