import type { Lane, Report } from '@motorway-traffic/shared'

import { firstMatch, toPositiveNumber } from './clean-text.ts'
import type { RawItem } from './raw-item.ts'

const MAX_DELAY_MINUTES = 24 * 60

const LANE_OF_SYMBOL: [string, Lane][] = [
    ['ARROW_UP', 'open'],
    ['ARROW_DOWN', 'oncoming'],
    ['CLOSED', 'closed'],
    ['BREAKDOWN_LANE', 'shoulder'],
    ['SEPARATE', 'barrier'],
    ['BORDER', 'edge'],
]

const figure = (before: string, unit: string): RegExp => new RegExp(`${before} (\\d{1,4}(?:[.,]\\d+)?) ${unit}`)

const LIMITS_LINE = /^((?:Länge:|Max\. \d|Maximale Durchfahrts|zulässiges Gesamtgewicht:).*)$/
const LENGTH = figure('Länge:', 'km')
const SPEED_LIMIT = figure('Max\\.', 'km/h')
const WIDTH = figure('Durchfahrtsbreite:', 'm')
const WEIGHT = figure('Gesamtgewicht:', 't')
const DELAY = figure('Reisezeitverlust:', 'Minute')
const AVERAGE_SPEED = figure('Durchschnittsgeschwindigkeit:', 'km/h')
// CLOSURE_LOAD_VZ_3_5 and WEIGHT_LIMIT_35 are both 3.5 t, and CLOSURE_LOAD_VZ_16 is 16 t.
const WEIGHT_IN_TYPE = /(?:VZ_(\d\d?)(?:_(\d))?|WEIGHT_LIMIT_(?:([357])(5)|(\d\d?)))$/

const figureIn = (lines: readonly string[], pattern: RegExp): number | null =>
    toPositiveNumber(firstMatch(lines, pattern)[0])

const weightOfType = (type: string): number | null =>
    toPositiveNumber(
        firstMatch([type], WEIGHT_IN_TYPE)
            .filter((digits) => digits !== undefined)
            .join('.')
    )

const toLane = (symbol: string): Lane => LANE_OF_SYMBOL.find(([prefix]) => symbol.startsWith(prefix))?.[1] ?? 'unknown'

type ReportFigures = Pick<
    Report,
    'delayS' | 'averageSpeedKmh' | 'lanes' | 'lengthM' | 'speedLimitKmh' | 'maxWidthM' | 'maxWeightT'
>

/** The operator writes 0 where it has no figure, so 0 is unknown throughout. */
export const readFigures = (raw: RawItem, lines: readonly string[]): ReportFigures => {
    const limits = [firstMatch(lines, LIMITS_LINE)[0] ?? '']
    const lengthKm = figureIn(limits, LENGTH)
    const delayMinutes = toPositiveNumber(raw.delayTimeValue) ?? figureIn(lines, DELAY)
    return {
        delayS: delayMinutes === null || delayMinutes > MAX_DELAY_MINUTES ? null : Math.ceil(delayMinutes * 60),
        averageSpeedKmh: toPositiveNumber(raw.averageSpeed) ?? figureIn(lines, AVERAGE_SPEED),
        lanes: raw.impact.symbols.map(toLane),
        lengthM: lengthKm === null ? null : Math.round(lengthKm * 1000),
        speedLimitKmh: figureIn(limits, SPEED_LIMIT),
        maxWidthM: figureIn(limits, WIDTH),
        maxWeightT: figureIn(limits, WEIGHT) ?? weightOfType(raw.display_type),
    }
}
