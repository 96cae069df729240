import type { LatLon } from '@motorway-traffic/shared'

import type { Device, LinkTarget, NavigationApp } from '../../lib/navigation-apps'

import { linkFormat } from './links'

export interface HandOff {
    /** A single place, or a route from its start to its destination. */
    points: readonly LatLon[]
    /** Points on the way round a closure. */
    via: readonly (LatLon & { afterPoint: number })[]
}

export interface Leg {
    url: string
    /** It covers these points and all between them. */
    from: number
    to: number
}

export interface Plan {
    target: LinkTarget
    /** Each starts where the last one ends, and together they cover every point. */
    legs: Leg[]
    maxStops: number
    /** The app starts from the phone, wherever the route starts. */
    ignoresStart: boolean
    /** A point of the way round did not fit, so the app may lead back to the closure. */
    losesDetour: boolean
}

const planFor = (target: LinkTarget, { points, via }: HandOff, device: Device): Plan => {
    const { maxStops, takesOrigin, url } = linkFormat(target, device)
    const last = points.length - 1
    const starts = points.flatMap((_, index) =>
        index === 0 || (index < last && index % (maxStops + 1) === 0) ? index : []
    )

    const drafts = starts.map((from) => {
        const to = Math.min(from + maxStops + 1, last)
        const wanted = via.filter(({ afterPoint }) => afterPoint >= from && afterPoint < to)
        const fitting = wanted.slice(0, maxStops - (to - from - 1))
        const path = points
            .slice(from, to + 1)
            .flatMap((point, index) => [point, ...fitting.filter(({ afterPoint }) => afterPoint === from + index)])
        return { from, to, path, losesDetour: fitting.length < wanted.length }
    })
    return {
        target,
        legs: drafts.flatMap(({ from, to, path }) => {
            const origin = path.length > 1 ? path[0] : undefined
            return path
                .slice(-1)
                .map((destination) => ({ from, to, url: url({ origin, stops: path.slice(1, -1), destination }) }))
        }),
        maxStops,
        ignoresStart: last > 0 && !takesOrigin,
        losesDetour: drafts.some(({ losesDetour }) => losesDetour),
    }
}

// A geo: link names one place, so on Android a route goes to Google Maps where that may be installed.
const systemTargets = ({ platform }: Device, isRoute: boolean): LinkTarget[] => {
    if (platform === 'android') return isRoute ? ['google', 'geo'] : ['geo', 'google']
    return platform === 'ios' ? ['apple', 'google'] : ['google']
}

/** For the app asked for, or else the system's. Undefined when there is nothing left to try. */
export const planHandOff = (app: NavigationApp, handOff: HandOff, device: Device): Plan | undefined => {
    const candidates = [...(app === 'system' ? [] : [app]), ...systemTargets(device, handOff.points.length > 1)]
    const target = candidates.find((candidate) => device.presence[candidate] !== 'missing')
    return target === undefined ? undefined : planFor(target, handOff, device)
}

/** An app that takes in one link what `plan` has to split or leave out. Google Maps also runs in a browser. */
export const wholeRouteInstead = (plan: Plan, handOff: HandOff, device: Device): Plan | undefined => {
    const isWhole = ({ legs, losesDetour, ignoresStart }: Plan): boolean =>
        legs.length === 1 && !losesDetour && !ignoresStart
    if (isWhole(plan)) return undefined
    const appleFirst = device.platform === 'ios' && device.presence.google !== 'installed'
    const targets: LinkTarget[] = appleFirst ? ['apple', 'google'] : ['google', 'apple']
    return targets
        .filter((target) => target === 'google' || device.presence[target] !== 'missing')
        .map((target) => planFor(target, handOff, device))
        .find(isWhole)
}
