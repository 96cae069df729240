import { type Report, type RouteCheckAnswer, type Section } from '@motorway-traffic/shared'

import { closureAt, tripMeeting } from '../support/stored-trips'

export const worksAt = (place: string, change: Partial<Report> = {}) =>
    closureAt(place, { kind: 'roadworks', subtype: 'permanent', isBlocked: false, speedLimitKmh: 60, ...change })

export const jamAt = (place: string, change: Partial<Report> = {}) =>
    closureAt(place, { kind: 'warning', subtype: 'jam', isBlocked: false, delayS: 600, ...change })

/** Like `tripMeeting`, with the reports two kilometres apart. */
export const answerWith = (reports: Report[], failed: Section[] = []) => {
    const trip = tripMeeting(reports, failed)
    const items = trip.items.map((entry, index) => ({
        ...entry,
        alongM: entry.alongM + index * 2000,
        untilM: entry.untilM + index * 2000,
    }))
    const leftOut = { warnings: 0, closures: 0, roadworks: 0, parking: 0, charging: 0 }
    return { ...trip, items, leftOut, source: 'live' } as RouteCheckAnswer
}
