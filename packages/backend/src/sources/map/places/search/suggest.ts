import {
    MAX_POINT_LABEL_LENGTH,
    MIN_PLACE_QUERY_LENGTH,
    type Place,
    type PlacesAnswer,
    positionKey,
} from '@motorway-traffic/shared'

import type { Entry } from '../entry.ts'
import { kmBetween } from '../geometry.ts'
import { findHouse } from '../houses.ts'
import type { IndexReader } from '../index-reader.ts'
import { spelledOut, withoutUmlauts } from '../spelling.ts'

import { findAbroad } from './abroad.ts'
import { readCoordinates } from './coordinates.ts'
import { findHits, type Hit } from './find-hits.ts'
import { type QueryWord, readWords } from './query-words.ts'
import { withinTypedRegion } from './typed-region.ts'

const MAX_SUGGESTIONS = 8
const NAMESAKES = { favoured: 3, costOfOthers: 1.4 }
const SAME_PLACE_KM = 1.5
const BONUS = { knownHouse: 0.4, codeInCapitals: 4 }
const SPELLING_COST = { umlautTyped: 1.2, umlautLeftOut: 0.7 }

export type Suggestions = Pick<PlacesAnswer, 'items' | 'abroad'>

type Suggestion = Omit<Place, 'placeId'>

/** The index knows no umlauts, so Löhne and Lohne are told apart here. */
const spellingCost = ({ entry }: Hit, words: QueryWord[]): number => {
    const written = spelledOut(entry.label + entry.detail).replace(/\W/g, '')
    const plain = withoutUmlauts(written)
    const differing = words.find(({ spelled, text }) => !written.includes(spelled) && plain.includes(text))
    if (differing === undefined) return 0
    return differing.spelled === differing.text ? SPELLING_COST.umlautLeftOut : SPELLING_COST.umlautTyped
}

/** Released apps refuse an answer with a `kind` that they do not know, so a motorway's places are streets to them. */
const kindsOf = (kind: Entry['kind']): Pick<Place, 'kind' | 'motorwayKind'> =>
    kind === 'exit' || kind === 'interchange' || kind === 'rest-area'
        ? { kind: 'street', motorwayKind: kind }
        : { kind }

const toSuggestion = (index: IndexReader, { entry, houseNumber }: Hit): Suggestion => {
    const isAddress = houseNumber !== undefined && entry.kind === 'street'
    const house = isAddress ? findHouse(index.housesOf(entry), houseNumber, entry) : null
    const { lat, lon, postcode = '' } = house ?? entry
    const name = entry.kind === 'exit' ? `Ausfahrt ${entry.label}` : entry.label
    return {
        label: house === null ? name : `${name} ${houseNumber}`,
        qualifier: entry.qualifier,
        detail: `${postcode} ${entry.detail}`.trim(),
        ...kindsOf(house === null ? entry.kind : 'address'),
        importance: entry.importance,
        lat,
        lon,
    }
}

/** Drops a second record of one place. Two places that would still read the same get their coordinates. */
const distinct = (suggestions: Suggestion[]): Suggestion[] => {
    const kept: Suggestion[] = []
    const twinsOf = (one: Suggestion): Suggestion[] =>
        kept.filter(({ label, detail, kind }) => label === one.label && detail === one.detail && kind === one.kind)
    for (const suggestion of suggestions) {
        if (kept.length === MAX_SUGGESTIONS) break
        if (twinsOf(suggestion).every((twin) => kmBetween(twin, suggestion) > SAME_PLACE_KM)) kept.push(suggestion)
    }
    return kept.map((one) =>
        twinsOf(one).length === 1
            ? one
            : { ...one, detail: `${one.detail} (${one.lat.toFixed(2)}, ${one.lon.toFixed(2)})`.trim() }
    )
}

const bestFirst = (a: { score: number }, b: { score: number }): number => b.score - a.score

const ranked = (index: IndexReader, query: string, words: QueryWord[], hits: Hit[]): Suggestion[] => {
    const scored = hits.map((hit) => {
        const suggestion = toSuggestion(index, hit)
        const bonus =
            (suggestion.kind === 'address' ? BONUS.knownHouse : 0) +
            (hit.entry.code === query.trim() ? BONUS.codeInCapitals : 0)
        return { suggestion, hit, score: hit.score + bonus - spellingCost(hit, words) }
    })
    // Otherwise eight villages named Berg would push out Bergisch Gladbach while it is being typed.
    const namesakes = scored.filter(({ hit }) => hit.isWholeName).sort(bestFirst)
    if (words.length === 1) for (const each of namesakes.slice(NAMESAKES.favoured)) each.score -= NAMESAKES.costOfOthers
    return distinct(scored.sort(bestFirst).map(({ suggestion }) => suggestion))
}

/** An id is made of what the place is, not of its row, so that it outlasts the next import. */
const withId = (place: Suggestion): Place => ({
    placeId: `${place.kind}:${positionKey(place)}:${place.label}`.slice(0, MAX_POINT_LABEL_LENGTH),
    ...place,
})

export const suggestPlaces = (index: IndexReader, query: string): Suggestions => {
    const position = readCoordinates(query)
    if (position !== null) {
        const label = `${position.lat}, ${position.lon}`
        return { items: [withId({ label, detail: '', kind: 'coordinates', importance: 0, ...position })] }
    }
    if ((query.match(/[\p{L}\d]/gu)?.length ?? 0) < MIN_PLACE_QUERY_LENGTH) return { items: [] }
    const words = readWords(query)
    const hits = withinTypedRegion(index, words, findHits(index, words))
    return { items: ranked(index, query, words, hits).map(withId), abroad: findAbroad(index, words, hits) }
}
