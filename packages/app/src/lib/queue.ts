/** Runs tasks one after the other, so that a slow write cannot overtake or undo a later one. */
export const createQueue = (): (<Result>(task: () => Promise<Result>) => Promise<Result>) => {
    let last: Promise<unknown> = Promise.resolve()
    return (task) => {
        const result = last.then(task)
        last = result.catch(() => undefined)
        return result
    }
}
