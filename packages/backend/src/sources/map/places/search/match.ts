import type { Entry } from '../entry.ts'
import { isNumber, isSlight, wordsOf } from '../spelling.ts'

import type { QueryWord } from './query-words.ts'
import type { Reading } from './readings.ts'

// All in the units of importance: 1 is worth ten times the people.
const WHOLE_NAME = 2
const COST = {
    otherName: 0.5,
    code: 2.2,
    wordNotTyped: 0.35,
    slightWordNotTyped: 0.1,
    firstWordNotTyped: 0.6,
    wordsRunTogether: 0.3,
    slightWordIgnored: 0.25,
    houseNumber: 0.1,
    weightyWordIgnored: 2.2,
    town: 0.3,
    surroundings: 0.9,
    areaBegun: 0.9,
    areaInPart: 0.15,
}

export interface Match {
    score: number
    isWholeName: boolean
    houseNumber: string | undefined
}

type Words = readonly string[]

/** Where a reading that starts at a word of a name ends, and whether at the end of a word. */
const runFrom = (name: Words, start: number, { text, isPrefix }: Reading): { end: number; isWhole: boolean } | null => {
    for (let index = start, at = 0; index < name.length; index++) {
        const word = name[index] ?? ''
        if (!text.startsWith(word, at)) {
            return isPrefix && word.startsWith(text.slice(at)) ? { end: index + 1, isWhole: false } : null
        }
        at += word.length
        if (at === text.length) return { end: index + 1, isWhole: true }
    }
    return null
}

const areaCost = (areas: Words[], reading: Reading, words: QueryWord[]): number => {
    let least = Infinity
    for (const area of areas) {
        for (let start = 0; start < area.length; start++) {
            const run = runFrom(area, start, reading)
            // In "Hamburg Ha" the second word is not Hamburg again.
            if (run === null || (!run.isWhole && words.some(({ text }) => text === area[start]))) continue
            const inPart = (start > 0 ? COST.areaInPart : 0) + (run.end < area.length ? COST.areaInPart : 0)
            least = Math.min(least, inPart + (run.isWhole ? 0 : COST.areaBegun))
        }
    }
    return least
}

const costOfIgnoring = (word: string, { kind }: Entry): number => {
    if (isNumber(word)) return kind === 'street' ? COST.houseNumber : COST.weightyWordIgnored
    return isSlight(word) ? COST.slightWordIgnored : COST.weightyWordIgnored
}

/** The name's words that were typed, and those of them only begun, each as a bit. */
const scoreName = (name: Words, typed: number, begun: number): Omit<Match, 'houseNumber'> | null => {
    let [cost, isWholeName, hasSubstance] = [0, begun === 0, false]
    const firstWord = name.findIndex((word) => !isSlight(word))
    for (const [index, word] of name.entries()) {
        const isMinor = isSlight(word) && !isNumber(word) && firstWord !== -1
        if ((typed & (1 << index)) !== 0) hasSubstance ||= !isMinor
        else if (isMinor) cost += COST.slightWordNotTyped
        else {
            cost += COST.wordNotTyped + (index === firstWord ? COST.firstWordNotTyped : 0)
            isWholeName = false
        }
    }
    return hasSubstance || (typed & 1) !== 0 ? { score: (isWholeName ? WHOLE_NAME : 0) - cost, isWholeName } : null
}

/** The best way to account for every word of the query by one of the entry's names and by where it is. */
export const matchEntry = (entry: Entry, words: QueryWord[], readings: Reading[]): Match | null => {
    let best: Match | null = null
    const costsAsArea = readings.map((reading) =>
        Math.min(
            COST.town + areaCost(entry.towns, reading, words),
            COST.surroundings + areaCost(entry.surroundings, reading, words)
        )
    )

    const tryName = (name: Words, nameCost: number): void => {
        // Many ways lead to the same state, and only the cheapest needs following.
        const cheapest = new Map<number, number>()
        const follow = (at: number, typed: number, begun: number, cost: number, houseNumber?: string): void => {
            const state = ((typed * 2 + Math.sign(begun)) * 2 + Number(houseNumber !== undefined)) * 16 + at
            if (cost >= (cheapest.get(state) ?? Infinity)) return
            cheapest.set(state, cost)
            const word = words[at]
            if (word === undefined) {
                const named = scoreName(name, typed, begun)
                const score = entry.importance + (named?.score ?? -Infinity) - cost
                if (named !== null && score > (best?.score ?? -Infinity)) best = { ...named, score, houseNumber }
                return
            }
            readings.forEach((reading, index) => {
                if (reading.start !== at) return
                follow(reading.end, typed, begun, cost + reading.cost + (costsAsArea[index] ?? Infinity), houseNumber)
                for (let start = 0; start < name.length && reading.isAreaOnly !== true; start++) {
                    const run = runFrom(name, start, reading)
                    const bits = run === null ? 0 : (1 << run.end) - (1 << start)
                    if (run === null || (typed & bits) !== 0) continue
                    const total = cost + reading.cost + (run.end - start > 1 ? COST.wordsRunTogether : 0)
                    follow(reading.end, typed | bits, run.isWhole ? begun : begun | bits, total, houseNumber)
                }
            })
            if (!word.isOptional) return
            const number = houseNumber ?? (isNumber(word.text) ? word.text : undefined)
            follow(at + 1, typed, begun, cost + costOfIgnoring(word.text, entry), number)
        }
        follow(0, 0, 0, nameCost)
    }

    entry.names.forEach((name, index) => tryName(name, index === 0 ? 0 : COST.otherName))
    if (entry.code !== undefined) tryName(wordsOf(entry.code), COST.code)
    return best
}
