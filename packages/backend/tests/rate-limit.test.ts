import { expect, test } from 'vitest'

import { backendForTest, movableClock } from './support/index.ts'
import { refusalOf } from './support/requests.ts'

const statusesFor = async (trustedProxies, forwardedFor) => {
    const backend = await backendForTest({ limit: { perMinute: 1, trustedProxies } })
    const statuses = []
    for (const value of forwardedFor) {
        statuses.push((await backend.request('/roads', { headers: { 'X-Forwarded-For': value } })).status)
    }
    return statuses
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

test.each([
    ['is ignored by default', [], ['192.0.2.1', '192.0.2.2'], [200, 429]],
    ['is ignored from a peer that is not the proxy', ['198.51.100.1'], ['192.0.2.1', '192.0.2.2'], [200, 429]],
    ['tells clients apart behind the proxy', ['loopback'], ['192.0.2.1', '192.0.2.2', '192.0.2.1'], [200, 200, 429]],
    ['counts only as the proxy wrote it', ['loopback'], ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'], [200, 429]],
    ['passes two proxies', ['loopback', '10.0.0.0/8'], ['192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1'], [200, 200]],
    ['groups an IPv6 network', ['loopback'], ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'], [200, 429, 200]],
    ['reads IPv4 in IPv6', ['loopback'], ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '192.0.2.1'], [200, 200, 429]],
    [
        'may carry a port',
        ['loopback'],
        ['192.0.2.1:1', '192.0.2.1:2', '[2001:db8::1]:1', '2001:db8::1'],
        [200, 429, 200, 429],
    ],
    ['may be no address', ['loopback'], ['unknown', 'unknown'], [200, 429]],
])('X-Forwarded-For %s', async (_, trustedProxies, forwardedFor, statuses) => {
    expect(await statusesFor(trustedProxies, forwardedFor)).toEqual(statuses)
})
