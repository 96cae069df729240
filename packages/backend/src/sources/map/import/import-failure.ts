import { SetupFailure } from '../../../common/errors.ts'

export const DISK_FULL = 'the disk is full'
export const INTERRUPTED = 'it was interrupted'
export const NO_ROADS = 'it holds no roads for cars'

const REASON_BY_CODE: Record<string, string> = {
    ENOSPC: DISK_FULL,
    EDQUOT: DISK_FULL,
    SQLITE_FULL: DISK_FULL,
    UND_ERR_SOCKET: 'the download broke off',
    UND_ERR_BODY_TIMEOUT: 'the download stalled',
}

const reasonFor = (error: unknown): string => {
    if (!(error instanceof Error)) return String(error)
    if (error.cause instanceof Error) return reasonFor(error.cause)
    const { code = '', path, message } = error as NodeJS.ErrnoException
    if (code === 'ENOENT') return `there is no ${path}`
    return REASON_BY_CODE[code] ?? (message === '' ? code : message)
}

export const importFailure = (source: string, error: unknown, signal: AbortSignal): SetupFailure => {
    const reason = signal.aborted ? INTERRUPTED : reasonFor(error)
    const line = `Could not import ${source}: ${reason}. Any earlier map is unchanged.`
    return new SetupFailure(line.replace(/\s+/g, ' '), { cause: error })
}
