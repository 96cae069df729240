export const addToGroup = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
    if (groups.get(key)?.push(item) === undefined) groups.set(key, [item])
}

export const groupBy = <Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> => {
    const groups = new Map<Key, Item[]>()
    for (const item of items) addToGroup(groups, keyOf(item), item)
    return groups
}

export const leastBy = <Item>(items: Iterable<Item>, measure: (item: Item) => number): Item | undefined => {
    let least: Item | undefined
    let leastMeasure = Infinity
    for (const item of items) {
        const value = measure(item)
        if (value < leastMeasure) [least, leastMeasure] = [item, value]
    }
    return least
}

export const commonest = (values: (string | undefined)[]): string | undefined => {
    if (values.length === 1) return values[0]
    const stated = values.filter((value) => value !== undefined)
    return leastBy(groupBy(stated, (value) => value).values(), ({ length }) => -length)?.[0]
}
