import type { Report } from '@motorway-traffic/shared'

import { firstMatch } from '../clean-text.ts'

const AFTER_MARK = /(?:Ausfahrt|Einfahrt|Abfahrt|Auffahrt|Anschlussstelle|in Höhe) (?:AS )?(\p{Lu}.*)/u
// The name runs into the first phrase with no comma, so only its first word is sure.
const FIRST_WORD = /^(?:Bad |Sankt )?[^\s,]+/

const withSpaces = (name: string): string => name.replaceAll('-', ' ')

/** The place of a warning is where its queue begins, but a shut exit or entry must be named by its own junction. */
export const shutJunctionOf = ({ shut, stretch, place }: Report, lines: readonly string[]): string | null => {
    if (shut.includes('carriageway') || !shut.some((part) => part === 'exit' || part === 'entry')) return place
    const ends = stretch?.split(' – ') ?? []
    const [text] = firstMatch(lines, AFTER_MARK)
    if (text === undefined) return ends.at(-1) ?? place
    return ends.find((name) => withSpaces(text).startsWith(withSpaces(name))) ?? FIRST_WORD.exec(text)?.[0] ?? place
}
