import type { LatLon, ThroughPoint } from '@motorway-traffic/shared'

import type { Device, LinkTarget, NavigationApp } from '../../lib/navigation-apps'

import { linkFormat } from './links'

export interface Waypoint extends LatLon {
    /** Null for a through point. */
    label: string | null
}

export interface HandOff {
    /** A single place, or a way from its start to its destination. */
    path: readonly Waypoint[]
    startsAtPhone: boolean
}

export interface Leg {
    url: string
    /** It covers these waypoints and all between them. */
    from: number
    to: number
}

export interface Plan {
    target: LinkTarget
    /** Each starts where the last one ends, and together they cover the whole path. */
    legs: Leg[]
    maxStops: number
    /** The app starts from the phone, and the route does not. */
    ignoresStart: boolean
}

export const pathOf = (points: readonly Waypoint[], through: readonly ThroughPoint[]): Waypoint[] =>
    points.flatMap((point, index) => [
        point,
        ...through.filter(({ afterPoint }) => afterPoint === index).map(({ lat, lon }) => ({ lat, lon, label: null })),
    ])

/** At a stop where one is in reach, since the driver has to open the next leg there. */
const endOfLeg = (path: readonly Waypoint[], from: number, maxStops: number): number => {
    const inReach = path.slice(from + 1, from + maxStops + 2)
    const lastStop = inReach.map(({ label }) => label !== null).lastIndexOf(true)
    return from + (lastStop < 0 ? inReach.length : lastStop + 1)
}

const planFor = (target: LinkTarget, { path, startsAtPhone }: HandOff, device: Device): Plan => {
    const { maxStops, takesOrigin, url } = linkFormat(target, device)
    const legsFrom = (from: number): Leg[] => {
        const to = endOfLeg(path, from, maxStops)
        const destination = path[to]
        if (destination === undefined) return []
        // An origin that is not exactly at the phone gives a preview in place of guidance.
        const origin = from === 0 && to > 0 && !startsAtPhone ? path[0] : undefined
        const leg = { from, to, url: url({ origin, stops: path.slice(from + 1, to), destination }) }
        return to < path.length - 1 ? [leg, ...legsFrom(to)] : [leg]
    }
    return { target, legs: legsFrom(0), maxStops, ignoresStart: path.length > 1 && !takesOrigin && !startsAtPhone }
}

// A geo: link names one place, so on Android a route goes to Google Maps where that may be installed.
const systemTargets = ({ platform }: Device, isRoute: boolean): LinkTarget[] => {
    if (platform === 'android') return isRoute ? ['google', 'geo'] : ['geo', 'google']
    return platform === 'ios' ? ['apple', 'google'] : ['google']
}

/** For the app asked for, or else the system's. Undefined when there is nothing left to try. */
export const planHandOff = (app: NavigationApp, handOff: HandOff, device: Device): Plan | undefined => {
    const candidates = [...(app === 'system' ? [] : [app]), ...systemTargets(device, handOff.path.length > 1)]
    const target = candidates.find((candidate) => device.presence[candidate] !== 'missing')
    return target === undefined ? undefined : planFor(target, handOff, device)
}

export const isWhole = ({ legs, ignoresStart }: Plan): boolean => legs.length === 1 && !ignoresStart

/** An app that takes in one link what `plan` has to split or leave out. Google Maps also runs in a browser. */
export const wholeRouteInstead = (plan: Plan, handOff: HandOff, device: Device): Plan | undefined => {
    if (isWhole(plan)) return undefined
    const appleFirst = device.platform === 'ios' && device.presence.google !== 'installed'
    const targets: LinkTarget[] = appleFirst ? ['apple', 'google'] : ['google', 'apple']
    return targets
        .filter((target) => target === 'google' || device.presence[target] !== 'missing')
        .map((target) => planFor(target, handOff, device))
        .find(isWhole)
}
