import type { Answer } from '@motorway-traffic/shared'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useShallow } from 'zustand/react/shallow'

import type { CachedCall } from '../api/cached-call'
import type { RequestFailure } from '../api/request-failure'
import { isFromSource, useBackendClock } from '../lib/backend-clock'
import { isOlderThan } from '../lib/data-age'
import { type AnswerState, isDue, openAnswer, refreshAnswer, useAnswers, watchAnswer } from '../stores/answers'
import { useConnection } from '../stores/connection'

import { useHandler } from './use-handler'
import { useNow } from './use-now'

export interface Resource<Result> {
    data: Result | undefined
    /** Of the last request. The data, if any, is from before it. */
    failure: RequestFailure | undefined
    refreshing: boolean
    /** The data is past its time, or cannot be renewed just now. */
    isOld: boolean
    refresh: () => void
}

/**
 * Gives the cached answer at once. Unless that is fresh and whole, it asks again when the screen comes into view,
 * the app returns to the foreground or the connection comes back, and when the answer grows old on screen.
 */
export const useResource = <Result extends Answer>(call: CachedCall<Result>, enabled = true): Resource<Result> => {
    const { key } = call
    const state = useAnswers(
        useShallow(({ byKey }) => {
            const { data, failure, asking } = ((enabled ? byKey[key] : undefined) ?? {}) as AnswerState<Result>
            return { data, failure, refreshing: asking !== undefined }
        })
    )
    const source = useBackendClock((clock) => clock.source)
    const { offline, inBackground } = useConnection()
    const nowMs = useNow()
    const inView = useIsFocused() && enabled && !inBackground

    const data = state.data !== undefined && isFromSource(state.data, source) ? state.data : undefined
    const { failure, refreshing } = state
    const due = data !== undefined && isDue(call, data, nowMs)
    const fromOtherSource = state.data !== undefined && data === undefined

    const open = useEffectEvent(() => void openAnswer(call))
    useEffect(() => (enabled ? watchAnswer(key) : undefined), [key, enabled])
    useEffect(() => {
        if (inView) open()
    }, [key, inView, offline])
    const renew = useEffectEvent(() => {
        if (inView) open()
    })
    useEffect(() => {
        if (due || fromOtherSource) renew()
    }, [due, fromOtherSource])

    const refresh = useHandler(() => void refreshAnswer(call))
    return {
        data,
        failure,
        refreshing,
        isOld: data !== undefined && (offline || failure !== undefined || isOlderThan(call.freshMs, data, nowMs)),
        refresh,
    }
}
