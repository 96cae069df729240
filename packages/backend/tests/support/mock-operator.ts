import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'

import { onTestFinished } from 'vitest'

/** Answers in the operator's place. `serve` gives the proper reply after all. */
export type Fault = (response: ServerResponse, serve: () => void) => void

const BASE_PATH = '/o/autobahn/'

/** Replies are named `roads`, `counts` or `<road>/<service>`. */
const nameOf = ({ url = '' }: IncomingMessage): string => {
    if (url === '/o/parking') return 'counts'
    return url === BASE_PATH ? 'roads' : url.replace(BASE_PATH, '').replace('/services/', '/')
}

/** The operator on a free loopback port, until the test ends. A list that was given no items is empty. */
export const mockOperatorForTest = async (initial: Record<string, unknown[]>) => {
    const lists = new Map(Object.entries(initial))
    const requests: { name: string; atMs: number; status: () => number }[] = []
    const load = { open: 0, peak: 0 }
    let faults: { pattern: RegExp; fault: Fault }[] = []

    const bodyOf = (name: string): unknown => {
        const items = lists.get(name) ?? []
        return name === 'counts' ? items : { [name.replace(/^.*\//, '')]: items }
    }

    const server = createServer((request, response) => {
        const name = nameOf(request)
        requests.push({ name, atMs: performance.now(), status: () => response.statusCode })
        load.peak = Math.max(load.peak, ++load.open)
        response.on('close', () => load.open--)
        const serve = () => {
            const body = JSON.stringify(bodyOf(name))
            const etag = `W/"${createHash('md5').update(body).digest('hex')}"`
            if (request.headers['if-none-match'] === etag) response.writeHead(304).end()
            else response.writeHead(200, { 'Content-Type': 'application/json', ETag: etag }).end(body)
        }
        const fault = faults.findLast(({ pattern }) => pattern.test(name))?.fault ?? serve
        fault(response, serve)
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const close = () => {
        server.close()
        server.closeAllConnections()
    }
    onTestFinished(close)

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/o/autobahn`,
        lists,
        load,
        close,
        requestsFor: (pattern: RegExp) => requests.filter(({ name }) => pattern.test(name)),
        fail: (pattern: RegExp, fault: Fault) => faults.push({ pattern, fault }),
        recover: () => (faults = []),
    }
}

export const replyWith =
    (status: number, body = '', headers: Record<string, string> = {}): Fault =>
    (response) =>
        response.writeHead(status, headers).end(body)

export const hang: Fault = () => {}

export const delayBy =
    (ms: number): Fault =>
    (_, serve) =>
        setTimeout(serve, ms)
