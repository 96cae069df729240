import { LONG_FORMS, longFormOf } from '../spelling.ts'

/** English has names of its own for few German places, and a map may leave them out. */
const EVERYDAY_WORDS = {
    aixlachapelle: 'aachen',
    brunswick: 'braunschweig',
    centralstation: 'hauptbahnhof',
    cleves: 'kleve',
    coblenz: 'koblenz',
    cologne: 'koln',
    constance: 'konstanz',
    ffm: 'frankfurt',
    hamelin: 'hameln',
    hanover: 'hannover',
    mainstation: 'hauptbahnhof',
    munich: 'munchen',
    nuremberg: 'nurnberg',
    ratisbon: 'regensburg',
    saint: 'sankt',
    square: 'platz',
    station: 'bahnhof',
    street: 'strasse',
    trainstation: 'bahnhof',
    treves: 'trier',
}
const SYNONYMS = new Map([...LONG_FORMS, ...Object.entries(EVERYDAY_WORDS)])
const WORDS = [...SYNONYMS.keys()]

export const synonymOf = (word: string): string => SYNONYMS.get(word) ?? longFormOf(word)

export const synonymsBegunBy = (prefix: string): string[] =>
    WORDS.filter((word) => word !== prefix && word.startsWith(prefix)).map(synonymOf)
