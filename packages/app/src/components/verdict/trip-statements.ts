import {
    breakPlan,
    exceedsDailyDriving,
    type RouteCheckAnswer,
    type RouteReport,
    toMention,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { avoidedStatement } from './closure-statements'
import { shortMoment } from './short-moment'
import { type Statement, statement } from './statement'
import { verdictStatements } from './verdict-sentence'

const firstBreakOf = (answer: RouteCheckAnswer, departMs: number): Statement[] =>
    answer.verdict.level === 'closed'
        ? []
        : breakPlan(answer)
              .slice(0, 1)
              .map(({ dueMs }) => statement(t('verdict:breakDue', { time: shortMoment(dueMs, departMs) })))

/** The verdict's statements, and what else changes this answer. `avoids` are the closures that the way goes round. */
export const tripStatements = (
    answer: RouteCheckAnswer,
    avoids: readonly RouteReport[]
): [Statement, ...Statement[]] => {
    const { verdict, route, vehicle } = answer
    const departMs = Date.parse(answer.departAt)
    const [first, ...others] = verdictStatements(verdict, departMs)
    const [avoided, ...alsoAvoided] = avoids
        .map((entry) => avoidedStatement(toMention(entry, { departMs, vehicle }), departMs))
        .filter(({ title }, index, all) => all.findIndex((other) => other.title === title) === index)
    const more = [
        ...alsoAvoided,
        ...others,
        ...(route.hasFerry ? [statement(t('verdict:ferry'), t('verdict:ferryDetail'))] : []),
        ...(route.hasTimedBans ? [statement(t('verdict:timedBans'), t('verdict:timedBansDetail'))] : []),
        ...(exceedsDailyDriving(answer) ? [statement(t('verdict:longDay'), t('verdict:longDayDetail'))] : []),
        ...firstBreakOf(answer, departMs),
    ]
    if (avoided === undefined) return [first, ...more]
    return first.isMild === true ? [avoided, { ...first, isAside: true }, ...more] : [first, avoided, ...more]
}
