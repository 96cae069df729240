export interface ImportJob {
    onProgress: (line: string) => void
    signal: AbortSignal
}

const PROGRESS_EVERY_MS = 3000

/** Names a step, and returns the function that the step calls as it goes. That throws once the job is aborted. */
export const beginStep = ({ onProgress, signal }: ImportJob, step: string): ((shareDone: number) => void) => {
    let printedAt = performance.now()
    onProgress(step)
    return (shareDone) => {
        signal.throwIfAborted()
        if (performance.now() - printedAt < PROGRESS_EVERY_MS || !Number.isFinite(shareDone)) return
        printedAt = performance.now()
        onProgress(`${step}: ${Math.min(100, Math.floor(shareDone * 100))} %`)
    }
}
