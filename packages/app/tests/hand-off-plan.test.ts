import { planHandOff, wholeRouteInstead } from '../src/components/hand-off/plan'
import { type LinkTarget, NAVIGATION_APPS, type NavigationApp, type Presence } from '../src/lib/navigation-apps'

import { deviceWith } from './support/recording-launcher'

const pointsWith = (stops: number) =>
    Array.from({ length: stops + 2 }, (_, index) => ({ lat: 50.9413 + index / 4, lon: 6.95828 + index }))

const text = ({ lat, lon }: { lat: number; lon: number }) => `${lat.toFixed(6)},${lon.toFixed(6)}`

/** The positions that a link names, in the order in which its app drives them. */
const positionsIn = (url: string) => {
    const query = new URLSearchParams(url.slice(url.indexOf('?')))
    const names = ['origin', 'source', 'saddr', 'waypoints', 'waypoint', 'destination', 'daddr', 'll', 'q']
    return names.flatMap((name) => query.getAll(name)).flatMap((value) => value.split('|'))
}

const expectedTarget = (app: NavigationApp, system: string, presence: Presence): LinkTarget => {
    if ((app === 'google' || app === 'waze') && presence !== 'missing') return app
    if (system !== 'android') return 'apple'
    return presence === 'missing' ? 'geo' : 'google'
}

const stopsPerLink = (target: LinkTarget, system: string, presence: Presence) =>
    ({ google: presence === 'installed' ? 5 : 3, apple: system === '18.3' ? 0 : 5, waze: 0, geo: 0 })[target]

const table = [0, 1, 3, 4, 5].flatMap((stops) =>
    NAVIGATION_APPS.flatMap((app) =>
        ['18.3', '18.4', '18.10', '26.0', 'android'].flatMap((system) =>
            (['installed', 'missing', 'unknown'] as const).map((presence) => ({ stops, app, system, presence }))
        )
    )
)

test.each(table)('$stops stops for $app on $system, apps $presence', ({ stops, app, system, presence }) => {
    const points = pointsWith(stops)
    const { target, legs } = planHandOff(app, { points, via: [] }, deviceWith(system, presence))!

    expect(target).toBe(expectedTarget(app, system, presence))
    expect(legs).toHaveLength(Math.ceil((stops + 1) / (stopsPerLink(target, system, presence) + 1)))
    expect([...legs.map(({ from }) => from), stops + 1]).toEqual([0, ...legs.map(({ to }) => to)])
    for (const { url, from, to } of legs) {
        const first = target === 'waze' || target === 'geo' ? from + 1 : from
        expect(positionsIn(url)).toEqual(points.slice(first, to + 1).map(text))
        expect(url).not.toMatch(/%25|[| ]/)
    }
})

const [O, W, D] = ['50.941300%2C6.958280', '51.191300%2C7.958280', '51.441300%2C8.958280']

test.each([
    [
        'google',
        '26.0',
        'installed',
        3,
        `https://www.google.com/maps/dir/?api=1&origin=${O}&destination=${D}&waypoints=${W}&travelmode=driving`,
    ],
    [
        'google',
        'android',
        'installed',
        1,
        `https://www.google.com/maps/dir/?api=1&destination=${O}&dir_action=navigate&travelmode=driving`,
    ],
    [
        'apple',
        '18.4',
        'missing',
        3,
        `https://maps.apple.com/directions?source=${O}&waypoint=${W}&destination=${D}&mode=driving`,
    ],
    ['apple', '17.7.2', 'missing', 2, `https://maps.apple.com/?saddr=${O}&daddr=${W}&dirflg=d`],
    ['waze', '26.0', 'installed', 1, `waze://?ll=${O}&navigate=yes`],
    ['waze', 'android', 'unknown', 1, `https://waze.com/ul?ll=${O}&navigate=yes`],
    ['system', 'android', 'installed', 1, 'geo:50.941300,6.958280?q=50.941300,6.958280'],
] as const)('the link for %s on %s (%s) with %i points', (app, system, presence, count, url) => {
    const plan = planHandOff(app, { points: pointsWith(1).slice(0, count), via: [] }, deviceWith(system, presence))
    expect(plan?.legs.map((leg) => leg.url)).toEqual([url])
})

describe('a way round', () => {
    const via = [{ lat: 49.5, lon: 8.5, afterPoint: 1 }]

    test('adds its point between the stops that it lies between', () => {
        const points = pointsWith(2)
        const plan = planHandOff('google', { points, via }, deviceWith('android'))!
        expect(plan.losesDetour).toBe(false)
        expect(positionsIn(plan.legs[0]!.url)).toEqual([...points.slice(0, 2), ...via, ...points.slice(2)].map(text))
    })

    test('never takes the place of a stop', () => {
        const points = pointsWith(5)
        const plan = planHandOff('google', { points, via }, deviceWith('android'))!
        expect(plan.losesDetour).toBe(true)
        expect(plan.legs.map(({ url }) => positionsIn(url))).toEqual([points.map(text)])
    })

    test('is lost on Waze, so an app that keeps it is offered', () => {
        const [handOff, device] = [{ points: pointsWith(1), via }, deviceWith('26.0')]
        const plan = planHandOff('waze', handOff, device)!
        expect(plan.losesDetour).toBe(true)
        expect(wholeRouteInstead(plan, handOff, device)?.target).toBe('google')
    })
})

test.each([
    ['26.0', 5, 'apple'],
    ['18.3', 3, 'google'],
    ['18.3', 4, undefined],
    ['android', 4, undefined],
])('on %s with %i stops, the whole route is offered in %s', (system, stops, target) => {
    const [handOff, device] = [{ points: pointsWith(stops), via: [] }, deviceWith(system, 'unknown')]
    expect(wholeRouteInstead(planHandOff('waze', handOff, device)!, handOff, device)?.target).toBe(target)
})
