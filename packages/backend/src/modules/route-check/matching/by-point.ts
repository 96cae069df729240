import type { Report } from '@motorway-traffic/shared'

import { type Approach, approachesAbreast, approachesTo, type RouteNearby } from '../geometry/approaches.ts'

import { sideByDirection, type TownFinder } from './by-direction.ts'
import { type Encounter, encounterAt, type Side } from './encounter.ts'

export const ON_CARRIAGEWAY_M = 5
export const ACROSS_MEDIAN_M = 8
const MOTORWAY_WIDTH_M = 60
const SAME_JUNCTION_M = 150

const carriagewayOf = ({ rightM }: Approach): Side => {
    if (Math.abs(rightM) > MOTORWAY_WIDTH_M) return 'unknown'
    if (rightM >= -ON_CARRIAGEWAY_M) return 'ours'
    return rightM <= -ACROSS_MEDIAN_M ? 'opposite' : 'unknown'
}

const weigh = (first: Side, second: Side): Side => {
    if (first === 'unknown') return second
    return second === 'unknown' || second === first ? first : 'unknown'
}

/** A report at one point is judged by its carriageway and its direction text. When they disagree, nothing is known. */
export const encountersByPoint = (nearby: RouteNearby, report: Report, findTown: TownFinder): Encounter[] =>
    approachesAbreast(nearby, report, report.roadId).map((approach) => {
        const named = sideByDirection(nearby.line, approach.alongM, report.direction, findTown)
        return encounterAt(approach.alongM, weigh(carriagewayOf(approach), named))
    })

/** Without a line there is no telling which of a junction's ramps is meant, so any that we take there may be. */
export const encountersAtJunction = (nearby: RouteNearby, report: Report): Encounter[] =>
    approachesTo(nearby, report, SAME_JUNCTION_M, ({ kind }) => kind === 'ramp').map(({ alongM }) =>
        encounterAt(alongM, 'unknown')
    )
