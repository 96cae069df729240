import { isRegion } from '@motorway-traffic/shared'

import { type Entry, TOWN_IMPORTANCE, VILLAGE_IMPORTANCE, WELL_KNOWN_IMPORTANCE } from '../entry.ts'
import { kmBetween } from '../geometry.ts'
import type { IndexReader } from '../index-reader.ts'
import { isPostcode, isStreetWord, longFormOf, wordSet } from '../spelling.ts'

import { expressionsFor } from './expressions.ts'
import { type Match, matchEntry } from './match.ts'
import type { QueryWord } from './query-words.ts'
import { asFinished, plainReadings, postcodeReadings, type Reading } from './readings.ts'
import { townTypoReadings, typoReadings } from './typos.ts'

/** Under this score a single word may be a slip for a better-known place. */
const DOUBTFUL_SCORE = { whole: 5.4, begun: 4.2 }
/** Villages bear these names too. */
const INTERCHANGE_WORDS = wordSet('kreuz dreieck')
export const TOWN_REACH_KM = 30
const MAX_WORDS_DROPPED = 3
const MAX_TOWNS_OF_POSTCODE = 8
const DISTANCE_COST = { perKm: 0.1, most: 1.5 }

export type Hit = Match & {
    entry: Entry
    /** Found by dropping words of the query. */
    isFromPart: boolean
}

const hitsAmong = (entries: Entry[], words: QueryWord[], readings: Reading[]): Hit[] =>
    entries.flatMap((entry) => {
        const match = matchEntry(entry, words, readings)
        return match === null ? [] : [{ ...match, entry, isFromPart: false }]
    })

const lookUp = (index: IndexReader, words: QueryWord[], readings: Reading[]): Hit[] =>
    hitsAmong(index.find(expressionsFor(words, readings, index.vocabulary)), words, readings)

/** One word out of several is too little to go on for anything smaller than a village. */
const standsAlone = ({ kind, importance }: Entry): boolean =>
    kind === 'postcode' || (kind === 'town' && importance >= VILLAGE_IMPORTANCE)

const tellsWhere = ({ text, isOptional }: QueryWord): boolean =>
    !isOptional && !isStreetWord(longFormOf(text)) && !INTERCHANGE_WORDS.has(text)

export const lookUpWholeName = (index: IndexReader, part: QueryWord[], postcodeTowns: string[]): Hit[] => {
    const tellingWords = part.filter(tellsWhere).length
    if (tellingWords === 0) return []
    const readings = [...asFinished(plainReadings(part, index.vocabulary)), ...postcodeReadings(part, postcodeTowns)]
    return lookUp(index, part, readings).filter(
        ({ isWholeName, entry }) => isWholeName && (tellingWords > 1 || standsAlone(entry))
    )
}

const isConvincing = ({ score, isWholeName }: Hit): boolean => score >= DOUBTFUL_SCORE[isWholeName ? 'whole' : 'begun']

const isNearAny = (towns: Hit[], { entry }: Hit): boolean =>
    towns.some((town) => kmBetween(town.entry, entry) <= TOWN_REACH_KM)

/** A town's name is no slip for a place far away: "Bahnhof Usingen" is not in Uhingen, even if Usingen has no station. */
const lookUpCorrected = (index: IndexReader, words: QueryWord[], readings: Reading[]): Hit[] => {
    const typos = typoReadings(words, readings, index.vocabulary)
    const hits = typos.length === 0 ? [] : lookUp(index, words, [...readings, ...typos])
    if (hits.length === 0) return []
    const townsByWord = words.map((word) =>
        lookUpWholeName(index, [word], []).filter(({ entry }) => entry.importance >= TOWN_IMPORTANCE)
    )
    const towns = townsByWord.flat()
    const keepsTowns = ({ start, end }: Reading): boolean => townsByWord.slice(start, end).flat().length === 0
    const withTownsKept = [...readings, ...typos.filter(keepsTowns)]
    return hits.filter((hit) => isNearAny(towns, hit) || matchEntry(hit.entry, words, withTownsKept) !== null)
}

const lookUpWithTypos = (index: IndexReader, words: QueryWord[], postcodeTowns: string[]): Hit[] => {
    const readings = [...plainReadings(words, index.vocabulary), ...postcodeReadings(words, postcodeTowns)]
    const hits = lookUp(index, words, readings)
    if (hits.length === 0) return lookUpCorrected(index, words, readings)
    const [word] = words
    if (word === undefined || words.length > 1 || hits.some(isConvincing)) return hits
    return [...hits, ...lookUp(index, words, townTypoReadings(word, index.vocabulary))]
}

