import { positionKey, type RoutePoint, type ThroughPoint, type Vehicle, withDefaults } from '@motorway-traffic/shared'

import { isMyLocation } from './my-location'

/** The usual route, an alternative and a way round differ only in what they pass through. */
export interface Way {
    points: RoutePoint[]
    through: ThroughPoint[]
    /** In degrees, where the start is a moving phone's position. */
    heading?: number
}

/** All that a result is about. Plain data, so that it travels between screens. */
export interface Trip extends Way {
    /** Null for leaving now. */
    departAt: string | null
    /** Null until the user has stated one. */
    vehicle: Vehicle | null
}

/** Equal for the same places, whatever they are called and wherever the user is by now. */
export const pointsKey = (points: readonly RoutePoint[]): string =>
    points.map((point) => `${isMyLocation(point) ? '~' : ''}${positionKey(point)}`).join(';')

export const throughKey = (through: readonly ThroughPoint[]): string =>
    through.map((point) => `${point.afterPoint}@${positionKey(point)}`).join(';')

export const wayKey = ({ points, through, heading }: Way): string =>
    [pointsKey(points), throughKey(through), heading ?? ''].join('|')

export const vehicleKey = (vehicle: Vehicle | null): string => {
    if (vehicle === null) return ''
    const { kind, topSpeedKmh, widthM, weightT } = withDefaults(vehicle)
    return [kind, topSpeedKmh, widthM, weightT].join()
}

export const inOrder = (points: readonly RoutePoint[]): RoutePoint[] =>
    points.map((point, order) => ({ ...point, order }))

/** Through points lie on one carriageway, so the way back is the usual one. */
export const wayBack = ({ points }: Pick<Way, 'points'>): Way => ({
    points: inOrder([...points].reverse()),
    through: [],
    heading: undefined,
})

export const tripOn = (
    { points, through, heading }: Way,
    vehicle: Vehicle | null,
    departAt: string | null = null
): Trip => ({
    points,
    through,
    heading,
    departAt,
    vehicle,
})
