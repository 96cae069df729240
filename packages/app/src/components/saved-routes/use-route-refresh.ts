import { useState } from 'react'

import type { RequestFailure } from '../../api/request-failure'
import { routeCheckCall } from '../../api/route-check'
import { backendNow } from '../../lib/backend-clock'
import type { SavedRoute } from '../../lib/saved-route'
import { refreshAnswer } from '../../stores/answers'
import { noteLastCheck } from '../../stores/last-checks'

export type CheckProgress = 'checking' | { failure: RequestFailure; atMs: number } | undefined

interface RouteRefresh {
    progress: Record<string, CheckProgress>
    refreshing: boolean
    check: (routes: readonly SavedRoute[]) => void
}

/** Checks saved routes for leaving now, without opening them. */
export const useRouteRefresh = (): RouteRefresh => {
    const [progress, setProgress] = useState<RouteRefresh['progress']>({})
    const checkOne = async ({ id, points }: SavedRoute): Promise<void> => {
        const call = routeCheckCall({ points })
        setProgress((all) => ({ ...all, [id]: 'checking' }))
        const { data, failure } = await refreshAnswer(call)
        if (data !== undefined) void noteLastCheck(id, call.key, data)
        setProgress((all) => ({ ...all, [id]: failure && { failure, atMs: backendNow() } }))
    }
    return {
        progress,
        refreshing: Object.values(progress).includes('checking'),
        check: (routes) => void Promise.all(routes.map(checkOne)),
    }
}
