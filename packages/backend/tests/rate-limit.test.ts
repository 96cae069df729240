import { expect, test } from 'vitest'

import { clientKeyBehind } from '../src/http/client-key.ts'
import { createRateLimiter } from '../src/http/rate-limit.ts'

import { backendForTest, movableClock } from './support/index.ts'
import { refusalOf } from './support/requests.ts'

const clientsFor = (trustedProxies, forwardedFor) => {
    const keys = forwardedFor.map((value) =>
        clientKeyBehind(trustedProxies)({
            socket: { remoteAddress: '127.0.0.1' },
            headers: { 'x-forwarded-for': value },
        })
    )
    return keys.map((key, index) => (keys.indexOf(key) === index ? 'new' : 'same'))
}

test('a client past its limit is told how long to wait, and is served after that', async () => {
    const clock = movableClock('2026-06-13T12:00:00Z')
    const backend = await backendForTest({ clock, limit: { perMinute: 2, trustedProxies: [] } })
    expect([(await backend.get('/roads')).status, (await backend.get('/places?q=Ha')).status]).toEqual([200, 200])
    clock.advance(15_000)

    const refused = await backend.get('/roads')

    expect(refusalOf(refused)).toEqual([429, 'rate-limited'])
    expect(refused.headers.get('Retry-After')).toBe('45')
    expect((await backend.get('/health')).status).toBe(200)
    clock.advance(45_000)
    expect((await backend.get('/roads')).status).toBe(200)
})

test('the wait stays under a minute when the clock steps back', () => {
    const clock = movableClock('2026-06-13T12:00:00Z')
    const limiter = createRateLimiter(1, clock)
    limiter.admit('a', 1)
    clock.advance(15_000)
    expect(() => limiter.admit('a', 1)).toThrow(expect.objectContaining({ retryAfterS: 45 }))
    clock.advance(-3 * 3600_000)
    expect(() => limiter.admit('a', 1)).toThrow(expect.objectContaining({ retryAfterS: 45 }))
    clock.advance(45_000)
    expect(() => limiter.admit('a', 1)).not.toThrow()
})

test("a dozen phones' work is let in at once, and heavy work that goes on is held to one thread", () => {
    const clock = movableClock('2026-06-13T12:00:00Z')
    const limiter = createRateLimiter(1200, clock)
    limiter.charge('a', 12 * 60 * 400)
    expect(() => limiter.admit('a', 1)).not.toThrow()

    limiter.charge('a', 22_000)
    expect(() => limiter.admit('a', 1)).toThrow(expect.objectContaining({ code: 'rate-limited', retryAfterS: 10 }))
    expect(() => limiter.admit('b', 1)).not.toThrow()

    clock.advance(70_000)
    limiter.charge('a', 59_000)
    expect(() => limiter.admit('a', 1)).not.toThrow()
    limiter.charge('a', 3600_000)
    expect(() => limiter.admit('a', 1)).toThrow(expect.objectContaining({ retryAfterS: 60 }))
})

test('requests for the drawn map count as an eighth each', async () => {
    const backend = await backendForTest({ limit: { perMinute: 2, trustedProxies: [] } })
    for (let view = 0; view < 8; view += 1) await backend.post('/map-tiles', {})
    expect([(await backend.get('/roads')).status, (await backend.get('/roads')).status]).toEqual([200, 429])
})

test.each([
    ['is ignored by default', [], ['192.0.2.1', '192.0.2.2'], ['new', 'same']],
    ['is ignored from a peer that is not the proxy', ['198.51.100.1'], ['192.0.2.1', '192.0.2.2'], ['new', 'same']],
    [
        'tells clients apart behind the proxy',
        ['loopback'],
        ['192.0.2.1', '192.0.2.2', '192.0.2.1'],
        ['new', 'new', 'same'],
    ],
    [
        'counts only as the proxy wrote it',
        ['loopback'],
        ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
        ['new', 'same'],
    ],
    ['passes two proxies', ['loopback', '10.0.0.0/8'], ['192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1'], ['new', 'new']],
    ['groups an IPv6 network', ['loopback'], ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'], ['new', 'same', 'new']],
    ['reads IPv4 in IPv6', ['loopback'], ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '192.0.2.1'], ['new', 'new', 'same']],
    [
        'may carry a port',
        ['loopback'],
        ['192.0.2.1:1', '192.0.2.1:2', '[2001:db8::1]:1', '2001:db8::1'],
        ['new', 'same', 'new', 'same'],
    ],
    ['may be no address', ['loopback'], ['unknown', 'unknown'], ['new', 'same']],
])('X-Forwarded-For %s', (_, trustedProxies, forwardedFor, clients) => {
    expect(clientsFor(trustedProxies, forwardedFor)).toEqual(clients)
})
