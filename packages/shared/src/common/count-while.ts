/** How many of the indexes 0 to `length - 1` pass a test that those at the start pass and the rest fail. */
export const countWhile = (length: number, passes: (index: number) => boolean): number => {
    let [low, high] = [0, length]
    while (low < high) {
        const middle = (low + high) >>> 1
        if (passes(middle)) low = middle + 1
        else high = middle
    }
    return low
}
