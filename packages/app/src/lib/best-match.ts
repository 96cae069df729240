import type { Place } from '@motorway-traffic/shared'

const lettersOf = (name: string): string =>
    name
        .toLowerCase()
        .normalize('NFC')
        .replace(/stra(ß|ss)e/g, 'str')
        .replace(/[\s\d.,-]/g, '')

/**
 * The place that a typed name means when no suggestion was picked. Of towns that share a name the largest is a fair
 * guess; of a country's many "Hauptstraße" none is, unless the text says more than the name.
 */
export const bestMatch = (query: string, [best, ...others]: readonly Place[]): Place | 'noMatch' | 'ambiguous' => {
    if (best === undefined) return 'noMatch'
    if (best.kind !== 'street' && best.kind !== 'address') return best
    const hasNamesake = others.some(({ label }) => label === best.label)
    return hasNamesake && lettersOf(query).length <= lettersOf(best.label).length + 1 ? 'ambiguous' : best
}
