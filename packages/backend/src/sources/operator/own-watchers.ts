import type { Feed } from './feed.ts'

/** The same feed, with one call that ends all watching begun through it. */
export const withOwnWatchers = (feed: Feed): { feed: Feed; unwatch: () => void } => {
    const ends: (() => void)[] = []
    const watch: Feed['watch'] = (listener) => {
        const end = feed.watch(listener)
        ends.push(end)
        return end
    }
    return { feed: { ...feed, watch }, unwatch: () => ends.forEach((end) => end()) }
}
