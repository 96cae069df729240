import { distanceBetween, type Place, type PlacesAnswer, REGION_NAMES } from '@motorway-traffic/shared'

import { plainWords } from '../../lib/plain-words'

// From about 80,000 and 2,500 people.
const IMPORTANCE = { city: 5.5, town: 4 }
/** A namesake with a fifth of the people is meant too often to guess. */
const RIVAL_IMPORTANCE_GAP = 0.7
/** Pieces of one street or town lie closer than this. */
const SAME_PLACE_M = 3000
const OTHER_CITY_M = 50_000
const IN_ANY_CITY = ['airport', 'bahnhof', 'flughafen', 'flugplatz', 'hauptbahnhof', 'hbf']
const REGIONS = new Set(REGION_NAMES.map((name) => plainWords(name).join()))
const ENDING_LETTERS = 3
const POSTCODE = /\b\d{5}\b/

/** Every town has its Hauptstraße and its Altstadt. */
const needsItsTown = ({ kind, motorwayKind }: Place): boolean =>
    motorwayKind === undefined && (kind === 'street' || kind === 'address' || kind === 'district')

const letterCount = (name: string): number =>
    name
        .normalize('NFC')
        .replace(/stra(ß|ss)e/gi, 'str')
        .replace(/[\s\d.,-]/g, '').length

const wordsOf = ({ label, detail }: Place): string[] => plainWords(`${label} ${detail}`)

/** "Bad Homburg vor der Höhe" and "Homburg (Saar)" are both called Homburg. */
const calledName = (town: string): string => town.replace(/^Bad /, '').replace(/\s*[(/,].*| [a-z].*/, '')

const nameOf = ({ kind, label }: Place): string => (kind === 'town' ? calledName(label) : label)

const townOf = ({ detail }: Place): string => detail.split(' · ')[0] ?? ''

const isSettlement = ({ kind }: Place): boolean => kind === 'town' || kind === 'district'

/** As far as the typed words go, so "Hauptbahnhof" alone makes those of all cities namesakes. */
const areNamesakes = (typed: string[], best: Place, other: Place): boolean => {
    if (best.kind !== other.kind && !(isSettlement(best) && isSettlement(other))) return false
    if (nameOf(other) === nameOf(best)) return true
    return (
        (best.kind === 'station' || best.kind === 'airport') &&
        !typed.some((word) => wordsOf(best).includes(word)) &&
        distanceBetween(other, best) > OTHER_CITY_M
    )
}

/** Another place of the same name, about as likely, that nothing typed rules out. */
const isRival = (query: string, best: Place, other: Place): boolean => {
    const typed = plainWords(query).filter((word) => !IN_ANY_CITY.includes(word))
    const has = (place: Place, word: string): boolean => wordsOf(place).some((each) => each.startsWith(word))
    const isInTypedTown = (place: Place): boolean =>
        plainWords(calledName(townOf(place).replace(POSTCODE, ''))).every((word) => typed.includes(word))
    const isRuledOut =
        // The search has favoured what lies near a postcode, which the detail does not always show.
        POSTCODE.test(query) ||
        typed.some((word) => word.length > 2 && has(best, word) && !has(other, word)) ||
        (needsItsTown(best) && isInTypedTown(best) && !isInTypedTown(other))
    return (
        areNamesakes(typed, best, other) &&
        other.importance > best.importance - RIVAL_IMPORTANCE_GAP &&
        distanceBetween(other, best) > SAME_PLACE_M &&
        !isRuledOut
    )
}

/** People leave umlauts out, so the search puts Münster before Munster, though that is just what was typed. */
const isOutranked = (query: string, best: Place, other: Place): boolean => {
    const isAsTyped = (place: Place): boolean => nameOf(place).toLowerCase() === query.trim().toLowerCase()
    return other.kind === 'town' && other.importance >= IMPORTANCE.town && isAsTyped(other) && !isAsTyped(best)
}

/** "Baden" is a district's whole name, and yet as likely short for Baden-Baden. */
const isOvershadowed = (query: string, best: Place, other: Place): boolean =>
    best.kind === 'district' &&
    other.kind === 'town' &&
    other.importance >= IMPORTANCE.town &&
    plainWords(query).every((word) => plainWords(nameOf(other)).includes(word))

const withShortEnding = (name: string): string =>
    plainWords(name)
        .join('')
        .replace(/strasse/g, 'str')
        .replace(/platz/g, 'pl')

/** Not from part of its name ("Kiel Förde" is not Fördestraße), nor among namesakes without a town. */
const isClearStreet = (query: string, street: Place, others: readonly Place[]): boolean => {
    if (
        street.kind === 'street' &&
        !withShortEnding(query).includes(withShortEnding(street.label).slice(-ENDING_LETTERS))
    )
        return false
    // One letter more is a house number's, as in 12a.
    const needed =
        others.some(({ kind, label }) => kind === street.kind && label === street.label) && !POSTCODE.test(query)
            ? 2
            : 0
    return letterCount(query) - letterCount(street.label) >= needed
}

/**
 * Only a city is guessed from a beginning or a slip: "Wienh" is not yet Wienhausen. And a village takes a second word
 * that fits it, such as its postcode, as there are hamlets named Amerika and Kalifornien.
 */
const isClearName = (query: string, place: Place): boolean => {
    const typed = plainWords(query)
    const knownWords = typed.filter((word) => wordsOf(place).includes(word)).length
    if (place.kind !== 'town') return knownWords > 0 || typed.length > 1
    if (place.importance >= IMPORTANCE.city) return true
    // "Holstein" is not Reinfeld (Holstein).
    const addition = plainWords(place.label).filter((word) => !plainWords(nameOf(place)).includes(word))
    if (typed.every((word) => addition.includes(word))) return false
    return knownWords >= (place.importance >= IMPORTANCE.town ? 1 : 2)
}

/** The place that a typed name means when no suggestion was picked. */
export const matchTypedName = (
    query: string,
    { items: [best, ...others], abroad }: Pick<PlacesAnswer, 'items' | 'abroad'>
): Place | 'noMatch' | 'ambiguous' | 'abroad' => {
    if (abroad !== undefined) return 'abroad'
    if (best === undefined) return 'noMatch'
    if (best.kind === 'coordinates') return best
    // There is a Sauerland in Wiesbaden and a Sachsen near Ansbach.
    if (REGIONS.has(plainWords(query).join())) return 'ambiguous'
    const isClear = needsItsTown(best) ? isClearStreet(query, best, others) : isClearName(query, best)
    const isInDoubt = others.some((other) =>
        [isRival, isOutranked, isOvershadowed].some((is) => is(query, best, other))
    )
    return isClear && !isInDoubt ? best : 'ambiguous'
}

/** The name to show where the detail line is not, as on the result and in the saved routes. */
export const fullName = (place: Place): string => {
    if (place.qualifier !== undefined) return `${place.label} (${place.qualifier})`
    const town = townOf(place)
    return needsItsTown(place) && !place.label.includes(town) ? `${place.label}, ${town}` : place.label
}
