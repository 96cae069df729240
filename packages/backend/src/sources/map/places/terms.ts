import { isNumber, isSlight, isStreetWord } from './spelling.ts'

export const MAX_JOINED_WORDS = 4
export const LONGEST_INDEXED_PREFIX = 7

/** Sets the terms for where a place is apart from those of its name. */
export const AREA_MARK = '_'

/**
 * A name's words, and neighbouring words joined, so that "Aachenerstraße" finds "Aachener Straße". Words such as
 * "am" and "Straße" appear only joined: alone they would match so many places that a query could be slow.
 */
export const termsOf = (words: readonly string[]): string[] => {
    const terms = [words.join('')]
    words.forEach((first, start) => {
        if (start > 0 && isNumber(first)) return
        let joined = ''
        for (const word of words.slice(start, start + MAX_JOINED_WORDS)) {
            const isAlone = joined === ''
            joined += word
            const isTooCommon = isAlone && start > 0 && isStreetWord(word)
            if (isSlight(word) ? !isAlone && isNumber(word) : !isTooCommon) terms.push(joined)
        }
    })
    return [...new Set(terms)]
}
