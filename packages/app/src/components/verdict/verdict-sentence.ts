import { roadDisplayName, type Verdict } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { unbroken } from '../../lib/format'

import { closeCallStatement, closedStatement, limitStatement } from './closure-statements'
import { shortMoment } from './short-moment'
import { type Statement, statement } from './statement'
import { conflictStatement, warningStatement, worksStatement } from './traffic-statements'

export { closureHeadline } from './closure-statements'

const gapOf = ({ noMotorway, uncoveredRoads, unchecked, outdated }: Verdict): Statement | null => {
    if (noMotorway)
        return uncoveredRoads.length > 0 ? null : statement(t('verdict:noMotorway'), t('verdict:notChecked'))
    const [first, second, third] = unchecked.map((section) => t(`verdict:section.${section}`))
    if (first === undefined) return null
    const named = second === undefined ? first : t('verdict:both', { first, second })
    const sections = third === undefined ? named : t('verdict:allSections')
    return statement(t(outdated.length === unchecked.length ? 'verdict:outdated' : 'verdict:unchecked', { sections }))
}

const uncoveredOf = ({ uncoveredRoads, level, closeCall }: Verdict): Statement | null => {
    if (uncoveredRoads.length === 0) return null
    const roads = uncoveredRoads.map(roadDisplayName).map(unbroken).join(', ')
    const isAside = level === 'closed' || closeCall !== null
    return { ...statement(t('verdict:uncovered', { roads }), t('verdict:uncoveredDetail')), isAside }
}

const banOf = ({ drivingBan: ban }: Verdict, referenceMs: number): Statement | null => {
    if (ban === null) return null
    const [from, to] = [Date.parse(ban.startAt), Date.parse(ban.endAt)]
    const hours = { from: shortMoment(from, referenceMs), to: shortMoment(to, from) }
    return statement(t(`verdict:ban.${ban.kind}`), t('verdict:banHours', hours), undefined, ' ')
}

const clearOf = ({ jamsUnknown, counts }: Verdict): Statement => {
    if (counts.closures > 0) return statement(t('verdict:clearForVehicle'))
    return statement(t(jamsUnknown ? 'verdict:clearLater' : 'verdict:clear'))
}

/** The worst thing first. A time names its day unless that is the day of `referenceMs`. */
export const verdictStatements = (verdict: Verdict, referenceMs: number): [Statement, ...Statement[]] => {
    const { worst, closeCall, vehicleLimits, noMotorway, level } = verdict
    const closure =
        worst?.closes === true ? closedStatement({ ...worst, endAt: verdict.closedUntil }, referenceMs) : null
    const trouble = [
        closeCall && closeCallStatement(closeCall, referenceMs),
        banOf(verdict, referenceMs),
        warningStatement(verdict),
        conflictStatement(verdict),
        ...vehicleLimits.filter(({ closes }) => !closes).map(limitStatement),
    ].filter((said) => said !== null)
    const works = closure === null && trouble.length === 0 ? worksStatement(verdict) : null
    const mild = level === 'clear' && trouble.length === 0 ? clearOf(verdict) : works
    const [first = clearOf(verdict), ...others] = [
        closure,
        noMotorway ? uncoveredOf(verdict) : null,
        gapOf(verdict),
        ...trouble,
        mild && { ...mild, isMild: true },
        noMotorway ? null : uncoveredOf(verdict),
    ]
        .filter((said) => said !== null)
        .filter((said, index, all) => all.findIndex(({ sentence }) => sentence === said.sentence) === index)
    return [first, ...others]
}

/** The worst thing, in a few words. */
export const verdictHeadline = (verdict: Verdict, referenceMs: number): string =>
    verdictStatements(verdict, referenceMs)[0].title

export const verdictSentence = (verdict: Verdict, referenceMs: number): string =>
    verdictStatements(verdict, referenceMs)
        .map(({ sentence }) => sentence)
        .join('. ')
