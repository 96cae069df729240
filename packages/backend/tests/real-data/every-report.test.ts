import { distanceBetween, isOnOurWay, measurePath, pathThrough, pointBetween } from '@motorway-traffic/shared'
import { expect, test } from 'vitest'

import { backendForTest } from '../support/index.ts'
import { allReports, recordingsAtHand } from '../support/recordings.ts'

import { checkPoints } from './trips.ts'

const RECORDINGS = [
    'recorded',
    'recorded-a81',
    'recorded-jams-2026',
    'recorded-jams-2026-more',
    'recorded-rush-hour-2025',
    'recorded-incidents-2025',
] as const

/** From just inside the first point to just inside the last. */
const through = ({ extentCoords, extentKind }) =>
    [extentCoords, extentCoords.toReversed()].map(([end, next]) =>
        extentKind === 'line' ? pointBetween(end, next, Math.min(0.4, 3 / distanceBetween(end, next))) : end
    )

const lengthOf = ({ extentCoords }) => measurePath(pathThrough(extentCoords)).lengthM

test.each(recordingsAtHand(RECORDINGS))(
    'a trip from the first point of a report to its last meets it: $name',
    async ({ settings, isOwn }) => {
        const backend = await backendForTest(settings)
        const reports = (await allReports(backend)).filter((report) => lengthOf(report) > 50)
        const [missed, elsewhere] = [[], []]
        for (const report of reports) {
            const { route, items } = await checkPoints(backend, through(report))
            if (items.some((entry) => entry.item.id === report.id && isOnOurWay(entry))) continue
            // The map lacks a few new roads, and a closed ramp never closes the motorway that it is drawn on.
            const isDriven = route.distanceM < 1.5 * lengthOf(report) && (report.onRamp || route.roads.length > 0)
            if (!isDriven || (report.subtype === 'ramp' && route.roads.length > 0)) elsewhere.push(report.title)
            else missed.push(report.title)
        }
        expect(missed).toEqual([])
        expect(reports).not.toEqual([])
        // How many new roads the map lacks is known only for ours.
        if (!isOwn) expect(elsewhere.length, elsewhere.join()).toBeLessThan(reports.length / 40)
    }
)
