import type { PlaceAbroad } from '@motorway-traffic/shared'

import { keyAbroadOneSlipFrom, placeAbroadNamed } from '../abroad-names.ts'
import { VILLAGE_IMPORTANCE, WELL_KNOWN_IMPORTANCE } from '../entry.ts'
import type { IndexReader } from '../index-reader.ts'
import { isPostcode, isSlight, longFormOf, spelledOut } from '../spelling.ts'
import type { Vocabulary } from '../vocabulary.ts'

import { areasOfPostcode, type Hit } from './find-hits.ts'
import { IN_ANY_CITY, type QueryWord } from './query-words.ts'

const MAX_WORDS_IN_NAME = 3
/** A shorter word is one slip from too much. */
const MIN_LETTERS_FOR_SLIP = 7
/** The Sächsische Schweiz and its like are in Germany. */
const OF_A_GERMAN_REGION = /ischen?$/

interface NameInQuery {
    place: PlaceAbroad
    name: string[]
    /** The query's other words, as far as they could tell one place from another. */
    others: string[]
    isLast: boolean
    /** Gröningen is not Groningen, though Zurich is Zürich. */
    hasOtherUmlaut: boolean
}

const holdsAll = (words: string[], wanted: string[]): boolean => wanted.every((word) => words.includes(word))

const corrected = (text: string, vocabulary: Vocabulary): string => {
    const maySlip =
        text.length >= MIN_LETTERS_FOR_SLIP && placeAbroadNamed(text) === undefined && !vocabulary.hasPrefix(text)
    return (maySlip ? keyAbroadOneSlipFrom(text) : undefined) ?? text
}

const namesAbroadIn = (words: QueryWord[], vocabulary: Vocabulary): NameInQuery[] => {
    const texts = words.map(({ text }) => corrected(longFormOf(text), vocabulary))
    return texts.flatMap((_, start) =>
        texts.slice(start, start + MAX_WORDS_IN_NAME).flatMap((_last, index) => {
            const name = texts.slice(start, start + index + 1)
            const place = placeAbroadNamed(name.join(''))
            if (place === undefined || (place.label === 'Schweiz' && OF_A_GERMAN_REGION.test(texts[start - 1] ?? '')))
                return []
            const others = texts.filter((text) => !name.includes(text) && !isSlight(text) && !IN_ANY_CITY.has(text))
            const hasOtherUmlaut = words
                .slice(start, start + name.length)
                .some(({ text, spelled }) => spelled !== text && !spelledOut(place.label).includes(spelled))
            return [{ place, name, others, isLast: start + name.length === texts.length, hasOtherUmlaut }]
        })
    )
}

/** Whether the query points to this place of the map, though it holds the name of one abroad. */
const isMeant = ({ entry, isFromPart }: Hit, { name, others, isLast, hasOtherUmlaut }: NameInQuery): boolean => {
    const holdsName = (words: string[]): boolean => holdsAll(words, name)
    const holdsOther = (words: string[]): boolean => words.some((word) => others.some((each) => word.startsWith(each)))
    const areas = [...entry.towns, ...entry.surroundings]
    const all = [...entry.names, ...areas]

    if (entry.kind === 'town' && (entry.importance >= WELL_KNOWN_IMPORTANCE || hasOtherUmlaut)) {
        // "Hotel Amsterdam Köln" is in Köln, and "Café Berlin, Amsterdam" is not in Berlin.
        if (isFromPart && !isLast && entry.names.some(holdsOther)) return true
        // A sizeable namesake, or the very place on a map that reaches so far.
        if (entry.names.some((words) => words.join('') === name.join(''))) return true
    }
    // "Freiburg Schweiz" is not the hamlet of that name near our Freiburg.
    if (isLast && entry.kind === 'town' && entry.importance < VILLAGE_IMPORTANCE && !entry.names.some(holdsOther))
        return false
    // "Linz am Rhein", or "Linz Bonn".
    return all.some((words) => holdsName(words) && holdsOther(words)) || (all.some(holdsName) && areas.some(holdsOther))
}

/** The place outside the map that the query more likely means than any of its hits. */
export const findAbroad = (index: IndexReader, words: QueryWord[], hits: Hit[]): PlaceAbroad | undefined => {
    const postcode = words.find(({ text }) => isPostcode(text))
    // France and Italy have five digits too, so they must be those of a town of this name.
    const hasOurPostcode = ({ name }: NameInQuery): boolean =>
        postcode !== undefined &&
        areasOfPostcode(index, postcode).some(({ towns }) => towns.some((town) => holdsAll(town, name)))
    return namesAbroadIn(words, index.vocabulary).find(
        (found) => !hasOurPostcode(found) && !hits.some((hit) => isMeant(hit, found))
    )?.place
}
