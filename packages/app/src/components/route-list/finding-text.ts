import {
    endMsOf,
    isPassing,
    isReportEntry,
    movesAlong,
    type Period,
    periodsOf,
    roadDisplayName,
    type RouteItem,
    type RouteReport,
    startMsOf,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDay, formatDistance, formatKilometres, joinFacts, unbroken } from '../../lib/format'
import { effectsOf } from '../reports/effect-text'
import { periodText } from '../reports/period-text'
import { stretchText } from '../reports/place-text'
import { roadOf } from '../reports/report-params'
import { keyFacts, whereabouts } from '../services/service-words'

import type { Finding } from './findings'

// Anything shorter is passed in a minute or two.
const LEAST_STATED_M = 3000
const EFFECTS_OF_WORKS = 2

export const kilometreText = (alongM: number): string => t('routeList:kilometre', { km: formatKilometres(alongM) })

export const headlineOf = ({ lead }: Finding): [string, ...string[]] => {
    if (!isReportEntry(lead)) return [lead.item.name]
    const [first, ...rest] = effectsOf(lead.item, lead)
    return [first, ...(lead.section === 'roadworks' ? rest.slice(0, EFFECTS_OF_WORKS - 1) : rest)]
}

const reportPlace = (lead: RouteReport, parts: Finding['parts']): string => {
    const { item } = lead
    const road = roadDisplayName(roadOf({ report: item, passing: lead }))
    if (item.place === null || movesAlong(item))
        return item.stretch === null ? item.title : `${road} ${stretchText(item)}`
    const lengthM = Math.max(...parts.map(({ untilM }) => untilM)) - parts[0].alongM
    const isLong = lengthM >= LEAST_STATED_M && !parts.some((part) => isReportEntry(part) && movesAlong(part.item))
    return joinFacts(`${road} ${t('reports:near', { place: item.place })}`, isLong && unbroken(formatDistance(lengthM)))
}

export const placeOf = ({ lead, parts }: Finding): string => {
    if (isReportEntry(lead)) return reportPlace(lead, parts)
    const facts = keyFacts(lead)
    return facts === '' ? whereabouts(lead.item) : facts
}

/** The window in force at the time of passing, or else the one that is missed by least. */
const nearestPeriod = ({ item, passAt }: RouteReport): Period => {
    const passMs = Date.parse(passAt)
    const gapOf = (period: Period): number => Math.max(startMsOf(period) - passMs, passMs - endMsOf(period))
    return periodsOf(item).reduce((best, period) => (gapOf(period) < gapOf(best) ? period : best))
}

const remainderText = (period: Period, nowMs: number): string =>
    periodText(startMsOf(period) <= nowMs && period.endAt !== null ? { ...period, startAt: null } : period, nowMs)

// Only where the time decides something: roadworks that are met need no dates.
const timeOf = (entry: RouteReport, nowMs: number): string | false => {
    if (entry.item.timeUnreadable) return t('reports:timeUnreadable')
    if (isPassing(entry.item)) return (entry.mayBeGone || entry.relevance === 'other-time') && t('routeList:mayBeGone')
    return (entry.closes || entry.relevance === 'other-time') && remainderText(nearestPeriod(entry), nowMs)
}

const reasonOf = (entry: RouteItem): string | false => {
    if (entry.closeCall) return t('routeList:closeCall')
    if (entry.relevance === 'affects') return entry.directionUnknown && t('routeList:directionUnknown')
    const isGone = entry.relevance === 'other-time' && isReportEntry(entry) && isPassing(entry.item)
    return !isGone && t(`routeList:setAside.${entry.relevance}`)
}

/** Why a row is set aside, what is in doubt about it, and when a closure holds. Mostly empty. */
export const remarkOf = ({ lead, period }: Finding, nowMs: number): string => {
    if (period !== undefined) return remainderText(period, nowMs)
    if (!isReportEntry(lead)) return joinFacts(reasonOf(lead))
    const { diversion, isTrafficShifted } = lead.item
    return joinFacts(
        reasonOf(lead),
        timeOf(lead, nowMs),
        isTrafficShifted && t('reports:shiftedRemark'),
        lead.closes && diversion !== null && t('reports:diversion', { name: diversion })
    )
}

/** The kind of roadworks, which their headline leaves to the glyph. */
export const unspokenKind = (finding: Finding): string[] => {
    const { lead } = finding
    const kind = lead.section === 'roadworks' ? t(`reports:type.${lead.item.subtype}`) : undefined
    return kind === undefined || kind === headlineOf(finding)[0] ? [] : [kind]
}

/** For screen readers: "Full closure, A 1 near Kamen-Zentrum, km 321". */
export const describeFinding = (finding: Finding): string =>
    [...unspokenKind(finding), headlineOf(finding)[0], placeOf(finding), kilometreText(finding.parts[0].alongM)].join(
        ', '
    )

/** "Fri 19 Jun: closed near Kamen-Zentrum", short enough for one line. */
export const comingText = (finding: Finding, nowMs: number): string => {
    const { lead, period } = finding
    const place = isReportEntry(lead) ? lead.item.place : null
    const day = formatDay(Math.max(period === undefined ? nowMs : startMsOf(period), nowMs))
    if (place !== null && isReportEntry(lead) && lead.item.isBlocked) return t('routeList:closedOn', { day, place })
    return `${day}: ${headlineOf(finding)[0]} ${place === null ? '' : t('reports:near', { place })}`.trim()
}
