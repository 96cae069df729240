import {
    intervalAt,
    type LatLon,
    measurePath,
    memoByIdentity,
    pathThrough,
    positionAt,
    type RouteResult,
} from '@motorway-traffic/shared'

export type DrawnRoute = Pick<RouteResult, 'polyline' | 'distanceM'>

const trackOf = memoByIdentity((polyline: readonly LatLon[]) => measurePath(pathThrough(polyline)))

export const stretchOf = ({ polyline, distanceM }: DrawnRoute, alongM: number, untilM: number): LatLon[] => {
    const track = trackOf(polyline)
    // The polyline is simplified, and so a little shorter than the route that the metres refer to.
    const scale = track.lengthM / distanceM
    const [fromM, toM] = [alongM * scale, untilM * scale]
    const between = polyline.slice(intervalAt(track.verticesM, fromM) + 1, intervalAt(track.verticesM, toM) + 1)
    return [positionAt(track, fromM), ...between, positionAt(track, toM)]
}
