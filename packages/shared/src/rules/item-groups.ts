import { type FeedEntry, isReportEntry, type RouteItem, type RouteReport } from '../contract/route-items.ts'
import type { Section } from '../contract/sections.ts'

import { follows } from './delays.ts'
import { holdsUpTraffic } from './report-types.ts'
import { worksWeight } from './works-effect.ts'

const PROJECT_GAP_M = 10_000
const SAME_JAM_M = 500
const CLOSES = 1e9

/** What a driver meets as one thing: one row, one marker, one in a count. */
export interface ItemGroup<Entry extends RouteItem = RouteItem> {
    /** The member that does most. */
    lead: Entry
    /** In driving order. */
    members: Entry[]
    /** The members that tell something of their own: the parts of a project, without repeats. */
    parts: Entry[]
    alongM: number
    untilM: number
}

export const bearsOnTrip = ({ relevance, closeCall }: RouteItem): boolean => relevance === 'affects' || closeCall

/** What shuts this vehicle's way, or may do so when it gets there. */
export const threatensTrip = (entry: RouteItem): boolean => entry.closes && bearsOnTrip(entry)

/** Where a driver looks for it: whatever shuts the way is a closure, and shifted traffic is roadworks. */
export const shownSection = (entry: FeedEntry & { closes?: boolean }): Section => {
    if (!isReportEntry(entry)) return entry.section
    if (entry.closes === true || entry.item.isBlocked) return 'closures'
    return entry.item.isTrafficShifted ? 'roadworks' : entry.section
}

/** Orders the reports of one section by what they do to this trip. */
export const severityOf = ({ item, closes, expectedDelayS }: RouteReport): number =>
    (closes ? CLOSES : 0) +
    expectedDelayS +
    (item.kind === 'roadworks' ? worksWeight(item) : Number(holdsUpTraffic(item)))

/** Roadworks that take no lane, set no low limit and leave room. */
export const costsNothing = (entry: RouteItem): boolean => entry.section === 'roadworks' && severityOf(entry) === 0

const effectOf = ({ item }: RouteReport): string =>
    [item.subtype, item.onRamp, item.lanes, item.speedLimitKmh, item.maxWidthM, item.maxWeightT, item.hazard].join()

const repeats = (earlier: RouteReport, later: RouteReport): boolean => {
    const overlaps = !follows(earlier, later)
    if (earlier.item.subtype !== 'jam' || later.item.subtype !== 'jam')
        return overlaps && effectOf(earlier) === effectOf(later)
    // Two delays that follow each other both count, but a jam with no figure beside another adds nothing.
    const hasBothFigures = earlier.item.delayS !== null && later.item.delayS !== null
    return overlaps || (!hasBothFigures && later.alongM - earlier.untilM <= SAME_JAM_M)
}

const isTwinPart = (earlier: RouteReport, later: RouteReport): boolean =>
    repeats(earlier, later) || (earlier.item.stretch === later.item.stretch && effectOf(earlier) === effectOf(later))

const belongsTo = ({ lead, members, untilM }: ItemGroup<RouteReport>, entry: RouteReport): boolean => {
    if (lead.section !== entry.section || lead.relevance !== entry.relevance || lead.closeCall !== entry.closeCall)
        return false
    if (lead.closes !== entry.closes || shownSection(lead) !== shownSection(entry)) return false
    const { projectId } = entry.item
    if (entry.section === 'roadworks' && projectId !== null && projectId === lead.item.projectId) return true
    return entry.alongM <= untilM + SAME_JAM_M && members.some((member) => repeats(member, entry))
}

const join = (group: ItemGroup<RouteReport>, entry: RouteReport): void => {
    const isWorse = (other: RouteReport): boolean => severityOf(entry) > severityOf(other)
    const twin = entry.section === 'roadworks' ? group.parts.findIndex((part) => isTwinPart(part, entry)) : 0
    const held = group.parts[twin]
    if (held === undefined) group.parts.push(entry)
    else if (isWorse(held)) group.parts[twin] = entry
    if (isWorse(group.lead)) group.lead = entry
    group.members.push(entry)
    group.untilM = Math.max(group.untilM, entry.untilM)
}

const groupOf = <Entry extends RouteItem>(entry: Entry): ItemGroup<Entry> => ({
    lead: entry,
    members: [entry],
    parts: [entry],
    alongM: entry.alongM,
    untilM: entry.untilM,
})

/** Joins the parts of a project and the repeats of a report. Sections and relevances never mix, so filter before or after. */
export const groupItems = <Entry extends RouteItem>(items: readonly Entry[]): ItemGroup<Entry>[] => {
    const groups: ItemGroup[] = []
    let near: ItemGroup<RouteReport>[] = []
    for (const entry of items as readonly RouteItem[]) {
        if (!isReportEntry(entry)) {
            groups.push(groupOf(entry))
            continue
        }
        near = near.filter(({ untilM }) => entry.alongM - untilM <= PROJECT_GAP_M)
        const known = near.find((group) => belongsTo(group, entry))
        if (known !== undefined) join(known, entry)
        else {
            const group = groupOf(entry)
            near.push(group)
            groups.push(group)
        }
    }
    return groups as ItemGroup<Entry>[]
}

/** How many things of each section bear on the trip, close calls included. */
export const countBySection = (items: readonly RouteItem[]): Record<Section, number> => {
    const counts = { warnings: 0, closures: 0, roadworks: 0, parking: 0, charging: 0 }
    for (const { lead } of groupItems(items.filter(bearsOnTrip))) counts[shownSection(lead)] += 1
    return counts
}
