import {
    isOnOurWay,
    type Report,
    type ReportSection,
    type RouteReport,
    SECTION_OF_KIND,
    shownSection,
} from '@motorway-traffic/shared'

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

/** What it looks like: whatever shuts the way is a closure. */
export const sectionOf = ({ report, passing }: ReportPart): ReportSection =>
    shownSection({ section: SECTION_OF_KIND[report.kind], item: report, closes: passing?.closes }) as ReportSection
