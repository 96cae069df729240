export interface ImportJob {
    onProgress: (line: string) => void
    signal: AbortSignal
}

const PROGRESS_EVERY_MS = 3000

/** A step calls it as it goes. It throws once the job is aborted. */
export type ReportProgress = (shareDone: number) => void

/** Silent for a step that is over quickly. */
export const reportFor = ({ onProgress, signal }: ImportJob, step: string): ReportProgress => {
    let printedAt = performance.now()
    return (shareDone) => {
        signal.throwIfAborted()
        if (performance.now() - printedAt < PROGRESS_EVERY_MS) return
        printedAt = performance.now()
        onProgress(Number.isFinite(shareDone) ? `${step}: ${Math.min(100, Math.floor(shareDone * 100))} %` : step)
    }
}

export const beginStep = (job: ImportJob, step: string): ReportProgress => {
    job.onProgress(step)
    return reportFor(job, step)
}
