import type { Clock } from './clock.ts'

/** For ages and waits. It follows the clock forwards, so a sleeping machine's data ages too, but never back. */
export interface SteadyClock {
    now: () => number
    /** What the clock, as it is set now, would have shown at this steady time. */
    toClock: (steadyMs: number) => number
}

export const steadyClock = (clock: Clock): SteadyClock => {
    let last = { clockMs: clock(), runningMs: performance.now() }
    let offsetMs = 0

    const now = (): number => {
        const next = { clockMs: clock(), runningMs: performance.now() }
        const passedMs = next.clockMs - last.clockMs
        const ranMs = Math.round(next.runningMs - last.runningMs)
        if (passedMs < 0) offsetMs += ranMs - passedMs
        last = next
        return next.clockMs + offsetMs
    }

    return {
        now,
        toClock: (steadyMs) => {
            now()
            return steadyMs - offsetMs
        },
    }
}
