import type { LatLon } from '@motorway-traffic/shared'

import { addToGroup, leastBy } from '../../../../common/collections.ts'
import { kmBetween, remoteness } from '../../places/geometry.ts'
import { holdsName, keyOf, withoutQualifier } from '../../places/spelling.ts'
import type { Located } from '../features/read-features.ts'
import type { Landmark } from '../features/read-tags.ts'

import type { AddressSurvey } from './address-survey.ts'
import { findNearby } from './cells.ts'
import { vicinityOf } from './vicinity.ts'

export const CITY_SIZE = 5
const LEAST_SIZE: Partial<Record<string, number>> = { city: CITY_SIZE, town: 3.5, municipality: 3.1, village: 3 }
const SMALLEST_SIZE = 2
const SAME_SETTLEMENT_KM = 2
const NEIGHBOUR_KM = 5
const TOWN_REACH_KM = 30
const PEOPLE_PER_ADDRESS = 10
/** Fewer addresses than this with an unknown town are taken for misspellings, if a known town is near. */
const MIN_ADDRESSES = 4

export interface Settlement extends LatLon {
    name: string
    /** The longer name that its addresses use, such as "Linz am Rhein" for Linz. */
    postalName?: string
    otherNames: string[]
    placeType: string
    /** The decimal logarithm of its population. */
    size: number
    /** A town in its own right, not a part of one. */
    isTown: boolean
}

export interface Settlements {
    all: Settlement[]
    named: (name: string, near: LatLon) => Settlement | undefined
}

const toSettlement = ({
    name,
    otherNames,
    placeType = '',
    population = 0,
    lat,
    lon,
}: Located<Landmark>): Settlement => ({
    name,
    otherNames,
    placeType,
    lat,
    lon,
    size: Math.max(Math.log10(population), LEAST_SIZE[placeType] ?? SMALLEST_SIZE),
    isTown: ['city', 'town', 'municipality'].includes(placeType),
})

/**
 * A town and its municipality can be two points with two names, such as Wittenberg and Lutherstadt Wittenberg.
 * Ulm and Neu-Ulm are as close and as alike, but neither is the other's municipality.
 */
const isSameTown = (a: Settlement, b: Settlement): boolean =>
    [a.placeType, b.placeType].includes('municipality') &&
    kmBetween(a, b) <= SAME_SETTLEMENT_KM &&
    (holdsName(a.name, withoutQualifier(b.name)) || holdsName(b.name, withoutQualifier(a.name)))

/** The map's settlements, and the towns that only its addresses name. */
export const gatherSettlements = (landmarks: Located<Landmark>[], survey: AddressSurvey): Settlements => {
    const all: Settlement[] = []
    const byName = new Map<string, Settlement[]>()
    const byOtherName = new Map<string, Settlement[]>()

    const addOtherName = (settlement: Settlement, name: string): void => {
        if (name === settlement.name || settlement.otherNames.includes(name)) return
        settlement.otherNames.push(name)
        addToGroup(byOtherName, keyOf(name), settlement)
    }
    const add = (settlement: Settlement): void => {
        all.push(settlement)
        addToGroup(byName, keyOf(settlement.name), settlement)
        for (const name of [withoutQualifier(settlement.name), ...settlement.otherNames]) {
            if (name !== settlement.name) addToGroup(byOtherName, keyOf(name), settlement)
        }
    }
    const nearest = (candidates: Settlement[] = [], near: LatLon, km: number): Settlement | undefined =>
        leastBy(candidates, (each) => (kmBetween(each, near) > km ? Infinity : remoteness(each, each.size, near)))

    const named: Settlements['named'] = (name, near) => {
        const key = keyOf(name)
        return (
            nearest((byName.get(key) ?? []).concat(byOtherName.get(key) ?? []), near, TOWN_REACH_KM) ??
            nearest(byName.get(keyOf(withoutQualifier(name))), near, TOWN_REACH_KM / 2)
        )
    }

    const towns: Settlement[] = []
    for (const settlement of landmarks.map(toSettlement).sort((a, b) => b.size - a.size)) {
        const twin =
            nearest(byName.get(keyOf(settlement.name)), settlement, SAME_SETTLEMENT_KM) ??
            (settlement.isTown ? towns.find((town) => isSameTown(town, settlement)) : undefined)
        if (twin !== undefined) addOtherName(twin, settlement.name)
        else {
            add(settlement)
            if (settlement.isTown) towns.push(settlement)
        }
    }
    const mappedAround = vicinityOf(all)
    const isNamedByItsAddresses = (settlement: Settlement): boolean => {
        const city = findNearby(survey.cityByCell, settlement)?.city
        return city === undefined || named(city, settlement) === settlement
    }
    const mentions = [...survey.mentions.values()].sort((a, b) => b.count - a.count)
    for (const { city, count, namesStreets, lat, lon } of mentions) {
        if (city === undefined) continue
        const known = named(city, { lat, lon })
        const isCredible = namesStreets && count >= MIN_ADDRESSES
        if (known !== undefined) {
            known.isTown ||= isCredible && isNamedByItsAddresses(known)
            if (known.size < CITY_SIZE && city !== known.name && withoutQualifier(city) === known.name) {
                addOtherName(known, city)
                known.postalName ??= city
            }
        } else if (isCredible || (namesStreets && mappedAround({ lat, lon }, NEIGHBOUR_KM).length === 0)) {
            const town = { name: city, otherNames: [], placeType: 'municipality', lat, lon }
            add(toSettlement({ ...town, kind: 'settlement', population: count * PEOPLE_PER_ADDRESS }))
        }
    }
    return { all, named }
}
