import { isRegion, liesInRegion, memoByIdentity } from '@motorway-traffic/shared'

import { leastBy } from '../../../../common/collections.ts'
import { memoByValue } from '../../../../common/memo-by-value.ts'
import type { Entry } from '../entry.ts'
import { kmBetween } from '../geometry.ts'
import type { IndexReader } from '../index-reader.ts'

import { type Hit, isPinnedDown, lookUpWholeName, TOWN_REACH_KM, wordsForArea } from './find-hits.ts'
import { IN_ANY_CITY, type QueryWord } from './query-words.ts'

const postcodeOfTown = ({ kind, detail }: Entry): string | undefined =>
    kind === 'town' ? /^\d{5}/.exec(detail)?.[0] : undefined

const typedTown = (hit: Hit, words: QueryWord[]): QueryWord[] =>
    wordsForArea(hit, words).filter(({ text }) => !IN_ANY_CITY.has(text))

/** Nobody types the railway's addition in "Münster (b Dieburg)". */
const isNamed = ({ isWholeName, entry }: Hit): boolean => isWholeName || entry.kind === 'station'

/** "Friedberg Bayern" rules out the one in Hessen, and so its streets and stations. */
export const withinTypedRegion = (index: IndexReader, words: QueryWord[], hits: Hit[]): Hit[] => {
    const isFromPart = hits.every((hit) => hit.isFromPart)
    const region = words.slice(1).findLast(({ text, isOptional }) => (isOptional || isFromPart) && isRegion(text))?.text
    if (region === undefined) return hits

    const townsWith = memoByValue((word: string) =>
        index.find([`"${word}"`]).filter((entry) => postcodeOfTown(entry) !== undefined)
    )
    const postcodeOf = (hit: Hit): string | undefined => {
        const { entry } = hit
        if (entry.kind === 'town') return postcodeOfTown(entry)
        if (entry.postcode !== undefined) return entry.postcode
        const towns = typedTown(hit, words).flatMap(({ text }) => townsWith(text))
        const town = leastBy(towns, (each) => kmBetween(each, entry))
        return town && kmBetween(town, entry) <= TOWN_REACH_KM ? postcodeOfTown(town) : undefined
    }
    /** Null where it cannot be told, as for a hamlet without a postcode. */
    const fits = memoByIdentity((hit: Hit): boolean | null => {
        const isTown = hit.entry.kind === 'town'
        // In "Hamm Sieg" the word may be the start of Siegfriedstraße.
        const isInName = !isTown && hit.entry.names.flat().some((word) => word.startsWith(region))
        if (isInName || !isPinnedDown(hit, words)) return null
        const postcode = postcodeOf(hit)
        if (postcode === undefined) return isTown ? null : false
        return liesInRegion(postcode, region)
    })
    const narrowed = (some: Hit[]): Hit[] | undefined =>
        some.some((hit) => isNamed(hit) && fits(hit) === true) ? some.filter((hit) => fits(hit) !== false) : undefined

    // Where the right town has no such street, the town itself is nearer than its namesake's street.
    const rightTowns = (): Hit[] | undefined => {
        const best = leastBy(hits, ({ score }) => -score)
        return best && fits(best) === false ? narrowed(lookUpWholeName(index, typedTown(best, words), [])) : undefined
    }
    return narrowed(hits) ?? rightTowns() ?? hits
}
