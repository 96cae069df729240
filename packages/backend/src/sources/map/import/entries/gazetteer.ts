import type { LatLon } from '@motorway-traffic/shared'

import { groupBy, leastBy } from '../../../../common/collections.ts'
import { memoByValue } from '../../../../common/memo-by-value.ts'
import { kmBetween, remoteness } from '../../places/geometry.ts'
import { keyOf, withoutQualifier } from '../../places/spelling.ts'
import type { Located } from '../features/read-features.ts'
import type { Landmark } from '../features/read-tags.ts'

import type { AddressSurvey } from './address-survey.ts'
import { cellOf, findNearby } from './cells.ts'
import { CITY_SIZE, gatherSettlements, type Settlement, type Settlements } from './settlements.ts'
import { type Vicinity, vicinityOf } from './vicinity.ts'

const TOWN_CENTRE_KM = 0.5
const TOWN_KM = 20
const DISTRICT_KM = 2
const CITY_KM = 150

/** Says where a position is, in terms of the map's settlements. */
export interface Gazetteer extends Settlements {
    townsAround: Vicinity<Settlement>
    townAt: (position: LatLon) => Settlement | undefined
    /** The town itself, or the town that a district or hamlet belongs to. */
    townOf: (settlement: Settlement) => Settlement | undefined
    districtAt: (position: LatLon, town: Settlement | undefined) => Settlement | undefined
    /** The nearest larger city, written as on a road sign: "Lübeck 27 km". */
    signpost: (settlement: Settlement) => { city: string; km: number; text: string } | undefined
    hasNamesake: (town: Settlement) => boolean
}

export const createGazetteer = (landmarks: Located<Landmark>[], survey: AddressSurvey): Gazetteer => {
    const { all, named } = gatherSettlements(landmarks, survey)
    const towns = all.filter(({ isTown }) => isTown)
    const townsByName = groupBy(towns, ({ name }) => keyOf(name))
    const townsAround = vicinityOf(towns)
    const citiesAround = vicinityOf(towns.filter(({ size }) => size >= CITY_SIZE))
    const settlementsAround = vicinityOf(all)

    const townAt: Gazetteer['townAt'] = (position) => {
        const stated = (vote?: { city: string }): Settlement | undefined => vote && named(vote.city, position)
        const likeliestWithin = (km: number): Settlement | undefined =>
            leastBy(townsAround(position, km), (town) => remoteness(town, town.size, position))
        return (
            stated(survey.cityByCell.get(cellOf(position))) ??
            likeliestWithin(TOWN_CENTRE_KM) ??
            stated(findNearby(survey.cityByCell, position)) ??
            likeliestWithin(TOWN_KM)
        )
    }
    const townOf: Gazetteer['townOf'] = memoByValue((settlement) =>
        settlement.isTown ? settlement : townAt(settlement)
    )

    return {
        all,
        named,
        townsAround,
        townAt,
        townOf,
        districtAt: (position, town) => {
            const nearest = leastBy(settlementsAround(position, DISTRICT_KM), (each) =>
                townOf(each) === town ? kmBetween(each, position) : Infinity
            )
            return nearest === town ? undefined : nearest
        },
        signpost: memoByValue((settlement) => {
            const larger = citiesAround(settlement, CITY_KM).filter(({ size }) => size > settlement.size)
            const city = leastBy(larger, (each) => kmBetween(each, settlement))
            if (city === undefined) return undefined
            const name = withoutQualifier(city.name)
            const km = Math.round(kmBetween(city, settlement))
            return { city: name, km, text: `${name} ${km} km` }
        }),
        hasNamesake: memoByValue(
            (town) => town.size < CITY_SIZE && (townsByName.get(keyOf(town.name))?.length ?? 0) > 1
        ),
    }
}
