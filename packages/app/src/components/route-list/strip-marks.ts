import {
    costsNothing,
    isReportEntry,
    losesLanes,
    movesAlong,
    type RouteReport,
    severityOf,
} from '@motorway-traffic/shared'

import type { Finding } from './findings'

/** From the mildest to the worst, which is drawn on top. `moving` is somewhere on its stretch, not all along it. */
const LOOKS = ['moving', 'slow', 'narrow', 'jam', 'closed'] as const
export type MarkLook = (typeof LOOKS)[number]

export interface StripMark {
    finding: Finding
    look: MarkLook
    /** In points from the strip's start. */
    left: number
    right: number
}

const lookOf = ({ section }: Finding, part: RouteReport): MarkLook => {
    if (section !== 'roadworks') return section === 'closures' ? 'closed' : 'jam'
    if (movesAlong(part.item)) return 'moving'
    return losesLanes(part.item) ? 'narrow' : 'slow'
}

/** One for each part that costs something, at least `leastWidth` wide. The worst come last. */
export const stripMarks = (
    findings: readonly Finding[],
    distanceM: number,
    width: number,
    leastWidth: number
): StripMark[] => {
    const scale = (width - leastWidth) / Math.max(distanceM, 1)
    return findings
        .filter(({ weight }) => weight === 'marked')
        .flatMap((finding) => finding.parts.filter(isReportEntry).map((part) => ({ finding, part })))
        .map(({ finding, part }) => ({ finding, part, look: lookOf(finding, part) }))
        .filter(({ part, look }) => look === 'closed' || !costsNothing(part))
        .sort((a, b) => severityOf(a.part) - severityOf(b.part))
        .sort((a, b) => LOOKS.indexOf(a.look) - LOOKS.indexOf(b.look))
        .map(({ finding, part, look }) => ({
            finding,
            look,
            left: part.alongM * scale,
            right: part.untilM * scale + leastWidth,
        }))
}

export const marksBetween = (marks: readonly StripMark[], left: number, right: number): StripMark[] =>
    marks.filter((mark) => mark.left < right && mark.right > left)

/** The worst within a fingertip's `reach` of `x`, or else the nearest. */
export const markAt = (marks: readonly StripMark[], x: number, reach: number): StripMark | undefined => {
    const gapOf = ({ left, right }: StripMark): number => Math.max(left - x, x - right, reach)
    return marks.reduce<StripMark | undefined>(
        (best, mark) => (best === undefined || gapOf(mark) <= gapOf(best) ? mark : best),
        undefined
    )
}
