import type { Hazard, Report, ReportSubtype, ReportTimes } from '@motorway-traffic/shared'

import { readHazard } from './hazard.ts'
import { phrasesOf } from './phrases.ts'
import { readShutParts } from './shut-parts.ts'
import { readStatedLimits, type StatedLimits } from './stated-limits.ts'
import { withStatedTimes } from './stated-times.ts'

// An accident "im Baustellenbereich", and the clearing up after it, are not works.
const WORKS =
    /[Bb]austelle\b|(?<!Bergungs|Lösch|Reinigungs|[Rr]äum(?:ungs)?|Rettungs)[Aa]rbeiten\b|erneuerung|nstandsetzung|Grünpflege/
const CHANGED_LAYOUT = /Fahrbahnmanagement|verengt|verengung|Verkehrsführung/
const DANGER = /\bGefahr\b|Feuerwehreinsatz|Polizeieinsatz/
const JAM = /Angespannte Verkehrslage|Stillstand|(?:Stockender|Langsamer|Dichter) Verkehr|\bStau\b|Reisezeitverlust/i
// The operator puts one of these coarse classes above the text, also where the text is about works of many months.
const CLASS_LINE = /^Gefahr durch (?:Gegenstände|ein defektes Fahrzeugs) auf der Fahrbahn$/

type WarningFacts = Pick<Report, 'subtype' | 'hazard' | 'shut' | 'inBothDirections' | 'isBlocked'> &
    StatedLimits &
    ReportTimes

const passingSubtype = (text: string, hazard: Hazard | null, isShut: boolean, isCongested: boolean): ReportSubtype => {
    if (hazard === 'accident') return 'accident'
    if (isCongested) return 'jam'
    if (hazard !== null || isShut || DANGER.test(text)) return 'hazard'
    return JAM.test(text) ? 'jam' : 'other'
}

/** Reads the free text of a warning. `times` are those of its formal lines. */
export const readWarning = (
    lines: readonly string[],
    roadId: string,
    times: ReportTimes,
    isCongested: boolean
): WarningFacts => {
    const phrases = phrasesOf(lines, roadId)
    const text = phrases.join('\n')
    const { shut, inBothDirections } = readShutParts(phrases)
    const isBlocked = shut.includes('carriageway')
    const limits = readStatedLimits(phrases)

    const ownHazard = readHazard(phrases.filter((phrase) => !CLASS_LINE.test(phrase)))
    const namesWorks = WORKS.test(lines.join('\n'))
    const isLasting = namesWorks || CHANGED_LAYOUT.test(text) || limits.bansTrucks || limits.maxWeightT !== null
    const isWorks = isLasting && (ownHazard === null || (ownHazard === 'clearing-up' && /austelle\b/.test(text)))
    const hazard = isWorks ? null : readHazard(phrases)
    return {
        subtype: isWorks ? 'works' : passingSubtype(text, hazard, shut.length > 0, isCongested && !isBlocked),
        hazard,
        shut,
        inBothDirections,
        isBlocked,
        ...limits,
        ...withStatedTimes(times, lines, phrases, isCongested || hazard === 'accident'),
    }
}
