import {
    blocksTheWay,
    type Detour,
    isReportEntry,
    type JudgedTrip,
    type LatLon,
    positionAt,
    positionKey,
    type Track,
    vertexOf,
} from '@motorway-traffic/shared'

import { joinStretches, type Stretch } from './geometry/route-line.ts'
import type { PlannedRoute } from './route-planner.ts'

export interface Trip extends JudgedTrip {
    route: PlannedRoute
}

const MAX_ROUNDS = 6
const MARK_SPACING_M = 1500
const MARKS_PER_CLOSURE = { min: 3, max: 8 }
const MIN_DEVIATION_M = 300

/** Points on the stretch that we would drive. The closure's own first point often lies on another roadway. */
const closedPlaces = ({ route, items }: Trip): LatLon[] =>
    items
        .filter((entry) => entry.relevance === 'affects' && isReportEntry(entry) && blocksTheWay(entry.item))
        .flatMap(({ alongM, untilM }) => {
            const wanted = Math.ceil((untilM - alongM) / MARK_SPACING_M)
            const count = Math.min(MARKS_PER_CLOSURE.max, Math.max(MARKS_PER_CLOSURE.min, wanted))
            return Array.from({ length: count }, (_, mark) =>
                positionAt(route.line.track, alongM + ((untilM - alongM) * (mark + 1)) / (count + 1))
            )
        })

const vertexKeys = (track: Track): string[] =>
    Array.from(track.lats, (_, vertex) => positionKey(vertexOf(track, vertex)))

const deviationsFrom = (usual: Track, round: Track): Stretch[] => {
    const usualVertices = new Set(vertexKeys(usual))
    const newSegments = vertexKeys(round).flatMap((key, vertex) =>
        usualVertices.has(key) ? [] : { startM: round.verticesM[vertex - 1] ?? 0, endM: round.verticesM[vertex] ?? 0 }
    )
    return joinStretches(newSegments).filter(({ startM, endM }) => endM - startM >= MIN_DEVIATION_M)
}

const secondsOf = ({ route, verdict }: Trip): number => route.durationS + verdict.delayS

const compare = (usual: Trip, round: Trip): Detour => {
    const { track, legStartsM } = round.route.line
    return {
        status: 'found',
        extraM: round.route.distanceM - usual.route.distanceM,
        extraS: secondsOf(round) - secondsOf(usual),
        via: deviationsFrom(usual.route.line.track, track).map(({ startM, endM }) => {
            const middleM = (startM + endM) / 2
            const afterPoint = legStartsM.findLastIndex((legStartM) => legStartM <= middleM)
            return { ...positionAt(track, middleM), afterPoint }
        }),
    }
}

/** A way round may meet further closures at its own times, so each is checked in turn. */
export const findWayRound = async <Checked extends Trip>(
    usual: Checked,
    checkAvoiding: (places: readonly LatLon[]) => Promise<Checked | null>
): Promise<{ trip: Checked; detour: Detour }> => {
    if (usual.verdict.level !== 'closed') return { trip: usual, detour: { status: 'not-needed' } }

    let avoid = closedPlaces(usual)
    for (let round = 0; round < MAX_ROUNDS; round += 1) {
        const trip = await checkAvoiding(avoid)
        if (trip === null) break
        if (trip.verdict.level !== 'closed') return { trip, detour: compare(usual, trip) }
        avoid = [...avoid, ...closedPlaces(trip)]
    }
    return { trip: usual, detour: { status: 'no-way' } }
}
