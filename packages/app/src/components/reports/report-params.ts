import { isOnOurWay, type Report, type RouteReport } from '@motorway-traffic/shared'

export interface ReportPart {
    report: Report
    /** How the trip that it was opened from meets it. */
    passing?: Omit<RouteReport, 'item'>
}

/** What a report's detail is opened with. */
export interface ReportParams extends ReportPart {
    /** When the operator last confirmed the list that it came from. */
    dataAt: string
    /** The reports that shared its row. */
    others?: ReportPart[]
}

/** A report on our way is named after the motorway that we drive there, wherever the operator filed it. */
export const roadOf = ({ report, passing }: ReportPart): string =>
    (passing !== undefined && isOnOurWay(passing) ? passing.drivenRoadId : null) ?? report.roadId
