import { isRegion } from '@motorway-traffic/shared'

import { isNumber, isSlight, spelledOut, withoutUmlauts, wordSet } from '../spelling.ts'

const MAX_WORDS = 12
/** Each word that may go on makes the search slower. */
const MAX_FULL_STOPS = 2
/** A house number with its letter, another number, or a word with its full stop. */
const QUERY_WORD = /\d{1,4}(?:[a-z]| [a-h])(?![\p{L}.])|\d+|\p{L}+\.?/gu
/** Pasted addresses end in these, and no map repeats them on each street. */
const COUNTRY = /(?<=[\p{L}\d.])[\s,]+(deutschland|germany)\W*$|,\s*de\s*$|\bde?-(?=\d{5})/gu

/** People add these to a town's name whether or not the map does. */
const QUALIFIERS = wordSet(
    'allgau anhalt baden bayern brandenburg franken hessen holstein mecklenburg niederbayern niedersachsen nordrhein ' +
        'nrw oberbayern oberpfalz ostfriesland pfalz rheinland saarland sachsen schleswig thuringen vorpommern ' +
        'westf westfalen wurttemberg center centre stadtzentrum zentrum'
)

export const IN_ANY_CITY = wordSet('bahnhof hauptbahnhof flughafen flugplatz')

export interface QueryWord {
    text: string
    /** With its umlauts, as "ue". */
    spelled: string
    /** The last word, or one with a full stop. */
    mayGoOn: boolean
    isOptional: boolean
    /** A region's name standing by itself, as that of Brandenburg or Baden-Baden does. */
    mayBeTown: boolean
}

export const readWords = (query: string): QueryWord[] => {
    const found = (spelledOut(query).replace(COUNTRY, '').match(QUERY_WORD) ?? []).slice(0, MAX_WORDS)
    const clipped = found.flatMap((word, index) => (/..\./.test(word) ? [index] : [])).slice(0, MAX_FULL_STOPS)
    const spellings = found.map((word) => word.replace(/[ .]/, ''))
    const texts = spellings.map((spelled) => (isNumber(spelled) ? spelled : withoutUmlauts(spelled)))
    const words = texts.map((text, index) => {
        const isLast = index === found.length - 1
        const isQualifier = index > 0 && (QUALIFIERS.has(text) || (isLast && isRegion(text)))
        const isInDoubleName = [texts[index - 1], texts[index + 1]].some(
            (next = '') => next !== text && QUALIFIERS.has(next)
        )
        const isOptional = isSlight(text) ? !isLast || isNumber(text) : isQualifier
        const mayGoOn = isLast || clipped.includes(index)
        return {
            text,
            spelled: spellings[index] ?? text,
            mayGoOn,
            isOptional,
            mayBeTown: isQualifier && !isInDoubleName,
        }
    })
    return words.every(({ isOptional }) => isOptional) ? words.map((word) => ({ ...word, isOptional: false })) : words
}
