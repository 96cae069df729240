import { DAY_MS, distanceBetween, routeCheckAnswerSchema } from '@motorway-traffic/shared'
import { describe, expect, test } from 'vitest'

import { checkTrip } from '../stand-in/trips.ts'
import { backendForFile, movableClock } from '../support/index.ts'
import { KOELN_TO_BERLIN } from '../support/requests.ts'

const clock = movableClock('2027-03-10T12:00:00+01:00')
const backend = await backendForFile({ clock })
const [KOELN, BERLIN] = KOELN_TO_BERLIN.points
const HANNOVER = { lat: 52.3745, lon: 9.7386 }

const check = (request) => backend.post('/route-check', { ...KOELN_TO_BERLIN, ...request })
const inDays = (days) => new Date(clock() + days * DAY_MS).toISOString()

describe('an answer', () => {
    test('has the motorways in driving order, short segments and items by distance', async () => {
        const { route, items, verdict } = routeCheckAnswerSchema.parse((await check()).body)
        expect(route.roads.slice(0, 4)).toEqual(['A1', 'A2', 'A10', 'A115'])
        const segmentsM = route.polyline.slice(1).map((point, index) => distanceBetween(route.polyline[index], point))
        expect(Math.max(...segmentsM)).toBeLessThan(400)
        expect(items.map(({ alongM }) => alongM)).toEqual(items.map(({ alongM }) => alongM).toSorted((a, b) => a - b))
        expect(verdict.delayS).toBeGreaterThan(0)
        expect(route.durationTrafficS).toBe(route.durationS + verdict.delayS)
    })

    test('is the same with and without gzip, the first time and again', async () => {
        const bodyWith = async (encoding) => {
            const { headers, body } = await backend.request('/route-check', {
                method: 'POST',
                headers: { 'Content-Type': 'application/json', 'Accept-Encoding': encoding },
                body: JSON.stringify({ points: [BERLIN, HANNOVER] }),
            })
            return [headers.get('Content-Encoding'), body]
        }
        const [, body] = await bodyWith('gzip')
        expect(await bodyWith('br, gzip')).toEqual(['gzip', body])
        expect(await bodyWith('gzip;q=0, identity')).toEqual([null, body])
    })

    test('drives the points by their order, not as listed', async () => {
        const listed = await check({ points: [KOELN, HANNOVER, BERLIN] })
        const ordered = await check({
            points: [
                { ...BERLIN, order: 2 },
                { ...KOELN, order: 0 },
                { ...HANNOVER, order: 1 },
            ],
        })
        expect(ordered.body.route).toEqual(listed.body.route)
        expect(listed.body.route.routeKey).not.toBe((await check()).body.route.routeKey)
    })

    test.each([0.00002, 0.002])('for a trip of %f degrees with no motorway is unknown, not clear', async (degrees) => {
        const { body } = await check({ points: [KOELN, { ...KOELN, lat: KOELN.lat + degrees }] })
        expect(routeCheckAnswerSchema.parse(body).verdict).toMatchObject({ level: 'unknown', noMotorway: true })
    })
})

describe('the departure', () => {
    test('is now when left out or past', async () => {
        for (const departAt of [undefined, null, inDays(-1)])
            expect((await check({ departAt })).body.departAt).toBe(inDays(0))
    })

    test('needs no seconds, but its zone', async () => {
        expect((await check({ departAt: '2027-03-11T09:00+01:00' })).body.departAt).toBe('2027-03-11T08:00:00.000Z')
        expect((await check({ departAt: '2027-03-11T09:00' })).body.error.message).toContain('zone')
    })

    test('may be 14 days ahead and no more', async () => {
        expect((await check({ departAt: inDays(14) })).body.verdict).toMatchObject({ delayS: 0, jamsUnknown: true })
        expect((await check({ departAt: inDays(14.01) })).body.error.code).toBe('departure-too-far')
    })
})

describe('a refusal', () => {
    test.each([
        ['one point', { points: [KOELN] }],
        ['eight points', { points: Array.from({ length: 8 }, (_, index) => (index % 2 ? KOELN : BERLIN)) }],
        ['a latitude of 91', { points: [KOELN, { lat: 91, lon: 0 }] }],
        ['a time with no zone', { departAt: '2027-03-11T09:00:00' }],
    ])('of %s', async (_, request) => {
        expect(await check(request)).toMatchObject({ status: 400, body: { error: { code: 'invalid-request' } } })
    })

    test('names the point that equals its neighbour', async () => {
        const { body } = await check({ points: [KOELN, BERLIN, BERLIN] })
        expect(body.error).toMatchObject({ code: 'invalid-request', pointIndex: 2 })
    })

    test.each([
        [55.5, 5],
        [90, 0],
        [-51, -173],
    ])('names the point at %d, %d as off the map', async (lat, lon) => {
        const { status, body } = await check({ points: [KOELN, { lat, lon, label: 'Fern' }, BERLIN] })
        expect([status, body.error]).toMatchObject([422, { code: 'point-off-map', pointIndex: 1 }])
        expect(body.error.message).toContain('Fern')
    })
})

describe('avoiding closures', () => {
    test('goes round a full closure and says what that costs', async () => {
        const usual = await checkTrip(backend, 'Frankfurt am Main', 'Karlsruhe')
        const round = await checkTrip(backend, 'Frankfurt am Main', 'Karlsruhe', { avoidClosures: true })
        expect(usual).toMatchObject({ verdict: { level: 'closed' }, detour: null })
        expect(round.verdict.level).not.toBe('closed')
        expect(round.detour).toMatchObject({
            status: 'found',
            extraM: round.route.distanceM - usual.route.distanceM,
            extraS: round.route.durationTrafficS - usual.route.durationTrafficS,
            via: [{ afterPoint: 0 }],
        })
    })

    test('gives a point that keeps another router off the closure', async () => {
        const { route, detour } = await checkTrip(backend, 'Frankfurt am Main', 'Karlsruhe', { avoidClosures: true })
        const { body } = await check({ points: [route.polyline[0], ...detour.via, route.polyline.at(-1)] })
        expect(body.verdict.counts.closures).toBe(0)
    })

    test('finds no way to a place inside the closure, and keeps the usual route', async () => {
        const { route, items, verdict } = await checkTrip(backend, 'Frankfurt am Main', 'Karlsruhe')
        const { extentCoords } = items.find(({ item }) => item.id === verdict.worst.id).item
        const inside = extentCoords[Math.floor(extentCoords.length / 2)]
        const { body } = await check({ points: [route.polyline[0], inside], avoidClosures: true })
        expect(body).toMatchObject({ detour: { status: 'no-way' }, verdict: { level: 'closed' } })
    })

    test('changes nothing on an open route', async () => {
        const { body } = await check({ avoidClosures: true })
        expect(body).toEqual({ ...(await check()).body, detour: { status: 'not-needed' } })
    })
})
