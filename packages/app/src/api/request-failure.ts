import type { ErrorCode } from '@motorway-traffic/shared'

/** The backend's own codes, and what can go wrong before it answers. */
export type FailureReason = ErrorCode | 'offline' | 'timeout' | 'unreachable' | 'bad-answer' | 'insecure-address'

export class RequestFailure extends Error {
    constructor(
        readonly reason: FailureReason,
        readonly pointIndex?: number
    ) {
        super(reason)
    }
}
