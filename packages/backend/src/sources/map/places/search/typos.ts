import { isNumber, longFormOf, withoutUmlauts } from '../spelling.ts'
import { AREA_MARK } from '../terms.ts'
import type { Vocabulary } from '../vocabulary.ts'

import type { QueryWord } from './query-words.ts'
import type { Reading } from './readings.ts'

const TYPO_COST = 3
const WORD_LENGTH = { min: 4, minBegun: 5, max: 40 }
const MAX_SUSPECT_WORDS = 3
const MAX_TERMS = 24
const MAX_PREFIXES = 3

/** The words that no place has, or else any that could hide a slip. */
const suspectWords = (words: QueryWord[], readings: Reading[], vocabulary: Vocabulary): QueryWord[] => {
    const long = words.filter(
        ({ spelled }) => !isNumber(spelled) && spelled.length >= WORD_LENGTH.min && spelled.length <= WORD_LENGTH.max
    )
    const known = readings
        .filter(({ text }) => vocabulary.has(text))
        .flatMap(({ start, end }) => words.slice(start, end))
    const unknown = long.filter((word) => !known.includes(word))
    // A word just begun matches so much that trying every slip beside it would be slow.
    const isJustBegun = words.some(
        ({ text, mayGoOn, isOptional }) => mayGoOn && !isOptional && text.length < WORD_LENGTH.min - 1
    )
    const suspects = unknown.length > 0 || isJustBegun ? unknown : long
    return suspects.length > MAX_SUSPECT_WORDS ? [] : suspects
}

/** One slip on the keyboard that is two letters in the index, because it touches an "ß", "ae", "oe" or "ue". */
const foldedSlips = ({ spelled }: QueryWord): string[] => {
    const nearE = [...spelled.matchAll(/(?=.?.?e)/g)].flatMap(({ index }) => {
        const [head, letter, tail] = [spelled.slice(0, index), spelled.charAt(index), spelled.slice(index + 1)]
        return [head + tail, head + tail.charAt(0) + letter + tail.slice(1)]
    })
    return [...nearE, spelled.replace(/str.{2,4}$/, 'strasse')].map(withoutUmlauts)
}

const correctionsOf = (word: QueryWord, vocabulary: Vocabulary): Pick<Reading, 'text' | 'isPrefix'>[] => {
    const forms = new Set([word.text, word.spelled, longFormOf(word.text)])
    const found = [...forms].flatMap((form) => vocabulary.corrections(form)).filter(({ text }) => text !== word.text)
    const terms = [
        ...foldedSlips(word).filter((text) => text !== word.text && vocabulary.has(text)),
        ...found.filter(({ isTerm }) => isTerm).map(({ text }) => text),
    ]
    const isBegun = word.mayGoOn && word.text.length >= WORD_LENGTH.minBegun && !vocabulary.hasPrefix(word.text)
    return [
        ...[...new Set(terms)].slice(0, MAX_TERMS).map((text) => ({ text, isPrefix: false })),
        ...found.slice(0, isBegun ? MAX_PREFIXES : 0).map(({ text }) => ({ text, isPrefix: true })),
    ]
}

export const typoReadings = (words: QueryWord[], readings: Reading[], vocabulary: Vocabulary): Reading[] =>
    suspectWords(words, readings, vocabulary).flatMap((word) => {
        const start = words.indexOf(word)
        const [previous, next] = [words[start - 1], words[start + 1]]
        return correctionsOf(word, vocabulary).flatMap(({ text, isPrefix }) => {
            const alone = { start, end: start + 1, text, isPrefix, cost: TYPO_COST }
            const joined = [
                previous && { ...alone, start: start - 1, text: longFormOf(previous.text) + text },
                next && { ...alone, end: start + 2, text: text + longFormOf(next.text), isPrefix: next.mayGoOn },
            ]
            return [alone, ...joined.flatMap((each) => (each && vocabulary.hasPrefix(each.text) ? [each] : []))]
        })
    })

/** For a word that does name something small: only the towns and districts that it may be a slip for. */
export const townTypoReadings = (word: QueryWord, vocabulary: Vocabulary): Reading[] => {
    if (suspectWords([word], [], vocabulary).length === 0) return []
    const corrected = vocabulary.corrections(AREA_MARK + word.text, AREA_MARK.length).filter(({ isTerm }) => isTerm)
    return [...foldedSlips(word), ...corrected.slice(0, MAX_TERMS).map(({ text }) => text.slice(AREA_MARK.length))]
        .filter((text) => text !== word.text && vocabulary.has(AREA_MARK + text))
        .map((text) => ({ start: 0, end: 1, text, isPrefix: false, cost: TYPO_COST }))
}
