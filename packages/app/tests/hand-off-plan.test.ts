import * as fc from 'fast-check'

import { pathOf, planHandOff, wholeRouteInstead } from '../src/components/hand-off/plan'
import { type LinkTarget, NAVIGATION_APPS, type NavigationApp, type Presence } from '../src/lib/navigation-apps'

import { deviceWith } from './support/recording-launcher'

const pointsWith = (stops: number) =>
    Array.from({ length: stops + 2 }, (_, index) => ({
        lat: 50.9413 + index / 4,
        lon: 6.95828 + index,
        label: `Place ${index}`,
    }))

const along = (path: ReturnType<typeof pathOf>, startsAtPhone = false) => ({ path, startsAtPhone })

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

const SYSTEMS = ['18.3', '18.4', '18.10', '26.0', 'android']
const PRESENCES = ['installed', 'missing', 'unknown'] as const

const table = [0, 1, 3, 4, 5].flatMap((stops) =>
    NAVIGATION_APPS.flatMap((app) =>
        SYSTEMS.flatMap((system) => PRESENCES.map((presence) => ({ stops, app, system, presence })))
    )
)

test.each(table)('$stops stops for $app on $system, apps $presence', ({ stops, app, system, presence }) => {
    const points = pointsWith(stops)
    const { target, legs } = planHandOff(app, along(points), deviceWith(system, presence))!

    expect(target).toBe(expectedTarget(app, system, presence))
    expect(legs).toHaveLength(Math.ceil((stops + 1) / (stopsPerLink(target, system, presence) + 1)))
    expect([...legs.map(({ from }) => from), stops + 1]).toEqual([0, ...legs.map(({ to }) => to)])
    for (const { url, from, to } of legs) {
        const first = target === 'waze' || target === 'geo' || from > 0 ? from + 1 : from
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
    const plan = planHandOff(app, along(pointsWith(1).slice(0, count)), deviceWith(system, presence))
    expect(plan?.legs.map((leg) => leg.url)).toEqual([url])
})

test('for every app, platform and number of stops, the links together hold every stop and through point in order', () => {
    const throughCounts = fc.array(fc.integer({ min: 0, max: 8 }), { minLength: 1, maxLength: 6 })
    const phones = fc.tuple(fc.constantFrom(...SYSTEMS, 'web'), fc.constantFrom(...PRESENCES))
    const property = fc.property(
        throughCounts,
        fc.constantFrom(...NAVIGATION_APPS),
        phones,
        fc.boolean(),
        (counts, app, [system, presence], startsAtPhone) => {
            const points = pointsWith(counts.length - 1)
            const byLeg = counts.map((count, afterPoint) =>
                Array.from({ length: count }, (_, index) => ({ lat: 48 + afterPoint, lon: 7 + index, afterPoint }))
            )
            const device = {
                ...deviceWith(system, system === 'web' ? 'unknown' : presence),
                ...(system === 'web' && { platform: 'web' as const }),
            }

            const { target, legs } = planHandOff(app, along(pathOf(points, byLeg.flat()), startsAtPhone), device)!

            const wanted = points.flatMap((point, index) => [point, ...(byLeg[index] ?? [])]).map(text)
            const namesStart = !startsAtPhone && (target === 'google' || target === 'apple')
            expect(legs.flatMap(({ url }) => positionsIn(url))).toEqual(wanted.slice(namesStart ? 0 : 1))
            const mostStops = system === 'web' ? 3 : stopsPerLink(target, system, presence)
            for (const { from, to } of legs) expect(to - from - 1).toBeLessThanOrEqual(mostStops)
        }
    )
    fc.assert(property, { seed: 13, numRuns: 1000 })
})

test('a leg ends at a stop and not on the road, where a stop is in reach', () => {
    const through = [8, 9, 10].map((lon) => ({ lat: 49.5, lon, afterPoint: 1 }))
    const path = pathOf(pointsWith(1), through)
    const { legs } = planHandOff('google', along(path), deviceWith('android', 'unknown'))!
    expect(legs.map(({ to }) => path[to]!.label)).toEqual(['Place 1', 'Place 2'])
})

test.each([
    ['26.0', 5, 'apple'],
    ['18.3', 3, 'google'],
    ['18.3', 4, undefined],
    ['android', 4, undefined],
])('on %s with %i stops, the whole route is offered in %s', (system, stops, target) => {
    const [handOff, device] = [along(pointsWith(stops)), deviceWith(system, 'unknown')]
    expect(wholeRouteInstead(planHandOff('waze', handOff, device)!, handOff, device)?.target).toBe(target)
})
