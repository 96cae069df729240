import { DAY_MS, HOUR_MS, SECOND_MS } from '@motorway-traffic/shared'

/** Over twenty times the largest list that is known. */
const MAX_REPLY_BYTES = 16 * 1024 * 1024
const MAX_REDIRECTS = 3
const MAX_RETRY_AFTER_MS = HOUR_MS
const MAX_AGE_MS = 365 * DAY_MS

export interface Reply {
    /** Null if the reply with the ETag that we sent still holds. */
    text: string | null
    etag: string | null
    /** How long it has lain in a cache. */
    ageMs: number
}

export class AskedToWait extends Error {
    constructor(
        message: string,
        readonly retryAfterMs: number | null
    ) {
        super(message)
    }
}

const readRetryAfter = (header: string | null): number | null => {
    if (header === null) return null
    const waitMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now()
    return waitMs > 0 ? Math.min(waitMs, MAX_RETRY_AFTER_MS) : null
}

const orZero = (ms: number): number => (ms > 0 ? Math.min(ms, MAX_AGE_MS) : 0)

/** nginx sends no Age, so it passes on the operator's Date beside its own. Our clock plays no part. */
const ageMsOf = (headers: Headers): number =>
    orZero(Number(headers.get('age')) * SECOND_MS) +
    orZero(Date.parse(headers.get('date') ?? '') - Date.parse(headers.get('x-origin-date') ?? ''))

const fetchWithinOrigin = async (url: URL, init: RequestInit, redirectsLeft = MAX_REDIRECTS): Promise<Response> => {
    const response = await fetch(url, { ...init, redirect: 'manual' })
    const location = response.headers.get('location')
    if (![301, 302, 303, 307, 308].includes(response.status) || location === null) return response

    const target = new URL(location, url)
    if (target.origin !== url.origin) throw new Error("Redirected away from the operator's address")
    if (redirectsLeft === 0) throw new Error('Too many redirects')
    await response.body?.cancel()
    return fetchWithinOrigin(target, init, redirectsLeft - 1)
}

const readText = async (body: AsyncIterable<Uint8Array> | null): Promise<string> => {
    const chunks: Uint8Array[] = []
    let size = 0
    for await (const chunk of body ?? []) {
        size += chunk.length
        if (size > MAX_REPLY_BYTES) throw new Error(`The reply is over ${MAX_REPLY_BYTES} bytes`)
        chunks.push(chunk)
    }
    return new TextDecoder().decode(Buffer.concat(chunks))
}

export const fetchReply = async (url: URL, etag: string | null, signal: AbortSignal): Promise<Reply> => {
    const headers = {
        Accept: 'application/json',
        'User-Agent': 'motorway-traffic',
        ...(etag === null ? {} : { 'If-None-Match': etag }),
    }
    const response = await fetchWithinOrigin(url, { headers, signal })
    const { status } = response
    if (status === 200 || (status === 304 && etag !== null)) {
        const text = status === 200 ? await readText(response.body) : null
        return { text, etag: response.headers.get('etag'), ageMs: ageMsOf(response.headers) }
    }

    const retryAfterMs = readRetryAfter(response.headers.get('retry-after'))
    if (status === 429 || retryAfterMs !== null) throw new AskedToWait(`HTTP ${status}`, retryAfterMs)
    throw new Error(`HTTP ${status}`)
}
