import type { Hazard } from '@motorway-traffic/shared'

import { isLifted } from './phrases.ts'

/** The gravest comes first. Whole words only, since the phrases hold place names such as Brandenburg and Feuerbach. */
const HAZARD_WORDS: [RegExp, Hazard][] = [
    [/Falschfahrer|Geisterfahrer/, 'wrong-way-driver'],
    [/\b[Bb]rennende|[a-z]brand\b|(?:^|wegen |durch |nach )Brand\b|Löscharbeiten/, 'fire'],
    [/[Uu]nfall(?:stelle|aufnahme)?\b|[Uu]mgestürzte[rs]? (?!B[aä]um)|[Qq]uerstehende/, 'accident'],
    [/\b[Dd]efekte|[Ll]iegen ?gebliebene|[Uu]nbeleuchtete|Panne|Fahrzeug-Hindernis/, 'breakdown'],
    [/\b(?:Person(?:en)?|Kind(?:er)?|Fußgänger|Fahrradfahrer|Radfahrer) (?:auf|am|neben)\b/, 'people'],
    [/(?<!totes |toten |tote )\b(?:Tiere?|Wild|Hunde?|Pferde?|Kühe|Rinder|Schafe) (?:auf|am|neben)\b/, 'animals'],
    [/Gegenst[aä]nd|[a-z]teile?\b|Ladung|\bHindernis|\btote[sn]? |[Uu]mgestürzte/, 'objects'],
    [
        /[Gg]lätte|Glatteis|Ölspur|\bÖl\b|Flüssigkeit|Aquaplaning|Schnee(?:fall|matsch|verwehung)|Rutschgefahr/,
        'slippery',
    ],
    [/Überflutung|überflutet|Überschwemmung|Hochwasser/, 'flooding'],
    [/\bNebel\b|Sichtbehinderung|Sichtweite/, 'poor-visibility'],
    [/\bSturm\b|[a-z]böen|Seitenwind|Orkan|Unwetter/, 'storm'],
    [/Bergung|Reinigungsarbeiten|[Aa]ufräum|Räumungsarbeiten|Rettungsarbeiten/, 'clearing-up'],
    [/korso|Demonstration|Veranstaltung|Sternfahrt/, 'event'],
]

export const readHazard = (phrases: readonly string[]): Hazard | null => {
    const text = phrases.filter((phrase) => !isLifted(phrase))
    return HAZARD_WORDS.find(([words]) => text.some((phrase) => words.test(phrase)))?.[1] ?? null
}
