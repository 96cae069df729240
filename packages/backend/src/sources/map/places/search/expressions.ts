import { memoByIdentity } from '@motorway-traffic/shared'

import { AREA_MARK, LONGEST_INDEXED_PREFIX } from '../terms.ts'
import type { Vocabulary } from '../vocabulary.ts'

import { allOf } from './all-of.ts'
import type { QueryWord } from './query-words.ts'
import { asFinished, type Reading } from './readings.ts'

const MAX_COMPLETIONS = 32

/** Terms hold only letters and digits, so nothing that was typed can act as FTS5 syntax. */
const phrasesFor = (term: string, isPrefix: boolean, vocabulary: Vocabulary): string[] => {
    if (!isPrefix) return vocabulary.has(term) ? [`"${term}"`] : []
    // FTS5 would read every row of a prefix that it has not indexed, so a long one is spelled out or cut short.
    const completions = vocabulary.completions(term, term.length > LONGEST_INDEXED_PREFIX ? MAX_COMPLETIONS : 0)
    return completions?.map((each) => `"${each}"`) ?? [`"${term.slice(0, LONGEST_INDEXED_PREFIX)}"*`]
}

/** Null where nothing can match. */
const expressionFor = (clauses: Reading[][], phrasesOf: (reading: Reading) => string[]): string | null => {
    const phrases = clauses.map((readings) => [...new Set(readings.flatMap(phrasesOf))])
    return phrases.length === 0 || phrases.some(({ length }) => length === 0) ? null : allOf(phrases)
}

const covering = (readings: Reading[], index: number): Reading[] =>
    readings.filter(({ start, end }) => start <= index && index < end)

/**
 * From strict to loose: every word finished, the last one going on, and without the optional ones. The strict ones
 * keep a small place with this very name from being crowded out by larger ones.
 */
export const expressionsFor = (words: QueryWord[], readings: Reading[], vocabulary: Vocabulary): string[] => {
    const required = words.flatMap(({ isOptional }, index) => (isOptional ? [] : [covering(readings, index)]))
    const matchesArea = required.length > 1
    const phrasesOf = memoByIdentity(({ text, isPrefix, isAreaOnly = false }: Reading) => [
        ...(isAreaOnly ? [] : phrasesFor(text, isPrefix, vocabulary)),
        ...(matchesArea ? phrasesFor(AREA_MARK + text, isPrefix, vocabulary) : []),
    ])
    const withEveryWord = (among: Reading[]): string | null => {
        const joined = among.filter(
            ({ start, end, text, isPrefix }) => end - start > 1 && vocabulary[isPrefix ? 'hasPrefix' : 'has'](text)
        )
        const clauses = words.flatMap(({ isOptional }, index) => {
            const clause = covering(isOptional ? joined : among, index)
            return isOptional && clause.length === 0 ? [] : [clause]
        })
        return expressionFor(clauses, phrasesOf)
    }
    const expressions = [
        withEveryWord(asFinished(readings)),
        withEveryWord(readings),
        expressionFor(required, phrasesOf),
    ]
    return [...new Set(expressions)].filter((expression) => expression !== null)
}
