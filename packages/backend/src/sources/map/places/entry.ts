import type { LatLon, MotorwayPlaceKind, Place } from '@motorway-traffic/shared'

import { memoByValue } from '../../../common/memo-by-value.ts'
import { toDegrees, toSteps } from '../../../common/rounding.ts'

import { NAMES_REMEMBERED, wordsOf } from './spelling.ts'
import { AREA_MARK, termsOf } from './terms.ts'

const MAX_WORDS_IN_NAME = 16

/** Every village has at least this importance, and a town in its own right the second. */
export const VILLAGE_IMPORTANCE = 3
export const TOWN_IMPORTANCE = 3.6
/** A town of 10,000 people. */
export const WELL_KNOWN_IMPORTANCE = 4.6

export type EntrySummary = LatLon & Pick<Place, 'label' | 'importance'> & { kind: Place['kind'] | MotorwayPlaceKind }

export const isJunction = ({ kind }: EntrySummary): boolean => kind === 'exit' || kind === 'interchange'

interface EntryWith<Name> extends EntrySummary, Pick<Place, 'detail' | 'qualifier'> {
    /** Its own name first. */
    names: Name[]
    /** What people add to the name to say which one they mean: town, postcode, "Bahnhof". */
    towns: Name[]
    /** The same, but weaker: the district, or a city nearby. */
    surroundings: Name[]
    postcode?: string | undefined
    /** An airport's IATA code. */
    code?: string | undefined
}

export type NewEntry = EntryWith<string | undefined> & { houses?: string | undefined }

/** As the search reads it, with each name as its words. */
export type Entry = EntryWith<string[]> & { id: number }

export type PackedEntry = [row: string, terms: string, houses: string | null]

/** No label holds a tab or a line break, so they can part fields and rows. */
export const FIELD_BREAK = '\t'

const packerFor = (mark: string): ((name: string) => { words: string; terms: string }) =>
    memoByValue((name) => {
        const words = wordsOf(name).slice(0, MAX_WORDS_IN_NAME)
        return { words: words.join(' '), terms: mark + termsOf(words).join(` ${mark}`) }
    }, NAMES_REMEMBERED)

const [packName, packArea] = [packerFor(''), packerFor(AREA_MARK)]

export const packEntry = (entry: NewEntry): PackedEntry => {
    const terms: string[] = []
    const pack = (names: (string | undefined)[], packer: typeof packName): string => {
        const distinct: string[] = []
        for (const name of names) {
            const packed = name === undefined ? undefined : packer(name)
            if (packed === undefined || packed.words === '' || distinct.includes(packed.words)) continue
            distinct.push(packed.words)
            terms.push(packed.terms)
        }
        return distinct.join('|')
    }
    const { kind, label, detail, lat, lon, importance, postcode, code } = entry
    const names = [pack(entry.names, packName), pack(entry.towns, packArea), pack(entry.surroundings, packArea)]
    pack([code], packName)
    const row = [kind, label, detail, toSteps(lat), toSteps(lon), Math.round(importance * 1000), postcode, code]
    return [[...row, ...names, entry.qualifier].join(FIELD_BREAK), terms.join(' '), entry.houses ?? null]
}

const unpackNames = (text = ''): string[][] => (text === '' ? [] : text.split('|').map((name) => name.split(' ')))

/** Takes a row with its id before it. */
export const unpackEntry = (row: string): Entry => {
    const [id, kind, label = '', detail = '', lat, lon, importance, postcode, code, ...names] = row.split(FIELD_BREAK)
    return {
        id: Number(id),
        kind: kind as Entry['kind'],
        label,
        detail,
        lat: toDegrees(Number(lat)),
        lon: toDegrees(Number(lon)),
        importance: Number(importance) / 1000,
        names: unpackNames(names[0]),
        towns: unpackNames(names[1]),
        surroundings: unpackNames(names[2]),
        postcode: postcode === '' ? undefined : postcode,
        // Last in the row, since a released format's rows end before it.
        qualifier: names[3] === '' ? undefined : names[3],
        code: code === '' ? undefined : code,
    }
}

/** Takes a row without its id, and reads no names, which is most of the work. */
export const unpackSummary = (row: string): EntrySummary => {
    const [kind, label = '', , lat, lon, importance] = row.split(FIELD_BREAK, 6)
    const position = { lat: toDegrees(Number(lat)), lon: toDegrees(Number(lon)) }
    return { kind: kind as Entry['kind'], label, importance: Number(importance) / 1000, ...position }
}
