import {
    bearsOnTrip,
    groupItems,
    MINUTE_MS,
    REPORT_SECTIONS,
    type RouteCheckAnswer,
    SECOND_MS,
    type Verdict,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { dataTimeOf } from '../../lib/data-age'
import { formatDuration, formatMoment, joinFacts } from '../../lib/format'
import { failureMessage } from '../status/failure-message'
import { closureHeadline, verdictHeadline, verdictStatements } from '../verdict/verdict-sentence'

import type { LastCheck } from './last-check'
import { checkOf, firstClosedTrip, standingOf } from './route-standing'
import { aboutTrip, goneSentences } from './route-words'
import type { CheckedWay } from './use-checked-ways'
import type { UsualTrip } from './usual-trips'

interface RowLines {
    /** Set if the headline tells how things stand now. */
    verdict?: Verdict
    headline?: string
    /** The first later usual trip that meets a closure. */
    warning?: string
    changes: string[]
    facts: string
    error?: string
}

const newsOf = ({ newIds }: LastCheck, { items }: RouteCheckAnswer): string[] => {
    const groups = groupItems(items.filter((entry) => bearsOnTrip(entry) || entry.closes))
    const fresh = groups.filter(({ members }) => members.every(({ item }) => newIds.includes(item.id)))
    const counts = REPORT_SECTIONS.flatMap((section) => {
        const count = fresh.filter(({ lead }) => lead.section === section).length
        return count === 0 ? [] : t(`savedRoutes:count.${section}`, { count })
    })
    return counts.length === 0 ? [] : [t('savedRoutes:new', { counts: counts.join(', ') })]
}

const ageOf = ({ answer }: LastCheck, nowMs: number): string => {
    const ageMs = nowMs - Date.parse(answer.now)
    if (ageMs < MINUTE_MS) return t('savedRoutes:checkedJustNow')
    return t('savedRoutes:checkedAgo', { duration: formatDuration(ageMs / SECOND_MS) })
}

/** The last check holds the roadworks of its own next trip only, so it cannot call a later one clear. */
const pastHeadline = ({ verdict, departAt }: RouteCheckAnswer, trip: UsualTrip | undefined): string =>
    trip !== undefined && verdict.level !== 'unknown' && verdict.closeCall === null
        ? t('savedRoutes:noClosureAnnounced')
        : verdictHeadline(verdict, Date.parse(departAt))

/** Being offline is said once, above the list. */
const errorOf = (ways: readonly CheckedWay[]): string | undefined => {
    const failed = ways.find(({ failure }) => failure !== undefined && failure.reason !== 'offline')
    return failed?.failure && failureMessage(failed.failure, failed.way.points)
}

/** A way whose closures are unknown must not pass for one without any. */
const blindSpotOf = (ways: readonly CheckedWay[], shown: LastCheck): string | undefined => {
    const blind = ways.find(({ check, isPending }) =>
        check === undefined ? !isPending : check !== shown && check.answer.sections.closures?.status === 'failed'
    )
    return blind && t(`savedRoutes:unchecked.${blind.way.direction}`)
}

export const rowLines = (
    ways: readonly CheckedWay[],
    trips: readonly UsualTrip[],
    nowMs: number,
    startsEarlier: boolean
): RowLines => {
    const [next] = trips
    const check = checkOf(ways, next)
    const closed = firstClosedTrip(ways, trips, nowMs)
    const isNextClosed = closed?.trip === next
    const warning = closed && !isNextClosed ? aboutTrip(closed.trip, closureHeadline(closed.closure), nowMs) : undefined
    const checking = ways.some(({ isPending }) => isPending) ? t('savedRoutes:checking') : undefined
    if (check === undefined) {
        return { warning, changes: [], facts: checking ?? t('savedRoutes:notChecked'), error: errorOf(ways) }
    }

    const { judged, isPast } = standingOf(check, next, nowMs)
    const { verdict, route } = judged
    const words = isPast ? pastHeadline(judged, next) : verdictStatements(verdict, next?.departMs ?? nowMs)[0].sentence
    const isPresent = !isPast && !startsEarlier
    const dataTime = t('status:dataFrom', { time: formatMoment(dataTimeOf(check.answer), nowMs) })
    const isRecent = verdict.outdated.length === 0 && !isPast
    return {
        verdict: isPresent ? verdict : undefined,
        headline: next === undefined ? words : aboutTrip(next, words, nowMs),
        warning,
        changes: [...(isPresent ? newsOf(check, judged) : []), ...goneSentences(check.gone)],
        facts: joinFacts(
            startsEarlier && t('savedRoutes:earlierStart'),
            isPresent && formatDuration(route.durationTrafficS + verdict.breakS),
            !isRecent && dataTime,
            checking ?? (isRecent && ageOf(check, nowMs)),
            check.answer.usedSavedPosition && t('savedRoutes:fromSavedPosition'),
            blindSpotOf(ways, check)
        ),
        error: errorOf(ways),
    }
}
