import type { SectionState } from '../contract/sections.ts'

import { DAY_MS, MINUTE_MS } from './durations.ts'

export const REPORTS_FRESH_MS = 5 * MINUTE_MS
export const SERVICES_FRESH_MS = DAY_MS
const TRUSTED_AGE_MS = 15 * MINUTE_MS

export const isLiveCountStale = (liveUpdatedAt: string, nowMs: number): boolean =>
    nowMs - Date.parse(liveUpdatedAt) > TRUSTED_AGE_MS

/** Data is given up on sooner when a refresh has already failed. */
export const isOutdated = (state: SectionState | undefined, nowMs: number): boolean => {
    if (state === undefined || state.status === 'failed' || state.fetchedAt === null) return false
    return nowMs - Date.parse(state.fetchedAt) > (state.status === 'stale' ? REPORTS_FRESH_MS : TRUSTED_AGE_MS)
}

/** Whether the section is too incomplete or too old to call a road clear. */
export const isUnchecked = (state: SectionState | undefined, nowMs: number): boolean =>
    state === undefined || state.status === 'failed' || isOutdated(state, nowMs)
