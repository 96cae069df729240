import { setImmediate as nextTurn } from 'node:timers/promises'

import { type FeedEntry, type Section, SECTION_OF_KIND } from '@motorway-traffic/shared'
import { z } from 'zod'

import { digestOf } from '../../../common/digest.ts'
import { SERVICE_OF_SECTION } from '../services.ts'

import { dropOverrunEnds } from './overruns.ts'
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

type Digested = [digest: string, entry: FeedEntry]

export interface ReadList {
    entries: ListEntries
    unplaced: number
}

const MAX_ITEMS = 20_000
const ITEMS_PER_TURN = 100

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

/** Throws for a reply that is not this list, which is no empty road. */
export const itemsOf = (body: unknown, section: Section): unknown[] => {
    const service = SERVICE_OF_SECTION[section]
    const items = envelopeSchema.safeParse(body).data?.[service]
    if (!Array.isArray(items)) throw new Error(`The reply holds no list named ${service}`)
    if (items.length > MAX_ITEMS) throw new Error(`The list has over ${MAX_ITEMS} items`)
    return items
}

/** Leaves out the items that cannot be placed. */
const readItems = (items: readonly unknown[], list: ListName, arrivedMs: number, earlier?: ListEntries): Digested[] =>
    items.flatMap((item): Digested[] => {
        try {
            const digest = digestOf(JSON.stringify(item))
            return [[digest, earlier?.get(digest) ?? toEntry(item, digest, list, arrivedMs)]]
        } catch {
            return []
        }
    })

const toReadList = (placed: Digested[], sent: number, arrivedMs: number): ReadList => {
    if (sent > 0 && placed.length === 0) throw new Error(`None of the ${sent} items has a position`)
    const entries = new Map(placed)
    markShiftedTraffic(entries)
    dropOverrunEnds(entries, arrivedMs)
    return { entries, unplaced: sent - placed.length }
}

/** Throws for a reply of which nothing can be used. */
export const readList = (body: unknown, list: ListName, arrivedMs: number, earlier?: ListEntries): ReadList => {
    const items = itemsOf(body, list.section)
    return toReadList(readItems(items, list, arrivedMs, earlier), items.length, arrivedMs)
}

/** The same in slices, between which requests are answered. */
export const readListInTurns = async (
    body: unknown,
    list: ListName,
    arrivedMs: number,
    earlier?: ListEntries
): Promise<ReadList> => {
    const items = itemsOf(body, list.section)
    const placed: Digested[] = []
    for (let first = 0; first < items.length; first += ITEMS_PER_TURN) {
        await nextTurn()
        placed.push(...readItems(items.slice(first, first + ITEMS_PER_TURN), list, arrivedMs, earlier))
    }
    return toReadList(placed, items.length, arrivedMs)
}

/** A list that the operator has sent again unchanged. */
export const confirmList = (earlier: ListEntries, answeredMs: number): ReadList =>
    toReadList([...earlier], earlier.size, answeredMs)
