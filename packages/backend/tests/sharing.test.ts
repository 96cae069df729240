import { once } from 'node:events'
import { connect } from 'node:net'

import { expect, onTestFinished, test, vi } from 'vitest'

import { appBuilder } from '../src/app.ts'
import { createApi } from '../src/common/api.ts'
import { createLogger } from '../src/common/logger.ts'
import { inProgressLimit, MAX_IN_PROGRESS_PER_CLIENT } from '../src/http/in-progress-limit.ts'
import { serve } from '../src/server.ts'

test("a client's requests beyond the limit are shed, while its others finish and other clients are served", async () => {
    const limit = inProgressLimit()
    const enter = (client, work = async () => {}) => limit({ get: () => ({ client }) }, work)
    let finish
    const working = new Promise((resolve) => (finish = resolve))
    const held = Array.from({ length: MAX_IN_PROGRESS_PER_CLIENT }, () => enter('a', () => working))

    await expect(enter('a')).rejects.toMatchObject({ code: 'rate-limited', retryAfterS: 1 })
    await expect(enter('b')).resolves.toBeUndefined()
    finish()
    await Promise.all(held)
    await expect(enter('a')).resolves.toBeUndefined()
})

test("a client that connects after another's burst is not served after it", async () => {
    vi.useFakeTimers({ toFake: ['performance'] })
    onTestFinished(() => void vi.useRealTimers())
    const served = []
    const routes = createApi().get('/work', (context) => context.json(served.push(context.get('caller').client)))
    const limit = { perMinute: 0, trustedProxies: ['loopback'] }
    const app = appBuilder({ limit, clock: Date.now, log: createLogger(() => {}) })(createApi(), [routes])
    const server = await serve(app.fetch, { host: '127.0.0.1', port: 0, limit })
    onTestFinished(server.close)
    const ask = (client) => {
        const socket = connect(+new URL(server.url).port, '127.0.0.1').resume()
        socket.write(`GET /work HTTP/1.1\r\nHost: a\r\nX-Forwarded-For: ${client}\r\nConnection: close\r\n\r\n`)
        return once(socket, 'close')
    }

    await Promise.all([...Array(60).fill('192.0.2.1'), '192.0.2.2'].map(ask))

    expect(served).toHaveLength(61)
    expect(served.indexOf('192.0.2.2')).toBeLessThan(10)
})
