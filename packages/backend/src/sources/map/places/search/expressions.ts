import { AREA_MARK, LONGEST_INDEXED_PREFIX } from '../terms.ts'
import type { Vocabulary } from '../vocabulary.ts'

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
const allOf = (clauses: Reading[][], vocabulary: Vocabulary, matchesArea: boolean): string | null => {
    const alternatives = new Set<string>()
    for (const readings of clauses) {
        const phrases = readings.flatMap(({ text, isPrefix, isAreaOnly = false }) => [
            ...(isAreaOnly ? [] : phrasesFor(text, isPrefix, vocabulary)),
            ...(matchesArea ? phrasesFor(AREA_MARK + text, isPrefix, vocabulary) : []),
        ])
        if (phrases.length === 0) return null
        alternatives.add(`(${[...new Set(phrases)].join(' OR ')})`)
    }
    return alternatives.size === 0 ? null : [...alternatives].join(' AND ')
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
    const withEveryWord = (among: Reading[]): string | null => {
        const joined = among.filter(
            ({ start, end, text, isPrefix }) => end - start > 1 && vocabulary[isPrefix ? 'hasPrefix' : 'has'](text)
        )
        const clauses = words.flatMap(({ isOptional }, index) => {
            const clause = covering(isOptional ? joined : among, index)
            return isOptional && clause.length === 0 ? [] : [clause]
        })
        return allOf(clauses, vocabulary, matchesArea)
    }
    const expressions = [
        withEveryWord(asFinished(readings)),
        withEveryWord(readings),
        allOf(required, vocabulary, matchesArea),
    ]
    return [...new Set(expressions)].filter((expression) => expression !== null)
}
