import { hasEnded, isPlanned, periodInForce, type Report, type Section, startMsOf } from '@motorway-traffic/shared'
import { t } from 'i18next'

import { capitalised, formatDay, joinFacts } from '../../lib/format'
import { effectsOf } from '../reports/effect-text'
import { directionText, mentions, stretchText, titleBeyondStretch } from '../reports/place-text'
import { sectionOf } from '../reports/report-params'
import { scheduleLines } from '../reports/schedule-text'

const SHOWN_SCHEDULE_LINES = 2

/** All that a row says. */
export interface EntryWords {
    effects: string[]
    where: string
    title: string
    remark: string
    schedule: string
}

/** One row of a motorway's lists: the reports that read the same. */
export interface MotorwayEntry {
    reports: [Report, ...Report[]]
    section: Section
    inForce: boolean
    /** The first day of what is planned. */
    plannedFor: string | undefined
    words: EntryWords
}

// A slip road has no pair of towns. Its subtitle says from where it comes, and mostly names the junction too.
const whereText = (report: Report): string => {
    const stretch = capitalised(stretchText(report))
    if (report.direction !== null) return joinFacts(stretch, directionText(report))
    return joinFacts(!mentions(report.subtitle, stretch) && stretch, report.subtitle)
}

const wordsOf = (report: Report, isPaused: boolean, nowMs: number): EntryWords => {
    const lines = scheduleLines(report, nowMs)
    const hidden = lines.length - SHOWN_SCHEDULE_LINES
    const more = hidden > 0 ? [t('reports:moreWindows', { count: hidden })] : []
    return {
        effects: effectsOf(report),
        where: whereText(report),
        title: titleBeyondStretch(report),
        remark: joinFacts(
            isPaused && t('reports:state.paused'),
            report.isTrafficShifted && t('reports:shiftedRemark'),
            report.diversion !== null && t('reports:diversion', { name: report.diversion })
        ),
        schedule: [...lines.slice(0, SHOWN_SCHEDULE_LINES), ...more].join('\n'),
    }
}

/** What has not ended, in the order given. */
export const motorwayEntries = (reports: readonly Report[], nowMs: number): MotorwayEntry[] => {
    const byReading = new Map<string, MotorwayEntry>()
    for (const report of reports) {
        if (hasEnded(report, nowMs)) continue
        const inForce = periodInForce(report, nowMs) !== undefined
        const plannedFor = isPlanned(report, nowMs) ? formatDay(startMsOf(report)) : undefined
        const words = wordsOf(report, !inForce && plannedFor === undefined, nowMs)
        // Titles are cut to a line and often differ only past it, so they count only where they name the place.
        const telling = { ...words, title: words.where === '' && words.title }
        const reading = JSON.stringify([report.kind, inForce, plannedFor, telling])
        const section = sectionOf({ report })
        const alike = byReading.get(reading)
        if (alike === undefined) byReading.set(reading, { reports: [report], section, inForce, plannedFor, words })
        else alike.reports.push(report)
    }
    return [...byReading.values()]
}
