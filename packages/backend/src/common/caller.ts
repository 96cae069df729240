/** Whom a request's work is done for. */
export interface Caller {
    /** The same for all requests from one address. Never logged. */
    client: string
    /** Aborts when the client leaves before its answer. Throwing its reason ends the request without a log line. */
    signal: AbortSignal
    /** Counts the time that a thread spent on this client against its rate limit. */
    charge: (workMs: number) => void
}
