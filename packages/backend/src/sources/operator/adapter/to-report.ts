import { distanceBetween, isPlanned, type Report, type ReportSection, roadDisplayName } from '@motorway-traffic/shared'

import { toInstant } from '../../../common/clock.ts'

import { firstMatch, toSingleLines } from './clean-text.ts'
import { readPlaceNames, withMainLineOnly } from './place-names.ts'
import { extentOf } from './position.ts'
import type { Located, RawItem } from './raw-item.ts'
import { readFigures } from './report-figures.ts'
import { readReportTimes } from './report-times.ts'
import { readKind, readSubtype } from './report-type.ts'
import { readWarning } from './warning-text/read-warning.ts'
import { readShutJunction } from './warning-text/shut-junction.ts'

// Warnings have "INRIX" or "undefined" in this place, which names no project.
const PROJECT_NUMBER = /^(\d[\d-]{0,30}?)--/
const DIVERSION = /[Uu]mleitung\D{0,30}?\b(U ?\d{1,3}[a-z]?\b(?:(?:, | und | oder )U ?\d{1,3}[a-z]?\b)*)/
const LONGEST_RAMP_M = 1500

const readDiversion = (lines: readonly string[]): string | null =>
    firstMatch(lines, DIVERSION)[0]
        ?.replace(/ und | oder /g, ', ')
        .replaceAll('U ', 'U') ?? null

export const toReport = (raw: RawItem, located: Located, list: ReportSection, arrivedMs: number): Report => {
    const lines = toSingleLines(raw.description)
    const kind = readKind(raw.display_type, list)
    const extent = extentOf(raw, { lat: located.lat, lon: located.lon })
    const apartM = distanceBetween(located, extent.extentCoords.at(-1) ?? located)
    // A jam of many kilometres that ends on an exit is not a slip road's.
    const isMostlyOnMainLine = kind !== 'closure' && apartM > LONGEST_RAMP_M
    const names = readPlaceNames(raw, isMostlyOnMainLine ? withMainLineOnly(lines) : lines, apartM)
    const subtype = readSubtype(raw.display_type, { kind, onRamp: names.onRamp })
    const figures = readFigures(raw, lines)
    const times = readReportTimes(lines, raw.startTimestamp)
    const report: Report = {
        ...located,
        kind,
        subtype,
        title: raw.title === '' ? roadDisplayName(located.roadId) : raw.title,
        subtitle: raw.subtitle,
        description: raw.description,
        ...extent,
        ...names,
        onRamp: names.onRamp || subtype === 'ramp',
        ...times,
        isFuture: false,
        isBlocked: subtype === 'full',
        isTrafficShifted: false,
        hazard: null,
        shut: [],
        inBothDirections: false,
        lanesLeft: null,
        bansTrucks: raw.display_type.includes('TRUCK'),
        diversion: readDiversion(lines),
        projectId: PROJECT_NUMBER.exec(located.id)?.[1] ?? null,
        ...figures,
        fetchedAt: toInstant(arrivedMs),
        ...(kind === 'warning' &&
            readWarning(lines, located.roadId, times, raw.abnormalTrafficType !== '' || figures.delayS !== null)),
    }
    return { ...report, ...readShutJunction(report, lines), isFuture: isPlanned(report, arrivedMs) }
}
