/** The time in epoch milliseconds. Handed in everywhere, so that recordings and tests can set it. */
export type Clock = () => number

export const clockStartingAt = (startMs: number): Clock => {
    const offsetMs = startMs - Date.now()
    return () => Date.now() + offsetMs
}

export const toInstant = (ms: number): string => new Date(ms).toISOString()
