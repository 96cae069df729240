import { hasEnded, isPlanned, type Report, type ReportKind } from '@motorway-traffic/shared'

export type WorksPeriod = 'current' | 'planned'
type ReportListName = 'warnings' | 'closures' | WorksPeriod

const CLOSURE_GROUPS = ['full', 'ramp', 'other'] as const
type ClosureGroup = (typeof CLOSURE_GROUPS)[number]

/** Each keeps the backend's order along the road. */
export const reportLists = (reports: readonly Report[], nowMs: number): Record<ReportListName, Report[]> => {
    const of = (wanted: ReportKind): Report[] =>
        reports.filter((report) => report.kind === wanted && !hasEnded(report, nowMs))
    return {
        warnings: of('warning'),
        closures: of('closure'),
        current: of('roadworks').filter((report) => !isPlanned(report, nowMs)),
        planned: of('roadworks').filter((report) => isPlanned(report, nowMs)),
    }
}

const groupOf = ({ subtype }: Report): ClosureGroup => (subtype === 'full' || subtype === 'ramp' ? subtype : 'other')

export type ReportListRow = { report: Report } | { group: ClosureGroup; count: number }

export const withClosureHeadings = (closures: readonly Report[]): ReportListRow[] =>
    CLOSURE_GROUPS.flatMap((group) => {
        const rows = closures.filter((report) => groupOf(report) === group).map((report) => ({ report }))
        return rows.length === 0 ? [] : [{ group, count: rows.length }, ...rows]
    })
