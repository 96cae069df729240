import type { Place } from '@motorway-traffic/shared'

/** Every town has its Hauptstraße and its Altstadt. */
const needsItsTown = ({ kind }: Place): boolean => kind === 'street' || kind === 'address' || kind === 'district'

const letterCount = (name: string): number =>
    name
        .normalize('NFC')
        .replace(/stra(ß|ss)e/gi, 'str')
        .replace(/[\s\d.,-]/g, '').length

/**
 * The place that a typed name means when no suggestion was picked. Of towns the most important is a fair guess.
 * A street is not guessed from part of its name ("Paris" is not Pariser Platz), nor among namesakes without a town.
 */
export const bestMatch = (query: string, [best, ...others]: readonly Place[]): Place | 'noMatch' | 'ambiguous' => {
    if (best === undefined) return 'noMatch'
    if (!needsItsTown(best)) return best
    const lettersBeyondName = letterCount(query) - letterCount(best.label)
    // One letter more is a house number's, as in 12a.
    const needed = others.some(({ label }) => label === best.label) ? 2 : 0
    return lettersBeyondName < needed ? 'ambiguous' : best
}

/** The name to show where the detail line is not, as on the result and in the saved routes. */
export const fullName = (place: Place): string => {
    const [town = ''] = place.detail.split(' · ')
    return needsItsTown(place) && !place.label.includes(town) ? `${place.label}, ${town}` : place.label
}
