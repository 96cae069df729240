import '../../src/i18n'

import { judgeTrip, type PlacedEntry, type Report, SECTION_OF_KIND, type Vehicle } from '@motorway-traffic/shared'

import { findingsOf } from '../../src/components/route-list/findings'
import { closureAt, listingOf } from '../support/stored-trips'

export const ONE_OF_THREE: Report['lanes'] = ['barrier', 'open', 'closed', 'closed', 'edge', 'shoulder']
export const ALL_OPEN: Report['lanes'] = ['barrier', 'open', 'open', 'edge', 'closed']

export const WORKS = { kind: 'roadworks', subtype: 'permanent', isBlocked: false, lanes: ONE_OF_THREE } as const
export const JAM = { kind: 'warning', subtype: 'jam', isBlocked: false, delayS: 720 } as const

/** A full closure, unless `report` says otherwise, on a way that is driven at 100 km/h. */
export const atKm = (km: number, report: Partial<Report> = {}, placement: Partial<PlacedEntry> = {}) => {
    const item = closureAt(`Ort ${km}`, report)
    const where = { alongM: km * 1000, untilM: km * 1000 + 800, enterS: km * 36, leaveS: km * 36 + 30, share: 1 }
    const side = { drivenRoadId: 'A4', directionUnknown: false, relevance: 'affects' }
    return { section: SECTION_OF_KIND[item.kind], item, ...where, ...side, ...placement } as PlacedEntry
}

export const judged = (entries: PlacedEntry[], vehicle: Vehicle | null = null) => {
    const [nowMs, { sections }] = [Date.now(), listingOf([])]
    const way = { roads: ['A4'], uncoveredRoads: [], durationS: 20_000 }
    return judgeTrip(entries, { ...way, sections, departMs: nowMs, nowMs, vehicle }).items
}

export const found = (entries: PlacedEntry[], vehicle: Vehicle | null = null) =>
    findingsOf(judged(entries, vehicle), Date.now())
