import { type LatLon, METRES_PER_DEGREE, type Track } from '@motorway-traffic/shared'
import simplify from 'simplify-js'

import { roundPosition } from '../../../common/rounding.ts'

const TOLERANCE = { share: 1 / 5000, minM: 10 }

export const overviewLine = ({ lats, lons, lengthM }: Track): LatLon[] => {
    const points = []
    for (let vertex = 0; vertex < lats.length; vertex += 1) points.push({ x: lons[vertex] ?? 0, y: lats[vertex] ?? 0 })
    const toleranceM = Math.max(TOLERANCE.minM, TOLERANCE.share * lengthM)
    return simplify(points, toleranceM / METRES_PER_DEGREE).map(({ x, y }) => roundPosition({ lat: y, lon: x }))
}
