import { endMsOf, holdsUpTraffic, movesAlong, type Report, startMsOf } from '@motorway-traffic/shared'
import { t } from 'i18next'

import {
    formatClock,
    formatDate,
    formatDistance,
    formatDuration,
    formatNumber,
    formatWeekday,
    joinFacts,
} from '../../lib/format'

import { formatEndClock } from './period-text'

interface Fact {
    label: string
    value: string
}

const inUnit = (value: number | null, unit: string): string => (value === null ? '' : `${formatNumber(value)} ${unit}`)

const lengthText = (metres: number | null): string =>
    metres !== null && metres >= 1000 ? formatDistance(metres) : inUnit(metres, 'm')

const fullMoment = (dayMs: number, clock: string): string => `${formatWeekday(dayMs)}, ${formatDate(dayMs)}, ${clock}`

/** Start, end and direction are always given, if only as not reported; the rest only where it is known. */
export const detailFacts = (report: Report): Fact[] => {
    const missing = t('reports:detail.notReported')
    const [startMs, endMs] = [startMsOf(report), endMsOf(report)]
    const unknownDelay = holdsUpTraffic(report) ? missing : ''
    const { direction, subtitle } = report
    const heading = direction === null ? subtitle : `${direction.from} → ${direction.to}`
    const facts = [
        ['diversion', report.diversion ?? ''],
        ['delay', report.delayS === null || report.delayS === 0 ? unknownDelay : `+${formatDuration(report.delayS)}`],
        ['averageSpeed', inUnit(report.averageSpeedKmh, 'km/h')],
        [
            'direction',
            joinFacts(heading === '' ? missing : heading, report.inBothDirections && t('reports:bothDirections')),
        ],
        ['stretch', report.stretch ?? ''],
        ['start', report.startAt === null ? missing : fullMoment(startMs, formatClock(startMs))],
        ['end', report.endAt === null ? missing : fullMoment(endMs - 1, formatEndClock(endMs))],
        [movesAlong(report) ? 'movesWithin' : 'length', lengthText(report.lengthM)],
        ['speedLimit', inUnit(report.speedLimitKmh, 'km/h')],
        ['width', inUnit(report.maxWidthM, 'm')],
        ['weight', inUnit(report.maxWeightT, 't')],
        ['position', `${report.lat.toFixed(5)}, ${report.lon.toFixed(5)}`],
    ] as const
    return facts
        .filter(([, value]) => value !== '')
        .map(([name, value]) => ({ label: t(`reports:detail.${name}`), value }))
}
