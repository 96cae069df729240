/** For the log. A JSON error quotes the reply, and fetch keeps the real reason in `cause`. */
export const reasonOf = (error: unknown): string => {
    if (error instanceof SyntaxError) return 'The reply is not JSON'
    if (!(error instanceof Error)) return String(error)
    return error.cause instanceof Error ? error.cause.message : error.message
}
