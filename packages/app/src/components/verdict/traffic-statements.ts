import { hasLowLimit, isNarrow, type Mention, type Verdict } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDuration, formatNumber } from '../../lib/format'

import { placeOf } from './closure-statements'
import { type Statement, statement } from './statement'

const causeOf = ({ hazard, subtype }: Mention): string =>
    hazard === null ? t(`reports:type.${subtype}`) : t(`reports:hazard.${hazard}`)

export const warningStatement = ({ worst, delayS, delayIncomplete, jamCount }: Verdict): Statement | null => {
    if (worst === null || worst.closes) return null
    const where = placeOf(worst)
    const cause = causeOf(worst) + where
    if (delayS === 0) return statement(cause, delayIncomplete ? t('verdict:delayUnreported') : '', worst)
    const delay = formatDuration(delayS)
    return jamCount > 1
        ? statement(t('verdict:delayInJams', { delay, jams: jamCount }), t('verdict:worst', { where }), worst)
        : statement(t('verdict:delay', { delay }), cause, worst, ': ')
}

const stretchOf = (works: Mention): string => {
    const [from = '', to, ...more] = works.stretch?.split(' – ') ?? []
    const isPair = to !== undefined && to !== from && more.length === 0
    return isPair ? t('verdict:between', { from, to }) : placeOf(works).trim()
}

const effectOf = (works: Mention): string => {
    const { lanes, speedLimitKmh, rampKind } = works
    if (rampKind !== null) return t('verdict:worksOnRamp')
    if (lanes !== null && lanes.open < lanes.usual) return t('verdict:lanesLeft', lanes)
    if (speedLimitKmh !== null && hasLowLimit(works))
        return t('verdict:worksAtSpeed', { speed: formatNumber(speedLimitKmh) })
    if (isNarrow(works.maxWidthM, lanes)) return t('verdict:narrowWorks')
    return t(lanes === null ? 'verdict:works' : 'verdict:quietWorks')
}

export const worksStatement = ({ worstWorks: works, counts }: Verdict): Statement | null => {
    if (works !== null) return statement(effectOf(works), stretchOf(works), works, ' ')
    return counts.roadworks > 0 ? statement(t('verdict:quietWorks')) : null
}

export const conflictStatement = ({ conflict }: Verdict): Statement | null =>
    conflict &&
    statement(t('verdict:conflict', { where: placeOf(conflict) }), t('verdict:conflictDetail'), conflict, ': ')
