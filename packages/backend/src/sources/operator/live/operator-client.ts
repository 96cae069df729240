import { AskedToWait, fetchReply, type Reply } from './fetch-reply.ts'
import type { Pace } from './pace.ts'

export interface OperatorClient {
    ask: (path: string, etag: string | null) => Promise<Reply>
    close: () => void
}

export const createOperatorClient = (base: URL, { replyMs, firstRetryMs }: Pace): OperatorClient => {
    const inFlight = new Set<AbortController>()
    let lastRefused = { road: '', untilMs: 0 }
    let pausedUntilMs = 0
    let isClosed = false

    // One road that is refused may be that road's trouble. A second one means that we are, and must all wait.
    const noteRefusal = (path: string, waitMs: number): void => {
        const [road = ''] = path.split('/')
        const untilMs = performance.now() + waitMs
        if (road !== lastRefused.road && performance.now() < lastRefused.untilMs) {
            pausedUntilMs = Math.max(pausedUntilMs, untilMs)
        }
        lastRefused = { road, untilMs }
    }

    return {
        ask: async (path, etag) => {
            if (isClosed) throw new Error('The feed has stopped')
            const pauseMs = pausedUntilMs - performance.now()
            if (pauseMs > 0) throw new AskedToWait('The operator asked us to wait', pauseMs)

            const request = new AbortController()
            const timer = setTimeout(() => request.abort(new Error(`No whole reply within ${replyMs} ms`)), replyMs)
            inFlight.add(request)
            try {
                return await fetchReply(new URL(path, base), etag, request.signal)
            } catch (error) {
                request.abort()
                if (error instanceof AskedToWait) noteRefusal(path, error.retryAfterMs ?? firstRetryMs)
                throw error
            } finally {
                clearTimeout(timer)
                inFlight.delete(request)
            }
        },
        close: () => {
            isClosed = true
            for (const request of inFlight) request.abort()
        },
    }
}
