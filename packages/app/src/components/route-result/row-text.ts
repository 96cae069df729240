import {
    endMsOf,
    isOnOurWay,
    isPassing,
    isReportEntry,
    type Period,
    periodsOf,
    type RouteItem,
    type RouteReport,
    startMsOf,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { periodText } from '../reports/period-text'
import { unbroken } from '../reports/report-facts'

import type { Parts } from './list-rows'

const DASH = ' – '

/** Why a row is set aside, or what is in doubt about one that is not. */
export const remarkText = (entry: RouteItem): string => {
    if (entry.closeCall) return t('routeResult:closeCall')
    if (entry.relevance === 'other-time' && isReportEntry(entry) && isPassing(entry.item))
        return t('reports:mayHaveCleared')
    if (entry.relevance !== 'affects') return t(`routeResult:setAside.${entry.relevance}`)
    return entry.directionUnknown ? t('routeResult:directionUnknown') : ''
}

export const stretchText = (parts: Parts): string => {
    const junctions = parts.flatMap(({ item }) => item.stretch?.split(DASH) ?? [])
    if (junctions.length === 0) return parts[0].item.title
    return [...new Set([junctions[0], junctions.at(-1)])].join(DASH)
}

/** The window in force at the time of passing, or else the one that is missed by least. */
const nearestPeriod = ({ item, passAt }: RouteReport): Period => {
    const passMs = Date.parse(passAt)
    const gapOf = (period: Period): number => Math.max(startMsOf(period) - passMs, passMs - endMsOf(period))
    return periodsOf(item).reduce((best, period) => (gapOf(period) < gapOf(best) ? period : best))
}

export const windowText = (parts: Parts, nowMs: number): string => {
    if (parts.some(({ item }) => item.timeUnreadable)) return t('reports:timeUnreadable')
    const periods = parts.map(nearestPeriod)
    const last = periodText(
        periods.reduce((latest, period) => (endMsOf(period) > endMsOf(latest) ? period : latest)),
        nowMs
    )
    const allAlike = periods.every((period) => periodText(period, nowMs) === last)
    // A period that needs two lines breaks between its start and its end.
    const period = last.split(DASH).map(unbroken).join(DASH)
    return allAlike ? period : t('routeResult:lastPartEnds', { period })
}

/** A report on our way is named after the motorway that we drive there, wherever the operator filed it. */
export const roadOf = (entry: RouteItem): string => (isOnOurWay(entry) ? entry.drivenRoadId : null) ?? entry.item.roadId
