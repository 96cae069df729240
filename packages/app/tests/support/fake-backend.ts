import { ERROR_STATUS, type ErrorCode } from '@motorway-traffic/shared'

import { network } from './fake-network'

interface FakeRequest {
    path: string
    query: Record<string, string>
    body: unknown
}

type Handler = (request: FakeRequest) => object | Promise<object>

const handlers = new Map<string, Handler>()
const requests: FakeRequest[] = []
const hangUps: (() => void)[] = []

export const refusal = (code: ErrorCode, pointIndex?: number) =>
    new Response(JSON.stringify({ error: { code, message: code, pointIndex } }), { status: ERROR_STATUS[code] })

const fakeFetch = async (address: string, init?: RequestInit) => {
    if (!network.isOnline()) throw new TypeError('Network request failed')
    const { pathname, searchParams } = new URL(address)
    const body = typeof init?.body === 'string' ? JSON.parse(init.body) : undefined
    const request = { path: pathname, query: Object.fromEntries(searchParams), body }
    requests.push(request)
    const hungUp = new Promise<undefined>((resolve) => hangUps.push(() => resolve(undefined)))
    const answer = (await Promise.race([handlers.get(pathname)?.(request), hungUp])) ?? refusal('not-found')
    if (answer instanceof Response) return answer
    return new Response(JSON.stringify({ source: 'live', now: new Date().toISOString(), ...answer }))
}

export const backend = {
    /** The handler gives a `refusal`, or an answer to which `source` and `now` are added. */
    on: (path: string, handler: Handler) => void handlers.set(path, handler),
    requestsTo: (path: string) => requests.filter((request) => request.path === path),
    /** Ends the calls that a test left unanswered, whose time limits would outlive it. */
    hangUp: () => hangUps.splice(0).forEach((end) => end()),
    reset: () => {
        handlers.clear()
        requests.length = 0
        globalThis.fetch = fakeFetch as typeof fetch
    },
}
