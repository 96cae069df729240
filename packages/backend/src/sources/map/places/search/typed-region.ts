import { memoByIdentity } from '@motorway-traffic/shared'

import { leastBy } from '../../../../common/collections.ts'
import { memoByValue } from '../../../../common/memo-by-value.ts'
import type { Entry } from '../entry.ts'
import { kmBetween } from '../geometry.ts'
import type { IndexReader } from '../index-reader.ts'

import { type Hit, isPinnedDown, lookUpPart } from './find-hits.ts'
import type { QueryWord } from './query-words.ts'
import { isRegion, liesInRegion } from './regions.ts'

const TOWN_REACH_KM = 30

const postcodeOfTown = ({ kind, detail }: Entry): string | undefined =>
    kind === 'town' ? /^\d{5}/.exec(detail)?.[0] : undefined

/** "Friedberg Bayern" rules out the one in Hessen, and so its streets and stations. */
export const withinTypedRegion = (index: IndexReader, words: QueryWord[], hits: Hit[]): Hit[] => {
    const { text: region = '', isOptional = false } = words.at(-1) ?? {}
    if (!isOptional || !isRegion(region)) return hits

    const townsWith = memoByValue((word: string) =>
        index.find([`"${word}"`]).filter((entry) => postcodeOfTown(entry) !== undefined)
    )
    const postcodeOf = (hit: Hit): string | undefined => {
        const { entry } = hit
        if (entry.kind === 'town') return postcodeOfTown(entry)
        // In "Hamm Sieg" the word may be the start of Siegfriedstraße.
        if (!isPinnedDown(hit, words) || entry.names.flat().some((word) => word.startsWith(region))) return undefined
        if (entry.postcode !== undefined) return entry.postcode
        const typed = entry.towns.flat().filter((word) => words.some((each) => !each.isOptional && each.text === word))
        const town = leastBy(typed.flatMap(townsWith), (each) => kmBetween(each, entry))
        return town && kmBetween(town, entry) <= TOWN_REACH_KM ? postcodeOfTown(town) : undefined
    }
    const fits = memoByIdentity((hit: Hit) => {
        const postcode = postcodeOf(hit)
        return postcode === undefined ? null : liesInRegion(postcode, region)
    })
    const narrowed = (some: Hit[]): Hit[] | undefined =>
        some.some((hit) => hit.isWholeName && fits(hit) === true)
            ? some.filter((hit) => fits(hit) !== false)
            : undefined

    // Where the right town has no such street, the town itself is nearer than its namesake's street.
    const isElsewhere =
        hits.every((hit) => !hit.isWholeName || fits(hit) === false) && hits.some((hit) => hit.isWholeName)
    return narrowed(isElsewhere ? lookUpPart(index, words, []) : hits) ?? hits
}
