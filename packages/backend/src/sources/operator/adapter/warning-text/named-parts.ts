import type { ShutPart } from '@motorway-traffic/shared'

const SIDE_PLACE = '(?:Ausfahrt|Einfahrt|Anschlussstelle|Rastplatz|Raststätte|Parkplatz|AS)'
// The first phrase begins with the place, whose "Ausfahrt" or "Rastplatz" only marks a spot on the carriageway.
const PLACE_MARK = new RegExp(
    `zwischen .+? und (?:${SIDE_PLACE} )?|(?:in Höhe|ab|an|vor|hinter|bis) (?:de[mr] |zu[mr] )?${SIDE_PLACE} `
)

const CARRIAGEWAY = /(?:Richtungs|Haupt)fahrbahn/
const WHOLE_WIDTH =
    /(?<!der )Richtungsfahrbahn (?:gesperrt|blockiert)|\b(?:[Aa]lle|[Bb]eide|[Ss]ämtliche)[nr]? (?:\d |zwei |drei |vier )?(?:Fahrstreifen|Fahrspur|Spuren)/
const LANE =
    /[Ff]ahrstreifen|Fahrspur|Überhol(?:spur|streifen)|\bSpur(?:en)?\b|\bFS\b|teilweise|Teilsperr|(?:halb|ein)seitig/
const SHOULDER = /Stand(?:streifen|spur)|Seitenstreifen|Pannenstreifen/
const LANE_WORDS: [RegExp, ShutPart][] = [
    [/\b[Ll]ink(?:e[rsn]?|s)\b|Überhol/, 'left-lane'],
    [/\b[Mm]ittlere/, 'middle-lane'],
    [/\b[Rr]echt(?:e[rsn]?|s)\b|Hauptfahrstreifen/, 'right-lane'],
]
const REST_AREA = /Rastplatz|Raststätte|Rastanlage|Rasthof|Parkplatz|Tankstelle|\bPP\b|\bPWC\b/
const SIDE_ROAD =
    /(?:Parallel|Neben|Verteiler|Verbindungs)fahrbahn|Überleitung|Tangente|(?:[Rr]ampe|Verbindung|Überfahrt) (?:zu|auf|von)|Verbindungsrampe/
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

/** The parts of the road that a phrase is about. */
export const partsNamedIn = (wholePhrase: string): ShutPart[] => {
    const phrase = wholePhrase.replace(PLACE_MARK, '')
    if (WHOLE_WIDTH.test(phrase)) return ['carriageway']
    const lanes = lanesIn(phrase)
    if (lanes.length > 0) return lanes
    const sideRoads = sideRoadsIn(phrase)
    // "Ausfahrt der Richtungsfahrbahn Kiel" is the exit alone.
    const isCarriagewayToo = sideRoads.length === 0 || /fahrbahn (?:und|sowie) |(?:und|sowie) \S+fahrbahn/.test(phrase)
    return CARRIAGEWAY.test(phrase) && isCarriagewayToo ? ['carriageway', ...sideRoads] : sideRoads
}

/** A bare "gesperrt" shuts the place that the text begins with, which may itself be a slip road. */
export const wholePlaceOf = (phrases: readonly string[]): ShutPart[] => {
    const place = phrases.find((phrase) => /^[^:]*\bRichtung /.test(phrase)) ?? ''
    const sideRoads = /zwischen |in Höhe /.test(place) ? [] : sideRoadsIn(place.replace(/ Richtung \S+/, ''))
    return sideRoads.length > 0 ? sideRoads : ['carriageway']
}
