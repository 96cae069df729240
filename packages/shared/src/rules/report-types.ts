import type { Report, ReportKind } from '../contract/reports.ts'
import type { Placement } from '../contract/route-items.ts'
import type { ReportSection } from '../contract/sections.ts'

export const SECTION_OF_KIND: Record<ReportKind, ReportSection> = {
    warning: 'warnings',
    closure: 'closures',
    roadworks: 'roadworks',
}

export const isOnOurWay = ({ relevance }: Pick<Placement, 'relevance'>): boolean =>
    relevance === 'affects' || relevance === 'other-time'

export const holdsUpTraffic = ({ subtype }: Pick<Report, 'subtype'>): boolean =>
    subtype === 'jam' || subtype === 'accident'

/** A jam, accident, breakdown or hazard, as against something planned. */
export const isIncident = (report: Report): boolean =>
    holdsUpTraffic(report) ||
    report.subtype === 'hazard' ||
    (report.kind === 'warning' && report.subtype === 'other' && report.isBlocked)

/** Says how things stand now, and nothing about later. */
export const isPassing = (report: Report): boolean => report.endAt === null && isIncident(report)
