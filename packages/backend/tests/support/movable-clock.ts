/** A clock that stands still until the test moves it. */
export const movableClock = (start: string) => {
    let nowMs = Date.parse(start)
    return Object.assign(() => nowMs, {
        advance: (ms: number) => {
            nowMs += ms
        },
    })
}
