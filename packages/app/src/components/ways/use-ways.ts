import type { RouteOption, RouteReport, ThroughPoint } from '@motorway-traffic/shared'
import { useEffect, useMemo, useState } from 'react'

import { type HeldOptions, locatedOptionsKey, optionFor, routeOptionsCall } from '../../api/route-options'
import { useHandler } from '../../hooks/use-handler'
import { type Resource, useResource } from '../../hooks/use-resource'
import { type RouteCheck, useRouteCheck } from '../../hooks/use-route-check'
import { afterOpening } from '../../lib/after-opening'
import { throughKey, type Trip } from '../../lib/trip'

import { avoidedBy, closuresOn, type ComparedWay, type Suggestion, suggestWay } from './compare-ways'

const USUAL: ThroughPoint[] = []

export interface Ways {
    /** The usual route first. */
    all: ComparedWay[]
    shown: ComparedWay
    /** The closures that the way on show goes round. */
    avoided: RouteReport[]
    suggestion: Suggestion | undefined
    status: 'searching' | 'failed' | 'done'
    retry: () => void
}

/** Other ways are asked for only once the first answer is on screen. */
const useHasOpened = (hasAnswer: boolean): boolean => {
    const [opened, setOpened] = useState(false)
    useEffect(() => {
        if (hasAnswer) void afterOpening().then(() => setOpened(true))
    }, [hasAnswer])
    return opened
}

/** While those for a departure with other closures are on their way, or cannot be had, the last ones stay. */
const useLastOptions = (key: string, { data }: Resource<HeldOptions>): HeldOptions | undefined => {
    const [last, setLast] = useState({ key, data })
    if (data !== undefined && data !== last.data) setLast({ key, data })
    return data ?? (last.key === key ? last.data : undefined)
}

const otherOptions = (held: HeldOptions | undefined, trip: Trip): RouteOption[] => {
    const own = held && optionFor(held, trip)
    return held?.options.filter((option) => option !== own && throughKey(option.through) !== '') ?? []
}

type Answers = Record<'own' | 'usual' | 'first' | 'second', ComparedWay['answer']>

const compare = (trip: Trip, held: HeldOptions | undefined, answers: Answers): Omit<Ways, 'status' | 'retry'> => {
    const isUsual = trip.through.length === 0
    const [first, second] = otherOptions(held, trip)
    const shown = { through: trip.through, option: held && optionFor(held, trip), answer: answers.own }
    const others = [
        ...(isUsual ? [] : [{ through: USUAL, option: held?.options[0], answer: answers.usual }]),
        ...(first === undefined ? [] : [{ through: first.through, option: first, answer: answers.first }]),
        ...(second === undefined ? [] : [{ through: second.through, option: second, answer: answers.second }]),
    ]
    const placeOf = ({ through, option }: ComparedWay): number => {
        if (through.length === 0) return -1
        return option === undefined ? Number.MAX_SAFE_INTEGER : (held?.options.indexOf(option) ?? 0)
    }
    return {
        all: [shown, ...others].sort((one, another) => placeOf(one) - placeOf(another)),
        shown,
        avoided: isUsual ? [] : avoidedBy(answers.own, answers.usual),
        suggestion: answers.own && suggestWay(answers.own, others),
    }
}

const useOtherCheck = (trip: Trip, option: RouteOption | undefined): RouteCheck =>
    useRouteCheck({ ...trip, through: option?.through ?? USUAL }, { enabled: option !== undefined })

/** Each way is checked once and then judged on the device, so that switching and other departures work offline. */
export const useWays = (trip: Trip, { data: own, points }: RouteCheck): Ways => {
    const opened = useHasOpened(own !== undefined)
    const isUsual = trip.through.length === 0
    const usualCheck = useRouteCheck({ ...trip, through: USUAL }, { enabled: opened && !isUsual })
    const usual = isUsual ? own : usualCheck.data

    const closureIds = closuresOn(usual).map(({ item }) => item.id)
    const options = useResource(routeOptionsCall(trip, points, closureIds), opened && usual !== undefined)
    const held = useLastOptions(locatedOptionsKey(trip, points), options)

    const [firstOption, secondOption] = otherOptions(held, trip)
    const firstCheck = useOtherCheck(trip, firstOption)
    const secondCheck = useOtherCheck(trip, secondOption)
    const { data: first } = firstCheck
    const { data: second } = secondCheck
    // By hand: the compiler makes it anew with every render, and the summary and the map would follow.
    const compared = useMemo(
        () => compare(trip, held, { own, usual, first, second }),
        [trip, held, own, usual, first, second]
    )

    const lacking = [options, usualCheck, firstCheck, secondCheck].filter(({ data }) => data === undefined)
    const failed = lacking.filter(({ failure, refreshing }) => failure !== undefined && !refreshing)
    const retry = useHandler(() => failed.forEach(({ refresh }) => refresh()))
    const isDone =
        options.data !== undefined && compared.all.every((way) => way === compared.shown || way.answer !== undefined)
    const progress = isDone ? 'done' : 'searching'
    return { ...compared, status: failed.length > 0 ? 'failed' : progress, retry }
}
