import type { Report } from '@motorway-traffic/shared'

import { firstMatch } from './clean-text.ts'
import type { RawItem } from './raw-item.ts'

const ROAD = String.raw`[A-Z]{1,3} ?\d+[a-z]?`
const OFFSET = String.raw`(?:[\d.,]+ km (?:vor|hinter) )?`
const RAMP = '(?:Abfahrt von der|Auffahrt auf die)'
const MAX_NAME_LENGTH = 80

const RAMP_LINE = new RegExp(`^(?:${RAMP} ${ROAD}|Von (?:${ROAD}:|${RAMP}) )`)
const MAIN_LINE = new RegExp(`^${ROAD}: `)
const RAMP_JUNCTION = new RegExp(`${RAMP} ${ROAD}[^:]{0,30}: (.+?)(?: \\((?:aus|in) Richtung | nach |$)`)
const RAMP_OF_LESSER_ROAD = new RegExp(`^${RAMP} ((?!A)${ROAD})`)
const INTERCHANGE = new RegExp(`; in ${ROAD}: (.+?) auf die `)
const BETWEEN = new RegExp(`(?:^|, )zwischen ${OFFSET}(.+?) und ${OFFSET}(.+?)(?: nach | Gefahr |[,;]|$)`)
const NEAR = /, (?:[\d.,]+ km (?:vor|hinter)|in Höhe) (.+?)(?:, aus Richtung |$)/
const KILOMETRES = /: (km -?[\d.]+) --> (km -?[\d.]+)$/

const TITLE_PAIR = new RegExp(`^${ROAD} \\| ([^|]+?) - ([^|]+)$`)
const TITLE_NAME = new RegExp(`^${ROAD} \\| (?!Verkehrs|Baustelle|Sperrung|Warnung|${ROAD} )([^|]+)$`)
// The format of 2021 has no place line, and names a ramp in the title.
const TITLE_RAMP = new RegExp(
    `\\| ${ROAD} .+? Richtung .+? (?:(?:Einfahrt|Ausfahrt)(?: zu[mr]| vo[mn](?: der)?)? (.+?)(?: (?:von|zur) .+)?` +
        '|((?:Kreuz|Dreieck|Rastplatz|Raststätte) .+?|\\S+ (?:Kreuz|Dreieck))(?: Überleitung .+)?)$'
)

const ARROW = /^([^,()]+?) -> ([^,]+)$/
const TOWARDS = /^([^,()]+?) Richtung ([^,()]+)$/
const LINE_ARROW = new RegExp(`${ROAD}: ([^,:]+?) -> ([^,]+)`)
const TITLE_TOWARDS = new RegExp(
    `\\| ${ROAD} (?:[^,]+, )?([^,:]+?) Richtung ([^,]+?)` +
        ' (?:Einfahrt|Ausfahrt|Kreuz|Dreieck|Rastplatz|Raststätte|\\S+er Kreuz) '
)

export const isPlaceLine = (line: string): boolean => MAIN_LINE.test(line) || RAMP_LINE.test(line)

/** "AS Pansdorf (17)" is Pansdorf. */
const toName = (junction: string): string => junction.replace(/^(?:AS|AK|AD) | \(\d+[a-zA-Z]?\)$/g, '').trim()

const namesIn = (lines: readonly string[], pattern: RegExp): string[] =>
    firstMatch(lines, pattern)
        .map((group) => toName(group ?? ''))
        .filter((name) => name !== '' && name.length <= MAX_NAME_LENGTH)

const firstFound = (sources: readonly [readonly string[], RegExp][]): string[] => {
    for (const [lines, pattern] of sources) {
        const names = namesIn(lines, pattern)
        if (names.length > 0) return names
    }
    return []
}

type PlaceNames = Pick<Report, 'direction' | 'stretch' | 'place' | 'onRamp'>

export const readPlaceNames = ({ title, subtitle }: RawItem, lines: readonly string[]): PlaceNames => {
    const placeLine = lines.filter(isPlaceLine).slice(0, 1)
    const hasRampLine = placeLine.some((line) => RAMP_LINE.test(line))
    // A ramp's title is a free project name.
    const titleLine = hasRampLine ? [] : [title]

    const junctions = firstFound([
        [placeLine, RAMP_JUNCTION],
        [placeLine, INTERCHANGE],
        [titleLine, TITLE_RAMP],
        [titleLine, TITLE_PAIR],
        [placeLine, BETWEEN],
        [placeLine, NEAR],
        [titleLine, TITLE_NAME],
        [placeLine, RAMP_OF_LESSER_ROAD],
        [lines, BETWEEN],
    ])
    const stretch = [...new Set(junctions.length > 0 ? junctions : namesIn(placeLine, KILOMETRES))].join(' – ')
    const [from, to] = firstFound([
        [[subtitle], ARROW],
        [[subtitle], TOWARDS],
        [placeLine, LINE_ARROW],
        [titleLine, TITLE_TOWARDS],
    ])
    return {
        direction: from === undefined || to === undefined ? null : { from, to },
        stretch: stretch === '' ? null : stretch,
        place: junctions[0] ?? null,
        onRamp: hasRampLine || firstMatch(titleLine, TITLE_RAMP).length > 0,
    }
}
