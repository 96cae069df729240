import type { Report, RouteReport } from '@motorway-traffic/shared'

/** What a report's detail is opened with. */
export interface ReportParams {
    report: Report
    /** When the operator last confirmed the list that it came from. */
    dataAt: string
    /** How the trip that it was opened from meets it. */
    passing?: Omit<RouteReport, 'item'>
}
