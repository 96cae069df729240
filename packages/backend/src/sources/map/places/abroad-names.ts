import type { PlaceAbroad } from '@motorway-traffic/shared'

import { ABROAD_TABLE } from './abroad-table.ts'
import { keyOf } from './spelling.ts'
import { createVocabulary } from './vocabulary.ts'

/** Unicode does not take the stroke off these, as it does accents, and a German keyboard has neither. */
const withoutStrokes = (name: string): string => name.replace(/ø/gi, 'o').replace(/ł/gi, 'l')

const BY_KEY = new Map(
    ABROAD_TABLE.split(';')
        .flatMap((row) => {
            const [country = '', names = ''] = row.trim().split(':')
            return names.split(/[,/]/).flatMap((name) => {
                const place: PlaceAbroad = { label: name.trim(), country }
                return [name, withoutStrokes(name)].map((spelling) => [keyOf(spelling), place] as const)
            })
        })
        // Where two spellings are one key, the first stands.
        .reverse()
)

const KEYS = createVocabulary(
    [...BY_KEY.keys()]
        .sort()
        .map((key) => `${key} `)
        .join('')
)

/** Takes a name's `keyOf`. */
export const placeAbroadNamed = (key: string): PlaceAbroad | undefined => BY_KEY.get(key)

export const keyAbroadOneSlipFrom = (word: string): string | undefined =>
    KEYS.corrections(word).find(({ isTerm }) => isTerm)?.text
