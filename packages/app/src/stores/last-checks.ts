import { answerSchema, judgeAgain, type RouteCheckAnswer, verdictSchema } from '@motorway-traffic/shared'
import { z } from 'zod'
import { create } from 'zustand'

import { routeCheckCall, routeCheckKeyPrefix } from '../api/route-check'
import { dropCachedAnswers } from '../lib/answer-cache'
import { useBackendClock } from '../lib/backend-clock'
import { dataTimeOf } from '../lib/data-age'
import { type SavedRoute, tripKey } from '../lib/saved-route'
import { CACHE_PREFIX, keysUnder, readRecords, removeKeys, storedRecord } from '../lib/storage'

import { findSavedRoute, markRouteChecked, useSavedRoutes } from './saved-routes'

const PREFIX = `${CACHE_PREFIX}last-check:1:`
const MAX_LAST_CHECKS = 500

/** All that a saved route's row needs, so that the list opens without reading a single route result. */
const lastCheckSchema = answerSchema.extend({
    routeId: z.string(),
    callKey: z.string().describe('Tells a check from before an edit, or from another backend.'),
    dataTimeMs: z.number(),
    durationTrafficS: z.int(),
    usedSavedPosition: z.boolean(),
    verdict: verdictSchema,
})
export type LastCheck = z.infer<typeof lastCheckSchema>

const useLastChecks = create<{ byRouteId: Record<string, LastCheck> }>(() => ({ byRouteId: {} }))

export const restoreLastChecks = (): Promise<void> =>
    keysUnder(PREFIX)
        .then((keys) => readRecords(keys, lastCheckSchema))
        .then((checks) => Object.fromEntries(checks.map((check) => [check.routeId, check])))
        .then((byRouteId) => useLastChecks.setState({ byRouteId }))
        .catch(() => undefined)

/** Undefined if the route was edited since, or the check came from another backend or source. */
export const useLastCheck = ({ id, points }: SavedRoute): LastCheck | undefined => {
    const check = useLastChecks(({ byRouteId }) => byRouteId[id])
    const source = useBackendClock((clock) => clock.source)
    return check?.callKey === routeCheckCall({ points }).key && check.source === source ? check : undefined
}

const forgetLastChecks = (routeIds: readonly string[]): Promise<void> => {
    const kept = Object.entries(useLastChecks.getState().byRouteId).filter(([id]) => !routeIds.includes(id))
    useLastChecks.setState({ byRouteId: Object.fromEntries(kept) })
    return removeKeys(routeIds.map((id) => `${PREFIX}${id}`)).catch(() => undefined)
}

/** For a deleted route. Its results stay only if another saved route takes the same trip. */
export const forgetChecksOf = async ({ id, points }: SavedRoute): Promise<void> => {
    await forgetLastChecks([id])
    const isShared = useSavedRoutes.getState().routes.some((route) => tripKey(route.points) === tripKey(points))
    if (!isShared) await dropCachedAnswers(routeCheckKeyPrefix(points))
}

const oldestBeyondLimit = (): string[] =>
    Object.values(useLastChecks.getState().byRouteId)
        .sort((first, second) => second.dataTimeMs - first.dataTimeMs)
        .slice(MAX_LAST_CHECKS)
        .map(({ routeId }) => routeId)

/** Ignores any answer but the one for driving this route's usual way now. */
export const noteLastCheck = async (
    routeId: string,
    callKey: string,
    answer: RouteCheckAnswer & { usedSavedPosition: boolean }
): Promise<void> => {
    const route = findSavedRoute(routeId)
    if (route === undefined || routeCheckCall({ points: route.points }).key !== callKey) return

    const { source, now, usedSavedPosition } = answer
    const judged = judgeAgain(answer, Date.parse(now))
    const check: LastCheck = {
        ...{ source, now, routeId, callKey, usedSavedPosition },
        dataTimeMs: dataTimeOf(answer),
        durationTrafficS: judged.route.durationTrafficS,
        verdict: judged.verdict,
    }
    useLastChecks.setState(({ byRouteId }) => ({ byRouteId: { ...byRouteId, [routeId]: check } }))
    await Promise.allSettled([
        storedRecord(`${PREFIX}${routeId}`, lastCheckSchema).write(check),
        route.lastCheckedAt === now ? undefined : markRouteChecked(routeId, now),
        forgetLastChecks(oldestBeyondLimit()),
    ])
}
