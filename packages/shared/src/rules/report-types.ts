import type { Report, ReportKind } from '../contract/reports.ts'
import type { ReportSection } from '../contract/sections.ts'

export const SECTION_OF_KIND: Record<ReportKind, ReportSection> = {
    warning: 'warnings',
    closure: 'closures',
    roadworks: 'roadworks',
}

export const blocksTheWay = ({ subtype }: Pick<Report, 'subtype'>): boolean => subtype === 'full' || subtype === 'ramp'

export const limitsVehicles = (report: Report): boolean => report.subtype === 'vehicles' || report.maxWeightT !== null

export const holdsUpTraffic = ({ subtype }: Pick<Report, 'subtype'>): boolean =>
    subtype === 'jam' || subtype === 'accident'

/** Says how things stand now, and nothing about later. */
export const isPassing = (report: Report): boolean =>
    report.endAt === null && (holdsUpTraffic(report) || report.subtype === 'hazard')
