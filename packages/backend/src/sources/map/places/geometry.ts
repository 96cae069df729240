import type { LatLon } from '@motorway-traffic/shared'
import CheapRuler from 'cheap-ruler'

const MIDDLE_OF_GERMANY = 51
const ruler = new CheapRuler(MIDDLE_OF_GERMANY, 'kilometers')

/** Within a tenth across Germany, which does for telling near from far. */
export const kmBetween = (a: LatLon, b: LatLon): number => ruler.distance([a.lon, a.lat], [b.lon, b.lat])

export const boxAround = ({ lat, lon }: LatLon, km: number): [number, number, number, number] =>
    ruler.bufferPoint([lon, lat], km)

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

/** Whole steps of about a metre. */
export const toSteps = (degrees: number): number => Math.round(degrees * 1e5)
export const toDegrees = (steps: number): number => steps / 1e5
