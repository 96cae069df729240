/** Whom the engine works for. */
export interface Caller {
    /** Clients with the same key share one turn in the queue. */
    client: string
    /** Aborted when the client has left. Work that has not begun is then dropped. */
    signal: AbortSignal
    /** Told of each piece of work when it is done, by how long it kept an engine thread busy. */
    charge: (engineMs: number) => void
}
