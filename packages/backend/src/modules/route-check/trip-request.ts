import {
    DAY_MS,
    distanceBetween,
    findRepeatedPoint,
    type LatLon,
    MAX_DEPARTURE_DAYS,
    MAX_THROUGH_SPAN_KM,
    type RouteOptionsRequest,
    sum,
    type ThroughPoint,
} from '@motorway-traffic/shared'

import { ApiFailure } from '../../common/errors.ts'
import { MAX_SNAP_DISTANCE_M } from '../../sources/map/routing/engine-config.ts'
import type { PointFault } from '../../sources/map/routing/find-fault.ts'
import type { LegQuery } from '../../sources/map/routing/find-leg.ts'

interface TripPoint extends LatLon {
    heading: number | undefined
    /** Its place in the request, by which a failure names it. */
    index: number
    name: string
}

const pointFailure = (code: ApiFailure['code'], point: TripPoint | undefined, fault: string): ApiFailure =>
    new ApiFailure(code, `${point?.name ?? 'A point'} ${fault}.`, point?.index)

const roleOf = (position: number, count: number): string => {
    if (position === 0) return 'The start'
    return position === count - 1 ? 'The destination' : `Stop ${position}`
}

export const pointsToDrive = ({ points }: RouteOptionsRequest): TripPoint[] => {
    const inOrder = points
        .map((point, index) => ({ ...point, index }))
        .sort((first, second) => (first.order ?? first.index) - (second.order ?? second.index))
        .map(({ lat, lon, heading, index, label = '' }, position) => {
            const role = roleOf(position, points.length)
            return { lat, lon, heading: heading ?? undefined, index, name: label === '' ? role : `${role} (${label})` }
        })
    const repeated = findRepeatedPoint(inOrder)
    if (repeated >= 0) throw pointFailure('invalid-request', inOrder[repeated], 'equals the point before it')
    return inOrder
}

const spanKmOf = ({ from, through, to }: LegQuery): number =>
    sum([...through, to].map((point, index) => distanceBetween(through[index - 1] ?? from, point))) / 1000

export const legsToDrive = (points: readonly TripPoint[], { through = [] }: RouteOptionsRequest): LegQuery[] => {
    const legCount = points.length - 1
    if (through.some(({ afterPoint }) => afterPoint >= legCount)) {
        throw new ApiFailure('invalid-request', `through: afterPoint must be below ${legCount}, the destination.`)
    }
    const legs = points.flatMap((from, leg) => {
        const to = points[leg + 1]
        if (to === undefined) return []
        return {
            from: { lat: from.lat, lon: from.lon, heading: leg === 0 ? from.heading : undefined },
            to: { lat: to.lat, lon: to.lon },
            through: through
                .filter(({ afterPoint }) => afterPoint === leg)
                .map(({ lat, lon, heading }) => ({ lat, lon, heading })),
            isFirst: leg === 0,
            isLast: leg === legCount - 1,
        }
    })
    // A leg is one search, which cannot be interrupted for other clients.
    if (legs.some((leg) => leg.through.length > 0 && spanKmOf(leg) > MAX_THROUGH_SPAN_KM)) {
        throw new ApiFailure('invalid-request', `through: one leg's points span over ${MAX_THROUGH_SPAN_KM} km.`)
    }
    return legs
}

export const throughPointsOf = (legs: readonly LegQuery[]): ThroughPoint[] =>
    legs.flatMap(({ through }, afterPoint) => through.map((point) => ({ ...point, afterPoint })))

export const noWayFailure = (points: readonly TripPoint[], fault: PointFault | null): ApiFailure => {
    if (fault === null) return new ApiFailure('point-unreachable', 'A through point cannot be reached by road.')
    const point = points[fault.pointIndex]
    return fault.isOffMap
        ? pointFailure('point-off-map', point, `is more than ${MAX_SNAP_DISTANCE_M / 1000} km from a road on our map`)
        : pointFailure('point-unreachable', point, 'cannot be reached by road')
}

/** When the user asks to leave, which may be in the past. */
export const wantedDeparture = ({ departAt }: RouteOptionsRequest, nowMs: number): number => {
    const departMs = typeof departAt === 'string' ? Date.parse(departAt) : nowMs
    if (departMs - nowMs > MAX_DEPARTURE_DAYS * DAY_MS) {
        throw new ApiFailure('departure-too-far', `Reports reach only ${MAX_DEPARTURE_DAYS} days ahead.`)
    }
    return departMs
}
