import { type FeedEntry, type LatLon, SECOND_MS, toRoadId } from '@motorway-traffic/shared'
import { LRUCache } from 'lru-cache'

import type { Caller } from '../../common/caller.ts'
import { groupBy } from '../../common/collections.ts'
import type { Router } from '../../sources/map/routing/router.ts'

/** Wide, because the map lags behind the operator where a motorway is extended or renumbered. */
const NEAR_M = 25_000
/** The nearest edge settles most places, and is far cheaper to find. */
const RADII_M = [0, NEAR_M]
/** Places in one square of about 10 km are judged together. */
const SQUARES_PER_DEGREE = 10
const MAX_SQUARES_KEPT = 50_000
/** What is not judged by then is listed, and judged at the next request. */
const PATIENCE_MS = 2 * SECOND_MS
const FIRST_LOCAL_NUMBER = 100

type Finding = 'near' | 'far' | 'off-map'
type Located = [{ edges: { edge_info: { names?: string[] } }[] | null }]

/** Takes one road's entries. */
type MisfiledFilter = (entries: readonly FeedEntry[], caller: Caller) => Promise<FeedEntry[]>

/** The A 99a is signed as the A 99. */
const numberOf = (name: string): number => parseInt(toRoadId(name)?.slice(1) ?? '')

const squareOf = ({ lat, lon }: LatLon): string =>
    `${Math.round(lat * SQUARES_PER_DEGREE)} ${Math.round(lon * SQUARES_PER_DEGREE)}`

/** Leaves out the entries that the map shows to be nowhere near the road they are filed under. */
export const createMisfiledFilter = (router: Pick<Router, 'engineFor'>): MisfiledFilter => {
    const findings = new LRUCache<string, Finding>({ max: MAX_SQUARES_KEPT })

    const look = async (roadNumber: number, { lat, lon }: LatLon, caller: Caller): Promise<Finding> => {
        const edgesAt = async (search: object): Promise<NonNullable<Located[0]['edges']>> => {
            const locations = [{ lat, lon, minimum_reachability: 0, ...search }]
            const [{ edges }] = (await router
                .engineFor(caller)
                .locate({ locations, costing: 'auto', verbose: true })) as Located
            return edges ?? []
        }
        for (const radius of RADII_M) {
            const motorways = { min_road_class: 'motorway', exclude_ramp: true }
            const edges = await edgesAt({ radius, search_cutoff: NEAR_M, search_filter: motorways })
            const names = edges.flatMap(({ edge_info }) => edge_info.names ?? [])
            if (names.some((name) => numberOf(name) === roadNumber)) return 'near'
        }
        return (await edgesAt({})).length > 0 ? 'far' : 'off-map'
    }

    return async (entries, caller) => {
        const roadId = entries[0]?.item.roadId ?? ''
        const deadlineMs = performance.now() + PATIENCE_MS
        const roadNumber = numberOf(roadId)
        const squares = groupBy(entries, ({ item }) => `${roadId} ${squareOf(item)}`)
        for (const [square, [first]] of squares) {
            if (findings.has(square) || first === undefined || performance.now() > deadlineMs) continue
            findings.set(square, await look(roadNumber, first.item, caller))
        }
        const found = (wanted: Finding): FeedEntry[] =>
            [...squares].flatMap(([square, inSquare]) => (findings.get(square) === wanted ? inSquare : []))
        // Short motorways get new numbers, which an older map knows nowhere.
        const mayBeNew = roadNumber >= FIRST_LOCAL_NUMBER && found('near').length === 0
        const misfiled = new Set(mayBeNew ? [] : found('far'))
        return entries.filter((entry) => !misfiled.has(entry))
    }
}
