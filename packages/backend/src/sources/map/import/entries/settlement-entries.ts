import { groupBy } from '../../../../common/collections.ts'
import { placeAbroadNamed } from '../../places/abroad-names.ts'
import type { NewEntry } from '../../places/entry.ts'
import { keyOf, withoutQualifier } from '../../places/spelling.ts'

import { describeTown, joinDetail, namesOf, UNKNOWN_TOWN_SIZE } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import { type PostcodeArea, postcodeRange } from './postcode-entries.ts'
import { CITY_SIZE, type Settlement } from './settlements.ts'

const DISTRICT_TYPES = ['borough', 'suburb', 'quarter', 'neighbourhood']
const LESSER_PARTS: Partial<Record<string, number>> = { hamlet: 0.9, neighbourhood: 0.5 }
const LARGEST_PART = 4.4
/** A namesake with a tenth of the people could still be meant. */
const RIVAL_SIZE = 1
const NEAR_CITY_KM = 30

const importanceOf = ({ isTown, size, placeType }: Settlement, parent: Settlement | undefined): number => {
    if (isTown) return size + 0.6
    const byParent = 2 + 0.28 * (parent?.size ?? UNKNOWN_TOWN_SIZE) - (LESSER_PARTS[placeType] ?? 0)
    return Math.max(byParent, Math.min(size, LARGEST_PART))
}

/** "Bad Homburg vor der Höhe" is also "Bad Homburg" and "Homburg". */
const everydayNames = (name: string): string[] => [withoutQualifier(name), withoutQualifier(name).replace(/^Bad /, '')]

/** What to add to the name where nothing else shows which place is meant. */
const qualifierOf = (
    settlement: Settlement,
    postcode: string | undefined,
    gazetteer: Gazetteer
): string | undefined => {
    const town = gazetteer.townOf(settlement)
    if (town !== settlement) return town?.name
    const signpost = gazetteer.signpost(settlement)
    return signpost !== undefined && signpost.km <= NEAR_CITY_KM ? `bei ${signpost.city}` : postcode?.split('–')[0]
}

export const settlementEntries = (gazetteer: Gazetteer, postcodes: PostcodeArea[]): NewEntry[] => {
    const postcodesByTown = groupBy(postcodes, ({ town }) => town)
    const namesakes = groupBy(gazetteer.all, ({ name }) => withoutQualifier(name))
    const isMistakable = (one: Settlement): boolean =>
        one.name === withoutQualifier(one.name) &&
        one.size < CITY_SIZE &&
        (placeAbroadNamed(keyOf(one.name)) !== undefined ||
            (namesakes.get(one.name) ?? []).some((other) => other !== one && other.size > one.size - RIVAL_SIZE))

    return gazetteer.all.map((settlement) => {
        const { name, postalName, placeType, size, lat, lon } = settlement
        const town = gazetteer.townOf(settlement)
        const parent = town === settlement ? undefined : town
        const postcode = postcodeRange(postcodesByTown.get(settlement) ?? [])
        const signpost = size >= CITY_SIZE && postcode !== undefined ? undefined : gazetteer.signpost(settlement)
        const kind = DISTRICT_TYPES.includes(placeType) && !settlement.isTown ? 'district' : 'town'
        const needsTellingApart = kind === 'town' && isMistakable(settlement)
        const label = needsTellingApart && settlement.isTown ? (postalName ?? name) : name
        return {
            kind,
            label,
            qualifier: needsTellingApart && label === name ? qualifierOf(settlement, postcode, gazetteer) : undefined,
            detail: parent === undefined ? joinDetail(postcode, signpost?.text) : describeTown(parent, gazetteer),
            lat,
            lon,
            importance: importanceOf(settlement, parent),
            names: [...namesOf(settlement), ...everydayNames(name)],
            towns: namesOf(parent),
            surroundings: gazetteer.hasNamesake(settlement) || needsTellingApart ? [signpost?.city] : [],
        }
    })
}
