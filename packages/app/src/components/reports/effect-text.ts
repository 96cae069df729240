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

const delay = ({ delayS }: Report, { mayBeGone }: Meeting): Phrase => {
    if (delayS === null || delayS === 0) return null
    const text = `+${formatDuration(delayS)}`
    return unbroken(mayBeGone === true ? t('reports:delayNow', { delay: text }) : text)
}

const SIDES = ['left-lane', 'middle-lane', 'right-lane'] as const
const OTHER_PARTS = ['exit', 'entry', 'side-road', 'lane', 'shoulder', 'rest-area'] as const

/** "middle and right lane closed" */
const shutLanes = ({ shut }: Report): Phrase => {
    const sides = SIDES.filter((side) => shut.includes(side)).map((side) => t(`reports:side.${side}`))
    const [last, others] = [sides.at(-1), sides.slice(0, -1).join(', ')]
    if (last === undefined) return null
    return others === '' ? t('reports:laneShut', { side: last }) : t('reports:lanesShut', { others, last })
}

const lanesLeft = (report: Report): Phrase => {
    const lanes = lanesOf(report)
    return lanes !== null && losesLanes(report) && t('reports:lanesLeft', { open: lanes.open, total: lanes.usual })
}

const warningPhrases = (report: Report, meeting: Meeting): Phrase[] => {
    const { hazard, subtype, shut } = report
    const cause = hazard === null ? t(`reports:type.${subtype}`) : t(`reports:hazard.${hazard}`)
    if (report.isBlocked) return [t('reports:type.full'), subtype !== 'other' && cause, delay(report, meeting)]
    const parts = OTHER_PARTS.filter((part) => shut.includes(part)).map((part) => t(`reports:shut.${part}`))
    const gravest = meeting.takesShutRamp === true ? parts.shift() : undefined
    return [
        gravest ?? null,
        cause,
        delay(report, meeting),
        shutLanes(report),
        ...parts,
        report.lanesLeft !== null && t('reports:lanesOpen', { count: report.lanesLeft }),
        vehicleLimit(report),
        widthLimit(report),
        holdsUpTraffic(report) && (report.delayS ?? 0) === 0 && t('reports:delayUnreported'),
    ]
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
