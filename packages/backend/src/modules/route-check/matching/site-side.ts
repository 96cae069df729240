import { cosineBetween, type FeedEntry, lengthOf, type Vector } from '@motorway-traffic/shared'

import { type Approach, approachesAbreast, type RouteNearby } from '../geometry/approaches.ts'
import type { RouteLine } from '../geometry/route-line.ts'

import { courseAt, sideByDirection, type TownFinder } from './by-direction.ts'
import { ACROSS_MEDIAN_M, ON_CARRIAGEWAY_M } from './by-point.ts'
import { type Encounter, encounterAt, type Side } from './encounter.ts'

type SiteEntry = Extract<FeedEntry, { section: 'parking' | 'charging' }>

const ROADSIDE_M = 150
const COURSE_REACH_M = 3000

// A charger's position is often that of its twin across the road. A rest area's is reliable.
const POSITION_WEIGHT = { parking: 1.5, charging: 1 }
const DIRECTION_WEIGHT = 1.5
const COMPASS_WEIGHT = 2
const MIN_LEAD = 0.4

const VOTE: Record<Side, number> = { ours: 1, unknown: 0, opposite: -1 }
const COMPASS_WORD = /[ -](?:([NSOW])|(N)ord|(S)üd|(O)st|(W)est)(?: \W\d+\))?$/
const COMPASS: Record<string, Vector> = { N: { x: 0, y: 1 }, S: { x: 0, y: -1 }, O: { x: 1, y: 0 }, W: { x: -1, y: 0 } }

const sideByPosition = ({ rightM }: Approach): Side => {
    if (rightM > ON_CARRIAGEWAY_M) return 'ours'
    return rightM < -ACROSS_MEDIAN_M ? 'opposite' : 'unknown'
}

/** "Ost" is the side of the road: 1 where that is squarely on our right, 0 where the road itself runs east. */
const compassVote = (line: RouteLine, atM: number, name: string): number => {
    const named = COMPASS[COMPASS_WORD.exec(name)?.slice(1).join('') ?? '']
    if (named === undefined) return 0
    const course = courseAt(line, atM, COURSE_REACH_M)
    return lengthOf(course) === 0 ? 0 : cosineBetween(named, { x: course.y, y: -course.x })
}

/** A site is reached from the carriageway that has it on its right. Its position, direction and name each have a vote. */
export const encountersWithSite = (
    nearby: RouteNearby,
    { section, item }: SiteEntry,
    findTown: TownFinder
): Encounter[] =>
    approachesAbreast(nearby, item, item.roadId).map((approach) => {
        const { line } = nearby
        const direction = item.direction === '' ? null : { from: '', to: item.direction }
        // A charger in the town beside a junction is reached from either carriageway.
        const mayBeOffRoad = section === 'charging' && direction === null && Math.abs(approach.rightM) > ROADSIDE_M
        const lead =
            (mayBeOffRoad ? 0 : POSITION_WEIGHT[section] * VOTE[sideByPosition(approach)]) +
            DIRECTION_WEIGHT * VOTE[sideByDirection(line, approach.alongM, direction, findTown)] +
            COMPASS_WEIGHT * compassVote(line, approach.alongM, item.name)
        if (Math.abs(lead) < MIN_LEAD) return encounterAt(approach.alongM, 'unknown')
        return encounterAt(approach.alongM, lead > 0 ? 'ours' : 'opposite')
    })
