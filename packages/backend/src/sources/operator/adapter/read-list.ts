import { type FeedEntry, type Section, SECTION_OF_KIND } from '@motorway-traffic/shared'
import { z } from 'zod'

import { digestOf } from '../../../common/digest.ts'
import { SERVICE_OF_SECTION } from '../services.ts'

import { positionOf } from './position.ts'
import { rawItemSchema } from './raw-item.ts'
import { markShiftedTraffic } from './shifted-traffic.ts'
import { toChargingStation } from './to-charging-station.ts'
import { toParkingArea } from './to-parking-area.ts'
import { toReport } from './to-report.ts'

export interface ListName {
    roadId: string
    section: Section
}

/** By the digest of the operator's item, so that the next reading can reuse what has not changed. */
export type ListEntries = ReadonlyMap<string, FeedEntry>

const MAX_ITEMS = 20_000

const envelopeSchema = z.record(z.string(), z.unknown())

const toEntry = (item: unknown, digest: string, { roadId, section }: ListName, arrivedMs: number): FeedEntry => {
    const raw = rawItemSchema.parse(item)
    const position = positionOf(raw)
    if (position === undefined) throw new Error('The item has no position')

    const located = { id: raw.identifier === '' ? digest : raw.identifier, roadId, ...position }
    if (section === 'parking') return { section, item: toParkingArea(raw, located) }
    if (section === 'charging') return { section, item: toChargingStation(raw, located) }
    const report = toReport(raw, located, section, arrivedMs)
    return { section: SECTION_OF_KIND[report.kind], item: report }
}

/** Throws for a reply that is not this list or of which nothing can be used: neither is an empty road. */
export const readList = (
    body: unknown,
    list: ListName,
    arrivedMs: number,
    earlier?: ListEntries
): { entries: ListEntries; unplaced: number } => {
    const service = SERVICE_OF_SECTION[list.section]
    const items = envelopeSchema.safeParse(body).data?.[service]
    if (!Array.isArray(items)) throw new Error(`The reply holds no list named ${service}`)
    if (items.length > MAX_ITEMS) throw new Error(`The list has over ${MAX_ITEMS} items`)

    const entries = new Map<string, FeedEntry>()
    let unplaced = 0
    for (const item of items as unknown[]) {
        try {
            const digest = digestOf(JSON.stringify(item))
            entries.set(digest, earlier?.get(digest) ?? toEntry(item, digest, list, arrivedMs))
        } catch {
            unplaced += 1
        }
    }
    if (unplaced > 0 && entries.size === 0) throw new Error(`None of the ${unplaced} items has a position`)
    markShiftedTraffic(entries)
    return { entries, unplaced }
}
