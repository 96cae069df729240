import { type LatLon, sum } from '@motorway-traffic/shared'

import { groupBy } from '../../../../common/collections.ts'
import type { NewEntry } from '../../places/entry.ts'
import { centreOf } from '../../places/geometry.ts'

import type { Mention } from './address-survey.ts'
import { joinDetail, namesOf, UNKNOWN_TOWN_SIZE } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import { CITY_SIZE, type Settlement } from './settlements.ts'

/** A pairing of town and postcode that is this rare against the commonest one is taken for a slip. */
const MIN_SHARE = 0.02

export interface PostcodeArea extends LatLon {
    postcode: string
    city: string | undefined
    town: Settlement | undefined
    count: number
}

const withoutSlips = (areas: PostcodeArea[]): PostcodeArea[] => {
    const most = Math.max(...areas.map(({ count }) => count))
    return areas.filter(({ count }) => count >= most * MIN_SHARE)
}

/** "23730", or "50667–51149" for a town with several. */
export const postcodeRange = (areas: PostcodeArea[]): string | undefined => {
    const postcodes = withoutSlips(areas)
        .map(({ postcode }) => postcode)
        .sort()
    return postcodes[0] === postcodes.at(-1) ? postcodes[0] : `${postcodes[0]}–${postcodes.at(-1)}`
}

export const gatherPostcodes = (mentions: Iterable<Mention>, gazetteer: Gazetteer): PostcodeArea[] =>
    [...groupBy(mentions, ({ postcode }) => postcode)].flatMap(([postcode, all]) => {
        if (postcode === undefined) return []
        const withCity = all.filter(({ city }) => city !== undefined)
        const byTown = groupBy(withCity.length > 0 ? withCity : all, (mention) =>
            mention.city === undefined
                ? gazetteer.townAt(mention)
                : (gazetteer.named(mention.city, mention) ?? mention.city)
        )
        const areas = [...byTown].map(([place, group]): PostcodeArea => {
            const counts = group.map(({ count }) => count)
            const centre = centreOf(group, counts)
            const [city, town] = typeof place === 'string' ? [place, gazetteer.townAt(centre)] : [place?.name, place]
            return { postcode, city, town, count: sum(counts), ...centre }
        })
        return withoutSlips(areas)
    })

export const postcodeEntry = ({ postcode, city, town, lat, lon }: PostcodeArea, gazetteer: Gazetteer): NewEntry => {
    const size = town?.size ?? UNKNOWN_TOWN_SIZE
    const parent = town && gazetteer.townOf(town)
    const district = size >= CITY_SIZE ? gazetteer.districtAt({ lat, lon }, town)?.name : undefined
    return {
        kind: 'postcode',
        label: `${postcode} ${city ?? ''}`.trim(),
        detail: district ?? joinDetail(parent?.name === city ? town && gazetteer.signpost(town)?.text : parent?.name),
        lat,
        lon,
        importance: 1 + 0.45 * size,
        names: [postcode],
        towns: [...namesOf(town), city, parent?.name],
        surroundings: [district],
    }
}
