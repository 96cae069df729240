import type { Answer } from '@motorway-traffic/shared'
import { create } from 'zustand'

import type { CachedCall } from '../api/cached-call'
import { RequestFailure } from '../api/request-failure'
import { routeCheckCall } from '../api/route-check'
import { afterOpening } from '../lib/after-opening'
import { cacheAnswer, readCachedAnswer } from '../lib/answer-cache'
import { backendNow, isFromSource, useBackendClock } from '../lib/backend-clock'
import { isOlderThan, sectionsWith } from '../lib/data-age'
import { waysOf } from '../lib/saved-ways'

import { useSavedRoutes } from './saved-routes'
import { useSettings } from './settings'

const MAX_UNWATCHED_ANSWERS = 6

interface Outcome<Result> {
    data?: Result
    failure?: RequestFailure
}

export interface AnswerState<Result> extends Outcome<Result> {
    /** The reading of the device's cache, once begun. */
    restoring?: Promise<void>
    /** The request under way. */
    asking?: Promise<Outcome<Result>>
    watchers?: number
}

/** Least recently changed first. */
export const useAnswers = create<{ byKey: Record<string, AnswerState<Answer>> }>(() => ({ byKey: {} }))

const answerTo = <Result extends Answer>({ key }: CachedCall<Result>): AnswerState<Result> =>
    (useAnswers.getState().byKey[key] ?? {}) as AnswerState<Result>

const amend = (key: string, change: (state: AnswerState<Answer>) => AnswerState<Answer>): void =>
    useAnswers.setState(({ byKey: { [key]: state = {}, ...others } }) => {
        const entries = Object.entries(others)
        const idle = entries.filter(([, { watchers = 0, asking }]) => watchers === 0 && asking === undefined)
        const forgotten = idle.slice(0, -MAX_UNWATCHED_ANSWERS)
        const kept = Object.fromEntries(entries.filter((entry) => !forgotten.includes(entry)))
        return { byKey: { ...kept, [key]: { ...state, ...change(state) } } }
    })

/** Keeps the answer in memory until the returned function is called. */
export const watchAnswer = (key: string): (() => void) => {
    amend(key, ({ watchers = 0 }) => ({ watchers: watchers + 1 }))
    return () => amend(key, ({ watchers = 1 }) => ({ watchers: watchers - 1 }))
}

const restore = <Result extends Answer>(call: CachedCall<Result>): Promise<void> => {
    if (answerTo(call).data !== undefined) return Promise.resolve()
    const restoring =
        answerTo(call).restoring ??
        readCachedAnswer(call.key, call.schema).then((stored) => amend(call.key, ({ data = stored }) => ({ data })))
    amend(call.key, () => ({ restoring }))
    return restoring
}

const savedRouteKeys = (): Set<string> => {
    const { vehicle } = useSettings.getState()
    const ways = useSavedRoutes.getState().routes.flatMap(waysOf)
    return new Set(ways.map((way) => routeCheckCall(way, vehicle).key))
}

const askAndKeep = async <Result extends Answer>(call: CachedCall<Result>): Promise<Outcome<Result>> => {
    try {
        const next = await call.ask()
        // Unpacking is slow, and the stored answer has something to add only where a section failed.
        if (sectionsWith('failed', next).length > 0) await restore(call)
        const previous = answerTo(call).data
        const continues = previous?.source === next.source && Date.parse(previous.now) <= Date.parse(next.now)
        const data = continues ? (call.merge?.(next, previous) ?? next) : next
        amend(call.key, () => ({ data, failure: undefined, asking: undefined }))
        void afterOpening().then(() => cacheAnswer(call.key, data, savedRouteKeys()))
        return { data }
    } catch (error) {
        const failure = error instanceof RequestFailure ? error : new RequestFailure('bad-answer')
        amend(call.key, () => ({ failure, asking: undefined }))
        return { failure }
    }
}

/** Never rejects: a failure is kept beside the last good answer. Joins a request that is under way. */
export const refreshAnswer = <Result extends Answer>(call: CachedCall<Result>): Promise<Outcome<Result>> => {
    const asking = answerTo(call).asking ?? askAndKeep(call)
    amend(call.key, () => ({ asking }))
    return asking
}

/** Shows an answer that was worked out on the device while the backend is asked for the real one. */
export const startFrom = <Result extends Answer>(call: CachedCall<Result>, data: Result): void => {
    amend(call.key, () => ({ data }))
    void refreshAnswer(call)
}

export const isDue = <Result extends Answer>(call: CachedCall<Result>, data: Result, nowMs: number): boolean =>
    isOlderThan(call.freshMs, data, nowMs) || call.isOutdated?.(data, nowMs) === true

/** Shows what the device holds, and asks the backend unless that is fresh and whole. */
export const openAnswer = async <Result extends Answer>(call: CachedCall<Result>): Promise<void> => {
    await restore(call)
    const { data, failure } = answerTo(call)
    const isGood =
        data !== undefined &&
        failure === undefined &&
        isFromSource(data, useBackendClock.getState().source) &&
        !isDue(call, data, backendNow()) &&
        [...sectionsWith('failed', data), ...sectionsWith('stale', data)].length === 0
    if (!isGood) await refreshAnswer(call)
}
