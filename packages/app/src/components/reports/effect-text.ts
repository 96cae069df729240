import {
    hasLowLimit,
    hasNarrowLanes,
    holdsUpTraffic,
    lanesOf,
    losesLanes,
    type Report,
    type RouteReport,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { capitalised, formatDuration, formatNumber, unbroken } from '../../lib/format'

const NARROW_PASSAGE_M = 3.5

type Phrase = string | false | null
type Meeting = Partial<Pick<RouteReport, 'closes' | 'mayBeGone' | 'takesShutRamp'>>

const vehicleLimit = ({ bansTrucks, maxWeightT }: Report): Phrase => {
    if (maxWeightT === null) return bansTrucks && t('reports:truckBan')
    return t(bansTrucks ? 'reports:heavyTruckBan' : 'reports:weightLimit', { weight: formatNumber(maxWeightT) })
}

const widthLimit = ({ maxWidthM }: Report): Phrase =>
    maxWidthM !== null && unbroken(t('reports:widthLimit', { width: formatNumber(maxWidthM) }))

const speedLimit = ({ speedLimitKmh }: Report): Phrase =>
    speedLimitKmh !== null && unbroken(t('reports:speedLimit', { speed: formatNumber(speedLimitKmh) }))

const delay = (report: Report, { mayBeGone }: Meeting): Phrase => {
    if (report.delayS === null || report.delayS === 0)
        return holdsUpTraffic(report) && !report.isBlocked && t('reports:delayUnreported')
    const text = `+${formatDuration(report.delayS)}`
    return unbroken(mayBeGone === true ? t('reports:delayNow', { delay: text }) : text)
}

const lanesLeft = (report: Report): Phrase => {
    const lanes = lanesOf(report)
    return lanes !== null && losesLanes(report) && t('reports:lanesLeft', { open: lanes.open, total: lanes.usual })
}

const warningPhrases = (report: Report, meeting: Meeting): Phrase[] => {
    const { hazard, subtype, shut } = report
    const cause = hazard === null ? t(`reports:type.${subtype}`) : t(`reports:hazard.${hazard}`)
    if (report.isBlocked) return [t('reports:type.full'), subtype !== 'other' && cause, delay(report, meeting)]
    const parts = shut.flatMap((part) => (part === 'carriageway' ? [] : t(`reports:shut.${part}`)))
    const rest = [
        report.lanesLeft !== null && t('reports:lanesOpen', { count: report.lanesLeft }),
        vehicleLimit(report),
        widthLimit(report),
    ]
    return meeting.takesShutRamp === true
        ? [...parts, cause, delay(report, meeting), ...rest]
        : [cause, delay(report, meeting), ...parts, ...rest]
}

const closurePhrases = (report: Report): Phrase[] => {
    const { subtype, rampKind } = report
    if (report.isTrafficShifted) return [t('reports:shifted')]
    if (subtype === 'vehicles') return [vehicleLimit(report), widthLimit(report)]
    return [subtype === 'ramp' && rampKind !== null && t(`reports:rampClosed.${rampKind}`)]
}

const worksPhrases = (report: Report, { closes }: Meeting): Phrase[] => {
    if (closes === true) return [vehicleLimit(report), widthLimit(report), lanesLeft(report)]
    const costs = [
        vehicleLimit(report),
        lanesLeft(report),
        hasLowLimit(report) && speedLimit(report),
        (report.maxWidthM ?? Infinity) > NARROW_PASSAGE_M && hasNarrowLanes(report) && t('reports:narrowLanes'),
    ]
    const hasCost = costs.some((cost) => typeof cost === 'string')
    return [
        report.onRamp && report.rampKind !== null
            ? t(`reports:rampWorks.${report.rampKind}`)
            : !hasCost && t(`reports:type.${report.subtype}`),
        ...costs,
        !hasLowLimit(report) && speedLimit(report),
        (report.maxWidthM ?? Infinity) <= NARROW_PASSAGE_M && widthLimit(report),
    ]
}

const PHRASES = { warning: warningPhrases, closure: closurePhrases, roadworks: worksPhrases }

/** What a report does to a driver, the gravest first: "1 of 3 lanes open", "max. 80 km/h". */
export const effectsOf = (report: Report, meeting: Meeting = {}): [string, ...string[]] => {
    const [first, ...rest] = PHRASES[report.kind](report, meeting).filter((phrase) => typeof phrase === 'string')
    return [capitalised(first ?? t(`reports:type.${report.subtype}`)), ...rest]
}
