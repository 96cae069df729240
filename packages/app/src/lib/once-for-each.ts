/** Remembers the result for as long as the argument lives. For work on a route's thousands of vertices. */
export const onceForEach = <Key extends object, Value>(work: (key: Key) => Value): ((key: Key) => Value) => {
    const results = new WeakMap<Key, Value>()
    return (key) => {
        const result = results.get(key) ?? work(key)
        results.set(key, result)
        return result
    }
}
