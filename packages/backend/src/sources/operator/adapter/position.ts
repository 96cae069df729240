import { type LatLon, positionKey, type Report } from '@motorway-traffic/shared'
import CheapRuler from 'cheap-ruler'
import simplify from 'simplify-js'
import { z } from 'zod'

import { roundPosition } from '../../../common/rounding.ts'

import type { RawItem } from './raw-item.ts'

const LINE_TOLERANCE_M = 3
const MAX_LINE_POINTS = 20_000

const degrees = z.union([z.number(), z.string().transform(Number)])
const coordinateSchema = z.union([
    z.object({ lat: degrees, long: degrees }).transform(({ lat, long }) => [long, lat]),
    z.object({ coordinates: z.array(degrees) }).transform(({ coordinates }) => coordinates),
])
const lineSchema = z.object({ coordinates: z.array(z.array(z.number()).catch([])).max(MAX_LINE_POINTS) })

/** Only in Europe, which rules out the zeros and swapped axes of a broken record. */
const toPosition = ([lon = NaN, lat = NaN]: readonly (number | undefined)[]): LatLon[] =>
    lat > 35 && lat < 72 && lon > -12 && lon < 35 ? [roundPosition({ lat, lon })] : []

const lineOf = ({ geometry }: RawItem): LatLon[] =>
    lineSchema.safeParse(geometry).data?.coordinates.flatMap(toPosition) ?? []

export const positionOf = (raw: RawItem): LatLon | undefined =>
    toPosition(coordinateSchema.safeParse(raw.coordinate).data ?? [])[0] ?? lineOf(raw)[0]

const simplified = (line: readonly LatLon[], ruler: CheapRuler): LatLon[] => {
    const inMetres = line.map((point) => ({ x: point.lon * ruler.kx, y: point.lat * ruler.ky }))
    return simplify(inMetres, LINE_TOLERANCE_M, true).flatMap(({ x, y }) => toPosition([x / ruler.kx, y / ruler.ky]))
}

/** `extent` is the first and the last point. */
const farEndOf = (extent: string): LatLon[] => {
    const [, , lat, lon] = extent.split(',', 4).map(Number)
    return toPosition([lon, lat])
}

const hasLength = (points: readonly LatLon[]): boolean => new Set(points.map(positionKey)).size > 1

export const extentOf = (raw: RawItem, start: LatLon): Pick<Report, 'extentCoords' | 'extentKind'> => {
    const line = simplified(lineOf(raw), new CheapRuler(start.lat, 'meters'))
    if (hasLength(line)) return { extentCoords: line, extentKind: 'line' }
    const ends = [start, ...farEndOf(raw.extent)]
    return hasLength(ends) ? { extentCoords: ends, extentKind: 'ends' } : { extentCoords: [start], extentKind: 'point' }
}
