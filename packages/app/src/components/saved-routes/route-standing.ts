import { judgeAgain, type Mention, REPORTS_FRESH_MS, type RouteCheckAnswer } from '@motorway-traffic/shared'

import { isOlderThan } from '../../lib/data-age'

import type { LastCheck } from './last-check'
import type { CheckedWay } from './use-checked-ways'
import type { UsualTrip } from './usual-trips'

export const checkOf = (ways: readonly CheckedWay[], trip: UsualTrip | undefined): LastCheck | undefined =>
    (trip === undefined ? ways[0] : ways.find(({ way }) => way.id === trip.way.id))?.check

interface Standing {
    judged: RouteCheckAnswer
    /** The data is too old to speak of the present, so it is judged as of the time of the check. */
    isPast: boolean
}

/** For a usual trip, or else for leaving now. A planned closure holds however old the data is. */
export const standingOf = ({ answer }: LastCheck, trip: UsualTrip | undefined, nowMs: number): Standing => {
    const judged = judgeAgain(answer, nowMs, trip?.departMs ?? nowMs)
    const { level, outdated } = judged.verdict
    const isOld =
        isOlderThan(REPORTS_FRESH_MS, answer, nowMs) && (outdated.length > 0 || Date.parse(answer.now) > nowMs)
    if (!isOld || level === 'closed') return { judged, isPast: false }
    const checkedMs = Date.parse(answer.now)
    return { judged: judgeAgain(answer, checkedMs, trip?.departMs ?? checkedMs), isPast: true }
}

interface ClosedTrip {
    trip: UsualTrip
    closure: Mention
}

/** Only closures and jams decide whether a trip gets through, and judging the roadworks too would take far longer. */
export const judgeClosures = ({ answer }: LastCheck, trip: UsualTrip, nowMs: number): RouteCheckAnswer => {
    const items = answer.items.filter(({ closes, item }) => closes || ('delayS' in item && item.delayS !== null))
    return judgeAgain({ ...answer, items }, nowMs, trip.departMs)
}

export const firstClosedTrip = (
    ways: readonly CheckedWay[],
    trips: readonly UsualTrip[],
    nowMs: number
): ClosedTrip | undefined => {
    for (const trip of trips) {
        const check = checkOf(ways, trip)
        if (check?.answer.items.some(({ closes }) => closes) !== true) continue
        const { level, worst } = judgeClosures(check, trip, nowMs).verdict
        if (level === 'closed' && worst !== null) return { trip, closure: worst }
    }
    return undefined
}
