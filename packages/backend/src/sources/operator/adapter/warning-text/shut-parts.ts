import { type Report, type ShutPart, shutPartSchema } from '@motorway-traffic/shared'

import { partsNamedIn, wholePlaceOf } from './named-parts.ts'
import { anyOf, isLifted } from './phrases.ts'

const SHUT = anyOf(
    /[Gg]esperrt|[Bb]lockiert/,
    /(?:Voll|Komplett|Total|Teil|Strecken|Tunnel|Brücken|bahn|streifen|[Ss]pur)sperr(?:e|ung)\b|^(?:\S+e |Dauer der )?Sperrung\b/,
    /(?:nicht (?:mehr )?|[Uu]n)(?:befahrbar|passierbar)|[Kk]eine? Durch(?:fahrt|kommen)|fahrt nicht möglich/,
    /Verkehr (?:wird )?(?:\S+ )?angehalten|(?:Tunnel|röhre|Brücke|Autobahn|[Ff]ahrbahn|Straße|Strecke) geschlossen/
)
/** A closure that is over, that may come, or that is elsewhere and only explains a jam. */
const NOT_HERE_AND_NOW = anyOf(
    /\b(?:(?<!Dauer |vor )der|einer|nach|[Kk]eine|[Dd]ie(?= Sperr)|vora\S+gegangenen?r?|vorherigen?r?) \S*[Ss]perr(?:e|ung)\b/,
    /[Ss]perrung (?:auf |in )?der [ABL] ?\d/,
    /\bnicht (?:\S+ )?(?:gesperrt|blockiert)|\b(?:war|waren|droht|geplant)\b|[Ss]perr\S* möglich/,
    /Rettungsgasse|Radweg|Gehweg|Mittelstreifen|(?:Bundes|Landes|Kreis)straße (?:\S+ )?gesperrt|Umleitungsstrecke/
)
const OTHER_SIDE = /Gegen(?:fahrbahn|richtung)/
const BOTH_SIDES = /[Bb]eiden? (?:(?:Fahrt)?[Rr]ichtung|Fahrbahnen|\S*[Rr]öhren)|beidseitig/
const PASSABLE = anyOf(
    /vorbei(?:ge|ge?fahr|$)|Verkehr (?:fließt|läuft)|\b(?:passierbar|befahrbar)/,
    /Verkehr .*über (?:die Gegenfahrbahn|die Parallelfahrbahn|den Standstreifen|den Seitenstreifen)/
)
const NOT_PASSING = /\b(?:nicht|[Kk]ein\S*)\b|Umleitung|Rettungs| ab$/

/** "gesperrt für LKW", but not "gesperrt für die Dauer der Löscharbeiten". */
export const FOR_SOME_VEHICLES =
    /\bfür (?:\p{Ll}+ )?(?:LKW|Lkw|Last\S*(?:wagen|verkehr|züge)\b|Schwer(?:last)?(?:verkehr|transport)|Gefahrgut|Gespanne|Wohn|Busse|Motorr|\S+ (?:über \d|ab [\d,.]+ ?[tTm]|mit (?:Anh|mehr|eine)))|(?:LKW|Lkw)-Sperr/u

const NAMED_LANES: ShutPart[] = ['left-lane', 'middle-lane', 'right-lane']

const partsShutBy = (phrase: string, wholePlace: ShutPart[]): ShutPart[] => {
    if (FOR_SOME_VEHICLES.test(phrase) || NOT_HERE_AND_NOW.test(phrase)) return []
    const named = partsNamedIn(phrase)
    if (OTHER_SIDE.test(phrase) && !/und (?:die )?Gegen/.test(phrase)) return []
    if (named.length === 0) return SHUT.test(phrase) ? wholePlace : []
    return SHUT.test(phrase) || phrase.endsWith('geschlossen') ? named : []
}

const partsOpenedBy = (phrase: string, wholePlace: ShutPart[]): readonly ShutPart[] => {
    if (/Meldung|Entwarnung|[Aa]lle Sperrungen/.test(phrase)) return shutPartSchema.options
    if (OTHER_SIDE.test(phrase)) return []
    const named = partsNamedIn(phrase)
    if (named.length > 0) return named
    return /[Ss]perr|[Ff]ahrbahn|Strecke|Tunnel|Autobahn|^wieder /.test(phrase) ? wholePlace : []
}

const letsTrafficPass = (phrase: string): boolean =>
    isLifted(phrase)
        ? !OTHER_SIDE.test(phrase) &&
          /wieder/.test(phrase) &&
          partsNamedIn(phrase).some((part) => part.endsWith('lane'))
        : PASSABLE.test(phrase) && !NOT_PASSING.test(phrase)

/** "in beiden Richtungen" often stands in the first phrase, with the place, and then holds for all that follows. */
const saysBothSides = (phrase: string): boolean =>
    BOTH_SIDES.test(phrase)
        ? SHUT.test(phrase) || !/Stau|Behinderung/.test(phrase)
        : OTHER_SIDE.test(phrase) && SHUT.test(phrase) && !NOT_HERE_AND_NOW.test(phrase)

export const readShutParts = (phrases: readonly string[]): Pick<Report, 'shut' | 'inBothDirections'> => {
    const wholePlace = wholePlaceOf(phrases)
    const parts = new Set<ShutPart>()
    for (const phrase of phrases) {
        if (isLifted(phrase)) for (const part of partsOpenedBy(phrase, wholePlace)) parts.delete(part)
        else for (const part of partsShutBy(phrase, wholePlace)) parts.add(part)
    }
    if (NAMED_LANES.every((lane) => parts.has(lane))) parts.add('carriageway')

    if (phrases.some(letsTrafficPass) && parts.delete('carriageway') && parts.size === 0) parts.add('lane')
    return {
        shut: shutPartSchema.options.filter((part) => parts.has(part)),
        inBothDirections: parts.size > 0 && phrases.some((phrase) => !isLifted(phrase) && saysBothSides(phrase)),
    }
}
