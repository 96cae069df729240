import { memoByValue } from '../../../common/memo-by-value.ts'

export const NAMES_REMEMBERED = 30_000

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(' '))

const FILLERS = wordSet('am an auf bei beim das dem den der des die im in ob und vom von vor zu zum zur')
const STREET_WORDS = wordSet('strasse weg platz allee gasse ring')

/** Names and queries both take the long form, so that each way of writing finds the other. */
export const LONG_FORMS: ReadonlyMap<string, string> = new Map(
    Object.entries({
        airport: 'flughafen',
        bf: 'bahnhof',
        bgm: 'burgermeister',
        bhf: 'bahnhof',
        dr: 'doktor',
        hbf: 'hauptbahnhof',
        pl: 'platz',
        prof: 'professor',
        st: 'sankt',
        westf: 'westfalen',
    })
)

export const longFormOf = (word: string): string => LONG_FORMS.get(word) ?? word.replace(/str$/, 'strasse')

/** Lower case, with umlauts written out: keeps Münster apart from Munster. */
export const spelledOut = (text: string): string =>
    text
        .toLowerCase()
        .normalize('NFKD')
        .replace(/(?<=[aou])\u0308/g, 'e')
        .replace(/\p{M}|['’`]/gu, '')
        .replaceAll('ß', 'ss')

/** Makes ü, ue and u one letter. The "ue" of Neuenburg and Lauenburg is no umlaut. */
export const withoutUmlauts = (spelled: string): string => spelled.replace(/(?<=[ao]|(?<![aeq])u)e/g, '')

export const wordsOf = (name: string): string[] =>
    (withoutUmlauts(spelledOut(name)).match(/\p{L}+|\d+/gu) ?? []).map(longFormOf)

/** Equal for all spellings of a name. */
export const keyOf = memoByValue((name: string) => wordsOf(name).join(''), NAMES_REMEMBERED)

export const holdsName = (text: string, name: string): boolean =>
    ` ${wordsOf(text).join(' ')} `.includes(` ${wordsOf(name).join(' ')} `)

export const isNumber = (word: string): boolean => word < 'a'
export const isPostcode = (word: string): boolean => /^\d{5}$/.test(word)

/** A word that people leave out or add without meaning another place. */
export const isSlight = (word: string): boolean =>
    word.length === 1 || FILLERS.has(word) || (isNumber(word) && !isPostcode(word))

export const isStreetWord = (word: string): boolean => STREET_WORDS.has(word)

/** "Frankfurt am Main" and "Frankfurt (Oder)" are both "Frankfurt". */
export const withoutQualifier = (name: string): string =>
    name.replace(/(?<=..)(\s*[(/,]| (-|am|an|auf|bei|im|in|ob|unter|vor) | [a-z]\.).*/, '')
