import { HOUR_MS, MINUTE_MS, SECOND_MS, type Section } from '@motorway-traffic/shared'

import { COLD_START_WAIT_MS } from '../feed.ts'

/** In real time, whatever the backend's clock says. */
export interface Pace {
    /** Each leaves room for a round of requests within the 2 minutes, 5 minutes or day that we promise. */
    refreshMs: Record<Section | 'roads' | 'counts', number>
    /** For the whole reply, up to its last byte. */
    replyMs: number
    firstRetryMs: number
    coldStartMs: number
}

export const DEFAULT_PACE: Pace = {
    refreshMs: {
        warnings: 90 * SECOND_MS,
        closures: 4 * MINUTE_MS,
        roadworks: 4 * MINUTE_MS,
        counts: 4 * MINUTE_MS,
        parking: 23 * HOUR_MS,
        charging: 23 * HOUR_MS,
        roads: 23 * HOUR_MS,
    },
    replyMs: 10 * SECOND_MS,
    firstRetryMs: 10 * SECOND_MS,
    coldStartMs: COLD_START_WAIT_MS,
}

const MAX_RETRY_MS = 5 * MINUTE_MS
const RETRY_GROWTH = 3
const JITTER = 0.2

/** Up to a fifth early, so that lists which were loaded together drift apart. Time in a cache counts as waited. */
export const nextDelayMs = (refreshMs: number, firstRetryMs: number, failures: number, ageMs: number): number => {
    const retryMs = Math.min(firstRetryMs * RETRY_GROWTH ** (failures - 1), MAX_RETRY_MS, refreshMs)
    const early = 1 - JITTER * Math.random()
    return failures > 0
        ? retryMs * early
        : Math.max(refreshMs * early - ageMs, Math.min(firstRetryMs, refreshMs * early))
}

/**
 * When requests queue up, each step of rank lets more urgent lists overtake this one for as long as a reply may take.
 * None waits for ever. The services are spread out, or they would all take their turn together.
 */
export const rankOf = (section: Section): number => {
    const services = 40 + 60 * Math.random()
    return { warnings: 0, closures: 18, roadworks: 30, parking: services, charging: services }[section]
}
