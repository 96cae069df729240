import { isFormalLine } from '../clean-text.ts'

const MAX_LINE_LENGTH = 3000
const MAX_PHRASES = 200

const TIME_LINE = /^(?:Beginn|Ende|Zeitraum):/
// Its names would read as words: "nach Abfahrt von der A8". A hazard may follow on the same line.
const PLACE_LINE =
    /^(?:Von )?(?:Abfahrt von der |Auffahrt auf die )?[A-Z]{1,3} ?\d+[a-z]?: (?:km |A[SKD] |[^,]* -> )(?!.*gesperrt).*?(?=Gefahr durch|$)/
// "ca." and initials end no sentence.
const SENTENCE_END = /(?<=\p{L}{3}|\d{4}|\))[.!](?: |$)/u
// ", für LKW" belongs to the phrase before it.
const PHRASE_END = /, (?!für )|; | \(|\)/
// Prose tells of what is planned, often on another road or day: "Ab Freitag wird die Brücke gesperrt".
const ANNOUNCEMENT =
    /(?<!Verkehr )\b(?:wird|werden|wurde|muss|müssen|soll|sollen) (?!gebeten).{0,300}?(?<!, Richtungsfahrbahn )gesperrt/g

/** A warning is a list of set phrases: between commas in 2025, and behind dashes in 2026. */
export const phrasesOf = (lines: readonly string[]): string[] =>
    lines
        .filter((line) => !TIME_LINE.test(line))
        .map((line) => line.slice(0, MAX_LINE_LENGTH).replace(PLACE_LINE, ''))
        .flatMap((line) => line.split(SENTENCE_END))
        .flatMap((sentence) => sentence.replace(ANNOUNCEMENT, '').split(PHRASE_END))
        .map((phrase) => phrase.replace(/^- |\.$/g, '').trim())
        .filter((phrase) => phrase !== '' && isFormalLine(phrase))
        .slice(0, MAX_PHRASES)

/** Words that say that something is over. */
export const LIFTED =
    /aufgehoben|\bwieder (?:frei|offen|befahrbar|geöffnet)|freigegeben|nicht mehr|\bgeräumt|beendet|besteht nicht/
