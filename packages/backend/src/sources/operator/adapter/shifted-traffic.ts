import { DAY_MS, distanceBetween, type FeedEntry, type Lane, type Report } from '@motorway-traffic/shared'

import { groupBy } from '../../../common/collections.ts'

import { mergeSpans, type WallSpan } from './calendar.ts'

const LONGEST_REAL_CLOSURE_MS = 14 * DAY_MS
// Phases of one project move their ends a little.
const SAME_STRETCH_M = 500
const MAX_PHASES = 100

/** Oncoming lanes before the median are just the other carriageway, which says nothing about ours. */
const showsRunningLanes = (lanes: readonly Lane[]): boolean =>
    lanes.includes('open') || lanes.includes('oncoming', lanes.indexOf('barrier') + 1)

const spansOf = ({ windows }: Report): WallSpan[] =>
    windows.map(({ startAt, endAt }) => ({ start: Date.parse(startAt), end: Date.parse(endAt) }))

const isLongUnbroken = (closure: Report, phases: readonly Report[]): boolean => {
    const sameStretch = phases.filter((phase) => phase === closure || distanceBetween(phase, closure) <= SAME_STRETCH_M)
    const long = mergeSpans(sameStretch.flatMap(spansOf)).filter(
        ({ start, end }) => end - start > LONGEST_REAL_CLOSURE_MS
    )
    return spansOf(closure).every((own) => long.some(({ start, end }) => start <= own.start && end >= own.end))
}

/** Full closures that only move the traffic to other lanes. The operator files each phase of them as an item. */
const findShiftedTraffic = (reports: readonly Report[]): Set<Report> => {
    const candidates = reports.filter(
        ({ subtype, lanes, windows }) => subtype === 'full' && windows.length > 0 && showsRunningLanes(lanes)
    )
    const projects = groupBy(candidates, ({ projectId, id, subtitle }) => `${projectId ?? id} ${subtitle}`)
    return new Set(
        [...projects.values()].flatMap((phases) =>
            phases.filter((closure) => isLongUnbroken(closure, phases.length > MAX_PHASES ? [closure] : phases))
        )
    )
}

/** An entry is replaced only if its mark changes, so that the others keep their identity. */
export const markShiftedTraffic = (entries: Map<string, FeedEntry>): void => {
    const shifted = findShiftedTraffic(
        [...entries.values()].flatMap((entry) => (entry.section === 'closures' ? entry.item : []))
    )
    for (const [key, entry] of entries) {
        if (entry.section !== 'closures' || entry.item.isTrafficShifted === shifted.has(entry.item)) continue
        const isTrafficShifted = shifted.has(entry.item)
        entries.set(key, { ...entry, item: { ...entry.item, isTrafficShifted, isBlocked: !isTrafficShifted } })
    }
}
