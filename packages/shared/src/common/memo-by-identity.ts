/** Remembers the result for each object for as long as that object lives. The objects must not change. */
export const memoByIdentity = <Key extends object, Value>(compute: (key: Key) => Value): ((key: Key) => Value) => {
    const known = new WeakMap<Key, Value>()
    return (key) => {
        if (!known.has(key)) known.set(key, compute(key))
        return known.get(key) as Value
    }
}
