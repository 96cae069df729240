import { REPORT_SECTIONS, REPORTS_FRESH_MS } from '@motorway-traffic/shared'
import { create } from 'zustand'

import { type LocatedAnswer, routeCheckCall } from '../../api/route-check'
import { startsEarlier } from '../../hooks/use-earlier-start'
import { backendNow } from '../../lib/backend-clock'
import { isOlderThan } from '../../lib/data-age'
import { isMyLocation } from '../../lib/my-location'
import type { SavedWay } from '../../lib/saved-ways'
import type { Trip } from '../../lib/trip'
import { type AnswerState, openAnswer, refreshAnswer, useAnswers } from '../../stores/answers'
import { useConnection } from '../../stores/connection'
import { findSavedRoute } from '../../stores/saved-routes'

import { type LastCheck, questionOf } from './last-check'
import { amendWay, isCheckOf, noteAnswer, restoreLastCheck, stateOf } from './last-checks'

// Browsers and phones open about six connections to a host, and what the user taps must not wait for one.
const CHECKS_AT_ONCE = 3

interface Job {
    way: SavedWay
    vehicle: Trip['vehicle']
    /** The user asked, so even a fresh answer is renewed. */
    isForced: boolean
}

export const useCheckQueue = create<{ waiting: Job[]; running: Job[] }>(() => ({ waiting: [], running: [] }))

const isFresh = ({ answer }: LastCheck): boolean =>
    !isOlderThan(REPORTS_FRESH_MS, answer, backendNow()) &&
    REPORT_SECTIONS.every((section) => answer.sections[section]?.status === 'ok')

const answerTo = ({ key }: { key: string }): AnswerState<LocatedAnswer> =>
    (useAnswers.getState().byKey[key] ?? {}) as AnswerState<LocatedAnswer>

const run = async ({ way, vehicle, isForced }: Job): Promise<void> => {
    await restoreLastCheck(way)
    if (findSavedRoute(way.routeId) === undefined) return
    const { check } = stateOf(way)
    const known = check !== undefined && isCheckOf(check, way, vehicle) ? check : undefined
    if (known !== undefined && !isForced && useConnection.getState().offline) return
    const hasMoved =
        way.points.some(isMyLocation) && (known === undefined || (await startsEarlier(way.points, known.answer)))
    if (known !== undefined && !isForced && !hasMoved && isFresh(known)) return amendWay(way, { failed: undefined })

    const call = routeCheckCall(way, vehicle)
    amendWay(way, { isChecking: true })
    // Where the last check is old, so is the stored answer, and unpacking it would be in vain.
    const isStoredOld = known !== undefined && answerTo(call).data === undefined
    await (isForced || hasMoved || isStoredOld ? refreshAnswer(call) : openAnswer(call))
    const { data, failure } = answerTo(call)
    if (data !== undefined && data.now !== known?.answer.now) await noteAnswer(way, vehicle, data)
    amendWay(way, { failed: failure && { question: questionOf(way, vehicle), failure } })
}

const startNext = (): void => {
    const { waiting, running } = useCheckQueue.getState()
    const job = waiting.find(({ way }) => !running.some((other) => other.way.id === way.id))
    if (job === undefined || running.length >= CHECKS_AT_ONCE) return
    useCheckQueue.setState({ waiting: waiting.filter((other) => other !== job), running: [...running, job] })
    void run(job).finally(() => {
        if (stateOf(job.way).isChecking === true) amendWay(job.way, { isChecking: false })
        useCheckQueue.setState((queue) => ({ running: queue.running.filter((other) => other !== job) }))
        startNext()
    })
    startNext()
}

/** Puts these ways ahead of all that wait. One whose last check is fresh costs no request unless `isForced`. */
export const checkFirst = (ways: readonly SavedWay[], vehicle: Trip['vehicle'], isForced = false): void => {
    const { waiting, running } = useCheckQueue.getState()
    const isRunning = (way: SavedWay): boolean =>
        running.some((job) => job.way.id === way.id && questionOf(job.way, job.vehicle) === questionOf(way, vehicle))
    const wasForced = (way: SavedWay): boolean => waiting.some((job) => job.isForced && job.way.id === way.id)
    const jobs = ways
        .filter((way) => isForced || !isRunning(way))
        .map((way) => ({ way, vehicle, isForced: isForced || wasForced(way) }))
    useCheckQueue.setState({
        waiting: [...jobs, ...waiting.filter(({ way }) => !ways.some(({ id }) => id === way.id))],
    })
    startNext()
}

export const checkLast = (ways: readonly SavedWay[], vehicle: Trip['vehicle']): void => {
    const jobs = ways.map((way) => ({ way, vehicle, isForced: false }))
    useCheckQueue.setState(({ waiting }) => ({ waiting: [...waiting, ...jobs] }))
    startNext()
}

export const dropWaitingChecks = (): void => useCheckQueue.setState({ waiting: [] })
