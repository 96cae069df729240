import {
    blocksTheWay,
    endMsOf,
    type Mention,
    roadDisplayName,
    SECOND_MS,
    startMsOf,
    type Verdict,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatClock, formatDuration, formatNumber } from '../../lib/format'
import { roughMoment } from '../reports/period-text'

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

const onRoad = ({ roadId }: Mention): string => t('verdict:on', { road: roadDisplayName(roadId) })

const placeOf = (mention: Mention, word: 'at' | 'near'): string => {
    if (mention.place !== null) return t(`verdict:${word}`, { place: mention.place })
    return mention.subtype === 'full' ? '' : onRoad(mention)
}

const subjectOf = ({ subtype, roadId, maxWeightT }: Mention): string => {
    if (subtype === 'full') return roadDisplayName(roadId)
    if (subtype === 'ramp') return t('verdict:slipRoad')
    return maxWeightT === null
        ? t('verdict:vehicleBan')
        : t('verdict:weightLimit', { weight: formatNumber(maxWeightT) })
}

const closureOf = ({ worst }: Verdict, referenceMs: number): string | null =>
    worst !== null && blocksTheWay(worst)
        ? t('verdict:closed', {
              what: subjectOf(worst),
              where: placeOf(worst, 'at'),
              time: roughMoment(worst.passAt, referenceMs),
          })
        : null

const gapOf = ({ noMotorway, unchecked }: Verdict): string | null => {
    const [first, second, third] = unchecked.map((section) => t(`verdict:section.${section}`))
    if (noMotorway) return t('verdict:noMotorway')
    if (first === undefined) return null
    if (second === undefined) return t('verdict:uncheckedOne', { first })
    return third === undefined ? t('verdict:uncheckedTwo', { first, second }) : t('verdict:uncheckedAll')
}

const WARNING_CAUSES = ['jam', 'accident', 'hazard', 'works'] as const

const warningOf = ({ worst, delayS, delayIncomplete }: Verdict): string | null => {
    if (worst === null || blocksTheWay(worst)) return null
    const kind = WARNING_CAUSES.find((cause) => cause === worst.subtype) ?? 'other'
    const cause = t(`verdict:cause.${kind}`) + placeOf(worst, 'near')
    if (delayS === 0) return delayIncomplete ? t('verdict:delayUnreported', { cause }) : cause
    return t(delayIncomplete ? 'verdict:delayAtLeast' : 'verdict:delay', { delay: formatDuration(delayS), cause })
}

const closeCallOf = ({ closeCall: call }: Verdict): string | null => {
    if (call === null) return null
    const passMs = Date.parse(call.passAt)
    const isAhead = startMsOf(call) > passMs
    const edgeMs = isAhead ? startMsOf(call) : endMsOf(call)
    const [after, before] = blocksTheWay(call)
        ? (['closesAfter', 'opensBefore'] as const)
        : (['limitsAfter', 'limitsBefore'] as const)
    return t(`verdict:${isAhead ? after : before}`, {
        what: subjectOf(call),
        where: placeOf(call, 'at'),
        time: formatClock(edgeMs),
        margin: formatDuration(Math.abs(edgeMs - passMs) / SECOND_MS),
    })
}

const roadworksOf = ({ level, counts, delayS, jamsUnknown }: Verdict): string | null => {
    if (level !== 'restricted' || counts.roadworks === 0) return null
    if (delayS > 0) return t('verdict:roadworksDelay', { delay: formatDuration(delayS) })
    return t(jamsUnknown ? 'verdict:roadworksLater' : 'verdict:roadworks', { count: counts.roadworks })
}

/** The worst thing first, and at least one statement. A time of passing names its day unless it is that of `referenceMs`. */
export const verdictStatements = (verdict: Verdict, referenceMs: number): string[] => {
    const statements = [
        closureOf(verdict, referenceMs),
        gapOf(verdict),
        warningOf(verdict),
        closeCallOf(verdict),
        ...verdict.vehicleLimits.map((limit) => subjectOf(limit) + placeOf(limit, 'at')),
        roadworksOf(verdict),
    ].filter((statement) => statement !== null)
    if (statements.length === 0) return [t(verdict.jamsUnknown ? 'verdict:clearLater' : 'verdict:clear')]
    return [...new Set(statements)].map(capitalised)
}

export const verdictSentence = (verdict: Verdict, referenceMs: number): string =>
    verdictStatements(verdict, referenceMs).join('. ')
