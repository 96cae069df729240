import {
    DAY_MS,
    findRepeatedPoint,
    type LatLon,
    MAX_DEPARTURE_DAYS,
    type RouteCheckRequest,
} from '@motorway-traffic/shared'

import { ApiFailure } from '../../common/errors.ts'

export interface TripPoint extends LatLon {
    /** Its place in the request, by which a failure names it. */
    index: number
    name: string
}

export const pointFailure = (code: ApiFailure['code'], point: TripPoint | undefined, fault: string): ApiFailure =>
    new ApiFailure(code, `${point?.name ?? 'A point'} ${fault}.`, point?.index)

const roleOf = (position: number, count: number): string => {
    if (position === 0) return 'The start'
    return position === count - 1 ? 'The destination' : `Stop ${position}`
}

export const pointsToDrive = ({ points }: RouteCheckRequest): TripPoint[] => {
    const inOrder = points
        .map((point, index) => ({ ...point, index }))
        .sort((first, second) => (first.order ?? first.index) - (second.order ?? second.index))
        .map(({ lat, lon, index, label = '' }, position) => {
            const role = roleOf(position, points.length)
            return { lat, lon, index, name: label === '' ? role : `${role} (${label})` }
        })
    const repeated = findRepeatedPoint(inOrder)
    if (repeated >= 0) throw pointFailure('invalid-request', inOrder[repeated], 'equals the point before it')
    return inOrder
}

/** When the user asks to leave, which may be in the past. */
export const wantedDeparture = ({ departAt }: RouteCheckRequest, nowMs: number): number => {
    const departMs = typeof departAt === 'string' ? Date.parse(departAt) : nowMs
    if (departMs - nowMs > MAX_DEPARTURE_DAYS * DAY_MS) {
        throw new ApiFailure('departure-too-far', `Reports reach only ${MAX_DEPARTURE_DAYS} days ahead.`)
    }
    return departMs
}
