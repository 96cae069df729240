import {
    isReportEntry,
    type RouteCheckAnswer,
    type RouteOption,
    type RouteReport,
    threatensTrip,
    type ThroughPoint,
    type Verdict,
} from '@motorway-traffic/shared'

const WORTH_SWITCHING_S = 10 * 60

export interface ComparedWay {
    through: ThroughPoint[]
    /** Missing until the options have come. */
    option: RouteOption | undefined
    /** Judged for the trip's departure. Missing until this way has been checked. */
    answer: RouteCheckAnswer | undefined
}

export type CheckedWay = ComparedWay & { answer: RouteCheckAnswer }

export const isChecked = (way: ComparedWay): way is CheckedWay => way.answer !== undefined

export const travelTimeOf = ({ route, verdict }: RouteCheckAnswer): number => route.durationTrafficS + verdict.breakS

/** What shuts the way when the trip gets there, or nearly does. */
export const closuresOn = (answer: RouteCheckAnswer | undefined): RouteReport[] =>
    (answer?.items ?? []).filter(isReportEntry).filter(threatensTrip)

/** The closures of the usual route that the other way does not meet. */
export const avoidedBy = (way: RouteCheckAnswer | undefined, usual: RouteCheckAnswer | undefined): RouteReport[] =>
    way === undefined ? [] : closuresOn(usual).filter(({ item }) => !way.items.some((own) => own.item.id === item.id))

/** 2 for a way that is shut, 1 for a close call. */
export const riskOf = ({ level, closeCall }: Verdict): number => {
    if (level === 'closed') return 2
    return closeCall?.closes === true ? 1 : 0
}

export interface Suggestion {
    way: CheckedWay
    reason: 'closure' | 'time'
    /** Against the way on show; negative when it is quicker. */
    extraS: number
}

/** The quickest of the ways that are least likely to be shut, if that avoids a closure or saves ten minutes. */
export const suggestWay = (shown: RouteCheckAnswer, others: readonly ComparedWay[]): Suggestion | undefined => {
    const [best] = others
        .filter(isChecked)
        .map((way) => ({
            way,
            risk: riskOf(way.answer.verdict),
            extraS: travelTimeOf(way.answer) - travelTimeOf(shown),
        }))
        // A way whose jams are not known only seems quicker.
        .filter(({ way, risk }) => risk < riskOf(shown.verdict) || way.answer.verdict.level !== 'unknown')
        .sort((first, second) => (first.risk === second.risk ? first.extraS - second.extraS : first.risk - second.risk))
    if (best === undefined || best.risk > riskOf(shown.verdict)) return undefined
    const { way, risk, extraS } = best
    if (risk < riskOf(shown.verdict)) return { way, extraS, reason: 'closure' }
    return shown.verdict.level !== 'closed' && extraS <= -WORTH_SWITCHING_S
        ? { way, extraS, reason: 'time' }
        : undefined
}
