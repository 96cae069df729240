import { hasEnded, isOnOurWay, isPassing, isPlanned, isUnchecked, periodInForce } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { roughMoment } from './period-text'
import type { ReportPart } from './report-params'

export interface ReportState {
    text: string
    /** Whether the driver should reckon with it. */
    applies: boolean
}

export const isOldData = (dataAt: string, nowMs: number): boolean =>
    isUnchecked({ status: 'ok', fetchedAt: dataAt }, nowMs)

const stateOnTrip = ({ report, passing }: Required<ReportPart>, nowMs: number): ReportState => {
    const { relevance, closeCall, mayBeGone, passAt } = passing
    if (!isOnOurWay(passing))
        return {
            text: t(`reports:state.${relevance === 'not-passed' ? relevance : 'other-direction'}`),
            applies: false,
        }
    const applies = relevance === 'affects' || closeCall
    const time = roughMoment(passAt, nowMs)
    if (report.timeUnreadable) return { text: t('reports:timeUnreadable'), applies }
    if (isPassing(report))
        return {
            text: t(`reports:state.${mayBeGone || relevance !== 'affects' ? 'mayBeGone' : 'onYourWay'}`, { time }),
            applies,
        }
    if (closeCall) return { text: t('reports:state.closeCall', { time }), applies }
    return { text: t(`reports:state.${applies ? 'inForceOnPassing' : 'notInForceOnPassing'}`, { time }), applies }
}

/** How a report stands for the trip that it was opened from, or else now. Old data is never said to hold now. */
export const stateOf = ({ report, passing }: ReportPart, dataAt: string, nowMs: number): ReportState => {
    if (passing !== undefined) return stateOnTrip({ report, passing }, nowMs)
    if (report.timeUnreadable) return { text: t('reports:timeUnreadable'), applies: true }
    if (hasEnded(report, nowMs)) return { text: t('reports:state.ended'), applies: false }
    const applies = periodInForce(report, nowMs) !== undefined
    if (isOldData(dataAt, nowMs)) {
        if (report.kind === 'warning') return { text: t('reports:state.reportedEarlier'), applies: false }
        return { text: t(`reports:state.${applies ? 'scheduled' : 'notScheduled'}`), applies }
    }
    if (applies) return { text: t('reports:state.inForce'), applies }
    return { text: t(`reports:state.${isPlanned(report, nowMs) ? 'notInForce' : 'paused'}`), applies }
}
