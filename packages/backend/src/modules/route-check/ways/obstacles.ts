import {
    distanceBetween,
    intervalAt,
    isReportEntry,
    type LatLon,
    positionAt,
    type RouteReport,
    type Track,
    vertexOf,
} from '@motorway-traffic/shared'

import type { Stretch } from '../geometry/route-line.ts'
import type { JudgedWay } from '../trip-checker.ts'

/** Tells what a way should not meet. */
export type IsObstacle = (report: RouteReport) => boolean

const MARK_SPACING_M = 1500
const MARKS_PER_REPORT = { min: 3, max: 8 }
const ON_SEGMENT_M = 0.01

export const closesOnArrival: IsObstacle = ({ closes, relevance }) => closes && relevance === 'affects'

export const obstaclesOn = ({ items }: JudgedWay, isObstacle: IsObstacle): RouteReport[] =>
    items.filter(isReportEntry).filter(isObstacle)

/** For each leg, points on the stretches that we would drive. A report's own first point often lies on another roadway. */
export const placesToAvoid = (way: JudgedWay, isObstacle: IsObstacle): LatLon[][] => {
    const { track, legStartsM } = way.route.line
    const marksM = obstaclesOn(way, isObstacle).flatMap(({ alongM, untilM }) => {
        const wanted = Math.ceil((untilM - alongM) / MARK_SPACING_M)
        const count = Math.min(MARKS_PER_REPORT.max, Math.max(MARKS_PER_REPORT.min, wanted))
        return Array.from({ length: count }, (_, mark) => alongM + ((untilM - alongM) * (mark + 1)) / (count + 1))
    })
    return legStartsM.map((startM, leg) =>
        marksM
            .filter((atM) => atM >= startM && atM < (legStartsM[leg + 1] ?? Infinity))
            .map((atM) => positionAt(track, atM))
    )
}

/** Whether the line, or this stretch of it, runs over one of the places. They must come from a line of the same map. */
export const passesAny = (line: Track, places: readonly LatLon[], within?: Stretch): boolean => {
    const { lats, verticesM } = line
    const last = intervalAt(verticesM, within?.endM ?? Infinity)
    for (let segment = intervalAt(verticesM, within?.startM ?? 0); segment <= last; segment += 1) {
        for (const place of places) {
            if (((lats[segment] ?? 0) - place.lat) * ((lats[segment + 1] ?? 0) - place.lat) > 0) continue
            const [from, to] = [vertexOf(line, segment), vertexOf(line, segment + 1)]
            const detourM = distanceBetween(from, place) + distanceBetween(place, to) - distanceBetween(from, to)
            if (detourM < ON_SEGMENT_M) return true
        }
    }
    return false
}
