import type { LatLon } from '@motorway-traffic/shared'

import { roughRuler } from '../../../common/rough-ruler.ts'

export const kmBetween = (a: LatLon, b: LatLon): number => roughRuler.distance([a.lon, a.lat], [b.lon, b.lat])

/** Distance in multiples of a settlement's likely radius. `size` is the decimal logarithm of its population. */
export const remoteness = (settlement: LatLon, size: number, position: LatLon): number =>
    kmBetween(settlement, position) / 10 ** (size / 2)

export const boxAround = ({ lat, lon }: LatLon, km: number): [number, number, number, number] =>
    roughRuler.bufferPoint([lon, lat], km)

export const centreOf = (points: readonly LatLon[], weights: readonly number[] = []): LatLon => {
    let [lat, lon, total] = [0, 0, 0]
    points.forEach((point, index) => {
        const weight = weights[index] ?? 1
        lat += point.lat * weight
        lon += point.lon * weight
        total += weight
    })
    return { lat: lat / total, lon: lon / total }
}
