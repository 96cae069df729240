import { type Report, startMsOf } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { plainWords } from '../../lib/plain-words'

import type { MotorwayEntry } from './motorway-entries'
import type { Direction, RoadDirections } from './road-directions'

export type WorksPeriod = 'current' | 'planned'
export type ReportListName = 'warnings' | 'closures' | WorksPeriod

export interface ReportFilter {
    direction: Direction | 'both'
    place: string
}

// The towns of a direction are left out: they can be an hour away.
const namesPlace = ({ stretch, place, title, subtitle, direction }: Report, typed: readonly string[]): boolean => {
    const names = plainWords([stretch, place, title, direction === null ? subtitle : ''].join(' ')).join(' ')
    return typed.every((word) => names.includes(word))
}

/** In driving order. What names no direction is kept for both. */
export const filterEntries = (
    entries: readonly MotorwayEntry[],
    { direction, place }: ReportFilter,
    directions: RoadDirections | undefined
): MotorwayEntry[] => {
    const typed = plainWords(place)
    const kept = entries.filter(
        ({ reports: [report] }) =>
            (direction === 'both' || (directions?.of(report) ?? direction) === direction) &&
            (typed.length === 0 || namesPlace(report, typed))
    )
    return direction === 'backward' ? kept.reverse() : kept
}

/** A carriageway that a warning shuts is among both the warnings and the closures. */
export const reportLists = (entries: readonly MotorwayEntry[]): Record<ReportListName, MotorwayEntry[]> => {
    const works = entries.filter(({ reports }) => reports[0].kind === 'roadworks')
    return {
        warnings: entries.filter(({ reports }) => reports[0].kind === 'warning'),
        closures: entries.filter(({ reports, section }) => reports[0].kind === 'closure' || section === 'closures'),
        current: works.filter(({ plannedFor }) => plannedFor === undefined),
        planned: works.filter(({ plannedFor }) => plannedFor !== undefined),
    }
}

export type ReportListRow = { entry: MotorwayEntry } | { heading: string }

const underHeadings = (groups: [string, MotorwayEntry[]][]): ReportListRow[] =>
    groups.flatMap(([heading, entries]) =>
        entries.length === 0
            ? []
            : [{ heading: `${heading} (${entries.length})` }, ...entries.map((entry) => ({ entry }))]
    )

const CLOSURE_GROUPS = ['full', 'ramp', 'other'] as const

const groupOf = ({ reports: [{ isBlocked, subtype }] }: MotorwayEntry): (typeof CLOSURE_GROUPS)[number] => {
    if (isBlocked) return 'full'
    return subtype === 'ramp' ? 'ramp' : 'other'
}

const closureRows = (closures: readonly MotorwayEntry[]): ReportListRow[] => {
    const among = (inForce: boolean, group: string): MotorwayEntry[] =>
        closures.filter((entry) => entry.inForce === inForce && groupOf(entry) === group)
    return underHeadings([
        [t('motorways:group.inForce'), CLOSURE_GROUPS.flatMap((group) => among(true, group))],
        ...CLOSURE_GROUPS.map((group): [string, MotorwayEntry[]] => [
            t(`motorways:group.${group}`),
            among(false, group),
        ]),
    ])
}

const plannedRows = (works: readonly MotorwayEntry[]): ReportListRow[] => {
    const byStart = [...works].sort((first, second) => startMsOf(first.reports[0]) - startMsOf(second.reports[0]))
    const days = new Set(byStart.map(({ plannedFor }) => plannedFor ?? ''))
    return underHeadings([...days].map((day) => [day, works.filter(({ plannedFor }) => plannedFor === day)]))
}

/** Closures that are in force come first, and planned works go by day. Each group keeps the order along the road. */
export const rowsOf = (name: ReportListName, entries: readonly MotorwayEntry[]): ReportListRow[] => {
    if (name === 'closures') return closureRows(entries)
    return name === 'planned' ? plannedRows(entries) : entries.map((entry) => ({ entry }))
}
