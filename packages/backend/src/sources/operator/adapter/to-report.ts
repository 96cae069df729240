import { isPlanned, type Report, type ReportSection, roadDisplayName } from '@motorway-traffic/shared'

import { toInstant } from '../../../common/clock.ts'

import { toSingleLines } from './clean-text.ts'
import { readPlaceNames } from './place-names.ts'
import { extentOf } from './position.ts'
import type { Located, RawItem } from './raw-item.ts'
import { readFigures } from './report-figures.ts'
import { readReportTimes } from './report-times.ts'
import { readReportType } from './report-type.ts'

// Warnings have "INRIX" or "undefined" in this place, which names no project.
const PROJECT_NUMBER = /^(\d[\d-]{0,30}?)--/

export const toReport = (raw: RawItem, located: Located, list: ReportSection, arrivedMs: number): Report => {
    const lines = toSingleLines(raw.description)
    const names = readPlaceNames(raw, lines)
    const figures = readFigures(raw, lines)
    const times = readReportTimes(lines, raw.startTimestamp)
    const { kind, subtype } = readReportType(raw, list, { onRamp: names.onRamp, delayS: figures.delayS })
    return {
        ...located,
        kind,
        subtype,
        title: raw.title === '' ? roadDisplayName(located.roadId) : raw.title,
        subtitle: raw.subtitle,
        description: raw.description,
        ...extentOf(raw, { lat: located.lat, lon: located.lon }),
        ...names,
        onRamp: names.onRamp || subtype === 'ramp',
        ...times,
        isFuture: isPlanned(times, arrivedMs),
        isBlocked: subtype === 'full',
        rampKind: null,
        isTrafficShifted: false,
        hazard: null,
        shut: [],
        inBothDirections: false,
        lanesLeft: null,
        bansTrucks: raw.display_type.includes('TRUCK'),
        diversion: null,
        projectId: PROJECT_NUMBER.exec(located.id)?.[1] ?? null,
        ...figures,
        fetchedAt: toInstant(arrivedMs),
    }
}
