import { judgeAgain, MINUTE_MS, REPORT_SECTIONS, SECTION_OF_KIND } from '../src/index.ts'

import { inventedReport } from './invented-report.ts'

export const NOW_MS = Date.parse('2027-03-10T08:00:00Z')

export const inMinutes = (minutes) => new Date(NOW_MS + minutes * MINUTE_MS).toISOString()

export const during = (...spans) => ({
    windows: spans.map(([from, to]) => ({ startAt: inMinutes(from), endAt: inMinutes(to) })),
})

export const JAM = { kind: 'warning', subtype: 'jam' }
export const CLOSURE = { kind: 'closure', subtype: 'full', isBlocked: true }
export const RAMP = { kind: 'closure', subtype: 'ramp' }
export const LIMIT = { kind: 'closure', subtype: 'vehicles' }
export const TRUCK = { kind: 'truck' }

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

export const FAILED = { status: 'failed', fetchedAt: null }

export const jam = (fromKm, toKm, minutes, fields = {}, placement = {}) =>
    onRoute(fromKm, toKm, { ...JAM, delayS: minutes * 60, ...fields }, placement)

const LANES = { '^': 'open', x: 'closed', v: 'oncoming', s: 'shoulder', '#': 'barrier', '|': 'edge' }

/** A cross-section from left to right: "#x^|s" is the median, a closed lane, an open one, the edge and the shoulder. */
export const lanePlan = (drawn: string) => ({ lanes: [...drawn].map((sign) => LANES[sign]) })

/** A judged answer for a route of `minutes`. */
export const judge = (entries, { leaveIn = 0, minutes = 600, sections = {}, roads = ['A7'], ...more } = {}) => {
    const answer = {
        route: { roads, durationS: minutes * 60 },
        departAt: inMinutes(leaveIn),
        sections: { ...freshSections, ...sections },
        items: entries,
        vehicle: null,
        uncoveredRoads: [],
        ...more,
    }
    return judgeAgain(answer, NOW_MS)
}
