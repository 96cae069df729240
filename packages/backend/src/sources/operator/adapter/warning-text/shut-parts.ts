import { type Report, type ShutPart, shutPartSchema } from '@motorway-traffic/shared'

import { LIFTED } from './phrases.ts'

const SHUT =
    /[Gg]esperrt|[Bb]lockiert|^Sperrung$|(?<!der |einer |nach |keine )\b(?:Voll|Komplett|Total|Strecken|\S*[Ff]ahr(?:bahn|streifen))sperr(?:e|ung)\b/
const PART_SHUT = /^(?:\S+ )?Sperrung de[rs] |geschlossen$/
const NOT_OUR_ROAD = /Gegen(?:fahrbahn|richtung)|Rettungsgasse|\b(?:nicht|droht|möglich|geplant)\b/
const PASSABLE =
    /vorbei(?:ge|ge?fahr|$)|Verkehr (?:fließt|läuft)|über die Gegenfahrbahn|passierbar|(?<!nicht )befahrbar/

/** "gesperrt für LKW", but not "gesperrt für die Dauer der Löscharbeiten". */
export const FOR_SOME_VEHICLES =
    /\bfür (?:den |alle )?(?:LKW|Lkw|Last|Schwer|Gefahrgut|Gespanne|Wohn|Busse|Motorr|\S*(?:[Ff]ahrzeuge|Kfz|KFZ) (?:über|ab|mit))/

const SIDE_PLACE = '(?:Ausfahrt|Einfahrt|Anschlussstelle|Rastplatz|Raststätte|Parkplatz|AS)'
// The first phrase begins with the place, whose "Ausfahrt" or "Rastplatz" only marks a spot on the carriageway.
const PLACE_MARK = new RegExp(
    `zwischen .+? und (?:${SIDE_PLACE} )?|(?:in Höhe|ab|vor|hinter) (?:de[mr] )?${SIDE_PLACE} `
)

const WHOLE_WIDTH =
    /(?:Richtungs|Haupt)fahrbahn|(?:[Aa]lle[nr]?|[Bb]eider?) (?:\S+ )?(?:Fahrstreifen|Fahrspuren|Spuren)/
const LANE = /Fahrstreifen|Fahrspur|Überholspur|\bSpur(?:en)?\b|\bFS\b|teilweise|halbseitig/
const SHOULDER = /Stand(?:streifen|spur)|Seitenstreifen/
const LANE_WORDS: [RegExp, ShutPart][] = [
    [/\b[Ll]ink(?:e[rsn]?|s)\b|Überholspur/, 'left-lane'],
    [/\b[Mm]ittlere/, 'middle-lane'],
    [/\b[Rr]echt(?:e[rsn]?|s)\b/, 'right-lane'],
]
const REST_AREA = /Rastplatz|Raststätte|Rastanlage|Parkplatz|\bPP\b|\bPWC\b/
const SIDE_ROAD = /Parallelfahrbahn|Nebenfahrbahn|Verteilerfahrbahn|Verbindungs(?:fahrbahn|rampe)|Überleitung|Tangente/
const EXIT = /\b(?:Aus|Ab)(?:fahrt|- und)|Verzögerungsstreifen/
const ENTRY = /\b(?:Ein|Auf|Zu)(?:fahrt|- und)|Beschleunigungsstreifen/
const JUNCTION = /Anschlussstelle|\bAS\b/

const sideRoadsIn = (phrase: string): ShutPart[] => {
    if (REST_AREA.test(phrase)) return ['rest-area']
    if (SIDE_ROAD.test(phrase)) return ['side-road']
    const [isExit, isEntry] = [EXIT.test(phrase), ENTRY.test(phrase)]
    if (isExit !== isEntry) return [isExit ? 'exit' : 'entry']
    return isExit || JUNCTION.test(phrase) ? ['exit', 'entry'] : []
}

const lanesIn = (phrase: string): ShutPart[] => {
    const shoulder: ShutPart[] = SHOULDER.test(phrase) ? ['shoulder'] : []
    if (!LANE.test(phrase)) return shoulder
    const named = LANE_WORDS.filter(([words]) => words.test(phrase)).map(([, lane]) => lane)
    return named.length > 0 ? [...named, ...shoulder] : ['lane', ...shoulder]
}

const partsNamedIn = (phrase: string): ShutPart[] => {
    if (WHOLE_WIDTH.test(phrase)) return ['carriageway']
    const lanes = lanesIn(phrase)
    return lanes.length > 0 ? lanes : sideRoadsIn(phrase)
}

/** A bare "gesperrt" shuts the place that the text begins with, which may itself be a slip road. */
const wholePlaceOf = (phrases: readonly string[]): ShutPart[] => {
    const place = phrases.find((phrase) => /^[^:]*\bRichtung /.test(phrase)) ?? ''
    const sideRoads = /zwischen |in Höhe /.test(place) ? [] : sideRoadsIn(place.replace(/ Richtung \S+/, ''))
    return sideRoads.length > 0 ? sideRoads : ['carriageway']
}

const partsShutBy = (phrase: string, wholePlace: ShutPart[]): ShutPart[] => {
    if (FOR_SOME_VEHICLES.test(phrase) || NOT_OUR_ROAD.test(phrase)) return []
    const named = partsNamedIn(phrase.replace(PLACE_MARK, ''))
    if (SHUT.test(phrase)) return named.length > 0 ? named : wholePlace
    return PART_SHUT.test(phrase) ? named : []
}

const partsOpenedBy = (phrase: string, wholePlace: ShutPart[]): ShutPart[] => {
    const named = partsNamedIn(phrase.replace(PLACE_MARK, ''))
    if (named.length > 0) return named
    return /[Ss]perr|[Ff]ahrbahn|Strecke|^wieder /.test(phrase) ? wholePlace : []
}

export const readShutParts = (phrases: readonly string[]): Pick<Report, 'shut' | 'inBothDirections'> => {
    const wholePlace = wholePlaceOf(phrases)
    const parts = new Set<ShutPart>()
    for (const phrase of phrases) {
        if (LIFTED.test(phrase)) for (const part of partsOpenedBy(phrase, wholePlace)) parts.delete(part)
        else for (const part of partsShutBy(phrase, wholePlace)) parts.add(part)
    }
    if (phrases.some((phrase) => PASSABLE.test(phrase) && !LIFTED.test(phrase)) && parts.delete('carriageway')) {
        if (parts.size === 0) parts.add('lane')
    }
    return {
        shut: shutPartSchema.options.filter((part) => parts.has(part)),
        inBothDirections:
            parts.size > 0 && phrases.some((phrase) => /[Bb]eiden? (?:Fahrt)?[Rr]ichtung|beidseitig/.test(phrase)),
    }
}

/** Whether the phrase is about a lane or a slip road, so that its limit does not hold for the whole road. */
export const namesOnlyAPart = (phrase: string): boolean =>
    partsNamedIn(phrase.replace(PLACE_MARK, '')).some((part) => part !== 'carriageway')
