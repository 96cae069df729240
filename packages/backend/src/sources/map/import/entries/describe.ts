import type { Gazetteer } from './gazetteer.ts'
import type { Settlement } from './settlements.ts'

/** Stands in for the size of a town that the map does not give. */
export const UNKNOWN_TOWN_SIZE = 3

export const joinDetail = (...parts: (string | undefined)[]): string =>
    parts.filter((part) => part !== undefined).join(' · ')

export const namesOf = (settlement: Settlement | undefined): string[] =>
    settlement === undefined ? [] : [settlement.name, ...settlement.otherNames]

/** The town's name, and the way to a city where other towns share it. */
export const describeTown = (town: Settlement | undefined, gazetteer: Gazetteer, district?: string): string =>
    joinDetail(
        town?.postalName ?? town?.name,
        district,
        town && gazetteer.hasNamesake(town) ? gazetteer.signpost(town)?.text : undefined
    )
