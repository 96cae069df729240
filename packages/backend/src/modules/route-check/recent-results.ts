import { HOUR_MS, sum } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { FoundLeg } from '../../sources/map/routing/route-reader.ts'

// A route's memory grows with its length. This is room for about 300 long ones.
const MAX_CACHED_KM = 150_000
const OVERHEAD_KM = 50

export const recentOnes = <Value extends object>(legsOf: (value: Value) => FoundLeg[]): LRUCache<string, Value> =>
    new LRUCache<string, Value>({
        maxSize: MAX_CACHED_KM,
        sizeCalculation: (value, key) =>
            OVERHEAD_KM +
            Math.round(key.length / 100 + sum(legsOf(value).map(({ shape }) => shape.path.lengthM / 1000))),
        // Where someone drives is not kept for longer than a second look needs.
        ttl: HOUR_MS,
        ttlAutopurge: true,
    })

/** Results are shared with later requests. Work under way is not, since its caller may leave. */
export const remembering = <Value extends object>(
    recent: LRUCache<string, Value>
): ((question: unknown, find: () => Promise<Value>) => Promise<Value>) => {
    const underWay = new Map<string, Promise<Value>>()
    return async (question, find) => {
        const key = JSON.stringify(question)
        const known = recent.get(key) ?? underWay.get(key)
        if (known !== undefined) return known
        const finding = find()
        underWay.set(key, finding)
        const found = await finding
        recent.set(key, found)
        return found
    }
}