/** Without its first word, "Fürth Odenwald Schulstraße" would be in Buchen (Odenwald). */
const beginsWithRegion = ([first]: QueryWord[]): boolean => first?.mayBeTown === false && isRegion(first.text)

/** "Hotel Adler Köln" and "Kreuz Köln-Ost" hold a whole name among words that the map does not have. */
const lookUpPart = (index: IndexReader, words: QueryWord[], postcodeTowns: string[]): Hit[] => {
    for (let dropped = 1; dropped <= MAX_WORDS_DROPPED && dropped < words.length; dropped++) {
        const parts = Array.from({ length: dropped + 1 }, (_, start) =>
            words.slice(start, start + words.length - dropped)
        )
        const hits = parts
            .filter((part, start) => start === 0 || !beginsWithRegion(part))
            .flatMap((part) => lookUpWholeName(index, part, postcodeTowns))
        if (hits.length > 0) return hits.map((hit) => ({ ...hit, isFromPart: true }))
    }
    return []
}

const orElse = (hits: Hit[], next: () => Hit[]): Hit[] => (hits.length > 0 ? hits : next())

export const areasOfPostcode = (index: IndexReader, { text }: QueryWord): Entry[] =>
    index.find([`"${text}"`]).filter(({ kind }) => kind === 'postcode')

/** A postcode stands for its towns and favours what is near: maps lack it on many streets, and people misremember it. */
const lookUpNear = (index: IndexReader, words: QueryWord[], postcode: QueryWord): Hit[] => {
    const plainly = (some: QueryWord[]): Reading[] => plainReadings(some, index.vocabulary)
    const areas = areasOfPostcode(index, postcode)
    const towns = [...new Set(areas.flatMap((area) => area.towns.map((town) => town.join(''))))].slice(
        0,
        MAX_TOWNS_OF_POSTCODE
    )
    const others = words.filter((word) => word !== postcode)

    let hits = orElse(hitsAmong(areas, words, plainly(words)), () => lookUpWithTypos(index, words, towns))
    if (others.length > 1) hits = orElse(hits, () => lookUp(index, others, plainly(others)))
    return orElse(hits, () => lookUpPart(index, words, towns)).map((hit) => {
        const costs = areas.map((area) => kmBetween(area, hit.entry) * DISTANCE_COST.perKm)
        return { ...hit, score: hit.score - Math.min(...costs, DISTANCE_COST.most) }
    })
}

const lookUpAnyhow = (index: IndexReader, words: QueryWord[]): Hit[] => {
    const postcode = words.find(({ text }) => isPostcode(text))
    if (postcode !== undefined && words.length > 1) return lookUpNear(index, words, postcode)
    return orElse(lookUpWithTypos(index, words, []), () => lookUpPart(index, words, []))
}

export const wordsForArea = ({ entry }: Hit, words: QueryWord[]): QueryWord[] => {
    const areas = [...entry.towns, ...entry.surroundings]
    return words.filter(({ text, isOptional }) => !isOptional && areas.some((area) => area.includes(text)))
}

/** Every town has its Hauptstraße, so one whose town was not typed is no more than a guess. */
export const isPinnedDown = (hit: Hit, words: QueryWord[]): boolean =>
    (hit.entry.kind !== 'street' && hit.entry.kind !== 'district') || wordsForArea(hit, words).length > 0

/** A region's name may be left out, but not where it could be the only town that was typed. */
export const findHits = (index: IndexReader, words: QueryWord[]): Hit[] => {
    const asRegion = lookUpAnyhow(index, words)
    if (!words.some(({ mayBeTown }) => mayBeTown)) return asRegion
    const townWords = words.map((word) => (word.mayBeTown ? { ...word, isOptional: false } : word))
    const pinned = asRegion.filter((hit) => isPinnedDown(hit, words))
    if (pinned.length > 0) return [...pinned, ...lookUp(index, townWords, plainReadings(townWords, index.vocabulary))]
    const asTown = lookUpAnyhow(index, townWords).filter(
        ({ isFromPart, entry }) => !isFromPart || entry.kind === 'postcode' || entry.importance >= WELL_KNOWN_IMPORTANCE
    )
    return orElse(asTown, () => asRegion)
}
