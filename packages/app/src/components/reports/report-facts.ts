import { holdsUpTraffic, type Report } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDuration, formatNumber, joinFacts } from '../../lib/format'

const NARROW_PASSAGE_M = 3.5

export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0')

const openLanesOf = ({ lanes }: Report): number | null => {
    const count = lanes.filter((lane) => lane === 'open').length
    return count === 0 ? null : count
}

const delayOf = (report: Report): string | null => {
    if (report.delayS !== null && report.delayS > 0) return `+${formatDuration(report.delayS)}`
    return holdsUpTraffic(report) ? t('reports:delayUnreported') : null
}

/** What a driver needs to know, in one line; of several reports, the tightest of each limit. */
export const factsText = (reports: readonly Report[]): string => {
    const least = (read: (report: Report) => number | null): number =>
        Math.min(...reports.map((report) => read(report) ?? Infinity))
    const lanes = least(openLanesOf)
    const speed = least((report) => report.speedLimitKmh)
    const width = least((report) => report.maxWidthM)
    const weight = least((report) => report.maxWeightT)
    const facts = [
        ...reports.map(delayOf),
        weight < Infinity ? t('reports:weightLimit', { weight: formatNumber(weight) }) : null,
        lanes < Infinity ? t('reports:lanesOpen', { count: lanes }) : null,
        speed < Infinity ? t('reports:speedLimit', { speed: formatNumber(speed) }) : null,
        width <= NARROW_PASSAGE_M ? t('reports:narrow', { width: formatNumber(width) }) : null,
    ]
    return joinFacts(...facts.filter((fact) => fact !== null).map(unbroken))
}

/** A ramp has no pair of towns; the operator's subtitle says where it leads. */
export const directionText = ({ direction, subtitle }: Report): string =>
    direction === null ? subtitle : `${direction.from} → ${direction.to}`

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^a-zäöüß]/g, '')

/** Most titles are the stretch itself, which then needs no line of its own. */
export const stretchBeyondTitle = ({ title, stretch }: Report): string =>
    stretch === null || lettersOf(title).includes(lettersOf(stretch)) ? '' : stretch
