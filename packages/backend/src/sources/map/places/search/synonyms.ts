import { LONG_FORMS, longFormOf } from '../spelling.ts'

/** English names and everyday short forms, which a map may leave out. */
const EVERYDAY_WORDS = {
    aixlachapelle: 'aachen',
    brunswick: 'braunschweig',
    centralstation: 'hauptbahnhof',
    cleves: 'kleve',
    coblenz: 'koblenz',
    cologne: 'koln',
    constance: 'konstanz',
    ddorf: 'dusseldorf',
    ffm: 'frankfurt',
    hamelin: 'hameln',
    hanover: 'hannover',
    hh: 'hamburg',
    klautern: 'kaiserslautern',
    kudamm: 'kurfurstendamm',
    mainstation: 'hauptbahnhof',
    mgladbach: 'monchengladbach',
    munich: 'munchen',
    nuremberg: 'nurnberg',
    oldb: 'oldenburg',
    ratisbon: 'regensburg',
    saint: 'sankt',
    square: 'platz',
    station: 'bahnhof',
    street: 'strasse',
    trainstation: 'bahnhof',
    treves: 'trier',
    wstr: 'weinstrasse',
}
const SYNONYMS = new Map([...LONG_FORMS, ...Object.entries(EVERYDAY_WORDS)])
const WORDS = [...SYNONYMS.keys()]

export const synonymOf = (word: string): string => SYNONYMS.get(word) ?? longFormOf(word)

export const synonymsBegunBy = (prefix: string): string[] =>
    WORDS.filter((word) => word !== prefix && word.startsWith(prefix)).map(synonymOf)
