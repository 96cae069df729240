import {
    judgeTrip,
    MINUTE_MS,
    type ParkingArea,
    type PlacedEntry,
    type Report,
    type RoutePoint,
    type Section,
    SECTION_OF_KIND,
    SECTIONS,
} from '@motorway-traffic/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act } from '@testing-library/react-native'

import { tickBackendClock } from '../../src/lib/backend-clock'
import { type Trip, tripOn } from '../../src/lib/trip'

const realNow = Date.now

/** Moves the phone's clock on. */
export const letPass = (minutes: number) => {
    const before = Date.now
    Date.now = () => before() + minutes * MINUTE_MS
    act(tickBackendClock)
}
afterEach(() => void (Date.now = realNow))

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE_MS).toISOString()

export const pointsThrough = (...labels: string[]): RoutePoint[] =>
    labels.map((label, order) => ({
        label,
        order,
        placeId: `place-${label}`,
        lat: 50 + order / 8,
        lon: 7 + label.length / 8,
    }))

export const storeRoute = (name: string, points = pointsThrough('Köln', 'Aachen')) => {
    const createdAt = inMinutes(0)
    const route = { id: name, name, points, createdAt, updatedAt: createdAt, lastCheckedAt: null }
    return AsyncStorage.setItem(`route:1:${name}`, JSON.stringify(route))
}

const UNKNOWN =
    'rampKind hazard lanesLeft diversion startAt endAt direction stretch projectId delayS averageSpeedKmh lengthM speedLimitKmh maxWidthM maxWeightT'

export const closureAt = (place: string, change: Partial<Report> = {}) =>
    ({
        ...Object.fromEntries(UNKNOWN.split(' ').map((field) => [field, null])),
        ...{ id: place, roadId: 'A4', kind: 'closure', subtype: 'full', title: `A 4 at ${place}`, subtitle: '', place },
        ...{ lat: 50, lon: 7, extentCoords: [], extentKind: 'point', onRamp: false, description: [], lanes: [] },
        ...{ windows: [], timeUnreadable: false, isFuture: false, isBlocked: true, fetchedAt: inMinutes(0) },
        ...{ isTrafficShifted: false, shut: [], inBothDirections: false, bansTrucks: false },
        ...change,
    }) as Report

export const areaWith = (liveTruckFree: number | null, change: Partial<ParkingArea> = {}): ParkingArea => ({
    ...{
        id: 'p1',
        roadId: 'A4',
        name: 'Rur-Scholle',
        lat: 50,
        lon: 7,
        direction: 'Köln',
        facilities: [],
        nearTown: null,
    },
    ...{ carSpaces: 20, truckSpaces: 40, liveTruckFree, liveUpdatedAt: liveTruckFree === null ? null : inMinutes(0) },
    ...change,
})

export const listingOf = <Item>(items: Item[], failed: Section[] = []) => ({
    now: inMinutes(0),
    items,
    sections: Object.fromEntries(
        SECTIONS.map((section) => [
            section,
            failed.includes(section)
                ? { status: 'failed', fetchedAt: null }
                : { status: 'ok', fetchedAt: inMinutes(0) },
        ])
    ) as Record<Section, { status: 'ok' | 'failed'; fetchedAt: string | null }>,
})

/** A route check's answer for leaving now, on a way that meets these reports after ten minutes. */
export const tripMeeting = (reports: Report[] = [], failed: Section[] = []) => {
    const placement = { alongM: 15_000, untilM: 16_000, enterS: 600, leaveS: 640, share: 1, drivenRoadId: 'A4' }
    const placed = reports.map((item): PlacedEntry => {
        return {
            ...placement,
            directionUnknown: false,
            relevance: 'affects',
            section: SECTION_OF_KIND[item.kind],
            item,
        }
    })
    const { now, sections } = listingOf([], failed)
    const route = {
        ...{
            routeKey: 'key',
            distanceM: 70_000,
            durationS: 2700,
            durationTrafficS: 2700,
            roads: ['A4'],
            legStartsM: [0],
            hasFerry: false,
            hasTimedBans: false,
            fetchedAt: now,
        },
        polyline: pointsThrough('Köln', 'Aachen').map(({ lat, lon }) => ({ lat, lon })),
    }
    const judged = judgeTrip(placed, {
        roads: route.roads,
        uncoveredRoads: [],
        durationS: route.durationS,
        sections,
        departMs: Date.now(),
        nowMs: Date.now(),
    })
    return {
        now,
        sections,
        route,
        departAt: now,
        detour: null,
        vehicle: null,
        leftOut: { warnings: 0, closures: 0, roadworks: 0, parking: 0, charging: 0 },
        uncoveredRoads: [],
        ...judged,
    }
}

/** The parameters of the editor and the result. */
export const tripThrough = (points: RoutePoint[], change: Partial<Trip> = {}) => ({
    trip: { ...tripOn({ points, through: [] }, null), ...change },
})
