import type { Report, ShutPart } from '@motorway-traffic/shared'

import { leastBy } from '../../../../common/collections.ts'
import { firstMatch } from '../clean-text.ts'
import { isPlaceLine, junctionsAtEnds } from '../place-names.ts'

const AFTER_MARK = /(?:Ausfahrt|Einfahrt|Abfahrt|Auffahrt|Anschlussstelle|in Höhe) (?:AS )?(\p{Lu}.*)/u
// The name runs into the first phrase with no comma, so only its first word is sure.
const FIRST_WORD = /^(?:Bad |Sankt )?[^\s,]+/

const withSpaces = (name: string): string => name.replaceAll('-', ' ')

const isRamp = (part: ShutPart): boolean => part === 'exit' || part === 'entry' || part === 'side-road'

/**
 * A warning lies where its queue is, but a shut ramp is at a junction: the one that the text names, or else the
 * nearest.
 */
export const readShutJunction = (
    { shut, place }: Report,
    lines: readonly string[]
): Pick<Report, 'place' | 'shutJunction'> => {
    if (shut.includes('carriageway') || !shut.some(isRamp)) return { place }
    const junctions = junctionsAtEnds(lines)
    const [text] = firstMatch(
        lines.filter((line) => !isPlaceLine(line)),
        AFTER_MARK
    )
    const junction =
        text === undefined
            ? leastBy(junctions, ({ distanceM }) => distanceM)
            : junctions.find(({ name }) => withSpaces(text).startsWith(withSpaces(name)))
    if (junction === undefined) return { place: FIRST_WORD.exec(text ?? '')?.[0] ?? place }
    return { place: junction.name, shutJunction: { end: junction.end, distanceM: junction.distanceM } }
}
