import type { Caller } from '../../../common/caller.ts'
import { leastBy } from '../../../common/collections.ts'

interface Client {
    key: string
    running: number
    waiting: (() => void)[]
}

/** `finishes` puts work ahead of its client's other work, because it completes an answer that is under way. */
export type FairQueue = <Result>(caller: Caller, work: () => Promise<Result>, finishes?: boolean) => Promise<Result>

/** A free thread goes to the client that holds the fewest, and among equals to the one that has waited longest. */
export const createFairQueue = (threads: number): FairQueue => {
    // A search cannot be interrupted, so one thread is kept for whoever comes next.
    const threadsPerClient = Math.max(1, threads - 1)
    const clients = new Map<string, Client>()
    let running = 0

    const startNext = (): void => {
        while (running < threads) {
            const ready = [...clients.values()].filter((each) => each.waiting.length > 0)
            const client = leastBy(ready, (each) => each.running)
            if (client === undefined || client.running >= threadsPerClient) return
            clients.delete(client.key)
            clients.set(client.key, client)
            running += 1
            client.running += 1
            client.waiting.shift()?.()
        }
    }

    return async ({ client: key, signal, charge }, work, finishes = false) => {
        signal.throwIfAborted()
        const client = clients.get(key) ?? { key, running: 0, waiting: [] }
        clients.set(key, client)
        await new Promise<void>((start) => {
            client.waiting[finishes ? 'unshift' : 'push'](start)
            startNext()
        })
        const startedAt = performance.now()
        try {
            signal.throwIfAborted()
            return await work().finally(() => charge(performance.now() - startedAt))
        } finally {
            running -= 1
            client.running -= 1
            if (client.running === 0 && client.waiting.length === 0) clients.delete(key)
            startNext()
        }
    }
}
