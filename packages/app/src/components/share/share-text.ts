import {
    bearsOnTrip,
    costsNothing,
    groupItems,
    isReportEntry,
    roadDisplayName,
    type RouteCheckAnswer,
    type RoutePoint,
    type RouteReport,
    severityOf,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { dataTimeOf } from '../../lib/data-age'
import { formatClock, formatDay, formatMoment, joinFacts } from '../../lib/format'
import { effectsOf } from '../reports/effect-text'
import { verdictSentence } from '../verdict/verdict-sentence'

const MAX_REPORTS = 3
const MAX_EFFECTS = 2

const rankOf = (entry: RouteReport): number => Number(entry.closes) * 2 + Number(entry.section === 'warnings')

const worstReports = ({ items }: RouteCheckAnswer): RouteReport[] =>
    groupItems(items.filter(isReportEntry).filter(bearsOnTrip))
        .map(({ lead }) => lead)
        .filter((entry) => !costsNothing(entry))
        .sort((first, second) => severityOf(second) - severityOf(first))
        .sort((first, second) => rankOf(second) - rankOf(first))
        .slice(0, MAX_REPORTS)

const reportLine = (entry: RouteReport): string => {
    const { item, drivenRoadId } = entry
    const where = `${roadDisplayName(drivenRoadId ?? item.roadId)} ${item.stretch ?? item.place ?? ''}`.trim()
    return `• ${where}: ${effectsOf(item, entry).slice(0, MAX_EFFECTS).join(', ')}`
}

const dayAndTime = (instant: number | string): string => `${formatDay(instant)}, ${formatClock(instant)}`

/** Of the points it holds the names alone. Days are spelt out, since it may be read on another. */
export const shareText = (points: readonly RoutePoint[], answer: RouteCheckAnswer): string => {
    const { departAt, verdict, source } = answer
    return [
        points.map(({ label }) => label).join(' → '),
        t('share:times', { departure: dayAndTime(departAt), arrival: formatMoment(verdict.arriveAt, departAt) }),
        verdictSentence(verdict, Date.parse(departAt)),
        ...worstReports(answer).map(reportLine),
        joinFacts(
            t('status:dataFrom', { time: dayAndTime(dataTimeOf(answer)) }),
            source !== 'live' && t(`status:source.${source}`)
        ),
    ].join('\n')
}
