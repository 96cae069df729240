import type { Report, ReportKind, ReportSection, ReportSubtype } from '@motorway-traffic/shared'

import type { RawItem } from './raw-item.ts'

const KIND_OF_TYPE: [RegExp, ReportKind][] = [
    [/CLOSURE|WEIGHT_LIMIT/, 'closure'],
    [/ROADWORKS/, 'roadworks'],
    [/WARNING/, 'warning'],
]
const KIND_OF_LIST: Record<ReportSection, ReportKind> = {
    warnings: 'warning',
    closures: 'closure',
    roadworks: 'roadworks',
}

/** The first that matches decides. A lane that is shut for a breakdown opens again soon, so hazards come before it. */
const WARNING_WORDS: [RegExp, ReportSubtype][] = [
    [/\bUnfall(?:stelle|aufnahme)?\b/, 'accident'],
    [/Baustelle|[Aa]rbeiten\b|erneuerung|nstandsetzung|Fahrbahnmanagement/, 'works'],
    [/Hindernis|Gefahr|defekt|Falschfahrer|Nebel|[Gg]lätte|Sichtbehinderung/, 'hazard'],
    [/gesperrt|[Ss]perrung|verengt|verengung|Verkehrsführung/, 'works'],
    [/Angespannte Verkehrslage|Stillstand|(?:Stockender|Langsamer|Dichter) Verkehr|\bStau\b|Reisezeitverlust/i, 'jam'],
]

const warningSubtype = ({ abnormalTrafficType, description }: RawItem, delayS: number | null): ReportSubtype => {
    const text = description.join('\n')
    const named = WARNING_WORDS.find(([words]) => words.test(text))?.[1]
    const isCongested = abnormalTrafficType !== '' || delayS !== null
    if (named === 'accident' || named === 'works') return named
    return isCongested ? 'jam' : (named ?? 'other')
}

/** A type that we do not know closes the road for everyone, as far as we can tell. */
const closureSubtype = (type: string, onRamp: boolean): ReportSubtype => {
    if (/LOAD|TRUCK|WEIGHT/.test(type)) return 'vehicles'
    return type.includes('ENTRY_EXIT') || (onRamp && type !== 'CLOSURE') ? 'ramp' : 'full'
}

export const readReportType = (
    raw: RawItem,
    list: ReportSection,
    { onRamp, delayS }: Pick<Report, 'onRamp' | 'delayS'>
): Pick<Report, 'kind' | 'subtype'> => {
    const type = raw.display_type
    const kind = KIND_OF_TYPE.find(([pattern]) => pattern.test(type))?.[1] ?? KIND_OF_LIST[list]
    if (kind === 'closure') return { kind, subtype: closureSubtype(type, onRamp) }
    if (kind === 'roadworks') return { kind, subtype: type.includes('SHORT_TERM') ? 'daily' : 'permanent' }
    return { kind, subtype: warningSubtype(raw, delayS) }
}
