import {
    type LatLon,
    latLonSchema,
    REPORTS_FRESH_MS,
    reportSchema,
    type RouteCheckAnswer,
    routeCheckAnswerSchema,
    type RouteCheckRequest,
    routeItemSchema,
    type RoutePoint,
    routeResultSchema,
    type Vehicle,
} from '@motorway-traffic/shared'
import { z } from 'zod'

import { locatePoints } from '../lib/locate-points'
import { pointsKey, vehicleKey, type Way, wayKey } from '../lib/trip'

import { type CachedCall, cacheKey, keepLastGood } from './cached-call'
import { callBackend } from './client'

const PATH = '/route-check'

const isPosition = (point: Partial<LatLon> | null): boolean =>
    typeof point?.lat === 'number' &&
    typeof point.lon === 'number' &&
    Math.abs(point.lat) <= 90 &&
    Math.abs(point.lon) <= 180

// An answer's lines have thousands of points, and a schema for each point took most of the time to read it.
const lineSchema = z.custom<LatLon[]>((line) => Array.isArray(line) && line.every(isPosition))
const [reportEntrySchema, ...serviceEntrySchemas] = routeItemSchema.options
const answerSchema = routeCheckAnswerSchema.extend({
    route: routeResultSchema.extend({ polyline: lineSchema }),
    items: z.array(
        z.discriminatedUnion('section', [
            reportEntrySchema.extend({ item: reportSchema.extend({ extentCoords: lineSchema }) }),
            ...serviceEntrySchemas,
        ])
    ),
})

export const locatedAnswerSchema = answerSchema.extend({
    positions: z.array(latLonSchema).describe('The points as checked: "My location" is where the user was then.'),
    usedSavedPosition: z.boolean(),
})
export type LocatedAnswer = z.infer<typeof locatedAnswerSchema>

export const positionsOf = (points: readonly LatLon[]): LatLon[] => points.map(({ lat, lon }) => ({ lat, lon }))

/** Names and place ids stay on the device. */
export const requestFor = ({ points, through, heading }: Way, vehicle: Vehicle | null): RouteCheckRequest => ({
    points: positionsOf(points).map((position, index) => (index === 0 ? { ...position, heading } : position)),
    through,
    vehicle,
})

const check = async (way: Way, vehicle: Vehicle | null, nearby: boolean): Promise<LocatedAnswer> => {
    const { points, usedSavedPosition, heading = way.heading } = await locatePoints(way.points)
    const body = { ...requestFor({ ...way, points, heading }, vehicle), nearby }
    const answer = await callBackend({ path: PATH, schema: answerSchema, body })
    return { ...answer, positions: positionsOf(points), usedSavedPosition }
}

// Far less than a junction is long, and more than a phone's position wanders while it lies still.
const SAME_WAY_M = 200

/** Items are placed by their distance along the line, so they carry over only to the same line. */
const takesSameWay = ({ route: first }: RouteCheckAnswer, { route: second }: RouteCheckAnswer): boolean =>
    Math.abs(first.distanceM - second.distanceM) <= SAME_WAY_M && first.roads.join() === second.roads.join()

/** Begins the key of every check of these points, for any way and vehicle. */
export const routeCheckKeyPrefix = (points: readonly RoutePoint[]): string => cacheKey(PATH, pointsKey(points), '')

/** One answer serves every departure. With `nearby` it also lists what is on the other side or not passed. */
export const routeCheckCall = (way: Way, vehicle: Vehicle | null, nearby = false): CachedCall<LocatedAnswer> => ({
    key: cacheKey(PATH, wayKey(way), vehicleKey(vehicle), nearby ? 'nearby' : ''),
    schema: locatedAnswerSchema,
    ask: () => check(way, vehicle, nearby),
    freshMs: REPORTS_FRESH_MS,
    merge: (next, previous) => {
        if (!takesSameWay(next, previous)) return next
        const merged = keepLastGood(next, previous, ({ item, section }) => ({ id: item.id, section }))
        return { ...merged, items: [...merged.items].sort((first, second) => first.alongM - second.alongM) }
    },
})
