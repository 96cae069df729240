import { endMsOf, type Mention, roadDisplayName, SECOND_MS, startMsOf } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { formatDuration, formatNumber } from '../../lib/format'

import { shortMoment } from './short-moment'
import { type Statement, statement } from './statement'

/** " at Kamen", or the motorway where the report names no place. */
export const placeOf = ({ place, roadId, barrier }: Mention): string => {
    if (place !== null) return t('verdict:at', { place })
    return barrier === 'carriageway' ? '' : t('verdict:on', { road: roadDisplayName(roadId) })
}

const isLimit = ({ barrier }: Mention): boolean => barrier !== 'carriageway' && barrier !== 'ramp'

const subjectOf = ({ barrier, roadId, rampKind, maxWeightT, maxWidthM }: Mention): string => {
    if (barrier === 'carriageway') return roadDisplayName(roadId)
    if (barrier === 'ramp') return t(`verdict:ramp.${rampKind ?? 'unknown'}`)
    if (barrier === 'width' && maxWidthM !== null) return t('verdict:widthLimit', { width: formatNumber(maxWidthM) })
    if (maxWeightT === null) return t('verdict:truckBan')
    return t(barrier === 'trucks' ? 'verdict:truckBanOver' : 'verdict:weightLimit', {
        weight: formatNumber(maxWeightT),
    })
}

const wordsFor = (mention: Mention): { what: string; where: string; context?: 'limit' } => ({
    what: subjectOf(mention),
    where: placeOf(mention),
    context: isLimit(mention) ? 'limit' : undefined,
})

/** "A 1 closed at Kamen", with no time. */
export const closureHeadline = (mention: Mention): string => statement(t('verdict:closed', wordsFor(mention))).title

export const limitStatement = (limit: Mention): Statement => statement(subjectOf(limit) + placeOf(limit), '', limit)

const untilOf = (closure: Mention, referenceMs: number): string => {
    if (closure.endAt === null) return t('verdict:noEnd')
    const time = shortMoment(endMsOf(closure), referenceMs)
    return t(closure.kind === 'warning' ? 'verdict:untilAbout' : 'verdict:until', { time })
}

export const closedStatement = (closure: Mention, referenceMs: number): Statement => {
    const there = t('verdict:there', { time: shortMoment(Date.parse(closure.passAt), referenceMs) })
    return statement(closureHeadline(closure), `${untilOf(closure, referenceMs)}, ${there}`, closure, ' ')
}

export const closeCallStatement = (call: Mention, referenceMs: number): Statement => {
    const passMs = Date.parse(call.passAt)
    const isAhead = startMsOf(call) > passMs
    if (!isAhead && call.endAt === null) {
        const there = t('verdict:there', { time: shortMoment(passMs, referenceMs) })
        return statement(t('verdict:mayStillBeClosed', wordsFor(call)), there, call)
    }
    const edgeMs = isAhead ? startMsOf(call) : endMsOf(call)
    const margin = formatDuration(Math.abs(edgeMs - passMs) / SECOND_MS)
    const words = { ...wordsFor(call), time: shortMoment(edgeMs, referenceMs) }
    return isAhead
        ? statement(t('verdict:closesAt', words), t('verdict:afterPassing', { margin }), call)
        : statement(t('verdict:opensAt', words), t('verdict:beforePassing', { margin }), call)
}

export const avoidedStatement = (closure: Mention, referenceMs: number): Statement =>
    statement(
        t('verdict:avoided', { closure: closureHeadline(closure) }),
        untilOf(closure, referenceMs),
        undefined,
        ' '
    )
