import { type LatLon, type Xy } from '@motorway-traffic/shared'

import { sizes } from '../../theme'

import { type Camera, type Frame, isInView, scaleAt, toScreen, toWorldLine, zoomBy } from './camera'
import type { MapLine } from './map-scene'

/** Both in the world. */
const nearestOn = (positions: readonly LatLon[], to: Xy): Xy & { distance: number } => {
    const nearest = { x: NaN, y: NaN, distance: Infinity }
    toWorldLine(positions).forEach((end, index, line) => {
        const start = line[index - 1] ?? end
        const [across, down] = [end.x - start.x, end.y - start.y]
        const along = ((to.x - start.x) * across + (to.y - start.y) * down) / (across ** 2 + down ** 2)
        const share = along > 0 ? Math.min(along, 1) : 0
        const [x, y] = [start.x + across * share, start.y + down * share]
        const distance = Math.sqrt((x - to.x) ** 2 + (y - to.y) ** 2)
        if (distance < nearest.distance) Object.assign(nearest, { x, y, distance })
    })
    return nearest
}

/** A route that is in view stays so: where it would slip out, the map moves onto its nearest part. */
export const zoomAlong = (route: readonly LatLon[], camera: Camera, levels: number, frame: Frame): Camera => {
    const zoomed = zoomBy(camera, levels, frame)
    const { x, y } = nearestOn(route, camera)
    const wasInView = isInView(toScreen({ x, y }, camera, frame), frame)
    const staysInView = isInView(toScreen({ x, y }, zoomed, frame), frame, -sizes.map.sideRoom)
    return levels > 0 && wasInView && !staysInView ? { x, y, zoom: zoomed.zoom } : zoomed
}

/** The nearest line within half a thumb. Where ways share a road, the one on top takes the tap. */
export const lineAt = (lines: readonly MapLine[], tapped: Xy, zoom: number): MapLine | undefined => {
    let hit: MapLine | undefined
    let least = sizes.touch / 2
    for (const line of lines) {
        const distance = nearestOn(line.positions, tapped).distance * scaleAt(zoom)
        if (distance < least + sizes.map.line / 2) [hit, least] = [line, distance]
    }
    return hit
}
