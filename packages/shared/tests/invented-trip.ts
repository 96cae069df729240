import { judgeTrip, MINUTE_MS, REPORT_SECTIONS, SECTION_OF_KIND } from '../src/index.ts'

import { inventedReport } from './invented-report.ts'

export const NOW_MS = Date.parse('2027-03-10T08:00:00Z')

export const inMinutes = (minutes) => new Date(NOW_MS + minutes * MINUTE_MS).toISOString()

export const during = (...spans) => ({
    windows: spans.map(([from, to]) => ({ startAt: inMinutes(from), endAt: inMinutes(to) })),
})

export const JAM = { kind: 'warning', subtype: 'jam' }
export const CLOSURE = { kind: 'closure', subtype: 'full' }

/** A report between two kilometres of a route that is driven at a kilometre a minute. */
export const onRoute = (fromKm, toKm, fields = {}, placement = {}) => {
    const item = inventedReport({ id: `${fromKm}-${toKm}`, ...fields })
    return {
        section: SECTION_OF_KIND[item.kind],
        item,
        alongM: fromKm * 1000,
        untilM: toKm * 1000,
        enterS: fromKm * 60,
        leaveS: toKm * 60,
        share: 1,
        drivenRoadId: 'A7',
        directionUnknown: false,
        relevance: 'affects',
        ...placement,
    }
}

export const freshSections = Object.fromEntries(
    REPORT_SECTIONS.map((section) => [section, { status: 'ok', fetchedAt: inMinutes(0) }])
)

export const judge = (entries, { leaveIn = 0, sections = {}, roads = ['A7'] } = {}) =>
    judgeTrip(entries, {
        roads,
        sections: { ...freshSections, ...sections },
        nowMs: NOW_MS,
        departMs: NOW_MS + leaveIn * MINUTE_MS,
    })
