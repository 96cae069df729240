import {
    breakPlan,
    comingUp,
    DAY_MS,
    exceedsDailyDriving,
    type RouteCheckAnswer,
    type RouteReport,
    startMsOf,
    toMention,
} from '@motorway-traffic/shared'
import { t } from 'i18next'

import { avoidedStatement, comingStatement } from './closure-statements'
import { shortMoment } from './short-moment'
import { type Statement, statement } from './statement'
import { verdictStatements } from './verdict-sentence'

const firstBreakOf = (answer: RouteCheckAnswer, departMs: number): Statement[] =>
    breakPlan(answer)
        .slice(0, 1)
        .map(({ dueMs, restAreas }) => {
            const words = { time: shortMoment(dueMs, departMs), name: restAreas.at(-1)?.item.name ?? '' }
            return statement(t(words.name === '' ? 'verdict:breakDue' : 'verdict:breakAt', words))
        })

/** A motorway that shuts within a day matters to whoever sets off late. */
const closingSoonOf = ({ items, vehicle }: RouteCheckAnswer, departMs: number): Statement[] =>
    comingUp(items, departMs)
        .filter(({ period }) => startMsOf(period) > departMs && startMsOf(period) < departMs + DAY_MS)
        .slice(0, 1)
        .map(({ entry, period }) =>
            comingStatement({ ...toMention(entry, { departMs, vehicle }), ...period }, departMs)
        )

/** The verdict's statements, and what else changes this answer. `avoids` are the closures that the way goes round. */
export const tripStatements = (
    answer: RouteCheckAnswer,
    avoids: readonly RouteReport[]
): [Statement, ...Statement[]] => {
    const { verdict, route, vehicle } = answer
    const departMs = Date.parse(answer.departAt)
    const [first, ...others] = verdictStatements(verdict, departMs)
    const avoided = avoids.map((entry) => avoidedStatement(toMention(entry, { departMs, vehicle }), departMs))
    const more = [
        ...avoided.filter(({ title }, index) => avoided.findIndex((other) => other.title === title) === index),
        ...others,
        ...(route.hasFerry ? [statement(t('verdict:ferry'), t('verdict:ferryDetail'))] : []),
        ...(route.hasTimedBans ? [statement(t('verdict:timedBans'), t('verdict:timedBansDetail'))] : []),
        ...(exceedsDailyDriving(answer) ? [statement(t('verdict:longDay'), t('verdict:longDayDetail'))] : []),
    ]
    if (verdict.level === 'closed' || verdict.closeCall !== null) return [first, ...more]
    return [first, ...more, ...closingSoonOf(answer, departMs), ...firstBreakOf(answer, departMs)]
}
