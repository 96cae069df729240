import { judgeAgain, MINUTE_MS, type RouteReport } from '@motorway-traffic/shared'
import { z } from 'zod'

import { type LocatedAnswer, locatedAnswerSchema, routeCheckCall } from '../../api/route-check'
import type { SavedWay } from '../../lib/saved-ways'
import type { Trip } from '../../lib/trip'

import { changesSince, reportsOnWay, routeChangesSchema, type SeenWay } from './route-changes'
import { usualDepartures } from './usual-trips'

// For as long as an answer may call a road clear.
const LOOK_AHEAD_MS = [0, 5 * MINUTE_MS, 10 * MINUTE_MS, 15 * MINUTE_MS]

/** What a row needs to be judged again at any later time: a small part of the answer, and what has changed. */
export const lastCheckSchema = routeChangesSchema.extend({
    question: z.string().describe('Tells a check from before an edit, for another vehicle or from another backend.'),
    answer: locatedAnswerSchema,
})
export type LastCheck = z.infer<typeof lastCheckSchema>

export const questionOf = (way: SavedWay, vehicle: Trip['vehicle']): string =>
    routeCheckCall(way, vehicle).key + JSON.stringify(way.usualTime)

/** When the way is next driven, as seen from `nowMs`. */
export const nextDeparture = ({ usualTime }: SavedWay, nowMs: number): number =>
    Math.max(nowMs, usualDepartures(usualTime, nowMs)[0] ?? nowMs)

/** Roadworks are most of an answer. Those that only narrow the road matter just while its data is fresh. */
const reportsForRow = (way: SavedWay, answer: LocatedAnswer): RouteReport[] => {
    const nowMs = Date.parse(answer.now)
    const reports = reportsOnWay(answer)
    const departures = new Set(LOOK_AHEAD_MS.map((aheadMs) => nextDeparture(way, nowMs + aheadMs)))
    const met = [...departures]
        .flatMap((departMs) => reportsOnWay(judgeAgain({ ...answer, items: reports }, nowMs, departMs)))
        .filter(({ relevance }) => relevance === 'affects')
    const metIds = new Set(met.map(({ item }) => item.id))
    return reports
        .filter(
            ({ item, closes }) => item.kind !== 'roadworks' || closes || item.delayS !== null || metIds.has(item.id)
        )
        .map((entry) => ({ ...entry, item: { ...entry.item, description: [], extentCoords: [] } }))
}

export const toLastCheck = (
    way: SavedWay,
    vehicle: Trip['vehicle'],
    answer: LocatedAnswer,
    seen: SeenWay
): LastCheck => ({
    ...changesSince(seen, answer, nextDeparture(way, Date.parse(answer.now))),
    question: questionOf(way, vehicle),
    answer: { ...answer, route: { ...answer.route, polyline: [] }, items: reportsForRow(way, answer) },
})
