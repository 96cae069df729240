import {
    distanceBetween,
    type LatLon,
    lengthOf,
    measurePath,
    pathThrough,
    positionAt,
    type RouteItem,
    type Track,
    vectorBetween,
    vertexOf,
} from '@motorway-traffic/shared'

import { type LocatedAnswer, positionsOf } from '../../api/route-check'
import type { Fix } from '../../lib/location'
import { FROM_HERE_ID } from '../../lib/my-location'
import { inOrder, type Way } from '../../lib/trip'

const MAX_OFF_ROUTE_M = 5000
// A rest area lies within this of its carriageway.
const ON_ROUTE_M = 300
// A point this near counts as passed, since a route to one just behind would go all the way round.
const REACHED_M = 200

interface Nearest {
    atM: number
    offM: number
    heading: number
}

/** Where a way is driven twice, a heading tells out from back. */
const nearestOn = (track: Track, { position, heading }: Fix, fromM = 0): Nearest => {
    let [nearest, leastCost] = [{ atM: 0, offM: Infinity, heading: 0 }, Infinity]
    for (let segment = 0; segment < track.lats.length - 1; segment += 1) {
        const start = vertexOf(track, segment)
        const [along, toPosition] = [vectorBetween(start, vertexOf(track, segment + 1)), vectorBetween(start, position)]
        const lengthM = lengthOf(along)
        const intoM = Math.min(lengthM, Math.max(0, (along.x * toPosition.x + along.y * toPosition.y) / lengthM))
        const atM = (track.verticesM[segment] ?? 0) + intoM
        if (lengthM === 0 || atM < fromM) continue
        const offM = distanceBetween(position, positionAt(track, atM, segment))
        const angle = Math.atan2(along.x, along.y)
        const isAgainst = heading !== undefined && Math.cos(angle - (heading * Math.PI) / 180) < 0
        const cost = offM + (isAgainst ? ON_ROUTE_M : 0)
        if (cost < leastCost)
            [nearest, leastCost] = [{ atM, offM, heading: Math.round((angle * 180) / Math.PI + 360) % 360 }, cost]
    }
    return nearest
}

/** Between the nearest items on either side, whose driving times are known. */
const drivingTimeTo = (atM: number, { items, route }: LocatedAnswer): number => {
    const marks = [{ alongM: 0, enterS: 0 }, ...items, { alongM: route.distanceM, enterS: route.durationS }]
    const next = marks.findIndex(({ alongM }) => alongM > atM)
    const [before, after] = [marks[next - 1], marks[next]]
    if (before === undefined || after === undefined) return route.durationS
    return Math.round(
        before.enterS + ((after.enterS - before.enterS) * (atM - before.alongM)) / (after.alongM - before.alongM)
    )
}

const cutAnswer = (answer: LocatedAnswer, atM: number, polyline: LatLon[]): LocatedAnswer => {
    const { route } = answer
    const atS = drivingTimeTo(atM, answer)
    const moved = (entry: RouteItem): RouteItem => ({
        ...entry,
        alongM: Math.max(0, entry.alongM - atM),
        untilM: entry.untilM - atM,
        enterS: Math.max(0, entry.enterS - atS),
        leaveS: Math.max(0, entry.leaveS - atS),
        share: entry.alongM < atM ? (entry.share * (entry.untilM - atM)) / (entry.untilM - entry.alongM) : entry.share,
    })
    const items = answer.items.filter(({ untilM }) => untilM >= atM).map(moved)
    const lastRoad = answer.items.filter(({ alongM, drivenRoadId }) => alongM <= atM && drivenRoadId !== null).at(-1)
    const roads = route.roads.slice(Math.max(0, route.roads.indexOf(lastRoad?.drivenRoadId ?? '')))
    const legStartsM = [
        0,
        ...route.legStartsM.filter((startM) => startM > atM + REACHED_M).map((startM) => startM - atM),
    ]
    const rest = { polyline, roads, legStartsM, distanceM: route.distanceM - atM, durationS: route.durationS - atS }
    return { ...answer, items, route: { ...route, ...rest } }
}

export type RestOfWay = { way: Way; answer: LocatedAnswer } | 'offRoute' | 'arrived'

/** What is left of a way from the phone's position, with the stored answer cut to match. */
export const restOfWay = (way: Way, answer: LocatedAnswer, fix: Fix, label: string): RestOfWay => {
    const { polyline, distanceM, legStartsM } = answer.route
    const track = measurePath(pathThrough(polyline))
    // The polyline is simplified, and so a little shorter than the route that the metres refer to.
    const scale = distanceM / track.lengthM
    const here = nearestOn(track, fix)
    const atM = Math.round(here.atM * scale)
    if (here.offM > MAX_OFF_ROUTE_M) return 'offRoute'
    if (atM + REACHED_M >= distanceM) return 'arrived'

    const leg = legStartsM.filter((startM) => startM <= atM + REACHED_M).length - 1
    const ahead = way.points.map((point, index) => ({ ...point, ...answer.positions[index] })).slice(leg + 1)
    const points = inOrder([{ ...fix.position, label, placeId: FROM_HERE_ID, order: 0 }, ...ahead])
    const isAhead = (position: LatLon, heading: number | undefined): boolean =>
        nearestOn(track, { position, heading }, (legStartsM[leg] ?? 0) / scale).atM > here.atM + REACHED_M
    const through = way.through
        .filter((point) => point.afterPoint > leg || (point.afterPoint === leg && isAhead(point, point.heading)))
        .map((point) => ({ ...point, afterPoint: point.afterPoint - leg }))
    // A phone that stands still has no heading, and the way's own keeps the start on our carriageway.
    const heading = fix.heading ?? (here.offM <= ON_ROUTE_M ? here.heading : undefined)

    const line = [
        positionAt(track, here.atM),
        ...polyline.filter((_, vertex) => (track.verticesM[vertex] ?? 0) > here.atM),
    ]
    const cut = { ...cutAnswer(answer, atM, line), positions: positionsOf(points), usedSavedPosition: false }
    return { way: { points, through, heading }, answer: cut }
}
