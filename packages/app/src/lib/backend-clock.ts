import { type Answer, type DataSource, dataSourceSchema, SECOND_MS } from '@motorway-traffic/shared'
import { z } from 'zod'
import { create } from 'zustand'

import { CACHE_PREFIX, storedRecord } from './storage'

interface BackendClock {
    /** What the backend last said that it serves; null until it has answered once. */
    source: DataSource | null
    offsetMs: number
    /** The backend's time at the last tick. */
    nowMs: number
}

// Each change of the time judges every trip on screen again, which is too much for each answer of a burst.
const TOLERANCE_MS = 10 * SECOND_MS

const record = storedRecord(
    `${CACHE_PREFIX}backend-clock:1`,
    z.object({ address: z.string(), source: dataSourceSchema, offsetMs: z.number() })
)

export const useBackendClock = create<BackendClock>(() => ({ source: null, offsetMs: 0, nowMs: Date.now() }))

/** The phone's clock may be wrong, and a recording runs at a time of its own. */
export const backendNow = (): number => Date.now() + useBackendClock.getState().offsetMs

export const tickBackendClock = (): void => useBackendClock.setState({ nowMs: backendNow() })

const setClock = (source: DataSource, offsetMs: number): void =>
    useBackendClock.setState({ source, offsetMs, nowMs: Date.now() + offsetMs })

export const adoptBackendTime = ({ source, now }: Answer, address: string): void => {
    const offsetMs = Date.parse(now) - Date.now()
    const held = useBackendClock.getState()
    const isAlike = (first: number, second: number): boolean => Math.abs(first - second) < TOLERANCE_MS
    if (held.source === source && isAlike(held.offsetMs, offsetMs) && isAlike(held.nowMs, Date.parse(now))) return
    setClock(source, offsetMs)
    record.write({ address, source, offsetMs }).catch(() => undefined)
}

export const restoreBackendClock = async (address: string): Promise<void> => {
    const stored = await record.read().catch(() => undefined)
    if (stored?.address === address) setClock(stored.source, stored.offsetMs)
    else tickBackendClock()
}

/** What was kept from one source is never shown once the backend serves another. */
export const isFromSource = (kept: Pick<Answer, 'source'>, source: DataSource | null): boolean =>
    source === null || kept.source === source
