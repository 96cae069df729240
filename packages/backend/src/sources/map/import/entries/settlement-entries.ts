import { groupBy } from '../../../../common/collections.ts'
import type { NewEntry } from '../../places/entry.ts'
import { withoutQualifier } from '../../places/spelling.ts'

import { describeTown, joinDetail, namesOf, UNKNOWN_TOWN_SIZE } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import { type PostcodeArea, postcodeRange } from './postcode-entries.ts'
import { CITY_SIZE, type Settlement } from './settlements.ts'

const DISTRICT_TYPES = ['borough', 'suburb', 'quarter', 'neighbourhood']
const LESSER_PARTS: Partial<Record<string, number>> = { hamlet: 0.9, neighbourhood: 0.5 }
const LARGEST_PART = 4.4

const importanceOf = ({ isTown, size, placeType }: Settlement, parent: Settlement | undefined): number => {
    if (isTown) return size + 0.6
    const byParent = 2 + 0.28 * (parent?.size ?? UNKNOWN_TOWN_SIZE) - (LESSER_PARTS[placeType] ?? 0)
    return Math.max(byParent, Math.min(size, LARGEST_PART))
}

/** "Bad Homburg vor der Höhe" is also "Bad Homburg" and "Homburg". */
const everydayNames = (name: string): string[] => [withoutQualifier(name), withoutQualifier(name).replace(/^Bad /, '')]

export const settlementEntries = (gazetteer: Gazetteer, postcodes: PostcodeArea[]): NewEntry[] => {
    const postcodesByTown = groupBy(postcodes, ({ town }) => town)
    return gazetteer.all.map((settlement) => {
        const { name, placeType, size, lat, lon } = settlement
        const town = gazetteer.townOf(settlement)
        const parent = town === settlement ? undefined : town
        const postcode = postcodeRange(postcodesByTown.get(settlement) ?? [])
        const signpost = size >= CITY_SIZE && postcode !== undefined ? undefined : gazetteer.signpost(settlement)
        return {
            kind: DISTRICT_TYPES.includes(placeType) && !settlement.isTown ? 'district' : 'town',
            label: name,
            detail: parent === undefined ? joinDetail(postcode, signpost?.text) : describeTown(parent, gazetteer),
            lat,
            lon,
            importance: importanceOf(settlement, parent),
            names: [...namesOf(settlement), ...everydayNames(name)],
            towns: namesOf(parent),
            surroundings: gazetteer.hasNamesake(settlement) ? [signpost?.city] : [],
        }
    })
}
