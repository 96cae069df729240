import { leastBy } from '../../../../common/collections.ts'
import type { NewEntry } from '../../places/entry.ts'
import { kmBetween } from '../../places/geometry.ts'
import { holdsName, keyOf, withoutQualifier, wordsOf } from '../../places/spelling.ts'
import type { Located } from '../features/read-features.ts'
import type { Landmark } from '../features/read-tags.ts'

import { describeTown, joinDetail, namesOf, UNKNOWN_TOWN_SIZE } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import { type Vicinity, vicinityOf } from './vicinity.ts'

const TERMINAL_KM = 3
const CATCHMENT_KM = 35

const stationEntry = (station: Located<Landmark>, gazetteer: Gazetteer): NewEntry => {
    const { name, otherNames, isMinor = false, lat, lon } = station
    const town = gazetteer.townAt(station)
    const size = town?.size ?? UNKNOWN_TOWN_SIZE
    const townName = withoutQualifier(town?.name ?? name)
    const isCentral = !isMinor && wordsOf(name).at(-1) === 'hauptbahnhof'
    const isNamedAfterTown = [town?.name ?? '', townName].map(keyOf).includes(keyOf(name.replace(/\(.*\)$/, '')))
    const ordinary = isMinor ? 0.4 * size : 1.7 + 0.27 * size
    return {
        kind: 'station',
        label: name,
        detail: describeTown(town, gazetteer),
        lat,
        lon,
        importance: isCentral ? Math.max(size - 0.8, ordinary) : ordinary,
        names: [name, ...otherNames, ...(isCentral ? [`${townName} Hauptbahnhof`, `${townName} Bahnhof`] : [])],
        towns: [...namesOf(town), 'Bahnhof', isNamedAfterTown ? 'Hauptbahnhof' : undefined],
        surroundings: [],
    }
}

const airportEntry = (
    airport: Located<Landmark>,
    gazetteer: Gazetteer,
    terminals: Vicinity<Located<Landmark>>
): NewEntry => {
    const { name, otherNames, iata, isMinor = false } = airport
    // An airfield's middle is a runway, and drivers want its door.
    const { lat, lon } = leastBy(terminals(airport, TERMINAL_KM), (each) => kmBetween(each, airport)) ?? airport
    const catchment = gazetteer.townsAround(airport, CATCHMENT_KM)
    const served = catchment.filter((town) => holdsName(name, withoutQualifier(town.name)))
    const mainTown = leastBy(served, ({ size }) => -size)
    const town = gazetteer.townAt({ lat, lon })
    return {
        kind: 'airport',
        label: name,
        detail: joinDetail(iata, (mainTown ?? town)?.name),
        lat,
        lon,
        importance: (isMinor ? 1.6 : 3.2) + 0.33 * (mainTown?.size ?? UNKNOWN_TOWN_SIZE),
        names: [
            name,
            ...otherNames,
            ...(isMinor ? [] : served).map((each) => `Flughafen ${withoutQualifier(each.name)}`),
        ],
        towns: [...[town, ...served].flatMap(namesOf), 'Flughafen', 'Flugplatz'],
        surroundings: [],
        code: iata,
    }
}

export const transportEntries = (landmarks: Located<Landmark>[], gazetteer: Gazetteer): NewEntry[] => {
    const ofKind = (wanted: Landmark['kind']): Located<Landmark>[] => landmarks.filter(({ kind }) => kind === wanted)
    const terminals = vicinityOf(ofKind('terminal'))
    return [
        ...ofKind('station').map((station) => stationEntry(station, gazetteer)),
        ...ofKind('airport').map((airport) => airportEntry(airport, gazetteer, terminals)),
    ]
}
