import { type ChargingStation, roadDisplayName } from '@motorway-traffic/shared'

import { firstMatch, toPositiveNumber, toSingleLines } from './clean-text.ts'
import type { Located, RawItem } from './raw-item.ts'
import { titleParts, toSiteDirection } from './site-names.ts'

type Connector = ChargingStation['connectors'][number]

const POINT_HEADING = /^Ladepunkt \d+:/
const PLUG_LINE = /^(?:AC|DC) /
const POWER_LINE = /^(\d{1,4}(?:[.,]\d+)?) ?\+? ?kW$/

/** The names that drivers know from the plugs themselves, in any language. */
const PLUG_NAMES: [RegExp, string][] = [
    [/Combo|CCS/, 'CCS Combo'],
    [/CHAdeMO/i, 'CHAdeMO'],
    [/^AC .*Typ 2/, 'Typ 2'],
    [/Schuko/, 'Schuko'],
    [/CEE/, 'CEE'],
]

const toPlugType = (label: string): string => PLUG_NAMES.find(([pattern]) => pattern.test(label))?.[1] ?? label

/** A power applies to the plugs above it. Each pair of plug and power is given once, the strongest first. */
const readConnectors = (lines: readonly string[]): Connector[] => {
    const connectors = new Map<string, Connector>()
    let powerKw: number | null = null
    for (const line of lines.toReversed()) {
        if (POINT_HEADING.test(line)) powerKw = null
        powerKw = toPositiveNumber(POWER_LINE.exec(line)?.[1]) ?? powerKw
        for (const plugType of PLUG_LINE.test(line) ? line.split(', ').map(toPlugType) : []) {
            connectors.set(`${plugType} ${powerKw}`, { plugType, powerKw })
        }
    }
    return [...connectors.values()].sort((first, second) => (second.powerKw ?? 0) - (first.powerKw ?? 0))
}

const countPoints = (lines: readonly string[]): number | null => {
    const listed = lines.filter((line) => POINT_HEADING.test(line)).length
    return listed > 0 ? listed : toPositiveNumber(firstMatch(lines, /^(\d{1,3}) Ladepunkte?$/)[0])
}

export const toChargingStation = (raw: RawItem, located: Located): ChargingStation => {
    const lines = toSingleLines(raw.description)
    const parts = titleParts(raw.title)
    return {
        ...located,
        name: parts.at(-1) ?? roadDisplayName(located.roadId),
        direction: parts.length > 1 ? toSiteDirection(parts[0]) : '',
        address: firstMatch(lines, /^(\d{5,6} \D.*)$/)[0] ?? null,
        provider: firstMatch(lines, /^Ladesäulenbetreiber: (.+)$/)[0] ?? '',
        connectors: readConnectors(lines),
        chargePointCount: countPoints(lines),
    }
}
