import type { Report } from '../contract/reports.ts'

export type ReportTimes = Pick<Report, 'startAt' | 'endAt' | 'windows' | 'timeUnreadable'>

/** A window whose ends may be unknown. */
export type Period = Pick<Report, 'startAt' | 'endAt'>

const ALWAYS: Period = { startAt: null, endAt: null }

export const startMsOf = ({ startAt }: Period): number => (startAt === null ? -Infinity : Date.parse(startAt))
export const endMsOf = ({ endAt }: Period): number => (endAt === null ? Infinity : Date.parse(endAt))

export const periodsOf = (report: ReportTimes): readonly Period[] => {
    if (report.timeUnreadable) return [ALWAYS]
    return report.windows.length > 0 ? report.windows : [report]
}

/** The first period in which the report is in force at some time from `fromMs` to `toMs`. */
export const periodInForce = (report: ReportTimes, fromMs: number, toMs: number = fromMs): Period | undefined =>
    periodsOf(report).find((period) => startMsOf(period) <= toMs && endMsOf(period) > fromMs)

export const hasEnded = (report: ReportTimes, nowMs: number): boolean =>
    !report.timeUnreadable && endMsOf(report) <= nowMs

/** An item that starts tomorrow and has no end is planned, not current. */
export const isPlanned = (report: ReportTimes, nowMs: number): boolean => startMsOf(report) > nowMs

/** The same object unless `isFuture` has changed, so that whatever is cached by identity stays valid. */
export const reportAsOf = (report: Report, nowMs: number): Report =>
    report.isFuture === isPlanned(report, nowMs) ? report : { ...report, isFuture: !report.isFuture }
