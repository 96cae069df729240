import type { Report, ReportKind, ReportSection, ReportSubtype } from '@motorway-traffic/shared'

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

export const readKind = (type: string, list: ReportSection): ReportKind =>
    KIND_OF_TYPE.find(([pattern]) => pattern.test(type))?.[1] ?? KIND_OF_LIST[list]

/** A type that we do not know closes the road for everyone, as far as we can tell. */
const closureSubtype = (type: string, onRamp: boolean): ReportSubtype => {
    if (/LOAD|TRUCK|WEIGHT/.test(type)) return 'vehicles'
    return type.includes('ENTRY_EXIT') || (onRamp && type !== 'CLOSURE') ? 'ramp' : 'full'
}

/** For closures and roadworks. A warning's subtype is in its text. */
export const readSubtype = (type: string, { kind, onRamp }: Pick<Report, 'kind' | 'onRamp'>): ReportSubtype => {
    if (kind === 'closure') return closureSubtype(type, onRamp)
    return type.includes('SHORT_TERM') ? 'daily' : 'permanent'
}
