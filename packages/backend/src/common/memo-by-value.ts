/**
 * Keeps results, and starts afresh at `limit` of them. An import asks tens of millions of times, where the
 * bookkeeping of a least-recently-used cache costs more than it saves.
 */
export const memoByValue = <Key, Value>(compute: (key: Key) => Value, limit = Infinity): ((key: Key) => Value) => {
    const values = new Map<Key, Value>()
    return (key) => {
        const known = values.get(key)
        if (known !== undefined || values.has(key)) return known as Value
        if (values.size >= limit) values.clear()
        const value = compute(key)
        values.set(key, value)
        return value
    }
}
