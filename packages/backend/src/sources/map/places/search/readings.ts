import { isNumber, isPostcode, longFormOf } from '../spelling.ts'
import { MAX_JOINED_WORDS } from '../terms.ts'
import type { Vocabulary } from '../vocabulary.ts'

import type { QueryWord } from './query-words.ts'
import { synonymOf, synonymsBegunBy } from './synonyms.ts'

const COST = { joined: 0.2, synonym: 0.05, begunSynonym: 3, townOfPostcode: 0.3 }

/** One thing that the query's words from `start` up to `end` may mean. */
export interface Reading {
    start: number
    end: number
    text: string
    isPrefix: boolean
    cost: number
    isAreaOnly?: boolean
}

export const plainReadings = (words: QueryWord[], vocabulary: Vocabulary): Reading[] =>
    words.flatMap((_, start) => {
        const readings: Reading[] = []
        let [before, end] = ['', start]
        for (const word of words.slice(start, start + MAX_JOINED_WORDS)) {
            const span = { start, end: ++end }
            const isJoined = before !== ''
            const cost = isJoined ? COST.joined : 0
            const text = before + word.text
            const isClipped = !isNumber(word.text) && !word.isOptional && !vocabulary.has(text)
            const isPrefix = isNumber(word.text) ? words.length === 1 : word.mayGoOn || isClipped || text.length === 1
            if (!isJoined || vocabulary.hasPrefix(text)) readings.push({ ...span, text, isPrefix, cost })
            for (const synonym of new Set([synonymOf(text), before + synonymOf(word.text)])) {
                const isKnown = !isJoined || vocabulary.has(synonym)
                if (synonym !== text && isKnown) {
                    readings.push({ ...span, text: synonym, isPrefix: false, cost: cost + COST.synonym })
                }
            }
            if (end === words.length && text.length >= (words.length === 1 ? 3 : 2)) {
                for (const synonym of synonymsBegunBy(text)) {
                    readings.push({ ...span, text: synonym, isPrefix: false, cost: COST.begunSynonym })
                }
            }
            before += longFormOf(word.text)
        }
        return readings
    })

export const postcodeReadings = (words: QueryWord[], towns: string[]): Reading[] => {
    const start = words.findIndex(({ text }) => isPostcode(text))
    const reading = { start, end: start + 1, isPrefix: false, cost: COST.townOfPostcode, isAreaOnly: true }
    return start === -1 ? [] : towns.map((text) => ({ ...reading, text }))
}

export const asFinished = (readings: Reading[]): Reading[] =>
    readings.map((reading) => (reading.isPrefix ? { ...reading, isPrefix: false } : reading))
