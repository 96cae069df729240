import { commonest, groupBy, leastBy } from '../../../../common/collections.ts'
import type { NewEntry } from '../../places/entry.ts'
import { centreOf, kmBetween } from '../../places/geometry.ts'
import { packHouses } from '../../places/houses.ts'
import { keyOf } from '../../places/spelling.ts'
import type { Located } from '../features/read-features.ts'
import type { StreetMark } from '../features/read-tags.ts'

import { cellOf, findNearby, splitAtGaps } from './cells.ts'
import { describeTown, namesOf, UNKNOWN_TOWN_SIZE } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import type { Settlement } from './settlements.ts'

export type NamedMark = Located<StreetMark & { street: string }>

interface Street {
    marks: NamedMark[]
    town: Settlement | undefined
    district: string | undefined
    hasTwinInTown: boolean
}

/** A mark with no town of its own takes that of the street's addresses nearby, or else of the area. */
const groupByTown = (marks: NamedMark[], gazetteer: Gazetteer): Map<Settlement | undefined, NamedMark[]> => {
    const stated = marks.map((mark) => (mark.city === undefined ? undefined : gazetteer.named(mark.city, mark)))
    const statedByCell = new Map<number, Settlement>()
    if (stated.includes(undefined)) {
        marks.forEach((mark, index) => stated[index] && statedByCell.set(cellOf(mark), stated[index]))
    }
    let index = 0
    return groupBy(marks, (mark) => stated[index++] ?? findNearby(statedByCell, mark) ?? gazetteer.townAt(mark))
}

/** A large town can have several streets of one name. Pieces in one district count as one street. */
const splitIntoStreets = (marks: NamedMark[], town: Settlement | undefined, gazetteer: Gazetteer): Street[] => {
    const byDistrict = groupBy(
        splitAtGaps(marks),
        (piece) => commonest(piece.map(({ suburb }) => suburb)) ?? gazetteer.districtAt(centreOf(piece), town)?.name
    )
    return [...byDistrict].map(([district, pieces]) => ({
        marks: pieces.length === 1 ? (pieces[0] ?? []) : pieces.flat(),
        town,
        district: district === town?.name ? undefined : district,
        hasTwinInTown: byDistrict.size > 1,
    }))
}

const toEntry = ({ marks, town, district, hasTwinInTown }: Street, gazetteer: Gazetteer): NewEntry => {
    const roads = marks.filter(({ isRoad }) => isRoad)
    const spine = roads.length > 0 ? roads : marks
    const centre = centreOf(spine)
    const { lat, lon } = leastBy(spine, (mark) => kmBetween(mark, centre)) ?? centre
    const label = commonest(spine.map(({ street }) => street)) ?? ''
    const postcodes = marks.map(({ postcode }) => postcode)
    const postcode = commonest(postcodes)
    // A district found by nearness is a guess: good for searching, and shown only where it is needed.
    const showsDistrict = hasTwinInTown || marks.some(({ suburb }) => suburb !== undefined)
    const kmOut = town === undefined ? 0 : kmBetween(town, centre)
    return {
        kind: 'street',
        label,
        detail: describeTown(town, gazetteer, showsDistrict ? district : undefined),
        lat,
        lon,
        importance:
            0.43 * (town?.size ?? UNKNOWN_TOWN_SIZE) + 0.06 * Math.log10(marks.length) - 0.005 * Math.min(kmOut, 20),
        names: [label, ...roads.flatMap(({ otherNames = [] }) => otherNames)],
        towns: [...namesOf(town), ...new Set(postcodes)],
        surroundings: [district, town?.isTown === false ? gazetteer.townOf(town)?.name : undefined],
        postcode,
        houses: packHouses(marks, { lat, lon, postcode }),
    }
}

/** Takes all marks of some street names, from anywhere on the map. */
export const streetEntries = function* (marks: NamedMark[], gazetteer: Gazetteer): Generator<NewEntry> {
    const spellings = groupBy(marks, ({ street }) => street)
    for (const namesakes of groupBy(spellings, ([street]) => keyOf(street)).values()) {
        for (const [town, inTown] of groupByTown(
            namesakes.flatMap(([, group]) => group),
            gazetteer
        )) {
            for (const street of splitIntoStreets(inTown, town, gazetteer)) yield toEntry(street, gazetteer)
        }
    }
}
