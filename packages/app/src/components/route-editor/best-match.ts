import type { Place } from '@motorway-traffic/shared'

// From about 80,000 and 2,500 people.
const IMPORTANCE = { city: 5.5, town: 4 }

/** Every town has its Hauptstraße and its Altstadt. */
const needsItsTown = ({ kind }: Place): boolean => kind === 'street' || kind === 'address' || kind === 'district'

const letterCount = (name: string): number =>
    name
        .normalize('NFC')
        .replace(/stra(ß|ss)e/gi, 'str')
        .replace(/[\s\d.,-]/g, '').length

const wordsOf = (text: string): string[] =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/([aou])e/g, '$1')
        .replaceAll('ß', 'ss')
        .match(/[a-z\d]+/g) ?? []

/** Not from part of its name ("Paris" is not Pariser Platz), nor among namesakes without a town. */
const isClearStreet = (query: string, street: Place, others: readonly Place[]): boolean => {
    // One letter more is a house number's, as in 12a.
    const needed = others.some(({ label }) => label === street.label) ? 2 : 0
    return letterCount(query) - letterCount(street.label) >= needed
}

/**
 * Only a city is guessed from a beginning or a slip: "Wien" is not Wienhausen, nor "Zürich" Aurich. And a village
 * takes a second word, such as its postcode, as there are hamlets named Prag and Salzburg.
 */
const isClearName = (query: string, { kind, label, detail, importance }: Place): boolean => {
    const [typed, known] = [wordsOf(query), wordsOf(`${label} ${detail}`)]
    const [hasWholeWord, hasSecondWord] = [typed.some((word) => known.includes(word)), typed.length > 1]
    if (kind !== 'town') return hasWholeWord || hasSecondWord
    if (importance >= IMPORTANCE.city) return true
    return hasWholeWord && (importance >= IMPORTANCE.town || hasSecondWord)
}

/** The place that a typed name means when no suggestion was picked. */
export const bestMatch = (query: string, [best, ...others]: readonly Place[]): Place | 'noMatch' | 'ambiguous' => {
    if (best === undefined) return 'noMatch'
    if (best.kind === 'coordinates') return best
    const isClear = needsItsTown(best) ? isClearStreet(query, best, others) : isClearName(query, best)
    return isClear ? best : 'ambiguous'
}

/** The name to show where the detail line is not, as on the result and in the saved routes. */
export const fullName = (place: Place): string => {
    const [town = ''] = place.detail.split(' · ')
    return needsItsTown(place) && !place.label.includes(town) ? `${place.label}, ${town}` : place.label
}
