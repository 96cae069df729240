const STEP_MS = 8

/** Awaited between the pieces of long work, it lets the screen answer. A timer takes a frame, so most calls go straight on. */
export type Pause = () => Promise<void>

export const createPause = (): Pause => {
    let sinceMs = performance.now()
    return async () => {
        if (performance.now() - sinceMs < STEP_MS) return
        await new Promise((resolve) => setTimeout(resolve))
        sinceMs = performance.now()
    }
}
