import { SECOND_MS } from '@motorway-traffic/shared'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'

import type { RequestFailure } from '../../api/request-failure'
import { isFromSource, useBackendClock } from '../../lib/backend-clock'
import { unconfirmed } from '../../lib/data-age'
import type { SavedWay } from '../../lib/saved-ways'
import { useConnection } from '../../stores/connection'
import { useSettings } from '../../stores/settings'

import { type LastCheck, questionOf } from './last-check'
import { restoreLastCheck, useLastChecks } from './last-checks'

const STEP_MS = 10 * SECOND_MS

/** The backend's time moves with every answer, which is no reason to judge every row again. */
export const useRoughNow = (): number => useBackendClock(({ nowMs }) => Math.ceil(nowMs / STEP_MS) * STEP_MS)

export interface CheckedWay {
    way: SavedWay
    /** Undefined if there is none for the way and the vehicle as they are now. */
    check: LastCheck | undefined
    isPending: boolean
    failure: RequestFailure | undefined
}

export const useCheckedWays = (ways: readonly SavedWay[]): CheckedWay[] => {
    const states = useLastChecks(useShallow(({ byWayId }) => ways.map(({ id }) => byWayId[id])))
    const vehicle = useSettings((settings) => settings.vehicle)
    const source = useBackendClock((clock) => clock.source)
    const offline = useConnection((connection) => connection.offline)
    useEffect(() => ways.forEach((way) => void restoreLastCheck(way)), [ways])

    return ways.map((way, index) => {
        const { check, failed, isChecking = false } = states[index] ?? {}
        const question = questionOf(way, vehicle)
        const failure = failed?.question === question ? failed.failure : undefined
        const cannotRenew = offline || failure !== undefined
        if (check?.question !== question || !isFromSource(check.answer, source)) {
            return { way, check: undefined, isPending: isChecking || !cannotRenew, failure }
        }
        const held = cannotRenew ? { ...check, answer: unconfirmed(check.answer) } : check
        return { way, check: held, isPending: isChecking, failure }
    })
}
