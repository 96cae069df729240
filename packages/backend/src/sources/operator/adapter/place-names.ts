import type { Report } from '@motorway-traffic/shared'

import { firstMatch, toPositiveNumber } from './clean-text.ts'
import type { RawItem } from './raw-item.ts'

const ROAD = String.raw`[A-Z]{1,3} ?\d+[a-z]?`
const OFFSET = String.raw`(?:[\d.,]+ km (?:vor|hinter) )?`
const RAMP = '(?:Abfahrt von der|Auffahrt auf die)'
const MAX_NAME_LENGTH = 80
// Up to this length one junction places a report, and the lay-by at its other end adds nothing.
const SHORT_STRETCH_M = 5000

const RAMP_LINE = new RegExp(`^(?:${RAMP} ${ROAD}|Von (?:${ROAD}:|${RAMP}|Zufahrtsstraße) )`)
const MAIN_LINE = new RegExp(`^${ROAD}: `)
const RAMP_JUNCTION = new RegExp(`${RAMP} ${ROAD}[^:]{0,30}: (.+?)(?: \\((?:aus|in) Richtung | nach |$)`)
const RAMP_OF_LESSER_ROAD = new RegExp(`${RAMP} ((?!A)${ROAD})`)
const INTERCHANGE = new RegExp(`; in ${ROAD}: (.+?) auf die `)
const between = (offset: string): RegExp =>
    new RegExp(`(?:^|, )zwischen ${offset}(.+?) und ${offset}(.+?)(?: nach | Gefahr |[,;]|$)`)
const BETWEEN = between(OFFSET)
const BETWEEN_WITH_KM = between(String.raw`(?:([\d.,]+) km (?:vor|hinter) )?`)
const NEAR = /, (?:[\d.,]+ km (?:vor|hinter)|in Höhe) (.+?)(?:, aus Richtung |$)/
const KILOMETRES = /: (km -?[\d.]+) --> (km -?[\d.]+)$/
const JUNCTION = /^A[SKD] |Kreuz\b|Dreieck\b/

const TITLE_PAIR = new RegExp(`^${ROAD} \\| ([^|]+?) - ([^|]+)$`)
const TITLE_NAME = new RegExp(`^${ROAD} \\| (?!Verkehrs|Baustelle|Sperrung|Warnung|${ROAD} )([^|]+)$`)

const ARROW = /^([^,()]+?) -> ([^,]+)$/
const LINE_ARROW = new RegExp(`${ROAD}: ([^,:]+?) -> ([^,]+)`)

export const isPlaceLine = (line: string): boolean => MAIN_LINE.test(line) || RAMP_LINE.test(line)

/** "AS Rosenheim - West" is Rosenheim-West, so that a dash between spaces only ever separates two places. */
const toName = (junction: string): string =>
    junction.replace(/^A[SKD] | - AlD \d+$| \(\d+[a-z]?\)$/g, '').replace(/ [-–] /g, '-')

const firstFound = (sources: readonly [readonly string[], RegExp][]): string[] => {
    for (const [lines, pattern] of sources) {
        const names = firstMatch(lines, pattern)
            .map((group = '') => group.trim())
            .filter((name) => name !== '' && name.length <= MAX_NAME_LENGTH)
        if (names.length > 0) return names
    }
    return []
}

/** The ramps of a federal road are named from its side: its entry is the motorway's exit. */
const rampKindOf = (line: string): Report['rampKind'] => {
    const [, verb, road = ''] = new RegExp(`(${RAMP}) (${ROAD})`).exec(line) ?? []
    if (verb === undefined) return 'link'
    return verb.startsWith('Abfahrt') === road.startsWith('A') ? 'exit' : 'entry'
}

export interface JunctionAtEnd {
    name: string
    end: 'first' | 'last'
    /** From that end of the report. */
    distanceM: number
}

/** What the place line names behind the report's first point and ahead of its last. */
export const junctionsAtEnds = (lines: readonly string[]): JunctionAtEnd[] => {
    const [firstKm, first, lastKm, last] = firstMatch(lines.filter(isPlaceLine), BETWEEN_WITH_KM)
    const at = (end: JunctionAtEnd['end'], name = '', km?: string): JunctionAtEnd[] =>
        JUNCTION.test(name)
            ? [{ name: toName(name), end, distanceM: Math.round((toPositiveNumber(km) ?? 0) * 1000) }]
            : []
    return [...at('last', last, lastKm), ...at('first', first, firstKm)]
}

type PlaceNames = Pick<Report, 'direction' | 'stretch' | 'place' | 'onRamp' | 'rampKind'>

/** `apartM` is the distance between the report's ends. */
export const readPlaceNames = ({ title, subtitle }: RawItem, lines: readonly string[], apartM: number): PlaceNames => {
    const placeLine = lines.filter(isPlaceLine).slice(0, 1)
    const rampLine = placeLine.filter((line) => RAMP_LINE.test(line))
    // A ramp's title is a free project name.
    const titleLine = rampLine.length > 0 ? [] : [title]

    const ends = firstFound([
        [rampLine, RAMP_JUNCTION],
        [rampLine, INTERCHANGE],
        [placeLine, BETWEEN],
        [placeLine, NEAR],
        [titleLine, TITLE_PAIR],
        [titleLine, TITLE_NAME],
        [rampLine, RAMP_OF_LESSER_ROAD],
        [lines, BETWEEN],
    ])
    const junctions = ends.filter((name) => JUNCTION.test(name))
    const shown = junctions.length > 0 && apartM <= SHORT_STRETCH_M ? junctions : ends
    const names = shown.length > 0 ? shown : firstFound([[placeLine, KILOMETRES]])
    const [from, to] = firstFound([
        [[subtitle], ARROW],
        [placeLine, LINE_ARROW],
    ])
    return {
        direction: from === undefined || to === undefined ? null : { from, to },
        stretch: names.length === 0 ? null : [...new Set(names.map(toName))].join(' – '),
        place: [...junctions, ...ends].map(toName)[0] ?? null,
        onRamp: rampLine.length > 0,
        rampKind: rampLine.map(rampKindOf)[0] ?? null,
    }
}

/** The same lines with "Von A8: … nach Abfahrt von der A8: …" cut down to its part on the main carriageway. */
export const withMainLineOnly = (lines: readonly string[]): string[] => {
    const mainPart = new RegExp(`^Von (?:.+? nach )??(${ROAD}: [^,:]+ -> .+?)(?: nach |;|$)`)
    return lines.map((line) => firstMatch([line], mainPart)[0] ?? line)
}
