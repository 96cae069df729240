import { groupBy } from '../../../../common/collections.ts'
import { type NewEntry, VILLAGE_IMPORTANCE } from '../../places/entry.ts'
import { centreOf, kmBetween } from '../../places/geometry.ts'
import { holdsName, keyOf } from '../../places/spelling.ts'
import type { Located } from '../features/read-features.ts'
import type { Landmark } from '../features/read-tags.ts'

import { describeTown, namesOf } from './describe.ts'
import type { Gazetteer } from './gazetteer.ts'
import { vicinityOf } from './vicinity.ts'

const SAME_JUNCTION_KM = 4
const SAME_REST_AREA_KM = 0.1
const SLIP_ROAD_KM = 1.5
// The look-up by position reads only what is as important as a village.
const IMPORTANCE = { interchange: VILLAGE_IMPORTANCE + 0.4, exit: VILLAGE_IMPORTANCE, 'rest-area': 2.6 }

const INTERCHANGE = /(?:kreuz|dreieck)\b/i
const EXIT_WORDS = ['Ausfahrt', 'Abfahrt', 'Auffahrt', 'Anschlussstelle', 'AS', 'Exit']
const REST_WORDS = ['Raststätte', 'Rastplatz', 'Rasthof', 'Rastanlage', 'Parkplatz', 'Autohof']
const REST_WORD = new RegExp(String.raw`\S*(?:${REST_WORDS.join('|')})\S*`, 'i')

type Site = Located<Landmark>
type Naming = Pick<NewEntry, 'label' | 'names'> & { kind: keyof typeof IMPORTANCE }

/** A junction is one node on each carriageway. Between them lies the road that it serves. */
const mergeNamesakes = (sites: Site[], km: number): Site[] =>
    [...groupBy(sites, ({ name }) => keyOf(name)).values()].flatMap((namesakes) => {
        const byFirst = groupBy(namesakes, (site) => namesakes.find((first) => kmBetween(first, site) <= km) ?? site)
        return [...byFirst].map(([first, group]) => ({ ...first, ...centreOf(group) }))
    })

const interchangeNaming = ({ name, otherNames }: Site): Naming => {
    const written = (crossing: string, fork: string): string =>
        name.replace(/\b(?:(?:autobahn)?kreuz|AK)\b/i, crossing).replace(/\b(?:(?:autobahn)?dreieck|AD)\b/i, fork)
    const forms = [written('Kreuz', 'Dreieck'), written('Autobahnkreuz', 'Autobahndreieck'), written('AK', 'AD')]
    // People say "Kreuz Kamen" for Kamener Kreuz, and the other way round.
    const plain = written('Kreuz', 'Dreieck')
    const turned = [
        plain.replace(/^(\S+)er (Kreuz|Dreieck)$/, '$2 $1'),
        plain.replace(/^(Kreuz|Dreieck) (\S+)$/, '$2er $1'),
    ]
    return { kind: 'interchange', label: name, names: [name, ...forms, ...turned, ...otherNames] }
}

/** An exit is named after a town, which is what that name alone means. */
const exitNaming = ({ name }: Site): Naming => {
    const names = EXIT_WORDS.flatMap((word) => [name, ...name.split('/')].map((part) => `${word} ${part}`))
    return { kind: 'exit', label: name, names }
}

const restAreaNaming = ({ name, otherNames, isMinor = true }: Site): Naming => {
    const label = REST_WORD.test(name) ? name : `${isMinor ? 'Rastplatz' : 'Raststätte'} ${name}`
    const names = REST_WORDS.map((word) => label.replace(REST_WORD, word))
    return { kind: 'rest-area', label, names: [label, ...names, ...otherNames] }
}

const junctionNaming = (site: Site): Naming => {
    if (REST_WORD.test(site.name)) return restAreaNaming(site)
    return INTERCHANGE.test(site.name) ? interchangeNaming(site) : exitNaming(site)
}

export const motorwayEntries = (landmarks: Site[], gazetteer: Gazetteer): NewEntry[] => {
    const restAreas = landmarks.filter(({ kind }) => kind === 'rest-area')
    const restAreasAround = vicinityOf(restAreas)
    // The slip road to a rest area is tagged as a junction too, but has no number.
    const leadsToRestArea = (junction: Site): boolean =>
        junction.isMinor === true &&
        restAreasAround(junction, SLIP_ROAD_KM).some(
            ({ name }) => holdsName(name, junction.name) || holdsName(junction.name, name)
        )
    const junctions = landmarks.filter((site) => site.kind === 'junction' && !leadsToRestArea(site))

    const entryFor = (site: Site, naming: Naming): NewEntry => {
        const town = gazetteer.townAt(site)
        const position = { lat: site.lat, lon: site.lon }
        const detail = describeTown(town, gazetteer)
        return {
            ...naming,
            ...position,
            detail,
            importance: IMPORTANCE[naming.kind],
            towns: namesOf(town),
            surroundings: [],
        }
    }
    return [
        ...mergeNamesakes(junctions, SAME_JUNCTION_KM).map((site) => entryFor(site, junctionNaming(site))),
        ...mergeNamesakes(restAreas, SAME_REST_AREA_KM).map((site) => entryFor(site, restAreaNaming(site))),
    ]
}
