import type { RouteOption, RouteReport, ThroughPoint } from '@motorway-traffic/shared'
import { useEffect, useState } from 'react'

import { type HeldOptions, optionFor, routeOptionsCall, routeOptionsKeyPrefix } from '../../api/route-options'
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
const useLastOptions = (trip: Trip, { data }: Resource<HeldOptions>): HeldOptions | undefined => {
    const key = routeOptionsKeyPrefix(trip)
    const [last, setLast] = useState({ key, data })
    if (data !== undefined && data !== last.data) setLast({ key, data })
    return data ?? (last.key === key ? last.data : undefined)
}

/** Each way is checked once and then judged on the device, so that switching and other departures work offline. */
export const useWays = (trip: Trip, check: RouteCheck): Ways => {
    const opened = useHasOpened(check.data !== undefined)
    const isUsual = trip.through.length === 0
    const usualCheck = useRouteCheck({ ...trip, through: USUAL }, { enabled: opened && !isUsual })
    const usual = isUsual ? check.data : usualCheck.data

    const located = { ...trip, points: check.points }
    const closureIds = closuresOn(usual).map(({ item }) => item.id)
    const options = useResource(routeOptionsCall(located, closureIds), opened && usual !== undefined)
    const held = useLastOptions(located, options)

    const own = held && optionFor(held, trip)
    const shown = { through: trip.through, option: own, answer: check.data }
    const isOther = (option: RouteOption): boolean => option !== own && throughKey(option.through) !== ''
    const [first, second] = held?.options.filter(isOther) ?? []
    const otherTrip = (option: RouteOption | undefined): Trip => ({
        ...trip,
        through: option?.through ?? USUAL,
    })
    const firstCheck = useRouteCheck(otherTrip(first), { enabled: first !== undefined })
    const secondCheck = useRouteCheck(otherTrip(second), { enabled: second !== undefined })

    const others = [
        ...(isUsual ? [] : [{ through: USUAL, option: held?.options[0], answer: usual }]),
        ...(first === undefined ? [] : [{ through: first.through, option: first, answer: firstCheck.data }]),
        ...(second === undefined ? [] : [{ through: second.through, option: second, answer: secondCheck.data }]),
    ]
    const placeOf = ({ through, option }: ComparedWay): number => {
        if (through.length === 0) return -1
        return option === undefined ? Number.MAX_SAFE_INTEGER : (held?.options.indexOf(option) ?? 0)
    }
    const lacking = [options, usualCheck, firstCheck, secondCheck].filter(({ data }) => data === undefined)
    const failed = lacking.filter(({ failure, refreshing }) => failure !== undefined && !refreshing)
    const isDone = options.data !== undefined && others.every(({ answer }) => answer !== undefined)
    const progress = isDone ? 'done' : 'searching'
    return {
        all: [shown, ...others].sort((one, another) => placeOf(one) - placeOf(another)),
        shown,
        avoided: isUsual ? [] : avoidedBy(check.data, usual),
        suggestion: check.data && suggestWay(check.data, others),
        status: failed.length > 0 ? 'failed' : progress,
        retry: () => failed.forEach(({ refresh }) => refresh()),
    }
}
