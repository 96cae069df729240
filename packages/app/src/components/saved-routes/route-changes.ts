import {
    distanceBetween,
    endMsOf,
    HOUR_MS,
    isOnOurWay,
    isReportEntry,
    REPORT_SECTIONS,
    reportSchema,
    type ReportSection,
    reportSectionSchema,
    type RouteCheckAnswer,
    type RouteReport,
    SECOND_MS,
    startMsOf,
} from '@motorway-traffic/shared'
import { z } from 'zod'

// The operator issues the same thing again under a new id. A jam's tail moves meanwhile, and works hardly do.
const SAME_PLACE_M: Record<ReportSection, number> = { warnings: 3000, closures: 500, roadworks: 200 }
const SAME_WARNING_MS = 6 * HOUR_MS
const SAME_LENGTH_M = 1000

export const seenReportSchema = reportSchema
    .pick({ id: true, subtype: true, projectId: true, lat: true, lon: true, startAt: true, endAt: true })
    .extend({ section: reportSectionSchema, roadId: z.string(), place: z.string().nullable(), closes: z.boolean() })
export type SeenReport = z.infer<typeof seenReportSchema>

/** What was on a way when the user last looked. */
export const seenWaySchema = z.object({
    seenMs: z.number(),
    arrivalMs: z.number().describe('Of the trip that was looked at. Works that begin later were not met.'),
    distanceM: z.int(),
    sections: z.array(reportSectionSchema).describe('Those that have been seen whole.'),
    reports: z.array(seenReportSchema),
})
export type SeenWay = z.infer<typeof seenWaySchema>

export const routeChangesSchema = z.object({ newIds: z.array(z.string()), gone: z.array(seenReportSchema) })
export type RouteChanges = z.infer<typeof routeChangesSchema>

export const reportsOnWay = ({ items }: RouteCheckAnswer): RouteReport[] =>
    items.filter(isReportEntry).filter(isOnOurWay)

const asSeen = ({ section, item, drivenRoadId, closes }: RouteReport): SeenReport => {
    const { id, subtype, projectId, lat, lon, startAt, endAt, place } = item
    const roadId = drivenRoadId ?? item.roadId
    return { id, subtype, projectId, lat, lon, startAt, endAt, place, section, roadId, closes }
}

const wholeSections = ({ sections }: RouteCheckAnswer): ReportSection[] =>
    REPORT_SECTIONS.filter((section) => sections[section] !== undefined && sections[section].status !== 'failed')

const arrivalOf = ({ route }: RouteCheckAnswer, departMs: number): number => departMs + route.durationS * SECOND_MS

/** A section that failed keeps what was seen of it before, so that nothing looks new when it is back. */
export const seenOn = (answer: RouteCheckAnswer, departMs: number, before: SeenWay | undefined): SeenWay => {
    const whole = wholeSections(answer)
    const kept = before?.reports.filter(({ section }) => !whole.includes(section)) ?? []
    const reports = [...kept, ...reportsOnWay(answer).map(asSeen)]
    return {
        seenMs: Date.parse(answer.now),
        arrivalMs: arrivalOf(answer, departMs),
        distanceM: answer.route.distanceM,
        sections: [...new Set([...whole, ...(before?.sections ?? [])])],
        reports: [...new Map(reports.map((report) => [report.id, report])).values()],
    }
}

const isAtSamePlace = (first: SeenReport, second: SeenReport): boolean =>
    distanceBetween(first, second) <= SAME_PLACE_M[first.section]

const isOfSameProject = (first: SeenReport, second: SeenReport): boolean =>
    first.projectId !== null && first.projectId === second.projectId

const isVersionOf = (seen: SeenReport, report: SeenReport, sinceSeenMs: number): boolean => {
    if (seen.section !== report.section || seen.closes !== report.closes) return false
    if (seen.id === report.id) return true
    if (report.section === 'warnings') {
        return sinceSeenMs <= SAME_WARNING_MS && seen.subtype === report.subtype && isAtSamePlace(seen, report)
    }
    // A project's next phase is the same works, but its next closure is news.
    if (report.section === 'roadworks' && isOfSameProject(seen, report)) return true
    return isAtSamePlace(seen, report) && startMsOf(seen) < endMsOf(report) && startMsOf(report) < endMsOf(seen)
}

/** What is new for a trip that leaves at `departMs`, and the closures that are no more. */
export const changesSince = (seen: SeenWay, answer: RouteCheckAnswer, departMs: number): RouteChanges => {
    const nowMs = Date.parse(answer.now)
    if (nowMs < seen.seenMs) return { newIds: [], gone: [] }
    const present = reportsOnWay(answer).map(asSeen)

    const isNew = (report: SeenReport): boolean => {
        const worksHaveBegun = report.section === 'roadworks' && startMsOf(report) <= arrivalOf(answer, departMs)
        return !seen.reports.some(
            (other) =>
                isVersionOf(other, report, nowMs - seen.seenMs) &&
                !(worksHaveBegun && startMsOf(other) > seen.arrivalMs)
        )
    }
    const isGone = (closure: SeenReport): boolean => {
        const cameAndWent = startMsOf(closure) > seen.arrivalMs && endMsOf(closure) <= nowMs
        const staysClosed = present.some(
            (report) => report.closes && (report.id === closure.id || isAtSamePlace(closure, report))
        )
        return closure.closes && wholeSections(answer).includes(closure.section) && !cameAndWent && !staysClosed
    }
    // From another start or on a new map, a closure may merely be off the way.
    const isSameWay = Math.abs(answer.route.distanceM - seen.distanceM) <= SAME_LENGTH_M
    return {
        newIds: present.filter((report) => seen.sections.includes(report.section) && isNew(report)).map(({ id }) => id),
        gone: isSameWay ? seen.reports.filter(isGone) : [],
    }
}
