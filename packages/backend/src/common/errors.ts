import type { ErrorCode } from '@motorway-traffic/shared'

/** A refusal that the client is told about. Its message may name the client's own input, so it is never logged. */
export class ApiFailure extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly pointIndex?: number
    ) {
        super(message)
    }
}

/** A refusal that comes with Retry-After. */
export class TryLater extends ApiFailure {
    constructor(
        code: ErrorCode,
        message: string,
        readonly retryAfterS: number
    ) {
        super(code, message)
    }
}

/** Something that whoever starts the command can put right. It is printed as one line, without a stack. */
export class SetupFailure extends Error {}
