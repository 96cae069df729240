import { toRoadId } from '@motorway-traffic/shared'

import { isFormalLine } from '../clean-text.ts'

const MAX_LINE_LENGTH = 3000
const MAX_PHRASES = 200

const TIME_LINE = /^(?:Beginn|Ende|Zeitraum):/
// Its names would read as words: "nach Abfahrt von der A8". A hazard may follow on the same line.
const PLACE_LINE =
    /^(?:Von )?(?:Abfahrt von der |Auffahrt auf die )?[A-Z]{1,3} ?\d+[a-z]?: (?:km |A[SKD] |[^,]* -> )(?!.*gesperrt).*?(?=Gefahr durch|$)/
// With another road's number it only explains a jam.
const CLOSED_ROAD = /(?:Vollsperrung|Sperrung(?= der A ?\d+ in )) der (A ?\d+)/g
// "ca." and initials end no sentence. A remark may follow "gesperrt" with no mark at all.
const SENTENCE_END = /(?<=\p{L}{3}|\d{4}|\))[.!](?: |$)|(?<=gesperrt|fahrbahn blockiert) (?=\p{Lu})/u
// These belong to the phrase before them: ", für LKW", "Freitag, 18 Uhr" and "linker, mittlerer und rechter".
const PHRASE_END = /(?<!\blinker|\brechter), (?!für (?!.*\bkein)|(?:ca\. )?[\d.:]+ Uhr|(?:den )?\d+\.\d+\.)|; | \(|\)/
// Prose tells of what is planned, often on another road or day: "Ab Freitag wird die Brücke gesperrt".
const ANNOUNCEMENT =
    /\b(?:wird|werden|muss|müssen|soll|sollen) (?![^,]{0,80}ge(?!sperrt)\p{L}+(?:t|en),).{0,300}?gesperrt/gu
const LATER =
    /\b(?:[Aa]b|[Vv]o[nm]|[Aa]m) (?:dem )?(?:\d|\p{L}+tag|Mittwoch)|[Mm]orgen|Wochenende|Nacht|kommende|nächste/u

const withoutAnnouncement = (sentence: string): string =>
    LATER.test(sentence) ? sentence.replace(ANNOUNCEMENT, '') : sentence

/** A warning is a list of set phrases: between commas in 2025, and behind dashes in 2026. */
export const phrasesOf = (lines: readonly string[], roadId: string): string[] =>
    lines
        .filter((line) => !TIME_LINE.test(line))
        .map((line) => line.slice(0, MAX_LINE_LENGTH).replace(PLACE_LINE, ''))
        .map((line) =>
            line.replace(CLOSED_ROAD, (words, id: string) => (toRoadId(id) === roadId ? 'Vollsperrung' : words))
        )
        .flatMap((line) => line.split(SENTENCE_END))
        .flatMap((sentence) => withoutAnnouncement(sentence).split(PHRASE_END))
        .map((phrase) => phrase.replace(/^- |\.$/g, '').trim())
        .filter((phrase) => phrase !== '' && isFormalLine(phrase))
        .slice(0, MAX_PHRASES)

export const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map(({ source }) => source).join('|'))

const OVER = anyOf(
    /[Aa]uf(?:gehoben|hebung)|freigegeben|\bgeräumt|beendet|Entwarnung|besteht nicht/,
    /\bwieder (?:frei|offen|befahrbar|passierbar|geöffnet)|nicht mehr(?! befahrbar| passierbar| möglich)/
)
const NOT_YET = /\bnicht (?!mehr)|\b(?:wird|werden|soll|bis|sobald|voraussichtlich|in Kürze)\b|\bab \d/

/** Whether the phrase says that something is over. */
export const isLifted = (phrase: string): boolean => OVER.test(phrase) && !NOT_YET.test(phrase)
